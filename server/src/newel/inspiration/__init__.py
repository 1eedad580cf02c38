"""Inspiration boards and pins."""
