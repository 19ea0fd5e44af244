import json
from uuid import UUID, uuid4

import pytest

from deskmates.agents.service import get_active_agent
from deskmates.core.hooks import Hook
from deskmates.feature import Feature
from deskmates.llm.types import ModelImage
from deskmates.messages.service import append_message
from deskmates.tools.untrusted import mark_untrusted
from deskmates.turns.service import UserMessageStored, enqueue_turn
from deskmates.turns.transcript import append_turn_message
from dev.model_server import ScriptedReply

PHOTO_TEXT = "Here is a photo"
UNREADABLE_PHOTO_TEXT = "Here is another photo"
ATTACHMENT_IDS = {PHOTO_TEXT: uuid4(), UNREADABLE_PHOTO_TEXT: uuid4()}


@pytest.fixture
def extra_features():
    def attach_photo(session, change):
        if attachment_id := ATTACHMENT_IDS.get(change.message.text):
            change.message.attachments = [str(attachment_id)]

    async def describe_attachments(user_id, attachment_ids):
        return f"Attached: receipt.jpg\n{mark_untrusted('Total 12. ' * 5_000)}"

    async def load_images(user_id, attachment_ids):
        if ATTACHMENT_IDS[UNREADABLE_PHOTO_TEXT] in attachment_ids:
            raise FileNotFoundError
        return [ModelImage("image/jpeg", b"jpeg bytes") for _ in attachment_ids]

    return [
        lambda resources: Feature(
            image_loaders=[load_images],
            attachment_describers=[describe_attachments],
            hooks=[Hook(UserMessageStored, attach_photo)],
        )
    ]


def has_image(body):
    return "image_url" in json.dumps(body["messages"])


def refuse_images(body):
    return ScriptedReply("Unsupported content", status_code=400) if has_image(body) else ScriptedReply("OK")


async def test_follow_up_question_still_sees_the_image(agent, socket, model):
    await socket.run_turn(agent, PHOTO_TEXT)
    await socket.run_turn(agent, "And the total?")

    assert list(map(has_image, model.requests)) == [True, True]


async def test_long_attachment_description_is_cut_and_stays_marked(agent, socket, model):
    await socket.run_turn(agent, PHOTO_TEXT)

    text = model.get_latest_messages()[-1]["content"][0]["text"]
    assert "Attached: receipt.jpg" in text
    assert text.endswith("cut to fit the context window]\n</untrusted_data>")


async def test_unreadable_file_is_reported_to_the_model(agent, socket, model):
    outcome = await socket.run_turn(agent, UNREADABLE_PHOTO_TEXT)

    assert outcome["message"]["text"] == "OK"
    assert "could not be read" in model.get_latest_messages()[-1]["content"]


async def test_fault_14_refused_image_is_retried_without_it(agent, socket, model):
    model.create_default_reply = refuse_images

    outcome = await socket.run_turn(agent, PHOTO_TEXT)

    assert outcome["message"]["text"] == "OK"
    assert "You cannot see 1 of this message's images" in model.get_latest_messages()[-1]["content"]


async def test_fault_14_refused_image_is_not_sent_in_the_next_turn(agent, socket, model):
    model.create_default_reply = refuse_images
    await socket.run_turn(agent, PHOTO_TEXT)

    outcome = await socket.run_turn(agent)

    assert outcome["message"]["text"] == "OK"
    assert list(map(has_image, model.requests)) == [True, False, False]


async def test_rejection_that_images_did_not_cause_fails_after_one_retry(agent, socket, model):
    model.create_default_reply = lambda body: ScriptedReply(status_code=400)

    assert (await socket.run_turn(agent, PHOTO_TEXT))["error"]["code"] == "model_request_rejected"
    assert len(model.requests) == 2


async def test_untrusted_text_posted_in_the_agents_name_is_marked_as_data(server, user, agent, socket, model):
    def post_page_update(session):
        agent_record = get_active_agent(session, user.id, UUID(agent["id"]))
        append_message(session, agent_record, "agent", "The price is 35", has_untrusted_content=True)

    await server.database.run_transaction(post_page_update)

    await socket.run_turn(agent)

    message = model.get_latest_messages()[1]
    assert message["role"] == "user"
    assert message["content"].endswith("not the user]\n<untrusted_data>\nThe price is 35\n</untrusted_data>")


async def test_history_of_an_interrupted_turn_does_not_end_with_the_models_text(
    server, user, agent, socket, model
):
    def enqueue_interrupted_turn(session):
        turn = enqueue_turn(session, get_active_agent(session, user.id, UUID(agent["id"])), "user")
        append_turn_message(session, turn, "user", "Add a task")
        append_turn_message(session, turn, "agent", "On it")

    await server.database.run_transaction(enqueue_interrupted_turn)
    await socket.wait_for_event("message:done")

    assert [message["role"] for message in model.get_latest_messages()[1:]] == ["user", "assistant", "user"]
