"""What a model receives about the files of a message."""

import asyncio
from collections.abc import Sequence
from contextlib import suppress
from uuid import UUID

from deskmates.attachments.formats import IMAGE_MIMES, JPEG
from deskmates.attachments.models import Attachment
from deskmates.attachments.service import link_source_message
from deskmates.core.database import DatabaseSession
from deskmates.core.errors import DeskmatesError
from deskmates.core.resources import Resources
from deskmates.documents.extractor import EXCERPT_LENGTH, TextExtractor
from deskmates.documents.previews import read_preview
from deskmates.llm.types import ModelImage
from deskmates.tools.untrusted import mark_untrusted
from deskmates.turns.service import UserMessageStored
from deskmates.users.records import find_record


def link_message_attachments(session: DatabaseSession, change: UserMessageStored) -> None:
    if change.message.attachments:
        link_source_message(session, change.message.user_id, change.message.attachments, change.message.id)
        change.turn.has_untrusted_content = True


def _find_attachments(
    session: DatabaseSession, user_id: UUID, attachment_ids: Sequence[UUID]
) -> list[Attachment]:
    attachments = (
        find_record(session, Attachment, user_id, attachment_id) for attachment_id in attachment_ids
    )
    return [attachment for attachment in attachments if attachment]


def _describe_attachment(attachment: Attachment, excerpt_length: int) -> str:
    excerpt = (attachment.text_excerpt or "")[:excerpt_length]
    if attachment.text_length is None:
        state = "its text is not available yet; call read_file"
    elif attachment.text_length > len(excerpt):
        state = f"the first {len(excerpt)} of {attachment.text_length} characters; call read_file for more"
    else:
        state = "its whole text" if excerpt else "no text found"
    content = f"File name: {attachment.file_name}\n{excerpt or attachment.text_error or ''}"
    return f"[Attached file_id={attachment.id}: {state}]\n{mark_untrusted(content.strip())}"


async def describe_attachments(
    resources: Resources, extractor: TextExtractor, user_id: UUID, attachment_ids: Sequence[UUID]
) -> str:
    attachments = await resources.database.run_query(_find_attachments, user_id, attachment_ids)
    if unread := [item for item in attachments if item.text_length is None and item.text_error is None]:
        await asyncio.gather(*map(extractor.wait_for_excerpt, unread))
        attachments = await resources.database.run_query(_find_attachments, user_id, attachment_ids)
    sections = [_describe_attachment(item, EXCERPT_LENGTH // len(attachments)) for item in attachments]
    sections += ["[An attached file was deleted]"] * (len(attachment_ids) - len(attachments))
    return "\n".join(sections)


async def load_images(
    resources: Resources, user_id: UUID, attachment_ids: Sequence[UUID]
) -> list[ModelImage]:
    images = []
    for attachment in await resources.database.run_query(_find_attachments, user_id, attachment_ids):
        if attachment.mime in IMAGE_MIMES:
            # An image that cannot be converted, or was just deleted, must not fail the thread's turns.
            with suppress(DeskmatesError, FileNotFoundError):
                images.append(ModelImage(mime=JPEG, data=await read_preview(resources, attachment)))
    return images
