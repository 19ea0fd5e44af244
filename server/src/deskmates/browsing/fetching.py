"""Loading of a page without a browser."""

import asyncio
import re
import socket
from collections.abc import Callable
from functools import cached_property, partial

import aiohttp
from aiohttp.abc import AbstractResolver, ResolveResult

from deskmates.browsing.errors import (
    PageTimeoutError,
    PageTooLargeError,
    PageUnavailableError,
    PageUnsupportedError,
    SiteNotAllowedError,
    check_status_code,
)
from deskmates.browsing.pages import MAX_PAGE_BYTES, PAGE_TIMEOUT_SECONDS, PageContent, parse_page
from deskmates.browsing.sites import check_url, parse_allowed_url, resolve_site
from deskmates.core.processes import ProcessError, ProcessLimits
from deskmates.core.resources import Resources
from deskmates.core.settings import Settings
from deskmates.core.text import remove_nul_characters

REQUEST_HEADERS = {"User-Agent": "Mozilla/5.0 (compatible; Deskmates)", "Accept": "text/html,*/*;q=0.8"}
HTML_CONTENT_TYPES = ("text/html", "application/xhtml+xml")
MAX_THREAD_TAG_COUNT = 10_000
PARSER_LIMITS = ProcessLimits(timeout_seconds=PAGE_TIMEOUT_SECONDS, memory_bytes=2**30, max_concurrency=2)

_TEXT_CONTENT_TYPE_PATTERN = re.compile(r"text/.+|application/(.+\+)?(json|xml)")


class _SiteResolver(AbstractResolver):
    def __init__(self, settings: Settings) -> None:
        self._settings = settings

    async def resolve(
        self, host: str, port: int = 0, family: socket.AddressFamily = socket.AF_INET
    ) -> list[ResolveResult]:
        return [
            ResolveResult(
                hostname=host,
                host=address,
                port=port,
                family=socket.AF_INET6 if ":" in address else socket.AF_INET,
                proto=0,
                flags=socket.AI_NUMERICHOST,
            )
            for address in await resolve_site(self._settings, host)
        ]

    async def close(self) -> None:
        pass


async def _read_body(response: aiohttp.ClientResponse) -> bytes:
    check_status_code(response.status)
    if not _TEXT_CONTENT_TYPE_PATTERN.fullmatch(response.content_type):
        raise PageUnsupportedError("url names a file, not a page; browse_site can download it")
    body = bytearray()
    async for chunk in response.content.iter_any():
        body += chunk
        if len(body) > MAX_PAGE_BYTES:
            raise PageTooLargeError(f"The page exceeds MAX_PAGE_BYTES={MAX_PAGE_BYTES}")
    return bytes(body)


class PageFetcher:
    def __init__(self, resources: Resources) -> None:
        self._settings = resources.settings
        self._processes = resources.processes

    @cached_property
    def _http_session(self) -> aiohttp.ClientSession:
        return aiohttp.ClientSession(
            connector=aiohttp.TCPConnector(resolver=_SiteResolver(self._settings), use_dns_cache=False),
            cookie_jar=aiohttp.DummyCookieJar(),
            headers=REQUEST_HEADERS,
            middlewares=[self._check_request],
            timeout=aiohttp.ClientTimeout(total=PAGE_TIMEOUT_SECONDS),
        )

    async def close(self) -> None:
        await self._http_session.close()

    async def fetch_page(self, url_text: str, *, include_links: bool) -> PageContent:
        try:
            async with self._http_session.get(parse_allowed_url(self._settings, url_text)) as response:
                body = await _read_body(response)
        except TimeoutError:
            raise PageTimeoutError(f"The page did not load within {PAGE_TIMEOUT_SECONDS} seconds") from None
        except aiohttp.NonHttpUrlClientError:
            raise SiteNotAllowedError from None
        except aiohttp.ClientError as error:
            # The exception's text is left out, since it can quote the site.
            raise PageUnavailableError(f"The request failed with {type(error).__name__}") from None
        try:
            text = body.decode(response.charset or "utf-8", "replace")
        except LookupError:
            raise PageUnsupportedError("The Content-Type header names an unknown charset") from None
        if response.content_type in HTML_CONTENT_TYPES:
            html = text if response.charset else body
            parse_html = partial(parse_page, str(response.url), html, include_links=include_links)
            return await self._run_parser(parse_html, tag_count=body.count(b"<"))
        return PageContent(url=str(response.url), text=remove_nul_characters(text))

    async def _run_parser(self, parse_html: Callable[[], PageContent], *, tag_count: int) -> PageContent:
        """Parsing time is quadratic in the nesting depth, and only a process can be stopped."""
        if tag_count <= MAX_THREAD_TAG_COUNT:
            return await asyncio.to_thread(parse_html)
        try:
            return await self._processes.run_function(PARSER_LIMITS, parse_html)
        except ProcessError:
            raise PageTooLargeError(f"The page cannot be parsed within {PARSER_LIMITS}") from None

    async def _check_request(
        self, request: aiohttp.ClientRequest, handler: aiohttp.ClientHandlerType
    ) -> aiohttp.ClientResponse:
        """Check each redirect hop. The resolver sees neither IP literals nor reused connections."""
        await check_url(self._settings, str(request.url))
        return await handler(request)
