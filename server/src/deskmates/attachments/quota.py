from uuid import UUID

from sqlmodel import func, select

from deskmates.attachments.models import Attachment
from deskmates.core.database import DatabaseSession
from deskmates.users.limits import LimitReachedError, check_record_limit

MAX_STORAGE_BYTES = 20 * 2**30


def check_file_quota(session: DatabaseSession, user_id: UUID, size_bytes: int) -> None:
    """Raise `LimitReachedError` unless the user may store one more file of `size_bytes`."""
    check_record_limit(session, Attachment, user_id)
    statement = select(func.coalesce(func.sum(Attachment.size_bytes), 0))
    used_bytes = session.exec(statement.where(Attachment.user_id == user_id)).one()
    if used_bytes + size_bytes > MAX_STORAGE_BYTES:
        raise LimitReachedError(
            "storage_limit_reached",
            f"used_bytes={used_bytes} plus size_bytes={size_bytes} exceeds the limit of {MAX_STORAGE_BYTES}",
        )
