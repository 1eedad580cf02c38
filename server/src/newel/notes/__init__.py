"""Project notes."""
