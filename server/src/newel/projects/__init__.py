"""Projects and their phases."""
