"""Production implementations of the ports."""
