"""Seeded sequences of user actions, model behaviour and restarts, and what must hold after any of them."""

import asyncio
import json
from collections import Counter
from random import Random
from uuid import uuid4

import pytest

from dev.model_server import ScriptedCall, ScriptedReply
from tests.support.letters import LETTER

ACTION_COUNT = 80


def assert_valid_history(messages):
    roles = [message["role"] for message in messages]
    assert roles[:2] == ["system", "user"] and roles[-1] != "assistant", roles
    unanswered_ids = []
    for message in messages:
        if message["role"] == "tool":
            assert message["tool_call_id"] == unanswered_ids.pop(0)
        else:
            assert unanswered_ids == []
        assert message["content"] or message["tool_calls"]
        for call in message.get("tool_calls", []):
            assert isinstance(json.loads(call["function"]["arguments"]), dict)
            unanswered_ids.append(call["id"])
    assert unanswered_ids == []


def create_random_reply(random):
    def create_call():
        handoff = {"agent_name": random.choice(["Ada", "Bob"]), "mode": random.choice(["sync", "async"])}
        return random.choice(
            [
                ScriptedCall("create_task", {"title": uuid4().hex}),
                ScriptedCall("create_task", '{"title": "Cut'),
                ScriptedCall("send_letter", LETTER | {"body": uuid4().hex}),
                ScriptedCall("read_letter", {}),
                ScriptedCall("create_handoff", handoff | {"request": "Do it"}),
            ]
        )

    calls = [create_call() for _ in range(random.choice([0, 0, 0, 1, 2, 3]))]
    return ScriptedReply(
        random.choice(["", "One two", "One two three"]),
        tool_calls=calls,
        status_code=401 if random.random() < 0.15 else 200,
        token_interval_seconds=0.005,
    )


class RandomUser:
    def __init__(self, random, server, team, socket, letters):
        self.random, self.server, self.socket, self.letters = random, server, socket, letters
        self.user = team.user
        self.agents = list(team.agents.values())
        self.acknowledged_turn_ids = set()

    async def list_messages(self):
        messages = []
        for agent in self.agents:
            page = {"nextCursor": ""}
            while page["nextCursor"] is not None:
                path = f"/agents/{agent['id']}/messages"
                page = await self.user.get_json(path, limit=200, cursor=page["nextCursor"])
                messages += page["items"]
        return messages

    async def send_message(self):
        acknowledgement = await self.socket.send_message(self.random.choice(self.agents), "Go on")
        self.acknowledged_turn_ids.add(acknowledgement["turnId"])

    async def stop_turn(self):
        agent = await self.user.get_json(f"/agents/{self.random.choice(self.agents)['id']}")
        if agent["activeTurnId"]:
            await self.socket.emit_event("message:cancel", {"turnId": agent["activeTurnId"]})

    async def retry_turn(self):
        if failures := [
            item for item in await self.list_messages() if item["role"] == "agent" and item["error"]
        ]:
            await self._post_action(f"/turns/{self.random.choice(failures)['turnId']}/retry")

    async def decide_approval(self):
        if approvals := [
            item for item in await self.user.list_items("/approvals") if item["state"] == "pending"
        ]:
            decision = self.random.choice(["approve", "approve", "reject"])
            await self._post_action(f"/approvals/{self.random.choice(approvals)['id']}/{decision}")

    async def cancel_job(self):
        if jobs := await self.user.list_items("/jobs"):
            await self._post_action(f"/jobs/{jobs[0]['id']}/cancel")

    async def change_letter_service(self):
        self.letters.send_error = self.random.choice([None, TimeoutError()])
        self.random.choice([self.letters.preview_event.set, self.letters.preview_event.clear])()

    async def restart_server(self):
        await self.server.restart()
        self.socket = await self.user.connect_socket()

    async def _post_action(self, path):
        """Post twice, as a double tap does."""
        for response in await asyncio.gather(self.user.post(path), self.user.post(path)):
            assert response.status_code < 500, response.text

    async def run_action(self):
        weights = {
            self.send_message: 8,
            self.stop_turn: 4,
            self.retry_turn: 3,
            self.decide_approval: 4,
            self.cancel_job: 2,
            self.change_letter_service: 2,
            self.restart_server: 1,
        }
        (action,) = self.random.choices(list(weights), list(weights.values()))
        await action()
        await asyncio.sleep(self.random.uniform(0, 0.03))


@pytest.mark.parametrize("seed", range(4))
async def test_history_stays_valid_and_nothing_is_lost_or_repeated(
    server, settings, team, user, socket, model, letters, wait_until_idle, seed
):
    settings.llm_context_tokens = 8_000 if seed % 2 else 32_000
    model_random = Random(seed)
    model.create_default_reply = lambda body: create_random_reply(model_random)
    await team.update_agent("Bob", requiresConfirmation=False)
    random_user = RandomUser(Random(seed), server, team, socket, letters)

    for _ in range(ACTION_COUNT):
        await random_user.run_action()
    letters.preview_event.set()
    await wait_until_idle()

    for request in model.requests:
        assert_valid_history(request["messages"])
    messages = await random_user.list_messages()
    assert random_user.acknowledged_turn_ids <= {
        item["turnId"] for item in messages if item["role"] == "agent"
    }
    assert [item for item in messages if item["status"] == "streaming"] == []
    assert [item for item in messages if item["error"] and item["error"]["code"] == "internal_error"] == []
    effects = [letter["body"] for letter in letters.sent_letters]
    effects += [task["title"] for task in await user.list_items("/tasks", limit=200)]
    assert [effect for effect, count in Counter(effects).items() if count > 1] == []
