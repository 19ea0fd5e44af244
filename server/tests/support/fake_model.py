import asyncio
from collections import deque

from dev.model_server import ScriptedReply


class FakeModel:
    """Answers with the queued replies, then with `create_default_reply(body)`."""

    def __init__(self):
        self.base_url = None
        # Bodies in the chat completions form, and every request as it was sent.
        self.requests = []
        self.wire_requests = []
        self.create_default_reply = lambda body: ScriptedReply("OK")
        self._replies = deque()

    def queue_replies(self, *replies):
        self._replies.extend(ScriptedReply(reply) if isinstance(reply, str) else reply for reply in replies)

    def queue_paused_reply(self, text, *, token_index):
        """Queue a reply that stops before `token_index` until the returned event is set."""
        resume_event = asyncio.Event()

        async def wait_for_resume(index):
            if index == token_index:
                await resume_event.wait()

        self.queue_replies(ScriptedReply(text, before_token=wait_for_resume))
        return resume_event

    def create_reply(self, body):
        self.requests.append(body)
        return self._replies.popleft() if self._replies else self.create_default_reply(body)

    def get_latest_messages(self):
        return self.requests[-1]["messages"]
