import asyncio
from uuid import uuid4

import pytest

from dev.billing.signers import AD_UNIT
from tests.support.assertions import assert_error
from tests.support.coins import get_balance, list_ledger, send_callback, start_video


async def get_remaining_count(user):
    return (await user.get_json("/store"))["rewardOffer"]["remainingCount"]


async def test_only_the_callback_credits_and_it_credits_three_coins(server, user, ad_network):
    reward = await user.create_record("/rewards")
    balance_before_callback = await get_balance(user)

    await send_callback(server, ad_network.sign_callback(user.id, reward["id"], reward_amount="500"))

    assert balance_before_callback == 20
    assert await list_ledger(user) == [("signup", 20), ("reward", 3)]
    assert (await user.get_json(f"/rewards/{reward['id']}"))["state"] == "credited"
    assert await get_remaining_count(user) == 4


async def test_signature_covers_the_percent_decoded_query_with_plus_unchanged(server, user, ad_network):
    query = await start_video(user, ad_network, reward_item="金币 gold+extra")

    await send_callback(server, query)

    assert "%20gold+extra" in query
    assert await get_balance(user) == 23


async def test_retried_callback_gets_200_and_credits_once(server, user, ad_network):
    query = await start_video(user, ad_network)

    responses = await asyncio.gather(*(send_callback(server, query) for _ in range(5)))

    assert {response.status_code for response in responses} == {200}
    assert await get_balance(user) == 23


async def test_custom_data_is_single_use(server, user, ad_network):
    reward = await user.create_record("/rewards")

    for _ in range(2):
        await send_callback(server, ad_network.sign_callback(user.id, reward["id"]))

    assert await get_balance(user) == 23


async def test_transaction_id_is_single_use_across_users(server, user, other_user, ad_network):
    await send_callback(server, await start_video(user, ad_network, transaction_id="1"))

    response = await send_callback(server, await start_video(other_user, ad_network, transaction_id="1"))

    assert response.status_code == 200
    assert await get_balance(other_user) == 20


async def test_concurrent_callbacks_stop_at_five_a_day(server, user, ad_network):
    queries = [await start_video(user, ad_network) for _ in range(7)]

    responses = await asyncio.gather(*(send_callback(server, query) for query in queries))

    assert {response.status_code for response in responses} == {200}
    assert await get_balance(user) == 35
    assert_error(await user.post("/rewards"), 409, "reward_limit_reached")


async def test_limit_resets_at_utc_midnight_in_any_time_zone(server, ad_network):
    user = await server.sign_up(timezone="America/Los_Angeles")
    await server.set_time("2027-01-08T23:30:00Z")
    await send_callback(server, await start_video(user, ad_network))

    await server.set_time("2027-01-09T00:00:00Z")

    assert await get_remaining_count(user) == 5


@pytest.mark.parametrize(
    "alter_query",
    [
        lambda query: query.replace("reward_amount=1", "reward_amount=2"),
        lambda query: query.replace("key_id=1", "key_id=2"),
        lambda query: query.split("&signature=")[0],
        lambda query: query.split("&signature=")[0] + "&signature=A&key_id=1",
        lambda query: query + "&transaction_id=2",
    ],
)
async def test_altered_callback_is_refused(server, user, ad_network, alter_query):
    query = alter_query(await start_video(user, ad_network))

    assert_error(await send_callback(server, query), 422, "invalid_callback")
    assert await get_balance(user) == 20


@pytest.mark.parametrize("parameter", ["ad_unit", "custom_data", "user_id"])
async def test_signed_callback_with_a_foreign_value_is_refused(server, user, ad_network, parameter):
    query = await start_video(user, ad_network, **{parameter: str(uuid4())})

    assert_error(await send_callback(server, query), 422, "invalid_callback")


async def test_parameter_repeated_inside_an_encoded_value_is_refused(server, user, ad_network):
    query = await start_video(user, ad_network, ad_unit="another-app", reward_item=f"x&ad_unit={AD_UNIT}")

    assert_error(await send_callback(server, query), 422, "invalid_callback")


async def test_rewards_are_refused_without_a_public_key(server, user, ad_network, settings):
    query = await start_video(user, ad_network)
    settings.reward_public_keys = []

    assert_error(await send_callback(server, query), 503, "rewards_unavailable")
    assert_error(await user.post("/rewards"), 503, "rewards_unavailable")


async def test_other_user_gets_404_for_a_reward(user, other_user, ad_network):
    reward = await user.create_record("/rewards")

    assert_error(await other_user.get(f"/rewards/{reward['id']}"), 404, "not_found")
