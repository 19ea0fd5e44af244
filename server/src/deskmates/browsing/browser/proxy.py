"""The SOCKS5 proxy (RFC 1928) that carries every connection of a browser.

Request interception misses redirect hops and some worker traffic, and cannot pin a resolved address.
"""

import asyncio
from contextlib import closing, suppress
from ipaddress import ip_address

from deskmates.browsing.errors import BrowsingError
from deskmates.browsing.sites import resolve_site
from deskmates.core.background import TaskSet
from deskmates.core.settings import Settings

MAX_TRANSFER_BYTES = 50 * 2**20
CONNECT_TIMEOUT_SECONDS = 10
CHUNK_BYTES = 64 * 2**10

_CONNECT_COMMAND = 1
_ADDRESS_LENGTH_BY_TYPE = {1: 4, 4: 16}
_NO_AUTHENTICATION_REPLY = b"\x05\x00"
_SUCCEEDED_REPLY = b"\x05\x00\x00\x01" + bytes(6)
_FAILED_REPLY = b"\x05\x01\x00\x01" + bytes(6)


async def _read_destination(reader: asyncio.StreamReader, writer: asyncio.StreamWriter) -> tuple[str, int]:
    _version, method_count = await reader.readexactly(2)
    await reader.readexactly(method_count)
    writer.write(_NO_AUTHENTICATION_REPLY)
    _version, command, _reserved, address_type = await reader.readexactly(4)
    if command != _CONNECT_COMMAND:
        raise ConnectionError(f"SOCKS command={command} is not supported")
    if address_length := _ADDRESS_LENGTH_BY_TYPE.get(address_type):
        host = str(ip_address(await reader.readexactly(address_length)))
    else:
        [host_length] = await reader.readexactly(1)
        host = (await reader.readexactly(host_length)).decode("latin-1")
    return host, int.from_bytes(await reader.readexactly(2))


class AllowlistProxy:
    def __init__(self, settings: Settings) -> None:
        # Past `MAX_TRANSFER_BYTES` nothing is forwarded, until the owner resets this.
        self.transferred_bytes = 0
        self._settings = settings
        self._connections = TaskSet()
        self._server: asyncio.Server | None = None

    @property
    def is_limit_exceeded(self) -> bool:
        return self.transferred_bytes > MAX_TRANSFER_BYTES

    async def start(self) -> str:
        """Listen on a free loopback port and return the proxy's URL."""
        self._server = await asyncio.start_server(
            lambda reader, writer: self._connections.start_task(self._serve_client(reader, writer)),
            "127.0.0.1",
            0,
        )
        return f"socks5://127.0.0.1:{self._server.sockets[0].getsockname()[1]}"

    async def close(self) -> None:
        if self._server:
            self._server.close()
        await self._connections.close()

    async def _connect_site(self, host: str, port: int) -> tuple[asyncio.StreamReader, asyncio.StreamWriter]:
        for address in await resolve_site(self._settings, host):
            with suppress(OSError):
                return await asyncio.wait_for(asyncio.open_connection(address, port), CONNECT_TIMEOUT_SECONDS)
        raise ConnectionError(f"No address of host={host} accepts connections on port={port}")

    async def _serve_client(self, reader: asyncio.StreamReader, writer: asyncio.StreamWriter) -> None:
        # uvloop raises RuntimeError for a write to a closed transport.
        with closing(writer), suppress(OSError, EOFError, RuntimeError):
            host, port = await _read_destination(reader, writer)
            try:
                site_reader, site_writer = await self._connect_site(host, port)
            except (BrowsingError, OSError):
                writer.write(_FAILED_REPLY)
                return
            with closing(site_writer):
                writer.write(_SUCCEEDED_REPLY)
                await asyncio.gather(
                    self._forward_stream(reader, site_writer),
                    self._forward_stream(site_reader, writer),
                    return_exceptions=True,
                )

    async def _forward_stream(self, reader: asyncio.StreamReader, writer: asyncio.StreamWriter) -> None:
        with closing(writer):
            while (chunk := await reader.read(CHUNK_BYTES)) and not self.is_limit_exceeded:
                self.transferred_bytes += len(chunk)
                writer.write(chunk)
                await writer.drain()
