"""User profiles and account deletion."""
