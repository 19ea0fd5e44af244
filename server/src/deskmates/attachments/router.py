from typing import Annotated
from urllib.parse import quote
from uuid import UUID

from fastapi import APIRouter, Depends, Request
from fastapi.responses import StreamingResponse
from limits import RateLimitItemPerMinute

from deskmates.attachments import service
from deskmates.attachments.models import Attachment
from deskmates.attachments.quota import check_file_quota
from deskmates.attachments.schemas import AttachmentPublic
from deskmates.attachments.uploads import describe_upload_body, read_upload
from deskmates.core.pagination import Page, PageQuery, RecordPage, list_records
from deskmates.core.resources import DatabaseDependency, ResourcesDependency
from deskmates.users.edits import find_created_record
from deskmates.users.records import get_record
from deskmates.users.sessions import CurrentUserId

UPLOAD_LIMIT = RateLimitItemPerMinute(60, namespace="uploads")
DOWNLOAD_HEADERS = {
    "Cache-Control": "private, max-age=86400",
    "Vary": "Authorization",
    "X-Content-Type-Options": "nosniff",
}

router = APIRouter(prefix="/attachments", tags=["attachments"])


async def get_owned_attachment(
    database: DatabaseDependency, user_id: CurrentUserId, attachment_id: UUID
) -> Attachment:
    return await database.run_query(get_record, Attachment, user_id, attachment_id)


OwnedAttachment = Annotated[Attachment, Depends(get_owned_attachment)]


@router.get("", response_model=Page[AttachmentPublic])
async def list_attachments(
    database: DatabaseDependency, user_id: CurrentUserId, page: PageQuery
) -> RecordPage[Attachment]:
    return await database.run_query(list_records, Attachment, user_id, page)


@router.post("", response_model=AttachmentPublic, status_code=201, openapi_extra=describe_upload_body())
async def upload_attachment(
    resources: ResourcesDependency, user_id: CurrentUserId, request: Request
) -> Attachment:
    await resources.rate_limiter.enforce_limit(UPLOAD_LIMIT, str(user_id))
    fields, content = await read_upload(request)
    if attachment := await resources.database.run_query(find_created_record, Attachment, user_id, fields.id):
        return attachment
    await resources.database.run_query(check_file_quota, user_id, len(content))
    prepared_file = await service.prepare_file(resources, content, fields.file_name or "")
    return await resources.database.run_transaction(
        service.create_attachment, user_id, prepared_file, attachment_id=fields.id, ocr_text=fields.ocr_text
    )


@router.get("/{attachment_id}", response_class=StreamingResponse)
async def download_attachment(
    resources: ResourcesDependency, attachment: OwnedAttachment
) -> StreamingResponse:
    headers = DOWNLOAD_HEADERS | {
        "Content-Disposition": f"attachment; filename*=UTF-8''{quote(attachment.file_name)}",
        "Content-Length": str(attachment.size_bytes),
    }
    stream = await resources.storage.open_stream(attachment.storage_key)
    return StreamingResponse(stream, media_type=attachment.mime, headers=headers)


@router.get("/{attachment_id}/metadata", response_model=AttachmentPublic)
async def get_attachment_metadata(attachment: OwnedAttachment) -> Attachment:
    return attachment


@router.delete("/{attachment_id}", status_code=204)
async def delete_attachment(
    database: DatabaseDependency, user_id: CurrentUserId, attachment_id: UUID
) -> None:
    await database.run_transaction(service.delete_attachment, user_id, attachment_id)
