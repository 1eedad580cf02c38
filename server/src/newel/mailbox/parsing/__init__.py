"""Extracts order details from an e-mail. Pure: no database, clock or network."""
