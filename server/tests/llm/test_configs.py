import pytest

from deskmates.core.settings import Settings
from deskmates.llm.configs import build_personal_config, build_server_config

BASE_URLS = {
    "openai": "https://api.openai.com/v1",
    "anthropic": "https://api.anthropic.com",
    "gemini": "https://generativelanguage.googleapis.com/v1beta/openai",
}


def build_settings(**values):
    return Settings(secret_key="k" * 32, llm_api_key="server-key", llm_model="model", **values)


@pytest.mark.parametrize("vendor", BASE_URLS)
def test_vendor_needs_only_a_key_and_a_model(vendor):
    assert build_server_config(build_settings(llm_provider=vendor)).base_url == BASE_URLS[vendor]


@pytest.mark.parametrize("vendor", BASE_URLS)
def test_llm_base_url_applies_to_the_server_key_only(vendor):
    settings = build_settings(llm_provider=vendor, llm_base_url="https://gateway.example.com/v1")

    assert build_server_config(settings).base_url == "https://gateway.example.com/v1"
    assert build_personal_config(settings, vendor, "personal-key", "model").base_url == BASE_URLS[vendor]
