"""The long-lived objects of one server process."""

import asyncio
from functools import cached_property
from typing import Annotated

import aiohttp
from fastapi import Depends, Request

from deskmates.core.clock import Clock
from deskmates.core.database import Database
from deskmates.core.events import EventQueue
from deskmates.core.processes import ProcessRunner
from deskmates.core.rate_limits import RateLimiter
from deskmates.core.redis_signals import RedisSignalBus
from deskmates.core.settings import Settings
from deskmates.core.signals import SignalBus
from deskmates.core.storage import create_file_storage
from deskmates.core.vault import Vault

MAX_OUTBOUND_CONNECTION_COUNT = 1_000


class Resources:
    def __init__(self, settings: Settings, clock: Clock) -> None:
        self.settings = settings
        self.clock = clock
        self.events = EventQueue()
        self.signals = RedisSignalBus(settings.redis_url) if settings.redis_url else SignalBus()
        self.database = Database(settings, clock, self.events, self.signals)
        self.rate_limiter = RateLimiter(settings)
        self.vault = Vault(settings)
        self.storage = create_file_storage(settings)
        self.processes = ProcessRunner()

    @cached_property
    def http_session(self) -> aiohttp.ClientSession:
        """The client for hosts that the operator or the code names. It is shared, so it has no cookies."""
        return aiohttp.ClientSession(
            connector=aiohttp.TCPConnector(limit=MAX_OUTBOUND_CONNECTION_COUNT),
            cookie_jar=aiohttp.DummyCookieJar(),
            timeout=aiohttp.ClientTimeout(total=30),
        )

    async def close(self) -> None:
        await self.http_session.close()
        await asyncio.to_thread(self.database.close)


async def get_resources(request: Request) -> Resources:
    resources: Resources = request.app.state.resources
    return resources


async def get_database(request: Request) -> Database:
    return (await get_resources(request)).database


ResourcesDependency = Annotated[Resources, Depends(get_resources)]
DatabaseDependency = Annotated[Database, Depends(get_database)]
