"""Request rate limits."""

import math
import time

from limits import RateLimitItem
from limits.aio.storage import MemoryStorage
from limits.aio.strategies import FixedWindowRateLimiter

from deskmates.core.errors import DeskmatesError
from deskmates.core.settings import Settings


class RateLimitedError(DeskmatesError):
    code = "rate_limited"
    status_code = 429


class RateLimiter:
    def __init__(self, settings: Settings) -> None:
        self._settings = settings
        self._limiter = FixedWindowRateLimiter(MemoryStorage())

    async def enforce_limit(self, limit: RateLimitItem, key: str) -> None:
        """Count one request for `key`, and raise `RateLimitedError` if it exceeds `limit`."""
        if not self._settings.rate_limits_enabled or await self._limiter.hit(limit, key):
            return
        window = await self._limiter.get_window_stats(limit, key)
        retry_after_seconds = math.ceil(window.reset_time - time.time())
        raise RateLimitedError(f"{limit.namespace} is limited to {limit}; retry in {retry_after_seconds} s")
