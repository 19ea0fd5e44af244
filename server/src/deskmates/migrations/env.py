from typing import Literal

from alembic import context
from sqlmodel import AutoString, SQLModel, UTCDateTime

import deskmates.features  # noqa: F401  (imports every table)
from deskmates.core.engine import create_database_engine
from deskmates.core.settings import load_settings
from deskmates.search.full_text import INDEX_NAME


def render_column_type(_kind: str, item: object, _context: object) -> str | Literal[False]:
    """Write plain SQLAlchemy types, so that a migration does not depend on SQLModel."""
    if isinstance(item, AutoString):
        return "sa.String()"
    if isinstance(item, UTCDateTime):
        return "sa.DateTime(timezone=True)"
    return False


def is_declared_by_model(name: str | None, _kind: str, _parent_names: object) -> bool:
    """The full-text index exists only in its migration."""
    return name is None or not name.startswith(INDEX_NAME)


engine = create_database_engine(context.config.attributes.get("settings") or load_settings())
with engine.connect() as connection:
    if engine.name == "sqlite":
        # A batch migration drops and recreates its table, which would cascade to dependent rows.
        connection.connection.cursor().execute("PRAGMA foreign_keys=OFF")
    context.configure(
        connection=connection,
        target_metadata=SQLModel.metadata,
        include_name=is_declared_by_model,
        render_as_batch=True,
        render_item=render_column_type,
        transactional_ddl=True,
    )
    with context.begin_transaction():
        if engine.name == "postgresql":
            # Nodes that start together migrate one after the other.
            connection.exec_driver_sql("SELECT pg_advisory_xact_lock(hashtext('deskmates_migrations'))")
        context.run_migrations()
engine.dispose()
