"""The text of attachments, extracted on first use and then stored."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass
from uuid import UUID

from deskmates.attachments.formats import IMAGE_MIMES
from deskmates.attachments.models import Attachment
from deskmates.attachments.stored_files import link_stored_file, write_stored_file
from deskmates.core.database import DatabaseSession
from deskmates.core.processes import ProcessError
from deskmates.core.resources import Resources
from deskmates.documents.text import complete_device_text, extract_text
from deskmates.users.records import get_record

EXCERPT_LENGTH = 3_000
# How long after the start of an extraction a model request still waits for it.
EXCERPT_TIMEOUT_SECONDS = 20
MIN_DEVICE_TEXT_LENGTH = 3


@dataclass(frozen=True)
class _Extraction:
    task: asyncio.Task[Attachment]
    start_time: float


def _get_device_text(attachment: Attachment) -> str | None:
    """Return the device's OCR result for an image, unless it is empty or mostly symbols."""
    characters = "".join((attachment.ocr_text or "").split())
    is_usable = sum(map(str.isalnum, characters)) >= max(MIN_DEVICE_TEXT_LENGTH, len(characters) / 2)
    return attachment.ocr_text if is_usable and attachment.mime in IMAGE_MIMES else None


def _save_text(session: DatabaseSession, source: Attachment, storage_key: str, text: str) -> Attachment:
    attachment = get_record(session, Attachment, source.user_id, source.id)
    link_stored_file(session, storage_key, attachment.id)
    attachment.text_storage_key = storage_key
    attachment.text_excerpt = text[:EXCERPT_LENGTH].replace("\x00", " ")
    attachment.text_length = len(text)
    attachment.text_error = None
    return attachment


def _save_error(session: DatabaseSession, source: Attachment, error: ProcessError) -> None:
    get_record(session, Attachment, source.user_id, source.id).text_error = str(error)


class TextExtractor:
    """Concurrent requests share one extraction, which continues if they are cancelled."""

    def __init__(self, resources: Resources) -> None:
        self._resources = resources
        self._extractions: dict[UUID, _Extraction] = {}

    @asynccontextmanager
    async def manage_lifespan(self) -> AsyncIterator[None]:
        try:
            yield
        finally:
            tasks = [extraction.task for extraction in self._extractions.values()]
            for task in tasks:
                task.cancel()
            await asyncio.gather(*tasks, return_exceptions=True)

    async def read_text(self, attachment: Attachment) -> str:
        """Return the whole text. An extraction that failed earlier is tried again."""
        if attachment.text_storage_key is None:
            attachment = await asyncio.shield(self._start_extraction(attachment).task)
        assert attachment.text_storage_key is not None
        return (await self._resources.storage.read_file(attachment.text_storage_key)).decode()

    async def wait_for_excerpt(self, attachment: Attachment) -> None:
        """Wait a limited time until the stored row has a `text_excerpt` or a `text_error`."""
        extraction = self._start_extraction(attachment)
        elapsed_seconds = asyncio.get_running_loop().time() - extraction.start_time
        await asyncio.wait([extraction.task], timeout=max(EXCERPT_TIMEOUT_SECONDS - elapsed_seconds, 0))

    def _start_extraction(self, attachment: Attachment) -> _Extraction:
        def remove_extraction(task: asyncio.Task[Attachment]) -> None:
            del self._extractions[attachment.id]
            if not task.cancelled():
                # Marks the exception as retrieved when no request waits any more.
                task.exception()

        if attachment.id not in self._extractions:
            task = asyncio.create_task(self._extract_and_save(attachment.user_id, attachment.id))
            task.add_done_callback(remove_extraction)
            self._extractions[attachment.id] = _Extraction(task, asyncio.get_running_loop().time())
        return self._extractions[attachment.id]

    async def _extract_and_save(self, user_id: UUID, attachment_id: UUID) -> Attachment:
        database = self._resources.database
        attachment = await database.run_query(get_record, Attachment, user_id, attachment_id)
        if attachment.text_storage_key:
            return attachment
        content = await self._resources.storage.read_file(attachment.storage_key)
        if device_text := _get_device_text(attachment):
            text = await complete_device_text(self._resources, content, device_text)
        else:
            try:
                text = await extract_text(self._resources, content, attachment.mime)
            except ProcessError as error:
                await database.run_transaction(_save_error, attachment, error)
                raise
        storage_key = await write_stored_file(self._resources, text.encode())
        return await database.run_transaction(_save_text, attachment, storage_key, text)
