from itertools import pairwise

import pytest
from sqlalchemy import event
from sqlmodel import SQLModel, func, select

from deskmates.accounts.passwords import hash_password
from deskmates.core.batch_deletion import DELETION_BATCH_SIZE
from deskmates.messages.service import clear_thread
from dev.account_seeding import RECORD_TABLE_NAMES, AccountSize
from tests.support.assertions import assert_error
from tests.support.client import ApiClient
from tests.support.server import PASSWORD

THREAD_LENGTH = 5 * DELETION_BATCH_SIZE
SIZE = AccountSize(
    agent_count=2, message_count=2 * THREAD_LENGTH, row_counts=dict.fromkeys(RECORD_TABLE_NAMES, 3)
)


@pytest.fixture
async def account(seed_account):
    return seed_account(SIZE, password_hash=await hash_password(PASSWORD))


@pytest.fixture
def count_rows(database):
    def count_rows(account):
        """Count the account's rows in each table that has any."""
        with database.engine.connect() as connection:
            counts = {
                name: connection.scalar(select(func.count()).where(owner_column == account.user_id))
                for name, table in SQLModel.metadata.tables.items()
                if (owner_column := table.c.get("id" if name == "users" else "user_id")) is not None
            }
        return {name: count for name, count in counts.items() if count}

    return count_rows


@pytest.mark.parametrize(
    ("route", "body"),
    [
        ("DELETE /agents/{agent_id}/messages", None),
        ("DELETE /agents/{agent_id}", None),
        ("DELETE /me", {"password": PASSWORD}),
    ],
)
async def test_no_transaction_deletes_more_than_one_batch(
    idle_app, database, account, send_request, route, body
):
    row_counts = [SIZE.message_count + SIZE.message_count // 2]

    @event.listens_for(database.engine, "commit")
    def record_row_count(connection):
        statement = "SELECT (SELECT count(*) FROM messages) + (SELECT count(*) FROM turns)"
        row_counts.append(connection.exec_driver_sql(statement).scalar())

    await send_request(account, route, body)
    await idle_app.state.scheduler.run_all_tasks()

    assert max(before - after for before, after in pairwise(row_counts)) == DELETION_BATCH_SIZE


async def test_clearing_a_long_thread_deletes_only_its_messages(account, send_request, count_rows):
    await send_request(account, "DELETE /agents/{agent_id}/messages")

    counts = count_rows(account)
    assert (counts["messages"], counts["turns"]) == (THREAD_LENGTH, THREAD_LENGTH)


async def test_deleting_an_agent_with_a_long_thread_keeps_other_records(account, send_request, count_rows):
    await send_request(account, "DELETE /agents/{agent_id}")

    expected_counts = {"agents": 2, "messages": THREAD_LENGTH, "turns": THREAD_LENGTH // 2, "tasks": 3}
    assert expected_counts.items() <= count_rows(account).items()


async def test_interrupted_clearing_lists_no_message(database, account, send_request):
    await database.run_transaction(clear_thread, account.user_id, account.agent_ids[0])

    assert (await send_request(account, "GET /agents/{agent_id}/messages"))["items"] == []


async def test_model_reads_no_message_that_awaits_its_purge(server, model, account):
    await server.run_periodic_tasks()
    await server.database.run_transaction(clear_thread, account.user_id, account.agent_ids[0])
    socket = await ApiClient(server, account.token).connect_socket()

    await socket.run_turn({"id": str(account.agent_ids[0])})

    assert "assistant" not in [message["role"] for message in model.get_latest_messages()]


async def test_resumed_purge_keeps_the_messages_that_followed_the_clearing(server, account, count_rows):
    await server.database.run_transaction(clear_thread, account.user_id, account.agent_ids[0])
    socket = await ApiClient(server, account.token).connect_socket()
    await socket.run_turn({"id": str(account.agent_ids[0])})

    await server.run_periodic_tasks()

    assert count_rows(account)["messages"] == THREAD_LENGTH + 2


async def test_large_account_loses_access_and_scheduled_work_before_its_purge(
    account, send_request, count_rows
):
    await send_request(account, "DELETE /me", {"password": PASSWORD})

    counts = count_rows(account)
    assert counts["messages"] > 0
    assert counts.keys().isdisjoint({"user_sessions", "devices", "routines"})


async def test_email_of_a_large_account_is_free_before_its_purge(account, send_request):
    await send_request(account, "DELETE /me", {"password": PASSWORD})

    response = await send_request(
        account, "POST /auth/signup", {"email": account.email, "password": PASSWORD}
    )

    assert response["user"]["id"] != str(account.user_id)


async def test_purge_deletes_every_row_of_the_account_and_no_other(server, account, seed_account, count_rows):
    other_account = seed_account(SIZE)
    expected_counts = count_rows(other_account)
    client = ApiClient(server, account.token)

    await client.delete("/me", {"password": PASSWORD})

    assert_error(await client.get("/me"), 401, "invalid_session")
    await server.run_periodic_tasks()
    assert count_rows(account) == {}
    assert count_rows(other_account) == expected_counts
