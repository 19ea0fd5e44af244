"""Storage of file contents under opaque keys."""

import asyncio
import os
from collections.abc import AsyncIterator
from pathlib import Path
from typing import BinaryIO, Protocol

from deskmates.core.settings import Settings

CHUNK_SIZE_BYTES = 256 * 1024
STORAGE_DIRECTORY_NAME = "attachments"


class FileStorage(Protocol):
    """A key is written once. Reading an unknown key raises `FileNotFoundError`."""

    async def write_file(self, key: str, content: bytes) -> None:
        """Return once `content` is durable."""

    async def read_file(self, key: str) -> bytes: ...

    async def open_stream(self, key: str) -> AsyncIterator[bytes]: ...

    async def delete_file(self, key: str) -> None:
        """Do nothing for an unknown key."""


def _sync_directory(directory: Path) -> None:
    descriptor = os.open(directory, os.O_RDONLY)
    try:
        os.fsync(descriptor)
    finally:
        os.close(descriptor)


async def _iterate_chunks(file: BinaryIO) -> AsyncIterator[bytes]:
    with file:
        while chunk := await asyncio.to_thread(file.read, CHUNK_SIZE_BYTES):
            yield chunk


class LocalFileStorage:
    def __init__(self, directory: Path) -> None:
        self._directory = directory

    async def write_file(self, key: str, content: bytes) -> None:
        await asyncio.to_thread(self._write_durably, key, content)

    async def read_file(self, key: str) -> bytes:
        return await asyncio.to_thread((self._directory / key).read_bytes)

    async def open_stream(self, key: str) -> AsyncIterator[bytes]:
        return _iterate_chunks(await asyncio.to_thread(lambda: (self._directory / key).open("rb")))

    async def delete_file(self, key: str) -> None:
        await asyncio.to_thread((self._directory / key).unlink, missing_ok=True)

    def _write_durably(self, key: str, content: bytes) -> None:
        if not self._directory.exists():
            self._directory.mkdir(mode=0o700, exist_ok=True)
            _sync_directory(self._directory.parent)
        with (self._directory / key).open("xb") as file:
            file.write(content)
            file.flush()
            os.fsync(file.fileno())
        _sync_directory(self._directory)


def create_file_storage(settings: Settings) -> FileStorage:
    if settings.storage_url:
        from deskmates.core.s3_storage import S3FileStorage

        return S3FileStorage(settings.storage_url)
    return LocalFileStorage(settings.data_directory / STORAGE_DIRECTORY_NAME)
