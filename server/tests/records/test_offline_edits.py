import random
from datetime import UTC, datetime, timedelta
from uuid import UUID, uuid4

import pytest

CREATED_AT, EARLIER, LATER = (f"2027-01-08T0{hour}:00:00Z" for hour in (1, 2, 3))


@pytest.fixture
async def note(user):
    return await user.create_record("/notes", title="Ideas", body="Original", updatedAt=CREATED_AT)


async def patch_body(user, note, body, **fields):
    return await user.patch(f"/notes/{note['id']}", {"body": body, "baseRevision": note["revision"]} | fields)


async def list_notes(user):
    return sorted((note["title"], note["body"]) for note in await user.list_items("/notes"))


async def test_future_edit_time_is_clamped(user):
    task = await user.create_record("/tasks", title="Future", updatedAt="2099-01-01T00:00:00Z")

    assert (await user.patch(f"/tasks/{task['id']}", {"title": "Now"})).json()["title"] == "Now"


@pytest.mark.parametrize("arrival_order", [(EARLIER, LATER), (LATER, EARLIER), (LATER, EARLIER, EARLIER)])
async def test_body_that_loses_to_a_concurrent_edit_is_kept_once(user, note, arrival_order):
    for updated_at in arrival_order:
        await patch_body(user, note, updated_at, updatedAt=updated_at)

    assert await list_notes(user) == [("Ideas", LATER), ("Ideas (other version)", EARLIER)]


async def test_consecutive_patches_of_one_editor_do_not_conflict(user, note):
    editor_id = str(uuid4())
    for body in ("First", "Second"):
        await patch_body(user, note, body, editorId=editor_id)

    assert await list_notes(user) == [("Ideas", "Second")]


async def test_concurrent_title_edit_does_not_conflict_with_the_body(user, note):
    await user.patch(f"/notes/{note['id']}", {"title": "Plans"})

    await patch_body(user, note, "New")

    assert await list_notes(user) == [("Plans", "New")]


async def test_body_that_loses_to_a_deletion_is_kept(user, note):
    await user.delete(f"/notes/{note['id']}")

    response = await patch_body(user, note, "Shopping\nMilk")

    assert response.status_code == 404
    assert await list_notes(user) == [("Shopping (other version)", "Shopping\nMilk")]


class SimulatedDevice:
    def __init__(self, client):
        self.client = client
        self.tasks = {}
        self.outbox = []
        self.cursor = ""

    async def send_next_edit(self, *, is_response_lost=False):
        method, path, body = self.outbox[0] if is_response_lost else self.outbox.pop(0)
        response = await self.client.request(method, path, json=body)
        assert response.is_success or response.status_code in (404, 410), response.text

    async def pull_changes(self):
        page = await self.client.get_json("/sync", cursor=self.cursor)
        self.cursor = page["cursor"]
        for task in page["tasks"]:
            self.tasks[task["id"]] = {name: task[name] for name in ("title", "notes", "done")}
        for deletion in page["deletions"]:
            self.tasks.pop(deletion["id"], None)

    def make_random_edit(self, generator, step, expected_tasks):
        """Queue an edit, and apply it to `expected_tasks` as if no device were ever offline."""
        stamp = {"updatedAt": (datetime(2027, 1, 1, tzinfo=UTC) + timedelta(seconds=step)).isoformat()}
        if not self.tasks or generator.random() < 0.1:
            task_id = str(UUID(int=generator.getrandbits(128)))
            self.tasks[task_id] = {"title": f"Task {step}", "notes": None, "done": False}
            self.outbox.append(("POST", "/tasks", self.tasks[task_id] | stamp | {"id": task_id}))
            expected_tasks[task_id] = dict(self.tasks[task_id])
            return
        task_id = generator.choice(sorted(self.tasks))
        if generator.random() < 0.08:
            self.outbox.append(("DELETE", f"/tasks/{task_id}", None))
            expected_tasks.pop(task_id, None)
        else:
            changes = generator.choice(
                [{"title": f"Title {step}"}, {"notes": str(step)}, {"done": step % 2 == 0}]
            )
            self.outbox.append(("PATCH", f"/tasks/{task_id}", changes | stamp))
            expected_tasks.get(task_id, {}).update(changes)


@pytest.mark.parametrize("seed", range(5))
async def test_two_devices_converge_after_random_edits_and_disconnections(server, user, seed):
    generator = random.Random(seed)
    devices = [SimulatedDevice(user), SimulatedDevice(await server.log_in(user))]
    expected_tasks = {}
    for device in devices:
        await device.pull_changes()

    for step in range(150):
        device, action = generator.choice(devices), generator.choice(["edit", "edit", "send", "send", "pull"])
        if action == "edit":
            device.make_random_edit(generator, step, expected_tasks)
        elif action == "pull":
            await device.pull_changes()
        elif device.outbox:
            await device.send_next_edit(is_response_lost=generator.random() < 0.3)
    for device in devices:
        while device.outbox:
            await device.send_next_edit()
    for device in devices:
        await device.pull_changes()

    assert [device.tasks for device in devices] == [expected_tasks, expected_tasks]
