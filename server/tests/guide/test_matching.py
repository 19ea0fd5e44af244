from typing import get_args

import pytest

from deskmates.core.localization import LANGUAGE_NAMES
from deskmates.guide.matching import match_topics
from deskmates.guide.topics import SCREENS_BY_TOPIC, load_topics
from deskmates.tools.cards import Screen

# Model-labelled.
EXPECTED_TOPICS = {
    "en": {
        "Hi! What can you do?": "overview",
        "Hi, how do I make a new agent?": "agents",
        "I want to get rid of an agent": "archiving",
        "how can i wipe this conversation": "chat",
        "Where is my to-do list?": "tasks",
        "how do i set a remnider": "reminders",
        "Can I add photos to a note?": "notes",
        "I'd like a summary every morning": "routines",
        "Stop notifications at night": "quiet_hours",
        "Does it work on a plane?": "offline",
        "Will it send emails without asking me?": "approvals",
        "Can my agents talk to each other?": "handoffs",
        "It says no model key configured": "model_key",
        "What file types can I upload?": "attachments",
        "export a reply as PDF": "documents",
        "Can I talk instead of typing?": "dictation",
        "make it read answers out loud": "speech",
        "How do I get more coins?": "coins",
        "How many agents can I have?": "plans",
        "why is my agent read-only": "plans",
        "How do I remove the ads?": "ads",
        "hook up my Gmail": "integrations",
        "Tell me when a price drops": "monitors",
        "What does site not allowed by operator mean?": "browsing",
        "What do the agents know about me?": "memory",
        "The agent made a mistake, can I revert it?": "history",
        "Can I download all my data?": "export",
        "Is it free?": "plans",
        "My message won't send": "offline",
        "The agent isn't responding": "chat",
        "How do I create a reminder for my agent?": "reminders",
        "I forgot my password": "account",
        "How do I delete my account?": "account_deletion",
    },
    "es": {
        "¿Cómo creo un agente?": "agents",
        "donde estan mis recordatorios": "reminders",
        "¿Funciona sin conexión?": "offline",
        "¿Puede enviar correos sin preguntarme?": "approvals",
        "Quiero conectar mi calendario": "integrations",
        "¿Cómo subo un archivo?": "attachments",
        "quiero darme de baja": "account_deletion",
        "¿Cómo consigo más monedas?": "coins",
        "activar el modo oscuro": "appearance",
    },
    "zh": {
        "怎么创建一个智能体？": "agents",
        "如何设置提醒": "reminders",
        "没有网络能用吗": "offline",
        "怎么连接Gmail？": "integrations",
        "API key 在哪里填": "model_key",
        "最多可以有几个智能体": "plans",
        "我想注销账号": "account_deletion",
        "怎样导出为PDF": "documents",
        "智能体之间可以合作吗": "handoffs",
    },
}


@pytest.mark.parametrize(
    ("language", "question", "expected_name"),
    [(language, *item) for language, items in EXPECTED_TOPICS.items() for item in items.items()],
)
def test_question_matches_its_topic(language, question, expected_name):
    assert [topic.name for topic in match_topics(question, language)] == [expected_name]


@pytest.mark.parametrize("language", LANGUAGE_NAMES)
def test_each_title_matches_its_topic(language):
    topics = load_topics(language).values()

    assert [topic.title for topic in topics if topic not in match_topics(topic.title, language)] == []


@pytest.mark.parametrize("question", ["What is the capital of Peru?", "🙂", "(*["])
def test_unrelated_text_matches_nothing(question):
    assert match_topics(question, "en") == []


def test_every_screen_has_a_topic():
    linked_screens = {screen for screens in SCREENS_BY_TOPIC.values() for screen in screens}

    # `agent_edit` opens the form of the thread's own agent, which the guide lacks.
    assert linked_screens == set(get_args(Screen)) - {"agent_edit"}
