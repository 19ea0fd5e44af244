"""Requests that queue, stop and retry turns."""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import get_args
from uuid import UUID

from sqlalchemy import bindparam
from sqlmodel import col, select

from deskmates.agents.models import Agent
from deskmates.agents.service import get_active_agent
from deskmates.core.database import DatabaseSession
from deskmates.core.errors import InvalidInputError, InvalidStateError
from deskmates.messages.models import Message
from deskmates.messages.service import allocate_sequence
from deskmates.tools.types import TurnOrigin
from deskmates.turns.lifecycle import TURN_CANCELLED, TURN_QUEUED, end_turn
from deskmates.turns.models import Turn, TurnState
from deskmates.turns.schemas import MAX_MESSAGE_LENGTH, MessageSendRequest
from deskmates.turns.transcript import append_turn_message, discard_unfinished_reply, list_turn_messages
from deskmates.users.limits import check_record_limit
from deskmates.users.records import get_record
from deskmates.users.service import get_user

_SELECT_SENT_TURN = select(Turn).filter_by(
    agent_id=bindparam("agent_id"), client_message_id=bindparam("client_message_id")
)


class MessageTooLongError(InvalidInputError):
    code = "message_too_long"


class MessageClearedError(InvalidStateError):
    code = "message_cleared"


@dataclass(frozen=True)
class UserMessageStored:
    """Passed to hooks, which may complete the message or raise to refuse it."""

    turn: Turn
    message: Message


def enqueue_turn(
    session: DatabaseSession,
    agent: Agent,
    origin: TurnOrigin,
    *,
    source_id: UUID | None = None,
    timezone: str | None = None,
    handoff_chain: Sequence[UUID | str] = (),
    requires_confirmation: bool = False,
    has_untrusted_content: bool = False,
) -> Turn:
    """Queue a turn behind the agent's earlier ones. Add its prompt with `append_turn_message`."""
    turn = Turn(
        user_id=agent.user_id,
        agent_id=agent.id,
        sequence=allocate_sequence(agent),
        origin=origin,
        source_id=source_id,
        timezone=timezone or get_user(session, agent.user_id).timezone,
        handoff_chain=[str(agent_id) for agent_id in handoff_chain],
        requires_confirmation=requires_confirmation,
        has_untrusted_content=has_untrusted_content,
        created_at=session.current_time,
    )
    session.add(turn)
    session.send_signal(TURN_QUEUED, agent.id)
    return turn


def _list_uncleared_messages(session: DatabaseSession, turn: Turn) -> Sequence[Message]:
    if messages := list_turn_messages(session, turn):
        return messages
    raise MessageClearedError(f"The messages of turn_id={turn.id} were deleted when the thread was cleared")


def send_user_message(
    session: DatabaseSession, user_id: UUID, request: MessageSendRequest
) -> UserMessageStored:
    """Store the message and queue its turn, once for each `client_message_id`."""
    if len(request.text) > MAX_MESSAGE_LENGTH:
        raise MessageTooLongError(
            f"text has {len(request.text)} characters; the limit is {MAX_MESSAGE_LENGTH}"
        )
    agent = get_record(session, Agent, user_id, request.agent_id)
    parameters = {"agent_id": agent.id, "client_message_id": request.client_message_id}
    if existing_turn := session.scalar(_SELECT_SENT_TURN, parameters):
        return UserMessageStored(existing_turn, _list_uncleared_messages(session, existing_turn)[0])
    if get_active_agent(session, user_id, agent.id).kind == "image":
        raise InvalidInputError(f"agent_id={agent.id} has kind=image and takes no chat messages")
    check_record_limit(session, Message, user_id)

    turn = enqueue_turn(session, agent, "user", timezone=request.timezone)
    turn.client_message_id = request.client_message_id
    message = append_turn_message(
        session,
        turn,
        "user",
        request.text,
        status="sent",
        attachments=[str(attachment_id) for attachment_id in request.attachment_ids],
        client_message_id=request.client_message_id,
        composed_at=min(request.composed_at or session.current_time, session.current_time),
    )
    stored = UserMessageStored(turn, message)
    session.run_hooks(stored)
    return stored


def cancel_turn(session: DatabaseSession, user_id: UUID, turn_id: UUID) -> None:
    """End a queued turn, or ask the process that runs it to stop. An ended turn is unchanged."""
    turn = get_record(session, Turn, user_id, turn_id)
    if turn.state == "queued":
        end_turn(session, turn, "cancelled")
    elif turn.state == "running":
        turn.is_cancel_requested = True
        session.send_signal(TURN_CANCELLED, turn.id)


def _has_later_turn(session: DatabaseSession, turn: Turn) -> bool:
    # Naming every state lets the index on agent, state and sequence serve the query.
    statement = select(Turn.id).where(
        Turn.agent_id == turn.agent_id,
        col(Turn.state).in_(get_args(TurnState)),
        Turn.sequence > turn.sequence,
    )
    return session.exec(statement.limit(1)).first() is not None


def retry_turn(session: DatabaseSession, user_id: UUID, turn_id: UUID) -> None:
    """Queue a failed turn again, as the thread's last. The model continues from its stored tool results."""
    turn = get_record(session, Turn, user_id, turn_id)
    if turn.state != "failed":
        raise InvalidStateError(
            f"turn_id={turn_id} has state={turn.state}; only a failed turn can be retried"
        )
    agent = get_active_agent(session, user_id, turn.agent_id)
    discard_unfinished_reply(session, turn)
    messages = _list_uncleared_messages(session, turn)
    # The failed attempt or a later turn may already have done what was asked.
    has_side_effects = any(message.tool_effect in ("write", "external") for message in messages)
    turn.requires_confirmation |= has_side_effects or _has_later_turn(session, turn)
    turn.sequence = allocate_sequence(agent)
    for message in messages:
        message.turn_sequence = turn.sequence
    turn.state = "queued"
    turn.is_cancel_requested = False
    session.send_signal(TURN_QUEUED, turn.agent_id)
