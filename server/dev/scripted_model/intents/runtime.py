"""Handoffs, decisions on approvals, and questions to the guide."""

import re

from dev.model_server import ScriptedReply, call_tool
from dev.scripted_model.conversation import Conversation, Intent


def acknowledge_decision(match: re.Match[str], _conversation: Conversation) -> ScriptedReply:
    return ScriptedReply("OK, I won’t do that." if match["decision"] == "rejected" else "Done.")


def create_handoff(match: re.Match[str], conversation: Conversation) -> ScriptedReply:
    agent_name = match["agent_name"]
    if not conversation.tool_results:
        mode = "async" if match["background"] else "sync"
        return call_tool("create_handoff", agent_name=agent_name, request=match["request"], mode=mode)
    if reply := conversation.tool_results[-1].get("reply"):
        return ScriptedReply(f"{agent_name} says: {reply}")
    return ScriptedReply(f"I've asked {agent_name}. The result will appear here.")


def repeat_help_topic(match: re.Match[str], _conversation: Conversation) -> ScriptedReply:
    return ScriptedReply(match["text"])


RUNTIME_INTENTS = [
    Intent("", r"<help_topic>\n(?P<text>.+?)\n</help_topic>", repeat_help_topic),
    Intent(
        "", r"^The user (?:edited and )?(?P<decision>approved|rejected) the pending", acknowledge_decision
    ),
    Intent(
        "Ask Otto to add a task to book the venue",
        r"^(?P<background>in the background,? )?(?:please )?ask (?P<agent_name>.{1,40}?) to (?P<request>.+)",
        create_handoff,
    ),
]
