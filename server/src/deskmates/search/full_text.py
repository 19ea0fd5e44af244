"""The only code that knows the full-text engine: FTS5 on SQLite, a GIN index on PostgreSQL.

Migration 0003 creates both over `search_documents.terms`.
"""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import text
from sqlmodel import col, func, select

from deskmates.core.database import DatabaseSession
from deskmates.search.models import SearchDocument, SearchKind, SearchPartition
from deskmates.search.sources import SOURCES
from deskmates.search.terms import QueryTerm

# Names the FTS5 table and the GIN index, and starts the names of FTS5's own tables.
INDEX_NAME = "search_index"
# A PostgreSQL tsvector holds less than 1 MiB.
MAX_TERMS_BYTES = 1_000_000
MAX_DOCUMENT_ID = 2**63 - 1
MAX_COMPLETION_COUNT = 32

_SQLITE_CONDITION = text(
    "id IN (SELECT rowid FROM search_index WHERE search_index MATCH :expression AND rowid < :before_id "
    "ORDER BY rowid DESC LIMIT :row_limit)"
)
# Each step seeks past all instances of the previous token, since a space sorts before any of its characters.
_SELECT_COMPLETIONS = text("""
    WITH RECURSIVE completions(token) AS (
        SELECT (SELECT term FROM search_index_instances WHERE term >= :prefix)
        UNION ALL
        SELECT (SELECT term FROM search_index_instances WHERE term >= token || ' ')
        FROM completions WHERE instr(token, :prefix) = 1
    )
    SELECT token FROM completions WHERE instr(token, :prefix) = 1 LIMIT :row_limit
""")
_POSTGRESQL_CONDITION = text("array_to_tsvector(string_to_array(terms, ' ')) @@ CAST(:expression AS tsquery)")


def _encode_term(partition_id: int, term: str) -> str:
    return f"{partition_id}t{term}"


def _encode_kind(partition_id: int, kind: SearchKind) -> str:
    return f"{partition_id}k{kind}"


def encode_terms(partition_id: int, kind: SearchKind, terms: Sequence[str]) -> str:
    """Build the value of `SearchDocument.terms`."""
    tokens = [_encode_kind(partition_id, kind), *(_encode_term(partition_id, term) for term in terms)]
    return " ".join(tokens).encode()[:MAX_TERMS_BYTES].decode(errors="ignore").rstrip()


def _format_prefix_query(session: DatabaseSession, prefix: str) -> str:
    """List the indexed tokens that start with `prefix` as alternatives, if there are few.

    FTS5 reads all documents of a prefix, but only as many of a whole token as the page needs.
    """
    parameters = {"prefix": prefix, "row_limit": MAX_COMPLETION_COUNT + 1}
    tokens = session.connection().scalars(_SELECT_COMPLETIONS, parameters).all()
    if not 0 < len(tokens) <= MAX_COMPLETION_COUNT:
        return f'"{prefix}"*'
    return "(" + " OR ".join(f'"{token}"' for token in tokens) + ")"


def find_documents(
    session: DatabaseSession,
    partition: SearchPartition,
    terms: Sequence[QueryTerm],
    kind: SearchKind | None,
    *,
    before_id: int,
    row_limit: int,
) -> Sequence[tuple[int, SearchKind, UUID]]:
    """List the document id, kind and record id of documents that hold all `terms`, newest first."""
    # A term holds no ASCII punctuation, so it cannot end its quotes.
    tokens = [(_encode_term(partition.id, term.text), term.is_prefix) for term in terms]
    if kind:
        tokens.append((_encode_kind(partition.id, kind), False))
    document_id, is_own = col(SearchDocument.id), col(SearchDocument.user_id) == partition.user_id
    record_id = func.coalesce(*(source.reference_column for source in SOURCES.values()))
    statement = select(document_id, col(SearchDocument.kind), record_id)
    if session.get_bind().dialect.name == "sqlite":
        expression = " AND ".join(
            _format_prefix_query(session, token) if is_prefix else f'"{token}"' for token, is_prefix in tokens
        )
        is_match = _SQLITE_CONDITION.bindparams(
            expression=expression, before_id=before_id, row_limit=row_limit
        )
        # Without `likely`, the planner reads all of the user's documents and tests each one.
        statement = statement.where(is_match, func.likely(is_own))
    else:
        expression = " & ".join(f"'{token}'" + ":*" * is_prefix for token, is_prefix in tokens)
        is_match = _POSTGRESQL_CONDITION.bindparams(expression=expression)
        statement = statement.where(is_match, is_own, document_id < before_id)
    # No index holds `id + 0`, so the planner cannot prefer an ordered scan to the full-text index.
    return session.exec(statement.order_by((document_id + 0).desc()).limit(row_limit)).all()
