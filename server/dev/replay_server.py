"""A Socket.IO server that replays scripted events, for the app's socket tests.

It prints its port, then answers each `message:send` with the next entry of the script's `sends`.
`GET /received` lists the payloads that it received.
"""

import asyncio
from pathlib import Path
from typing import Any
from urllib.parse import urlsplit

import socketio
import typer
from aiohttp import web
from pydantic import BaseModel

from dev.loopback import serve_on_loopback


class ScriptedEvent(BaseModel):
    name: str
    payload: Any


class ScriptedSend(BaseModel):
    acknowledgement: dict[str, Any] | None = None
    events: list[ScriptedEvent] = []
    disconnect: bool = False


class Script(BaseModel):
    token: str
    sends: list[ScriptedSend] = []


class ReplayServer:
    def __init__(self, script: Script) -> None:
        self._script = script
        self._received_payloads: list[Any] = []
        self._socket_server = socketio.AsyncServer(
            async_mode="aiohttp", async_handlers=False, cors_allowed_origins="*"
        )
        self._socket_server.on("connect", self._authenticate_socket)
        self._socket_server.on("message:send", self._handle_send)
        self.application = web.Application()
        self.application.router.add_get("/received", self._list_received_payloads)
        self._socket_server.attach(self.application)

    async def _authenticate_socket(
        self, _socket_id: str, _environ: object, auth: dict[str, Any] | None = None
    ) -> None:
        if (auth or {}).get("token") != self._script.token:
            raise socketio.exceptions.ConnectionRefusedError("Invalid token", {"code": "invalid_session"})

    async def _handle_send(self, socket_id: str, payload: Any) -> dict[str, Any] | None:
        send = self._script.sends[len(self._received_payloads)]
        self._received_payloads.append(payload)
        if send.acknowledgement is None:
            await self._replay_events(socket_id, send)
        else:
            self._socket_server.start_background_task(self._replay_events, socket_id, send)
        return send.acknowledgement

    async def _replay_events(self, socket_id: str, send: ScriptedSend) -> None:
        for event in send.events:
            await self._socket_server.emit(event.name, event.payload, to=socket_id)
        if send.disconnect:
            await self._socket_server.disconnect(socket_id)

    async def _list_received_payloads(self, _request: web.Request) -> web.Response:
        return web.json_response(self._received_payloads)


async def _serve_script(script: Script) -> None:
    async with serve_on_loopback(ReplayServer(script).application) as url:
        print(urlsplit(url).port, flush=True)
        await asyncio.Event().wait()


def main(script_path: Path) -> None:
    asyncio.run(_serve_script(Script.model_validate_json(script_path.read_bytes())))


if __name__ == "__main__":
    typer.run(main)
