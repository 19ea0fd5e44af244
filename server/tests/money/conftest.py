import pytest
from pydantic import SecretStr

from dev.billing.signers import install_callback_signer, install_receipt_signer
from dev.images.server import start_image_api
from tests.support.client import ApiClient

ADMIN_TOKEN = "test-admin-token"


@pytest.fixture
async def image_api(settings):
    async with start_image_api(settings) as image_api:
        yield image_api


@pytest.fixture
async def image_agent(user, image_api):
    return await user.create_agent("Iris", kind="image")


@pytest.fixture
def admin(server, settings):
    settings.admin_token = SecretStr(ADMIN_TOKEN)
    return ApiClient(server, ADMIN_TOKEN)


@pytest.fixture
def sign_receipt(settings, clock):
    signer = install_receipt_signer(settings)
    return lambda user, product_id, **claims: signer.sign_receipt(
        user.id, product_id, clock.get_current_time(), **claims
    )


@pytest.fixture
def ad_network(settings):
    return install_callback_signer(settings)
