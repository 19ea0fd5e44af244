"""A local server that speaks `POST /images/generations` and fails on command."""

import asyncio
import base64
from collections import deque
from collections.abc import AsyncIterator, Awaitable, Callable, Sequence
from contextlib import asynccontextmanager
from typing import Any, Literal

from aiohttp import web
from fastapi import APIRouter
from pydantic import SecretStr

from deskmates.core.schemas import InputModel
from deskmates.core.settings import Settings
from dev.images.drawing import draw_landscape
from dev.loopback import create_control_router, serve_on_loopback

API_KEY = "development-image-key"
GENERATION_DELAY_SECONDS = 2

Failure = Literal["fail", "blocked", "busy", "quota"]

# The status code and `error.code` of each failure.
FAILURE_RESPONSES: dict[Failure, tuple[int, str]] = {
    "fail": (500, "server_error"),
    "blocked": (400, "moderation_blocked"),
    "busy": (429, "rate_limit_exceeded"),
    "quota": (429, "insufficient_quota"),
}


def create_error_response(status_code: int, error_code: str) -> web.Response:
    error = {"type": "error", "message": "Scripted failure", "param": None, "code": error_code}
    return web.json_response({"error": error}, status=status_code, headers={"Retry-After": "0"})


def create_image_response(content: bytes) -> web.Response:
    return web.json_response({"created": 0, "data": [{"b64_json": base64.b64encode(content).decode()}]})


class FakeImageApi:
    """Answers with the queued responses, then with a drawing. `#<failure>` in a prompt fails that request."""

    def __init__(self) -> None:
        self.requests: list[dict[str, Any]] = []
        self.queued_responses: deque[web.Response] = deque()
        # Awaited before each response, with the prompt.
        self.before_response: Callable[[str], Awaitable[object]] | None = None

    def queue_failure(self, failure: Failure) -> None:
        self.queued_responses.append(create_error_response(*FAILURE_RESPONSES[failure]))

    async def create_image(self, request: web.Request) -> web.Response:
        if request.headers.get("Authorization") != f"Bearer {API_KEY}":
            return create_error_response(401, "invalid_api_key")
        body = await request.json()
        self.requests.append(body)
        if self.before_response:
            await self.before_response(body["prompt"])
        if self.queued_responses:
            return self.queued_responses.popleft()
        for failure, response in FAILURE_RESPONSES.items():
            if f"#{failure}" in body["prompt"]:
                return create_error_response(*response)
        width, height = map(int, body["size"].split("x"))
        return create_image_response(await asyncio.to_thread(draw_landscape, body["prompt"], width, height))


@asynccontextmanager
async def start_image_api(settings: Settings) -> AsyncIterator[FakeImageApi]:
    """Start the server and point `settings` at it."""
    image_api = FakeImageApi()
    application = web.Application()
    application.router.add_post("/v1/images/generations", image_api.create_image)
    async with serve_on_loopback(application) as url:
        settings.image_base_url = f"{url}/v1"
        settings.image_api_key = SecretStr(API_KEY)
        yield image_api


class FailureCommand(InputModel):
    failure: Failure = "fail"


@asynccontextmanager
async def start_image_stand_in(settings: Settings) -> AsyncIterator[Sequence[APIRouter]]:
    if settings.image_api_key is not None:
        yield []
        return
    async with start_image_api(settings) as image_api:
        image_api.before_response = lambda _prompt: asyncio.sleep(GENERATION_DELAY_SECONDS)
        router = create_control_router()

        @router.post("/images/failures", status_code=204)
        async def fail_next_image(command: FailureCommand) -> None:
            image_api.queue_failure(command.failure)

        yield [router]
