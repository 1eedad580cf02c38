"""Purchases and plan changes."""
