"""Records a turn's token use without a transaction of its own."""

from collections.abc import Callable
from dataclasses import dataclass, field
from typing import Concatenate

from deskmates.core.database import DatabaseSession, Parameters, ResultT
from deskmates.turns.models import Turn
from deskmates.usage.service import RequestUsage, record_usage
from deskmates.users.attempts import Attempt


@dataclass(frozen=True)
class MeteredAttempt(Attempt[Turn]):
    """Writes `pending_usage` in its next transaction, which stores the step or ends the turn."""

    pending_usage: list[RequestUsage] = field(default_factory=list)

    async def run_transaction(
        self,
        function: Callable[Concatenate[DatabaseSession, Turn, Parameters], ResultT],
        /,
        *args: Parameters.args,
        **kwargs: Parameters.kwargs,
    ) -> ResultT:
        def run_with_usage(session: DatabaseSession, turn: Turn) -> ResultT:
            # A tool that fails rolls its transaction back, and the usage stays pending for the next one.
            result = function(session, turn, *args, **kwargs)
            session.flush()
            while self.pending_usage:
                record_usage(session, self.pending_usage.pop())
            return result

        return await super().run_transaction(run_with_usage)
