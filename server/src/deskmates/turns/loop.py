"""One attempt at a turn: stream the model, run its tool calls and repeat."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from typing import Literal

from deskmates.agents.service import get_active_agent
from deskmates.core.background import defer_cancellation
from deskmates.core.database import DatabaseSession
from deskmates.core.errors import DeskmatesError
from deskmates.core.resources import Resources
from deskmates.llm.errors import ModelError, ModelUnavailableError
from deskmates.llm.types import ModelConfig, ModelReply, ModelRequest
from deskmates.tools.types import Tool
from deskmates.turns.context import ContextProvider, build_model_request
from deskmates.turns.deltas import DeltaStream
from deskmates.turns.extensions import FallbackResponder, ImageLoader
from deskmates.turns.lifecycle import end_turn
from deskmates.turns.model_access import ModelAccess
from deskmates.turns.models import Turn
from deskmates.turns.tool_calls import ToolCallExecutor
from deskmates.turns.transcript import append_turn_message
from deskmates.users.attempts import Attempt

MAX_STEP_COUNT = 12


class StepLimitReachedError(DeskmatesError):
    code = "step_limit_reached"


@dataclass(frozen=True)
class TurnDependencies:
    resources: Resources
    model_access: ModelAccess
    tools: Mapping[str, Tool]
    context_providers: Sequence[ContextProvider]
    image_loaders: Sequence[ImageLoader]
    fallback_responders: Sequence[FallbackResponder]


class TurnLoop:
    def __init__(self, dependencies: TurnDependencies, turn: Turn) -> None:
        self._dependencies = dependencies
        self._turn = turn
        self._attempt = Attempt(turn, dependencies.resources.database)
        self._executor = ToolCallExecutor(self._attempt, dependencies.tools)
        self._stream = DeltaStream(dependencies.resources.events, turn)

    async def run_steps(self) -> None:
        if self._turn.origin == "approval" and self._turn.source_id:
            await self._executor.execute_approved_call(self._turn.source_id)
        try:
            await self._run_model_steps()
        except ModelError:
            if not await self._attempt.run_transaction(self._end_with_fallback_reply):
                raise

    def _end_with_fallback_reply(self, session: DatabaseSession, turn: Turn) -> bool:
        for create_reply in self._dependencies.fallback_responders:
            if reply := create_reply(session, turn):
                end_turn(session, turn, "done", reply.text, id=self._stream.message_id, cards=reply.cards)
                return True
        return False

    async def _run_model_steps(self) -> None:
        for step_index in range(MAX_STEP_COUNT):
            reply = await self._request_reply()
            if not reply.tool_calls:
                if step_index == 0 and self._turn.origin == "user" and not reply.text.strip():
                    raise ModelUnavailableError("The model's reply has no text and no tool call")
                await self._attempt.run_transaction(
                    end_turn,
                    "done",
                    reply.text,
                    id=self._stream.message_id,
                    provider_data=reply.provider_data,
                )
                return
            await self._run_tool_step(reply)
            if self._executor.has_requested_approval:
                await self._attempt.run_transaction(end_turn, "done")
                return
        raise StepLimitReachedError(f"The turn reached MAX_STEP_COUNT={MAX_STEP_COUNT}")

    async def abort_turn(self, outcome: Literal["cancelled"] | DeskmatesError) -> None:
        """End the turn early, keeping the text that was streamed so far."""
        await self._attempt.run_transaction(
            end_turn, outcome, self._stream.get_text(), id=self._stream.message_id
        )

    def _prepare_request(self, session: DatabaseSession, turn: Turn) -> tuple[ModelConfig, ModelRequest]:
        dependencies = self._dependencies
        agent = get_active_agent(session, turn.user_id, turn.agent_id)
        config = dependencies.model_access.resolve_config(session, agent)
        tools = dependencies.tools.values()
        return config, build_model_request(session, turn, agent, tools, dependencies.context_providers)

    async def _request_reply(self) -> ModelReply:
        config, request = await self._attempt.run_query(self._prepare_request)
        try:
            return await self._dependencies.model_access.client.stream_reply(
                config, request, self._stream.append_text
            )
        finally:
            self._stream.flush()

    async def _run_tool_step(self, reply: ModelReply) -> None:
        step_id = self._stream.message_id
        step_values = {"step_id": step_id, "provider_data": reply.provider_data}
        self._stream = DeltaStream(self._dependencies.resources.events, self._turn)
        if reply.text:
            await defer_cancellation(
                self._attempt.run_transaction(
                    append_turn_message, "agent", reply.text, id=step_id, **step_values
                )
            )
        for call in reply.tool_calls:
            await self._executor.execute_call(call, **step_values)
