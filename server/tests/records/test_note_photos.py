from io import BytesIO

from PIL import Image

from tests.support.assertions import assert_error


async def upload_photo(user):
    content = BytesIO()
    Image.new("RGB", (8, 8)).save(content, "PNG")
    return (await user.post("/attachments", files={"file": ("photo.png", content.getvalue())})).json()["id"]


async def test_note_cannot_take_another_users_photo(user, other_user):
    photo_ids = [await upload_photo(other_user)]
    note = await user.create_record("/notes", title="Ideas")

    assert_error(await user.post("/notes", {"title": "New", "photoIds": photo_ids}), 404, "not_found")
    assert_error(await user.patch(f"/notes/{note['id']}", {"photoIds": photo_ids}), 404, "not_found")


async def test_photo_can_be_added_after_an_earlier_one_was_deleted(user):
    first_id, second_id = await upload_photo(user), await upload_photo(user)
    note = await user.create_record("/notes", title="Ideas", photoIds=[first_id])
    await user.delete(f"/attachments/{first_id}")

    response = await user.patch(f"/notes/{note['id']}", {"photoIds": [first_id, second_id]})

    assert second_id in response.json()["photoIds"]
