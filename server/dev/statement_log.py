"""Records the SQL that an engine runs, for tests and benchmarks."""

import re
import sqlite3
from typing import Any

from sqlalchemy import Engine, event
from sqlmodel import SQLModel

# Two tables that operators fill, and a queue that is emptied as it is read.
BOUNDED_TABLE_NAMES = {"price_rules", "setting_overrides", "revocations"}
# Once a minute a reader compares every user with their search index. That spares each write an index update.
INTENDED_SCAN = "FROM users LEFT OUTER JOIN search_partitions"
DATA_STATEMENT_PATTERN = re.compile(r"\s*(SELECT|INSERT|UPDATE|DELETE|WITH)\b")


class StatementLog:
    """`step_count` counts SQLite's virtual machine instructions, which grow with the rows that are read."""

    def __init__(self, engine: Engine, *, step_interval: int) -> None:
        self.statement_count = 0
        self.step_count = 0
        self._engine = engine
        self._step_interval = step_interval
        self._parameters_by_statement: dict[str, Any] = {}
        event.listen(engine, "before_cursor_execute", self._record_statement, named=True)
        if engine.name == "sqlite":
            event.listen(engine, "checkout", self._install_step_counter, named=True)

    def list_table_scans(self) -> list[str]:
        """List the recorded statements whose SQLite plan reads a whole table or index that can grow."""
        table_names = SQLModel.metadata.tables.keys() - BOUNDED_TABLE_NAMES
        with self._engine.connect() as connection:
            return [
                f"{row.detail}: {' '.join(statement.split())}"
                for statement, parameters in list(self._parameters_by_statement.items())
                if INTENDED_SCAN not in statement
                for row in connection.exec_driver_sql(f"EXPLAIN QUERY PLAN {statement}", parameters)
                if row.detail.startswith("SCAN ") and row.detail.split()[1] in table_names
            ]

    def _record_statement(self, statement: str, parameters: Any, **_arguments: object) -> None:
        if DATA_STATEMENT_PATTERN.match(statement):
            self.statement_count += 1
            self._parameters_by_statement[statement] = (
                parameters[0] if isinstance(parameters, list) else parameters
            )

    def _install_step_counter(self, dbapi_connection: sqlite3.Connection, **_arguments: object) -> None:
        dbapi_connection.set_progress_handler(self._count_steps, self._step_interval)

    def _count_steps(self) -> None:
        self.step_count += self._step_interval
