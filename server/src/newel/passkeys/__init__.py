"""Passkey registration and sign-in (WebAuthn)."""
