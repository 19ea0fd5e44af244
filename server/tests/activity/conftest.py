from uuid import uuid4

import pytest

from dev.push_server import start_push_server


@pytest.fixture(autouse=True)
async def push_server(settings):
    async with start_push_server() as push_server:
        settings.push_url = push_server.url
        yield push_server


@pytest.fixture
def register_device():
    async def register(user, **fields):
        registration = {"pushToken": f"ExponentPushToken[{uuid4().hex}]"} | fields
        response = await user.put("/devices/current", registration)
        assert response.status_code == 204, response.text
        return registration["pushToken"]

    return register


@pytest.fixture
async def push_token(user, register_device):
    return await register_device(user)
