"""Several agents of one user, each answered from its own queue of replies."""

import asyncio
import re
from collections import defaultdict, deque

from dev.model_server import ScriptedReply, call_tool
from tests.support.waiting import wait_until


def hand_off(agent_name, mode="sync", request="Do it"):
    return call_tool("create_handoff", agent_name=agent_name, request=request, mode=mode)


class Team:
    def __init__(self, user, model):
        self.user = user
        self.agents = {}
        self.requests = defaultdict(list)
        self._replies = defaultdict(deque)
        model.create_default_reply = self._create_reply

    def _create_reply(self, body):
        name = re.match(r"You are (\w+)", body["messages"][0]["content"])[1]
        self.requests[name].append(body["messages"])
        return self._replies[name].popleft() if self._replies[name] else ScriptedReply(f"{name} is done")

    async def add_agent(self, name, **fields):
        self.agents[name] = await self.user.create_agent(name, **fields)

    async def update_agent(self, name, **fields):
        await self.user.patch(f"/agents/{self.agents[name]['id']}", fields)

    def queue_replies(self, name, *replies):
        self._replies[name].extend(replies)

    def queue_paused_reply(self, name, text="Late result", tool_calls=()):
        """Queue a reply that starts once the returned event is set."""
        resume_event = asyncio.Event()
        reply = ScriptedReply(text, tool_calls=tool_calls, before_token=lambda _index: resume_event.wait())
        self.queue_replies(name, reply)
        return resume_event

    async def wait_for_request_count(self, name, expected_count):
        await wait_until(lambda: len(self.requests[name]) >= expected_count)

    def get_latest_input(self, name):
        return self.requests[name][-1][-1]["content"]

    async def list_messages(self, name):
        return await self.user.list_messages(self.agents[name])

    async def list_error_codes(self, name):
        return [message["error"]["code"] for message in await self.list_messages(name) if message["error"]]

    async def list_posted_results(self, name):
        return [
            message
            for message in await self.list_messages(name)
            if any(card.get("relation") == "responder" for card in message["cards"])
        ]
