from deskmates.sync.service import PAGE_SIZE
from deskmates.tasks.schemas import TaskCreate
from deskmates.tasks.service import create_task
from tests.support.assertions import assert_error


async def get_cursor(user):
    return (await user.get_json("/sync"))["cursor"]


async def test_snapshot_holds_records_but_no_message_history(user, agent):
    await user.run_tool(agent, "create_task", title="Pay rent")

    snapshot = await user.get_json("/sync")

    assert (len(snapshot["agents"]), len(snapshot["tasks"]), snapshot["messages"]) == (2, 1, [])


async def test_cursor_returns_only_later_changes(user):
    await user.create_record("/tasks", title="Old")
    cursor = await get_cursor(user)
    new_task = await user.create_record("/tasks", title="New")

    assert (await user.get_json("/sync", cursor=cursor))["tasks"] == [new_task]


async def test_cursor_returns_new_messages(user, agent, socket):
    cursor = await get_cursor(user)
    await socket.run_turn(agent, "Hello")

    page = await user.get_json("/sync", cursor=cursor)

    assert {message["text"] for message in page["messages"]} == {"Hello", "OK"}


async def test_deletion_leaves_a_tombstone(user):
    note = await user.create_record("/notes", title="Private")
    cursor = await get_cursor(user)
    await user.delete(f"/notes/{note['id']}")

    (deletion,) = (await user.get_json("/sync", cursor=cursor))["deletions"]

    assert (deletion["recordType"], deletion["id"]) == ("notes", note["id"])


async def test_record_changed_between_pages_is_not_missed(server, user):
    await server.database.run_transaction(
        lambda session: [create_task(session, user.id, TaskCreate(title="Old")) for _ in range(PAGE_SIZE + 5)]
    )
    first_page = await user.get_json("/sync")
    changed_id = first_page["tasks"][0]["id"]
    await user.patch(f"/tasks/{changed_id}", {"title": "New"})

    second_page = await user.get_json("/sync", cursor=first_page["cursor"])

    title_by_id = {task["id"]: task["title"] for task in first_page["tasks"] + second_page["tasks"]}
    assert (first_page["hasMore"], second_page["hasMore"]) == (True, False)
    assert (len(title_by_id), title_by_id[changed_id]) == (PAGE_SIZE + 5, "New")


async def test_change_is_announced_on_the_socket(user, socket):
    task = await user.create_record("/tasks", title="Pay rent")

    assert await socket.wait_for_event("sync:changed") == {"revision": task["revision"]}


async def test_cursor_ahead_of_the_server_is_refused(user):
    assert_error(await user.get("/sync?cursor=999.0"), 422, "invalid_cursor")
