"""The only path from async code to the database."""

import asyncio
from collections import defaultdict
from collections.abc import Callable, Mapping, Sequence
from concurrent.futures import ThreadPoolExecutor
from datetime import datetime
from typing import Any, Concatenate, ParamSpec, TypeVar
from uuid import UUID

from sqlalchemy import Engine
from sqlmodel import Session

from deskmates.core.clock import Clock
from deskmates.core.engine import (
    READER_THREAD_COUNT,
    create_database_engine,
    create_snapshot_engine,
    get_writer_thread_count,
)
from deskmates.core.events import EventQueue, SocketEvent
from deskmates.core.hooks import Hook
from deskmates.core.settings import Settings
from deskmates.core.signals import Signal, SignalBus

Parameters = ParamSpec("Parameters")
ResultT = TypeVar("ResultT")


class DatabaseSession(Session):
    """One transaction, with its time and the events and signals that follow its commit."""

    def __init__(
        self,
        engine: Engine,
        *,
        settings: Settings,
        current_time: datetime,
        hooks: Mapping[type, Sequence[Hook[Any]]],
    ) -> None:
        super().__init__(engine, expire_on_commit=False)
        self.settings = settings
        self.current_time = current_time
        self.is_read_only: bool = engine.get_execution_options().get("is_read_only", False)
        self.pending_events: dict[object, tuple[UUID, SocketEvent]] = {}
        self.pending_signals: dict[tuple[Signal, str], None] = {}
        self._hooks = hooks

    def publish_event(self, user_id: UUID, event: SocketEvent) -> None:
        """Send `event` to the user's devices after the commit."""
        self.pending_events[id(event)] = (user_id, event)

    def publish_latest_event(self, user_id: UUID, event: SocketEvent) -> None:
        """Like `publish_event`, but replace this transaction's earlier event of the same name."""
        key = (user_id, event.event_name)
        self.pending_events.pop(key, None)
        self.pending_events[key] = (user_id, event)

    def send_signal(self, signal: Signal, key: UUID | str = "") -> None:
        """Send `signal` after the commit, once for each distinct `key`."""
        self.pending_signals[signal, str(key)] = None

    def discard_signal(self, signal: Signal, key: UUID | str = "") -> None:
        """Undo `send_signal`, when this transaction has itself done the work that `signal` requests."""
        self.pending_signals.pop((signal, str(key)), None)

    def run_hooks(self, change: object) -> None:
        """Run the hooks registered for the type of `change`, inside this transaction."""
        for hook in self._hooks.get(type(change), ()):
            hook.handler(self, change)


class Database:
    """Runs synchronous service functions off the event loop. On SQLite one thread makes all writes."""

    def __init__(self, settings: Settings, clock: Clock, events: EventQueue, signals: SignalBus) -> None:
        self.engine = create_database_engine(settings)
        self._read_engine = create_snapshot_engine(self.engine)
        self._settings = settings
        self._clock = clock
        self._events = events
        self._signals = signals
        self._hooks: defaultdict[type, list[Hook[Any]]] = defaultdict(list)
        self._writer = ThreadPoolExecutor(get_writer_thread_count(settings), "database-writer")
        self._readers = ThreadPoolExecutor(READER_THREAD_COUNT, "database-reader")

    def register_hook(self, hook: Hook[Any]) -> None:
        self._hooks[hook.change_type].append(hook)

    async def run_transaction(
        self,
        function: Callable[Concatenate[DatabaseSession, Parameters], ResultT],
        /,
        *args: Parameters.args,
        **kwargs: Parameters.kwargs,
    ) -> ResultT:
        """Call `function` and commit, or roll back if it raises."""
        loop = asyncio.get_running_loop()

        def commit_transaction() -> ResultT:
            with self._open_session(self.engine) as session:
                result = function(session, *args, **kwargs)
                session.commit()
            # Scheduled from this thread, so that cancelling the caller cannot drop committed events.
            loop.call_soon_threadsafe(self._dispatch_pending, session)
            return result

        return await loop.run_in_executor(self._writer, commit_transaction)

    async def run_query(
        self,
        function: Callable[Concatenate[DatabaseSession, Parameters], ResultT],
        /,
        *args: Parameters.args,
        **kwargs: Parameters.kwargs,
    ) -> ResultT:
        """Call `function` on a consistent snapshot. Nothing is committed."""

        def read_snapshot() -> ResultT:
            with self._open_session(self._read_engine) as session:
                return function(session, *args, **kwargs)

        return await asyncio.get_running_loop().run_in_executor(self._readers, read_snapshot)

    def close(self) -> None:
        self._writer.shutdown()
        self._readers.shutdown()
        self.engine.dispose()

    def _open_session(self, engine: Engine) -> DatabaseSession:
        return DatabaseSession(
            engine, settings=self._settings, current_time=self._clock.get_current_time(), hooks=self._hooks
        )

    def _dispatch_pending(self, session: DatabaseSession) -> None:
        for user_id, event in session.pending_events.values():
            self._events.publish_event(user_id, event)
        for signal, key in session.pending_signals:
            self._signals.send_signal(signal, key)
