"""The forwarding mailbox."""
