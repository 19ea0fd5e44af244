"""HTTP requests to providers, with retries and error mapping."""

import asyncio
from collections.abc import Callable, Iterable, Mapping
from dataclasses import dataclass, field
from functools import cached_property
from typing import Any, Literal, TypedDict
from urllib.parse import quote, urlencode

import aiohttp
import orjson
from yarl import URL

from deskmates.core.resources import Resources
from deskmates.core.settings import Settings
from deskmates.integrations.errors import (
    CredentialsRejectedError,
    ProviderRateLimitedError,
    ProviderRejectedError,
    ProviderUnavailableError,
)
from deskmates.tools.errors import InvalidToolArgumentsError, OutcomeUnknownError, ToolError

MAX_ATTEMPT_COUNT = 3
FIRST_RETRY_DELAY_SECONDS = 0.25
MAX_RETRY_DELAY_SECONDS = 10
MAX_RESPONSE_BYTES = 50 * 1024 * 1024
MAX_FAILURE_MESSAGE_LENGTH = 300
TIMEOUT = aiohttp.ClientTimeout(total=120, connect=10, sock_read=30)

# `read` changes none of the user's data. Repeating an `idempotent_write` has no further effect.
RequestKind = Literal["read", "idempotent_write", "write"]
# Only after a `server` failure can the request have taken effect.
FailureKind = Literal["credentials", "rate_limit", "rejected", "unreachable", "server"]


class RequestOptions(TypedDict, total=False):
    # An entry whose value is None is left out.
    query: Mapping[str, Any]
    json: object
    data: bytes | Mapping[str, str]
    headers: Mapping[str, str]
    # The default is `read` for GET and otherwise `write`.
    kind: RequestKind


@dataclass(frozen=True)
class HttpResponse:
    status: int
    headers: Mapping[str, str]
    body: bytes = field(repr=False)

    @cached_property
    def json(self) -> Any:
        """The decoded body, or an empty object if the body is not a JSON object or array."""
        try:
            value = orjson.loads(self.body)
        except orjson.JSONDecodeError:
            return {}
        return value if isinstance(value, dict | list) else {}


@dataclass(frozen=True)
class Failure:
    kind: FailureKind
    message: str
    status: int | None = None
    retry_after_seconds: float | None = None


FailureParser = Callable[[HttpResponse], Failure | None]


def classify_response(
    response: HttpResponse,
    message: object,
    kind: FailureKind | None = None,
    retry_after_seconds: float | None = None,
) -> Failure:
    """Describe a failed response. `kind` and `retry_after_seconds` default to what HTTP says."""
    kinds: dict[int, FailureKind] = {401: "credentials", 429: "rate_limit"}
    header = response.headers.get("Retry-After", "")
    if retry_after_seconds is None and header.isdecimal():
        retry_after_seconds = int(header)
    return Failure(
        kind or kinds.get(response.status) or ("server" if response.status >= 500 else "rejected"),
        str(message or f"HTTP {response.status}"),
        response.status,
        retry_after_seconds,
    )


def parse_text_failure(response: HttpResponse) -> Failure | None:
    if response.status < 300:
        return None
    return classify_response(response, response.json.get("message") or response.body.decode(errors="replace"))


def encode_segment(value: object) -> str:
    """Percent-encode one path segment."""
    if str(value) in ("", ".", ".."):
        raise InvalidToolArgumentsError(f"{value!r} is not a valid id or path segment")
    return quote(str(value), safe="")


def omit_none(values: Mapping[str, Any]) -> dict[str, Any]:
    return {name: value for name, value in values.items() if value is not None}


def resolve_url(settings: Settings, url: str, query: Mapping[str, Any] | None = None) -> str:
    """Apply the longest matching prefix of `integration_url_overrides`, and append `query`."""
    overrides = settings.integration_url_overrides
    if prefix := max((prefix for prefix in overrides if url.startswith(prefix)), key=len, default=None):
        url = overrides[prefix] + url.removeprefix(prefix)
    query_string = urlencode(omit_none(query or {}), doseq=True, safe="$", quote_via=quote)
    return f"{url}?{query_string}" if query_string else url


def build_unknown_outcome_error(reason: str) -> OutcomeUnknownError:
    return OutcomeUnknownError(f"{reason}. It may have been sent; do not repeat it unless the user asks.")


@dataclass(frozen=True)
class Transport:
    resources: Resources
    provider_name: str
    parse_failure: FailureParser
    # Removed from error messages, in case the provider echoes one.
    secrets: Iterable[str] = field(default=(), repr=False)

    async def send_request(self, method: str, url: str, options: RequestOptions) -> HttpResponse:
        """Return the successful response. A request is repeated only if that cannot double its effect."""
        kind = options.get("kind", "read" if method == "GET" else "write")
        may_have_effect = False
        for attempt_number in range(1, MAX_ATTEMPT_COUNT + 1):
            outcome = await self._attempt_request(method, url, options)
            if isinstance(outcome, HttpResponse):
                return outcome
            failure = outcome
            may_have_effect |= failure.kind == "server" and kind != "read"
            delay_seconds = failure.retry_after_seconds
            if delay_seconds is None:
                delay_seconds = FIRST_RETRY_DELAY_SECONDS * 4 ** (attempt_number - 1)
            if (
                failure.kind in ("credentials", "rejected")
                or (may_have_effect and kind == "write")
                or delay_seconds > MAX_RETRY_DELAY_SECONDS
                or attempt_number == MAX_ATTEMPT_COUNT
            ):
                break
            await asyncio.sleep(delay_seconds)
        raise self._convert_failure(failure, may_have_effect=may_have_effect)

    async def _attempt_request(
        self, method: str, url: str, options: RequestOptions
    ) -> HttpResponse | Failure:
        headers = {"Accept": "application/json", "User-Agent": "Deskmates", **options.get("headers", {})}
        data = options.get("data")
        if "json" in options:
            data = orjson.dumps(options["json"])
            headers["Content-Type"] = "application/json; charset=utf-8"
        try:
            async with self.resources.http_session.request(
                method,
                URL(resolve_url(self.resources.settings, url, options.get("query")), encoded=True),
                data=data,
                headers=headers,
                timeout=TIMEOUT,
                # aiohttp drops the Authorization header when a redirect leaves the origin.
                allow_redirects=method == "GET",
            ) as raw_response:
                body = bytearray()
                async for chunk in raw_response.content.iter_any():
                    body += chunk
                    if len(body) > MAX_RESPONSE_BYTES:
                        return Failure("rejected", f"The response exceeds {MAX_RESPONSE_BYTES} bytes")
        # The text of an aiohttp exception holds the URL, and some URLs hold a token.
        except (aiohttp.ClientConnectorError, aiohttp.ConnectionTimeoutError) as error:
            return Failure("unreachable", type(error).__name__)
        except (aiohttp.ClientError, TimeoutError) as error:
            return Failure("server", type(error).__name__)
        response = HttpResponse(raw_response.status, raw_response.headers, bytes(body))
        return self.parse_failure(response) or response

    def _convert_failure(self, failure: Failure, *, may_have_effect: bool) -> ToolError:
        detail = failure.message
        for secret in self.secrets:
            detail = detail.replace(secret, "[redacted]")
        message = f"{self.provider_name}: {detail[:MAX_FAILURE_MESSAGE_LENGTH]}"
        if failure.kind == "credentials":
            return CredentialsRejectedError(message)
        if failure.kind == "rejected":
            return ProviderRejectedError(message, failure.status)
        if may_have_effect:
            return build_unknown_outcome_error(message)
        if failure.kind == "rate_limit":
            return ProviderRateLimitedError(f"{message}; retry in {failure.retry_after_seconds or 60:.0f} s")
        return ProviderUnavailableError(message)
