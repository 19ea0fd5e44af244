import pytest

from tests.support.assertions import assert_error
from tests.support.databases import requires_sqlite
from tests.support.files import upload_image

pytestmark = requires_sqlite


@pytest.fixture
def restore_backup(server, settings, run_command, tmp_path):
    async def restore_backup():
        await server.stop()
        settings.data_directory = tmp_path / "restored"
        assert run_command("restore", "backup").exit_code == 0
        await server.start()

    return restore_backup


async def test_restore_returns_to_the_records_of_the_backup(user, run_command, restore_backup):
    await user.create_record("/tasks", title="Before")
    run_command("backup", "backup")
    await user.create_record("/tasks", title="After")

    await restore_backup()

    assert [task["title"] for task in await user.list_items("/tasks")] == ["Before"]


async def test_restore_includes_files(user, run_command, restore_backup):
    attachment, content = await upload_image(user)
    run_command("backup", "backup")

    await restore_backup()

    assert (await user.get(f"/attachments/{attachment['id']}")).content == content


async def test_restore_invalidates_earlier_sync_cursors(user, run_command, restore_backup):
    cursor = (await user.get_json("/sync"))["cursor"]
    run_command("backup", "backup")

    await restore_backup()

    assert_error(await user.get("/sync", params={"cursor": cursor}), 422, "invalid_cursor")


async def test_restored_record_outranks_the_copy_on_a_device(user, run_command, restore_backup):
    task = await user.create_record("/tasks", title="Before")
    run_command("backup", "backup")
    cached_task = (await user.patch(f"/tasks/{task['id']}", {"title": "After"})).json()

    await restore_backup()

    assert (await user.get_json("/sync"))["tasks"][0]["revision"] > cached_task["revision"]


def test_restore_does_not_overwrite_a_database(run_command):
    run_command("backup", "backup")

    result = run_command("restore", "backup")

    assert result.exit_code == 2
    assert "already exists" in result.output


async def test_second_process_cannot_open_the_sqlite_database(start_node, run_command):
    await start_node()

    assert "another process is using" in run_command("restore", "backup").output
