from datetime import timedelta

import pytest

from deskmates.billing.entitlements import grant_tier
from deskmates.images.schemas import ImageCreate
from deskmates.images.service import start_image_job
from tests.support.coins import get_tier, submit_receipt
from tests.support.jobs import wait_for_job_end


async def list_read_only_names(user):
    return sorted(agent["name"] for agent in await user.list_items("/agents") if agent["overLimit"])


@pytest.mark.parametrize(("tier", "expected_limit"), [("starter", 5), ("plus", 15), ("pro", 50)])
async def test_subscription_raises_the_agent_limit(user, sign_receipt, tier, expected_limit):
    response = await submit_receipt(user, sign_receipt(user, f"{tier}_monthly"))

    assert response.json()["agentLimit"] == expected_limit
    assert (await user.get_json("/store"))["subscription"]["tier"] == tier


async def test_expiry_makes_extra_agents_read_only(server, user, sign_receipt):
    await submit_receipt(user, sign_receipt(user, "starter_monthly"))
    for name in "ABC":
        await user.create_agent(name)

    await server.advance_time(days=31)

    assert await get_tier(user) == "free"
    assert await list_read_only_names(user) == ["B", "C"]
    assert (await user.get_json("/store"))["subscription"] is None


async def test_downgrade_keeps_the_oldest_agents_active(user, sign_receipt):
    await submit_receipt(user, sign_receipt(user, "plus_monthly"))
    for name in "ABCDEF":
        await user.create_agent(name)

    await submit_receipt(user, sign_receipt(user, "starter_monthly"))

    assert await list_read_only_names(user) == ["F"]


async def test_queued_job_pauses_on_downgrade_and_resumes_on_upgrade(
    server, user, agent, image_api, sign_receipt
):
    await submit_receipt(user, sign_receipt(user, "starter_monthly"))
    image_agent = await user.create_agent(kind="image")
    request = ImageCreate(agent_id=image_agent["id"], prompt="A fox", expected_price=5)

    def queue_job_and_downgrade(session):
        start_image_job(session, user.id, request)
        grant_tier(session, user.id, "free")

    await server.database.run_transaction(queue_job_and_downgrade)
    await server.run_periodic_tasks()
    paused_job = await user.get_json(f"/jobs/{request.id}")
    await submit_receipt(user, sign_receipt(user, "starter_monthly"))

    assert paused_job["state"] == "queued"
    assert (await wait_for_job_end(user, paused_job))["state"] == "succeeded"


async def test_issuers_callback_renews_without_the_app(server, user, sign_receipt):
    await submit_receipt(user, sign_receipt(user, "plus_monthly"))
    await server.advance_time(days=29)

    await server.anonymous.post("/purchases/callback", {"receipt": sign_receipt(user, "plus_monthly")})
    await server.advance_time(days=29)

    assert await get_tier(user) == "plus"


async def test_replayed_receipt_does_not_undo_a_downgrade(user, sign_receipt):
    pro_receipt = sign_receipt(user, "pro_monthly")
    await submit_receipt(user, pro_receipt)
    await submit_receipt(user, sign_receipt(user, "starter_monthly"))

    await submit_receipt(user, pro_receipt)

    assert await get_tier(user) == "starter"


async def test_late_receipt_does_not_undo_a_newer_purchase(user, sign_receipt, clock):
    earlier_receipt = sign_receipt(user, "starter_monthly")
    clock.advance_time(timedelta(hours=1))
    await submit_receipt(user, sign_receipt(user, "pro_monthly"))

    await submit_receipt(user, earlier_receipt)

    assert await get_tier(user) == "pro"


async def test_operator_set_tier_does_not_expire(server, user, admin):
    await admin.patch(f"/admin/users/{user.id}", {"tier": "plus"})

    await server.advance_time(days=60)

    assert await get_tier(user) == "plus"


@pytest.mark.parametrize(
    ("product_id", "expected_tier"), [("starter_monthly", "plus"), ("pro_monthly", "pro")]
)
async def test_operator_set_tier_outlasts_a_subscription(
    server, user, admin, sign_receipt, product_id, expected_tier
):
    await admin.patch(f"/admin/users/{user.id}", {"tier": "plus"})

    response = await submit_receipt(user, sign_receipt(user, product_id))
    await server.advance_time(days=31)

    assert response.json()["tier"] == expected_tier
    assert await get_tier(user) == "plus"
