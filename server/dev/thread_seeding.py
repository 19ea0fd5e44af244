"""Bulk insertion of a long thread, for tests and benchmarks."""

from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import insert, update
from sqlmodel import Session

from deskmates.agents.models import Agent
from deskmates.messages.models import Message

FILLER_TEXT = "stored message " * 13


def build_thread_rows(first_sequence: int, message_count: int) -> list[dict[str, Any]]:
    """Build the columns of messages that alternate between the user and the agent."""
    return [
        {
            "sequence": first_sequence + index,
            "turn_sequence": first_sequence + index - index % 2,
            "role": "agent" if index % 2 else "user",
            "text": f"Message {index}: {FILLER_TEXT}",
        }
        for index in range(message_count)
    ]


def seed_thread(
    session: Session, agent_id: UUID, message_count: int, created_at: datetime, **column_values: Any
) -> None:
    """Append `message_count` messages to the agent's thread."""
    agent = session.get_one(Agent, agent_id)
    first_sequence = agent.last_sequence + 1
    template = Message(
        user_id=agent.user_id,
        agent_id=agent_id,
        sequence=0,
        turn_sequence=0,
        role="user",
        timezone="UTC",
        created_at=created_at,
        updated_at=created_at,
        **column_values,
    ).model_dump(exclude={"id"})
    rows = [template | row for row in build_thread_rows(first_sequence, message_count)]
    session.connection().execute(insert(Message), rows)
    session.exec(
        update(Agent).filter_by(id=agent_id).values(last_sequence=Agent.last_sequence + message_count)
    )
