import re
from collections.abc import Sequence
from uuid import UUID

from sqlmodel import col

from deskmates.core.database import Database, DatabaseSession
from deskmates.core.pagination import RecordPage, build_page, parse_integer_cursor
from deskmates.search.excerpts import ExcerptBuilder
from deskmates.search.full_text import MAX_DOCUMENT_ID, find_documents
from deskmates.search.indexing import find_partition, update_user_index
from deskmates.search.models import SearchKind
from deskmates.search.schemas import SearchRequest, SearchResult
from deskmates.search.sources import SOURCES, SourceRow
from deskmates.search.terms import parse_query

EXCERPT_LENGTH = 140

_MARKDOWN_MARKER_PATTERN = re.compile(r"\*\*|`+|^#+ ", re.MULTILINE)


def _load_rows(session: DatabaseSession, keys: Sequence[tuple[SearchKind, UUID]]) -> list[SourceRow]:
    rows_by_key = {}
    for source in SOURCES.values():
        if record_ids := [record_id for kind, record_id in keys if kind == source.kind]:
            for row in source.list_rows(session, col(source.model.id).in_(record_ids)):
                rows_by_key[row.kind, row.id] = row
    return [rows_by_key[key] for key in keys]


def _build_result(row: SourceRow, builder: ExcerptBuilder) -> SearchResult:
    body = _MARKDOWN_MARKER_PATTERN.sub("", row.body) if row.role in ("agent", "handoff") else row.body
    texts = {"title": builder.build_excerpt(row.title), "excerpt": builder.build_excerpt(body)}
    return SearchResult.model_validate(row._asdict() | texts)


def _query_index(
    session: DatabaseSession, user_id: UUID, request: SearchRequest, excerpt_length: int
) -> RecordPage[SearchResult]:
    before_id = parse_integer_cursor(request.cursor, MAX_DOCUMENT_ID) if request.cursor else MAX_DOCUMENT_ID
    terms = parse_query(request.query)
    partition = find_partition(session, user_id)
    if partition is None or not terms:
        return RecordPage([], None)
    documents = find_documents(
        session, partition, terms, request.kind, before_id=before_id, row_limit=request.limit + 1
    )
    page = build_page(documents, request.limit, lambda document: str(document[0]))
    rows = _load_rows(session, [(kind, record_id) for _, kind, record_id in page.items])
    builder = ExcerptBuilder(terms, excerpt_length)
    return RecordPage([_build_result(row, builder) for row in rows], page.next_cursor)


async def search_records(
    database: Database, user_id: UUID, request: SearchRequest, excerpt_length: int = EXCERPT_LENGTH
) -> RecordPage[SearchResult]:
    """Find the user's records that hold every word of the query, most recently changed first."""
    await update_user_index(database, user_id)
    return await database.run_query(_query_index, user_id, request, excerpt_length)
