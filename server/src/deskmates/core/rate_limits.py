"""Request rate limits."""

import math
import time
from contextlib import suppress

from limits import RateLimitItem
from limits.aio.storage import MemoryStorage, RedisStorage
from limits.aio.strategies import FixedWindowRateLimiter
from limits.errors import StorageError

from deskmates.core.errors import DeskmatesError
from deskmates.core.settings import REDIS_TIMEOUT_SECONDS, Settings


class RateLimitedError(DeskmatesError):
    code = "rate_limited"
    status_code = 429


def _create_shared_limiter(redis_url: str) -> FixedWindowRateLimiter:
    return FixedWindowRateLimiter(
        RedisStorage(
            f"async+{redis_url}",
            implementation="redispy",
            wrap_exceptions=True,
            socket_timeout=REDIS_TIMEOUT_SECONDS,
        )
    )


async def _count_request(limiter: FixedWindowRateLimiter, limit: RateLimitItem, key: str) -> None:
    if not await limiter.hit(limit, key):
        window = await limiter.get_window_stats(limit, key)
        retry_after_seconds = math.ceil(window.reset_time - time.time())
        raise RateLimitedError(f"{limit.namespace} is limited to {limit}; retry in {retry_after_seconds} s")


class RateLimiter:
    """Counts in Redis when it is configured and reachable, and otherwise in this process."""

    def __init__(self, settings: Settings) -> None:
        self._settings = settings
        self._local_limiter = FixedWindowRateLimiter(MemoryStorage())
        self._shared_limiter = _create_shared_limiter(settings.redis_url) if settings.redis_url else None

    async def enforce_limit(self, limit: RateLimitItem, key: str) -> None:
        """Count one request for `key`, and raise `RateLimitedError` if it exceeds `limit`."""
        if not self._settings.rate_limits_enabled:
            return
        if self._shared_limiter:
            with suppress(StorageError):
                await _count_request(self._shared_limiter, limit, key)
                return
        await _count_request(self._local_limiter, limit, key)
