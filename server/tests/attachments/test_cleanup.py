import pytest
from sqlmodel import delete

from deskmates.attachments.service import prepare_file
from deskmates.users.models import User
from tests.support.file_builders import RECEIPT_TEXT, build_image
from tests.support.files import download_file, get_file_text, upload_file


def count_stored_files(settings):
    return len(list(settings.data_directory.glob("attachments/*")))


@pytest.fixture
async def attachment(user, settings):
    """An image with its stored text and preview."""
    attachment = await upload_file(user, build_image(), ocrText=RECEIPT_TEXT)
    await get_file_text(user, attachment["id"])
    await user.get(f"/attachments/{attachment['id']}/preview")
    assert count_stored_files(settings) == 3
    return attachment


async def test_deleting_an_attachment_removes_its_stored_files(server, user, settings, attachment):
    await user.delete(f"/attachments/{attachment['id']}")
    await server.run_periodic_tasks()

    assert count_stored_files(settings) == 0


async def test_deleting_a_user_removes_their_stored_files(server, user, settings, attachment):
    await server.database.run_transaction(lambda session: session.exec(delete(User).filter_by(id=user.id)))
    await server.run_periodic_tasks()

    assert count_stored_files(settings) == 0


async def test_uncommitted_content_is_removed_when_its_reservation_expires(
    server, user, settings, attachment
):
    await prepare_file(server.resources, build_image(), "unused.png")
    await server.run_periodic_tasks()
    assert count_stored_files(settings) == 4

    await server.advance_time(hours=2)

    assert count_stored_files(settings) == 3
    assert await download_file(user, attachment["id"]) == build_image()
