"""The one check on where a request may go."""

import re
from typing import Annotated

from pydantic import Field
from yarl import URL

from deskmates.browsing.errors import InvalidUrlError, PageUnavailableError, SiteNotAllowedError
from deskmates.core.addresses import HostNotFoundError, PrivateHostError, resolve_allowed_addresses
from deskmates.core.host_names import is_host_listed, normalize_host
from deskmates.core.settings import Settings

UrlText = Annotated[str, Field(min_length=1, max_length=2_000)]

# `example.com:8080/path` starts with a host and a port, not with a scheme.
_SCHEME_PATTERN = re.compile(r"[a-z][a-z0-9+.-]*:(?!\d+(/|$))", re.IGNORECASE)


def parse_allowed_url(settings: Settings, url_text: str) -> URL:
    """Return the normalized URL if its scheme and host name are allowed. The default scheme is https."""
    url_text = url_text.strip()
    try:
        url = URL(url_text if _SCHEME_PATTERN.match(url_text) else f"https://{url_text}")
    except ValueError as error:
        raise InvalidUrlError(f"url is invalid: {error}") from None
    host = url.raw_host or ""
    has_credentials = url.raw_user is not None or url.raw_password is not None
    is_listed = is_host_listed(host, settings.browsing_allowlist)
    if url.scheme not in ("http", "https") or has_credentials or not is_listed:
        raise SiteNotAllowedError
    return url.with_host(normalize_host(host))


async def resolve_site(settings: Settings, host: str) -> list[str]:
    """Return the addresses to connect to. Every connection to a site gets its address here."""
    if not is_host_listed(host, settings.browsing_allowlist):
        raise SiteNotAllowedError
    try:
        return await resolve_allowed_addresses(settings, host)
    except PrivateHostError:
        raise SiteNotAllowedError from None
    except HostNotFoundError as error:
        raise PageUnavailableError(str(error)) from None


async def check_url(settings: Settings, url_text: str) -> URL:
    """Like `parse_allowed_url`, but also check the addresses of the host."""
    url = parse_allowed_url(settings, url_text)
    await resolve_site(settings, url.raw_host or "")
    return url


def get_host(url_text: str) -> str:
    return URL(url_text).host or ""
