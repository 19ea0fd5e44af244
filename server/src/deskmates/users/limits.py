"""Limits on the number of records of one user."""

from dataclasses import dataclass
from uuid import UUID

from sqlmodel import func, select

from deskmates.core.database import DatabaseSession
from deskmates.core.errors import DeskmatesError
from deskmates.core.models import OwnedRecord, SyncedRecord
from deskmates.users.service import get_user


class LimitReachedError(DeskmatesError):
    status_code = 403

    def __init__(self, code: str, message: str) -> None:
        super().__init__(message)
        self.code = code


@dataclass(frozen=True)
class RecordLimit:
    max_count: int
    error_code: str


RECORD_LIMITS = {
    "agents": RecordLimit(500, "archived_agent_limit_reached"),
    "attachments": RecordLimit(20_000, "file_limit_reached"),
    "integrations": RecordLimit(100, "integration_limit_reached"),
    "memories": RecordLimit(500, "memory_limit_reached"),
    "messages": RecordLimit(2_000_000, "message_limit_reached"),
    "notes": RecordLimit(20_000, "note_limit_reached"),
    "reminders": RecordLimit(50_000, "reminder_limit_reached"),
    "tasks": RecordLimit(100_000, "task_limit_reached"),
}


def check_record_limit(session: DatabaseSession, model: type[OwnedRecord], user_id: UUID) -> None:
    """Raise `LimitReachedError` if `RECORD_LIMITS` allows the user no further row of `model`."""
    limit = RECORD_LIMITS.get(str(model.__tablename__))
    if limit is None:
        return
    # Each synced row took at least one revision, so most users need no query.
    if get_user(session, user_id).revision < limit.max_count and issubclass(model, SyncedRecord):
        return
    if session.exec(select(func.count()).where(model.user_id == user_id)).one() >= limit.max_count:
        raise LimitReachedError(
            limit.error_code, f"The account has reached the limit of {limit.max_count} {model.__tablename__}"
        )
