from collections.abc import Sequence
from dataclasses import replace
from functools import partial

from sqlmodel import col, select

from deskmates.core.database import Database, DatabaseSession
from deskmates.core.timezones import format_local_time
from deskmates.messages.models import Message
from deskmates.search import service
from deskmates.search.models import SearchKind
from deskmates.search.schemas import QueryText, SearchRequest, SearchResult
from deskmates.tools.listing import ListArguments, build_list_result
from deskmates.tools.types import AsyncTool, Tool, ToolResult, TurnContext
from deskmates.turns.models import Turn

PAGE_SIZE = 8
EXCERPT_LENGTH = 500


class SearchRecordsArguments(ListArguments):
    query: QueryText
    kind: SearchKind | None = None


def _has_third_party_text(session: DatabaseSession, results: Sequence[SearchResult]) -> bool:
    """A file, a message from outside and a reply of a turn that read either can hold third-party text."""
    if any(result.kind == "file" for result in results):
        return True
    message_ids = [result.id for result in results if result.kind == "message" and result.role != "user"]
    is_untrusted = col(Message.has_untrusted_content) | col(Turn.has_untrusted_content)
    statement = select(Message.id).outerjoin(Turn, col(Turn.id) == Message.turn_id)
    return session.exec(statement.where(col(Message.id).in_(message_ids), is_untrusted)).first() is not None


def _describe_result(result: SearchResult, timezone: str) -> dict[str, object]:
    values = {
        "kind": result.kind,
        "id": result.id,
        "created_at": format_local_time(result.created_at, timezone),
        "role": result.role,
        "title": "".join(segment.text for segment in result.title),
        "excerpt": "".join(segment.text for segment in result.excerpt),
    }
    return {name: value for name, value in values.items() if value}


async def search_records(
    database: Database, context: TurnContext, arguments: SearchRecordsArguments
) -> ToolResult:
    request = SearchRequest.model_construct(limit=PAGE_SIZE, **arguments.model_dump())
    page = await service.search_records(database, context.user_id, request, EXCERPT_LENGTH)
    result = build_list_result(page, lambda item: _describe_result(item, context.timezone))
    return replace(result, is_untrusted=await database.run_query(_has_third_party_text, page.items))


def create_search_tool(database: Database) -> Tool:
    return AsyncTool(
        name="search_records",
        description="Search the user's chats, notes, tasks, reminders, memories and files. "
        "Every word must match, so use one or two keywords.",
        arguments_model=SearchRecordsArguments,
        effect="read",
        run=partial(search_records, database),
    )
