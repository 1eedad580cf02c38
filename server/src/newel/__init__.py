"""The Newel server."""
