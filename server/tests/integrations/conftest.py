from datetime import UTC, datetime

import pytest

from deskmates.integrations import transport
from deskmates.integrations.registry import PROVIDERS
from dev.providers.server import start_fake_providers
from tests.integrations.contracts import CONTRACTS_DIRECTORY, validate_exchange
from tests.integrations.workspace import Workspace


@pytest.fixture
async def fakes(settings, monkeypatch):
    """Where the contracts are available, all traffic of every test is validated against them."""
    monkeypatch.setattr(transport, "FIRST_RETRY_DELAY_SECONDS", 0)
    async with start_fake_providers(datetime(2027, 1, 8, tzinfo=UTC)) as fakes:
        fakes.configure_settings(settings)
        yield fakes
    if CONTRACTS_DIRECTORY:
        for exchange in fakes.exchanges:
            validate_exchange(exchange)


@pytest.fixture
async def workspace(fakes, user):
    return Workspace(fakes, user, await user.create_agent(allowedIntegrations=list(PROVIDERS)))


@pytest.fixture
async def gmail(workspace, fakes):
    await workspace.connect("gmail")
    return fakes.apis["gmail"]
