"""The WebSocket at /ws, and the delivery of notices from any server process to this process's sockets."""
