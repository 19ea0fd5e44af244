from uuid import uuid4

import pytest

from tests.support.assertions import assert_error

FIELDS_BY_PATH = {
    "/tasks": {"title": "Pay rent"},
    "/reminders": {"text": "Call", "fireAt": "2027-01-09T09:00:00Z"},
    "/notes": {"title": "Ideas", "body": "<b>It’s 你好</b>\n'; DROP TABLE notes; --"},
}


@pytest.fixture(params=FIELDS_BY_PATH)
def path(request):
    return request.param


@pytest.fixture
def fields(path):
    return FIELDS_BY_PATH[path]


@pytest.fixture
def text_field(fields):
    return next(iter(fields))


async def test_created_record_is_listed(user, path, fields):
    record = await user.create_record(path, **fields)

    assert fields.items() <= record.items()
    assert await user.list_items(path) == [record]


async def test_repeated_id_creates_one_record(user, path, fields):
    record_id = str(uuid4())
    for _ in range(2):
        await user.create_record(path, id=record_id, **fields)

    assert [record["id"] for record in await user.list_items(path)] == [record_id]


async def test_patch_is_stored(user, path, fields, text_field):
    record = await user.create_record(path, **fields)

    await user.patch(f"{path}/{record['id']}", {text_field: "Changed"})

    assert (await user.list_items(path))[0][text_field] == "Changed"


@pytest.mark.parametrize("value", [None, "x" * 1001, "a\x00b"], ids=["null", "too_long", "nul"])
async def test_invalid_patch_changes_nothing(user, path, fields, text_field, value):
    record = await user.create_record(path, **fields)

    assert_error(await user.patch(f"{path}/{record['id']}", {text_field: value}), 422, "invalid_input")
    assert await user.list_items(path) == [record]


async def test_deleted_record_cannot_be_created_again(user, path, fields):
    record = await user.create_record(path, **fields)
    await user.delete(f"{path}/{record['id']}")

    assert_error(await user.post(path, fields | {"id": record["id"]}), 410, "record_deleted")
    assert await user.list_items(path) == []


async def test_pages_hold_each_record_once(user):
    for title in "abc":
        await user.create_record("/tasks", title=title)

    first_page = await user.get_json("/tasks", limit=2)
    second_page = await user.get_json("/tasks", limit=2, cursor=first_page["nextCursor"])

    assert [task["title"] for task in first_page["items"] + second_page["items"]] == ["c", "b", "a"]


async def test_invalid_cursor_is_refused(user):
    assert_error(await user.get("/tasks?cursor=nonsense"), 422, "invalid_cursor")


async def test_instant_is_returned_in_utc(user):
    task = await user.create_record("/tasks", title="Pay", due="2027-01-09T09:00:00+05:30")

    assert task["due"] == "2027-01-09T03:30:00Z"


@pytest.mark.parametrize("due", ["2027-01-09T09:00:00", "9999-12-31T23:59:59-12:00"])
async def test_instant_needs_an_offset_and_a_supported_year(user, due):
    assert_error(await user.post("/tasks", {"title": "Pay", "due": due}), 422, "invalid_input")
