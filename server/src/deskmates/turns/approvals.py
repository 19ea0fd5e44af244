"""Tool calls that wait for the user's decision."""

from collections.abc import Mapping
from datetime import timedelta
from typing import Literal
from uuid import UUID

import orjson
from sqlmodel import select

from deskmates.agents.models import Agent
from deskmates.agents.service import AgentDeleting, get_active_agent
from deskmates.core.database import DatabaseSession
from deskmates.core.errors import InvalidInputError, InvalidStateError
from deskmates.core.localization import LocalizedText
from deskmates.llm.types import ToolCall
from deskmates.notifications.service import create_notification
from deskmates.tools.cards import Card
from deskmates.tools.types import ApprovalField, ApprovalPreview, Tool, ToolArguments, ToolResult
from deskmates.turns.models import Approval, ApprovalState, Turn
from deskmates.turns.service import enqueue_turn
from deskmates.turns.transcript import append_turn_message, store_call_result
from deskmates.users.records import delete_record, get_record, save_record
from deskmates.users.service import get_user

APPROVAL_LIFETIME = timedelta(days=7)

PENDING_RESULT = {
    "status": "approval_pending",
    "detail": "Not run yet. The user has been asked to approve this call; do not repeat it.",
}
NOTIFICATION_BODY = LocalizedText(
    en="Needs your approval to continue",
    es="Necesita tu aprobación para continuar",
    zh="需要你批准后才能继续",
)
DECISION_TEXTS = {
    "approved": LocalizedText(en="You approved this", es="Lo has aprobado", zh="你已批准"),
    "rejected": LocalizedText(en="You rejected this", es="Lo has rechazado", zh="你已拒绝"),
}


class ApprovalClosedError(InvalidStateError):
    code = "approval_closed"


class ApprovalCard(Card):
    kind: Literal["approval"] = "approval"
    approval_id: UUID


def build_default_preview(arguments: ToolArguments) -> ApprovalPreview:
    """Show every argument. Only text can be edited."""
    fields = [
        ApprovalField(name=name, value=value, editable=True)
        if isinstance(value, str)
        else ApprovalField(name=name, value=orjson.dumps(value).decode())
        for name, value in arguments.model_dump(mode="json", exclude_none=True).items()
    ]
    return ApprovalPreview(arguments, fields)


def request_approval(
    session: DatabaseSession, turn: Turn, message_id: UUID, call: ToolCall, preview: ApprovalPreview
) -> None:
    """Store the exact call, end its message as `approval_pending` and notify the user."""
    approval = Approval(
        user_id=turn.user_id,
        agent_id=turn.agent_id,
        turn_id=turn.id,
        tool_name=call.name,
        arguments=preview.arguments.model_dump_json(exclude_unset=True),
        provider_data=call.provider_data,
        fields=[field.model_dump() for field in preview.fields],
        expires_at=session.current_time + APPROVAL_LIFETIME,
        created_at=session.current_time,
    )
    save_record(session, approval)
    result = ToolResult(PENDING_RESULT, cards=[ApprovalCard(approval_id=approval.id)])
    store_call_result(session, turn, message_id, result, status="approval_pending")
    agent = get_record(session, Agent, turn.user_id, turn.agent_id)
    body = NOTIFICATION_BODY.format(get_user(session, turn.user_id).language)
    create_notification(session, turn.user_id, "approval", title=agent.name, body=body, agent_id=agent.id)


def _apply_edits(approval: Approval, tool: Tool, edits: Mapping[str, str | list[str]]) -> None:
    editable_names = {field["name"] for field in approval.fields if field["editable"]}
    if invalid_names := edits.keys() - editable_names:
        raise InvalidInputError(f"edits: the fields {sorted(invalid_names)} are not editable")
    arguments = tool.parse_arguments(orjson.dumps(orjson.loads(approval.arguments) | edits).decode())
    approval.arguments = arguments.model_dump_json(exclude_unset=True)
    approval.fields = [
        field | {"value": edits.get(field["name"], field["value"])} for field in approval.fields
    ]


def _record_decision(session: DatabaseSession, approval: Approval, state: ApprovalState) -> None:
    if approval.state != "pending" or approval.expires_at <= session.current_time:
        raise ApprovalClosedError(
            f"approval_id={approval.id} has state={approval.state} and expires_at={approval.expires_at}"
        )
    approval.state = state
    approval.decided_at = session.current_time
    save_record(session, approval)


def _enqueue_decision_turn(session: DatabaseSession, agent: Agent, approval: Approval) -> None:
    requesting_turn = get_record(session, Turn, approval.user_id, approval.turn_id)
    turn = enqueue_turn(
        session,
        agent,
        "approval",
        source_id=approval.id,
        timezone=requesting_turn.timezone,
        handoff_chain=requesting_turn.handoff_chain,
        requires_confirmation=requesting_turn.requires_confirmation,
        has_untrusted_content=requesting_turn.has_untrusted_content,
    )
    text = DECISION_TEXTS[approval.state].format(get_user(session, approval.user_id).language)
    model_text = f"The user {approval.state} the pending {approval.tool_name} call."
    append_turn_message(session, turn, "tool", text, model_text=model_text)


def approve_call(
    session: DatabaseSession,
    user_id: UUID,
    approval_id: UUID,
    edits: Mapping[str, str | list[str]],
    tools: Mapping[str, Tool],
) -> Approval:
    """Queue the turn that runs the call. Repeating the request changes nothing."""
    approval = get_record(session, Approval, user_id, approval_id)
    shown_values = {field["name"]: field["value"] for field in approval.fields}
    if approval.state == "approved" and shown_values == shown_values | dict(edits):
        return approval
    agent = get_active_agent(session, user_id, approval.agent_id)
    _record_decision(session, approval, "approved")
    if edits:
        _apply_edits(approval, tools[approval.tool_name], edits)
    _enqueue_decision_turn(session, agent, approval)
    return approval


def reject_call(session: DatabaseSession, user_id: UUID, approval_id: UUID) -> Approval:
    approval = get_record(session, Approval, user_id, approval_id)
    if approval.state == "rejected":
        return approval
    _record_decision(session, approval, "rejected")
    agent = get_record(session, Agent, user_id, approval.agent_id)
    if not agent.is_read_only:
        _enqueue_decision_turn(session, agent, approval)
    return approval


def expire_approvals(session: DatabaseSession) -> None:
    statement = select(Approval.user_id, Approval.id).where(
        Approval.state == "pending", Approval.expires_at <= session.current_time
    )
    for user_id, approval_id in sorted(session.exec(statement)):
        approval = get_record(session, Approval, user_id, approval_id)
        if approval.state == "pending":
            approval.state = "expired"
            save_record(session, approval)


def delete_agent_approvals(session: DatabaseSession, change: AgentDeleting) -> None:
    for approval in session.exec(select(Approval).where(Approval.agent_id == change.agent.id)).all():
        delete_record(session, approval)
