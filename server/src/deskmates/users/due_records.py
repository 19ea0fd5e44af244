"""Claiming of rows that have fallen due."""

from collections.abc import Sequence
from datetime import datetime
from typing import Any

from sqlalchemy.orm import Mapped
from sqlmodel import col, select

from deskmates.core.database import DatabaseSession
from deskmates.users.records import OwnedT
from deskmates.users.service import lock_users


def has_due_records(session: DatabaseSession, due_column: Mapped[datetime | None]) -> bool:
    """A check for a read-only session, so that an idle dispatcher takes no write lock."""
    statement = select(due_column).where(due_column <= session.current_time).limit(1)
    return session.exec(statement).first() is not None


def lock_due_records(
    session: DatabaseSession, model: type[OwnedT], due_column: Mapped[Any], limit: int
) -> Sequence[OwnedT]:
    """Lock the owners of the `limit` rows that are due longest, and return the rows that are still due."""
    is_due = due_column <= session.current_time
    keys = session.exec(select(model.id, model.user_id).where(is_due).order_by(due_column).limit(limit)).all()
    lock_users(session, {user_id for _, user_id in keys})
    statement = select(model).where(col(model.id).in_([record_id for record_id, _ in keys]), is_due)
    return session.exec(statement.order_by(due_column)).all()
