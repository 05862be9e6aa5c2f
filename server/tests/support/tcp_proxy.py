import asyncio
from contextlib import suppress


class TcpProxy:
    """Forwards a loopback port to a server, and can drop every connection as that server's crash would."""

    def __init__(self, target_host, target_port):
        self.port = 0
        self._target = (target_host, target_port)
        self._writers = set()

    async def start(self):
        self._server = await asyncio.start_server(self._forward_connection, "127.0.0.1", self.port)
        self.port = self._server.sockets[0].getsockname()[1]

    def stop(self):
        self._server.close()
        self.drop_connections()

    def drop_connections(self):
        while self._writers:
            self._writers.pop().transport.abort()

    def stall_connections(self):
        """Keep the open connections but forward nothing more, as a network that drops packets would."""
        for writer in self._writers:
            writer.transport.pause_reading()

    async def _forward_connection(self, client_reader, client_writer):
        self._writers.add(client_writer)
        target_reader, target_writer = await asyncio.open_connection(*self._target)
        await asyncio.gather(copy_stream(client_reader, target_writer), copy_stream(target_reader, client_writer))


async def copy_stream(reader, writer):
    with suppress(ConnectionError):
        while data := await reader.read(65536):
            writer.write(data)
            await writer.drain()
    writer.close()
