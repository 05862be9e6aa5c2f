"""The change history, restoring deleted records, and purging them."""
