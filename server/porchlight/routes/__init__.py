"""HTTP operations. A route parses its input, declares its permission and calls one service."""
