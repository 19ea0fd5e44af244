"""Conversion of stored messages into history entries. It uses stored values only, so it is cacheable."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import timedelta
from itertools import groupby

from deskmates.context_window.reading import format_cut_notice
from deskmates.context_window.service import MessageRow
from deskmates.core.timezones import format_local_time
from deskmates.llm.tokens import MIN_TEXT_TOKENS, estimate_entry_tokens, estimate_text_tokens, slice_text
from deskmates.llm.types import AssistantEntry, HistoryEntry, ToolCall, ToolExchange, UserEntry
from deskmates.messages.models import StoredToolCall
from deskmates.tools.untrusted import mark_untrusted

SIGNIFICANT_DELAY = timedelta(minutes=2)
OMITTED_ARGUMENTS = '{"omitted":"The arguments are too long to repeat here"}'


@dataclass(slots=True)
class HistoryStep:
    """One prompt, or one model reply with all its calls and results. It is never split."""

    rows: Sequence[MessageRow]
    entry: HistoryEntry
    token_count: int

    @property
    def turn_sequence(self) -> int:
        return self.rows[0].turn_sequence


def close_untrusted_block(text: str) -> str:
    """Restore the closing tag of marked text that was truncated inside a block."""
    is_open = text.rfind("<untrusted_data>") > text.rfind("</untrusted_data>")
    return f"{text}\n</untrusted_data>" if is_open else text


def _format_content(row: MessageRow, content: str, max_tokens: int) -> str:
    """The notice of a cut follows the closing tag, since it is not third-party text."""
    visible_content = slice_text(content, max_tokens)
    text = mark_untrusted(visible_content) if row.has_untrusted_content and content else visible_content
    if len(visible_content) < len(content):
        text += format_cut_notice(row, len(visible_content))
    return text


def _build_user_entry(row: MessageRow, max_tokens: int) -> UserEntry:
    composed_at = row.composed_at or row.created_at
    header = f"{format_local_time(composed_at, row.timezone)} {row.timezone}"
    if row.created_at - composed_at > SIGNIFICANT_DELAY:
        header += f"; delivered {format_local_time(row.created_at, row.timezone)}"
    if row.role != "user":
        header += "; posted by the app, not the user"
    return UserEntry(f"[{header}]\n{_format_content(row, row.model_text or row.text, max_tokens)}")


def _build_tool_exchange(row: MessageRow, stored_call: StoredToolCall, max_tokens: int) -> ToolExchange:
    arguments = stored_call["arguments"]
    if estimate_text_tokens(arguments) > max_tokens:
        arguments = OMITTED_ARGUMENTS
    result_tokens = max(max_tokens - estimate_text_tokens(arguments), MIN_TEXT_TOKENS)
    return ToolExchange(
        ToolCall(stored_call["id"], stored_call["name"], arguments, stored_call["provider_data"]),
        _format_content(row, stored_call["result"] or "", result_tokens),
        is_error=stored_call["status"] in ("failed", "interrupted"),
    )


def _build_assistant_entry(rows: Sequence[MessageRow], max_tokens: int) -> AssistantEntry:
    row_tokens = max(max_tokens // len(rows), MIN_TEXT_TOKENS)
    entry = AssistantEntry("", provider_data=rows[0].provider_data)
    for row in rows:
        model_output = row.tool_call["arguments"] if row.tool_call else row.text
        if row.tool_call:
            entry.tool_exchanges.append(_build_tool_exchange(row, row.tool_call, row_tokens))
        else:
            entry.text += _format_content(row, model_output, row_tokens)
        # Opaque fields can repeat the whole output, which would undo a cut.
        if entry.provider_data and estimate_text_tokens(model_output) > row_tokens:
            entry.provider_data = None
    return entry


def _build_step(rows: Sequence[MessageRow], max_tokens: int) -> HistoryStep:
    row = rows[0]
    # The app also posts in the agent's name, and the model must not take such text for its own words.
    is_reply = row.tool_call or (row.role == "agent" and not (row.model_text or row.has_untrusted_content))
    entry = _build_assistant_entry(rows, max_tokens) if is_reply else _build_user_entry(row, max_tokens)
    return HistoryStep(rows, entry, estimate_entry_tokens(entry))


def build_steps(rows: Sequence[MessageRow], max_step_tokens: int) -> list[HistoryStep]:
    """Group `rows` into steps, and cut the content of each at `max_step_tokens`."""
    nonempty_rows = (row for row in rows if row.role != "agent" or row.text or row.model_text)
    groups = groupby(nonempty_rows, key=lambda row: row.step_id or row.sequence)
    return [_build_step(list(group), max_step_tokens) for _, group in groups]


def shorten_step(step: HistoryStep, max_tokens: int = MIN_TEXT_TOKENS) -> HistoryStep:
    """Rebuild `step` with less content and without the model's reasoning."""
    shortened_step = _build_step([row._replace(provider_data=None) for row in step.rows], max_tokens)
    return shortened_step if shortened_step.token_count < step.token_count else step


def count_tokens(steps: Sequence[HistoryStep]) -> int:
    return sum(step.token_count for step in steps)
