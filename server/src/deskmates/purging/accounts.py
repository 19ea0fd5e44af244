from collections.abc import Sequence
from contextlib import suppress
from uuid import UUID

from sqlmodel import SQLModel, select

from deskmates.attachments.stored_files import FILES_RELEASED
from deskmates.core.batch_deletion import delete_batch
from deskmates.core.database import Database, DatabaseSession
from deskmates.core.errors import NotFoundError
from deskmates.core.signals import Signal
from deskmates.integrations.revocations import enqueue_user_revocations
from deskmates.users.models import User
from deskmates.users.service import get_user

ACCOUNT_PURGE_PENDING = Signal("account_purge_pending", is_local=True)
# The tables in which one user can have many rows. The others follow the user through foreign keys.
LARGE_TABLE_NAMES = (
    "messages",
    "turns",
    "tasks",
    "reminders",
    "notes",
    "attachments",
    "jobs",
    "approvals",
    "actions",
    "notifications",
    "daily_usage",
    "tombstones",
)


def delete_account_batch(session: DatabaseSession, user_id: UUID) -> bool:
    """Delete a batch of the user's rows, and after the last the user. Return True once it is deleted."""
    user = get_user(session, user_id)
    tables = SQLModel.metadata.tables
    is_complete = delete_batch(
        session, {name: tables[name].c.user_id == user_id for name in LARGE_TABLE_NAMES}
    )
    if is_complete:
        # A request that was in progress at the deletion may have connected an account since.
        enqueue_user_revocations(session, user_id)
        session.flush()
        session.delete(user)
        session.send_signal(FILES_RELEASED)
    return is_complete


def _list_deleted_users(session: DatabaseSession) -> Sequence[UUID]:
    return session.exec(select(User.id).filter_by(is_deleted=True)).all()


async def purge_deleted_accounts(database: Database) -> None:
    for user_id in await database.run_query(_list_deleted_users):
        # Another node may finish first.
        with suppress(NotFoundError):
            while not await database.run_transaction(delete_account_batch, user_id):
                pass
