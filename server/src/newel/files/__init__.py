"""Receipts, documents and photos."""
