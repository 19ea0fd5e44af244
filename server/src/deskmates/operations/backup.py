"""Backup and restore of the SQLite database and the local files."""

import shutil
import sqlite3
from contextlib import closing, suppress
from pathlib import Path

from sqlalchemy import update
from sqlmodel import SQLModel

from deskmates.core.engine import DATABASE_FILE_NAME, open_connection
from deskmates.core.errors import InvalidStateError
from deskmates.core.settings import Settings
from deskmates.core.storage import STORAGE_DIRECTORY_NAME
from deskmates.migrations.runner import apply_migrations
from deskmates.operations.data_lock import lock_sqlite_database
from deskmates.users.models import User

# Exceeds the number of revisions that one user takes between a backup and its restore.
RESTORE_REVISION_OFFSET = 10_000_000


def _copy_new_files(source_directory: Path, target_directory: Path) -> None:
    target_directory.mkdir(mode=0o700, exist_ok=True)
    for source_path in source_directory.glob("*"):
        target_path = target_directory / source_path.name
        # A running server may delete a file at any time, or still be writing it.
        with suppress(FileNotFoundError):
            if not target_path.exists() or target_path.stat().st_size != source_path.stat().st_size:
                shutil.copyfile(source_path, target_path)


def _copy_data_directory(source_directory: Path, target_directory: Path) -> None:
    """Copy a consistent snapshot. The database file appears last, so an incomplete copy has none."""
    source_path, target_path = source_directory / DATABASE_FILE_NAME, target_directory / DATABASE_FILE_NAME
    if not source_path.is_file():
        raise InvalidStateError(f"{source_path} does not exist")
    if target_path.exists():
        raise InvalidStateError(f"{target_path} already exists and is not overwritten")
    target_directory.mkdir(mode=0o700, parents=True, exist_ok=True)
    partial_path = target_path.with_suffix(".partial")
    storage_directories = (
        source_directory / STORAGE_DIRECTORY_NAME,
        target_directory / STORAGE_DIRECTORY_NAME,
    )

    # The first pass keeps files that are deleted after the snapshot; the second adds those written before it.
    _copy_new_files(*storage_directories)
    with closing(sqlite3.connect(source_path)) as source, closing(sqlite3.connect(partial_path)) as target:
        source.backup(target)
    _copy_new_files(*storage_directories)
    partial_path.rename(target_path)


def _require_sqlite(settings: Settings) -> None:
    if settings.database_url or settings.storage_url:
        raise InvalidStateError(
            "DESKMATES_DATABASE_URL or DESKMATES_STORAGE_URL is set; use that service's own backup tools"
        )


def create_backup(settings: Settings, output_directory: Path) -> None:
    _require_sqlite(settings)
    _copy_data_directory(settings.data_directory, output_directory)


def restore_backup(settings: Settings, backup_directory: Path) -> None:
    """Restore into an unused data directory, and make every device replace its newer cache."""
    _require_sqlite(settings)
    with lock_sqlite_database(settings):
        _copy_data_directory(backup_directory, settings.data_directory)
        apply_migrations(settings)
        with open_connection(settings) as connection:
            for table in SQLModel.metadata.tables.values():
                for column in table.columns:
                    if column.name.endswith("revision"):
                        connection.execute(update(table).values({column: column + RESTORE_REVISION_OFFSET}))
            connection.execute(update(User).values(restored_revision=User.revision))
