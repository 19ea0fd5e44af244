"""Creation of the SQLAlchemy engine."""

import sqlite3

import orjson
from sqlalchemy import URL, Connection, Engine, create_engine, event

from deskmates.core.settings import Settings, SettingsError

DATABASE_FILE_NAME = "deskmates.db"
READER_THREAD_COUNT = 4


def _configure_sqlite_connection(connection: sqlite3.Connection, _record: object) -> None:
    # Disables the driver's implicit BEGIN; `_begin_sqlite_transaction` issues it.
    connection.isolation_level = None
    for pragma in ("busy_timeout=10000", "journal_mode=WAL", "synchronous=FULL", "foreign_keys=ON"):
        connection.execute(f"PRAGMA {pragma}")


def _begin_sqlite_transaction(connection: Connection) -> None:
    is_read_only = connection.get_execution_options().get("is_read_only", False)
    connection.exec_driver_sql("BEGIN" if is_read_only else "BEGIN IMMEDIATE")


def create_database_engine(settings: Settings) -> Engine:
    try:
        settings.data_directory.mkdir(mode=0o700, parents=True, exist_ok=True)
    except OSError as error:
        raise SettingsError(f"DESKMATES_DATA_DIRECTORY: {error}") from None
    engine = create_engine(
        URL.create("sqlite", database=str(settings.data_directory / DATABASE_FILE_NAME)),
        pool_size=READER_THREAD_COUNT + 1,
        hide_parameters=True,
        json_serializer=lambda value: orjson.dumps(value).decode(),
        json_deserializer=orjson.loads,
    )
    event.listen(engine, "connect", _configure_sqlite_connection)
    event.listen(engine, "begin", _begin_sqlite_transaction)
    return engine
