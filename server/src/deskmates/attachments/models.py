from datetime import datetime
from uuid import UUID

from sqlalchemy import Index
from sqlmodel import Field, SQLModel

from deskmates.core.models import SyncedRecord, create_sync_indexes


class Attachment(SyncedRecord, table=True):
    """One version of a file. Its content never changes."""

    __tablename__ = "attachments"
    __table_args__ = create_sync_indexes()

    file_name: str
    mime: str
    size_bytes: int
    width: int | None = None
    height: int | None = None
    page_count: int | None = None
    # What the device recognized in an image.
    ocr_text: str | None = None
    source_message_id: UUID | None = None

    # Shared by all versions of a file, also after the first one is deleted.
    first_version_id: UUID = Field(index=True)
    previous_version_id: UUID | None = None
    version: int = 1
    # The attachment or message of which this is the PDF.
    exported_from_id: UUID | None = Field(default=None, index=True)

    storage_key: str
    # Derived from the content on first use: the extracted text, and a reduced JPEG of an image.
    text_storage_key: str | None = None
    preview_storage_key: str | None = None
    text_excerpt: str | None = None
    text_length: int | None = None
    # Why the latest extraction failed.
    text_error: str | None = None


class StoredFile(SQLModel, table=True):
    """A key in the file storage. It outlives its attachment, so that no deletion leaves content behind."""

    __tablename__ = "stored_files"
    __table_args__ = (Index(None, "attachment_id", "reserved_until"),)

    key: str = Field(primary_key=True)
    attachment_id: UUID | None = Field(default=None, foreign_key="attachments.id", ondelete="SET NULL")
    # After this time the content is deleted whenever `attachment_id` is null.
    reserved_until: datetime
