"""Keeps the file storage consistent with the database: a key is recorded before its content is written."""

from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID, uuid4

from sqlmodel import col, delete, select

from deskmates.attachments.models import StoredFile
from deskmates.core.database import DatabaseSession
from deskmates.core.errors import InvalidStateError
from deskmates.core.resources import Resources
from deskmates.core.signals import Signal

FILES_RELEASED = Signal("files_released")
RESERVATION_DURATION = timedelta(hours=1)
CLEANUP_INTERVAL_SECONDS = 60
CLEANUP_BATCH_SIZE = 200


def _reserve_key(session: DatabaseSession) -> str:
    stored_file = StoredFile(key=uuid4().hex, reserved_until=session.current_time + RESERVATION_DURATION)
    session.add(stored_file)
    return stored_file.key


async def write_stored_file(resources: Resources, content: bytes) -> str:
    """Store `content` and return its key. It is deleted unless `link_stored_file` follows."""
    key = await resources.database.run_transaction(_reserve_key)
    await resources.storage.write_file(key, content)
    return key


def link_stored_file(session: DatabaseSession, key: str, attachment_id: UUID) -> None:
    """Keep the content of `key` for exactly as long as the attachment exists."""
    stored_file = session.get(StoredFile, key)
    if stored_file is None or stored_file.reserved_until <= session.current_time:
        raise InvalidStateError(f"The reservation of storage key={key} has expired or was already used")
    stored_file.attachment_id = attachment_id
    stored_file.reserved_until = session.current_time


def _list_released_keys(session: DatabaseSession) -> Sequence[str]:
    statement = select(StoredFile.key).where(
        col(StoredFile.attachment_id).is_(None), StoredFile.reserved_until <= session.current_time
    )
    return session.exec(statement.limit(CLEANUP_BATCH_SIZE)).all()


def _delete_keys(session: DatabaseSession, keys: Sequence[str]) -> None:
    session.exec(delete(StoredFile).where(col(StoredFile.key).in_(keys)))


async def delete_released_files(resources: Resources) -> None:
    """Delete the content that no attachment refers to, including that of deleted accounts."""
    while keys := await resources.database.run_query(_list_released_keys):
        for key in keys:
            await resources.storage.delete_file(key)
        await resources.database.run_transaction(_delete_keys, keys)
