from uuid import UUID

from fastapi import APIRouter
from fastapi.responses import StreamingResponse
from limits import RateLimitItemPerHour
from pydantic import Field
from sqlmodel import func, select

from deskmates.attachments.models import Attachment
from deskmates.core.database import DatabaseSession
from deskmates.core.resources import DatabaseDependency, ResourcesDependency
from deskmates.core.schemas import ApiModel
from deskmates.exports.archive import stream_archive
from deskmates.messages.models import Message
from deskmates.users.rates import limit_user_rate
from deskmates.users.sessions import CurrentUserId

EXPORT_LIMIT = RateLimitItemPerHour(10, namespace="exports")
EMPTY_ARCHIVE_BYTES = 6_000
COMPRESSED_MESSAGE_BYTES = 200

router = APIRouter(prefix="/export", tags=["export"])


class ExportSummary(ApiModel):
    message_count: int
    file_count: int
    estimated_bytes: int = Field(description="The ZIP is streamed, so its exact size is unknown beforehand.")


def _summarize_export(session: DatabaseSession, user_id: UUID) -> ExportSummary:
    message_count = session.exec(select(func.count()).where(Message.user_id == user_id)).one()
    file_statement = select(func.count(), func.coalesce(func.sum(Attachment.size_bytes), 0))
    file_count, file_bytes = session.exec(file_statement.where(Attachment.user_id == user_id)).one()
    return ExportSummary(
        message_count=message_count,
        file_count=file_count,
        estimated_bytes=EMPTY_ARCHIVE_BYTES + message_count * COMPRESSED_MESSAGE_BYTES + file_bytes,
    )


@router.get("/summary")
async def get_export_summary(database: DatabaseDependency, user_id: CurrentUserId) -> ExportSummary:
    return await database.run_query(_summarize_export, user_id)


@router.get("", response_class=StreamingResponse, dependencies=[limit_user_rate(EXPORT_LIMIT)])
async def download_export(resources: ResourcesDependency, user_id: CurrentUserId) -> StreamingResponse:
    """Stream a ZIP of the user's records as JSON, and their files."""
    file_name = f"deskmates-{resources.clock.get_current_time():%Y-%m-%d}.zip"
    headers = {"Content-Disposition": f'attachment; filename="{file_name}"', "Cache-Control": "no-store"}
    return StreamingResponse(
        stream_archive(resources, user_id), media_type="application/zip", headers=headers
    )
