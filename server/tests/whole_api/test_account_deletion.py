from uuid import UUID

import pytest
from sqlalchemy import inspect, text
from sqlmodel import SQLModel

from deskmates.core.storage import STORAGE_DIRECTORY_NAME
from deskmates.jobs.service import JOB_CANCELLED
from deskmates.turns.lifecycle import TURN_CANCELLED
from tests.support.assertions import assert_error
from tests.support.coins import start_blocked_image_job
from tests.support.databases import requires_sqlite
from tests.support.server import PASSWORD
from tests.support.waiting import wait_until

OPERATOR_TABLE_NAMES = {"alembic_version", "price_rules", "setting_overrides"}
# Rows appear here only after a deletion or a disconnection.
REVOCATION_TABLE_NAME = "revocations"


def list_table_names(session):
    """SQLite's full-text index keeps metadata rows when it is empty, so it has a test of its own."""
    names = inspect(session.connection()).get_table_names()
    return {name for name in names if not name.startswith("search_index")} - OPERATOR_TABLE_NAMES


def list_populated_table_names(session):
    return {
        name
        for name in list_table_names(session)
        if session.exec(text(f"SELECT 1 FROM {name} LIMIT 1")).first()
    }


async def delete_account(user, **proof):
    response = await user.delete("/me", proof or {"password": PASSWORD})
    assert response.status_code == 204, response.text


async def request_code(user, mail_sink):
    await user.post("/auth/magic", {"email": user.email})
    return mail_sink.latest_mail_by_recipient[user.email].code


async def has_pending_revocation(server):
    return REVOCATION_TABLE_NAME in await server.database.run_query(list_populated_table_names)


async def test_full_account_has_a_row_in_every_table(server, record_ids):
    expected_names = await server.database.run_query(list_table_names) - {REVOCATION_TABLE_NAME}

    assert await server.database.run_query(list_populated_table_names) == expected_names, (
        "Add a row of each new table to populate_account, or its name to OPERATOR_TABLE_NAMES"
    )


async def test_deletion_leaves_no_row_and_no_file(server, settings, user, record_ids):
    storage_directory = settings.data_directory / STORAGE_DIRECTORY_NAME
    assert list(storage_directory.iterdir())

    await delete_account(user)
    await server.run_periodic_tasks()

    assert await server.database.run_query(list_populated_table_names) == set()
    assert list(storage_directory.iterdir()) == []


@requires_sqlite
async def test_deletion_empties_the_full_text_index(server, user, record_ids):
    def count_terms(session):
        return session.exec(text("SELECT count(*) FROM search_index_instances")).scalar()

    assert await server.database.run_transaction(count_terms) > 0

    await delete_account(user)

    assert await server.database.run_transaction(count_terms) == 0


async def test_deletion_keeps_other_accounts(server, user, other_user, record_ids):
    expected_names = await server.database.run_query(list_populated_table_names)

    await delete_account(other_user)
    await server.run_periodic_tasks()

    assert await server.database.run_query(list_populated_table_names) == expected_names
    assert (await user.get(f"/attachments/{record_ids['attachment_id']}")).is_success


async def test_every_foreign_key_is_indexed():
    """Without an index, a cascade scans the whole table once for each deleted parent row."""
    unindexed_columns = []
    for table in SQLModel.metadata.tables.values():
        keys = [*table.indexes, *(table.constraints - table.foreign_key_constraints)]
        leading_names = {key.columns[0].name for key in keys if len(key.columns)}
        unindexed_columns += [
            str(key.parent) for key in table.foreign_keys if key.parent.name not in leading_names
        ]

    assert unindexed_columns == []


async def test_deletion_ends_every_session_and_socket(server, user):
    second_device = await server.log_in(user)
    socket = await second_device.connect_socket()

    await delete_account(user)

    assert_error(await second_device.get("/me"), 401, "invalid_session")
    await wait_until(lambda: not socket.client.connected)


async def test_deletion_cancels_a_running_reply_and_job(server, user, agent, socket, model, image_api):
    await user.set_tier("plus")
    job = await start_blocked_image_job(user, await user.create_agent("Iris", kind="image"), image_api)
    model.queue_paused_reply("One two", token_index=1)
    turn_id = (await socket.send_message(agent, "Count"))["turnId"]
    await socket.wait_for_event("message:delta")
    cancelled_ids = []
    for signal in (JOB_CANCELLED, TURN_CANCELLED):
        server.resources.signals.add_listener(signal, cancelled_ids.append)

    await delete_account(user)
    await server.restart()

    assert set(cancelled_ids) == {job["id"], turn_id}
    assert await server.database.run_query(list_populated_table_names) == set()


async def test_magic_code_confirms_the_deletion(user, mail_sink):
    await delete_account(user, code=await request_code(user, mail_sink))

    assert_error(await user.get("/me"), 401, "invalid_session")


@pytest.mark.parametrize(
    ("proof", "expected_status_code", "expected_code"),
    [
        ({}, 422, "invalid_input"),
        ({"password": "wrong password"}, 400, "invalid_credentials"),
        ({"code": "123456"}, 400, "invalid_magic_code"),
    ],
)
async def test_wrong_proof_deletes_nothing(user, proof, expected_status_code, expected_code):
    assert_error(await user.delete("/me", proof), expected_status_code, expected_code)
    assert (await user.get("/me")).is_success


async def test_code_of_another_address_is_refused(user, other_user, mail_sink):
    code = await request_code(other_user, mail_sink)

    assert_error(await user.delete("/me", {"code": code}), 400, "invalid_magic_code")


async def test_code_is_invalid_after_five_wrong_attempts(user, mail_sink):
    code = await request_code(user, mail_sink)
    for _ in range(5):
        await user.delete("/me", {"code": "wrong"})

    assert_error(await user.delete("/me", {"code": code}), 400, "invalid_magic_code")


async def test_password_attempts_are_rate_limited(settings, user):
    settings.rate_limits_enabled = True
    for _ in range(10):
        await user.delete("/me", {"password": "wrong password"})

    assert_error(await user.delete("/me", {"password": PASSWORD}), 429, "rate_limited")


async def test_address_can_sign_up_again(server, user):
    await delete_account(user)

    new_user = await server.sign_up(email=user.email)

    assert UUID((await new_user.get_json("/me"))["id"]) != user.id


async def test_revocation_is_retried_after_a_provider_outage(server, user, workspace, fakes):
    await workspace.connect("gmail")
    workspace.queue_errors("gmail", 503, count=100)
    await delete_account(user)
    await server.run_periodic_tasks()
    assert await has_pending_revocation(server)
    fakes.queued_responses.clear()
    fakes.exchanges.clear()

    await server.advance_time(days=29)

    assert len(workspace.list_requests("POST", "revoke")) == 1
    assert not await has_pending_revocation(server)


async def test_unrevoked_tokens_are_destroyed_after_30_days(server, user, workspace):
    await workspace.connect("gmail")
    workspace.queue_errors("gmail", 503, count=100)
    await delete_account(user)

    await server.advance_time(days=30)

    assert not await has_pending_revocation(server)
