"""Requests for a place or for directions."""

import re
from typing import Any

from dev.model_server import ScriptedReply, call_tool
from dev.scripted_model.conversation import Conversation, Intent

COORDINATES_PATTERN = re.compile(r"(?:\bat )?\(?(?P<latitude>-?\d+\.\d+), ?(?P<longitude>-?\d+\.\d+)\)?")
TRAVEL_MODE_PATTERNS = {
    "walking": r"\bwalk(?:ing)?\b|\bon foot\b",
    "bicycling": r"\bcycl(?:e|ing)\b|\bby bike\b",
    "transit": r"\bby (?:bus|train|transit)\b",
}


def _parse_place(text: str) -> dict[str, Any]:
    name = re.sub(r" (?:on foot|by \w+)$", "", text.rstrip(" .?!"))
    coordinates = COORDINATES_PATTERN.search(name)
    if coordinates:
        label = COORDINATES_PATTERN.sub("", name).strip(" ,") or "Dropped pin"
        return {"label": label} | {key: float(value) for key, value in coordinates.groupdict().items()}
    return {"label": name.partition(",")[0], "address": name}


def show_place(match: re.Match[str], conversation: Conversation) -> ScriptedReply:
    if conversation.tool_results:
        return ScriptedReply("Tap the card to open it in your map app.")
    return call_tool("show_place", **_parse_place(match["place"]))


def show_directions(match: re.Match[str], conversation: Conversation) -> ScriptedReply:
    if conversation.tool_results:
        return ScriptedReply("Tap the card to start the route in your map app.")
    travel_modes = (
        mode
        for mode, pattern in TRAVEL_MODE_PATTERNS.items()
        if re.search(pattern, conversation.text.lower())
    )
    return call_tool(
        "show_directions",
        destination=_parse_place(match["destination"]),
        origin=_parse_place(match["origin"]) if match["origin"] else None,
        travel_mode=next(travel_modes, "driving"),
    )


MAP_INTENTS = [
    Intent(
        "Show Ferry Building at 37.7955, -122.3937 on the map",
        r"^(?:show|find|open)(?: me)? (?P<place>.+) (?:on|in) (?:a |the )?maps?\b",
        show_place,
    ),
    Intent(
        "Walking directions to Union Square, San Francisco",
        r"^(?:(?:(?:get|give me|show me) )?(?:\w+ing )?directions|how do I (?:get|drive|walk|cycle)|navigate)"
        r"(?: from (?P<origin>.+?))? to (?P<destination>.+)",
        show_directions,
    ),
]
