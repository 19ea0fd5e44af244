import asyncio
from datetime import UTC, datetime, timedelta

import pytest
from pydantic import SecretStr

from tests.support.client import ADMIN_TOKEN, ApiClient
from tests.support.coins import get_balance, list_ledger, request_image
from tests.support.routines import create_routine
from tests.support.server import PASSWORD
from tests.support.waiting import wait_until

ROUTINE_COUNT = 10


@pytest.fixture
async def server(settings, image_api, start_node):
    settings.admin_token = SecretStr(ADMIN_TOKEN)
    return await start_node()


async def test_racing_image_debits_never_overdraw(user, remote_user):
    agent = await user.create_agent("Iris", kind="image")

    responses = await asyncio.gather(*(request_image(client, agent) for client in [user, remote_user] * 10))

    assert sorted(response.status_code for response in responses) == [201] * 4 + [402] * 16
    assert await get_balance(remote_user) == 0
    assert await list_ledger(user) == [("signup", 20)] + [("image", -5)] * 4


async def test_each_due_routine_runs_once(user, agent, remote_user, model):
    starts_at = f"{datetime.now(UTC) + timedelta(seconds=15):%Y-%m-%dT%H:%M:%S}"
    for index in range(ROUTINE_COUNT):
        await create_routine(user, agent, prompt=f"Number {index}", startsAt=starts_at)

    async def have_all_ended():
        routines = await remote_user.list_items("/routines")
        return all(routine["lastRunState"] not in (None, "running") for routine in routines)

    await wait_until(have_all_ended)

    assert len({message["turnId"] for message in await user.list_messages(agent)}) == ROUTINE_COUNT
    assert len(model.requests) == ROUTINE_COUNT


async def test_setting_override_reaches_the_other_node(server, remote_user, remote_socket):
    await ApiClient(server, ADMIN_TOKEN).patch("/admin/settings", {"llmModel": "newer-model"})

    async def has_new_model():
        return "newer-model" in (await remote_user.get("/status")).text

    assert await wait_until(has_new_model)


async def test_account_deletion_closes_a_socket_on_the_other_node(user, remote_user, remote_socket):
    await user.delete("/me", {"password": PASSWORD})

    await wait_until(lambda: not remote_socket.client.connected)
    assert (await remote_user.get("/me")).status_code == 401
