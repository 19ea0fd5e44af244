import asyncio

import pytest
from PIL import Image

from deskmates.attachments import formats
from deskmates.attachments.inspection import ENCRYPTED_STREAM_NAME, OLE_SIGNATURE
from deskmates.attachments.uploads import MAX_BODY_BYTES
from tests.support.assertions import assert_error
from tests.support.file_builders import (
    build_docx,
    build_image,
    build_pdf,
    build_zip,
    read_parts,
    replace_in_part,
    save_to_bytes,
)
from tests.support.files import post_file, upload_file

PDF_ENCRYPTION = b"/Encrypt<</Filter/Standard/V 1/R 2/P -4/O<%s>/U<%s>>>" % (b"11" * 32, b"22" * 32)
MACRO_MIME = "application/vnd.ms-word.document.macroEnabled"
PART_HEADER = b'--x\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n'

BUILDERS_BY_ERROR = {
    (415, "unsupported_type"): {
        "text": lambda: b"Plain text",
        "gif": lambda: build_image("GIF"),
        "zip": lambda: build_zip({"notes.txt": "Hello"}),
        "legacy_office": lambda: OLE_SIGNATURE + bytes(1024),
        "macro_enabled": lambda: replace_in_part(
            build_docx(), "[Content_Types].xml", formats.DOCX, MACRO_MIME
        ),
    },
    (422, "password_protected"): {
        "encrypted_office": lambda: OLE_SIGNATURE + bytes(1024) + ENCRYPTED_STREAM_NAME,
        "encrypted_pdf": lambda: build_pdf("Secret").replace(b"/Root", PDF_ENCRYPTION + b"/Root"),
    },
    (422, "file_damaged"): {
        "empty": lambda: b"",
        "truncated_docx": lambda: build_docx("Hello")[:5000],
        "truncated_pdf": lambda: build_pdf("Hello")[:40],
        "truncated_png": lambda: build_image()[:500],
        "truncated_heic": lambda: build_image("HEIF")[:700],
        "malformed_xml": lambda: replace_in_part(build_docx(), "word/document.xml", "</w:body>", ""),
    },
    (422, "unpacked_too_large"): {
        "large_part": lambda: build_zip(read_parts(build_docx()) | {"a": bytes(formats.MAX_UNPACKED_BYTES)})
    },
    (422, "too_many_pixels"): {"large_image": lambda: save_to_bytes(Image.new("1", (10_001, 10_000)), "PNG")},
    (422, "too_many_pages"): {"long_pdf": lambda: build_pdf("Hello", page_count=formats.MAX_PAGE_COUNT + 1)},
    (413, "file_too_large"): {"one_byte_over": lambda: build_image().ljust(formats.MAX_FILE_BYTES + 1)},
}


@pytest.mark.parametrize(
    ("build_content", "expected_error"),
    [
        pytest.param(build_content, error, id=name)
        for error, builders in BUILDERS_BY_ERROR.items()
        for name, build_content in builders.items()
    ],
)
async def test_bad_file_is_refused_and_nothing_is_stored(user, settings, build_content, expected_error):
    assert_error(await post_file(user, build_content(), "report.docx"), *expected_error)

    assert await user.list_items("/attachments") == []
    assert list(settings.data_directory.glob("attachments/*")) == []


async def test_file_of_exactly_the_size_limit_is_accepted(user):
    attachment = await upload_file(user, build_image().ljust(formats.MAX_FILE_BYTES))

    assert attachment["sizeBytes"] == formats.MAX_FILE_BYTES


@pytest.mark.parametrize("is_chunked", [False, True])
async def test_oversized_body_is_refused_before_it_ends(server, user, is_chunked):
    reader, writer = await asyncio.open_connection("127.0.0.1", int(server.url.rpartition(":")[2]))
    length_header = "Transfer-Encoding: chunked" if is_chunked else f"Content-Length: {2**30}"
    writer.write(
        f"POST /attachments HTTP/1.1\r\nHost: localhost\r\nAuthorization: Bearer {user.token}\r\n"
        f"Content-Type: multipart/form-data; boundary=x\r\n{length_header}\r\n\r\n".encode()
    )
    if is_chunked:
        writer.write(b"%x\r\n" % 2**30 + PART_HEADER.ljust(MAX_BODY_BYTES + 1))

    status_line = await reader.readline()
    writer.close()

    assert status_line.split()[1] == b"413"


@pytest.mark.parametrize(
    "options",
    [
        {"json": {}},
        {"files": {"other": ("a.png", b"x")}},
        {"files": {"file": ("a.png", b"x")}, "data": {"id": "not-a-uuid"}},
        {"content": b"x", "headers": {"Content-Type": "multipart/form-data"}},
    ],
)
async def test_malformed_upload_request_is_invalid_input(user, options):
    assert_error(await user.post("/attachments", **options), 422, "invalid_input")
