"""Division of the context window between the system prompt, tools, summary, images and history."""

from collections.abc import Sequence
from dataclasses import dataclass, field
from itertools import dropwhile

from deskmates.context_window.entries import (
    HistoryStep,
    build_steps,
    close_untrusted_block,
    count_tokens,
    shorten_step,
)
from deskmates.context_window.reading import MAX_STEP_TOKENS
from deskmates.context_window.service import MessageRow, WindowState
from deskmates.context_window.tool_selection import select_tools
from deskmates.llm.tokens import (
    IMAGE_TOKENS,
    MIN_TEXT_TOKENS,
    compute_input_budget,
    estimate_entry_tokens,
    estimate_text_tokens,
    estimate_tool_tokens,
    truncate_text,
)
from deskmates.llm.types import (
    AssistantEntry,
    HistoryEntry,
    ModelImage,
    ModelRequest,
    ToolDefinition,
    UserEntry,
)
from deskmates.tools.untrusted import mark_untrusted

MAX_HISTORY_ROW_COUNT = 240
MAX_IMAGE_COUNT = 10
MAX_SUMMARY_TOKENS = 1_500
NOTICE_RESERVE_TOKENS = 150

# Fractions of the input budget.
MAX_SYSTEM_PROMPT_SHARE = 0.45
MAX_TOOL_SHARE = 0.4
MAX_SYSTEM_PROMPT_AND_TOOL_SHARE = 0.6
SUMMARY_SHARE = 0.08

# Fractions of the history budget.
MAX_IMAGE_SHARE = 0.5
MAX_STEP_SHARE = 0.4
MAX_CURRENT_TURN_SHARE = 0.9
# The cut moves in large steps, so that the provider's prompt cache stays valid in between.
CUT_TRIGGER_SHARE = 0.75
CUT_TARGET_SHARE = 0.35

# The step limit is rounded down to this, so that a small change of the system prompt does not move it.
STEP_LIMIT_GRANULARITY_TOKENS = 250

CONTINUATION_PROMPT = "[Posted by the app, not the user] Your reply was interrupted. Continue."


@dataclass
class MessageAttachments:
    """What the model is told about attached files, by the `sequence` of their message."""

    descriptions: dict[int, str] = field(default_factory=dict)
    images: dict[int, Sequence[ModelImage]] = field(default_factory=dict)
    are_images_refused: bool = False

    def count_images(self) -> int:
        return sum(map(len, self.images.values()))


@dataclass(frozen=True, kw_only=True)
class ThreadContext:
    """Everything that one request could hold, before the budget is applied."""

    system_prompt: str
    tools: Sequence[ToolDefinition]
    window: WindowState
    rows: Sequence[MessageRow]
    turn_sequence: int
    # Appended to the latest prompt.
    prompt_suffix: str = ""


@dataclass(frozen=True)
class FittedRequest:
    request: ModelRequest
    # The `turn_sequence` that the cut should move to, if the history has nearly filled its budget.
    next_cut_sequence: int | None


def compute_summary_budget(context_tokens: int) -> int:
    return min(int(compute_input_budget(context_tokens) * SUMMARY_SHARE), MAX_SUMMARY_TOKENS)


def _compute_step_limit(history_budget: int) -> int:
    token_count = min(int(history_budget * MAX_STEP_SHARE), MAX_STEP_TOKENS)
    return max(token_count - token_count % STEP_LIMIT_GRANULARITY_TOKENS, MIN_TEXT_TOKENS)


def _fit_steps(steps: Sequence[HistoryStep], token_budget: int, min_step_count: int) -> list[HistoryStep]:
    """Until the steps fit: shorten old tool results, drop old steps, and shorten what must stay."""
    fitted_steps = list(steps)
    excess_tokens = count_tokens(steps) - token_budget
    optional_count = max(len(steps) - min_step_count, 0)
    for index, step in enumerate(steps[:optional_count]):
        if excess_tokens > 0 and step.rows[-1].tool_call:
            fitted_steps[index] = shorten_step(step)
            excess_tokens -= step.token_count - fitted_steps[index].token_count
    while excess_tokens > 0 and len(fitted_steps) > min_step_count:
        excess_tokens -= fitted_steps.pop(0).token_count
    if excess_tokens > 0:
        return [shorten_step(step, _compute_step_limit(token_budget)) for step in fitted_steps]
    return fitted_steps


def _fit_history(
    steps: Sequence[HistoryStep], turn_sequence: int, token_budget: int
) -> Sequence[HistoryStep]:
    """The current turn's prompt and latest step always stay."""
    if count_tokens(steps) <= token_budget:
        return steps
    earlier_steps = [step for step in steps if step.turn_sequence < turn_sequence]
    prompt_steps = steps[len(earlier_steps) :][:1]
    reply_budget = int(token_budget * MAX_CURRENT_TURN_SHARE) - count_tokens(prompt_steps)
    reply_steps = _fit_steps(steps[len(earlier_steps) + 1 :], reply_budget, min_step_count=1)
    current_steps = [*prompt_steps, *reply_steps]
    return (
        _fit_steps(earlier_steps, token_budget - count_tokens(current_steps), min_step_count=0)
        + current_steps
    )


def _find_next_cut(steps: Sequence[HistoryStep], context: ThreadContext, token_budget: int) -> int | None:
    """Every cut lies before the current turn, and between two turns."""
    if max(count_tokens(steps) / token_budget, len(context.rows) / MAX_HISTORY_ROW_COUNT) < CUT_TRIGGER_SHARE:
        return None
    token_count = row_count = 0
    for step in reversed(steps):
        token_count += step.token_count
        row_count += len(step.rows)
        used_share = max(token_count / token_budget, row_count / MAX_HISTORY_ROW_COUNT)
        if used_share > CUT_TARGET_SHARE and step.turn_sequence < context.turn_sequence:
            return step.turn_sequence
    return None


def _append_descriptions(
    steps: Sequence[HistoryStep], attachments: MessageAttachments, max_tokens: int
) -> None:
    for step in steps:
        if description := attachments.descriptions.get(step.rows[0].sequence):
            step.entry.text += f"\n\n{close_untrusted_block(truncate_text(description, max_tokens))}"
            step.token_count = estimate_entry_tokens(step.entry)


def _attach_images(steps: Sequence[HistoryStep], attachments: MessageAttachments, image_count: int) -> None:
    """Attach the latest `image_count` images, and tell the model about any others."""
    for step in reversed(steps):
        message_images = attachments.images.get(step.rows[0].sequence)
        if message_images and isinstance(step.entry, UserEntry):
            step.entry.images = message_images[:image_count]
            image_count -= len(step.entry.images)
            if omitted_count := len(message_images) - len(step.entry.images):
                step.entry.text += f"\n[You cannot see {omitted_count} of this message's images]"


def _build_omission_entry(window: WindowState, summary_budget: int) -> UserEntry:
    text = "[Posted by the app, not the user] Some earlier messages were omitted to fit the context window."
    if not window.summary:
        return UserEntry(text)
    summary = truncate_text(window.summary, summary_budget)
    return UserEntry(
        f"{text} Summary:\n{mark_untrusted(summary) if window.has_untrusted_content else summary}"
    )


def fit_request(
    context: ThreadContext, attachments: MessageAttachments, context_tokens: int
) -> FittedRequest:
    input_budget = compute_input_budget(context_tokens)
    system_prompt = truncate_text(context.system_prompt, int(input_budget * MAX_SYSTEM_PROMPT_SHARE))
    system_tokens = estimate_text_tokens(system_prompt)
    tool_budget = min(
        input_budget * MAX_TOOL_SHARE, input_budget * MAX_SYSTEM_PROMPT_AND_TOOL_SHARE - system_tokens
    )
    tools, tool_tokens = context.tools, estimate_tool_tokens(context.tools)
    if tool_tokens > tool_budget:
        tools = select_tools(tools, context.rows, int(tool_budget))
        tool_tokens = estimate_tool_tokens(tools)
    summary_budget = compute_summary_budget(context_tokens)
    free_tokens = input_budget - system_tokens - tool_tokens - summary_budget - NOTICE_RESERVE_TOKENS

    image_limit = min(max(int(free_tokens * MAX_IMAGE_SHARE) // IMAGE_TOKENS, 1), MAX_IMAGE_COUNT)
    image_count = 0 if attachments.are_images_refused else min(attachments.count_images(), image_limit)
    history_budget = max(free_tokens - image_count * IMAGE_TOKENS, MIN_TEXT_TOKENS)

    step_limit = _compute_step_limit(history_budget)
    steps = build_steps(context.rows, step_limit)
    _append_descriptions(steps, attachments, step_limit // 2)
    fitted_steps = _fit_history(steps, context.turn_sequence, history_budget)
    _attach_images(fitted_steps, attachments, image_count)
    entries: list[HistoryEntry] = [step.entry for step in fitted_steps]
    if context.prompt_suffix:
        next(
            entry for entry in reversed(entries) if isinstance(entry, UserEntry)
        ).text += context.prompt_suffix
    if (
        context.window.cut_sequence
        or len(fitted_steps) < len(steps)
        or len(context.rows) == MAX_HISTORY_ROW_COUNT
    ):
        entries.insert(0, _build_omission_entry(context.window, summary_budget))
    # Providers require a history to start with a user entry.
    entries = list(dropwhile(lambda entry: isinstance(entry, AssistantEntry), entries))
    # They also reject one that ends with the model's text, as it does when a turn broke off before its call.
    if entries and isinstance(entries[-1], AssistantEntry) and not entries[-1].tool_exchanges:
        entries.append(UserEntry(CONTINUATION_PROMPT))
    return FittedRequest(
        ModelRequest(system_prompt, entries, tools), _find_next_cut(steps, context, history_budget)
    )
