"""The Socket.IO client managers, which deliver an event to the sockets in a room."""

from typing import Any

import socketio

from deskmates.core.settings import REDIS_TIMEOUT_SECONDS, Settings


class _LocalManager(socketio.AsyncManager):  # type: ignore[misc]
    """Queues a packet without the task for each recipient that the default manager starts and awaits.

    It supports what this server emits: one JSON payload to a whole room, with no acknowledgement.
    """

    async def emit(self, event: str, data: object, namespace: str, room: str, **_options: Any) -> None:
        packet = self.server.packet_class(data=[event, data], namespace=namespace, binary=False)
        for _, connection_id in self.get_participants(namespace, room):
            await self.server.eio.send(connection_id, packet.encode())


class _RedisManager(socketio.AsyncRedisManager, _LocalManager):  # type: ignore[misc]
    """Publishes an event to every node, where `_LocalManager` delivers it."""


def create_client_manager(settings: Settings) -> socketio.AsyncManager:
    if not settings.redis_url:
        return _LocalManager()
    redis_options = {"socket_connect_timeout": REDIS_TIMEOUT_SECONDS, "socket_timeout": None}
    return _RedisManager(settings.redis_url, channel="deskmates:socket", redis_options=redis_options)
