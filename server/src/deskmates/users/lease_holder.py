"""The leased rows that this process is working on."""

import asyncio
from collections.abc import Callable, Iterator
from contextlib import contextmanager, suppress
from typing import Any, Generic
from uuid import UUID

from deskmates.core.background import TaskSet
from deskmates.core.database import Database, DatabaseSession
from deskmates.core.leases import LeasedT, LeaseLostError, list_abandoned_records, renew_leases
from deskmates.users.attempts import Attempt
from deskmates.users.records import get_leased_record


class LeaseHolder(Generic[LeasedT]):
    """Renews this process's leases on rows of `model`, and passes abandoned rows to `recover_record`."""

    def __init__(
        self,
        database: Database,
        model: type[LeasedT],
        recover_record: Callable[[DatabaseSession, LeasedT], None],
    ) -> None:
        self._database = database
        self._model = model
        self._recover_record = recover_record
        self._record_id_by_task: dict[asyncio.Task[Any], UUID] = {}
        self._interrupted_records: list[LeasedT] = []

    @contextmanager
    def hold_lease(self, record: LeasedT) -> Iterator[None]:
        """Renew the lease of `record` while the current task is inside this block."""
        task = asyncio.current_task()
        assert task is not None
        self._record_id_by_task[task] = record.id
        try:
            with suppress(LeaseLostError):
                yield
        except BaseException:
            self._interrupted_records.append(record)
            raise
        finally:
            del self._record_id_by_task[task]

    def cancel_task(self, record_id: UUID | str) -> None:
        """Cancel the task that works on the row, if it runs in this process."""
        cancelled_id = UUID(str(record_id))
        for task, held_id in self._record_id_by_task.items():
            if held_id == cancelled_id and not task.cancelling():
                task.cancel()

    async def maintain_leases(self) -> None:
        if record_id_by_task := dict(self._record_id_by_task):
            held_ids = set(record_id_by_task.values())
            renewed_ids = await self._database.run_transaction(renew_leases, self._model, held_ids)
            for task, record_id in record_id_by_task.items():
                if record_id not in renewed_ids:
                    task.cancel()
        await self._recover_interrupted_records()
        await self._recover_abandoned_records(include_unexpired=False)

    async def stop_work(self, tasks: TaskSet, grace_seconds: float) -> None:
        """Give `tasks` time to finish, then release the rows of the rest without waiting for expiry."""
        await tasks.close(grace_seconds)
        await self._recover_interrupted_records()

    async def recover_after_restart(self) -> None:
        """One process owns a SQLite file, so there every lease found at start-up is abandoned."""
        await self._recover_abandoned_records(include_unexpired=self._database.engine.name == "sqlite")

    async def _recover_interrupted_records(self) -> None:
        while self._interrupted_records:
            attempt = Attempt(self._interrupted_records.pop(), self._database)
            with suppress(LeaseLostError):
                await attempt.run_transaction(self._recover_record)

    async def _recover_abandoned_records(self, *, include_unexpired: bool) -> None:
        records = await self._database.run_query(
            list_abandoned_records, self._model, include_unexpired=include_unexpired
        )
        for record in records:
            with suppress(LeaseLostError):
                await self._database.run_transaction(self._recover_unless_renewed, record)

    def _recover_unless_renewed(self, session: DatabaseSession, abandoned_record: LeasedT) -> None:
        record = get_leased_record(session, abandoned_record)
        if record.lease_expires_at == abandoned_record.lease_expires_at:
            self._recover_record(session, record)
