import pytest

from tests.support.assertions import assert_error


async def get_price(user, **parameters):
    return (await user.get_json("/price", **parameters))["coinsPerImage"]


async def test_region_rule_overrides_the_default(user, admin):
    await admin.put("/admin/prices/default", {"coinsPerImage": 7})
    await admin.put("/admin/prices/in", {"coinsPerImage": 2})

    assert (await get_price(user), await get_price(user, region="IN")) == (7, 2)
    assert await admin.list_items("/admin/prices") == [
        {"region": "default", "coinsPerImage": 7},
        {"region": "IN", "coinsPerImage": 2},
    ]


async def test_deleted_rule_returns_to_the_default(user, admin):
    await admin.put("/admin/prices/US", {"coinsPerImage": 2})

    await admin.delete("/admin/prices/US")

    assert await get_price(user) == 5


@pytest.mark.parametrize(
    ("region", "price"), [("US", 0), ("US", -1), ("US", 1.5), ("US", 10**12), ("USA", 5)]
)
async def test_invalid_price_rule_is_refused(admin, region, price):
    assert_error(await admin.put(f"/admin/prices/{region}", {"coinsPerImage": price}), 422, "invalid_input")
