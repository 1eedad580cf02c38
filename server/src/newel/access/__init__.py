"""Decides what each role and plan may read and write."""
