"""Push tokens and push messages."""
