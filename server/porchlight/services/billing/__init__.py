"""The unlock purchase and its refunds."""
