import pytest

from dev.model_server import ScriptedReply

QUESTION = "How do I get coins?"
STORE_LINK = {"kind": "screen_link", "screen": "store"}


@pytest.fixture
async def guide(user):
    return await user.get_guide()


@pytest.fixture
def without_model(settings):
    settings.llm_api_key = settings.llm_base_url = None


@pytest.mark.parametrize(("language", "expected_text"), [("en", "Coins"), ("es", "Monedas"), ("zh", "金币")])
async def test_guide_answers_without_a_model_key(user, guide, socket, without_model, language, expected_text):
    await user.patch("/me", {"language": language})

    message = (await socket.run_turn(guide, QUESTION))["message"]

    assert expected_text in message["text"]
    assert (message["status"], message["cards"]) == ("done", [STORE_LINK])


async def test_guide_suggests_topics_when_none_matches(guide, socket, without_model):
    message = (await socket.run_turn(guide, "What is the capital of Peru?"))["message"]

    assert "- Reminders" in message["text"]


async def test_guide_answers_when_the_model_fails(guide, socket, model):
    model.queue_replies(ScriptedReply(status_code=401))

    assert (await socket.run_turn(guide, QUESTION))["message"]["cards"] == [STORE_LINK]


async def test_model_reads_the_topic_and_its_reply_gets_the_button(guide, socket, model):
    message = (await socket.run_turn(guide, QUESTION))["message"]

    assert "You start with 20" in model.get_latest_messages()[-1]["content"]
    assert (message["text"], message["cards"]) == ("OK", [STORE_LINK])


async def test_model_can_read_another_topic(user, guide):
    message = await user.run_tool(guide, "read_help", topic="coins")

    assert "You start with 20" in message["toolCall"]["result"]
    assert message["cards"] == [STORE_LINK]


async def test_other_agents_get_no_help_topics(agent, socket, model):
    message = (await socket.run_turn(agent, QUESTION))["message"]

    assert model.get_latest_messages()[-1]["content"].endswith(QUESTION)
    assert message["cards"] == []
