"""Stores an action in the transaction that stores its tool result."""

from typing import Any

from pydantic_core import from_json

from deskmates.agents.models import Agent
from deskmates.core.database import DatabaseSession
from deskmates.core.errors import DeskmatesError
from deskmates.history.models import Action, ActionStatus
from deskmates.history.record_types import UNDOABLE_TYPES
from deskmates.history.snapshots import RecordChange, find_record_change
from deskmates.integrations.access import select_accounts
from deskmates.integrations.registry import PROVIDERS
from deskmates.messages.models import Message
from deskmates.tools.errors import OutcomeUnknownError
from deskmates.turns.approvals import build_default_field
from deskmates.turns.context import build_turn_context
from deskmates.turns.decisions import JobApprovalGranted
from deskmates.turns.models import Approval, Turn
from deskmates.turns.transcript import ToolCallEnded, find_decided_approval
from deskmates.users.records import get_record

ACCOUNT_FIELD = "account"


def _get_status(message: Message) -> ActionStatus:
    if message.error is None:
        return "succeeded"
    return "unknown" if message.error["code"] == OutcomeUnknownError.code else "failed"


def _find_account_name(
    session: DatabaseSession, turn: Turn, agent: Agent, tool_name: str, selector: str
) -> str | None:
    providers = [
        provider for provider in PROVIDERS.values() if any(tool.name == tool_name for tool in provider.tools)
    ]
    if not providers:
        return None
    try:
        return select_accounts(session, build_turn_context(session, turn, agent), providers, selector)[0].name
    except DeskmatesError:
        # The account was disconnected or disallowed during the call.
        return selector or None


def _describe_approval(action: Action, approval: Approval) -> None:
    action.approved_at = approval.decided_at
    action.fields = [field for field in approval.fields if field["name"] != ACCOUNT_FIELD]
    action.account = next(
        (field["value"] for field in approval.fields if field["name"] == ACCOUNT_FIELD), None
    )


def _describe_change(action: Action, change: RecordChange) -> None:
    action.record_type, action.record_id = change.record_type, change.record.id
    action.record_title = getattr(change.record, UNDOABLE_TYPES[change.record_type].content_fields[0])
    action.snapshot_before, action.snapshot_after = change.before, change.after
    action.undo_state = "available"


def _build_action(session: DatabaseSession, agent: Agent, **column_values: Any) -> Action:
    return Action(
        user_id=agent.user_id,
        agent_id=agent.id,
        agent_name=agent.name,
        created_at=session.current_time,
        **column_values,
    )


def record_tool_call(session: DatabaseSession, change: ToolCallEnded) -> None:
    """Record a call that took effect, may have, or failed after the user approved it."""
    turn, message, call = change.turn, change.message, change.message.tool_call
    assert call is not None
    if message.tool_effect not in ("write", "external") or call["status"] == "approval_pending":
        return
    approval = find_decided_approval(session, turn)
    if approval and approval.result_message_id != message.id:
        approval = None
    status = _get_status(message)
    # A handoff's result is stored twice.
    is_recorded = session.get(Action, message.id) is not None
    if is_recorded or (status == "failed" and approval is None):
        return

    agent = get_record(session, Agent, turn.user_id, turn.agent_id)
    root_turn = get_record(session, Turn, turn.user_id, turn.root_turn_id or turn.id)
    action = _build_action(
        session,
        agent,
        id=message.id,
        message_sequence=message.sequence,
        origin=root_turn.origin,
        tool_name=call["name"],
        status=status,
        error_code=message.error and message.error["code"],
    )
    if approval:
        _describe_approval(action, approval)
    else:
        arguments = from_json(call["arguments"] or "{}")
        selector = arguments.pop(ACCOUNT_FIELD, "")
        action.account = _find_account_name(session, turn, agent, call["name"], selector)
        values = change.resolved_arguments or arguments
        action.fields = [
            build_default_field(name, value).model_dump()
            for name, value in values.items()
            if value is not None
        ]
    if record_change := find_record_change(session):
        _describe_change(action, record_change)
        message.undo_state = action.undo_state
    session.add(action)


def record_job_approval(session: DatabaseSession, change: JobApprovalGranted) -> None:
    approval = change.approval
    agent = get_record(session, Agent, approval.user_id, approval.agent_id)
    action = _build_action(session, agent, origin="job", tool_name=approval.tool_name, status="approved")
    _describe_approval(action, approval)
    session.add(action)
