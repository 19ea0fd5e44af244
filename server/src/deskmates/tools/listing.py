"""Paging of tools that list records."""

from collections.abc import Callable
from typing import TypeVar

from deskmates.core.pagination import PageRequest, RecordPage
from deskmates.tools.types import ToolArguments, ToolResult

RecordT = TypeVar("RecordT")


class ListArguments(ToolArguments):
    cursor: str = ""

    def to_page_request(self) -> PageRequest:
        return PageRequest.model_construct(cursor=self.cursor)


def build_list_result(page: RecordPage[RecordT], describe_record: Callable[[RecordT], object]) -> ToolResult:
    return ToolResult(
        {"items": [describe_record(record) for record in page.items], "next_cursor": page.next_cursor}
    )
