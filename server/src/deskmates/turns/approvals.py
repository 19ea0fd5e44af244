"""Actions that wait for the user's decision."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta
from typing import Literal
from uuid import UUID

import orjson
from sqlmodel import select

from deskmates.agents.models import Agent
from deskmates.agents.service import AgentDeleting
from deskmates.core.database import DatabaseSession
from deskmates.core.localization import LocalizedText
from deskmates.core.signals import Signal
from deskmates.jobs.models import Job
from deskmates.jobs.service import JobEnded
from deskmates.llm.types import ToolCall
from deskmates.messages.service import ThreadClearing, append_message, set_thread_preview
from deskmates.notifications.service import create_notification
from deskmates.tools.cards import Card
from deskmates.tools.types import ApprovalField, ApprovalPreview, ToolArguments, ToolResult
from deskmates.turns.models import Approval, Turn
from deskmates.turns.transcript import store_call_result
from deskmates.users.records import delete_record, get_record, save_record
from deskmates.users.service import get_user

APPROVAL_LIFETIME = timedelta(days=7)

# Sent when an approval leaves the state `pending`. The key is its id.
APPROVAL_DECIDED = Signal("approval_decided")

PENDING_RESULT = {
    "status": "approval_pending",
    "detail": "Not run yet. It runs only if the user taps Approve on its card; do not repeat it.",
}
REQUEST_TEXT = LocalizedText(
    en="Needs your approval to continue",
    es="Necesita tu aprobación para continuar",
    zh="需要你批准后才能继续",
)
EXPIRY_TEXT = LocalizedText(
    en="A request for your approval expired, so it wasn’t carried out.",
    es="Una solicitud de aprobación caducó y no se llevó a cabo.",
    zh="一项待你批准的请求已过期，未予执行。",
)


class ApprovalCard(Card):
    kind: Literal["approval"] = "approval"
    approval_id: UUID


@dataclass(frozen=True)
class ApprovalClosed:
    """Passed to hooks when an approval ends without running its action and no turn follows it."""

    approval: Approval


def build_default_field(name: str, value: object) -> ApprovalField:
    if isinstance(value, str) or (isinstance(value, list) and all(isinstance(item, str) for item in value)):
        return ApprovalField(name=name, value=value, editable=True)
    return ApprovalField(name=name, value=orjson.dumps(value).decode())


def build_default_preview(arguments: ToolArguments) -> ApprovalPreview:
    """Show every argument that has a value. Only text and lists of text can be edited."""
    fields = [
        build_default_field(name, value)
        for name, value in arguments.model_dump(mode="json").items()
        if value is not None
    ]
    return ApprovalPreview(arguments, fields)


def _announce_approval(session: DatabaseSession, approval: Approval) -> None:
    agent = get_record(session, Agent, approval.user_id, approval.agent_id)
    text = REQUEST_TEXT.format(get_user(session, approval.user_id).language)
    set_thread_preview(session, agent, text)
    create_notification(session, approval.user_id, "approval", title=agent.name, body=text, agent_id=agent.id)


def _find_identical_approval(session: DatabaseSession, approval: Approval) -> Approval | None:
    statement = select(Approval).where(
        Approval.agent_id == approval.agent_id,
        Approval.state == "pending",
        Approval.expires_at > session.current_time,
        Approval.tool_name == approval.tool_name,
        Approval.arguments == approval.arguments,
    )
    return session.exec(statement).first()


def request_approval(
    session: DatabaseSession, turn: Turn, message_id: UUID, call: ToolCall, preview: ApprovalPreview
) -> None:
    """Store the exact call, end its message as `approval_pending` and notify the user.

    A repeated call shows the pending approval again, so that two cards cannot run one action twice. A
    handed-off turn always gets its own, because its handoff waits for that decision.
    """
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
    if not turn.handoff_chain:
        approval = _find_identical_approval(session, approval) or approval
    save_record(session, approval)
    result = ToolResult(PENDING_RESULT, cards=[ApprovalCard(approval_id=approval.id)])
    store_call_result(session, turn, message_id, result, status="approval_pending")
    _announce_approval(session, approval)


def request_job_approval(
    session: DatabaseSession, job: Job, tool_name: str, fields: Sequence[ApprovalField], expires_at: datetime
) -> Approval:
    """Ask for a decision that `job` waits for and acts on itself. No turn follows the decision."""
    assert job.agent_id is not None
    approval = Approval(
        user_id=job.user_id,
        agent_id=job.agent_id,
        job_id=job.id,
        tool_name=tool_name,
        arguments="{}",
        fields=[field.model_dump() | {"editable": False} for field in fields],
        expires_at=expires_at,
        created_at=session.current_time,
    )
    save_record(session, approval)
    append_message(
        session,
        get_record(session, Agent, job.user_id, job.agent_id),
        "tool",
        cards=[ApprovalCard(approval_id=approval.id)],
        model_text=f"A {job.type} job asked the user to approve {tool_name}.",
    )
    _announce_approval(session, approval)
    return approval


def close_approval(
    session: DatabaseSession, approval: Approval, state: Literal["expired", "cancelled"]
) -> None:
    """End a pending approval without a decision. Any other approval is unchanged."""
    if approval.state == "pending":
        approval.state = state
        save_record(session, approval)
        session.send_signal(APPROVAL_DECIDED, approval.id)
        session.run_hooks(ApprovalClosed(approval))


def expire_approvals(session: DatabaseSession) -> None:
    statement = select(Approval.user_id, Approval.id).where(
        Approval.state == "pending", Approval.expires_at <= session.current_time
    )
    for user_id, approval_id in sorted(session.exec(statement)):
        approval = get_record(session, Approval, user_id, approval_id)
        if approval.state == "pending" and approval.turn_id:
            append_message(
                session,
                get_record(session, Agent, user_id, approval.agent_id),
                "tool",
                EXPIRY_TEXT.format(get_user(session, user_id).language),
                model_text=f"The pending {approval.tool_name} call expired and was not run.",
            )
        close_approval(session, approval, "expired")


def expire_job_approvals(session: DatabaseSession, change: JobEnded) -> None:
    for approval in session.exec(select(Approval).where(Approval.job_id == change.job.id)).all():
        close_approval(session, approval, "expired")


def delete_agent_approvals(session: DatabaseSession, change: AgentDeleting | ThreadClearing) -> None:
    approvals = session.exec(select(Approval).where(Approval.agent_id == change.agent.id)).all()
    for approval in approvals:
        close_approval(session, approval, "cancelled")
    for approval in approvals:
        delete_record(session, approval)
