"""Requests about reminders, tasks and notes."""

import re
from datetime import time
from typing import Any

from dev.model_server import ScriptedReply, call_tool
from dev.scripted_model.conversation import Conversation, Intent
from dev.scripted_model.dates import describe_local_time, split_local_time
from dev.scripted_model.wording import capitalize_first_letter

NOTE_TITLE_WORD_COUNT = 6


def _get_label(record: dict[str, Any]) -> str:
    return str(record.get("title") or record.get("text"))


def create_reminder(match: re.Match[str], conversation: Conversation) -> ScriptedReply:
    if conversation.tool_results:
        reminder = conversation.tool_results[-1]
        return ScriptedReply(f"Done. I'll remind you on **{describe_local_time(reminder['fire_at'])}**.")
    request_text, fire_at = split_local_time(conversation.text, conversation.local_time)
    text = re.sub(
        r"^[\s:,]*(?:(?:for|to|about|that)\s+)*|,?\s*please$", "", request_text.partition(match[0])[2]
    )
    if not text or fire_at is None:
        return ScriptedReply('Tell me what and when, as in "remind me to stretch in 20 minutes".')
    return call_tool("create_reminder", text=capitalize_first_letter(text), fire_at=fire_at)


def create_task(match: re.Match[str], conversation: Conversation) -> ScriptedReply:
    if conversation.tool_results:
        return ScriptedReply("It's on your task list.")
    title, due = split_local_time(match[1] or match[2], conversation.local_time, default_time=time(23, 59))
    return call_tool("create_task", title=capitalize_first_letter(title), due=due)


def create_note(match: re.Match[str], conversation: Conversation) -> ScriptedReply:
    if conversation.tool_results:
        return ScriptedReply("Saved in your notes.")
    title = " ".join(match["body"].split()[:NOTE_TITLE_WORD_COUNT])
    return call_tool("create_note", title=capitalize_first_letter(title), body=match["body"])


def list_records(match: re.Match[str], conversation: Conversation) -> ScriptedReply:
    record_type = match["record_type"].lower()
    if not conversation.tool_results:
        return call_tool(f"list_{record_type}s")
    lines = [f"- {_get_label(record)}" for record in conversation.tool_results[-1]["items"]]
    return ScriptedReply(
        "\n".join([f"Your {record_type}s:\n", *lines]) if lines else f"You have no {record_type}s."
    )


def _change_record(
    conversation: Conversation, record_type: str, label: str, verb: str, **changes: Any
) -> ScriptedReply:
    """List the records, then call `verb` on the first whose label contains `label`."""
    if not conversation.tool_results:
        return call_tool(f"list_{record_type}s")
    if len(conversation.tool_results) > 1:
        return ScriptedReply("Done.")
    for record in conversation.tool_results[0]["items"]:
        if label.strip(" .\"'").lower() in _get_label(record).lower():
            return call_tool(f"{verb}_{record_type}", **{f"{record_type}_id": record["id"]}, **changes)
    return ScriptedReply(f"I couldn't find that {record_type}.")


def complete_task(match: re.Match[str], conversation: Conversation) -> ScriptedReply:
    return _change_record(conversation, "task", match["label"], "update", done=True)


def move_reminder(match: re.Match[str], conversation: Conversation) -> ScriptedReply:
    _, fire_at = split_local_time(match["time"], conversation.local_time)
    return _change_record(conversation, "reminder", match["label"], "update", fire_at=fire_at)


def delete_record(match: re.Match[str], conversation: Conversation) -> ScriptedReply:
    return _change_record(conversation, match["record_type"].lower(), match["label"], "delete")


RECORD_TYPE = "(?P<record_type>reminder|task|note)"

RECORD_INTENTS = [
    Intent(
        "Remind me to call the plumber tomorrow at 9",
        r"remind me|(?:set|add|create) (?:me )?(?:a )?reminder|don't let me forget",
        create_reminder,
    ),
    Intent(
        "Add a task to send the invoice by Friday",
        r"(?:(?:add|create|new) (?:a )?(?:task|to-?do)|^to-?do)[:,]? (?:to )?(.+)"
        r"|add (.+) to my (?:task|to-?do)",
        create_task,
    ),
    Intent(
        "Make a note that the gate code is 4711",
        r"(?:(?:make|take|save|add|create|write) (?:a )?note|^note|(?:write|jot) down)"
        r"[:,]? (?:that )?(?P<body>.+)",
        create_note,
    ),
    Intent(
        "Show my reminders",
        rf"^(?:show|list|what are|what|which)(?: me)?(?: all)?(?: my)? {RECORD_TYPE}s",
        list_records,
    ),
    Intent(
        "Mark the invoice as done", r"^mark (?:the )?(?P<label>.+?)(?: task)?(?: as)? done", complete_task
    ),
    Intent(
        "Move the plumber reminder to Monday at 10",
        r"^(?:move|change) (?:the|my) (?P<label>.+) reminder to (?P<time>.+)",
        move_reminder,
    ),
    Intent(
        "Delete the plumber reminder",
        rf"^(?:delete|remove|cancel) (?:the|my) (?P<label>.+) {RECORD_TYPE}",
        delete_record,
    ),
]
