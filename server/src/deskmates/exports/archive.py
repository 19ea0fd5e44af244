"""Writes the export as a stream of ZIP chunks, holding one batch of rows or one chunk of a file at a time."""

import asyncio
import io
from collections.abc import AsyncIterator, Sequence
from datetime import datetime
from itertools import count
from pathlib import PurePosixPath
from typing import Any
from uuid import UUID
from zipfile import ZIP_DEFLATED, ZipFile, ZipInfo

import orjson
from sqlalchemy import RowMapping

from deskmates.attachments.names import normalize_file_name
from deskmates.core.resources import Resources
from deskmates.exports.tables import EXPORTED_TABLES, convert_row, iterate_batches

JSON_OPTIONS = orjson.OPT_INDENT_2 | orjson.OPT_UTC_Z
WINDOWS_DEVICE_NAMES = {"con", "prn", "aux", "nul"} | {
    f"{prefix}{digit}" for prefix in ("com", "lpt") for digit in range(10)
}

Entry = tuple[str, AsyncIterator[bytes]]


class _ChunkBuffer(io.RawIOBase):
    """A file that cannot seek, so that `ZipFile` writes each entry's size after its content."""

    def __init__(self) -> None:
        self._chunks: list[bytes] = []

    def write(self, chunk: Any) -> int:
        self._chunks.append(bytes(chunk))
        return len(chunk)

    def drain_bytes(self) -> bytes:
        content = b"".join(self._chunks)
        self._chunks.clear()
        return content


def _reserve_path(file_name: str, used_paths: set[str]) -> str:
    """Return a path that is new to `used_paths`, also on a file system that ignores case, and add it."""
    is_device_name = file_name.partition(".")[0].strip().lower() in WINDOWS_DEVICE_NAMES
    name = PurePosixPath(f"_{file_name}" if is_device_name else file_name)
    path = f"files/{name}"
    copy_numbers = count(2)
    while path.casefold() in used_paths:
        path = f"files/{name.stem} ({next(copy_numbers)}){name.suffix}"
    used_paths.add(path.casefold())
    return path


def _serialize_rows(rows: Sequence[RowMapping]) -> bytes:
    return b",\n".join(orjson.dumps(convert_row(row), option=JSON_OPTIONS) for row in rows)


async def _stream_table(resources: Resources, table_name: str, user_id: UUID) -> AsyncIterator[bytes]:
    yield b"["
    separator = b"\n"
    async for rows in iterate_batches(resources.database, table_name, user_id):
        yield separator + await asyncio.to_thread(_serialize_rows, rows)
        separator = b",\n"
    yield b"\n]\n"


async def _stream_value(value: object) -> AsyncIterator[bytes]:
    yield orjson.dumps(value, option=JSON_OPTIONS)


async def _iterate_entries(resources: Resources, user_id: UUID, start_time: datetime) -> AsyncIterator[Entry]:
    for table_name in EXPORTED_TABLES:
        yield f"records/{table_name}.json", _stream_table(resources, table_name, user_id)

    paths_by_id: dict[str, str | None] = {}
    used_paths: set[str] = set()
    async for attachments in iterate_batches(resources.database, "attachments", user_id):
        for attachment in attachments:
            try:
                stream = await resources.storage.open_stream(attachment["storage_key"])
            except FileNotFoundError:
                # The file was deleted during the export.
                paths_by_id[str(attachment["id"])] = None
                continue
            path = _reserve_path(normalize_file_name(attachment["file_name"], attachment["mime"]), used_paths)
            paths_by_id[str(attachment["id"])] = path
            yield path, stream
    yield "manifest.json", _stream_value({"exportedAt": start_time, "filePaths": paths_by_id})


async def stream_archive(resources: Resources, user_id: UUID) -> AsyncIterator[bytes]:
    start_time = resources.clock.get_current_time()
    buffer = _ChunkBuffer()
    with ZipFile(buffer, "w") as archive:
        async for path, chunks in _iterate_entries(resources, user_id, start_time):
            entry_info = ZipInfo(path, start_time.timetuple()[:6])
            # Readers that stream find the end of an entry of unknown size only if it is deflated.
            entry_info.compress_type = ZIP_DEFLATED
            with archive.open(entry_info, "w", force_zip64=path.startswith("records/")) as entry:
                async for chunk in chunks:
                    await asyncio.to_thread(entry.write, chunk)
                    if content := buffer.drain_bytes():
                        yield content
    yield buffer.drain_bytes()
