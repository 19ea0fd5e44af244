"""The `deskmates` command."""

import json
import secrets
from pathlib import Path
from tempfile import TemporaryDirectory

import structlog
import typer
from pydantic import SecretStr

from deskmates.app import Adapters, create_app
from deskmates.core.logs import configure_logging
from deskmates.core.settings import Settings, SettingsError, load_settings
from deskmates.migrations.runner import apply_migrations
from deskmates.serving import create_http_server

logger = structlog.get_logger()

cli = typer.Typer(help="The Deskmates server.", add_completion=False, pretty_exceptions_enable=False)


def _prepare_settings() -> Settings:
    """Load the settings and migrate the database, or exit with the name of the invalid setting."""
    configure_logging()
    try:
        settings = load_settings()
        apply_migrations(settings)
    except SettingsError as error:
        typer.echo(f"Invalid settings:\n{error}", err=True)
        raise typer.Exit(2) from None
    return settings


@cli.command("serve")
def run_server(host: str = "127.0.0.1", port: int = 8000) -> None:
    """Apply migrations, then run the server and its scheduler."""
    app = create_app(_prepare_settings(), Adapters())
    logger.info("server_starting", host=host, port=port)
    create_http_server(app, host, port).run()


@cli.command("openapi")
def print_openapi_document() -> None:
    """Print the OpenAPI document."""
    with TemporaryDirectory() as data_directory:
        settings = Settings.model_construct(
            secret_key=SecretStr(secrets.token_hex()), data_directory=Path(data_directory)
        )
        typer.echo(json.dumps(create_app(settings, Adapters()).openapi(), indent=2, ensure_ascii=False))
