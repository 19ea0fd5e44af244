"""Which tables and columns an export holds, and how their rows are read."""

import re
from collections.abc import AsyncIterator, Sequence
from functools import cache
from typing import Any
from uuid import UUID

from pydantic.alias_generators import to_camel
from sqlalchemy import Column, ColumnElement, RowMapping, Table, select, tuple_
from sqlmodel import SQLModel

from deskmates.core.database import Database, DatabaseSession

BATCH_SIZE = 200

EXPORTED_TABLES = (
    "users",
    "agents",
    "messages",
    "thread_windows",
    "tasks",
    "reminders",
    "notes",
    "routines",
    "memories",
    "actions",
    "approvals",
    "jobs",
    "handoffs",
    "monitors",
    "attachments",
    "notifications",
    "integrations",
    "webhook_events",
    "model_keys",
    "daily_usage",
    "coin_ledger",
    "purchases",
    "rewards",
    "entitlements",
    "user_sessions",
)

# Every other table that refers to a user, with the reason why it is left out.
OMITTED_TABLES = {
    "devices": "push tokens",
    "oauth_attempts": "credentials of a connection in progress",
    "push_tickets": "delivery state without content",
    "tombstones": "sync state without content",
    "turns": "scheduling state without content",
    "search_partitions": "derived from exported records",
    "search_documents": "derived from exported records",
    "search_files": "derived from exported files",
    "stored_files": "storage keys",
}

# `provider_data` holds a model's encrypted reasoning and signatures.
_SECRET_NAME_PATTERN = re.compile(r"^encrypted_|(^|_)(hash|key|key_ref|token|secret|provider_data)$")


@cache
def _convert_name(name: str) -> str | None:
    """Return the JSON key of a column, or None for a secret."""
    return None if _SECRET_NAME_PATTERN.search(name) else to_camel(str(name))


def _get_order_columns(table: Table) -> list[Column[Any]]:
    if table.name == "messages":
        return [table.c.sequence]
    return [table.c.created_at, table.c.id] if "created_at" in table.c else list(table.primary_key)


def _read_batch(
    session: DatabaseSession, table: Table, condition: ColumnElement[bool], last_row: RowMapping | None
) -> Sequence[RowMapping]:
    order_columns = _get_order_columns(table)
    statement = select(table).where(condition).order_by(*order_columns).limit(BATCH_SIZE)
    if last_row is not None:
        last_key = tuple(last_row[column.name] for column in order_columns)
        statement = statement.where(tuple_(*order_columns) > last_key)
    return session.connection().execute(statement).mappings().all()


async def _list_conditions(database: Database, table: Table, user_id: UUID) -> list[ColumnElement[bool]]:
    """Split the user's rows into ranges that an index holds in order."""
    if table.name == "messages":
        agent_batches = iterate_batches(database, "agents", user_id)
        return [table.c.agent_id == agent["id"] async for agents in agent_batches for agent in agents]
    return [table.c["id" if table.name == "users" else "user_id"] == user_id]


async def iterate_batches(
    database: Database, table_name: str, user_id: UUID
) -> AsyncIterator[Sequence[RowMapping]]:
    """Yield the user's rows, oldest first. No transaction stays open while the client downloads."""
    table = SQLModel.metadata.tables[table_name]
    for condition in await _list_conditions(database, table, user_id):
        last_row = None
        while rows := await database.run_query(_read_batch, table, condition, last_row):
            yield rows
            last_row = rows[-1]


def convert_row(row: RowMapping | dict[str, Any]) -> dict[str, Any]:
    """Return `row` with camelCase keys and without secrets."""
    return {
        key: convert_row(value) if name == "tool_call" and value else value
        for name, value in row.items()
        if (key := _convert_name(name))
    }
