"""What a model is told about the files attached to the user's messages."""

from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

from deskmates.context_window.budget import MAX_IMAGE_COUNT, MessageAttachments, ThreadContext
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
            attachment_ids = [UUID(attachment_id) for attachment_id in row.attachments]
            descriptions = [await describe(user_id, attachment_ids) for describe in self.describers]
            attachments.descriptions[row.sequence] = "\n\n".join(filter(None, descriptions))
            is_recent = index < IMAGE_MESSAGE_COUNT and attachments.count_images() < MAX_IMAGE_COUNT
            if is_recent and row.sequence > context.window.image_refusal_sequence:
                attachments.images[row.sequence] = [
                    image
                    for load_images in self.image_loaders
                    for image in await load_images(user_id, attachment_ids)
                ]
        return attachments
