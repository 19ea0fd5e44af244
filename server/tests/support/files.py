"""Requests about attachments."""

import unicodedata

from PIL import Image

from tests.support.file_builders import save_to_bytes

# OCR and LibreOffice run at low priority, so they are slow while other tests use every core.
PROCESSING_TIMEOUT_SECONDS = 280


def normalize_text(text):
    return " ".join(unicodedata.normalize("NFKC", text).split())


async def post_file(user, content, file_name="file", **fields):
    return await user.post("/attachments", files={"file": (file_name, content)}, data=fields)


async def upload_file(user, content, file_name="file", **fields):
    response = await post_file(user, content, file_name, **fields)
    assert response.status_code == 201, response.text
    return response.json()


async def upload_image(user):
    """Upload a small PNG, and return its attachment and its bytes."""
    content = save_to_bytes(Image.new("RGB", (8, 8), "purple"), "PNG")
    return await upload_file(user, content, "square.png"), content


async def download_file(user, attachment_id):
    response = await user.get(f"/attachments/{attachment_id}")
    assert response.status_code == 200, response.text
    return response.content


async def get_file_text(user, attachment_id):
    response = await user.get(f"/attachments/{attachment_id}/text", timeout=PROCESSING_TIMEOUT_SECONDS)
    assert response.status_code == 200, response.text
    return response.json()["text"]


async def extract_text(user, content, **fields):
    return await get_file_text(user, (await upload_file(user, content, **fields))["id"])


async def export_file(user, attachment_id):
    response = await user.post(f"/attachments/{attachment_id}/pdf", timeout=PROCESSING_TIMEOUT_SECONDS)
    assert response.status_code == 201, response.text
    return response.json()


async def download_tool_file(user, tool_message):
    assert tool_message["toolCall"]["status"] == "succeeded", tool_message["error"]
    return await download_file(user, tool_message["attachments"][0])
