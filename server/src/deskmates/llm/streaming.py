"""Reading of a reply's server-sent events."""

import asyncio
import time
from typing import Any, Protocol

import aiohttp
import orjson

from deskmates.llm.errors import ModelUnavailableError
from deskmates.llm.types import ModelReply

# Waking up for each token would be the largest cost of a reply, so a long stream is read at this interval.
READ_INTERVAL_SECONDS = 0.1
# Batching starts this long after the first text, so that it delays neither that text nor a short reply.
UNBATCHED_SECONDS = 0.25
# After a read of this size more data is probably waiting.
FULL_BATCH_BYTES = 32 * 1024

# Stands for the `data: [DONE]` line, which is not JSON.
DONE_EVENT = {"type": "done"}


class ReplyAssembler(Protocol):
    @property
    def has_text(self) -> bool: ...

    def add_event(self, event: dict[str, Any]) -> None: ...

    def build_reply(self) -> ModelReply:
        """Return the reply, or raise `ModelUnavailableError` if its final event has not arrived."""


def _add_line(assembler: ReplyAssembler, line: bytes) -> None:
    if not line.startswith(b"data:") or not (data := line.removeprefix(b"data:").strip()):
        return
    try:
        event = DONE_EVENT if data == b"[DONE]" else orjson.loads(data)
    except orjson.JSONDecodeError:
        event = None
    if not isinstance(event, dict):
        raise ModelUnavailableError("The model stream has an event that is not a JSON object")
    assembler.add_event(event)


async def _pause_reading(response: aiohttp.ClientResponse) -> None:
    """Let tokens collect in the socket's buffer. A response that has fully arrived has no connection."""
    if response.connection and (transport := response.connection.transport):
        transport.pause_reading()
        try:
            await asyncio.sleep(READ_INTERVAL_SECONDS)
        finally:
            transport.resume_reading()


async def read_reply(response: aiohttp.ClientResponse, assembler: ReplyAssembler) -> ModelReply:
    # Lines are split as bytes: `str.splitlines` also splits at U+2028, which a JSON string may contain.
    partial_line = b""
    first_text_time: float | None = None
    while chunk := await response.content.readany():
        *lines, partial_line = (partial_line + chunk).split(b"\n")
        for line in filter(None, lines):
            _add_line(assembler, line)
        if first_text_time is None:
            first_text_time = time.monotonic() if assembler.has_text else None
        elif time.monotonic() - first_text_time > UNBATCHED_SECONDS and len(chunk) < FULL_BATCH_BYTES:
            await _pause_reading(response)
    _add_line(assembler, partial_line)
    return assembler.build_reply()
