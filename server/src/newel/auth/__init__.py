"""Sign-in by e-mail code, and session tokens."""
