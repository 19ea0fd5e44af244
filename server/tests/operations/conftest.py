import pytest
from typer.testing import CliRunner

from deskmates.cli import cli
from tests.support.nodes import build_environment


@pytest.fixture
def run_command(settings, tmp_path, monkeypatch):
    monkeypatch.chdir(tmp_path)

    def run_command(*arguments):
        return CliRunner().invoke(
            cli, [str(argument) for argument in arguments], env=build_environment(settings)
        )

    return run_command
