import pytest

from tests.support.assertions import assert_error


async def get_checks(user):
    return {check["name"]: check for check in (await user.get_json("/status"))["checks"]}


async def test_status_shows_only_the_host_of_the_push_service(settings, user):
    settings.push_url = "https://operator:password@push.example.invalid/api"

    checks = await get_checks(user)

    assert (checks["push"]["state"], checks["push"]["details"]) == ("configured", ["push.example.invalid"])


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
