"""What the fake APIs share."""

import re
from collections.abc import Callable, Mapping, Sequence
from dataclasses import dataclass, field
from datetime import datetime
from itertools import count
from typing import Any, ClassVar, TypeVar

from multidict import MultiMapping

DEMO_ACCOUNT = "demo@example.com"

JsonObject = dict[str, Any]
HandlerT = TypeVar("HandlerT", bound=Callable[..., object])
ItemT = TypeVar("ItemT")


@dataclass
class FakeRequest:
    method: str
    # The real service's URL, percent-encoded and without the query.
    url: str
    query: MultiMapping[str]
    headers: Mapping[str, str]
    # Decoded JSON, form fields, or the metadata of a multipart upload.
    body: Any = None
    content: bytes = b""
    content_mime: str = ""
    account: str = DEMO_ACCOUNT


@dataclass(frozen=True)
class FakeResponse:
    status: int
    # Bytes are sent as they are, and anything else as JSON.
    body: Any = b""
    headers: Mapping[str, str] = field(default_factory=dict)


@dataclass(frozen=True)
class Route:
    method: str
    pattern: re.Pattern[str]
    is_public: bool


def compile_url_template(template: str) -> re.Pattern[str]:
    """`{name}` captures one segment, and `{name*}` the rest of the path."""
    parts = re.split(r"(\{[^}]+\})", template)
    placeholders = {True: "(.*)", False: "([^/]+)"}
    return re.compile(
        "".join(placeholders[part.endswith("*}")] if part[:1] == "{" else re.escape(part) for part in parts)
    )


def declare_route(
    method: str, url_template: str, *, is_public: bool = False
) -> Callable[[HandlerT], HandlerT]:
    """Mark a method of a `FakeApi`. It receives the request and then each placeholder's value."""

    def mark_handler(handler: HandlerT) -> HandlerT:
        vars(handler).setdefault("routes", []).append(
            Route(method, compile_url_template(url_template), is_public)
        )
        return handler

    return mark_handler


class FakeApi:
    """A handler returns a `FakeResponse` or its body. A `KeyError` becomes a 404."""

    # The operator settings and the hosts that this fake replaces.
    settings: ClassVar[Mapping[str, str]] = {}
    hosts: ClassVar[Sequence[str]] = ()

    def __init__(self, today: datetime) -> None:
        """`today` is the local midnight around which sample data is placed."""
        self.today = today
        self.page_size = 20
        self.reset_data()

    def reset_data(self) -> None:
        self._numbers = count(1)
        self.add_sample_data()

    def add_sample_data(self) -> None:
        pass

    def build_error(self, status: int, message: str) -> FakeResponse:
        return FakeResponse(status, {"message": message})

    def allocate_number(self) -> int:
        return next(self._numbers)

    def slice_page(self, items: Sequence[ItemT], offset_text: str | None) -> tuple[list[ItemT], str | None]:
        """Return a page and the offset of the next one."""
        end_index = int(offset_text or 0) + self.page_size
        next_offset = str(end_index) if end_index < len(items) else None
        return list(items[end_index - self.page_size : end_index]), next_offset


def contains_words(text: object, words: Sequence[str]) -> bool:
    return all(word.lower() in str(text).lower() for word in words)


def find_quoted_words(query: str) -> list[str]:
    return re.findall(r'"([^"]*)"', query)
