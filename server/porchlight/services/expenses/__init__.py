"""Expenses and what derives from them. Every write locks the family first, which orders it against joining,
leaving and settling.
"""
