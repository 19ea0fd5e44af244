import re
from uuid import uuid4

import pytest

from deskmates.core.settings import SettingsError, load_settings
from tests.support.assertions import assert_error
from tests.support.coins import get_tier, submit_receipt


def list_admin_routes(server):
    return [
        (method, re.sub(r"\{\w+\}", "US", path))
        for path, operations in server.app.openapi()["paths"].items()
        if path.startswith("/admin")
        for method in operations
    ]


async def get_price(user, **parameters):
    return (await user.get_json("/price", **parameters))["coinsPerImage"]


async def get_checks(user):
    return {check["name"]: check for check in (await user.get_json("/status"))["checks"]}


async def test_every_admin_route_refuses_a_user_token_and_no_token(server, user, admin):
    routes = list_admin_routes(server)

    assert routes
    for method, path in routes:
        assert_error(await user.request(method, path), 403, "invalid_admin_token")
        assert_error(await server.anonymous.request(method, path), 403, "invalid_admin_token")


async def test_admin_api_is_disabled_without_a_token(admin, settings):
    settings.admin_token = None

    assert_error(await admin.get("/admin/prices"), 404, "not_found")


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


async def test_status_names_configured_and_missing_parts_without_secrets(user, image_api, settings):
    checks = await get_checks(user)

    assert checks["image_model"]["state"] == "configured"
    assert checks["purchases"]["state"] == "missing"
    assert settings.image_api_key.get_secret_value() not in str(checks)
    assert settings.llm_api_key.get_secret_value() not in str(checks)


@pytest.mark.parametrize(
    ("check_name", "setting_name"),
    [("ocr", "tesseract_path"), ("pdf_export", "libreoffice_path"), ("browser", "chromium_path")],
)
async def test_status_reports_a_missing_program(user, settings, tmp_path, check_name, setting_name):
    setattr(settings, setting_name, str(tmp_path / "missing"))

    assert (await get_checks(user))[check_name]["state"] == "missing"


async def test_status_lists_the_allowed_sites(user, settings):
    settings.browsing_allowlist = ["*.example.com"]

    assert (await get_checks(user))["browsing_allowlist"]["details"] == ["*.example.com"]


async def test_status_requires_a_session(server):
    assert_error(await server.anonymous.get("/status"), 401, "invalid_session")


@pytest.mark.parametrize(
    ("name", "value"),
    [("receipt_public_key", "not a key"), ("reward_public_keys", "AAAA"), ("reward_public_keys", "1:AAAA")],
)
def test_invalid_public_key_is_reported_by_setting_name(name, value):
    with pytest.raises(SettingsError, match=name.upper()):
        load_settings(secret_key="k" * 32, **{name: value})
