import shutil
from datetime import UTC, datetime
from uuid import uuid4

import httpx2
import pytest
from pydantic import SecretStr
from sqlmodel import select

from deskmates.core.settings import Settings
from deskmates.migrations.runner import apply_migrations
from deskmates.turns.models import Turn
from dev.billing.signers import install_callback_signer, install_receipt_signer
from dev.clock import OffsetClock
from dev.images.server import start_image_api
from dev.mail_sink import start_mail_sink
from dev.model_server import start_model_server
from dev.push_server import start_push_server
from tests.support.client import ADMIN_TOKEN, ApiClient
from tests.support.databases import create_test_database
from tests.support.fake_model import FakeModel
from tests.support.letters import LetterService
from tests.support.nodes import PRODUCTION_COMMAND, ServerNode
from tests.support.server import RunningServer
from tests.support.waiting import TIMEOUT_SECONDS, wait_until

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


@pytest.fixture
async def push_server(settings):
    async with start_push_server() as push_server:
        settings.push_url = push_server.url
        yield push_server


@pytest.fixture
def register_device(push_server):
    async def register_device(user, **fields):
        registration = {"pushToken": f"ExponentPushToken[{uuid4().hex}]"} | fields
        response = await user.put("/devices/current", registration)
        assert response.status_code == 204, response.text
        return registration["pushToken"]

    return register_device


@pytest.fixture
async def push_token(user, register_device):
    return await register_device(user)


@pytest.fixture
async def image_agent(user, image_api):
    return await user.create_agent("Iris", kind="image")


@pytest.fixture
def sign_receipt(settings, clock):
    signer = install_receipt_signer(settings)
    return lambda user, product_id, **claims: signer.sign_receipt(
        user.id, product_id, clock.get_current_time(), **claims
    )


@pytest.fixture
def ad_network(settings):
    return install_callback_signer(settings)


@pytest.fixture
def letters():
    return LetterService()


@pytest.fixture
async def unconfirmed_agent(user):
    return await user.create_agent(requiresConfirmation=False)


@pytest.fixture
def wait_until_idle(server):
    """Return a function that waits until no turn is queued or running."""

    def is_idle(session):
        return not session.exec(select(Turn.id).where(Turn.state.in_(("queued", "running")))).first()

    return lambda: wait_until(lambda: server.database.run_query(is_idle))
