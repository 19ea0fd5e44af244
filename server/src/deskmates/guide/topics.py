"""The help topics. Their texts and keywords are in `help/<language>.toml`."""

import tomllib
from dataclasses import dataclass
from functools import cache
from importlib.resources import files

from deskmates.core.localization import Language
from deskmates.tools.cards import Screen

# The screens that each topic has a button for.
SCREENS_BY_TOPIC: dict[str, list[Screen]] = {
    "overview": ["agent_create", "activity"],
    "agents": ["agent_create"],
    "archiving": ["agents"],
    "chat": ["agents"],
    "activity": ["activity"],
    "tasks": ["tasks"],
    "reminders": ["reminders"],
    "notes": ["notes"],
    "routines": ["routines"],
    "jobs": ["jobs"],
    "notifications": ["settings"],
    "quiet_hours": ["settings"],
    "offline": ["agents"],
    "approvals": ["activity"],
    "handoffs": ["agents"],
    "model_key": ["model_key"],
    "attachments": ["files"],
    "documents": ["files"],
    "dictation": ["settings"],
    "speech": ["agents"],
    "permissions": ["settings"],
    "maps": ["agents"],
    "images": ["agent_create", "store"],
    "coins": ["store"],
    "plans": ["store"],
    "ads": ["store"],
    "integrations": ["integrations"],
    "monitors": ["jobs"],
    "browsing": ["jobs", "settings"],
    "memory": ["memory"],
    "search": ["search"],
    "history": ["history"],
    "usage": ["usage"],
    "export": ["settings"],
    "account": ["settings"],
    "account_deletion": ["settings"],
    "appearance": ["settings"],
    "server_status": ["settings"],
}


@dataclass(frozen=True)
class HelpTopic:
    name: str
    screens: list[Screen]
    title: str
    text: str
    # A keyword matches if its words occur in that order. A word that ends in `*` is a prefix.
    keywords: list[str]
    # Like `keywords`, but too general to outweigh one.
    related_words: list[str]


@cache
def load_topics(language: Language) -> dict[str, HelpTopic]:
    tables = tomllib.loads((files("deskmates.guide") / "help" / f"{language}.toml").read_text("utf-8"))
    return {name: HelpTopic(name, screens, **tables[name]) for name, screens in SCREENS_BY_TOPIC.items()}
