"""Conversion of stored messages into the history that a model reads."""

from collections.abc import Sequence
from datetime import timedelta
from itertools import dropwhile, groupby

from sqlmodel import col, select

from deskmates.core.database import DatabaseSession
from deskmates.core.timezones import format_local_time
from deskmates.llm.types import AssistantEntry, HistoryEntry, ToolCall, ToolExchange, UserEntry
from deskmates.messages.models import Message, StoredToolCall
from deskmates.tools.untrusted import mark_untrusted
from deskmates.turns.models import Turn

MAX_HISTORY_MESSAGE_COUNT = 100
SIGNIFICANT_DELAY = timedelta(minutes=2)


def _build_user_entry(message: Message) -> UserEntry:
    """Start the text with a header built from stored values, so that the prompt prefix stays cacheable."""
    composed_at = message.composed_at or message.created_at
    header = f"{format_local_time(composed_at, message.timezone)} {message.timezone}"
    if message.created_at - composed_at > SIGNIFICANT_DELAY:
        header += f"; delivered {format_local_time(message.created_at, message.timezone)}"
    if message.role != "user":
        header += "; posted by the app, not the user"
    text = message.model_text or message.text
    return UserEntry(f"[{header}]\n{mark_untrusted(text) if message.has_untrusted_content else text}")


def _build_tool_exchange(message: Message, stored_call: StoredToolCall) -> ToolExchange:
    call = ToolCall(
        stored_call["id"], stored_call["name"], stored_call["arguments"], stored_call["provider_data"]
    )
    result = stored_call["result"] or ""
    return ToolExchange(
        call, mark_untrusted(result) if message.has_untrusted_content else result, message.error is not None
    )


def _build_assistant_entry(step_messages: Sequence[Message]) -> AssistantEntry:
    return AssistantEntry(
        text="".join(message.text for message in step_messages if message.role == "agent"),
        tool_exchanges=[
            _build_tool_exchange(message, message.tool_call) for message in step_messages if message.tool_call
        ],
        provider_data=step_messages[0].provider_data,
    )


def convert_messages(messages: Sequence[Message]) -> list[HistoryEntry]:
    entries: list[HistoryEntry] = []
    for _, group in groupby(messages, key=lambda message: message.step_id or message.id):
        step_messages = list(group)
        if step_messages[0].role != "agent" and step_messages[0].tool_call is None:
            entries.append(_build_user_entry(step_messages[0]))
            continue
        entry = _build_assistant_entry(step_messages)
        if entry.text or entry.tool_exchanges:
            entries.append(entry)
    # Providers require a history to start with a user entry.
    return list(dropwhile(lambda entry: isinstance(entry, AssistantEntry), entries))


def load_history(session: DatabaseSession, turn: Turn) -> list[HistoryEntry]:
    """Load the latest messages up to and including those of `turn`."""
    statement = (
        select(Message)
        .where(Message.agent_id == turn.agent_id, Message.turn_sequence <= turn.sequence)
        .order_by(col(Message.turn_sequence).desc(), col(Message.sequence).desc())
        .limit(MAX_HISTORY_MESSAGE_COUNT)
    )
    entries = convert_messages(session.exec(statement).all()[::-1])
    if session.current_time - turn.created_at > SIGNIFICANT_DELAY:
        latest_prompt = next(entry for entry in reversed(entries) if isinstance(entry, UserEntry))
        latest_prompt.text += f"\n[It is now {format_local_time(session.current_time, turn.timezone)}]"
    return entries
