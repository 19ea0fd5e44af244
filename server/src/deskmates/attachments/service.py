from collections.abc import Iterable
from dataclasses import asdict, dataclass
from uuid import UUID, uuid4

from sqlmodel import col, select

from deskmates.attachments.formats import MAX_FILE_BYTES, FileProperties
from deskmates.attachments.inspection import inspect_file
from deskmates.attachments.models import Attachment
from deskmates.attachments.names import normalize_file_name
from deskmates.attachments.quota import check_file_quota
from deskmates.attachments.stored_files import FILES_RELEASED, link_stored_file, write_stored_file
from deskmates.core.database import DatabaseSession
from deskmates.core.errors import DeskmatesError
from deskmates.core.processes import ProcessLimits
from deskmates.core.resources import Resources
from deskmates.users.edits import find_created_record
from deskmates.users.records import delete_record, get_record, save_record

INSPECTION_LIMITS = ProcessLimits(timeout_seconds=60, memory_bytes=1536 * 2**20, max_concurrency=4)


class FileTooLargeError(DeskmatesError):
    code = "file_too_large"
    status_code = 413

    def __init__(self) -> None:
        super().__init__(f"The file exceeds the limit of {MAX_FILE_BYTES} bytes (25 MB)")


@dataclass(frozen=True)
class PreparedFile:
    """Validated content in the file storage, for one call of `create_attachment`."""

    file_name: str
    size_bytes: int
    storage_key: str
    properties: FileProperties


@dataclass(frozen=True)
class AttachmentCreated:
    attachment: Attachment


async def validate_content(resources: Resources, content: bytes) -> FileProperties:
    if len(content) > MAX_FILE_BYTES:
        raise FileTooLargeError
    return await resources.processes.run_function(INSPECTION_LIMITS, inspect_file, content)


async def prepare_file(resources: Resources, content: bytes, file_name: str) -> PreparedFile:
    """Validate and store `content`. It is deleted after an hour unless `create_attachment` commits."""
    properties = await validate_content(resources, content)
    storage_key = await write_stored_file(resources, content)
    return PreparedFile(
        normalize_file_name(file_name, properties.mime), len(content), storage_key, properties
    )


def get_latest_version(session: DatabaseSession, user_id: UUID, attachment_id: UUID) -> Attachment:
    attachment = get_record(session, Attachment, user_id, attachment_id)
    statement = select(Attachment).filter_by(user_id=user_id, first_version_id=attachment.first_version_id)
    return session.exec(statement.order_by(col(Attachment.version).desc()).limit(1)).one()


def create_attachment(
    session: DatabaseSession,
    user_id: UUID,
    prepared_file: PreparedFile,
    *,
    attachment_id: UUID | None = None,
    previous_version_id: UUID | None = None,
    source_message_id: UUID | None = None,
    ocr_text: str | None = None,
) -> Attachment:
    """Create the attachment in the caller's transaction, once for each `attachment_id`."""
    attachment_id = attachment_id or uuid4()
    if existing_attachment := find_created_record(session, Attachment, user_id, attachment_id):
        return existing_attachment
    check_file_quota(session, user_id, prepared_file.size_bytes)
    attachment = Attachment(
        id=attachment_id,
        user_id=user_id,
        file_name=prepared_file.file_name,
        size_bytes=prepared_file.size_bytes,
        storage_key=prepared_file.storage_key,
        ocr_text=ocr_text,
        source_message_id=source_message_id,
        first_version_id=attachment_id,
        previous_version_id=previous_version_id,
        created_at=session.current_time,
        **asdict(prepared_file.properties),
    )
    if previous_version_id:
        latest_version = get_latest_version(session, user_id, previous_version_id)
        attachment.first_version_id = latest_version.first_version_id
        attachment.version = latest_version.version + 1
    save_record(session, attachment)
    session.flush()
    link_stored_file(session, attachment.storage_key, attachment.id)
    session.run_hooks(AttachmentCreated(attachment))
    return attachment


async def store_attachment(resources: Resources, user_id: UUID, content: bytes, file_name: str) -> Attachment:
    prepared_file = await prepare_file(resources, content, file_name)
    return await resources.database.run_transaction(create_attachment, user_id, prepared_file)


async def read_attachment(
    resources: Resources, user_id: UUID, attachment_id: UUID
) -> tuple[Attachment, bytes]:
    attachment = await resources.database.run_query(get_record, Attachment, user_id, attachment_id)
    return attachment, await resources.storage.read_file(attachment.storage_key)


def get_attachments(
    session: DatabaseSession, user_id: UUID, attachment_ids: Iterable[UUID | str]
) -> list[Attachment]:
    """Load attachments in the given order, or raise `NotFoundError` unless the user owns them all."""
    return [
        get_record(session, Attachment, user_id, UUID(str(attachment_id))) for attachment_id in attachment_ids
    ]


def link_source_message(
    session: DatabaseSession, user_id: UUID, attachment_ids: Iterable[UUID | str], message_id: UUID
) -> None:
    """Check that the user owns the attachments, and record the first message that carries each."""
    for attachment in get_attachments(session, user_id, attachment_ids):
        if attachment.source_message_id is None:
            attachment.source_message_id = message_id
            save_record(session, attachment)


def delete_attachment(session: DatabaseSession, user_id: UUID, attachment_id: UUID) -> None:
    """Delete one version. The other versions stay linked to each other."""
    attachment = get_record(session, Attachment, user_id, attachment_id)
    statement = select(Attachment).filter_by(
        first_version_id=attachment.first_version_id, previous_version_id=attachment.id
    )
    for next_version in session.exec(statement).all():
        next_version.previous_version_id = attachment.previous_version_id
        save_record(session, next_version)
    delete_record(session, attachment)
    session.send_signal(FILES_RELEASED)
