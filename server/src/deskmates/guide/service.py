"""The guide's part in a turn: help for the model, a reply without one, and buttons in both cases."""

from collections.abc import Sequence

from deskmates.agents.models import Agent
from deskmates.core.database import DatabaseSession
from deskmates.core.localization import LocalizedText
from deskmates.guide.matching import match_topics
from deskmates.guide.topics import HelpTopic, load_topics
from deskmates.messages.service import serialize_cards
from deskmates.tools.cards import ScreenLinkCard
from deskmates.tools.types import TurnContext
from deskmates.turns.extensions import FallbackReply
from deskmates.turns.lifecycle import TurnEnded
from deskmates.turns.models import Turn
from deskmates.turns.service import UserMessageStored
from deskmates.turns.transcript import list_turn_messages
from deskmates.users.records import get_record
from deskmates.users.service import get_user

GUIDE_PROMPT = """\
You are the app's built-in guide. You only explain how Deskmates works; for any other work, tell the user to \
ask one of their own agents. Answer only from help topics: those added to a message in help_topic \
tags, and those that read_help returns. Say so if they do not cover the question. The app shows buttons to \
the topics' screens, so write no links."""

NO_MATCH_TEXT = LocalizedText(
    en="I can only explain how Deskmates works, and I found nothing on that. Try asking about:",
    es="Solo puedo explicar cómo funciona Deskmates y no encontré nada sobre eso. Pregúntame por:",
    zh="我只能讲解 Deskmates 的用法，没有找到相关内容。你可以问我：",
)
SUGGESTED_TOPIC_NAMES = ("agents", "reminders", "attachments", "integrations", "images", "plans", "model_key")


def is_guide(context: TurnContext) -> bool:
    return context.agent_kind == "guide"


def _is_guide_turn(session: DatabaseSession, turn: Turn) -> bool:
    return turn.origin == "user" and get_record(session, Agent, turn.user_id, turn.agent_id).kind == "guide"


def _match_question(session: DatabaseSession, turn: Turn) -> list[HelpTopic]:
    return match_topics(list_turn_messages(session, turn)[0].text, get_user(session, turn.user_id).language)


def build_screen_links(topics: Sequence[HelpTopic]) -> list[ScreenLinkCard]:
    screens = dict.fromkeys(screen for topic in topics for screen in topic.screens)
    return [ScreenLinkCard(screen=screen) for screen in screens]


def provide_guide_prompt(_session: DatabaseSession, context: TurnContext) -> str | None:
    return GUIDE_PROMPT if is_guide(context) else None


def add_help_topics(session: DatabaseSession, change: UserMessageStored) -> None:
    """Store the matching topics with the question, which keeps the system prompt constant."""
    if _is_guide_turn(session, change.turn):
        message = change.message
        topics = _match_question(session, change.turn)
        sections = [f"<help_topic>\n{topic.text}\n</help_topic>" for topic in topics]
        message.model_text = "\n".join([message.model_text or message.text, *sections])


def create_fallback_reply(session: DatabaseSession, turn: Turn) -> FallbackReply | None:
    if not _is_guide_turn(session, turn):
        return None
    if topics := _match_question(session, turn):
        text = "\n\n".join(f"### {topic.title}\n{topic.text}" for topic in topics)
        return FallbackReply(text, build_screen_links(topics))
    language = get_user(session, turn.user_id).language
    suggestions = [f"- {load_topics(language)[name].title}" for name in SUGGESTED_TOPIC_NAMES]
    return FallbackReply("\n".join([NO_MATCH_TEXT.format(language), "", *suggestions]))


def add_screen_links(session: DatabaseSession, change: TurnEnded) -> None:
    """Give the model's reply the buttons of the matching topics, unless the turn already shows some."""
    turn = change.turn
    if turn.state != "done" or not _is_guide_turn(session, turn):
        return
    if not any(message.cards for message in list_turn_messages(session, turn)):
        change.message.cards = serialize_cards(build_screen_links(_match_question(session, turn)))
