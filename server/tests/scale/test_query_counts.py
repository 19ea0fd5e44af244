"""The work of an operation must not grow with the account's rows."""

from functools import partial
from uuid import uuid4

import pytest
from sqlalchemy import PrimaryKeyConstraint, UniqueConstraint
from sqlmodel import SQLModel

from deskmates.turns.schemas import MessageSendRequest
from deskmates.turns.service import send_user_message
from dev.account_seeding import RECORD_TABLE_NAMES, AccountSize
from dev.statement_log import StatementLog
from tests.support.databases import requires_sqlite

# Both sizes fill a page of every list, and of sync.
SMALL_SIZE = AccountSize(
    agent_count=2, message_count=220, usage_day_count=2, row_counts=dict.fromkeys(RECORD_TABLE_NAMES, 25)
)
LARGE_SIZE = AccountSize(
    agent_count=20, message_count=2_200, usage_day_count=20, row_counts=dict.fromkeys(RECORD_TABLE_NAMES, 250)
)

LIST_QUERY_COUNTS = {
    "GET /agents?limit=2": 2,
    "GET /agents/{agent_id}/messages": 3,
    "GET /agents/{agent_id}/messages?cursor=60": 3,
    "GET /approvals?limit=5": 2,
    "GET /attachments?limit=5": 2,
    "GET /coins/ledger?limit=5": 2,
    "GET /history?limit=5": 2,
    "GET /history?limit=3&agentId={agent_id}": 2,
    "GET /integrations": 2,
    "GET /jobs?limit=5": 2,
    "GET /memories?limit=5": 2,
    "GET /notes?limit=5": 2,
    "GET /reminders?limit=5": 2,
    "GET /routines?limit=5": 2,
    "GET /tasks?limit=5": 2,
    "GET /sync": 12,
    "GET /sync?cursor=1.0": 5,
}
OTHER_CASES = [
    ("GET /me", None, 2),
    ("GET /store", None, 3),
    ("GET /usage", None, 3),
    ("GET /export/summary", None, 3),
    ("POST /agents", {"name": "Ada"}, 8),
    ("PATCH /agents/{agent_id}", {"archived": True}, 6),
    ("PATCH /me", {"language": "en"}, 3),
    # Another language also renames the guide.
    ("PATCH /me", {"language": "es"}, 6),
    ("POST /tasks", {"title": "Pay"}, 6),
    ("POST /notes", {"title": "Ideas"}, 8),
    ("POST /reminders", {"text": "Call", "fireAt": "2099-01-01T09:00Z"}, 8),
    ("POST /memories", {"text": "Prefers tea"}, 10),
]


@pytest.fixture
def accounts(seed_account):
    return seed_account(SMALL_SIZE), seed_account(LARGE_SIZE)


@pytest.fixture
def statement_log(database):
    return StatementLog(database.engine, step_interval=1)


@pytest.fixture
def measure_operation(accounts, statement_log):
    async def measure_operation(counter_name, run_operation):
        """Return the increase of a `StatementLog` counter for the small account, and for the large one."""
        increases = []
        for account in accounts:
            initial_count = getattr(statement_log, counter_name)
            await run_operation(account)
            increases.append(getattr(statement_log, counter_name) - initial_count)
        return increases

    return measure_operation


async def test_routes_stay_within_their_query_counts(measure_operation, send_request, subtests):
    list_cases = [(route, None, max_count) for route, max_count in LIST_QUERY_COUNTS.items()]
    for route, body, max_count in list_cases + OTHER_CASES:
        counts = await measure_operation("statement_count", partial(send_request, route=route, body=body))

        with subtests.test(route):
            assert 0 < max(counts) <= max_count


async def test_query_count_of_a_send_does_not_grow(measure_operation, database):
    async def send_message(account):
        request = MessageSendRequest(
            agent_id=account.agent_ids[0], client_message_id=uuid4().hex, text="Hello"
        )
        await database.run_transaction(send_user_message, account.user_id, request)

    small_count, large_count = await measure_operation("statement_count", send_message)

    assert 0 < large_count == small_count


@requires_sqlite
async def test_lists_read_no_more_rows_in_a_larger_account(measure_operation, send_request, subtests):
    for route in LIST_QUERY_COUNTS:
        small_count, large_count = await measure_operation("step_count", partial(send_request, route=route))

        with subtests.test(route):
            assert 0 < large_count <= small_count * 1.2


@requires_sqlite
@pytest.mark.usefixtures("accounts")
async def test_periodic_tasks_scan_no_table(idle_app, statement_log):
    await idle_app.state.scheduler.run_all_tasks()

    assert statement_log.statement_count > 0
    assert statement_log.list_table_scans() == []


@requires_sqlite
def test_statement_log_reports_a_table_scan(database, statement_log):
    with database.engine.connect() as connection:
        connection.exec_driver_sql("SELECT title FROM tasks")

    assert statement_log.list_table_scans() == ["SCAN tasks: SELECT title FROM tasks"]


def test_every_foreign_key_leads_an_index():
    """Otherwise deleting the referenced row scans the whole table."""
    unindexed_columns = []
    for table in SQLModel.metadata.tables.values():
        keys = [key for key in table.constraints if isinstance(key, PrimaryKeyConstraint | UniqueConstraint)]
        leading_names = {index.columns[0].name for index in [*table.indexes, *keys]}
        unindexed_columns += [
            str(key.parent) for key in table.foreign_keys if key.parent.name not in leading_names
        ]

    assert unindexed_columns == []
