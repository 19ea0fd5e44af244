import asyncio

import pytest
from sqlmodel import select

from deskmates.jobs.models import Job
from dev.model_server import call_tool
from tests.support.assertions import assert_error
from tests.support.file_builders import build_docx
from tests.support.files import get_file_text, upload_file
from tests.support.waiting import wait_until


@pytest.fixture
async def file_id(user):
    return (await upload_file(user, build_docx("First"), "Plan.docx"))["id"]


@pytest.fixture
def stalled_converter(settings, tmp_path):
    path = tmp_path / "soffice"
    path.write_text("#!/bin/sh\nexec sleep 600\n")
    path.chmod(0o700)
    settings.libreoffice_path = str(path)


async def append_text(user, agent, file_id, text, **arguments):
    edits = [{"action": "append", "text": text}]
    return await user.run_tool(agent, "update_document", file_id=file_id, edits=edits, **arguments)


async def wait_for_job(user, expected_state):
    async def find_job():
        return next((job for job in await user.list_items("/jobs") if job["state"] == expected_state), None)

    return await wait_until(find_job)


async def test_document_is_created_by_a_doc_job(user, agent):
    message = await user.run_tool(agent, "create_document", file_name="Plan", markdown="# Plan")

    [job] = await user.list_items("/jobs")
    [attachment] = await user.list_items("/attachments")
    assert (job["type"], job["state"], job["title"]) == ("doc", "succeeded", "Plan.docx")
    assert message["attachments"] == [job["result"]["attachmentId"]]
    assert attachment["sourceMessageId"] == message["id"]


async def test_ended_job_keeps_no_document_text(server, user, agent):
    await user.run_tool(agent, "create_document", file_name="Plan", markdown="Private")

    assert await server.database.run_query(lambda session: session.exec(select(Job.input)).one()) == {}


async def test_update_makes_a_version_and_keeps_the_original(user, agent, file_id):
    await append_text(user, agent, file_id, "Second")

    new_version, _ = await user.list_items("/attachments")
    assert (new_version["version"], new_version["firstVersionId"]) == (2, file_id)
    assert await get_file_text(user, new_version["id"]) == "First\nSecond"
    assert await get_file_text(user, file_id) == "First"


async def test_editing_an_older_version_must_be_explicit(user, agent, file_id):
    [latest_id] = (await append_text(user, agent, file_id, "Second"))["attachments"]

    refused_message = await append_text(user, agent, file_id, "Third")
    accepted_message = await append_text(user, agent, file_id, "Third", from_older_version=True)

    assert latest_id in refused_message["error"]["message"]
    assert await get_file_text(user, accepted_message["attachments"][0]) == "First\nThird"


async def test_deleting_a_version_keeps_the_others_linked(user, agent, file_id):
    [second_id] = (await append_text(user, agent, file_id, "Second"))["attachments"]
    [third_id] = (await append_text(user, agent, second_id, "Third"))["attachments"]

    await user.delete(f"/attachments/{second_id}")

    assert (await user.get_json(f"/attachments/{third_id}/metadata"))["previousVersionId"] == file_id


async def test_stopping_the_turn_cancels_its_job(user, agent, socket, model, file_id, stalled_converter):
    model.queue_replies(call_tool("export_pdf", file_id=file_id))
    turn_id = (await socket.send_message(agent, "Export"))["turnId"]
    await wait_for_job(user, "running")

    await socket.emit_event("message:cancel", {"turnId": turn_id})

    await wait_for_job(user, "cancelled")
    assert len(await user.list_items("/attachments")) == 1


async def test_other_users_work_continues_during_a_stalled_export(
    user, other_user, file_id, stalled_converter
):
    export_request = asyncio.create_task(user.post(f"/attachments/{file_id}/pdf"))
    job = await wait_for_job(user, "running")

    attachment = await upload_file(other_user, build_docx("Hello"))
    other_socket = await other_user.connect_socket()
    result = await other_socket.run_turn(await other_user.create_agent(), attachmentIds=[attachment["id"]])
    await user.post(f"/jobs/{job['id']}/cancel")

    assert result["message"]["text"] == "OK"
    assert_error(await export_request, 409, "job_cancelled")
