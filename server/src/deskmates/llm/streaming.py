"""Reading of a reply's server-sent events."""

import asyncio
import time
from typing import Any, Protocol

import aiohttp
import orjson

from deskmates.llm.errors import ModelUnavailableError
from deskmates.llm.types import ModelReply

# Waking up for each token would be the largest cost of a reply, so a long stream is read in batches.
MIN_READ_INTERVAL_SECONDS = 0.1
MAX_READ_INTERVAL_SECONDS = 0.25
# Of all streams together. The interval grows to keep this rate, which leaves CPU time for new messages.
TARGET_READS_PER_SECOND = 800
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


def compute_read_interval(stream_count: int) -> float:
    interval_seconds = stream_count / TARGET_READS_PER_SECOND
    return min(max(interval_seconds, MIN_READ_INTERVAL_SECONDS), MAX_READ_INTERVAL_SECONDS)


class ReplyReader:
    """Reads all model streams of one process."""

    def __init__(self) -> None:
        self._stream_count = 0

    async def read_reply(self, response: aiohttp.ClientResponse, assembler: ReplyAssembler) -> ModelReply:
        self._stream_count += 1
        try:
            await self._read_events(response, assembler)
        finally:
            self._stream_count -= 1
        return assembler.build_reply()

    async def _read_events(self, response: aiohttp.ClientResponse, assembler: ReplyAssembler) -> None:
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
                await self._pause_reading(response)
        _add_line(assembler, partial_line)

    async def _pause_reading(self, response: aiohttp.ClientResponse) -> None:
        """Let tokens collect in the socket's buffer. A response that has fully arrived has no connection."""
        if response.connection and (transport := response.connection.transport):
            transport.pause_reading()
            try:
                await asyncio.sleep(compute_read_interval(self._stream_count))
            finally:
                transport.resume_reading()
