import asyncio
from datetime import timedelta

import jwt
import pytest
from cryptography.hazmat.primitives.asymmetric import ec

from tests.support.assertions import assert_error
from tests.support.coins import get_balance, get_tier, list_ledger, submit_receipt


async def test_coin_pack_is_credited_once_however_often_it_is_sent(user, sign_receipt):
    receipt = sign_receipt(user, "coins_50")

    responses = await asyncio.gather(*(submit_receipt(user, receipt) for _ in range(3)))

    assert [response.json()["coinBalance"] for response in responses] == [70, 70, 70]
    assert await list_ledger(user) == [("signup", 20), ("purchase", 50)]


@pytest.mark.parametrize(
    ("key", "algorithm"),
    [
        (jwt.Key.load(ec.generate_private_key(ec.SECP256R1()), "ES256"), "ES256"),
        (None, "none"),
        (jwt.Key.load("k" * 32, "HS256"), "HS256"),
    ],
)
async def test_forged_receipt_changes_nothing(user, sign_receipt, key, algorithm):
    claims = jwt.decode(sign_receipt(user, "pro_monthly"), options={"verify_signature": False})

    assert_error(await submit_receipt(user, jwt.encode(claims, key, algorithm)), 422, "invalid_receipt")
    assert await get_tier(user) == "free"


@pytest.mark.parametrize("claims", [{"aud": "another-app"}, {"exp": None}, {"jti": ""}, {"sub": "nobody"}])
async def test_receipt_with_an_invalid_claim_changes_nothing(user, sign_receipt, claims):
    assert_error(await submit_receipt(user, sign_receipt(user, "coins_50", **claims)), 422, "invalid_receipt")
    assert await get_balance(user) == 20


async def test_unknown_product_is_refused(user, sign_receipt):
    assert_error(await submit_receipt(user, sign_receipt(user, "coins_9000")), 422, "invalid_receipt")


@pytest.mark.parametrize("receipt", ["text", "a.b.c", "收据"])
async def test_malformed_receipt_is_refused(user, sign_receipt, receipt):
    assert_error(await submit_receipt(user, receipt), 422, "invalid_receipt")


async def test_expired_receipt_changes_nothing(user, sign_receipt, clock):
    receipt = sign_receipt(user, "pro_monthly")
    clock.advance_time(timedelta(days=31))

    assert_error(await submit_receipt(user, receipt), 422, "receipt_expired")
    assert await get_tier(user) == "free"


async def test_another_users_receipt_changes_nothing_and_stays_valid(user, other_user, sign_receipt):
    receipt = sign_receipt(user, "coins_50")

    assert_error(await submit_receipt(other_user, receipt), 422, "receipt_owner_mismatch")
    assert (await get_balance(user), await get_balance(other_user)) == (20, 20)
    assert (await submit_receipt(user, receipt)).json()["coinBalance"] == 70


async def test_transaction_reissued_for_another_user_is_refused(user, other_user, sign_receipt):
    await submit_receipt(user, sign_receipt(user, "coins_50", jti="transaction-1"))

    response = await submit_receipt(other_user, sign_receipt(other_user, "coins_50", jti="transaction-1"))

    assert_error(response, 422, "receipt_owner_mismatch")


async def test_receipts_are_refused_without_a_public_key(user, sign_receipt, settings):
    settings.receipt_public_key = None

    assert_error(await submit_receipt(user, sign_receipt(user, "coins_50")), 503, "billing_unavailable")
    assert (await user.get_json("/store"))["isBillingAvailable"] is False
