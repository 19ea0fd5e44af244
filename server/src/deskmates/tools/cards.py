"""Structured data that the app draws in a thread."""

from typing import Literal

from deskmates.core.schemas import ApiModel

Screen = Literal[
    "agents",
    "agent_create",
    "agent_edit",
    "activity",
    "tasks",
    "reminders",
    "jobs",
    "routines",
    "notes",
    "files",
    "integrations",
    "store",
    "search",
    "memory",
    "history",
    "usage",
    "settings",
    "model_key",
]


class Card(ApiModel):
    """A subclass narrows `kind` to a literal, and so joins the OpenAPI union `MessageCard`."""

    kind: str


class ScreenLinkCard(Card):
    kind: Literal["screen_link"] = "screen_link"
    screen: Screen
