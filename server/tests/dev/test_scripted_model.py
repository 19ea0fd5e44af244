import re

import pytest

from dev.scripted_model.conversation import parse_conversation
from dev.scripted_model.intents import INTENTS
from dev.scripted_model.stand_in import choose_reply
from dev.scripted_model.wording import read_suggestions


def get_reply(text):
    content = f"[Friday 2027-01-08T12:00 UTC]\n{text}"
    return choose_reply(parse_conversation({"messages": [{"role": "user", "content": content}]}))


@pytest.mark.parametrize(
    ("text", "expected_text", "expected_fire_at"),
    [
        ("remind me to call the plumber tomorrow at 9", "Call the plumber", "2027-01-09T09:00"),
        ("Tomorrow at 7:30pm, remind me to call Mum", "Call Mum", "2027-01-09T19:30"),
        ("Could you remind me in 20 minutes to stretch?", "Stretch", "2027-01-08T12:20"),
        ("Set a reminder for Monday morning to file taxes", "File taxes", "2027-01-11T09:00"),
        ("remind me about the dentist on March 3rd at 14:15", "The dentist", "2027-03-03T14:15"),
        ("Don't let me forget to lock up tonight at 10", "Lock up", "2027-01-08T22:00"),
        ("remind me at 5 to buy 2 lemons", "Buy 2 lemons", "2027-01-08T17:00"),
    ],
)
def test_reminder_wordings(text, expected_text, expected_fire_at):
    (call,) = get_reply(text).tool_calls

    assert (call.name, call.arguments) == (
        "create_reminder",
        {"text": expected_text, "fire_at": expected_fire_at},
    )


def test_unknown_request_discloses_the_stand_in():
    assert "scripted stand-in" in get_reply("What is the capital of Peru?").text


@pytest.mark.parametrize("language", ["en", "es", "zh"])
@pytest.mark.parametrize("template", ["assistant", "inbox", "researcher", "bookkeeper"])
def test_suggested_requests_are_understood(language, template):
    requests = read_suggestions(language)[template].values()

    assert [text for text in requests if "scripted stand-in" in get_reply(text).text] == []


@pytest.mark.parametrize("example", [intent.example for intent in INTENTS if intent.example])
def test_example_selects_its_own_intent(example):
    selected_intent = next(intent for intent in INTENTS if re.search(intent.pattern, example, re.IGNORECASE))

    assert selected_intent.example == example


@pytest.mark.parametrize(
    "text",
    [
        "Could you please summarise this contract?",
        "Add taxi 25 to the budget sheet",
        "Update the sheet: add a row for Taxi 25",
    ],
)
def test_request_about_a_file_asks_for_one(text):
    assert get_reply(text).text.startswith("Attach a file first")
