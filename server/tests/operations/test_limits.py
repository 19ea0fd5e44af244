from dataclasses import replace
from uuid import uuid4

import pytest
import socketio
from limits import RateLimitItemPerHour

from deskmates import realtime
from deskmates.attachments import quota
from deskmates.users import sessions
from deskmates.users.limits import RECORD_LIMITS
from tests.support.assertions import assert_error
from tests.support.files import post_file, upload_image

RECORD_CASES = [
    ("tasks", {"title": "Pay"}, "task_limit_reached"),
    ("notes", {"title": "Ideas"}, "note_limit_reached"),
    ("reminders", {"text": "Call", "fireAt": "2027-01-09T09:00:00Z"}, "reminder_limit_reached"),
]


@pytest.fixture
def set_record_limit(monkeypatch):
    return lambda table_name, max_count: monkeypatch.setitem(
        RECORD_LIMITS, table_name, replace(RECORD_LIMITS[table_name], max_count=max_count)
    )


@pytest.fixture
def low_request_rate(monkeypatch):
    monkeypatch.setattr(sessions, "REQUESTS_PER_USER", RateLimitItemPerHour(1, namespace="request_per_user"))


@pytest.mark.parametrize(("collection", "fields", "expected_code"), RECORD_CASES)
async def test_refusal_names_the_record_limit(user, set_record_limit, collection, fields, expected_code):
    set_record_limit(collection, 1)
    await user.create_record(f"/{collection}", **fields)

    response = await user.post(f"/{collection}", fields)

    assert_error(response, 403, expected_code)
    assert f"limit of 1 {collection}" in response.json()["message"]


async def test_repeated_creation_and_edits_succeed_at_the_limit(user, set_record_limit):
    set_record_limit("tasks", 1)
    task = await user.create_record("/tasks", title="Pay")

    assert (await user.post("/tasks", {"id": task["id"], "title": "Pay"})).is_success
    assert (await user.patch(f"/tasks/{task['id']}", {"done": True})).is_success


async def test_limit_counts_neither_deleted_records_nor_other_users(user, other_user, set_record_limit):
    set_record_limit("tasks", 1)
    await other_user.create_record("/tasks", title="Pay")
    task = await user.create_record("/tasks", title="Pay")
    await user.delete(f"/tasks/{task['id']}")

    assert (await user.post("/tasks", {"title": "Call"})).is_success


async def test_agent_tool_is_subject_to_the_record_limit(user, agent, set_record_limit):
    set_record_limit("tasks", 0)

    assert (await user.run_tool(agent, "create_task", title="Pay"))["error"]["code"] == "task_limit_reached"


async def test_archived_agents_are_limited(user, agent, set_record_limit):
    set_record_limit("agents", 2)
    await user.patch(f"/agents/{agent['id']}", {"archived": True})

    assert_error(await user.post("/agents", {"name": "Bob"}), 403, "archived_agent_limit_reached")


async def test_clearing_a_thread_lifts_the_message_limit(user, agent, socket, set_record_limit):
    set_record_limit("messages", 2)
    await socket.run_turn(agent)
    assert (await socket.send_message(agent, "Hello"))["error"]["code"] == "message_limit_reached"

    await user.delete(f"/agents/{agent['id']}/messages")

    assert "error" not in await socket.run_turn(agent)


async def test_file_count_is_limited(user, set_record_limit):
    set_record_limit("attachments", 1)
    _, content = await upload_image(user)

    assert_error(await post_file(user, content), 403, "file_limit_reached")


async def test_upload_beyond_the_storage_limit_is_not_written(user, settings, monkeypatch):
    _, content = await upload_image(user)
    monkeypatch.setattr(quota, "MAX_STORAGE_BYTES", 2 * len(content) - 1)
    expected_paths = set(settings.data_directory.glob("*/*"))

    assert_error(await post_file(user, content), 403, "storage_limit_reached")
    assert set(settings.data_directory.glob("*/*")) == expected_paths


async def test_request_rate_is_limited_for_each_user(settings, user, other_user, low_request_rate):
    settings.rate_limits_enabled = True
    await user.get("/tasks")

    assert_error(await user.get("/notes"), 429, "rate_limited")
    assert (await other_user.get("/notes")).is_success


async def test_socket_events_count_toward_the_request_rate(settings, user, socket, low_request_rate):
    settings.rate_limits_enabled = True
    await user.get("/tasks")

    acknowledgement = await socket.emit_event("message:cancel", {"turnId": str(uuid4())})

    assert acknowledgement["error"]["code"] == "rate_limited"


async def test_disabled_rate_limits_lift_the_request_rate(user, low_request_rate):
    await user.get("/tasks")

    assert (await user.get("/notes")).is_success


async def test_socket_count_is_limited_for_each_user(settings, user, other_user, socket, monkeypatch):
    settings.rate_limits_enabled = True
    monkeypatch.setattr(realtime, "MAX_SOCKETS_PER_USER", 1)

    with pytest.raises(socketio.exceptions.ConnectionError):
        await user.connect_socket()

    assert socket.client.connected
    assert (await other_user.connect_socket()).client.connected


async def test_sign_in_beyond_the_session_limit_ends_the_oldest(server, settings, user, monkeypatch):
    settings.rate_limits_enabled = True
    monkeypatch.setattr(sessions, "MAX_SESSION_COUNT", 2)

    clients = [user, await server.log_in(user), await server.log_in(user)]

    assert [(await client.get("/me")).status_code for client in clients] == [401, 200, 200]
