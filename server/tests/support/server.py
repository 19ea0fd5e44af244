import asyncio
from datetime import datetime, timedelta
from uuid import uuid4

from deskmates.app import Adapters, create_app
from deskmates.serving import create_http_server
from tests.support.client import ApiClient, UserClient
from tests.support.waiting import wait_until

PASSWORD = "correct horse battery"


class ServerUnderTest:
    """What clients need of a server. A subclass sets `url` when it starts."""

    def __init__(self, settings, model, http_client):
        self.settings = settings
        self.model = model
        self.http_client = http_client
        self.anonymous = ApiClient(self)
        self.sockets = []

    async def disconnect_sockets(self):
        while self.sockets:
            await self.sockets.pop().client.disconnect()

    async def sign_up(self, **fields):
        defaults = {
            "email": f"{uuid4().hex}@example.com",
            "password": PASSWORD,
            "region": "US",
            "timezone": "UTC",
        }
        return UserClient(self, await self.anonymous.create_record("/auth/signup", **defaults | fields))

    async def log_in(self, user):
        """Start another session, as on a second device."""
        return UserClient(
            self, await self.anonymous.create_record("/auth/login", email=user.email, password=PASSWORD)
        )


class RunningServer(ServerUnderTest):
    """The real application, served on a loopback port from the test's event loop."""

    def __init__(self, settings, clock, model, extra_features, http_client):
        super().__init__(settings, model, http_client)
        self.clock = clock
        self._adapters = Adapters(clock=clock, extra_features=extra_features)

    async def start(self):
        self.app = create_app(self.settings, self._adapters)
        self.resources = self.app.state.resources
        self.database = self.resources.database
        self._http_server = create_http_server(self.app, "127.0.0.1", 0)
        self._task = asyncio.create_task(self._http_server.serve())
        await wait_until(lambda: self._http_server.started or self._task.done())
        self.url = f"http://127.0.0.1:{self._http_server.servers[0].sockets[0].getsockname()[1]}"
        self.settings.public_url = self.url

    async def stop(self):
        await self.disconnect_sockets()
        self._http_server.should_exit = True
        await self._task

    async def restart(self):
        await self.stop()
        await self.start()

    async def list_rows(self, statement):
        return await self.database.run_query(lambda session: session.exec(statement).all())

    async def run_periodic_tasks(self):
        await self.app.state.scheduler.run_all_tasks()

    async def set_time(self, instant):
        self.clock.set_time(datetime.fromisoformat(instant))
        await self.run_periodic_tasks()

    async def advance_time(self, **duration):
        self.clock.advance_time(timedelta(**duration))
        await self.run_periodic_tasks()
