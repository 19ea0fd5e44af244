import shutil
import subprocess
from contextlib import suppress

import pytest

from tests.support.assertions import assert_error
from tests.support.databases import requires_sqlite

DISK_SIZE_BYTES = 8 * 1024 * 1024

pytestmark = requires_sqlite


@pytest.fixture
def settings(settings, tmp_path):
    mount_point = tmp_path / "disk"
    mount_point.mkdir()
    if subprocess.run(
        ["mount", "-t", "tmpfs", "-o", f"size={DISK_SIZE_BYTES}", "tmpfs", mount_point]
    ).returncode:
        pytest.skip("Mounting a small tmpfs requires root on Linux")
    settings.data_directory = shutil.copytree(settings.data_directory, mount_point / "data")
    yield settings
    subprocess.run(["umount", "--lazy", mount_point], check=True)


@pytest.fixture
def filler_path(settings, agent, socket):
    """A file that takes all free space."""
    path = settings.data_directory / "filler"
    with suppress(OSError):
        path.write_bytes(bytes(DISK_SIZE_BYTES))
    return path


async def test_write_is_refused_with_a_code(user, filler_path):
    assert_error(await user.post("/tasks", {"title": "Pay rent"}), 507, "storage_full")


async def test_message_is_not_acknowledged(agent, socket, filler_path):
    assert (await socket.send_message(agent, "Hello"))["error"]["code"] == "storage_full"


async def test_records_stay_readable(user, agent, filler_path):
    assert await user.get_json(f"/agents/{agent['id']}") == agent


async def test_chat_works_again_once_space_is_freed(user, agent, socket, filler_path):
    await socket.send_message(agent, "Hello", clientMessageId="first")
    filler_path.unlink()

    await socket.run_turn(agent, "Hello", clientMessageId="first")

    assert [message["text"] for message in await user.list_messages(agent)] == ["Hello", "OK"]
