import re
from dataclasses import dataclass
from typing import Any, get_args
from uuid import UUID

from sqlalchemy import Select, bindparam, literal, select, union_all
from sqlmodel import col

from deskmates.agents.models import Agent
from deskmates.attachments.models import Attachment
from deskmates.core.database import DatabaseSession
from deskmates.core.models import SyncedRecord
from deskmates.core.pagination import InvalidCursorError
from deskmates.jobs.models import Job
from deskmates.memories.models import Memory
from deskmates.messages.models import Message
from deskmates.notes.models import Note
from deskmates.reminders.models import Reminder
from deskmates.routines.models import Routine
from deskmates.sync.schemas import SyncPage
from deskmates.tasks.models import Task
from deskmates.turns.models import Approval
from deskmates.users.models import Tombstone, User
from deskmates.users.service import get_user

PAGE_SIZE = 200

SyncedModel = type[SyncedRecord] | type[Tombstone]

# Keyed by the field of `SyncPage`.
SYNCED_MODELS: dict[str, SyncedModel] = {
    "agents": Agent,
    "messages": Message,
    "tasks": Task,
    "reminders": Reminder,
    "routines": Routine,
    "notes": Note,
    "memories": Memory,
    "jobs": Job,
    "approvals": Approval,
    "attachments": Attachment,
    "deletions": Tombstone,
}


@dataclass(frozen=True)
class SyncCursor:
    # The device has every change up to this revision.
    revision: int
    # The user's revision when the device's first sync started.
    snapshot_revision: int

    def __str__(self) -> str:
        return f"{self.revision}.{self.snapshot_revision}"

    def get_lower_bound(self, model: SyncedModel) -> int:
        """A snapshot leaves out message history, and deletions of records that the device never had."""
        return max(self.revision, self.snapshot_revision) if model in (Message, Tombstone) else self.revision


def _parse_cursor(cursor_text: str | None, user: User) -> SyncCursor:
    if not cursor_text:
        return SyncCursor(revision=0, snapshot_revision=user.revision)
    match = re.fullmatch(r"(\d+)\.(\d+)", cursor_text)
    if match is None:
        raise InvalidCursorError(cursor_text)
    cursor = SyncCursor(revision=int(match[1]), snapshot_revision=int(match[2]))
    if (
        cursor.revision > user.revision
        or not user.restored_revision <= cursor.snapshot_revision <= user.revision
    ):
        raise InvalidCursorError(cursor_text)
    return cursor


def _select_next_revisions(field_name: str, model: SyncedModel) -> Select[int, str]:
    return select(col(model.revision), literal(field_name)).where(
        col(model.user_id) == bindparam("user_id"), col(model.revision) > bindparam(field_name)
    )


def _select_public_columns(field_name: str, model: SyncedModel) -> Select[Any]:
    (public_schema,) = get_args(SyncPage.model_fields[field_name].annotation)
    return select(*(getattr(model, name) for name in public_schema.model_fields)).where(
        col(model.user_id) == bindparam("user_id"),
        col(model.revision) > bindparam(field_name),
        col(model.revision) <= bindparam("last_revision"),
    )


# These are built once. The parameter that has a field's name is the lower bound of its revisions.
_SELECT_NEXT_CHANGES = (
    union_all(*(_select_next_revisions(name, model) for name, model in SYNCED_MODELS.items()))
    .order_by("revision")
    .limit(bindparam("row_limit"))
)
_SELECT_RECORDS = {name: _select_public_columns(name, model) for name, model in SYNCED_MODELS.items()}


def read_changes(session: DatabaseSession, user_id: UUID, cursor_text: str | None) -> SyncPage:
    """Return the next `PAGE_SIZE` changes after the cursor, across all record types."""
    user = get_user(session, user_id)
    cursor = _parse_cursor(cursor_text, user)
    if cursor.revision == user.revision:
        return SyncPage.model_validate({"cursor": str(cursor), "has_more": False, "user": user})

    connection = session.connection()
    parameters: dict[str, object] = {
        name: cursor.get_lower_bound(model) for name, model in SYNCED_MODELS.items()
    }
    parameters["user_id"] = user_id
    changes = connection.execute(_SELECT_NEXT_CHANGES, parameters | {"row_limit": PAGE_SIZE + 1}).all()
    has_more = len(changes) > PAGE_SIZE
    last_revision = changes[PAGE_SIZE - 1].revision if has_more else user.revision

    records_by_field = {}
    for field_name in {field_name for _, field_name in changes[:PAGE_SIZE]}:
        rows = connection.execute(_SELECT_RECORDS[field_name], parameters | {"last_revision": last_revision})
        column_names = tuple(rows.keys())
        records_by_field[field_name] = [dict(zip(column_names, row, strict=True)) for row in rows.all()]
    next_cursor = SyncCursor(last_revision, cursor.snapshot_revision)
    return SyncPage.model_validate(
        {"cursor": str(next_cursor), "has_more": has_more, "user": user, **records_by_field}
    )
