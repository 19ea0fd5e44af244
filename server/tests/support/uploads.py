import io

from PIL import Image


async def upload_image(user):
    """Upload a small PNG, and return its attachment and its bytes."""
    buffer = io.BytesIO()
    Image.new("RGB", (8, 8), "purple").save(buffer, "PNG")
    response = await user.post("/attachments", files={"file": ("square.png", buffer.getvalue())})
    assert response.is_success, response.text
    return response.json(), buffer.getvalue()
