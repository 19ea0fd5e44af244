import json
import re
from uuid import UUID

from sqlmodel import SQLModel, select

from deskmates.attachments.models import Attachment
from deskmates.exports.tables import EXPORTED_TABLES, OMITTED_TABLES, convert_row
from deskmates.users.models import User, UserSession
from dev.thread_seeding import seed_thread
from tests.support.assertions import assert_error
from tests.support.exports import download_export
from tests.support.file_builders import build_docx
from tests.support.files import upload_file

# Exported columns whose names resemble a secret's and whose values are none.
REVIEWED_COLUMNS = {
    "background_tokens",
    "credentials_version",
    "daily_token_limit",
    "input_tokens",
    "notified_token_limit",
    "output_tokens",
    "password_reset_expires_at",
    "server_key_tokens",
}


def refers_to_users(table):
    return table.name == "users" or any(refers_to_users(key.column.table) for key in table.foreign_keys)


def read_file_paths(archive):
    return json.loads(archive.read("manifest.json"))["filePaths"]


def test_every_table_with_user_data_is_exported_or_has_a_reason():
    table_names = [table.name for table in SQLModel.metadata.tables.values() if refers_to_users(table)]

    assert sorted([*EXPORTED_TABLES, *OMITTED_TABLES]) == sorted(table_names)


def test_no_column_named_like_a_secret_is_exported():
    names = {column.name for name in EXPORTED_TABLES for column in SQLModel.metadata.tables[name].columns}
    pattern = re.compile("token|key|hash|secret|crypt|password|credential|signature|provider_data")

    assert {name for name in names if pattern.search(name) and convert_row({name: ""})} == REVIEWED_COLUMNS


async def test_export_holds_the_users_records(user, agent):
    await user.run_tool(agent, "create_task", title="Pay 账单", due="2027-01-09T09:00")

    archive = await download_export(user)

    assert [(task["title"], task["due"]) for task in archive.read_records("tasks")] == [
        ("Pay 账单", "2027-01-09T09:00:00Z")
    ]
    assert [record["email"] for record in archive.read_records("users")] == [user.email]
    assert [action["toolName"] for action in archive.read_records("actions")] == ["create_task"]
    assert archive.read_records("notes") == []


async def test_long_thread_is_exported_whole_and_in_order(server, user, agent, clock):
    await server.database.run_transaction(seed_thread, UUID(agent["id"]), 450, clock.get_current_time())

    messages = (await download_export(user)).read_records("messages")

    sequences = [message["sequence"] for message in messages if message["agentId"] == agent["id"]]
    assert sequences == list(range(1, 451))
    assert (await user.get_json("/export/summary"))["messageCount"] == len(messages)


async def test_export_holds_no_secret(server, user, agent, clock):
    provider_data = {"encrypted_content": "opaque-reasoning"}
    await server.database.run_transaction(
        seed_thread,
        UUID(agent["id"]),
        1,
        clock.get_current_time(),
        provider_data=provider_data,
        tool_call={"name": "list_tasks", "provider_data": provider_data},
    )
    await upload_file(user, build_docx("Text"))
    columns = (User.password_hash, UserSession.token_hash, Attachment.storage_key)
    secrets = await server.database.run_query(
        lambda session: [session.exec(select(column)).one() for column in columns]
    )

    content = (await download_export(user)).read_all_bytes()

    assert [
        secret for secret in [*secrets, user.token, "opaque-reasoning"] if secret.encode() in content
    ] == []


async def test_files_keep_their_bytes_under_safe_unique_names(user):
    expected_paths_by_name = {
        "Plan.docx": "files/Plan.docx",
        "plan.docx": "files/plan (2).docx",
        "Plan (2).docx": "files/Plan (2) (2).docx",
        "../../计划.docx": "files/计划.docx",
        "NUL.docx": "files/_NUL.docx",
    }
    contents = {name: build_docx(name) for name in expected_paths_by_name}
    attachments = {name: await upload_file(user, content, name) for name, content in contents.items()}

    archive = await download_export(user)

    paths = {name: read_file_paths(archive)[attachment["id"]] for name, attachment in attachments.items()}
    assert paths == expected_paths_by_name
    assert {name: archive.read(path) for name, path in paths.items()} == contents


async def test_file_without_content_has_no_path(server, user):
    attachment = await upload_file(user, build_docx("Text"))
    key = await server.database.run_query(lambda session: session.exec(select(Attachment.storage_key)).one())
    await server.resources.storage.delete_file(key)

    assert read_file_paths(await download_export(user)) == {attachment["id"]: None}


async def test_export_holds_nothing_of_another_user(user, agent, other_user):
    await user.run_tool(agent, "save_memory", text="Zebra")
    await upload_file(user, build_docx("Text"), "Zebra.docx")

    content = (await download_export(other_user)).read_all_bytes()

    assert [value for value in ("Zebra", str(user.id), agent["id"]) if value.encode() in content] == []


async def test_export_needs_a_session(server):
    assert (await server.anonymous.get("/export")).status_code == 401


async def test_eleventh_export_in_an_hour_is_refused(user, settings):
    settings.rate_limits_enabled = True
    for _ in range(10):
        await download_export(user)

    assert_error(await user.get("/export"), 429, "rate_limited")
