"""Deletion of accounts and families."""
