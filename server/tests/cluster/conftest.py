import asyncio
import os
from pathlib import Path

import pytest
from redis.asyncio import Redis

from tests.support.waiting import wait_until

SERVICES_SCRIPT_PATH = Path(__file__).parents[3] / ".ci" / "services"


@pytest.fixture
def settings(settings):
    if "TEST_SERVICES_DIRECTORY" not in os.environ:
        pytest.skip("TEST_SERVICES_DIRECTORY is not set; .ci/services starts PostgreSQL, Redis and S3")
    settings.redis_url = os.environ["TEST_REDIS_URL"]
    settings.storage_url = os.environ["TEST_STORAGE_URL"]
    return settings


@pytest.fixture
def control_service():
    async def control_service(action, name):
        process = await asyncio.create_subprocess_exec(
            SERVICES_SCRIPT_PATH, os.environ["TEST_SERVICES_DIRECTORY"], action, name
        )
        assert await process.wait() == 0

    return control_service


@pytest.fixture
def wait_for_subscriptions(settings):
    async def are_both_nodes_subscribed():
        async with Redis.from_url(settings.redis_url) as redis:
            counts = await redis.pubsub_numsub("deskmates:socket", "deskmates:signals")
        return all(count >= 2 for _, count in counts)

    return lambda: wait_until(are_both_nodes_subscribed)


@pytest.fixture
async def server(start_node):
    """The first node, on which the `user`, `agent` and `socket` fixtures are created."""
    return await start_node()


@pytest.fixture
async def remote_user(user, start_node):
    """The same account on a second node."""
    return await (await start_node()).log_in(user)


@pytest.fixture
async def remote_socket(socket, remote_user, wait_for_subscriptions):
    remote_socket = await remote_user.connect_socket()
    await wait_for_subscriptions()
    return remote_socket
