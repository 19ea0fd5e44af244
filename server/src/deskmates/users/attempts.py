"""Database access that is valid only while a lease is held."""

from collections.abc import Callable
from dataclasses import dataclass
from typing import Concatenate, Generic

from deskmates.core.database import Database, DatabaseSession, Parameters, ResultT
from deskmates.core.leases import LeasedT
from deskmates.users.records import get_leased_record


@dataclass(frozen=True)
class Attempt(Generic[LeasedT]):
    """One attempt at a turn or a job. `record` is the row as it was when claimed.

    Each method passes the current row to `function`, or raises `LeaseLostError` if the attempt has ended.
    """

    record: LeasedT
    database: Database

    async def run_transaction(
        self,
        function: Callable[Concatenate[DatabaseSession, LeasedT, Parameters], ResultT],
        /,
        *args: Parameters.args,
        **kwargs: Parameters.kwargs,
    ) -> ResultT:
        return await self.database.run_transaction(
            lambda session: function(session, get_leased_record(session, self.record), *args, **kwargs)
        )

    async def run_query(
        self,
        function: Callable[Concatenate[DatabaseSession, LeasedT, Parameters], ResultT],
        /,
        *args: Parameters.args,
        **kwargs: Parameters.kwargs,
    ) -> ResultT:
        return await self.database.run_query(
            lambda session: function(session, get_leased_record(session, self.record), *args, **kwargs)
        )
