from uuid import uuid4

import pytest

from tests.support.assertions import assert_error

REMINDER = {"text": "Call", "fireAt": "2027-01-09T09:00:00Z"}
FIELDS_BY_COLLECTION = {
    "agents": {"name": "Ada"},
    "tasks": {"title": "Pay"},
    "reminders": REMINDER,
    "notes": {"title": "Ideas"},
}


@pytest.mark.parametrize(
    ("method", "path_template", "body"),
    [
        ("GET", "/agents/{}", None),
        ("GET", "/agents/{}/messages", None),
        ("POST", "/agents/{}/read", {"sequence": 1}),
        *(("PATCH", f"/{collection}/{{}}", fields) for collection, fields in FIELDS_BY_COLLECTION.items()),
        *(("DELETE", f"/{collection}/{{}}", None) for collection in FIELDS_BY_COLLECTION),
    ],
)
async def test_other_user_gets_404(user, other_user, method, path_template, body):
    collection = path_template.split("/")[1]
    record = await user.create_record(f"/{collection}", **FIELDS_BY_COLLECTION[collection])

    assert_error(
        await other_user.request(method, path_template.format(record["id"]), json=body), 404, "not_found"
    )


@pytest.mark.parametrize("collection", FIELDS_BY_COLLECTION)
async def test_other_user_cannot_read_a_record_by_reusing_its_id(user, other_user, collection):
    fields = FIELDS_BY_COLLECTION[collection] | {"id": str(uuid4())}
    await user.create_record(f"/{collection}", **fields)

    assert_error(await other_user.post(f"/{collection}", fields), 404, "not_found")


@pytest.mark.parametrize("collection", FIELDS_BY_COLLECTION)
async def test_list_and_sync_leave_out_other_users_records(user, other_user, collection):
    record = await user.create_record(f"/{collection}", **FIELDS_BY_COLLECTION[collection])

    assert record["id"] not in (await other_user.get(f"/{collection}")).text
    assert record["id"] not in (await other_user.get("/sync")).text


async def test_other_user_cannot_send_to_an_agent(agent, other_user):
    other_socket = await other_user.connect_socket()

    assert (await other_socket.send_message(agent, "Hello"))["error"]["code"] == "not_found"


async def test_other_user_cannot_stop_a_turn(agent, socket, other_user):
    turn_id = (await socket.send_message(agent, "Hello"))["turnId"]
    other_socket = await other_user.connect_socket()

    assert (await other_socket.emit_event("message:cancel", {"turnId": turn_id}))["error"][
        "code"
    ] == "not_found"


async def test_other_user_cannot_retry_a_turn(agent, socket, other_user):
    turn_id = (await socket.run_turn(agent))["turnId"]

    assert_error(await other_user.post(f"/turns/{turn_id}/retry"), 404, "not_found")
