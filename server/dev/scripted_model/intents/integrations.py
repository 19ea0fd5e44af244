"""Requests about calendars, mail and the other integrations."""

import re
from collections.abc import Callable
from datetime import datetime, time, timedelta
from typing import Any

from dev.model_server import ScriptedReply, call_tool
from dev.scripted_model.conversation import Conversation, Intent
from dev.scripted_model.dates import describe_local_time, split_local_time

DEFAULT_REPLY = "Thanks for your mail. I'll get back to you tomorrow."
# The tool that gives an overview of each service, and the field of its items to show.
OVERVIEWS = {
    "google_drive": ("search_drive", "name"),
    "trello": ("list_boards", "name"),
    "telegram": ("read_messenger_messages", "text"),
    "whatsapp": ("read_messenger_messages", "text"),
    "notion": ("search_notion", "title"),
    "slack": ("list_channels", "name"),
    "discord": ("list_channels", "name"),
    "github": ("search_issues", "title"),
    "jira": ("search_issues", "title"),
}


def _call_service_tool(
    conversation: Conversation, service: str, name: str, /, **arguments: Any
) -> ScriptedReply:
    """Like a real model, call only a tool that was offered."""
    if any(tool["function"]["name"] == name for tool in conversation.body.get("tools", [])):
        return call_tool(name, **arguments)
    return call_tool("check_integration", service=service)


def _format_items(
    conversation: Conversation, heading: str, format_item: Callable[[dict[str, Any]], str]
) -> ScriptedReply:
    lines = [f"- {format_item(item)}" for item in conversation.tool_results[-1]["items"]]
    return ScriptedReply("\n".join([f"{heading}\n", *lines]) if lines else "I found nothing.")


def read_calendar(match: re.Match[str], conversation: Conversation) -> ScriptedReply:
    asks_for_free_time = "free" in match[0].lower()
    if not conversation.tool_results:
        day = datetime.fromisoformat(
            split_local_time(conversation.text, conversation.local_time)[1] or str(conversation.local_time)
        )
        start = datetime.combine(day, time())
        period = {"start": start.isoformat(), "end": (start + timedelta(days=1)).isoformat()}
        name = "find_free_time" if asks_for_free_time else "list_events"
        return _call_service_tool(conversation, "calendar", name, **period)

    def format_period(item: dict[str, Any]) -> str:
        times = "All day" if item.get("all_day") else f"{item['start'][-5:]}–{item['end'][-5:]}"
        return f"**{times}** {item.get('title', '')}"

    return _format_items(
        conversation, "You're free:" if asks_for_free_time else "On your calendar:", format_period
    )


def create_event(match: re.Match[str], conversation: Conversation) -> ScriptedReply:
    if conversation.tool_results:
        return ScriptedReply(f"Booked for **{describe_local_time(conversation.tool_results[-1]['start'])}**.")
    title, start = split_local_time(f"{match['title']} {match['rest']}", conversation.local_time)
    if not title or start is None:
        return ScriptedReply('Tell me what and when, as in "put yoga on my calendar tomorrow at 6pm".')
    return _call_service_tool(conversation, "calendar", "create_event", title=title.capitalize(), start=start)


def list_unread_mail(_match: re.Match[str], conversation: Conversation) -> ScriptedReply:
    if not conversation.tool_results:
        return _call_service_tool(conversation, "mail", "search_mail", unread_only=True)
    return _format_items(
        conversation,
        "Unread mail:",
        lambda mail: f"**{mail['subject']}** from {mail['from'].partition(' <')[0]}",
    )


def send_mail(match: re.Match[str], conversation: Conversation) -> ScriptedReply:
    if conversation.tool_results:
        return ScriptedReply("Sent.")
    body = match["body"] or "Hello!"
    subject = " ".join(body.split()[:6])
    return _call_service_tool(
        conversation, "mail", "send_mail", to=[match["address"]], subject=subject, body=body
    )


def reply_to_mail(match: re.Match[str], conversation: Conversation) -> ScriptedReply:
    if not conversation.tool_results:
        criteria = {"sender": match["sender"]} if match["sender"] else {}
        return _call_service_tool(conversation, "mail", "search_mail", **criteria)
    if len(conversation.tool_results) > 1:
        return ScriptedReply("Sent.")
    if not (mails := conversation.tool_results[0]["items"]):
        return ScriptedReply("I found no mail to reply to.")
    return call_tool("send_mail", reply_to_message_id=mails[0]["id"], body=match["body"] or DEFAULT_REPLY)


def post_to_channel(match: re.Match[str], conversation: Conversation) -> ScriptedReply:
    if conversation.tool_results:
        return ScriptedReply("Posted.")
    service = match["service"].lower()
    arguments = {"account": service, "channel": match["channel"], "text": match["text"]}
    return _call_service_tool(conversation, service, "post_to_channel", **arguments)


def show_overview(match: re.Match[str], conversation: Conversation) -> ScriptedReply:
    service = match["service"].lower().replace("drive", "google_drive")
    name, field_name = OVERVIEWS[service]
    if not conversation.tool_results:
        return _call_service_tool(conversation, service, name, account=service)
    return _format_items(conversation, "Here's what I found:", lambda item: str(item[field_name]))


INTEGRATION_INTENTS = [
    Intent(
        "Mail maya@example.com that the drafts are ready",
        r"^(?:send (?:an? )?)?e?-?mail (?:to )?(?P<address>[\w.+-]+@[\w.-]*\w)"
        r"[:,]?\s*(?:that |saying )?(?P<body>.*)",
        send_mail,
    ),
    Intent(
        "Reply to Maya: Friday works",
        r"^reply to (?P<sender>[\w@. ]+?)(?::| that| saying) (?P<body>.+)"
        r"|^(?:(?:draft|write) a )?reply to (?:my|the) (?:latest|last) e?-?mail",
        reply_to_mail,
    ),
    Intent(
        "Post to #general on Slack: I'm running late",
        r"^post (?:to|in) (?P<channel>\S+) on (?P<service>slack|discord):? (?P<text>.+)",
        post_to_channel,
    ),
    Intent(
        "Put yoga on my calendar tomorrow at 6pm",
        r"^(?:add|put|book) (?P<title>.+?) (?:to|on|in) my calendar(?P<rest>.*)",
        create_event,
    ),
    Intent(
        "What's on my calendar today?",
        r"^(?:what|show|check|list).*\bmy (?:\w+ )?calendar|^when am I free",
        read_calendar,
    ),
    Intent(
        "Summarise my unread mail",
        r"^(?:summari[sz]e|show|check|list|read|any)\b.*\b(?:unread|inbox|(?:my|new) (?:e-?|g)?mails?)\b",
        list_unread_mail,
    ),
    Intent(
        "Show my Trello boards",
        r"^(?:show|check|list|what)\b.*\bmy (?:google )?"
        r"(?P<service>drive|trello|telegram|whatsapp|notion|slack|discord|github|jira)\b",
        show_overview,
    ),
]
