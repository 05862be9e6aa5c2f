"""A ZIP of all that one user may see: JSON, files and printable HTML."""
