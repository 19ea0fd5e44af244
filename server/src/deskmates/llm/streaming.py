"""Reading of a reply's server-sent events. The SDKs' typed events would double the CPU per reply."""

from collections.abc import AsyncIterator
from typing import Any, Protocol

import orjson

from deskmates.llm.errors import ModelUnavailableError
from deskmates.llm.types import ModelReply

# Stands for the `data: [DONE]` line, which is not JSON.
DONE_EVENT = {"type": "done"}


class ReplyAssembler(Protocol):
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


async def read_reply(chunks: AsyncIterator[bytes], assembler: ReplyAssembler) -> ModelReply:
    # Lines are split as bytes: `iter_lines` also splits at U+2028, which a JSON string may contain.
    partial_line = b""
    async for chunk in chunks:
        *lines, partial_line = (partial_line + chunk).split(b"\n")
        for line in lines:
            _add_line(assembler, line)
    _add_line(assembler, partial_line)
    return assembler.build_reply()
