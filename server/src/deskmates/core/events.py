"""Socket events addressed to all devices of one user."""

import asyncio
from typing import ClassVar
from uuid import UUID

from deskmates.core.schemas import ApiModel


class SocketEvent(ApiModel):
    event_name: ClassVar[str]


class EventQueue:
    """Passes events to the socket server in the order of publication."""

    def __init__(self) -> None:
        self._queue: asyncio.Queue[tuple[UUID, SocketEvent]] = asyncio.Queue()

    def publish_event(self, user_id: UUID, event: SocketEvent) -> None:
        self._queue.put_nowait((user_id, event))

    async def receive_event(self) -> tuple[UUID, SocketEvent]:
        return await self._queue.get()
