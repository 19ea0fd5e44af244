from pathlib import Path

from alembic import command
from alembic.config import Config

from deskmates.core.settings import Settings


def create_alembic_config(settings: Settings) -> Config:
    config = Config(attributes={"settings": settings})
    config.set_main_option("script_location", str(Path(__file__).parent))
    return config


def apply_migrations(settings: Settings) -> None:
    command.upgrade(create_alembic_config(settings), "head")
