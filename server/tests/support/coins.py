import asyncio
from uuid import uuid4

from deskmates.coins.service import append_ledger_entry
from tests.support.jobs import wait_for_job_end
from tests.support.waiting import wait_until


async def get_balance(user):
    return (await user.get_json("/me"))["coinBalance"]


async def get_tier(user):
    return (await user.get_json("/me"))["tier"]


async def list_ledger(user):
    """List `(reason, delta)` pairs, oldest first."""
    entries = await user.list_items("/coins/ledger", limit=200)
    return [(entry["reason"], entry["delta"]) for entry in reversed(entries)]


async def reduce_balance(user, *, target_balance):
    delta = target_balance - await get_balance(user)
    await user.server.database.run_transaction(
        append_ledger_entry, user.id, delta=delta, reason="image", ref_id=uuid4().hex
    )


async def request_image(user, agent, **fields):
    defaults = {"id": str(uuid4()), "agentId": agent["id"], "prompt": "A red fox", "expectedPrice": 5}
    return await user.post("/images", defaults | fields)


async def start_image_job(user, agent, **fields):
    response = await request_image(user, agent, **fields)
    assert response.status_code == 201, response.text
    return response.json()


async def start_blocked_image_job(user, agent, image_api):
    """Start a job and wait until its request has reached the image API, which never answers."""
    image_api.before_response = lambda prompt: asyncio.Event().wait()
    job = await start_image_job(user, agent)
    await wait_until(lambda: image_api.requests)
    return job


async def run_image_job(user, agent, **fields):
    return await wait_for_job_end(user, await start_image_job(user, agent, **fields))


async def submit_receipt(user, receipt):
    return await user.post("/purchases", {"receipt": receipt})


async def start_video(user, ad_network, **overrides):
    """Register a video, and return the query of its callback."""
    reward = await user.create_record("/rewards")
    return ad_network.sign_callback(user.id, reward["id"], **overrides)


async def send_callback(server, query):
    return await server.anonymous.get(f"/rewards/callback?{query}")
