"""Background work on the event loop."""

import asyncio
from collections.abc import Awaitable, Callable, Coroutine
from dataclasses import dataclass
from typing import Any

import structlog

from deskmates.core.signals import Signal

logger = structlog.get_logger()


@dataclass(frozen=True)
class PeriodicTask:
    """Runs at start-up, every `interval_seconds` and on `wake_signal`, never concurrently with itself."""

    run: Callable[[], Awaitable[object]]
    interval_seconds: float
    wake_signal: Signal | None = None


class TaskSet:
    """Keeps references to asyncio tasks, logs their exceptions and cancels them at shutdown."""

    def __init__(self) -> None:
        self._tasks: set[asyncio.Task[Any]] = set()
        self.is_draining = False
        self.is_closed = False

    def start_task(self, coroutine: Coroutine[Any, Any, object]) -> None:
        if self.is_draining:
            coroutine.close()
            return
        task = asyncio.create_task(coroutine)
        self._tasks.add(task)
        task.add_done_callback(self._remove_task)

    async def close(self, grace_seconds: float = 0) -> None:
        """Start no more tasks, and cancel those that still run after `grace_seconds`."""
        self.is_draining = True
        if self._tasks and grace_seconds:
            await asyncio.wait(self._tasks, timeout=grace_seconds)
        self.is_closed = True
        for task in self._tasks:
            task.cancel()
        await asyncio.gather(*self._tasks, return_exceptions=True)

    def _remove_task(self, task: asyncio.Task[Any]) -> None:
        self._tasks.discard(task)
        if not task.cancelled() and (exception := task.exception()):
            logger.error("background_task_failed", exc_info=exception)


async def defer_cancellation(coroutine: Coroutine[Any, Any, object]) -> None:
    """Run `coroutine` to its end; a cancellation of the caller takes effect afterwards."""
    task = asyncio.create_task(coroutine)
    try:
        await asyncio.shield(task)
    except asyncio.CancelledError:
        await task
        raise
