import re
from dataclasses import dataclass
from uuid import UUID

from sqlmodel import col, select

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


def _list_next_revisions(
    session: DatabaseSession, model: SyncedModel, user_id: UUID, cursor: SyncCursor
) -> list[int]:
    statement = select(model.revision).where(
        model.user_id == user_id, model.revision > cursor.get_lower_bound(model)
    )
    return list(session.exec(statement.order_by(col(model.revision)).limit(PAGE_SIZE + 1)))


def read_changes(session: DatabaseSession, user_id: UUID, cursor_text: str | None) -> SyncPage:
    """Return the next `PAGE_SIZE` changes after the cursor, across all record types."""
    user = get_user(session, user_id)
    cursor = _parse_cursor(cursor_text, user)
    if cursor.revision == user.revision:
        return SyncPage.model_validate({"cursor": str(cursor), "has_more": False, "user": user})

    revisions_by_field = {
        field_name: _list_next_revisions(session, model, user_id, cursor)
        for field_name, model in SYNCED_MODELS.items()
    }
    all_revisions = sorted(revision for revisions in revisions_by_field.values() for revision in revisions)
    has_more = len(all_revisions) > PAGE_SIZE
    last_revision = all_revisions[PAGE_SIZE - 1] if has_more else user.revision

    records_by_field = {}
    for field_name, revisions in revisions_by_field.items():
        if revisions and revisions[0] <= last_revision:
            model = SYNCED_MODELS[field_name]
            is_in_page = col(model.revision).between(revisions[0], last_revision)
            records_by_field[field_name] = session.exec(
                select(model).where(model.user_id == user_id, is_in_page)
            ).all()
    next_cursor = SyncCursor(last_revision, cursor.snapshot_revision)
    return SyncPage.model_validate(
        {"cursor": str(next_cursor), "has_more": has_more, "user": user, **records_by_field}
    )
