"""Rooms and their dimensions."""
