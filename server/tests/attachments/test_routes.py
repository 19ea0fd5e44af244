from uuid import uuid4

import pytest

from deskmates.attachments import formats
from deskmates.attachments.names import normalize_file_name
from tests.support.assertions import assert_error
from tests.support.file_builders import build_docx, build_image, build_pdf, build_xlsx
from tests.support.files import download_file, post_file, upload_file


async def test_download_returns_the_uploaded_bytes_after_a_restart(server, user):
    content = build_image()
    attachment = await upload_file(user, content)

    await server.restart()

    assert await download_file(user, attachment["id"]) == content
    assert (attachment["sizeBytes"], attachment["width"], attachment["height"]) == (len(content), 560, 240)


@pytest.mark.parametrize(
    ("build_content", "expected_mime", "expected_name"),
    [
        (lambda: build_docx("Hello"), formats.DOCX, "scan.docx"),
        (lambda: build_xlsx([[1]]), formats.XLSX, "scan.xlsx"),
        (lambda: build_pdf("Hello"), formats.PDF, "scan.pdf"),
        (lambda: build_image("JPEG"), formats.JPEG, "scan.jpg"),
    ],
)
async def test_type_and_extension_come_from_the_content(user, build_content, expected_mime, expected_name):
    attachment = await upload_file(user, build_content(), "scan.png")

    assert (attachment["mime"], attachment["fileName"]) == (expected_mime, expected_name)


@pytest.mark.parametrize(
    ("file_name", "expected_name"),
    [
        ("../../report.pdf", "report.pdf"),
        ('a"\r\nb.PDF', "a b.PDF"),
        ("Offer v1.2", "Offer v1.2.pdf"),
        ("", "file.pdf"),
        ("报" * 300, "报" * 66 + ".pdf"),
    ],
)
def test_file_name_is_normalized(file_name, expected_name):
    assert normalize_file_name(file_name, formats.PDF) == expected_name


async def test_download_header_encodes_the_file_name(user):
    attachment = await upload_file(user, build_image(), fileName="Łódź; 1.png")

    response = await user.get(f"/attachments/{attachment['id']}")

    assert response.headers["content-disposition"].endswith("UTF-8''%C5%81%C3%B3d%C5%BA%3B%201.png")


async def test_repeated_upload_id_creates_one_attachment(user):
    attachment_id = str(uuid4())
    for _ in range(2):
        await upload_file(user, build_image(), id=attachment_id)

    assert [item["id"] for item in await user.list_items("/attachments")] == [attachment_id]


async def test_repeated_upload_does_not_restore_a_deleted_attachment(user):
    attachment = await upload_file(user, build_image())
    await user.delete(f"/attachments/{attachment['id']}")

    assert_error(await post_file(user, build_image(), id=attachment["id"]), 410, "record_deleted")


async def test_only_the_owner_lists_and_syncs_an_attachment(user, other_user):
    attachment = await upload_file(user, build_image())

    assert (await user.get_json("/sync"))["attachments"] == [attachment]
    assert (await other_user.get_json("/sync"))["attachments"] == []
    assert await other_user.list_items("/attachments") == []


@pytest.mark.parametrize(
    ("method", "suffix"),
    [
        ("GET", ""),
        ("GET", "/metadata"),
        ("GET", "/text"),
        ("GET", "/preview"),
        ("POST", "/pdf"),
        ("DELETE", ""),
    ],
)
async def test_route_needs_the_session_of_the_owner(server, user, other_user, method, suffix):
    path = f"/attachments/{(await upload_file(user, build_image()))['id']}{suffix}"

    assert_error(await other_user.request(method, path), 404, "not_found")
    assert_error(await server.anonymous.request(method, path), 401, "invalid_session")


async def test_other_user_cannot_reuse_an_upload_id(user, other_user):
    attachment = await upload_file(user, build_image())

    assert_error(await post_file(other_user, build_image(), id=attachment["id"]), 404, "not_found")


async def test_message_with_another_users_attachment_is_refused(user, other_user, agent, socket):
    attachment = await upload_file(other_user, build_image())

    acknowledgement = await socket.send_message(agent, "Read", attachmentIds=[attachment["id"]])

    assert acknowledgement["error"]["code"] == "not_found"
    assert await user.list_messages(agent) == []


async def test_attachment_records_its_source_message(user, agent, socket):
    attachment = await upload_file(user, build_docx("Hello"))

    message = (await socket.send_message(agent, "Read", attachmentIds=[attachment["id"]]))["message"]

    metadata = await user.get_json(f"/attachments/{attachment['id']}/metadata")
    assert metadata["sourceMessageId"] == message["id"]
