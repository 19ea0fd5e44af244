"""Drives the periodic tasks. Due times live in the database, so the scheduler itself stores nothing."""

import asyncio
from collections.abc import Sequence
from datetime import UTC

from apscheduler.schedulers.asyncio import AsyncIOScheduler

from deskmates.core.background import PeriodicTask, TaskSet
from deskmates.core.signals import SignalBus


class _SerialRunner:
    """Runs one periodic task at a time. Triggers that arrive during a run cause one more run."""

    def __init__(self, periodic_task: PeriodicTask, tasks: TaskSet) -> None:
        self.periodic_task = periodic_task
        self._tasks = tasks
        self._lock = asyncio.Lock()
        self._is_run_pending = False

    def request_run(self, _signal_key: str = "") -> None:
        if not self._is_run_pending:
            self._is_run_pending = True
            self._tasks.start_task(self.run_task())

    async def handle_interval(self) -> None:
        # A coroutine, because APScheduler would call a plain function from another thread.
        self.request_run()

    async def run_task(self) -> None:
        async with self._lock:
            self._is_run_pending = False
            await self.periodic_task.run()


class Scheduler:
    def __init__(self, periodic_tasks: Sequence[PeriodicTask], signals: SignalBus) -> None:
        self._signals = signals
        self._tasks = TaskSet()
        self._runners = [_SerialRunner(periodic_task, self._tasks) for periodic_task in periodic_tasks]
        self._scheduler = AsyncIOScheduler(timezone=UTC, job_defaults={"misfire_grace_time": None})

    async def __aenter__(self) -> None:
        for runner in self._runners:
            self._scheduler.add_job(
                runner.handle_interval, "interval", seconds=runner.periodic_task.interval_seconds
            )
            if runner.periodic_task.wake_signal:
                self._signals.add_listener(runner.periodic_task.wake_signal, runner.request_run)
            runner.request_run()
        self._scheduler.start()

    async def __aexit__(self, *_exception_info: object) -> None:
        self._scheduler.shutdown(wait=False)
        await self._tasks.close()

    async def run_all_tasks(self) -> None:
        """Run every periodic task now and wait for it."""
        for runner in self._runners:
            await runner.run_task()
