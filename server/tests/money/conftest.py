import pytest

from dev.billing.signers import install_callback_signer, install_receipt_signer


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
