import pytest
from pydantic import SecretStr
from sqlmodel import select

from deskmates.admin.models import SettingOverride
from deskmates.admin.setting_schemas import SECRET_NAMES
from deskmates.operations.key_rotation import reencrypt_secrets
from tests.support.assertions import assert_error

OTHER_BASE_URL = "https://models.example.invalid/v1"
OTHER_SECRET_KEY = SecretStr("another-secret-key-with-32-characters")


async def get_settings(admin):
    return {setting["name"]: setting for setting in await admin.list_items("/admin/settings")}


async def update_settings(admin, **changes):
    response = await admin.patch("/admin/settings", changes)
    assert response.status_code == 200, response.text
    return response


async def get_sent_key(user, agent):
    await (await user.connect_socket()).run_turn(agent)
    return user.server.model.wire_requests[-1].api_key


async def test_model_key_applies_without_a_restart(admin, user, agent):
    assert await get_sent_key(user, agent) == "server-model-key"

    await update_settings(admin, llmApiKey="stored-key")

    assert await get_sent_key(user, agent) == "stored-key"


async def test_override_survives_a_restart(server, admin, user, agent):
    await update_settings(admin, llmApiKey="stored-key")

    await server.restart()

    assert await get_sent_key(user, agent) == "stored-key"


async def test_removed_override_returns_to_the_environment(admin):
    await update_settings(admin, dailyTokenQuotaFree=7)
    overridden = (await get_settings(admin))["dailyTokenQuotaFree"]

    await admin.delete("/admin/settings/dailyTokenQuotaFree")

    restored = (await get_settings(admin))["dailyTokenQuotaFree"]
    assert (overridden["source"], overridden["value"]) == ("admin", 7)
    assert (restored["source"], restored["value"]) == ("environment", 500_000)


async def test_quota_applies_to_the_next_turn(settings, admin, agent, socket):
    settings.rate_limits_enabled = True

    await update_settings(admin, dailyTokenQuotaFree=0)

    assert (await socket.run_turn(agent))["error"]["code"] == "model_quota_exceeded"


async def test_credentials_make_an_integration_available(admin, user):
    await update_settings(admin, notionClientId="client", notionClientSecret="secret")

    states = {item["provider"]: item["state"] for item in await user.list_items("/integrations")}
    assert (states["notion"], states["slack"]) == ("disconnected", "unavailable")


async def test_allowlist_is_normalized_and_shown_in_the_status(admin, user):
    await update_settings(admin, browsingAllowlist=["*.Example.COM"])

    checks = {check["name"]: check for check in (await user.get_json("/status"))["checks"]}
    assert checks["browsing_allowlist"]["details"] == ["*.example.com"]


async def test_secrets_are_neither_returned_nor_stored_as_plaintext(server, admin, user):
    response = await update_settings(admin, **dict.fromkeys(SECRET_NAMES, "plaintext-secret"))

    rows = await server.list_rows(select(SettingOverride))
    assert {row.name for row in rows if row.encrypted_value} == SECRET_NAMES
    assert "plaintext-secret" not in response.text + repr(rows) + (await user.get("/status")).text


@pytest.mark.parametrize(
    "changes",
    [
        {"llmContextTokens": 10},
        {"llmModel": None},
        {"llmApiKey": "pasted-key\n"},
        {"llmApiKey": ""},
        {"llmApiKey": "pasted-key", "llmBaseUrl": "models.example.invalid"},
        {"browsingAllowlist": ["https://example.com/page"]},
        {"dailyTokenQuotaPro": 10**30},
        {"secretKey": "pasted-key" * 4},
        {"openaiBaseUrl": OTHER_BASE_URL},
    ],
)
async def test_invalid_update_changes_nothing(admin, changes):
    expected_settings = await get_settings(admin)

    response = await admin.patch("/admin/settings", changes | {"dailyTokenQuotaFree": 7})

    assert_error(response, 422, "invalid_input")
    assert "pasted-key" not in response.text
    assert await get_settings(admin) == expected_settings


@pytest.mark.parametrize(
    "changes", [{"llmBaseUrl": OTHER_BASE_URL}, {"llmProvider": "gemini"}, {"imageBaseUrl": OTHER_BASE_URL}]
)
async def test_new_endpoint_requires_its_key(admin, changes):
    assert_error(await admin.patch("/admin/settings", changes), 422, "api_key_required")


async def test_new_provider_does_not_inherit_the_base_url(settings, admin):
    await update_settings(admin, llmProvider="anthropic", llmApiKey="anthropic-key")

    assert settings.llm_base_url is None


@pytest.mark.parametrize("name", ["llmApiKey", "llmBaseUrl", "llmProvider"])
async def test_key_and_endpoint_are_removed_together(settings, model, admin, name):
    await update_settings(admin, llmBaseUrl=OTHER_BASE_URL, llmApiKey="stored-key", llmModel="other-model")

    await admin.delete(f"/admin/settings/{name}")

    assert settings.llm_api_key == SecretStr("server-model-key")
    assert (settings.llm_base_url, settings.llm_model) == (model.base_url, "fake-model")


async def test_stored_key_keeps_its_endpoint_when_the_environment_changes(server, settings, model, admin):
    await update_settings(admin, llmApiKey="stored-key")
    await server.stop()

    settings.llm_base_url = OTHER_BASE_URL
    await server.start()

    assert settings.llm_base_url == model.base_url


async def test_unreadable_key_is_unset_and_can_be_replaced(server, settings, admin, user, agent):
    await update_settings(admin, llmApiKey="stored-key")
    settings.secret_key = OTHER_SECRET_KEY
    await server.restart()
    assert not (await get_settings(admin))["llmApiKey"]["isSet"]

    await update_settings(admin, llmApiKey="replacement-key")

    assert await get_sent_key(user, agent) == "replacement-key"


async def test_stored_key_survives_secret_key_rotation(server, settings, admin, user, agent):
    await update_settings(admin, llmApiKey="stored-key")
    await server.stop()

    settings.previous_secret_key, settings.secret_key = settings.secret_key, OTHER_SECRET_KEY
    reencrypt_secrets(settings)
    settings.previous_secret_key = None
    await server.start()

    assert await get_sent_key(user, agent) == "stored-key"


async def test_unknown_setting_cannot_be_removed(admin):
    assert_error(await admin.delete("/admin/settings/secretKey"), 404, "not_found")
