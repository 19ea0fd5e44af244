"""The reduced JPEG of an image, which models and thumbnails use."""

from deskmates.attachments.models import Attachment
from deskmates.attachments.stored_files import link_stored_file, write_stored_file
from deskmates.core.database import DatabaseSession
from deskmates.core.resources import Resources
from deskmates.documents.limits import PARSING_LIMITS
from deskmates.documents.workers import create_preview
from deskmates.users.records import get_record


def _save_preview(session: DatabaseSession, source: Attachment, storage_key: str) -> None:
    get_record(session, Attachment, source.user_id, source.id).preview_storage_key = storage_key
    link_stored_file(session, storage_key, source.id)


async def read_preview(resources: Resources, attachment: Attachment) -> bytes:
    if attachment.preview_storage_key:
        return await resources.storage.read_file(attachment.preview_storage_key)
    content = await resources.storage.read_file(attachment.storage_key)
    preview = await resources.processes.run_function(PARSING_LIMITS, create_preview, content)
    storage_key = await write_stored_file(resources, preview)
    await resources.database.run_transaction(_save_preview, attachment, storage_key)
    return preview
