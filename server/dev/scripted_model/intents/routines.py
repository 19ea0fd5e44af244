"""Requests about check-ins and repeating reminders, and the runs of check-ins."""

import json
import re

from dev.model_server import ScriptedReply, call_tool
from dev.scripted_model.conversation import Conversation, Intent
from dev.scripted_model.dates import WEEKDAYS, describe_local_time, split_local_time
from dev.scripted_model.wording import capitalize_first_letter

RULES = {
    "hour": "FREQ=HOURLY",
    "day": "FREQ=DAILY",
    "morning": "FREQ=DAILY",
    "evening": "FREQ=DAILY",
    "weekday": "FREQ=WEEKLY;BYDAY=MO,TU,WE,TH,FR",
    "week": "FREQ=WEEKLY",
    "month": "FREQ=MONTHLY",
} | {name: f"FREQ=WEEKLY;BYDAY={name[:2].upper()}" for name in WEEKDAYS}
PERIOD_PATTERN = rf"\bevery (?P<period>{'|'.join(RULES)})\b"


def _split_schedule(match: re.Match[str], conversation: Conversation) -> tuple[str, str, str]:
    """Return the request without its schedule, the rule, and the local start time."""
    period = match["period"].lower()
    time_of_day = period if period in ("morning", "evening") else ""
    request_text = re.sub(PERIOD_PATTERN, time_of_day, conversation.text, flags=re.IGNORECASE)
    text, starts_at = split_local_time(request_text, conversation.local_time)
    _, default_start = split_local_time("in an hour" if period == "hour" else "at 9", conversation.local_time)
    text = re.sub(r"^remind me (?:to |about )?", "", text, flags=re.IGNORECASE)
    return capitalize_first_letter(text), RULES[period], str(starts_at or default_start)


def create_repeating_reminder(match: re.Match[str], conversation: Conversation) -> ScriptedReply:
    if conversation.tool_results:
        first_time = describe_local_time(conversation.tool_results[-1]["fire_at"])
        return ScriptedReply(f"Done. The first reminder is on **{first_time}**.")
    text, rrule, fire_at = _split_schedule(match, conversation)
    return call_tool("create_reminder", text=text, fire_at=fire_at, rrule=rrule)


def create_routine(match: re.Match[str], conversation: Conversation) -> ScriptedReply:
    if conversation.tool_results:
        first_time = describe_local_time(conversation.tool_results[-1]["next_run_at"])
        return ScriptedReply(f"Done. I'll first check in on **{first_time}**.")
    prompt, rrule, starts_at = _split_schedule(match, conversation)
    return call_tool(
        "create_routine", title=prompt[:80], prompt=prompt, rrule=rrule, starts_at=starts_at, is_pulse=True
    )


def set_routine_paused(match: re.Match[str], conversation: Conversation) -> ScriptedReply:
    if not conversation.tool_results:
        return call_tool("list_routines")
    if len(conversation.tool_results) > 1:
        return ScriptedReply("Done.")
    for routine in conversation.tool_results[0]["items"]:
        if match["label"].strip().lower() in routine["title"].lower():
            return call_tool(
                "update_routine", routine_id=routine["id"], paused=match["verb"].lower() == "pause"
            )
    return ScriptedReply("I couldn't find that check-in.")


def report_digest(match: re.Match[str], conversation: Conversation) -> ScriptedReply:
    digest = re.search(r"<untrusted_data>\n(.*)\n</untrusted_data>", conversation.text)
    if digest is None:
        return ScriptedReply("I checked in as scheduled. A real model would follow your instructions here.")
    sections = [
        f"**{name.replace('_', ' ').capitalize()}:** {', '.join(entry['title'] for entry in entries)}"
        for name, entries in json.loads(digest[1]).items()
    ]
    return ScriptedReply("\n\n".join(sections) or match["empty_report"])


ROUTINE_INTENTS = [
    Intent("", r'^A scheduled check-in is due\..*?exactly "(?P<empty_report>[^"]+)"', report_digest),
    Intent(
        "Remind me to stretch every weekday at 11",
        rf"^(?=.*remind me).*{PERIOD_PATTERN}",
        create_repeating_reminder,
    ),
    Intent("Every morning at 8, summarise my day", rf"^(?!.*https?://){PERIOD_PATTERN}.+", create_routine),
    Intent(
        "Pause my check-in",
        r"^(?P<verb>pause|resume) (?:the|my) (?P<label>.*?)(?:check-in|routine)",
        set_routine_paused,
    ),
]
