from uuid import UUID

from fastapi import APIRouter, Response
from limits import RateLimitItemPerMinute

from deskmates.attachments.formats import IMAGE_MIMES, JPEG
from deskmates.attachments.models import Attachment
from deskmates.attachments.router import DOWNLOAD_HEADERS, OwnedAttachment
from deskmates.attachments.schemas import AttachmentPublic
from deskmates.core.errors import InvalidInputError
from deskmates.core.resources import ResourcesDependency
from deskmates.core.schemas import ApiModel
from deskmates.documents.exports import export_attachment, export_reply
from deskmates.documents.extractor import TextExtractor
from deskmates.documents.previews import read_preview
from deskmates.users.rates import limit_user_rate
from deskmates.users.sessions import CurrentUserId

EXPORT_LIMIT = RateLimitItemPerMinute(20, namespace="pdf_exports")
TEXT_LIMIT = RateLimitItemPerMinute(120, namespace="file_texts")

router = APIRouter(tags=["attachments"])


class AttachmentText(ApiModel):
    text: str


def create_text_router(extractor: TextExtractor) -> APIRouter:
    text_router = APIRouter(tags=["attachments"])

    @text_router.get("/attachments/{attachment_id}/text", dependencies=[limit_user_rate(TEXT_LIMIT)])
    async def get_attachment_text(attachment: OwnedAttachment) -> AttachmentText:
        return AttachmentText(text=await extractor.read_text(attachment))

    return text_router


@router.get("/attachments/{attachment_id}/preview", response_class=Response)
async def get_attachment_preview(resources: ResourcesDependency, attachment: OwnedAttachment) -> Response:
    if attachment.mime not in IMAGE_MIMES:
        raise InvalidInputError(f"Only an image has a preview; the attachment has mime={attachment.mime}")
    return Response(await read_preview(resources, attachment), media_type=JPEG, headers=DOWNLOAD_HEADERS)


@router.post("/attachments/{attachment_id}/pdf", response_model=AttachmentPublic, status_code=201)
async def export_attachment_pdf(resources: ResourcesDependency, attachment: OwnedAttachment) -> Attachment:
    await resources.rate_limiter.enforce_limit(EXPORT_LIMIT, str(attachment.user_id))
    return await export_attachment(resources, attachment)


@router.post("/messages/{message_id}/pdf", response_model=AttachmentPublic, status_code=201)
async def export_message_pdf(
    resources: ResourcesDependency, user_id: CurrentUserId, message_id: UUID
) -> Attachment:
    await resources.rate_limiter.enforce_limit(EXPORT_LIMIT, str(user_id))
    return await export_reply(resources, user_id, message_id)
