"""Execution of tool calls: validation, policy, the call itself and its stored result."""

from collections.abc import Mapping
from dataclasses import dataclass, field, replace
from typing import Any
from uuid import UUID, uuid4

from deskmates.agents.service import get_active_agent
from deskmates.core.background import defer_cancellation
from deskmates.core.database import DatabaseSession
from deskmates.core.errors import DeskmatesError, convert_exception
from deskmates.core.leases import LeaseLostError
from deskmates.llm.types import ToolCall
from deskmates.messages.models import Message
from deskmates.tools.errors import InvalidToolArgumentsError, OutcomeUnknownError
from deskmates.tools.types import ApprovalPreview, AsyncTool, DatabaseTool, Tool, ToolArguments, TurnContext
from deskmates.turns.approvals import build_default_preview, request_approval
from deskmates.turns.context import build_turn_context
from deskmates.turns.models import Approval, Turn
from deskmates.turns.policy import decide_tool_call, get_tool
from deskmates.turns.transcript import (
    publish_tool_call,
    store_call_failure,
    store_call_result,
    store_call_start,
)
from deskmates.users.attempts import Attempt
from deskmates.users.records import get_record


class TurnStoppedError(Exception):
    """A call was about to start after the user stopped the turn."""


@dataclass(frozen=True)
class DatabaseToolStarting:
    """Passed to hooks in the tool's transaction, before it runs."""

    tool: DatabaseTool[Any]


@dataclass(frozen=True)
class _CallRequest:
    call: ToolCall
    # Further fields of the call's message.
    column_values: Mapping[str, Any]
    approval_id: UUID | None = None
    message_id: UUID = field(default_factory=uuid4)


def _load_approved_call(session: DatabaseSession, turn: Turn, approval_id: UUID) -> ToolCall | None:
    approval = get_record(session, Approval, turn.user_id, approval_id)
    if approval.state != "approved" or approval.result_message_id is not None:
        return None
    return ToolCall(f"call_{uuid4().hex}", approval.tool_name, approval.arguments, approval.provider_data)


def _build_context(session: DatabaseSession, turn: Turn) -> TurnContext:
    return build_turn_context(session, turn, get_active_agent(session, turn.user_id, turn.agent_id))


def _explain_unoffered_tool(session: DatabaseSession, turn: Turn, tool: Tool) -> None:
    context = _build_context(session, turn)
    if tool.explain_unoffered and not tool.is_offered(context):
        tool.explain_unoffered(session, context)


def _check_policy(
    session: DatabaseSession, turn: Turn, request: _CallRequest, tool: Tool, arguments: ToolArguments
) -> tuple[TurnContext, bool]:
    """Return the call's context and whether it still needs an approval."""
    context = replace(
        _build_context(session, turn),
        message_id=request.message_id,
        is_approved=request.approval_id is not None,
    )
    decision = decide_tool_call(session, tool, context, arguments)
    return context, decision == "request_approval" and not context.is_approved


def _start_call(session: DatabaseSession, turn: Turn, request: _CallRequest) -> Message:
    if turn.is_cancel_requested:
        raise TurnStoppedError(f"turn_id={turn.id} has is_cancel_requested=True")
    if request.approval_id:
        approval = get_record(session, Approval, turn.user_id, request.approval_id)
        approval.result_message_id = request.message_id
    return store_call_start(session, turn, request.call, id=request.message_id, **request.column_values)


def _fail_call(session: DatabaseSession, turn: Turn, request: _CallRequest, error: DeskmatesError) -> None:
    store_call_failure(session, turn, _start_call(session, turn, request).id, error)


def _defer_call(
    session: DatabaseSession, turn: Turn, request: _CallRequest, preview: ApprovalPreview
) -> None:
    request_approval(session, turn, _start_call(session, turn, request).id, request.call, preview)


def _start_async_call(session: DatabaseSession, turn: Turn, request: _CallRequest) -> None:
    publish_tool_call(session, turn, _start_call(session, turn, request))


def _run_database_tool(
    session: DatabaseSession,
    turn: Turn,
    request: _CallRequest,
    tool: DatabaseTool[Any],
    context: TurnContext,
    arguments: ToolArguments,
) -> None:
    message = _start_call(session, turn, request)
    session.run_hooks(DatabaseToolStarting(tool))
    result = tool.run(session, context, arguments)
    store_call_result(session, turn, message.id, result, is_untrusted=tool.returns_untrusted_content)


class ToolCallExecutor:
    """Stores a call only once it runs, fails or needs an approval, so `running` always means started."""

    def __init__(self, attempt: Attempt[Turn], tools: Mapping[str, Tool]) -> None:
        self.has_requested_approval = False
        self._attempt = attempt
        self._tools = tools

    async def execute_call(self, call: ToolCall, **column_values: Any) -> None:
        """Run a call that the model made. A failure becomes the call's result."""
        await self._process_call(call, None, column_values)

    async def execute_approved_call(self, approval_id: UUID) -> None:
        """Run the call of an approval, unless it was rejected or has already started."""
        if call := await self._attempt.run_query(_load_approved_call, approval_id):
            await self._process_call(call, approval_id, {})

    async def _process_call(
        self, call: ToolCall, approval_id: UUID | None, column_values: dict[str, Any]
    ) -> None:
        tool = self._tools.get(call.name)
        request = _CallRequest(call, column_values | {"tool_effect": tool and tool.effect}, approval_id)
        try:
            tool = get_tool(self._tools, call.name)
            arguments = await self._parse_arguments(tool, call)
            context, needs_approval = await self._attempt.run_query(_check_policy, request, tool, arguments)
            if needs_approval:
                await self._request_approval(request, tool, context, arguments)
                return
            if isinstance(tool, DatabaseTool):
                await self._attempt.run_transaction(_run_database_tool, request, tool, context, arguments)
        except (LeaseLostError, TurnStoppedError):
            raise
        except Exception as exception:
            await self._attempt.run_transaction(_fail_call, request, convert_exception(exception))
            return

        if isinstance(tool, AsyncTool):
            execution = self._run_async_tool(request, tool, context, arguments)
            # Stop waits for an external call, so that its outcome is known.
            await (defer_cancellation(execution) if tool.effect == "external" else execution)
        elif tool.wait_after_commit:
            await tool.wait_after_commit(context)

    async def _parse_arguments(self, tool: Tool, call: ToolCall) -> ToolArguments:
        try:
            arguments: ToolArguments = tool.parse_arguments(call.arguments)
        except InvalidToolArgumentsError:
            await self._attempt.run_query(_explain_unoffered_tool, tool)
            raise
        return arguments

    async def _request_approval(
        self, request: _CallRequest, tool: Tool, context: TurnContext, arguments: ToolArguments
    ) -> None:
        if tool.build_preview:
            preview = await tool.build_preview(context, arguments)
        else:
            preview = build_default_preview(arguments)
        await self._attempt.run_transaction(_defer_call, request, preview)
        self.has_requested_approval = True

    async def _run_async_tool(
        self, request: _CallRequest, tool: AsyncTool[Any], context: TurnContext, arguments: ToolArguments
    ) -> None:
        await self._attempt.run_transaction(_start_async_call, request)
        try:
            result = await tool.run(context, arguments)
            await self._attempt.run_transaction(
                store_call_result, request.message_id, result, is_untrusted=tool.returns_untrusted_content
            )
        except LeaseLostError:
            raise
        except Exception as exception:
            error = convert_exception(exception)
            if tool.effect == "external" and not isinstance(exception, DeskmatesError):
                error = OutcomeUnknownError(f"The call may have been sent; do not repeat it. {error}")
            await self._attempt.run_transaction(store_call_failure, request.message_id, error)
