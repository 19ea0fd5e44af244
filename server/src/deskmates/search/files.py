"""Extracts the text of new attachments in the background, one file at a time on each node."""

from contextlib import suppress
from datetime import timedelta
from uuid import UUID

from sqlmodel import col, select

from deskmates.attachments.models import Attachment
from deskmates.attachments.service import AttachmentCreated
from deskmates.core.database import Database, DatabaseSession
from deskmates.core.errors import DeskmatesError
from deskmates.core.text import remove_nul_characters
from deskmates.documents.extractor import TextExtractor
from deskmates.search.models import SearchFile
from deskmates.users.records import get_record
from deskmates.users.service import allocate_revision

EXTRACTION_INTERVAL_SECONDS = 5
# Multiplied by the attempt count. It is also the lease of the node that extracts.
RETRY_DELAY = timedelta(minutes=15)
MAX_ATTEMPT_COUNT = 3
MAX_TEXT_LENGTH = 1_000_000


def queue_file(session: DatabaseSession, change: AttachmentCreated) -> None:
    attachment = change.attachment
    values = attachment.model_dump(include={"id", "user_id", "revision", "created_at", "file_name"})
    session.add(SearchFile(extraction_due_at=session.current_time, **values))


def _find_due_file(session: DatabaseSession) -> tuple[UUID, UUID] | None:
    due_at = col(SearchFile.extraction_due_at)
    statement = select(SearchFile.user_id, SearchFile.id).where(due_at <= session.current_time)
    return session.exec(statement.order_by(due_at).limit(1)).first()


def _claim_file(session: DatabaseSession, user_id: UUID, attachment_id: UUID) -> Attachment | None:
    """Schedule the next attempt before this one starts. Return None if another node was first."""
    attachment = get_record(session, Attachment, user_id, attachment_id)
    file = session.get_one(SearchFile, attachment_id)
    if file.extraction_due_at is None or file.extraction_due_at > session.current_time:
        return None
    file.attempt_count += 1
    retry_time = session.current_time + RETRY_DELAY * file.attempt_count
    file.extraction_due_at = retry_time if file.attempt_count < MAX_ATTEMPT_COUNT else None
    return attachment


def _save_text(session: DatabaseSession, attachment: Attachment, text: str) -> None:
    revision = allocate_revision(session, attachment.user_id)
    if file := session.get(SearchFile, attachment.id):
        file.text = remove_nul_characters(text[:MAX_TEXT_LENGTH])
        file.revision = revision
        file.extraction_due_at = None


async def extract_due_files(database: Database, extractor: TextExtractor) -> None:
    while due_file := await database.run_query(_find_due_file):
        # A deleted file needs no text. An unreadable one keeps its `text_error` and is found by its name.
        with suppress(DeskmatesError):
            if attachment := await database.run_transaction(_claim_file, *due_file):
                text = await extractor.read_text(attachment)
                await database.run_transaction(_save_text, attachment, text)
