from collections.abc import Sequence
from dataclasses import dataclass
from typing import Any
from uuid import UUID

from sqlmodel import col, func, select

from deskmates.agents.models import Agent
from deskmates.core.batch_deletion import delete_batch
from deskmates.core.database import DatabaseSession
from deskmates.core.pagination import PageRequest, RecordPage, build_page, parse_integer_cursor
from deskmates.core.schemas import MAX_INTEGER
from deskmates.core.text import remove_nul_characters
from deskmates.messages.models import Message, MessageRole
from deskmates.tools.cards import Card
from deskmates.users.records import get_record, save_record
from deskmates.users.service import get_user

PREVIEW_LENGTH = 160


@dataclass(frozen=True)
class ThreadClearing:
    """Passed to hooks before all messages of the agent's thread are deleted."""

    agent: Agent


def serialize_cards(cards: Sequence[Card]) -> list[dict[str, Any]]:
    return [card.model_dump(mode="json") for card in cards]


def allocate_sequence(agent: Agent) -> int:
    agent.last_sequence += 1
    return agent.last_sequence


def set_thread_preview(session: DatabaseSession, agent: Agent, text: str) -> None:
    """Set the text that the agent grid shows as the thread's last message."""
    agent.last_message_at = session.current_time
    agent.last_message_text = text[:PREVIEW_LENGTH]
    save_record(session, agent)


def append_message(
    session: DatabaseSession,
    agent: Agent,
    role: MessageRole,
    text: str = "",
    *,
    cards: Sequence[Card] = (),
    model_text: str | None = None,
    **column_values: Any,
) -> Message:
    """Add a message to the end of the agent's thread. `column_values` sets further `Message` fields."""
    sequence = allocate_sequence(agent)
    text = remove_nul_characters(text)
    defaults: dict[str, Any] = {
        "turn_sequence": sequence,
        "timezone": get_user(session, agent.user_id).timezone,
    }
    message = Message(
        user_id=agent.user_id,
        agent_id=agent.id,
        sequence=sequence,
        role=role,
        text=text,
        model_text=model_text and remove_nul_characters(model_text),
        cards=serialize_cards(cards),
        created_at=session.current_time,
        **(defaults | column_values),
    )
    save_record(session, message)
    if message.has_untrusted_content and message.turn_id is None:
        agent.untrusted_content_sequence = sequence
    if message.tool_call is None:
        agent.last_message_at = session.current_time
        agent.last_message_text = text[:PREVIEW_LENGTH] or agent.last_message_text
        if role == "agent" or (role != "user" and text):
            agent.unread_count += 1
    save_record(session, agent)
    return message


def list_messages(
    session: DatabaseSession, user_id: UUID, agent_id: UUID, page: PageRequest
) -> RecordPage[Message]:
    """List messages newest first. The cursor is the sequence below which to read."""
    agent = get_record(session, Agent, user_id, agent_id)
    statement = select(Message).where(
        Message.agent_id == agent_id, Message.sequence > agent.cleared_through_sequence
    )
    if page.cursor:
        statement = statement.where(Message.sequence < parse_integer_cursor(page.cursor, MAX_INTEGER))
    rows = session.exec(statement.order_by(col(Message.sequence).desc()).limit(page.limit + 1)).all()
    return build_page(rows, page.limit, lambda message: str(message.sequence))


def mark_thread_read(session: DatabaseSession, user_id: UUID, agent_id: UUID, sequence: int) -> Agent:
    """Move the read marker forward to `sequence`. Messages that arrived after it stay unread."""
    agent = get_record(session, Agent, user_id, agent_id)
    read_sequence = min(sequence, agent.last_sequence)
    if read_sequence > agent.last_read_sequence:
        unread_count_query = select(func.count()).where(
            Message.agent_id == agent_id,
            Message.sequence > read_sequence,
            Message.role != "user",
            (col(Message.role) == "agent") | (col(Message.text) != ""),
            col(Message.tool_call).is_(None),
        )
        agent.unread_count = session.exec(unread_count_query).one()
        agent.last_read_sequence = read_sequence
        save_record(session, agent)
    return agent


def delete_cleared_messages(session: DatabaseSession, agent: Agent) -> None:
    """Delete one batch of cleared messages, and set `agent.is_purge_pending` if more remain."""
    is_cleared = (col(Message.agent_id) == agent.id) & (
        col(Message.sequence) <= agent.cleared_through_sequence
    )
    agent.is_purge_pending = not delete_batch(session, {"messages": is_cleared})


def clear_thread(session: DatabaseSession, user_id: UUID, agent_id: UUID) -> Agent:
    """Clear every message and delete the first batch. `cleared_through_sequence` replaces tombstones."""
    agent = get_record(session, Agent, user_id, agent_id)
    session.run_hooks(ThreadClearing(agent))
    agent.cleared_through_sequence = agent.last_read_sequence = agent.last_sequence
    delete_cleared_messages(session, agent)
    agent.unread_count = 0
    agent.last_message_text = None
    agent.untrusted_content_sequence = None
    save_record(session, agent)
    return agent
