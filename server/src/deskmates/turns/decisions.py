"""The user's decision on an approval."""

from collections.abc import Mapping
from dataclasses import dataclass
from uuid import UUID

import orjson

from deskmates.agents.models import Agent
from deskmates.agents.service import get_active_agent
from deskmates.core.database import DatabaseSession
from deskmates.core.errors import InvalidInputError, InvalidStateError
from deskmates.core.localization import LocalizedText
from deskmates.messages.service import set_thread_preview
from deskmates.tools.types import Tool
from deskmates.tools.untrusted import mark_untrusted
from deskmates.turns.approvals import APPROVAL_DECIDED, ApprovalClosed
from deskmates.turns.models import Approval, ApprovalState, Turn
from deskmates.turns.policy import get_tool
from deskmates.turns.service import enqueue_turn
from deskmates.turns.transcript import append_turn_message
from deskmates.users.records import get_record, save_record
from deskmates.users.service import get_user

# Enough for the model to tell apart several pending calls of one tool.
ARGUMENTS_EXCERPT_LENGTH = 200

DECISION_TEXTS = {
    "approved": LocalizedText(en="You approved a request", es="Aprobaste una solicitud", zh="你已批准请求"),
    "rejected": LocalizedText(en="You rejected a request", es="Rechazaste una solicitud", zh="你已拒绝请求"),
}

FieldEdits = Mapping[str, str | list[str]]


class ApprovalClosedError(InvalidStateError):
    code = "approval_closed"


@dataclass(frozen=True)
class JobApprovalGranted:
    """Passed to hooks when the user approves an action that a job carries out itself."""

    approval: Approval


def _apply_edits(approval: Approval, edits: FieldEdits, tools: Mapping[str, Tool]) -> None:
    editable_names = {field["name"] for field in approval.fields if field["editable"]}
    if invalid_names := edits.keys() - editable_names:
        raise InvalidInputError(f"edits: the fields {sorted(invalid_names)} are not editable")
    edited_json = orjson.dumps(orjson.loads(approval.arguments) | edits).decode()
    arguments = get_tool(tools, approval.tool_name).parse_arguments(edited_json)
    approval.arguments = arguments.model_dump_json(exclude_unset=True)
    approval.fields = [
        field | {"value": edits.get(field["name"], field["value"])} for field in approval.fields
    ]


def _record_decision(
    session: DatabaseSession, agent: Agent, approval: Approval, state: ApprovalState
) -> None:
    if approval.state != "pending" or approval.expires_at <= session.current_time:
        raise ApprovalClosedError(
            f"approval_id={approval.id} has state={approval.state} and expires_at={approval.expires_at}"
        )
    approval.state = state
    approval.decided_at = session.current_time
    save_record(session, approval)
    language = get_user(session, approval.user_id).language
    set_thread_preview(session, agent, DECISION_TEXTS[state].format(language))
    session.send_signal(APPROVAL_DECIDED, approval.id)


def _enqueue_decision_turn(session: DatabaseSession, agent: Agent, approval: Approval, verb: str) -> None:
    """Continue the requesting turn under its restrictions. A job acts on its own approval instead."""
    if approval.turn_id is None:
        return
    requesting_turn = get_record(session, Turn, approval.user_id, approval.turn_id)
    turn = enqueue_turn(
        session,
        agent,
        "approval",
        source_id=approval.id,
        timezone=requesting_turn.timezone,
        handoff_chain=requesting_turn.handoff_chain,
        requires_confirmation=requesting_turn.requires_confirmation or approval.state == "rejected",
        has_untrusted_content=requesting_turn.has_untrusted_content,
    )
    turn.root_turn_id = requesting_turn.root_turn_id or requesting_turn.id
    excerpt = approval.arguments[:ARGUMENTS_EXCERPT_LENGTH]
    model_text = f"The user {verb} the pending {approval.tool_name} call.\n{mark_untrusted(excerpt)}"
    append_turn_message(session, turn, "tool", model_text=model_text)


def approve_call(
    session: DatabaseSession, user_id: UUID, approval_id: UUID, edits: FieldEdits, tools: Mapping[str, Tool]
) -> Approval:
    """Queue the turn that runs the call. Repeating the request changes nothing."""
    approval = get_record(session, Approval, user_id, approval_id)
    shown_values = {field["name"]: field["value"] for field in approval.fields}
    changes = {name: value for name, value in edits.items() if shown_values.get(name) != value}
    if approval.state == "approved" and not changes:
        return approval
    agent = get_active_agent(session, user_id, approval.agent_id)
    _record_decision(session, agent, approval, "approved")
    if changes:
        _apply_edits(approval, changes, tools)
    if approval.job_id:
        session.run_hooks(JobApprovalGranted(approval))
    _enqueue_decision_turn(session, agent, approval, "edited and approved" if changes else "approved")
    return approval


def reject_call(session: DatabaseSession, user_id: UUID, approval_id: UUID) -> Approval:
    approval = get_record(session, Approval, user_id, approval_id)
    if approval.state == "rejected":
        return approval
    agent = get_record(session, Agent, user_id, approval.agent_id)
    _record_decision(session, agent, approval, "rejected")
    if agent.is_read_only:
        session.run_hooks(ApprovalClosed(approval))
    else:
        _enqueue_decision_turn(session, agent, approval, "rejected")
    return approval
