"""Database access. What runs before each reply reads plain columns with statements that are built once."""

from collections.abc import Sequence
from datetime import datetime
from typing import Any, NamedTuple
from uuid import UUID

from sqlalchemy import bindparam, delete, select
from sqlmodel import col

from deskmates.agents.models import Agent
from deskmates.context_window.models import ThreadWindow
from deskmates.core.database import DatabaseSession
from deskmates.messages.models import Message, MessageRole, StoredToolCall
from deskmates.messages.service import ThreadClearing


class MessageRow(NamedTuple):
    """The `Message` columns that a model's history needs."""

    sequence: int
    turn_sequence: int
    step_id: UUID | None
    role: MessageRole
    text: str
    model_text: str | None
    attachments: list[str]
    created_at: datetime
    composed_at: datetime | None
    timezone: str
    tool_call: StoredToolCall | None
    has_untrusted_content: bool
    provider_data: dict[str, Any] | None


class WindowState(NamedTuple):
    """The `ThreadWindow` columns. The defaults describe a thread that has no such row."""

    cut_sequence: int = 0
    summary: str = ""
    summary_sequence: int = 0
    has_untrusted_content: bool = False
    image_refusal_sequence: int = 0


_SELECT_WINDOW_STATE = select(*(getattr(ThreadWindow, name) for name in WindowState._fields)).where(
    col(ThreadWindow.agent_id) == bindparam("agent_id")
)
_SELECT_MESSAGE_ROWS = (
    select(*(getattr(Message, name) for name in MessageRow._fields))
    .where(
        col(Message.agent_id) == bindparam("agent_id"),
        col(Message.turn_sequence) > bindparam("after_sequence"),
        col(Message.turn_sequence) <= bindparam("through_sequence"),
    )
    .order_by(col(Message.turn_sequence).desc(), col(Message.sequence).desc())
    .limit(bindparam("row_limit"))
)


def load_window_state(session: DatabaseSession, agent_id: UUID) -> WindowState:
    row = session.connection().execute(_SELECT_WINDOW_STATE, {"agent_id": agent_id}).first()
    return WindowState._make(row) if row else WindowState()


def load_message_rows(
    session: DatabaseSession, agent_id: UUID, *, after_sequence: int, through_sequence: int, row_limit: int
) -> Sequence[MessageRow]:
    """Load the latest `row_limit` messages in a range of `turn_sequence`, oldest first."""
    parameters = {
        "agent_id": agent_id,
        "after_sequence": after_sequence,
        "through_sequence": through_sequence,
        "row_limit": row_limit,
    }
    rows = session.connection().execute(_SELECT_MESSAGE_ROWS, parameters).all()
    return [MessageRow._make(row) for row in reversed(rows)]


def update_window(session: DatabaseSession, agent: Agent, **column_values: Any) -> None:
    window = session.get(ThreadWindow, agent.id) or ThreadWindow(agent_id=agent.id, user_id=agent.user_id)
    window.sqlmodel_update(column_values)
    session.add(window)


def delete_window(session: DatabaseSession, change: ThreadClearing) -> None:
    session.connection().execute(delete(ThreadWindow).where(col(ThreadWindow.agent_id) == change.agent.id))
