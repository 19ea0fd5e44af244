"""Runs the server with stand-ins for every outside service that is not configured."""

import asyncio
import secrets
from contextlib import AsyncExitStack, suppress
from pathlib import Path

import typer
from fastapi.middleware.cors import CORSMiddleware
from pydantic_settings import BaseSettings

from deskmates.app import Adapters, create_app
from deskmates.core.logs import configure_logging
from deskmates.core.settings import Settings, load_settings
from deskmates.feature import Feature
from deskmates.migrations.runner import apply_migrations
from deskmates.serving import create_http_server
from dev.clock import OffsetClock, create_clock_feature
from dev.demo_account import create_demo_account_feature
from dev.stand_ins import STAND_IN_FACTORIES


class DevelopmentDefaults(BaseSettings):
    """The settings that have other defaults in development."""

    model_config = Settings.model_config | {"env_file": ".env"}

    data_directory: Path = Path("data/development")
    secret_key: str | None = None
    public_url: str | None = None


def _load_secret_key(data_directory: Path) -> str:
    """Generate a key once, so that stored secrets stay readable after a restart."""
    key_path = data_directory / "secret-key"
    if not key_path.exists():
        data_directory.mkdir(mode=0o700, parents=True, exist_ok=True)
        key_path.write_text(secrets.token_hex(32))
    return key_path.read_text()


def _load_development_settings(port: int) -> Settings:
    defaults = DevelopmentDefaults()
    return load_settings(
        data_directory=defaults.data_directory,
        secret_key=defaults.secret_key or _load_secret_key(defaults.data_directory),
        public_url=defaults.public_url or f"http://localhost:{port}",
    )


async def _serve_with_stand_ins(settings: Settings, host: str, port: int) -> None:
    clock = OffsetClock()
    async with AsyncExitStack() as stack:
        routers = [
            router
            for start_stand_in in STAND_IN_FACTORIES
            for router in await stack.enter_async_context(start_stand_in(settings))
        ]
        adapters = Adapters(
            clock=clock,
            extra_features=[
                lambda _resources: Feature(routers=routers),
                lambda _resources: create_clock_feature(clock),
                create_demo_account_feature,
            ],
        )
        app = create_app(settings, adapters)
        # The browser preview has another origin.
        app.add_middleware(
            CORSMiddleware,
            allow_origins=["*"],
            allow_methods=["*"],
            allow_headers=["*"],
            expose_headers=["*"],
        )
        await create_http_server(app, host, port).serve()


def main(host: str = "127.0.0.1", port: int = 8000) -> None:
    configure_logging()
    settings = _load_development_settings(port)
    apply_migrations(settings)
    with suppress(KeyboardInterrupt):
        asyncio.run(_serve_with_stand_ins(settings, host, port))


if __name__ == "__main__":
    typer.run(main)
