"""Files that move between a provider and the user's attachments."""

from collections.abc import Sequence
from dataclasses import dataclass, field
from uuid import UUID

import webencodings

from deskmates.attachments.service import (
    get_attachments,
    read_attachment,
    store_attachment,
)
from deskmates.core.resources import Resources
from deskmates.documents.text import extract_content_text
from deskmates.integrations.errors import TransferTooLargeError
from deskmates.integrations.paging import slice_text
from deskmates.tools.types import ToolResult, TurnContext

MAX_TOTAL_BYTES = 25 * 1024 * 1024
TEXT_MIME_PREFIXES = ("text/", "message/", "application/json", "application/xml")


@dataclass(frozen=True)
class FileContent:
    name: str
    mime: str
    content: bytes = field(repr=False)
    charset: str = "utf-8"

    def decode_text(self) -> str:
        """Read `charset` as browsers and mail clients do, for example `gb2312` as GBK."""
        return str(webencodings.decode(self.content, webencodings.lookup(self.charset) or "utf-8")[0])


async def list_file_names(resources: Resources, user_id: UUID, attachment_ids: Sequence[UUID]) -> list[str]:
    """Raise unless the user owns all the attachments and they are small enough to send together."""
    if not attachment_ids:
        return []
    attachments = await resources.database.run_query(get_attachments, user_id, attachment_ids)
    if (total_bytes := sum(attachment.size_bytes for attachment in attachments)) > MAX_TOTAL_BYTES:
        raise TransferTooLargeError(
            f"The attachments have {total_bytes} bytes; the limit is {MAX_TOTAL_BYTES}"
        )
    return [attachment.file_name for attachment in attachments]


async def load_files(
    resources: Resources, user_id: UUID, attachment_ids: Sequence[UUID]
) -> list[FileContent]:
    await list_file_names(resources, user_id, attachment_ids)
    files = []
    for attachment_id in dict.fromkeys(attachment_ids):
        attachment, content = await read_attachment(resources, user_id, attachment_id)
        files.append(FileContent(attachment.file_name, attachment.mime, content))
    return files


async def import_file(
    resources: Resources, context: TurnContext, file: FileContent, cursor: str
) -> ToolResult:
    """Return a page of the file's text. With the first page, a document or photo becomes an attachment."""
    if file.mime.startswith(TEXT_MIME_PREFIXES):
        return ToolResult({"name": file.name, **slice_text(file.decode_text(), cursor)})
    text_page = slice_text(await extract_content_text(resources, file.content), cursor)
    if cursor:
        return ToolResult({"name": file.name, **text_page})
    attachment = await store_attachment(resources, context.user_id, file.content, file.name)
    content = {"name": file.name, "attachment_id": attachment.id, **text_page}
    return ToolResult(content, attachment_ids=[attachment.id])
