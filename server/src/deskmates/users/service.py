from collections.abc import Collection
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import bindparam
from sqlmodel import col, select

from deskmates.core.database import DatabaseSession
from deskmates.core.errors import NotFoundError
from deskmates.users.models import User
from deskmates.users.schemas import SyncChangedEvent, UserUpdate

_SELECT_USER = select(User).where(User.id == bindparam("id")).execution_options(populate_existing=True)
_LOCK_USER = _SELECT_USER.with_for_update()


@dataclass(frozen=True)
class TimezoneChanged:
    user: User
    previous_timezone: str


@dataclass(frozen=True)
class LanguageChanged:
    user: User


def get_user(session: DatabaseSession, user_id: UUID) -> User:
    """Load the user. In a write transaction this locks the row, which serializes that user's writes."""
    loaded_users: dict[UUID, User] = session.info.setdefault("loaded_users", {})
    if user_id not in loaded_users:
        statement = _SELECT_USER if session.is_read_only else _LOCK_USER
        user = session.scalar(statement, {"id": user_id})
        if user is None:
            raise NotFoundError(f"No user has id={user_id}")
        loaded_users[user_id] = user
    return loaded_users[user_id]


def lock_users(session: DatabaseSession, user_ids: Collection[UUID]) -> None:
    """Lock several users with one query, in id order to avoid deadlocks. `get_user` reuses them."""
    statement = select(User).where(col(User.id).in_(user_ids)).order_by(col(User.id)).with_for_update()
    users = session.exec(statement.execution_options(populate_existing=True))
    session.info.setdefault("loaded_users", {}).update({user.id: user for user in users})


def allocate_revision(session: DatabaseSession, user_id: UUID) -> int:
    """Take the user's next revision and tell their devices to sync after the commit."""
    user = get_user(session, user_id)
    user.revision += 1
    session.publish_latest_event(user_id, SyncChangedEvent(revision=user.revision))
    return user.revision


def update_user(session: DatabaseSession, user_id: UUID, patch: UserUpdate) -> User:
    user = get_user(session, user_id)
    previous_timezone, previous_language = user.timezone, user.language
    user.sqlmodel_update(patch.get_changes())
    allocate_revision(session, user_id)
    if user.timezone != previous_timezone:
        session.run_hooks(TimezoneChanged(user, previous_timezone))
    if user.language != previous_language:
        session.run_hooks(LanguageChanged(user))
    return user
