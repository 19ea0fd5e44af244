"""Exclusive use of a SQLite database."""

from collections.abc import Iterator
from contextlib import contextmanager

from filelock import FileLock, Timeout

from deskmates.core.engine import create_data_directory
from deskmates.core.settings import Settings, SettingsError

LOCK_FILE_NAME = "deskmates.lock"


@contextmanager
def lock_sqlite_database(settings: Settings) -> Iterator[None]:
    """Refuse a second process, which at start-up would take over the first one's running turns and jobs."""
    if settings.database_url:
        yield
        return
    lock = FileLock(create_data_directory(settings) / LOCK_FILE_NAME, blocking=False)
    try:
        lock.acquire()
    except Timeout:
        raise SettingsError(
            f"DESKMATES_DATA_DIRECTORY: another process is using {settings.data_directory}"
        ) from None
    try:
        yield
    finally:
        lock.release()
