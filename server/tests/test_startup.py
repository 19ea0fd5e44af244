import io

import pytest
from alembic import command
from typer.testing import CliRunner

from deskmates.cli import cli
from deskmates.migrations.runner import create_alembic_config


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("DESKMATES_SECRET_KEY", None),
        ("DESKMATES_SECRET_KEY", "too-short"),
        ("DESKMATES_LLM_PROVIDER", "unknown"),
        ("DESKMATES_SMTP_URL", "mail.example.com"),
        ("DESKMATES_DATA_DIRECTORY", "/dev/null/data"),
    ],
)
def test_invalid_setting_stops_startup_with_its_name(tmp_path, monkeypatch, name, value):
    monkeypatch.chdir(tmp_path)

    result = CliRunner().invoke(cli, ["serve"], env={"DESKMATES_SECRET_KEY": "k" * 32, name: value})

    assert result.exit_code == 2
    assert name in result.output


def test_migrations_match_the_models(settings):
    config = create_alembic_config(settings)
    config.stdout = io.StringIO()

    command.check(config)

    assert "No new upgrade operations detected" in config.stdout.getvalue()
