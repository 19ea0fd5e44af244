"""Host names and the allowlist patterns that match them."""

import re
from collections.abc import Iterable
from contextlib import suppress
from ipaddress import ip_address

from yarl import URL

WILDCARD_PREFIX = "*."

_DOMAIN_PATTERN = re.compile(r"[a-z0-9_-]{1,63}(\.[a-z0-9_-]{1,63})*")


def normalize_host(host: str) -> str:
    """Return `host` in lowercase ASCII, without brackets or a trailing dot, or raise `ValueError`."""
    with suppress(ValueError):
        return str(ip_address(host.removeprefix("[").removesuffix("]")))
    with suppress(ValueError):
        domain = (URL.build(host=host).raw_host or "").removesuffix(".")
        if _DOMAIN_PATTERN.fullmatch(domain):
            return domain
    raise ValueError("expected a host name such as example.com, without a scheme, port or path")


def normalize_host_pattern(pattern: str) -> str:
    prefix = WILDCARD_PREFIX if pattern.startswith(WILDCARD_PREFIX) else ""
    return prefix + normalize_host(pattern.removeprefix(prefix))


def is_host_listed(host: str, patterns: Iterable[str]) -> bool:
    """Match `host` against normalized `patterns`. `*.example.com` matches subdomains only."""
    try:
        host = normalize_host(host)
    except ValueError:
        return False
    return any(
        host.endswith(pattern.removeprefix("*")) if pattern.startswith(WILDCARD_PREFIX) else host == pattern
        for pattern in patterns
    )
