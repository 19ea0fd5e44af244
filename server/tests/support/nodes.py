import asyncio
import os
import random
import socket
import sys
from contextlib import suppress
from pathlib import Path
from uuid import uuid4

import httpx2

from tests.support.server import ServerUnderTest
from tests.support.waiting import wait_until

FIRST_PORT = 18_000
PORTS_PER_WORKER = 50
PRODUCTION_COMMAND = [Path(sys.executable).with_name("deskmates")]


def build_environment(settings):
    """Turn the fields that were set on `settings` into the variables of a child process."""
    environment = {}
    for name in settings.model_fields_set:
        value = getattr(settings, name)
        if hasattr(value, "get_secret_value"):
            value = value.get_secret_value()
        if value is not None:
            environment[f"DESKMATES_{name.upper()}"] = (
                ",".join(value) if isinstance(value, list) else str(value)
            )
    return environment


def find_free_port():
    """Search this worker's range, below the ports that the system assigns while the node starts."""
    worker_index = int(os.environ.get("PYTEST_XDIST_WORKER", "gw0").removeprefix("gw"))
    first_port = FIRST_PORT + worker_index * PORTS_PER_WORKER
    for port in random.sample(range(first_port, first_port + PORTS_PER_WORKER), PORTS_PER_WORKER):
        with suppress(OSError), socket.create_server(("127.0.0.1", port)):
            return port
    raise RuntimeError(f"No free port among the {PORTS_PER_WORKER} from first_port={first_port}")


class ServerNode(ServerUnderTest):
    """The production command in a child process, which a test can kill."""

    def __init__(self, settings, model, http_client, working_directory, command):
        super().__init__(settings, model, http_client)
        self.process = None
        self._command = command
        self._log_path = working_directory / f"{uuid4().hex}.log"

    async def start(self):
        port = find_free_port()
        self.url = f"http://127.0.0.1:{port}"
        await self._spawn_process("serve", "--port", str(port))
        await wait_until(self._is_healthy)

    async def start_worker(self):
        await self._spawn_process("worker")
        await wait_until(lambda: "worker_started" in self.read_log())

    async def kill(self):
        if self.process.returncode is None:
            self.process.kill()
        await self.process.wait()
        await self.disconnect_sockets()

    def read_log(self):
        return self._log_path.read_text()

    async def _spawn_process(self, *arguments):
        with self._log_path.open("a") as log_file:
            self.process = await asyncio.create_subprocess_exec(
                *self._command,
                *arguments,
                env=os.environ | build_environment(self.settings),
                cwd=self._log_path.parent,
                stdout=log_file,
                stderr=log_file,
            )

    async def _is_healthy(self):
        assert self.process.returncode is None, self.read_log()
        try:
            return (await self.anonymous.get("/health")).is_success
        except httpx2.TransportError:
            return False
