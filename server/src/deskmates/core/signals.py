"""Wake-up messages between the parts of the server.

A signal only makes work prompt. Its cause is a stored row, which a periodic task finds if the signal is lost.
"""

from collections import defaultdict
from collections.abc import Callable
from dataclasses import dataclass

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
