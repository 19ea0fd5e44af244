"""The id, log line and metric of each HTTP request."""

import time
from http import HTTPMethod
from uuid import uuid4

import structlog
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from deskmates.core.error_handlers import render_exception
from deskmates.core.metrics import HTTP_REQUEST_SECONDS

logger = structlog.get_logger()


def _record_request(scope: Scope, status_code: int, duration_seconds: float) -> None:
    """Record the route's template, since a path or query can hold a token or a search text."""
    route = scope["route"].path if "route" in scope else "unmatched"
    method = scope["method"] if scope["method"] in HTTPMethod.__members__ else "OTHER"
    HTTP_REQUEST_SECONDS.labels(method, route, status_code).observe(duration_seconds)
    logger.info(
        "http_request",
        method=method,
        route=route,
        status_code=status_code,
        duration_ms=round(duration_seconds * 1000, 1),
        client_address=scope["client"][0] if scope.get("client") else None,
    )


class RequestLogMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self._app(scope, receive, send)
            return
        request_id = uuid4().hex
        start_time = time.perf_counter()
        status_code = 0

        async def send_with_request_id(message: Message) -> None:
            nonlocal status_code
            if message["type"] == "http.response.start":
                status_code = message["status"]
                message["headers"] = [*message.get("headers", ()), (b"x-request-id", request_id.encode())]
            await send(message)

        with structlog.contextvars.bound_contextvars(request_id=request_id):
            try:
                await self._app(scope, receive, send_with_request_id)
            except Exception as exception:
                if status_code:
                    raise
                await render_exception(exception)(scope, receive, send_with_request_id)
            finally:
                _record_request(scope, status_code, time.perf_counter() - start_time)
