"""Expenses, labor, professionals and budget alerts."""
