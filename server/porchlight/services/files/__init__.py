"""Uploads, their processing, and who may read them."""
