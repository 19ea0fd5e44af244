"""Wake-up messages between the parts of the server.

A signal only makes work prompt. Its cause is a stored row, which a periodic task finds if the signal is lost.
"""

import asyncio
from collections import defaultdict
from collections.abc import Awaitable, Callable
from contextlib import suppress
from dataclasses import dataclass

POLL_INTERVAL_SECONDS = 1

SignalListener = Callable[[str], None]


@dataclass(frozen=True)
class Signal:
    name: str
    # A local signal reaches only the process that sends it.
    is_local: bool = False


class SignalBus:
    """Calls listeners on the event loop with a key, usually a record's id."""

    def __init__(self) -> None:
        self._listeners: defaultdict[Signal, list[SignalListener]] = defaultdict(list)

    async def __aenter__(self) -> None:
        """Connect to the other processes, if there are any."""

    async def __aexit__(self, *_exception_info: object) -> None:
        """Disconnect from the other processes."""

    def add_listener(self, signal: Signal, listener: SignalListener) -> None:
        self._listeners[signal].append(listener)

    def remove_listener(self, signal: Signal, listener: SignalListener) -> None:
        self._listeners[signal].remove(listener)

    def send_signal(self, signal: Signal, key: str) -> None:
        for listener in tuple(self._listeners[signal]):
            listener(key)

    async def wait_until(self, signal: Signal, key: object, is_met: Callable[[], Awaitable[bool]]) -> None:
        """Poll `is_met` until it returns True. `signal` with `key` starts the next poll at once."""
        wake_event = asyncio.Event()

        def handle_signal(received_key: str) -> None:
            if received_key == str(key):
                wake_event.set()

        self.add_listener(signal, handle_signal)
        try:
            while not await is_met():
                with suppress(TimeoutError):
                    async with asyncio.timeout(POLL_INTERVAL_SECONDS):
                        await wake_event.wait()
                wake_event.clear()
        finally:
            self.remove_listener(signal, handle_signal)
