"""Date changes that contractors propose."""
