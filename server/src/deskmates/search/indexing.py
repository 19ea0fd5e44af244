"""Brings the index up to date from the user's revisions, so that storing a record does no indexing."""

from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import insert
from sqlmodel import col, delete, func, select

from deskmates.core.database import Database, DatabaseSession
from deskmates.core.errors import NotFoundError
from deskmates.search.full_text import encode_terms
from deskmates.search.models import SearchDocument, SearchKind, SearchPartition
from deskmates.search.sources import SOURCES, Source
from deskmates.search.terms import extract_terms
from deskmates.users.models import User
from deskmates.users.service import get_user

INDEXING_INTERVAL_SECONDS = 60
# A smaller backlog is left to the user's next search, which indexes it first.
MAX_REVISION_BACKLOG = 500
# These bound the time for which one batch occupies the database's writer.
BATCH_SIZE = 200
FILE_BATCH_SIZE = 2


@dataclass(frozen=True)
class _Entry:
    kind: SearchKind
    record_id: UUID
    terms: list[str]


@dataclass(frozen=True)
class _Batch:
    after_revision: int
    through_revision: int
    entries: list[_Entry]
    is_last: bool


def find_partition(session: DatabaseSession, user_id: UUID) -> SearchPartition | None:
    return session.exec(select(SearchPartition).filter_by(user_id=user_id)).first()


def _read_batch(session: DatabaseSession, user_id: UUID) -> _Batch | None:
    partition = find_partition(session, user_id)
    after_revision = partition.revision if partition else 0
    through_revision = user_revision = get_user(session, user_id).revision
    if after_revision == user_revision:
        return None
    rows = []
    for source in SOURCES.values():
        row_limit = FILE_BATCH_SIZE if source.kind == "file" else BATCH_SIZE
        conditions = (source.model.user_id == user_id, source.model.revision > after_revision)
        source_rows = source.list_rows(session, *conditions, row_limit=row_limit)
        if len(source_rows) == row_limit:
            through_revision = min(through_revision, source_rows[-1].revision)
        rows += source_rows
    entries = [
        _Entry(row.kind, row.id, extract_terms(f"{row.title}\n{row.body}"))
        for row in sorted(rows, key=lambda row: row.revision)
        if row.revision <= through_revision
    ]
    return _Batch(after_revision, through_revision, entries, through_revision == user_revision)


def _delete_previous_documents(session: DatabaseSession, source: Source, batch: _Batch) -> Sequence[UUID]:
    """Delete the documents that `batch` replaces. Return the ids of its records that still exist."""
    record_ids = [entry.record_id for entry in batch.entries if entry.kind == source.kind]
    if not record_ids:
        return []
    session.exec(delete(SearchDocument).where(source.reference_column.in_(record_ids)))
    return session.exec(select(source.model.id).where(col(source.model.id).in_(record_ids))).all()


def _write_batch(session: DatabaseSession, user_id: UUID, batch: _Batch) -> bool:
    """Store `batch` and return True, or return False if a concurrent call has advanced the partition."""
    get_user(session, user_id)
    partition = find_partition(session, user_id) or SearchPartition(user_id=user_id)
    if partition.revision != batch.after_revision:
        return False
    partition.revision = batch.through_revision
    session.add(partition)
    session.flush()
    existing_ids = {
        kind: set(_delete_previous_documents(session, source, batch)) for kind, source in SOURCES.items()
    }
    null_references = dict.fromkeys(source.reference_column.key for source in SOURCES.values())
    rows = [
        null_references
        | {
            "user_id": user_id,
            "kind": entry.kind,
            "terms": encode_terms(partition.id, entry.kind, entry.terms),
            SOURCES[entry.kind].reference_column.key: entry.record_id,
        }
        for entry in batch.entries
        if entry.record_id in existing_ids[entry.kind]
    ]
    if rows:
        # RETURNING makes this one statement. FTS5 would write a segment for each separate one.
        session.connection().execute(insert(SearchDocument).returning(col(SearchDocument.id)), rows)
    return True


async def update_user_index(database: Database, user_id: UUID) -> None:
    """Return once every change that was committed before the call is indexed."""
    while batch := await database.run_query(_read_batch, user_id):
        if await database.run_transaction(_write_batch, user_id, batch) and batch.is_last:
            return


def _list_lagging_users(session: DatabaseSession) -> Sequence[UUID]:
    backlog = User.revision - func.coalesce(SearchPartition.revision, 0)
    return session.exec(
        select(User.id).outerjoin(SearchPartition).where(backlog > MAX_REVISION_BACKLOG)
    ).all()


async def update_lagging_indexes(database: Database) -> None:
    for user_id in await database.run_query(_list_lagging_users):
        try:
            await update_user_index(database, user_id)
        except NotFoundError:
            # The account was deleted meanwhile.
            continue
