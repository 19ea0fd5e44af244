"""Fixtures of the tests that cover every table or every route."""

import asyncio
import socket

import pytest

from deskmates.integrations import transport
from dev.providers.server import start_fake_providers
from tests.integrations.workspace import Workspace
from tests.support.letters import LetterService
from tests.whole_api.full_account import populate_account


@pytest.fixture(autouse=True)
async def loopback_only_resolver(monkeypatch):
    """Every fake has a loopback address, so a host name fails before any DNS query."""
    loop = asyncio.get_running_loop()
    resolve_address = loop.getaddrinfo

    async def resolve_loopback_only(host, *args, **options):
        if host != "127.0.0.1":
            raise socket.gaierror(f"host={host!r} is not a local fake")
        return await resolve_address(host, *args, **options)

    monkeypatch.setattr(loop, "getaddrinfo", resolve_loopback_only)


@pytest.fixture
def settings(settings):
    """Conversion and OCR take seconds, and have tests of their own."""
    settings.libreoffice_path = settings.tesseract_path = "not-installed"
    return settings


@pytest.fixture
def extra_features():
    return [LetterService().create_feature]


@pytest.fixture(autouse=True)
async def fakes(settings, clock, image_api, mail_sink, push_server, monkeypatch):
    monkeypatch.setattr(transport, "FIRST_RETRY_DELAY_SECONDS", 0)
    async with start_fake_providers(clock.get_current_time()) as fakes:
        fakes.configure_settings(settings)
        # The shortest prefix, which also sends any provider host without a fake to the local server.
        settings.integration_url_overrides["https://"] = f"{fakes.base_url}/"
        yield fakes


@pytest.fixture
def workspace(fakes, user, agent):
    return Workspace(fakes, user, agent)


@pytest.fixture
async def record_ids(workspace):
    """The id of one of the user's records, for each name of a path parameter."""
    return await populate_account(workspace)


@pytest.fixture
async def other_record_ids(fakes, other_user):
    return await populate_account(Workspace(fakes, other_user, await other_user.create_agent()))
