"""The `deskmates` command."""

import asyncio
import gc
import json
import secrets
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from tempfile import TemporaryDirectory

import structlog
import typer
from pydantic import SecretStr
from sqlalchemy.exc import OperationalError

from deskmates.app import Adapters, create_app
from deskmates.core.errors import DeskmatesError
from deskmates.core.logs import configure_logging
from deskmates.core.settings import Settings, SettingsError, load_settings
from deskmates.migrations.runner import apply_migrations
from deskmates.operations.backup import create_backup, restore_backup
from deskmates.operations.data_lock import lock_sqlite_database
from deskmates.operations.key_rotation import reencrypt_secrets
from deskmates.operations.worker import run_background_work
from deskmates.serving import create_http_server

logger = structlog.get_logger()

cli = typer.Typer(help="The Deskmates server.", add_completion=False, pretty_exceptions_enable=False)


@contextmanager
def _open_database() -> Iterator[Settings]:
    """Load the settings, then lock and migrate the database, or exit with the name of the invalid setting."""
    configure_logging()
    with _exit_on_operator_error():
        settings = load_settings()
        with lock_sqlite_database(settings):
            apply_migrations(settings)
            yield settings


@contextmanager
def _exit_on_operator_error() -> Iterator[None]:
    try:
        yield
    except (SettingsError, DeskmatesError) as error:
        typer.echo(str(error), err=True)
        raise typer.Exit(2) from None
    except OperationalError as error:
        typer.echo(f"DESKMATES_DATABASE_URL or DESKMATES_DATA_DIRECTORY: {error.orig}", err=True)
        raise typer.Exit(2) from None


@cli.command("serve")
def run_server(host: str = "127.0.0.1", port: int = 8000) -> None:
    """Apply migrations, then run the server and its scheduler."""
    with _open_database() as settings:
        logger.info("server_starting", host=host, port=port)
        http_server = create_http_server(create_app(settings, Adapters()), host, port)
        # Otherwise each full collection would scan all modules and schemas, and stall the event loop.
        gc.freeze()
        http_server.run()


@cli.command("worker")
def run_worker() -> None:
    """Apply migrations, then run background work without HTTP."""
    with _open_database() as settings:
        if not (settings.database_url and settings.redis_url):
            raise SettingsError("A worker requires DESKMATES_DATABASE_URL and DESKMATES_REDIS_URL")
        asyncio.run(run_background_work(create_app(settings, Adapters())))


@cli.command("backup")
def back_up_data(output_directory: Path) -> None:
    """Copy the SQLite database and the files. The server may be running."""
    with _exit_on_operator_error():
        create_backup(load_settings(), output_directory)
    typer.echo(f"Backed up to {output_directory}")


@cli.command("restore")
def restore_data(backup_directory: Path) -> None:
    """Restore a backup into a data directory that has no database."""
    with _exit_on_operator_error():
        restore_backup(load_settings(), backup_directory)
    typer.echo(f"Restored from {backup_directory}")


@cli.command("rotate-secrets")
def rotate_secrets() -> None:
    """Re-encrypt stored secrets from DESKMATES_PREVIOUS_SECRET_KEY to DESKMATES_SECRET_KEY."""
    with _exit_on_operator_error():
        typer.echo(f"Re-encrypted {reencrypt_secrets(load_settings())} secrets")


@cli.command("openapi")
def print_openapi_document() -> None:
    """Print the OpenAPI document."""
    with TemporaryDirectory() as data_directory:
        settings = Settings.model_construct(
            secret_key=SecretStr(secrets.token_hex()), data_directory=Path(data_directory)
        )
        typer.echo(json.dumps(create_app(settings, Adapters()).openapi(), indent=2, ensure_ascii=False))
