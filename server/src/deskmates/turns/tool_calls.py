"""Execution of tool calls: validation, policy, the call itself and its stored result."""

from collections.abc import Mapping
from typing import Any
from uuid import UUID, uuid4

from deskmates.agents.service import get_active_agent
from deskmates.core.background import defer_cancellation
from deskmates.core.database import DatabaseSession
from deskmates.core.errors import DeskmatesError, convert_exception
from deskmates.core.leases import LeaseLostError
from deskmates.llm.types import ToolCall
from deskmates.tools.errors import OutcomeUnknownError, UnknownToolError
from deskmates.tools.types import AsyncTool, DatabaseTool, Tool, ToolArguments, TurnContext
from deskmates.turns.approvals import build_default_preview, request_approval
from deskmates.turns.context import build_turn_context
from deskmates.turns.models import Approval, Turn
from deskmates.turns.policy import decide_tool_call
from deskmates.turns.transcript import (
    publish_tool_call,
    store_call_failure,
    store_call_result,
    store_call_start,
)
from deskmates.users.attempts import Attempt
from deskmates.users.records import get_record


def _check_policy(
    session: DatabaseSession, turn: Turn, tool: Tool, arguments: ToolArguments
) -> tuple[TurnContext, bool]:
    """Return the call's context and whether it needs an approval."""
    context = build_turn_context(session, turn, get_active_agent(session, turn.user_id, turn.agent_id))
    return context, decide_tool_call(session, tool, context, arguments) == "request_approval"


def _run_database_tool(
    session: DatabaseSession,
    turn: Turn,
    message_id: UUID,
    tool: DatabaseTool[Any],
    context: TurnContext,
    arguments: ToolArguments,
) -> None:
    result = tool.run(session, context, arguments)
    store_call_result(session, turn, message_id, result, is_untrusted=tool.returns_untrusted_content)


class ToolCallExecutor:
    def __init__(self, attempt: Attempt[Turn], tools: Mapping[str, Tool]) -> None:
        self.has_requested_approval = False
        self._attempt = attempt
        self._tools = tools

    async def execute_call(self, call: ToolCall, **column_values: Any) -> None:
        """Run a call that the model made. A failure becomes the call's result."""
        message_id = await self._attempt.run_transaction(self._start_call, call, **column_values)
        await self._process_call(message_id, call, is_approved=False)

    async def execute_approved_call(self, approval_id: UUID) -> None:
        """Run the call of an approval, unless it was rejected or has already started."""
        if started_call := await self._attempt.run_transaction(self._start_approved_call, approval_id):
            await self._process_call(*started_call, is_approved=True)

    def _start_call(
        self, session: DatabaseSession, turn: Turn, /, call: ToolCall, **column_values: Any
    ) -> UUID:
        tool = self._tools.get(call.name)
        message = store_call_start(session, turn, call, tool_effect=tool and tool.effect, **column_values)
        if isinstance(tool, AsyncTool):
            publish_tool_call(session, turn, message)
        return message.id

    def _start_approved_call(
        self, session: DatabaseSession, turn: Turn, approval_id: UUID
    ) -> tuple[UUID, ToolCall] | None:
        approval = get_record(session, Approval, turn.user_id, approval_id)
        if approval.state != "approved" or approval.result_message_id is not None:
            return None
        call = ToolCall(f"call_{uuid4().hex}", approval.tool_name, approval.arguments, approval.provider_data)
        approval.result_message_id = self._start_call(session, turn, call)
        return approval.result_message_id, call

    async def _process_call(self, message_id: UUID, call: ToolCall, *, is_approved: bool) -> None:
        try:
            tool = self._tools.get(call.name)
            if tool is None:
                raise UnknownToolError(f"No tool has name={call.name!r}")
            arguments = tool.parse_arguments(call.arguments)
            context, needs_approval = await self._attempt.run_query(_check_policy, tool, arguments)
            if needs_approval and not is_approved:
                if tool.build_preview:
                    preview = await tool.build_preview(context, arguments)
                else:
                    preview = build_default_preview(arguments)
                await self._attempt.run_transaction(request_approval, message_id, call, preview)
                self.has_requested_approval = True
                return
        except LeaseLostError:
            raise
        except Exception as exception:
            await self._attempt.run_transaction(store_call_failure, message_id, convert_exception(exception))
            return

        execution = self._run_tool(message_id, tool, context, arguments)
        # Stop waits for an external call, so that its outcome is known.
        await (defer_cancellation(execution) if tool.effect == "external" else execution)

    async def _run_tool(
        self, message_id: UUID, tool: Tool, context: TurnContext, arguments: ToolArguments
    ) -> None:
        try:
            if isinstance(tool, DatabaseTool):
                await self._attempt.run_transaction(_run_database_tool, message_id, tool, context, arguments)
            else:
                result = await tool.run(context, arguments)
                await self._attempt.run_transaction(
                    store_call_result, message_id, result, is_untrusted=tool.returns_untrusted_content
                )
        except LeaseLostError:
            raise
        except Exception as exception:
            error = convert_exception(exception)
            if tool.effect == "external" and not isinstance(exception, DeskmatesError):
                error = OutcomeUnknownError(f"The call may have been sent; do not repeat it. {error}")
            await self._attempt.run_transaction(store_call_failure, message_id, error)
