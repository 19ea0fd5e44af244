"""The values that a request carries, in the form that the user approves."""

import json
import re
from collections.abc import Iterable, Iterator
from dataclasses import dataclass
from email.parser import BytesParser
from email.policy import HTTP
from urllib.parse import parse_qsl, urlsplit

SAFE_METHODS = ("GET", "HEAD", "OPTIONS")
# A shorter text, such as a quantity, occurs inside unrelated values by chance.
MIN_SUBSTRING_LENGTH = 4

FormField = tuple[str, str]

_GRAPHQL_QUERY_PATTERN = re.compile(r"(?!.*\bmutation\b)\s*(query\b[^{]*)?\{.*\}\s*", re.DOTALL)


@dataclass(frozen=True)
class Submission:
    method: str
    # Without the query, whose parameters are in `fields`.
    url: str
    fields: tuple[FormField, ...]

    def is_read_only(self) -> bool:
        """Whether the protocol defines the request as a read: a safe HTTP method or a GraphQL query."""
        query = dict(self.fields).get("query", "")
        return self.method in SAFE_METHODS or _GRAPHQL_QUERY_PATTERN.fullmatch(query) is not None

    def contains_text(self, text: str) -> bool:
        expected = _normalize_text(text)
        values = (_normalize_text(value) for _name, value in self.fields)
        return any(
            expected == value or (len(expected) >= MIN_SUBSTRING_LENGTH and expected in value)
            for value in values
        )

    def format_fields(self) -> str:
        """Return one line for each field. A value's further lines are indented."""
        lines = (f"{name}: {value}" if name else value for name, value in self.fields)
        text = "\n".join("\n    ".join(line.splitlines()) for line in lines)
        return text.encode(errors="replace").decode().replace("\x00", "\ufffd")


def _normalize_text(text: str) -> str:
    return " ".join(text.casefold().split())


def _flatten_json(path: str, value: object) -> Iterator[FormField]:
    if isinstance(value, dict | list) and value:
        for key, item in value.items() if isinstance(value, dict) else enumerate(value):
            yield from _flatten_json(f"{path}.{key}" if path else str(key), item)
    else:
        yield path, value if isinstance(value, str) else json.dumps(value)


def _parse_multipart(content_type: str, body: bytes) -> Iterator[FormField]:
    message = BytesParser(policy=HTTP).parsebytes(f"Content-Type: {content_type}\r\n\r\n".encode() + body)
    for part in message.iter_parts():
        content = part.get_payload(decode=True)
        value = content.decode(errors="replace") if isinstance(content, bytes) else part.as_string()
        yield str(part.get_param("name", "", header="content-disposition")), value


def _parse_body(content_type: str, body: bytes) -> Iterable[FormField]:
    text = body.decode(errors="replace")
    if content_type.startswith("application/x-www-form-urlencoded"):
        return parse_qsl(text, keep_blank_values=True)
    if content_type.startswith("multipart/form-data"):
        return list(_parse_multipart(content_type, body)) or [("", text)]
    # Scripts often send JSON as text/plain.
    try:
        return list(_flatten_json("", json.loads(text)))
    except (ValueError, RecursionError):
        return [("", text)]


def parse_submission(method: str, url: str, content_type: str = "", body: bytes = b"") -> Submission:
    url_parts = urlsplit(url)
    fields = [
        *parse_qsl(url_parts.query, keep_blank_values=True),
        *(_parse_body(content_type, body) if body else ()),
    ]
    return Submission(method, url_parts._replace(query="", fragment="").geturl(), tuple(fields))
