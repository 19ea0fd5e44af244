import os
from contextlib import contextmanager
from uuid import uuid4

import psycopg
import pytest
from sqlalchemy import make_url

# A PostgreSQL server on which the tests may create databases. Without it they run on SQLite.
TEST_DATABASE_URL = os.environ.get("TEST_DATABASE_URL")

requires_sqlite = pytest.mark.skipif(bool(TEST_DATABASE_URL), reason="TEST_DATABASE_URL selects PostgreSQL")


def execute_statement(statement):
    with psycopg.connect(TEST_DATABASE_URL, autocommit=True) as connection:
        connection.execute(statement)


@contextmanager
def create_test_database(template_url=None):
    """Yield the URL of a new PostgreSQL database, or None for SQLite."""
    if not TEST_DATABASE_URL:
        yield None
        return
    name = f"deskmates_test_{uuid4().hex}"
    template_name = make_url(template_url).database if template_url else "template0"
    execute_statement(f"CREATE DATABASE {name} TEMPLATE {template_name}")
    try:
        yield make_url(TEST_DATABASE_URL).set(database=name).render_as_string(hide_password=False)
    finally:
        execute_statement(f"DROP DATABASE {name} WITH (FORCE)")
