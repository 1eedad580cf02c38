"""Homes, the unit of sync and of sharing."""
