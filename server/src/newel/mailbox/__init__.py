"""The forwarding mailbox: receives order mail, parses it and updates checklist items."""
