from io import BytesIO

from PIL import Image


async def test_download_returns_the_uploaded_bytes(user):
    output = BytesIO()
    Image.new("RGB", (4, 3)).save(output, "PNG")
    attachment = (await user.post("/attachments", files={"file": ("a.png", output.getvalue())})).json()

    assert (await user.get(f"/attachments/{attachment['id']}")).content == output.getvalue()
