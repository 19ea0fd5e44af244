import asyncio
import io
from uuid import uuid4

import pytest
from aiohttp import web
from PIL import Image
from pydantic import SecretStr

from dev.images.server import create_image_response
from tests.support.assertions import assert_error
from tests.support.coins import (
    get_balance,
    list_ledger,
    reduce_balance,
    request_image,
    run_image_job,
    start_blocked_image_job,
    start_image_job,
)
from tests.support.jobs import wait_for_job_end

REFUNDED_LEDGER = [("signup", 20), ("image", -5), ("refund", 5)]


async def test_generated_image_is_debited_and_posted_as_a_card(user, image_agent):
    job = await run_image_job(user, image_agent, aspectRatio="portrait")

    prompt_message, result_message = await user.list_messages(image_agent)
    download = await user.get(f"/attachments/{result_message['cards'][0]['attachmentId']}")
    assert job["state"] == "succeeded"
    assert prompt_message["text"] == "A red fox"
    assert Image.open(io.BytesIO(download.content)).size == (1024, 1536)
    assert await list_ledger(user) == [("signup", 20), ("image", -5)]


async def test_request_fixes_size_and_quality_and_includes_the_instructions(user, image_api, settings):
    settings.image_model = "gpt-image-2.6-sunburst"
    agent = await user.create_agent(kind="image", instructions="Watercolour")

    await run_image_job(user, agent, aspectRatio="landscape")

    (request,) = image_api.requests
    assert user.id.hex not in request.pop("safety_identifier").replace("-", "")
    assert request == {
        "model": "gpt-image-2.6-sunburst",
        "prompt": "A red fox\n\nWatercolour",
        "size": "1536x1024",
        "quality": "medium",
    }


async def test_repeated_id_is_debited_once(user, image_agent, image_api):
    job_id = str(uuid4())

    jobs = await asyncio.gather(*(start_image_job(user, image_agent, id=job_id) for _ in range(3)))
    await wait_for_job_end(user, jobs[0])

    assert await get_balance(user) == 15
    assert len(image_api.requests) == 1


async def test_low_balance_is_refused_without_a_job_or_message(user, image_agent):
    await reduce_balance(user, target_balance=4)

    assert_error(await request_image(user, image_agent), 402, "insufficient_coins")
    assert await user.list_items("/jobs") == []
    assert await user.list_messages(image_agent) == []


@pytest.mark.parametrize("new_price", [3, 8])
async def test_changed_price_is_refused(user, image_agent, admin, new_price):
    await admin.put("/admin/prices/US", {"coinsPerImage": new_price})

    assert_error(await request_image(user, image_agent), 409, "price_changed")
    assert await get_balance(user) == 20


async def test_debit_ignores_the_price_of_another_region(user, image_agent, admin):
    await admin.put("/admin/prices/IN", {"coinsPerImage": 1})

    assert (await user.get_json("/price", region="IN"))["coinsPerImage"] == 1
    assert_error(await request_image(user, image_agent, expectedPrice=1), 409, "price_changed")


async def test_nothing_is_debited_without_an_image_key(user):
    agent = await user.create_agent(kind="image")

    assert_error(await request_image(user, agent), 503, "images_unavailable")
    assert await user.get_json("/price") == {"region": "US", "coinsPerImage": 5, "isAvailable": False}
    assert await get_balance(user) == 20


@pytest.mark.parametrize("fields", [{"prompt": "  "}, {"prompt": "x" * 4001}, {"aspectRatio": "round"}])
async def test_invalid_request_is_refused(user, image_agent, fields):
    assert_error(await request_image(user, image_agent, **fields), 422, "invalid_input")


async def test_text_agent_is_refused(user, agent, image_api):
    assert_error(await request_image(user, agent), 422, "invalid_input")


async def test_archived_agent_is_refused(user, image_agent):
    await user.patch(f"/agents/{image_agent['id']}", {"archived": True})

    assert_error(await request_image(user, image_agent), 403, "agent_read_only")


async def test_other_user_gets_404_for_the_agent_and_the_job_id(user, other_user, image_agent):
    job = await run_image_job(user, image_agent)
    other_agent = await other_user.create_agent(kind="image")

    assert_error(await request_image(other_user, image_agent), 404, "not_found")
    assert_error(await request_image(other_user, other_agent, id=job["id"]), 404, "not_found")


@pytest.mark.parametrize(
    ("prompt", "expected_code", "expected_request_count"),
    [
        ("#fail", "image_provider_error", 1),
        ("#blocked", "image_prompt_refused", 1),
        ("#quota", "image_account_error", 1),
        ("#busy", "image_provider_busy", 3),
    ],
)
async def test_provider_failure_is_refunded_and_explained(
    user, image_agent, image_api, prompt, expected_code, expected_request_count
):
    await run_image_job(user, image_agent, prompt=prompt)

    (card,) = (await user.list_messages(image_agent))[-1]["cards"]
    assert (card["state"], card["errorCode"], card["price"]) == ("failed", expected_code, 5)
    assert len(image_api.requests) == expected_request_count
    assert await list_ledger(user) == REFUNDED_LEDGER


async def test_rate_limited_request_is_retried(user, image_agent, image_api):
    image_api.queue_failure("busy")

    assert (await run_image_job(user, image_agent))["state"] == "succeeded"


async def test_wrong_key_is_refunded(user, image_agent, settings):
    settings.image_api_key = SecretStr("wrong-key")

    assert (await run_image_job(user, image_agent))["errorCode"] == "image_account_error"
    assert await list_ledger(user) == REFUNDED_LEDGER


@pytest.mark.parametrize(
    "create_response",
    [
        lambda: web.Response(text="<html>"),
        lambda: web.json_response({"data": []}),
        lambda: create_image_response(b"not an image"),
    ],
)
async def test_malformed_response_is_refunded(user, image_agent, image_api, create_response):
    image_api.queued_responses.append(create_response())

    assert (await run_image_job(user, image_agent))["errorCode"] == "image_provider_error"
    assert await list_ledger(user) == REFUNDED_LEDGER


async def test_repeated_cancellation_refunds_the_debited_price_once(user, image_agent, image_api, admin):
    job = await start_blocked_image_job(user, image_agent, image_api)
    await admin.put("/admin/prices/default", {"coinsPerImage": 9})

    await asyncio.gather(*(user.post(f"/jobs/{job['id']}/cancel") for _ in range(2)))

    assert await list_ledger(user) == REFUNDED_LEDGER


async def test_restart_refunds_a_running_job_without_repeating_it(server, user, image_agent, image_api):
    job = await start_blocked_image_job(user, image_agent, image_api)

    await server.restart()

    assert (await wait_for_job_end(user, job))["errorCode"] == "job_interrupted"
    assert await list_ledger(user) == REFUNDED_LEDGER
    assert len(image_api.requests) == 1


async def test_deleting_the_agent_refunds_its_job(user, image_agent, image_api):
    await start_blocked_image_job(user, image_agent, image_api)

    assert (await user.delete(f"/agents/{image_agent['id']}")).status_code == 204
    assert await list_ledger(user) == REFUNDED_LEDGER


async def test_default_rule_is_quoted_by_its_name(user):
    quote = await user.get_json("/price", region="default")

    assert (quote["region"], quote["coinsPerImage"]) == ("default", 5)
