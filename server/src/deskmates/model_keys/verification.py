"""Checks of a personal key, before and with its provider."""

import re
from collections.abc import Sequence

from deskmates.core.errors import InvalidInputError
from deskmates.core.settings import ModelVendor, Settings
from deskmates.llm.clients import enforce_timeout
from deskmates.llm.errors import ModelError, PersonalModelNotFoundError
from deskmates.llm.types import (
    ModelClient,
    ModelConfig,
    ModelDescription,
    ModelRequest,
    ToolDefinition,
    UserEntry,
)

# Below the app's request timeout of 15 s, so that the user sees which side did not respond.
PROVIDER_TIMEOUT_SECONDS = 14

KEY_PREFIXES: dict[ModelVendor, tuple[str, ...]] = {
    "openai": ("sk-proj-", "sk-svcacct-"),
    "anthropic": ("sk-ant-",),
    "gemini": ("AIza",),
}
MID_PRICED_MODEL_PATTERN = re.compile(r"sonnet|^gemini-[\d.]+-flash$|^gpt-[\d.]+(-mini|-sol)?$")

# The tool shows whether the model accepts tool definitions, which every agent sends.
TEST_REQUEST = ModelRequest(
    system_prompt="This is a connection test. Call no tool.",
    entries=[UserEntry("Reply with the word OK.")],
    tools=[ToolDefinition("get_status", "Not needed for this test.", {"type": "object", "properties": {}})],
)


class ProviderNotAllowedError(ModelError):
    code = "personal_key_provider_not_allowed"
    status_code = 422


class ProviderMismatchError(InvalidInputError):
    code = "personal_key_provider_mismatch"


def check_provider_allowed(settings: Settings, provider: ModelVendor) -> None:
    if provider not in settings.personal_key_providers:
        raise ProviderNotAllowedError(f"provider={provider} is not in DESKMATES_PERSONAL_KEY_PROVIDERS")


def check_key_prefix(provider: ModelVendor, api_key: str) -> None:
    """Refuse a key that is recognizably another vendor's, before it is sent anywhere."""
    for vendor, prefixes in KEY_PREFIXES.items():
        if vendor != provider and api_key.startswith(prefixes):
            raise ProviderMismatchError(
                f"apiKey has the prefix of provider={vendor}, not provider={provider}"
            )


async def list_models(client: ModelClient, config: ModelConfig) -> list[ModelDescription]:
    async with enforce_timeout(PROVIDER_TIMEOUT_SECONDS):
        return await client.list_models(config)


def select_model(models: Sequence[ModelDescription], requested_model: str | None) -> str:
    """Return `requested_model` if it is listed or, without one, the newest mid-priced model."""
    model_ids = [model.id for model in models if requested_model in (None, model.id)]
    if not model_ids:
        raise PersonalModelNotFoundError(
            f"The provider lists no text model that matches model={requested_model!r}"
        )
    return next(filter(MID_PRICED_MODEL_PATTERN.search, model_ids), model_ids[0])


async def request_test_reply(client: ModelClient, config: ModelConfig) -> None:
    """Listing models succeeds for an account without credit, so the test requests a real reply."""
    async with enforce_timeout(PROVIDER_TIMEOUT_SECONDS):
        await client.stream_reply(config, TEST_REQUEST, on_text=lambda _text: None)
