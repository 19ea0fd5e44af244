import shutil
from datetime import UTC, datetime

import httpx2
import pytest
from pydantic import SecretStr

from deskmates.core.settings import Settings
from deskmates.migrations.runner import apply_migrations
from dev.clock import OffsetClock
from dev.images.server import start_image_api
from dev.mail_sink import start_mail_sink
from dev.model_server import start_model_server
from tests.support.client import ADMIN_TOKEN, ApiClient
from tests.support.databases import create_test_database
from tests.support.fake_model import FakeModel
from tests.support.nodes import PRODUCTION_COMMAND, ServerNode
from tests.support.server import RunningServer
from tests.support.waiting import TIMEOUT_SECONDS

SECRET_KEY = "test-secret-key-with-32-characters"
START_TIME = datetime(2027, 1, 8, 12, tzinfo=UTC)


@pytest.fixture(scope="session")
def template_settings(tmp_path_factory):
    """The settings of an empty, migrated database that each test copies."""
    with create_test_database() as database_url:
        data_directory = tmp_path_factory.mktemp("template")
        settings = Settings(secret_key=SECRET_KEY, data_directory=data_directory, database_url=database_url)
        apply_migrations(settings)
        yield settings


@pytest.fixture
def database_url(template_settings):
    with create_test_database(template_settings.database_url) as database_url:
        yield database_url


@pytest.fixture
def clock():
    clock = OffsetClock()
    clock.set_time(START_TIME)
    return clock


@pytest.fixture
async def model():
    model = FakeModel()
    async with start_model_server(model.create_reply, model.wire_requests.append) as model.base_url:
        yield model


@pytest.fixture
def settings(tmp_path, template_settings, database_url, model):
    """The server reads this same object, so a test may change it before or after start-up."""
    return Settings(
        secret_key=SECRET_KEY,
        data_directory=shutil.copytree(template_settings.data_directory, tmp_path / "data"),
        database_url=database_url,
        shutdown_grace_seconds=0,
        rate_limits_enabled=False,
        llm_provider="openai_compatible",
        llm_base_url=model.base_url,
        llm_api_key="server-model-key",
        llm_model="fake-model",
        openai_base_url=model.base_url,
        anthropic_base_url=model.base_url,
        gemini_base_url=model.base_url,
    )


@pytest.fixture
async def mail_sink(settings):
    async with start_mail_sink() as sink:
        settings.smtp_url = sink.url
        yield sink


@pytest.fixture
async def image_api(settings):
    async with start_image_api(settings) as image_api:
        yield image_api


@pytest.fixture
def extra_features():
    """Override this to hand in tools or job handlers."""
    return []


@pytest.fixture
async def http_client():
    limits = httpx2.Limits(keepalive_expiry=1)
    async with httpx2.AsyncClient(timeout=TIMEOUT_SECONDS, limits=limits, trust_env=False) as http_client:
        yield http_client


@pytest.fixture
async def server(settings, clock, model, extra_features, http_client):
    server = RunningServer(settings, clock, model, extra_features, http_client)
    await server.start()
    yield server
    await server.stop()


@pytest.fixture
async def start_node(settings, model, http_client, tmp_path):
    """Start `deskmates serve` or `deskmates worker` as a child process, on the system clock."""
    nodes = []

    async def start_node(*, is_worker=False, command=PRODUCTION_COMMAND):
        node = ServerNode(settings, model, http_client, tmp_path, command)
        nodes.append(node)
        await (node.start_worker() if is_worker else node.start())
        return node

    yield start_node
    for node in nodes:
        await node.kill()


@pytest.fixture
def admin(server, settings):
    settings.admin_token = SecretStr(ADMIN_TOKEN)
    return ApiClient(server, ADMIN_TOKEN)


@pytest.fixture
async def user(server):
    return await server.sign_up()


@pytest.fixture
async def other_user(server):
    return await server.sign_up()


@pytest.fixture
async def agent(user):
    return await user.create_agent()


@pytest.fixture
async def socket(user):
    return await user.connect_socket()
