"""Access to a user's records: ownership, revisions and tombstones."""

from functools import cache
from typing import TypeVar
from uuid import UUID

from sqlalchemy import Executable, bindparam
from sqlmodel import select

from deskmates.core.database import DatabaseSession
from deskmates.core.errors import NotFoundError
from deskmates.core.leases import LeasedT, LeaseLostError
from deskmates.core.models import OwnedRecord, SyncedRecord
from deskmates.users.models import Tombstone
from deskmates.users.service import allocate_revision, get_user

OwnedT = TypeVar("OwnedT", bound=OwnedRecord)


@cache
def _build_select_by_id(model: type[OwnedRecord]) -> Executable:
    return select(model).where(model.id == bindparam("id"))


def _load_record(session: DatabaseSession, model: type[OwnedT], record_id: UUID) -> OwnedT | None:
    """Like `session.get`, which builds its statement again for each query."""
    if session.identity_key(model, record_id) in session.identity_map:
        return session.get(model, record_id)
    record: OwnedT | None = session.scalar(_build_select_by_id(model), {"id": record_id})
    # The identity map holds weak references, so an unreferenced record would be queried again.
    session.info.setdefault("loaded_records", []).append(record)
    return record


def find_record(
    session: DatabaseSession, model: type[OwnedT], user_id: UUID, record_id: UUID
) -> OwnedT | None:
    """Load a record if it belongs to the user. A write transaction locks the user first."""
    if not session.is_read_only:
        get_user(session, user_id)
    record = _load_record(session, model, record_id)
    return record if record is not None and record.user_id == user_id else None


def get_record(session: DatabaseSession, model: type[OwnedT], user_id: UUID, record_id: UUID) -> OwnedT:
    """Like `find_record`, but raise `NotFoundError` for a missing record or another user's."""
    record = find_record(session, model, user_id, record_id)
    if record is None:
        raise NotFoundError(f"No record in {model.__tablename__} has id={record_id}")
    return record


def get_leased_record(session: DatabaseSession, claimed_record: LeasedT) -> LeasedT:
    """Reload `claimed_record`, or raise `LeaseLostError` if its attempt is no longer current."""
    try:
        record = get_record(session, type(claimed_record), claimed_record.user_id, claimed_record.id)
    except NotFoundError as error:
        raise LeaseLostError(str(error)) from None
    if record.attempt != claimed_record.attempt or record.lease_expires_at is None:
        raise LeaseLostError(f"attempt={claimed_record.attempt} of id={record.id} has ended")
    return record


def save_record(session: DatabaseSession, record: SyncedRecord) -> None:
    """Store a new or changed record under the user's next revision."""
    record.revision = allocate_revision(session, record.user_id)
    record.updated_at = session.current_time
    session.add(record)


def delete_record(session: DatabaseSession, record: SyncedRecord) -> None:
    """Delete a record and leave a tombstone for the user's devices."""
    revision = allocate_revision(session, record.user_id)
    session.add(
        Tombstone(
            user_id=record.user_id, record_type=str(record.__tablename__), id=record.id, revision=revision
        )
    )
    session.delete(record)
