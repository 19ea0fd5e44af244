"""The size limit of request bodies."""

from collections.abc import Collection

from starlette.datastructures import Headers
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

MAX_BODY_BYTES = 3 * 1024 * 1024


class BodyTooLargeError(HTTPException):
    """An `HTTPException`, since FastAPI replaces any other error raised while it reads a body."""

    def __init__(self) -> None:
        super().__init__(413, f"The request body exceeds the limit of {MAX_BODY_BYTES} bytes")


class BodyLimitMiddleware:
    """Refuses a body as soon as it is known to be too large. `exempt_paths` enforce their own limits."""

    def __init__(self, app: ASGIApp, exempt_paths: Collection[str]) -> None:
        self._app = app
        self._exempt_paths = exempt_paths

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http" or scope["path"] in self._exempt_paths:
            await self._app(scope, receive, send)
            return
        declared_byte_count = int(Headers(scope=scope).get("content-length", 0))
        received_byte_count = 0

        async def receive_within_limit() -> Message:
            nonlocal received_byte_count
            if declared_byte_count > MAX_BODY_BYTES:
                raise BodyTooLargeError
            message = await receive()
            received_byte_count += len(message.get("body", b""))
            if received_byte_count > MAX_BODY_BYTES:
                raise BodyTooLargeError
            return message

        await self._app(scope, receive_within_limit, send)
