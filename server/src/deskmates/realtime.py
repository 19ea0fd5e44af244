"""The Socket.IO server."""

from collections.abc import Awaitable, Callable
from typing import Any, TypeVar
from uuid import UUID

import socketio
import structlog
from limits import RateLimitItemPerMinute
from pydantic import ValidationError

from deskmates.core.background import TaskSet
from deskmates.core.client_managers import create_client_manager
from deskmates.core.errors import InvalidInputError, convert_exception, format_validation_errors
from deskmates.core.metrics import CONNECTED_SOCKETS
from deskmates.core.resources import Resources
from deskmates.core.schemas import ApiModel, InputModel
from deskmates.turns.deltas import DEVICE_CONNECTED
from deskmates.turns.runner import TurnRunner
from deskmates.turns.schemas import (
    ErrorAcknowledgement,
    MessageCancelAcknowledgement,
    MessageCancelRequest,
    MessageSendAcknowledgement,
    MessageSendRequest,
)
from deskmates.turns.service import cancel_turn
from deskmates.users.limits import LimitReachedError
from deskmates.users.sessions import SESSION_REVOKED, authenticate_token, enforce_request_rate

logger = structlog.get_logger()

RequestT = TypeVar("RequestT", bound=InputModel)

# Far above the message limit, so that an oversized paste gets a coded error and not a disconnection.
MAX_PACKET_BYTES = 8 * 1024 * 1024
MAX_SOCKETS_PER_USER = 50
MESSAGES_PER_USER = RateLimitItemPerMinute(240, namespace="message_per_user")


def _read_token(environ: dict[str, Any], auth: object) -> str:
    if isinstance(auth, dict) and "token" in auth:
        return str(auth["token"])
    scheme, _, token = str(environ.get("HTTP_AUTHORIZATION", "")).partition(" ")
    return token if scheme.lower() == "bearer" else ""


def _parse_request(request_model: type[RequestT], payload: object) -> RequestT:
    try:
        return request_model.model_validate(payload)
    except ValidationError as error:
        raise InvalidInputError(format_validation_errors(error.errors())) from None


class RealtimeServer:
    def __init__(self, resources: Resources, turn_runner: TurnRunner) -> None:
        self._resources = resources
        self._turn_runner = turn_runner
        self._tasks = TaskSet()
        self.socket_server = socketio.AsyncServer(
            async_mode="asgi",
            client_manager=create_client_manager(resources.settings),
            # Handles one client's events one at a time, in the order of arrival.
            async_handlers=False,
            # Authentication is by token and never by cookie, so the origin grants nothing.
            cors_allowed_origins="*",
            max_http_buffer_size=MAX_PACKET_BYTES,
        )
        self.socket_server.on("connect", self._authenticate_socket)
        self._register_handler("message:send", MessageSendRequest, self._send_message)
        self._register_handler("message:cancel", MessageCancelRequest, self._cancel_turn)

    async def __aenter__(self) -> None:
        self._resources.signals.add_listener(
            SESSION_REVOKED, lambda session_id: self._tasks.start_task(self._disconnect_session(session_id))
        )
        self._tasks.start_task(self._forward_events())
        CONNECTED_SOCKETS.set_function(lambda: len(self.socket_server.eio.sockets))

    async def __aexit__(self, *_exception_info: object) -> None:
        await self._tasks.close()

    async def _forward_events(self) -> None:
        while True:
            user_id, event = await self._resources.events.receive_event()
            try:
                await self.socket_server.emit(
                    event.event_name, event.model_dump(mode="json"), to=f"user:{user_id}"
                )
            except Exception:
                logger.exception("socket_event_not_sent", event_name=event.event_name)

    async def _authenticate_socket(
        self, socket_id: str, environ: dict[str, Any], auth: object = None
    ) -> None:
        token = _read_token(environ, auth)
        try:
            user_session = await self._resources.database.run_query(authenticate_token, token)
            await self.socket_server.enter_room(socket_id, f"session:{user_session.id}")
            # A revocation before the socket entered the room could not disconnect it.
            await self._resources.database.run_query(authenticate_token, token)
            self._check_socket_limit(user_session.user_id)
        except Exception as exception:
            error = convert_exception(exception).to_response()
            raise socketio.exceptions.ConnectionRefusedError(error.message, error.model_dump()) from None
        await self.socket_server.save_session(socket_id, {"user_id": user_session.user_id})
        await self.socket_server.enter_room(socket_id, f"user:{user_session.user_id}")
        self._resources.signals.send_signal(DEVICE_CONNECTED, str(user_session.user_id))

    def _check_socket_limit(self, user_id: UUID) -> None:
        if not self._resources.settings.rate_limits_enabled:
            return
        sockets = list(self.socket_server.manager.get_participants("/", f"user:{user_id}"))
        if len(sockets) >= MAX_SOCKETS_PER_USER:
            raise LimitReachedError(
                "socket_limit_reached", f"The account has reached the limit of {MAX_SOCKETS_PER_USER} sockets"
            )

    async def _disconnect_session(self, session_id: str) -> None:
        for socket_id, _ in list(self.socket_server.manager.get_participants("/", f"session:{session_id}")):
            await self.socket_server.disconnect(socket_id)

    def _register_handler(
        self,
        event_name: str,
        request_model: type[RequestT],
        handler: Callable[[UUID, RequestT], Awaitable[ApiModel]],
    ) -> None:
        """Acknowledge each `event_name` with the result of `handler`, or with `{error}`."""

        async def handle_event(
            socket_id: str, payload: object = None, *_extra_arguments: object
        ) -> dict[str, Any]:
            try:
                user_id = (await self.socket_server.get_session(socket_id))["user_id"]
                await enforce_request_rate(self._resources, user_id)
                acknowledgement = await handler(user_id, _parse_request(request_model, payload))
            except Exception as exception:
                acknowledgement = ErrorAcknowledgement(error=convert_exception(exception).to_response())
            return acknowledgement.model_dump(mode="json")

        self.socket_server.on(event_name, handle_event)

    async def _send_message(self, user_id: UUID, request: MessageSendRequest) -> MessageSendAcknowledgement:
        await self._resources.rate_limiter.enforce_limit(MESSAGES_PER_USER, str(user_id))
        message = await self._turn_runner.send_message(user_id, request)
        return MessageSendAcknowledgement.model_validate({"message": message, "turn_id": message.turn_id})

    async def _cancel_turn(
        self, user_id: UUID, request: MessageCancelRequest
    ) -> MessageCancelAcknowledgement:
        await self._resources.database.run_transaction(cancel_turn, user_id, request.turn_id)
        return MessageCancelAcknowledgement(turn_id=request.turn_id)
