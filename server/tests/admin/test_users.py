from uuid import uuid4

import pytest

from tests.support.assertions import assert_error
from tests.support.coins import get_tier, submit_receipt


async def test_operator_changes_the_region_of_a_user_found_by_email(user, admin):
    (found_user,) = await admin.list_items("/admin/users", email=user.email.upper())

    await admin.patch(f"/admin/users/{found_user['id']}", {"region": "de"})

    assert (await user.get_json("/price"))["region"] == "DE"


async def test_operator_can_lower_a_subscribers_tier(user, admin, sign_receipt):
    await submit_receipt(user, sign_receipt(user, "pro_monthly"))

    await admin.patch(f"/admin/users/{user.id}", {"tier": "free"})

    assert await get_tier(user) == "free"


async def test_unknown_user_gets_404(admin):
    assert_error(await admin.patch(f"/admin/users/{uuid4()}", {"tier": "pro"}), 404, "not_found")


@pytest.mark.parametrize("patch", [{"tier": "pro"}, {"region": "IN"}, {"coinBalance": 100}])
async def test_user_cannot_change_tier_region_or_balance(user, patch):
    assert_error(await user.patch("/me", patch), 422, "invalid_input")
