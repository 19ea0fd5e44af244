"""Leases on rows of background work."""

from collections.abc import Collection, Sequence
from datetime import UTC, datetime, timedelta
from typing import TypeVar
from uuid import UUID

from sqlmodel import Field, col, select, update

from deskmates.core.database import DatabaseSession
from deskmates.core.models import OwnedRecord

LEASE_DURATION = timedelta(seconds=30)
LEASE_RENEWAL_INTERVAL_SECONDS = 5


class LeaseLostError(Exception):
    """The row was ended, deleted or claimed again, so this attempt must write nothing more."""


class LeasedRecord(OwnedRecord):
    """A row that one process at a time works on. `lease_expires_at` is null while none does."""

    attempt: int = 0
    lease_expires_at: datetime | None = Field(default=None, index=True)


LeasedT = TypeVar("LeasedT", bound=LeasedRecord)


def acquire_lease(session: DatabaseSession, record: LeasedRecord) -> None:
    record.attempt += 1
    record.lease_expires_at = session.current_time + LEASE_DURATION


def renew_leases(session: DatabaseSession, model: type[LeasedRecord], ids: Collection[UUID]) -> set[UUID]:
    """Extend the leases of `ids` and return the ids that still have one."""
    statement = (
        update(model)
        .where(col(model.id).in_(ids), col(model.lease_expires_at).is_not(None))
        .values(lease_expires_at=session.current_time + LEASE_DURATION)
        .returning(col(model.id))
    )
    return set(session.scalars(statement))


def list_abandoned_records(
    session: DatabaseSession, model: type[LeasedT], *, include_unexpired: bool
) -> Sequence[LeasedT]:
    """List rows whose lease expired, or with `include_unexpired` every leased row."""
    # SQLite uses the index for a range, but scans the table for IS NOT NULL.
    expiry_limit = datetime.max.replace(tzinfo=UTC) if include_unexpired else session.current_time
    return session.exec(select(model).where(col(model.lease_expires_at) < expiry_limit)).all()
