"""Requests about memories, and searches."""

import re

from dev.model_server import ScriptedReply, call_tool
from dev.scripted_model.conversation import Conversation, Intent
from dev.scripted_model.wording import capitalize_first_letter

MEMORY_LINE_PATTERN = re.compile(r"^\[([0-9a-f]{8})\] (.+)$", re.MULTILINE)


def _read_memories(conversation: Conversation) -> dict[str, str]:
    return dict(MEMORY_LINE_PATTERN.findall(conversation.body["messages"][0]["content"]))


def _find_memory_id(conversation: Conversation, subject: str) -> str | None:
    memories = _read_memories(conversation).items()
    return next((memory_id for memory_id, text in memories if subject.lower() in text.lower()), None)


def save_memory(match: re.Match[str], conversation: Conversation) -> ScriptedReply:
    if conversation.tool_results:
        return ScriptedReply("I'll remember that.")
    text = capitalize_first_letter(match["fact"])
    if memory_id := _find_memory_id(conversation, "".join(text.partition(" is ")[:2])):
        return call_tool("update_memory", memory_id=memory_id, text=text)
    return call_tool("save_memory", text=text)


def forget_memory(match: re.Match[str], conversation: Conversation) -> ScriptedReply:
    if conversation.tool_results:
        return ScriptedReply("Forgotten.")
    if memory_id := _find_memory_id(conversation, match["subject"].strip(" .")):
        return call_tool("forget_memory", memory_id=memory_id)
    return ScriptedReply("I have no memory of that.")


def list_memories(_match: re.Match[str], conversation: Conversation) -> ScriptedReply:
    lines = [f"- {text}" for text in _read_memories(conversation).values()]
    return ScriptedReply("\n".join(["I remember:\n", *lines]) if lines else "Nothing yet.")


def search_records(match: re.Match[str], conversation: Conversation) -> ScriptedReply:
    if not conversation.tool_results:
        return call_tool("search_records", query=match["query"])
    lines = [
        f"- {item['kind'].capitalize()}: {item.get('title') or item['excerpt']}"
        for item in conversation.tool_results[-1]["items"]
        if item.get("excerpt") != conversation.text
    ]
    return ScriptedReply("\n".join(["I found:\n", *lines]) if lines else "I found nothing about that.")


MEMORY_INTENTS = [
    Intent(
        "Remember that my day rate is 600",
        r"^(?:please )?remember:? (?!to )(?:that )?(?P<fact>.+)",
        save_memory,
    ),
    Intent("Forget my day rate", r"^(?:please )?forget (?:that |about )?(?P<subject>.+)", forget_memory),
    Intent("What do you know about me?", r"^what do you (?:know about me|remember)", list_memories),
    Intent("Search everything for invoice", r"^search (?:everything )?for (?P<query>.+)", search_records),
]
