"""A local server that speaks the Expo push protocol and keeps messages instead of delivering them."""

import json
from collections import deque
from collections.abc import AsyncIterator, Sequence
from contextlib import asynccontextmanager
from typing import Any
from uuid import uuid4

from aiohttp import web
from fastapi import APIRouter

from deskmates.core.settings import Settings
from dev.loopback import create_control_router, serve_on_loopback

MAX_MESSAGE_COUNT = 100
MAX_MESSAGE_BYTES = 4_096


def _build_failure(error: str) -> dict[str, Any]:
    return {"status": "error", "message": error, "details": {"error": error}}


def _reject_request(status_code: int, code: str) -> web.Response:
    return web.json_response({"errors": [{"code": code, "message": code}]}, status=status_code)


class PushServer:
    def __init__(self) -> None:
        self.url = ""
        # The accepted messages.
        self.messages: list[dict[str, Any]] = []
        self.authorization_headers: list[str | None] = []
        # Each status fails one request to `/send`.
        self.queued_status_codes: deque[int] = deque()
        self.ticket_error_by_token: dict[str, str] = {}
        self.receipt_error_by_token: dict[str, str] = {}
        self.project_by_token: dict[str, str] = {}
        self._receipts: dict[str, dict[str, Any]] = {}

    async def send_messages(self, request: web.Request) -> web.Response:
        messages = await request.json()
        self.authorization_headers.append(request.headers.get("Authorization"))
        if self.queued_status_codes:
            return _reject_request(self.queued_status_codes.popleft(), "INTERNAL_SERVER_ERROR")
        if len(messages) > MAX_MESSAGE_COUNT:
            return _reject_request(400, "PUSH_TOO_MANY_NOTIFICATIONS")
        if len({self.project_by_token.get(message["to"]) for message in messages}) > 1:
            return _reject_request(400, "PUSH_TOO_MANY_EXPERIENCE_IDS")
        return web.json_response({"data": [self._create_ticket(message) for message in messages]})

    async def get_receipts(self, request: web.Request) -> web.Response:
        receipt_ids = self._receipts.keys() & (await request.json())["ids"]
        return web.json_response(
            {"data": {receipt_id: self._receipts[receipt_id] for receipt_id in receipt_ids}}
        )

    def _create_ticket(self, message: dict[str, Any]) -> dict[str, Any]:
        if len(json.dumps(message, ensure_ascii=False).encode()) > MAX_MESSAGE_BYTES:
            return _build_failure("MessageTooBig")
        if error := self.ticket_error_by_token.get(message["to"]):
            return _build_failure(error)
        self.messages.append(message)
        receipt_id = str(uuid4())
        error = self.receipt_error_by_token.get(message["to"])
        self._receipts[receipt_id] = _build_failure(error) if error else {"status": "ok"}
        return {"status": "ok", "id": receipt_id}


@asynccontextmanager
async def start_push_server() -> AsyncIterator[PushServer]:
    push_server = PushServer()
    application = web.Application()
    application.router.add_post("/send", push_server.send_messages)
    application.router.add_post("/getReceipts", push_server.get_receipts)
    async with serve_on_loopback(application) as push_server.url:
        yield push_server


@asynccontextmanager
async def start_push_stand_in(settings: Settings) -> AsyncIterator[Sequence[APIRouter]]:
    async with start_push_server() as push_server:
        if "push_url" not in settings.model_fields_set:
            settings.push_url = push_server.url
        router = create_control_router()

        @router.get("/pushes")
        async def list_pushes() -> list[dict[str, Any]]:
            return push_server.messages

        yield [router]
