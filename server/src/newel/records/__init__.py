"""The lasting record of a home."""
