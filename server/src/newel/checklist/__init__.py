"""The items that a project needs."""
