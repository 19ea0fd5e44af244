import asyncio
from dataclasses import replace

import pytest

from deskmates.users.limits import RECORD_LIMITS
from tests.support.assertions import assert_error

ROUTINE = {"title": "Pulse", "prompt": "Report", "rrule": "FREQ=DAILY", "starts_at": "2027-01-09T08:00"}
# The tool and arguments that create each record, the same for an update, and the tool that deletes it.
CALLS_BY_COLLECTION = {
    "tasks": (("create_task", {"title": "Pay"}), ("update_task", {"done": True}), "delete_task"),
    "notes": (("create_note", {"title": "Gate", "body": "1"}), ("update_note", {"body": "2"}), "delete_note"),
    "reminders": (
        ("create_reminder", {"text": "Call", "fire_at": "2027-01-09T09:00"}),
        ("update_reminder", {"fire_at": "2027-01-12T09:00"}),
        "delete_reminder",
    ),
    "routines": (("create_routine", ROUTINE), ("update_routine", {"paused": True}), "delete_routine"),
    "memories": (("save_memory", {"text": "600"}), ("update_memory", {"text": "700"}), "forget_memory"),
}

for_each_collection = pytest.mark.parametrize("records", CALLS_BY_COLLECTION, indirect=True)


class AgentRecords:
    """One record that an agent creates, updates and deletes. Each call returns its message."""

    def __init__(self, user, agent, collection):
        self._user, self._agent, self._path = user, agent, f"/{collection}"
        self._creation, self._update, self._deletion_name = CALLS_BY_COLLECTION[collection]

    async def create_record(self):
        self.creation = await self._user.run_tool(self._agent, self._creation[0], **self._creation[1])
        self.record_id = (await self._user.list_items(self._path))[0]["id"]
        self.initial_contents = await self.list_contents()

    async def update_record(self):
        return await self._run_tool(self._update[0], **self._update[1])

    async def delete_record(self):
        return await self._run_tool(self._deletion_name)

    async def list_contents(self):
        version_fields = {"id", "revision", "updatedAt"}
        return [
            {name: value for name, value in record.items() if name not in version_fields}
            for record in await self._user.list_items(self._path)
        ]

    async def _run_tool(self, name, **arguments):
        arguments[f"{name.partition('_')[2]}_id"] = self.record_id
        return await self._user.run_tool(self._agent, name, **arguments)


@pytest.fixture
async def records(request, user, agent):
    records = AgentRecords(user, agent, getattr(request, "param", "tasks"))
    await records.create_record()
    return records


async def request_undo(user, message):
    return await user.post(f"/history/{message['id']}/undo")


async def undo_call(user, message):
    assert message["undoState"] == "available"
    response = await request_undo(user, message)
    assert response.is_success, response.text
    return response.json()


@for_each_collection
async def test_creation_update_and_deletion_are_undone_in_reverse_order(user, records):
    update = await records.update_record()
    updated_contents = await records.list_contents()
    deletion = await records.delete_record()

    await undo_call(user, deletion)
    assert await records.list_contents() == updated_contents
    await undo_call(user, update)
    assert await records.list_contents() == records.initial_contents != updated_contents
    await undo_call(user, records.creation)
    assert await records.list_contents() == []


async def test_undone_deletion_reaches_devices_under_a_new_id(user, records):
    cursor = (await user.get_json("/sync"))["cursor"]
    deletion = await records.delete_record()

    action = await undo_call(user, deletion)

    page = await user.get_json("/sync", cursor=cursor)
    message = next(message for message in page["messages"] if message["id"] == deletion["id"])
    assert [tombstone["id"] for tombstone in page["deletions"]] == [records.record_id]
    assert page["tasks"][0]["id"] == message["cards"][0]["taskId"] == action["recordId"] != records.record_id
    assert message["undoState"] == "undone"


async def test_repeated_undo_restores_one_record(user, records):
    deletion = await records.delete_record()

    await asyncio.gather(*(undo_call(user, deletion) for _ in range(3)))

    assert await records.list_contents() == records.initial_contents


async def test_undo_refuses_a_record_that_changed_since(user, records):
    update = await records.update_record()
    await user.patch(f"/tasks/{records.record_id}", {"title": "Pay twice"})

    for message in (update, records.creation):
        assert_error(await request_undo(user, message), 409, "undo_record_changed")
    assert [(task["title"], task["done"]) for task in await records.list_contents()] == [("Pay twice", True)]


async def test_undo_refuses_a_record_that_was_deleted_since(user, records):
    await user.delete(f"/tasks/{records.record_id}")

    assert_error(await request_undo(user, records.creation), 409, "undo_record_deleted")


async def test_undo_works_after_the_agent_was_deleted(user, agent, records):
    deletion = await records.delete_record()
    await user.delete(f"/agents/{agent['id']}")

    await undo_call(user, deletion)

    assert await records.list_contents() == [records.initial_contents[0] | {"agentId": None}]


@pytest.mark.parametrize("records", ["routines"], indirect=True)
async def test_routine_of_a_deleted_agent_is_not_restored(user, agent, records):
    deletion = await records.delete_record()
    await user.delete(f"/agents/{agent['id']}")

    assert_error(await request_undo(user, deletion), 409, "undo_agent_deleted")


@pytest.mark.parametrize("records", ["reminders"], indirect=True)
async def test_restored_reminder_fires_at_its_original_time(server, user, records):
    await undo_call(user, await records.update_record())

    await server.set_time("2027-01-09T09:00:01Z")

    assert (await records.list_contents())[0]["state"] == "fired"


@pytest.mark.parametrize("records", ["notes"], indirect=True)
async def test_offline_edit_that_overwrites_an_undone_note_keeps_both_bodies(user, records):
    update = await records.update_record()
    [note] = await user.list_items("/notes")
    await undo_call(user, update)

    await user.patch(f"/notes/{note['id']}", {"body": "3", "baseRevision": note["revision"]})

    assert {note["body"] for note in await records.list_contents()} == {"1", "3"}


@pytest.mark.parametrize(("method", "suffix"), [("GET", ""), ("POST", "/undo")])
async def test_other_user_gets_404(other_user, records, method, suffix):
    response = await other_user.request(method, f"/history/{records.creation['id']}{suffix}")

    assert_error(response, 404, "not_found")


@pytest.mark.parametrize("records", ["memories"], indirect=True)
async def test_undoing_a_deletion_cannot_exceed_the_memory_limit(user, records, monkeypatch):
    monkeypatch.setitem(RECORD_LIMITS, "memories", replace(RECORD_LIMITS["memories"], max_count=1))
    deletion = await records.delete_record()
    await user.create_record("/memories", text="Another fact")

    assert_error(await user.post(f"/history/{deletion['id']}/undo"), 403, "memory_limit_reached")
