"""Deletion of many rows in short transactions, between which other users' writes proceed."""

from collections.abc import Mapping

from sqlalchemy import ColumnElement, delete, select, tuple_
from sqlmodel import SQLModel

from deskmates.core.database import DatabaseSession

DELETION_BATCH_SIZE = 200


def delete_batch(session: DatabaseSession, conditions_by_table: Mapping[str, ColumnElement[bool]]) -> bool:
    """Delete up to `DELETION_BATCH_SIZE` matching rows, table by table. Return True if none remains."""
    row_limit = DELETION_BATCH_SIZE
    session.flush()
    for table_name, condition in conditions_by_table.items():
        table = SQLModel.metadata.tables[table_name]
        keys = select(*table.primary_key).where(condition).limit(row_limit).correlate(None)
        statement = delete(table).where(tuple_(*table.primary_key).in_(keys))
        row_limit -= session.connection().execute(statement).rowcount
        if row_limit == 0:
            return False
    return True
