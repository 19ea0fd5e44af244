"""What a model is told about the files attached to the user's messages."""

from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

from deskmates.context_window.budget import MAX_IMAGE_COUNT, MessageAttachments, ThreadContext
from deskmates.core.errors import convert_exception
from deskmates.llm.types import ModelImage
from deskmates.turns.extensions import AttachmentDescriber, ImageLoader

# Images cost many tokens, so they are sent only for this many of the latest user messages.
IMAGE_MESSAGE_COUNT = 4


@dataclass(frozen=True)
class AttachmentReader:
    image_loaders: Sequence[ImageLoader]
    describers: Sequence[AttachmentDescriber]

    async def load_attachments(self, user_id: UUID, context: ThreadContext) -> MessageAttachments:
        attachments = MessageAttachments()
        latest_user_rows = (row for row in reversed(context.rows) if row.role == "user")
        for index, row in enumerate(latest_user_rows):
            if not row.attachments:
                continue
            includes_images = (
                index < IMAGE_MESSAGE_COUNT
                and attachments.count_images() < MAX_IMAGE_COUNT
                and row.sequence > context.window.image_refusal_sequence
            )
            attachment_ids = [UUID(attachment_id) for attachment_id in row.attachments]
            try:
                attachments.descriptions[row.sequence] = await self._describe_files(user_id, attachment_ids)
                if includes_images:
                    attachments.images[row.sequence] = await self._load_images(user_id, attachment_ids)
            except Exception as exception:
                # Otherwise one unreadable file would fail every later turn of the thread.
                error_code = convert_exception(exception).code
                attachments.descriptions[row.sequence] = (
                    f"[The attached files could not be read: {error_code}]"
                )
        return attachments

    async def _describe_files(self, user_id: UUID, attachment_ids: Sequence[UUID]) -> str:
        descriptions = [await describe(user_id, attachment_ids) for describe in self.describers]
        return "\n\n".join(filter(None, descriptions))

    async def _load_images(self, user_id: UUID, attachment_ids: Sequence[UUID]) -> list[ModelImage]:
        return [
            image
            for load_images in self.image_loaders
            for image in await load_images(user_id, attachment_ids)
        ]
