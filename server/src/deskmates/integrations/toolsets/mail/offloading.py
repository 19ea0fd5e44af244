"""Keeps MIME parsing and encoding from stalling the event loop."""

import asyncio
from collections.abc import Callable
from functools import partial
from typing import TypeVar

from deskmates.core.processes import ProcessLimits
from deskmates.integrations.connection import Connection
from deskmates.integrations.toolsets.mail.mime import build_message
from deskmates.integrations.toolsets.mail.types import OutgoingMail

ResultT = TypeVar("ResultT")

# `base64` and `email` hold the GIL for about 10 ms for each megabyte, so a larger mail needs a process.
MAX_THREAD_MAIL_BYTES = 3 * 2**20
MAIL_LIMITS = ProcessLimits(timeout_seconds=120, memory_bytes=2 * 2**30, max_concurrency=2)


async def run_mime_function(
    connection: Connection, function: Callable[[], ResultT], size_bytes: int
) -> ResultT:
    if size_bytes <= MAX_THREAD_MAIL_BYTES:
        return await asyncio.to_thread(function)
    return await connection.resources.processes.run_function(MAIL_LIMITS, function)


async def encode_mail(connection: Connection, mail: OutgoingMail) -> bytes:
    sent_at = connection.resources.clock.get_current_time()
    size_bytes = sum(len(file.content) for file in mail.attachments)
    return await run_mime_function(
        connection, partial(build_message, mail, connection.integration.label, sent_at), size_bytes
    )
