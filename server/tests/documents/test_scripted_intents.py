import pytest

from dev.scripted_model.conversation import parse_conversation
from dev.scripted_model.stand_in import choose_reply
from tests.support.file_builders import build_docx
from tests.support.files import get_file_text, upload_file


@pytest.fixture(autouse=True)
def use_scripted_model(model):
    model.create_default_reply = lambda body: choose_reply(parse_conversation(body))


async def get_latest_file_text(user):
    return await get_file_text(user, (await user.list_items("/attachments"))[0]["id"])


async def test_attached_document_is_summarised_and_exported(user, agent, socket):
    attachment = await upload_file(user, build_docx("Remind me to pay the rent."), "Lease.docx")

    summary = await socket.run_turn(agent, "Summarise this file", attachmentIds=[attachment["id"]])
    export = await socket.run_turn(agent, "Export it to PDF")

    assert summary["message"]["text"] == "Summary of **Lease.docx**\n\n- Remind me to pay the rent."
    assert export["message"]["text"] == "Here is the PDF."
    assert await get_latest_file_text(user) == "[Page 1]\nRemind me to pay the rent."


async def test_document_is_created_and_updated(user, agent, socket):
    await socket.run_turn(agent, "Write a document about the spring offsite")
    await socket.run_turn(agent, "Replace spring with autumn in the document")

    assert (await get_latest_file_text(user)).startswith("# The autumn offsite")


async def test_spreadsheet_is_created_and_updated(user, agent, socket):
    await socket.run_turn(agent, "Make a budget spreadsheet")
    await socket.run_turn(agent, "Add a row for Coffee 12")

    assert "5 | Coffee | 12\n6 | Total | 1297.5" in await get_latest_file_text(user)
