"""The model requests of one attempt at a turn, with recovery from an overflow or a refused image."""

import asyncio
from collections.abc import Callable
from dataclasses import dataclass

from sqlalchemy.exc import SQLAlchemyError

from deskmates.agents.models import Agent
from deskmates.agents.service import get_active_agent
from deskmates.context_window.budget import MessageAttachments, ThreadContext, fit_request
from deskmates.context_window.service import update_window
from deskmates.core.database import DatabaseSession
from deskmates.llm.errors import ModelContextOverflowError, ModelError, ModelRequestRejectedError
from deskmates.llm.tokens import estimate_request_tokens, estimate_usage
from deskmates.llm.types import ModelConfig, ModelReply, ModelRequest, TokenUsage
from deskmates.turns.deltas import DeltaStream
from deskmates.turns.message_attachments import AttachmentReader
from deskmates.turns.metered_attempt import MeteredAttempt
from deskmates.turns.model_access import ModelAccess
from deskmates.turns.models import Turn
from deskmates.turns.summaries import SummaryRequest
from deskmates.usage.budgets import AgentBudgetReachedError, check_agent_budget
from deskmates.usage.service import RequestUsage
from deskmates.users.records import get_record

MIN_REDUCED_CONTEXT_TOKENS = 3_000

ContextLoader = Callable[[DatabaseSession, Turn, Agent], ThreadContext]
_StoredInputs = tuple[Agent, ModelConfig, ThreadContext]


@dataclass(frozen=True)
class _StepInputs:
    agent: Agent
    config: ModelConfig
    context: ThreadContext
    attachments: MessageAttachments


def _store_image_refusal(session: DatabaseSession, turn: Turn, message_sequence: int) -> None:
    agent = get_record(session, Agent, turn.user_id, turn.agent_id)
    update_window(session, agent, image_refusal_sequence=message_sequence)


class ModelRequester:
    def __init__(
        self,
        attempt: MeteredAttempt,
        model_access: ModelAccess,
        load_context: ContextLoader,
        attachment_reader: AttachmentReader,
    ) -> None:
        # Set when the latest request found the history budget nearly full.
        self.summary_request: SummaryRequest | None = None
        self._attempt = attempt
        self._turn = attempt.record
        self._is_background = self._turn.origin not in ("user", "approval")
        self._model_access = model_access
        self._load_context = load_context
        self._attachment_reader = attachment_reader
        self._attachments: MessageAttachments | None = None
        self._reduced_context_tokens: int | None = None
        self._preloaded_inputs: _StoredInputs | None = None

    def preload_inputs(self, session: DatabaseSession) -> None:
        """Load the first request's inputs in the transaction that claims the turn."""
        # The history query bypasses the ORM and so does not flush the messages of this transaction.
        session.flush()
        try:
            self._preloaded_inputs = self._load_inputs(session, self._turn)
        except SQLAlchemyError:
            raise
        except Exception:
            # The error must fail the turn and not this transaction, so `request_reply` raises it again.
            self._preloaded_inputs = None

    async def request_reply(self, stream: DeltaStream) -> ModelReply:
        """Stream the next step. An overflow and a refused image are each retried once in a turn."""
        agent, config, context = self._preloaded_inputs or await self._query_inputs()
        self._preloaded_inputs = None
        if self._attachments is None:
            self._attachments = await self._attachment_reader.load_attachments(self._turn.user_id, context)
        inputs = _StepInputs(agent, config, context, self._attachments)
        try:
            return await self._request_within_window(inputs, stream)
        except ModelRequestRejectedError:
            if (
                self._attachments.are_images_refused
                or not self._attachments.count_images()
                or stream.get_text()
            ):
                raise
        self._attachments.are_images_refused = True
        reply = await self._request_within_window(inputs, stream)
        await self._attempt.run_transaction(_store_image_refusal, max(self._attachments.images))
        return reply

    async def _query_inputs(self) -> _StoredInputs:
        try:
            return await self._attempt.run_query(self._load_inputs)
        except AgentBudgetReachedError:
            await self._model_access.announce_pause(self._turn.user_id, self._turn.agent_id)
            raise

    def _load_inputs(self, session: DatabaseSession, turn: Turn) -> _StoredInputs:
        agent = get_active_agent(session, turn.user_id, turn.agent_id)
        if self._is_background:
            check_agent_budget(session, agent)
        config = self._model_access.resolve_config(session, agent)
        return agent, config, self._load_context(session, turn, agent)

    async def _request_within_window(self, inputs: _StepInputs, stream: DeltaStream) -> ModelReply:
        request = self._build_request(inputs)
        try:
            return await self._stream_reply(inputs.config, request, stream)
        except ModelContextOverflowError:
            if self._reduced_context_tokens or stream.get_text():
                raise
        self._reduced_context_tokens = max(estimate_request_tokens(request) // 2, MIN_REDUCED_CONTEXT_TOKENS)
        return await self._stream_reply(inputs.config, self._build_request(inputs), stream)

    def _build_request(self, inputs: _StepInputs) -> ModelRequest:
        context_tokens = self._reduced_context_tokens or inputs.config.context_tokens
        fitted = fit_request(inputs.context, inputs.attachments, context_tokens)
        if fitted.next_cut_sequence:
            self.summary_request = SummaryRequest(
                agent=inputs.agent,
                window=inputs.context.window,
                cut_sequence=fitted.next_cut_sequence,
                context_tokens=context_tokens,
            )
        return fitted.request

    async def _stream_reply(
        self, config: ModelConfig, request: ModelRequest, stream: DeltaStream
    ) -> ModelReply:
        try:
            reply = await self._model_access.client.stream_reply(config, request, stream.append_text)
        except (ModelError, asyncio.CancelledError) as error:
            # The provider bills a reply that was stopped or broke off, but never reports its usage.
            if stream.get_text() or isinstance(error, asyncio.CancelledError):
                self._add_usage(config, estimate_usage(request, ModelReply(stream.get_text())))
            raise
        finally:
            stream.flush()
        self._add_usage(config, reply.usage)
        return reply

    def _add_usage(self, config: ModelConfig, tokens: TokenUsage) -> None:
        self._attempt.pending_usage.append(
            RequestUsage(
                user_id=self._turn.user_id,
                agent_id=self._turn.agent_id,
                tokens=tokens,
                is_personal_key=config.is_personal,
                is_background=self._is_background,
            )
        )
