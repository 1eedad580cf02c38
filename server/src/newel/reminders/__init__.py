"""Recurring service reminders."""
