"""Runs each thread's queued turns, one at a time and in order."""

import asyncio
from collections.abc import Awaitable, Callable
from uuid import UUID

from deskmates.core.background import PeriodicTask, TaskSet, defer_cancellation
from deskmates.core.database import DatabaseSession
from deskmates.core.errors import convert_exception
from deskmates.core.leases import LEASE_RENEWAL_INTERVAL_SECONDS, LeaseLostError
from deskmates.messages.models import Message
from deskmates.turns.approvals import expire_approvals
from deskmates.turns.deltas import DEVICE_CONNECTED
from deskmates.turns.lifecycle import (
    TURN_CANCELLED,
    TURN_QUEUED,
    claim_after_enqueue,
    claim_next_turn,
    list_agents_with_queued_turns,
    list_turns_to_cancel,
    recover_turn,
)
from deskmates.turns.loop import TurnDependencies, TurnLoop
from deskmates.turns.models import Turn
from deskmates.turns.schemas import MessageSendRequest
from deskmates.turns.service import send_user_message
from deskmates.turns.tool_calls import TurnStoppedError
from deskmates.users.attempts import Attempt
from deskmates.users.lease_holder import LeaseHolder

POLL_INTERVAL_SECONDS = 2
APPROVAL_EXPIRY_INTERVAL_SECONDS = 60

TurnClaimer = Callable[[], Awaitable[TurnLoop | None]]


class TurnRunner:
    def __init__(self, dependencies: TurnDependencies) -> None:
        self._dependencies = dependencies
        self._database = dependencies.resources.database
        self._tasks = TaskSet()
        self._user_id_by_loop: dict[TurnLoop, str] = {}
        self._leases = LeaseHolder(self._database, Turn, recover_turn)
        self.periodic_tasks = [
            PeriodicTask(self._leases.maintain_leases, LEASE_RENEWAL_INTERVAL_SECONDS),
            PeriodicTask(self._poll_turns, POLL_INTERVAL_SECONDS),
            PeriodicTask(
                lambda: self._database.run_transaction(expire_approvals), APPROVAL_EXPIRY_INTERVAL_SECONDS
            ),
        ]

    async def __aenter__(self) -> None:
        await self._leases.recover_after_restart()
        signals = self._dependencies.resources.signals
        signals.add_listener(TURN_QUEUED, lambda agent_id: self._start_next_turn(UUID(agent_id)))
        signals.add_listener(TURN_CANCELLED, self._leases.cancel_task)
        signals.add_listener(DEVICE_CONNECTED, self._publish_snapshots)

    async def __aexit__(self, *_exception_info: object) -> None:
        await self._leases.stop_work(
            self._tasks, self._dependencies.resources.settings.shutdown_grace_seconds
        )

    async def send_message(self, user_id: UUID, request: MessageSendRequest) -> Message:
        """Store the user's message. If the thread is idle, the same transaction starts its turn."""
        if self._tasks.is_draining:
            return (await self._database.run_transaction(send_user_message, user_id, request)).message
        transaction = asyncio.create_task(
            self._database.run_transaction(self._store_and_claim, user_id, request)
        )

        async def get_claimed_loop() -> TurnLoop | None:
            # The sender gets the transaction's error.
            await asyncio.wait([transaction])
            return None if transaction.exception() else transaction.result()[1]

        self._tasks.start_task(self._run_claimed_turn(get_claimed_loop))
        message, _ = await asyncio.shield(transaction)
        return message

    def _store_and_claim(
        self, session: DatabaseSession, user_id: UUID, request: MessageSendRequest
    ) -> tuple[Message, TurnLoop | None]:
        stored = send_user_message(session, user_id, request)
        turn = claim_after_enqueue(session, stored.turn) if stored.turn.state == "queued" else None
        return stored.message, self._create_loop(session, turn) if turn else None

    def _claim_next_turn(self, session: DatabaseSession, agent_id: UUID) -> TurnLoop | None:
        turn = claim_next_turn(session, agent_id)
        return self._create_loop(session, turn) if turn else None

    def _create_loop(self, session: DatabaseSession, turn: Turn) -> TurnLoop:
        loop = TurnLoop(self._dependencies, turn)
        loop.preload_inputs(session)
        return loop

    async def _poll_turns(self) -> None:
        """Find the work whose signal was lost or was sent before this process started."""
        for agent_id in await self._database.run_query(list_agents_with_queued_turns):
            self._start_next_turn(agent_id)
        for turn_id in await self._database.run_query(list_turns_to_cancel):
            self._leases.cancel_task(turn_id)

    def _publish_snapshots(self, connected_user_id: str) -> None:
        for loop, user_id in self._user_id_by_loop.items():
            if user_id == connected_user_id:
                loop.stream.publish_snapshot()

    def _start_next_turn(self, agent_id: UUID) -> None:
        self._tasks.start_task(
            self._run_claimed_turn(lambda: self._database.run_transaction(self._claim_next_turn, agent_id))
        )

    async def _wait_for_claim(self, claim_turn: TurnClaimer) -> TurnLoop | None:
        claim = asyncio.ensure_future(claim_turn())
        try:
            return await asyncio.shield(claim)
        except asyncio.CancelledError:
            # Without this, a turn claimed during shutdown would block its thread until the lease expires.
            if loop := await claim:
                await Attempt(loop.turn, self._database).run_transaction(recover_turn)
            raise

    async def _run_claimed_turn(self, claim_turn: TurnClaimer) -> None:
        loop = await self._wait_for_claim(claim_turn)
        if loop is None:
            return
        self._user_id_by_loop[loop] = str(loop.turn.user_id)
        with self._leases.hold_lease(loop.turn):
            try:
                await loop.run_steps()
            except asyncio.CancelledError:
                # At shutdown the turn is left to recovery; otherwise the user stopped it.
                if self._tasks.is_closed:
                    raise
                await loop.abort_turn("cancelled")
            except TurnStoppedError:
                await defer_cancellation(loop.abort_turn("cancelled"))
            except LeaseLostError:
                raise
            except Exception as exception:
                await defer_cancellation(loop.abort_turn(convert_exception(exception)))
            finally:
                del self._user_id_by_loop[loop]
