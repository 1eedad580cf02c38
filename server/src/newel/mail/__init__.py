"""Outbound e-mail."""
