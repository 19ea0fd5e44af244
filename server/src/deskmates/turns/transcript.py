"""The messages that a turn writes."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from itertools import takewhile
from typing import Any
from uuid import UUID

import orjson
from sqlmodel import col, select

from deskmates.agents.models import Agent
from deskmates.core.database import DatabaseSession
from deskmates.core.errors import DeskmatesError
from deskmates.core.text import remove_nul_characters
from deskmates.llm.types import ToolCall
from deskmates.messages.models import Message, MessageRole, StoredToolCall, ToolCallStatus
from deskmates.messages.schemas import MessagePublic
from deskmates.messages.service import append_message, serialize_cards
from deskmates.tools.errors import OutcomeUnknownError, ToolError
from deskmates.tools.types import ToolResult
from deskmates.turns.models import Approval, Turn
from deskmates.turns.restrictions import require_confirmation_in_next_turn
from deskmates.turns.schemas import ToolCallEvent
from deskmates.users.records import delete_record, find_record, get_record, save_record


@dataclass(frozen=True)
class ToolCallEnded:
    """Passed to hooks in the transaction that stores a call's result, before `message` is published."""

    turn: Turn
    message: Message
    resolved_arguments: Mapping[str, object]


def append_turn_message(
    session: DatabaseSession, turn: Turn, /, role: MessageRole, text: str = "", **column_values: Any
) -> Message:
    """Call `append_message` for a message that belongs to `turn`."""
    agent = get_record(session, Agent, turn.user_id, turn.agent_id)
    return append_message(
        session,
        agent,
        role,
        text,
        turn_id=turn.id,
        turn_sequence=turn.sequence,
        timezone=turn.timezone,
        **column_values,
    )


def list_turn_messages(session: DatabaseSession, turn: Turn) -> Sequence[Message]:
    statement = select(Message).filter_by(agent_id=turn.agent_id, turn_sequence=turn.sequence)
    return session.exec(statement.order_by(col(Message.sequence))).all()


def discard_unfinished_reply(session: DatabaseSession, turn: Turn) -> None:
    """Delete the text after the turn's last call. A model rejects a history that ends with its own text."""
    for message in takewhile(lambda item: item.role == "agent", reversed(list_turn_messages(session, turn))):
        delete_record(session, message)


def publish_tool_call(session: DatabaseSession, turn: Turn, message: Message) -> None:
    event = ToolCallEvent(
        agent_id=turn.agent_id, turn_id=turn.id, message=MessagePublic.model_validate(message)
    )
    session.publish_event(turn.user_id, event)


def store_call_start(session: DatabaseSession, turn: Turn, call: ToolCall, **column_values: Any) -> Message:
    stored_call = StoredToolCall(
        id=call.id,
        name=call.name,
        arguments=call.arguments,
        provider_data=call.provider_data,
        status="running",
        result=None,
    )
    return append_turn_message(
        session, turn, "tool", status="streaming", tool_call=stored_call, **column_values
    )


def find_decided_approval(session: DatabaseSession, turn: Turn) -> Approval | None:
    """Load the approval whose decision started `turn`."""
    if turn.origin != "approval" or turn.source_id is None:
        return None
    return find_record(session, Approval, turn.user_id, turn.source_id)


def _store_approval_outcome(session: DatabaseSession, turn: Turn, message: Message) -> None:
    approval = find_decided_approval(session, turn)
    if approval is None or approval.result_message_id != message.id:
        return
    if message.error is None:
        approval.outcome = "succeeded"
    else:
        approval.error_code = message.error["code"]
        approval.outcome = "unknown" if approval.error_code == OutcomeUnknownError.code else "failed"
    save_record(session, approval)


def _end_call(
    session: DatabaseSession,
    turn: Turn,
    message: Message,
    status: ToolCallStatus,
    result: str,
    resolved_arguments: Mapping[str, object] | None = None,
) -> None:
    assert message.tool_call is not None
    message.tool_call = {**message.tool_call, "status": status, "result": result}
    save_record(session, message)
    _store_approval_outcome(session, turn, message)
    session.run_hooks(ToolCallEnded(turn, message, resolved_arguments or {}))
    publish_tool_call(session, turn, message)


def store_call_result(
    session: DatabaseSession,
    turn: Turn,
    message_id: UUID,
    result: ToolResult,
    *,
    status: ToolCallStatus = "succeeded",
    is_untrusted: bool = False,
) -> None:
    message = get_record(session, Message, turn.user_id, message_id)
    message.status = "done"
    message.cards = serialize_cards(result.cards)
    message.attachments = [str(attachment_id) for attachment_id in result.attachment_ids]
    message.has_untrusted_content = is_untrusted or result.is_untrusted
    turn.has_untrusted_content |= message.has_untrusted_content
    content = result.content if isinstance(result.content, str) else orjson.dumps(result.content).decode()
    _end_call(session, turn, message, status, content, result.resolved_arguments)


def store_call_failure(
    session: DatabaseSession,
    turn: Turn,
    message_id: UUID,
    error: DeskmatesError,
    status: ToolCallStatus = "failed",
) -> None:
    message = get_record(session, Message, turn.user_id, message_id)
    message.status = "failed"
    message.text = remove_nul_characters(str(error))
    message.error = error.to_response().model_dump()
    if isinstance(error, ToolError):
        message.cards = serialize_cards(error.cards)
    if isinstance(error, OutcomeUnknownError):
        turn.requires_confirmation = True
        require_confirmation_in_next_turn(get_record(session, Agent, turn.user_id, turn.agent_id))
    _end_call(session, turn, message, status, orjson.dumps({"error": message.error}).decode())
