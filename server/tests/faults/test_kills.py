import asyncio
import random
import sys
from contextlib import suppress
from pathlib import Path
from uuid import uuid4

import httpx2
import pytest
import socketio

from dev.images.server import start_image_api
from dev.model_server import ScriptedReply, call_tool
from tests.support.coins import get_balance, list_ledger, start_image_job
from tests.support.databases import requires_sqlite
from tests.support.jobs import wait_for_job_end
from tests.support.waiting import wait_until

ROUND_COUNT = 50
MESSAGE_COUNT = 6
EDIT_COUNT = 50
IMAGE_COUNT = 3
MAX_KILL_DELAY_SECONDS = 0.8
SERVER_COMMAND = [sys.executable, Path(__file__).with_name("recording_server.py")]


def reply_with_one_send(body):
    latest_message = body["messages"][-1]
    if latest_message["role"] == "tool":
        return ScriptedReply("It was sent", token_interval_seconds=0.01)
    return call_tool("send_text", text=latest_message["content"].splitlines()[1])


class MixedLoad:
    """One round of chat, edits and images, with a record of what the server acknowledged."""

    def __init__(self):
        self.message_texts = []
        self.edit_index = 0
        self.jobs = []

    async def create_accounts(self, node):
        self.user, self.image_user = await node.sign_up(), await node.sign_up()
        self.agent = await self.user.create_agent(requiresConfirmation=False)
        self.image_agent = await self.image_user.create_agent(kind="image")
        self.task = await self.user.create_record("/tasks", title="0")
        self.socket = await self.user.connect_socket()

    async def send_messages(self):
        for _ in range(MESSAGE_COUNT):
            acknowledgement = await self.socket.send_message(self.agent, uuid4().hex)
            self.message_texts.append(acknowledgement["message"]["text"])

    async def edit_task(self):
        for index in range(1, EDIT_COUNT):
            (await self.user.patch(f"/tasks/{self.task['id']}", {"title": str(index)})).raise_for_status()
            self.edit_index = index

    async def request_images(self):
        for _ in range(IMAGE_COUNT):
            self.jobs.append(await start_image_job(self.image_user, self.image_agent))

    async def run_until_killed(self, node, kill_delay_seconds):
        tasks = [
            asyncio.create_task(run()) for run in (self.send_messages, self.edit_task, self.request_images)
        ]
        await asyncio.sleep(kill_delay_seconds)
        await node.kill()
        for task in tasks:
            task.cancel()
            with suppress(asyncio.CancelledError, httpx2.TransportError, socketio.exceptions.SocketIOError):
                await task

    async def list_answered_messages(self):
        """Return the thread once each user message has a reply or a visible failure."""
        messages = await self.user.list_messages(self.agent)
        roles = [message["role"] for message in messages]
        return roles.count("agent") == roles.count("user") and {"messages": messages}

    async def assert_nothing_lost(self):
        messages = (await wait_until(self.list_answered_messages))["messages"]
        stored_texts = [message["text"] for message in messages if message["role"] == "user"]
        assert stored_texts[: len(self.message_texts)] == self.message_texts

        assert int((await self.user.list_items("/tasks"))[0]["title"]) >= self.edit_index

        jobs = [
            await wait_for_job_end(self.image_user, job) for job in await self.image_user.list_items("/jobs")
        ]
        assert {job["id"] for job in self.jobs} <= {job["id"] for job in jobs}
        expected_balance = 20 - 5 * sum(job["state"] == "succeeded" for job in jobs)
        assert await get_balance(self.image_user) == expected_balance
        assert sum(delta for _, delta in await list_ledger(self.image_user)) == expected_balance


@requires_sqlite
@pytest.mark.slow
@pytest.mark.timeout(1800)
async def test_repeated_kills_lose_nothing_acknowledged_and_repeat_no_send(
    settings, model, start_node, tmp_path
):
    model.create_default_reply = reply_with_one_send
    generator = random.Random(1)
    async with start_image_api(settings):
        node = await start_node(command=SERVER_COMMAND)
        loads = [MixedLoad() for _ in range(ROUND_COUNT)]
        for load in loads:
            await load.create_accounts(node)
            await load.run_until_killed(node, generator.uniform(0, MAX_KILL_DELAY_SECONDS))
            await node.start()

        for load in loads:
            await load.assert_nothing_lost()

    sent_texts = (tmp_path / "sends.txt").read_text().split()
    assert len(sent_texts) == len(set(sent_texts)) > 0
