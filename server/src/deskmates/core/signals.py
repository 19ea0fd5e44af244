"""Wake-up messages between the parts of the server.

A signal only makes work prompt. Its cause is a stored row, which a periodic task finds if the signal is lost.
"""

from collections import defaultdict
from collections.abc import Callable
from typing import NewType

Signal = NewType("Signal", str)
SignalListener = Callable[[str], None]


class SignalBus:
    """Calls listeners on the event loop with a key, usually a record's id."""

    def __init__(self) -> None:
        self._listeners: defaultdict[Signal, list[SignalListener]] = defaultdict(list)

    def add_listener(self, signal: Signal, listener: SignalListener) -> None:
        self._listeners[signal].append(listener)

    def remove_listener(self, signal: Signal, listener: SignalListener) -> None:
        self._listeners[signal].remove(listener)

    def send_signal(self, signal: Signal, key: str) -> None:
        for listener in tuple(self._listeners[signal]):
            listener(key)
