"""Creation of the SQLAlchemy engine."""

import sqlite3
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from typing import Any

import orjson
from sqlalchemy import URL, Connection, Engine, create_engine, event, make_url

from deskmates.core.settings import Settings, SettingsError

DATABASE_FILE_NAME = "deskmates.db"
READER_THREAD_COUNT = 4
POSTGRESQL_WRITER_THREAD_COUNT = 4
POSTGRESQL_CONNECT_OPTIONS = {"connect_timeout": 5, "tcp_user_timeout": 15_000}


def _configure_sqlite_connection(connection: sqlite3.Connection, _record: object) -> None:
    # Disables the driver's implicit BEGIN; `_begin_sqlite_transaction` issues it.
    connection.isolation_level = None
    for pragma in ("busy_timeout=10000", "journal_mode=WAL", "synchronous=FULL", "foreign_keys=ON"):
        connection.execute(f"PRAGMA {pragma}")


def _begin_sqlite_transaction(connection: Connection) -> None:
    is_read_only = connection.get_execution_options().get("is_read_only", False)
    connection.exec_driver_sql("BEGIN" if is_read_only else "BEGIN IMMEDIATE")


def create_data_directory(settings: Settings) -> Path:
    try:
        settings.data_directory.mkdir(mode=0o700, parents=True, exist_ok=True)
    except OSError as error:
        raise SettingsError(f"DESKMATES_DATA_DIRECTORY: {error}") from None
    return settings.data_directory


def get_writer_thread_count(settings: Settings) -> int:
    return POSTGRESQL_WRITER_THREAD_COUNT if settings.database_url else 1


def create_database_engine(settings: Settings) -> Engine:
    options: dict[str, Any] = {
        "pool_size": READER_THREAD_COUNT + get_writer_thread_count(settings),
        "hide_parameters": True,
        "json_serializer": lambda value: orjson.dumps(value).decode(),
        "json_deserializer": orjson.loads,
    }
    if settings.database_url:
        url = make_url(settings.database_url).set(drivername="postgresql+psycopg")
        return create_engine(url, pool_pre_ping=True, connect_args=POSTGRESQL_CONNECT_OPTIONS, **options)
    database_path = create_data_directory(settings) / DATABASE_FILE_NAME
    engine = create_engine(URL.create("sqlite", database=str(database_path)), **options)
    event.listen(engine, "connect", _configure_sqlite_connection)
    event.listen(engine, "begin", _begin_sqlite_transaction)
    return engine


def create_snapshot_engine(engine: Engine) -> Engine:
    """Derive an engine whose transactions take no write lock and read one consistent snapshot."""
    if engine.name == "sqlite":
        return engine.execution_options(is_read_only=True)
    return engine.execution_options(is_read_only=True, isolation_level="REPEATABLE READ")


@contextmanager
def open_connection(settings: Settings) -> Iterator[Connection]:
    """Open one transaction, for a command that runs without the server."""
    engine = create_database_engine(settings)
    try:
        with engine.begin() as connection:
            yield connection
    finally:
        engine.dispose()
