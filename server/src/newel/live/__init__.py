"""Change notices, from Redis pub/sub to WebSockets."""
