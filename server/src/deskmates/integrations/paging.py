"""Paging of lists and long texts."""

from collections.abc import Awaitable, Callable, Sequence

from deskmates.core.pagination import parse_integer_cursor
from deskmates.integrations.tool_types import PAGE_SIZE, ItemT, ResultPage

MAX_PAGE_COUNT = 50
MAX_CURSOR_VALUE = 9_999_999_999
TEXT_PAGE_LENGTH = 12_000


async def collect_pages(
    fetch_page: Callable[[str], Awaitable[ResultPage[ItemT]]], max_item_count: int
) -> ResultPage[ItemT]:
    """Follow cursors, also past empty pages. The result has a cursor if a limit ended the loop."""
    items: list[ItemT] = []
    cursor = ""
    for _ in range(MAX_PAGE_COUNT):
        page = await fetch_page(cursor)
        items += page.items
        cursor = page.next_cursor or ""
        if not cursor or len(items) >= max_item_count:
            break
    return ResultPage(items, cursor or None)


def parse_numeric_cursor(cursor: str, default: int = 0) -> int:
    return parse_integer_cursor(cursor, MAX_CURSOR_VALUE) if cursor else default


def slice_items(items: Sequence[ItemT], cursor: str) -> ResultPage[ItemT]:
    """Page a list that the provider returns whole."""
    start_index = parse_numeric_cursor(cursor)
    end_index = start_index + PAGE_SIZE
    return ResultPage(list(items[start_index:end_index]), str(end_index) if end_index < len(items) else None)


def slice_text(text: str, cursor: str) -> dict[str, str | None]:
    start_index = parse_numeric_cursor(cursor)
    end_index = start_index + TEXT_PAGE_LENGTH
    next_cursor = str(end_index) if end_index < len(text) else None
    return {"next_cursor": next_cursor, "text": text[start_index:end_index]}
