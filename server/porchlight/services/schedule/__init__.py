"""Requests between the parents, the nights and handovers that follow from them, and the packing list."""
