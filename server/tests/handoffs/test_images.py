import pytest
from pydantic import SecretStr

from tests.handoffs.team import hand_off
from tests.support.client import ApiClient
from tests.support.coins import get_balance
from tests.support.letters import get_field_values, wait_for_approval

ADMIN_TOKEN = "admin-token-with-at-least-32-characters"


@pytest.fixture(autouse=True)
async def image_agent(team, image_api):
    await team.add_agent("Iris", kind="image")
    await team.update_agent("Ada", requiresConfirmation=False)


@pytest.fixture
def request_image(team, user, socket):
    async def request_image(prompt, mode="sync"):
        team.queue_replies("Ada", hand_off("Iris", mode, prompt))
        await socket.run_turn(team.agents["Ada"])
        return f"/approvals/{(await wait_for_approval(user))['id']}/approve"

    return request_image


async def test_price_needs_an_approval_whatever_the_switch_or_the_model_says(team, user):
    await user.run_tool(
        team.agents["Ada"], "create_handoff", agent_name="Iris", request="A fox", approved_price=0
    )

    assert get_field_values(await wait_for_approval(user)) == {
        "agent_name": "Iris",
        "request": "A fox",
        "price": "5 coins",
    }
    assert await get_balance(user) == 20


@pytest.mark.parametrize("mode", ["sync", "async"])
async def test_approved_image_is_paid_and_shown_in_the_asking_thread(user, socket, request_image, mode):
    await user.post(await request_image("A fox", mode))

    event = await socket.wait_for_event("handoff:result")

    assert (event["mode"], event["message"]["cards"][1]["state"]) == (mode, "succeeded")
    assert await get_balance(user) == 15


async def test_failed_image_is_reported_and_refunded(user, socket, request_image):
    await user.post(await request_image("A fox #fail"))

    assert (await socket.wait_for_event("handoff:result"))["state"] == "failed"
    assert await get_balance(user) == 20


async def test_changed_price_is_not_debited(server, settings, user, request_image):
    approve_path = await request_image("A fox")
    settings.admin_token = SecretStr(ADMIN_TOKEN)
    await ApiClient(server, ADMIN_TOKEN).put("/admin/prices/default", {"coinsPerImage": 9})

    await user.post(approve_path)

    assert (await wait_for_approval(user, outcome="failed"))["errorCode"] == "price_changed"
    assert await get_balance(user) == 20
