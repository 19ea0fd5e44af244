"""Coalescing of streamed text into `message:delta` events."""

import asyncio
import time
from uuid import uuid4

from deskmates.core.events import EventQueue
from deskmates.core.signals import Signal
from deskmates.turns.models import Turn
from deskmates.turns.schemas import MessageDeltaEvent, MessageSnapshotEvent

COALESCING_INTERVAL_SECONDS = 0.1

# The key is the user's id.
DEVICE_CONNECTED = Signal("device_connected")


class DeltaStream:
    """The text of one model reply. The first fragment is sent at once and later ones in batches."""

    def __init__(self, events: EventQueue, turn: Turn) -> None:
        self.message_id = uuid4()
        self._events = events
        self._user_id = turn.user_id
        self._agent_id = turn.agent_id
        self._fragments: list[str] = []
        self._sent_fragment_count = 0
        self._sequence = 0
        self._next_flush_time = 0.0
        self._timer: asyncio.TimerHandle | None = None

    def get_text(self) -> str:
        return "".join(self._fragments)

    def append_text(self, text: str) -> None:
        self._fragments.append(text)
        if self._sequence == 0:
            self.flush()
        elif self._timer is None:
            delay_seconds = max(self._next_flush_time - time.monotonic(), 0)
            self._timer = asyncio.get_running_loop().call_later(delay_seconds, self.flush)

    def flush(self) -> None:
        if self._timer is not None:
            self._timer.cancel()
            self._timer = None
        if text := "".join(self._fragments[self._sent_fragment_count :]):
            event = MessageDeltaEvent(
                agent_id=self._agent_id, message_id=self.message_id, sequence=self._sequence, text=text
            )
            self._events.publish_event(self._user_id, event)
            self._sent_fragment_count = len(self._fragments)
            self._sequence += 1
            self._next_flush_time = time.monotonic() + COALESCING_INTERVAL_SECONDS

    def publish_snapshot(self) -> None:
        if text := "".join(self._fragments[: self._sent_fragment_count]):
            event = MessageSnapshotEvent(
                agent_id=self._agent_id, message_id=self.message_id, next_sequence=self._sequence, text=text
            )
            self._events.publish_event(self._user_id, event)
