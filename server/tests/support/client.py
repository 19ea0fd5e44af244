from uuid import UUID, uuid4

import socketio

from deskmates.agents.service import set_user_tier
from dev.model_server import call_tool
from tests.support.waiting import TIMEOUT_SECONDS, wait_until

ADMIN_TOKEN = "test-admin-token"


class SocketClient:
    """A device's socket. `events` holds every `(name, payload)` received."""

    def __init__(self):
        self.events = []
        self.client = socketio.AsyncClient(
            reconnection=False, handle_sigint=False, request_timeout=TIMEOUT_SECONDS
        )
        self.client.on("*", lambda name, payload: self.events.append((name, payload)))

    def list_events(self, name, **expected_fields):
        return [
            payload
            for event_name, payload in self.events
            if event_name == name and expected_fields.items() <= payload.items()
        ]

    async def wait_for_event(self, name, **expected_fields):
        return (await wait_until(lambda: self.list_events(name, **expected_fields)))[0]

    async def wait_for_turn_end(self, turn_id):
        """Return the payload of the turn's `message:done` or `message:failed`."""
        events = await wait_until(
            lambda: (
                self.list_events("message:done", turnId=turn_id)
                or self.list_events("message:failed", turnId=turn_id)
            )
        )
        return events[0]

    async def emit_event(self, name, payload):
        return await self.client.call(name, payload, timeout=TIMEOUT_SECONDS)

    async def send_message(self, agent, text, **fields):
        payload = {"agentId": agent["id"], "clientMessageId": str(uuid4()), "text": text}
        return await self.emit_event("message:send", payload | fields)

    async def run_turn(self, agent, text="Hello", **fields):
        acknowledgement = await self.send_message(agent, text, **fields)
        assert "error" not in acknowledgement, acknowledgement
        return await self.wait_for_turn_end(acknowledgement["turnId"])


class ApiClient:
    """Sends requests with one bearer token. It stays valid across a server restart."""

    def __init__(self, server, token=None):
        self.server = server
        self.token = token
        self.headers = {"Authorization": f"Bearer {token}"} if token else {}

    async def request(self, method, path, *, headers=None, **options):
        return await self.server.http_client.request(
            method, self.server.url + path, headers=self.headers | (headers or {}), **options
        )

    async def get(self, path, **options):
        return await self.request("GET", path, **options)

    async def post(self, path, json=None, **options):
        return await self.request("POST", path, json=json, **options)

    async def put(self, path, json=None):
        return await self.request("PUT", path, json=json)

    async def patch(self, path, json=None):
        return await self.request("PATCH", path, json=json)

    async def delete(self, path, json=None):
        return await self.request("DELETE", path, json=json)

    async def get_json(self, path, **parameters):
        response = await self.get(path, params=parameters)
        assert response.is_success, response.text
        return response.json()

    async def list_items(self, path, **parameters):
        return (await self.get_json(path, **parameters))["items"]

    async def create_record(self, path, **fields):
        response = await self.post(path, fields)
        assert response.is_success, response.text
        return response.json()

    async def connect_socket(self):
        socket = SocketClient()
        self.server.sockets.append(socket)
        await socket.client.connect(
            self.server.url, headers=self.headers, transports=["websocket"], wait_timeout=TIMEOUT_SECONDS
        )
        return socket


class UserClient(ApiClient):
    def __init__(self, server, auth_response):
        super().__init__(server, auth_response["token"])
        self.id = UUID(auth_response["user"]["id"])
        self.email = auth_response["user"]["email"]

    async def set_tier(self, tier):
        await self.server.database.run_transaction(set_user_tier, self.id, tier)

    async def create_agent(self, name="Ada", **fields):
        return await self.create_record("/agents", name=name, **fields)

    async def get_guide(self):
        return next(agent for agent in await self.list_items("/agents") if agent["kind"] == "guide")

    async def list_messages(self, agent):
        """List the latest messages, oldest first."""
        return (await self.list_items(f"/agents/{agent['id']}/messages", limit=200))[::-1]

    async def run_tool(self, agent, name, /, **arguments):
        """Have the model call one tool, and return the stored tool message."""
        self.server.model.queue_replies(call_tool(name, **arguments))
        socket = await self.connect_socket()
        turn_id = (await socket.run_turn(agent))["turnId"]
        await socket.client.disconnect()
        return socket.list_events("tool:call", turnId=turn_id)[-1]["message"]
