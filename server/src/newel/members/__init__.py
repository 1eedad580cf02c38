"""Memberships and invitations."""
