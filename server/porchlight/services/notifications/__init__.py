"""Notifications, derived from audit entries and messages."""
