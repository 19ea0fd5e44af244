"""One attempt at a turn: stream the model, run its tool calls and repeat."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from functools import partial
from typing import Literal

from deskmates.core.background import defer_cancellation
from deskmates.core.database import DatabaseSession
from deskmates.core.errors import DeskmatesError
from deskmates.core.resources import Resources
from deskmates.llm.errors import ModelError, ModelUnavailableError
from deskmates.llm.types import ModelReply
from deskmates.tools.types import Tool
from deskmates.turns.context import ContextProvider, load_thread_context
from deskmates.turns.deltas import DeltaStream
from deskmates.turns.extensions import FallbackResponder
from deskmates.turns.lifecycle import end_turn
from deskmates.turns.message_attachments import AttachmentReader
from deskmates.turns.metered_attempt import MeteredAttempt
from deskmates.turns.model_access import ModelAccess
from deskmates.turns.model_requests import ModelRequester
from deskmates.turns.models import Turn
from deskmates.turns.summaries import ThreadSummarizer
from deskmates.turns.tool_calls import ToolCallExecutor
from deskmates.turns.transcript import append_turn_message

MAX_STEP_COUNT = 12


class StepLimitReachedError(DeskmatesError):
    code = "step_limit_reached"


@dataclass(frozen=True)
class TurnDependencies:
    resources: Resources
    model_access: ModelAccess
    summarizer: ThreadSummarizer
    tools: Mapping[str, Tool]
    context_providers: Sequence[ContextProvider]
    attachment_reader: AttachmentReader
    fallback_responders: Sequence[FallbackResponder]


class TurnLoop:
    def __init__(self, dependencies: TurnDependencies, turn: Turn) -> None:
        self._dependencies = dependencies
        self.turn = turn
        self._attempt = MeteredAttempt(turn, dependencies.resources.database)
        self._executor = ToolCallExecutor(self._attempt, dependencies.tools)
        load_context = partial(
            load_thread_context,
            tools=dependencies.tools.values(),
            context_providers=dependencies.context_providers,
        )
        self._requester = ModelRequester(
            self._attempt, dependencies.model_access, load_context, dependencies.attachment_reader
        )
        self.stream = DeltaStream(dependencies.resources.events, turn)

    def preload_inputs(self, session: DatabaseSession) -> None:
        """Save the first step's query, unless an approved call will change the thread before that step."""
        if self.turn.origin != "approval":
            self._requester.preload_inputs(session)

    async def run_steps(self) -> None:
        if self.turn.origin == "approval" and self.turn.source_id:
            await self._executor.execute_approved_call(self.turn.source_id)
        try:
            await self._run_model_steps()
        except ModelError:
            if not await self._attempt.run_transaction(self._end_with_fallback_reply):
                raise
        finally:
            if self._requester.summary_request:
                self._dependencies.summarizer.start_summary(self._requester.summary_request)

    async def abort_turn(self, outcome: Literal["cancelled"] | DeskmatesError) -> None:
        """End the turn early, keeping the text that was streamed so far."""
        await self._attempt.run_transaction(
            end_turn, outcome, self.stream.get_text(), id=self.stream.message_id
        )

    def _end_with_fallback_reply(self, session: DatabaseSession, turn: Turn) -> bool:
        for create_reply in self._dependencies.fallback_responders:
            if reply := create_reply(session, turn):
                end_turn(session, turn, "done", reply.text, id=self.stream.message_id, cards=reply.cards)
                return True
        return False

    async def _run_model_steps(self) -> None:
        for step_index in range(MAX_STEP_COUNT):
            reply = await self._requester.request_reply(self.stream)
            if not reply.tool_calls:
                if step_index == 0 and self.turn.origin == "user" and not reply.text.strip():
                    raise ModelUnavailableError("The model's reply has no text and no tool call")
                await self._attempt.run_transaction(
                    end_turn,
                    "done",
                    reply.text,
                    id=self.stream.message_id,
                    provider_data=reply.provider_data,
                )
                return
            await self._run_tool_step(reply)
            if self._executor.has_requested_approval:
                await self._attempt.run_transaction(end_turn, "done")
                return
        raise StepLimitReachedError(f"The turn reached MAX_STEP_COUNT={MAX_STEP_COUNT}")

    async def _run_tool_step(self, reply: ModelReply) -> None:
        step_id = self.stream.message_id
        step_values = {"step_id": step_id, "provider_data": reply.provider_data}
        self.stream = DeltaStream(self._dependencies.resources.events, self.turn)
        if reply.text:
            await defer_cancellation(
                self._attempt.run_transaction(
                    append_turn_message, "agent", reply.text, id=step_id, **step_values
                )
            )
        for call in reply.tool_calls:
            await self._executor.execute_call(call, **step_values)
