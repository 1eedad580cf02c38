"""The sync engine: per-field merge on write, revision cursor on read."""
