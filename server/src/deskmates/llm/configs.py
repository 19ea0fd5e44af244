"""Which address, key and model a request uses. Only the operator's settings supply an address."""

from deskmates.core.settings import ModelProvider, ModelVendor, Settings
from deskmates.llm.types import ModelConfig


def _get_vendor_base_urls(settings: Settings) -> dict[ModelProvider, str]:
    return {
        "openai": settings.openai_base_url,
        "anthropic": settings.anthropic_base_url,
        "gemini": settings.gemini_base_url,
    }


def build_server_config(settings: Settings) -> ModelConfig | None:
    """Return the configuration of the server's own model, or None if it has none."""
    # A snapshot, since the admin API can replace the address and the key while a database thread reads them.
    settings = settings.model_copy()
    base_url = settings.llm_base_url or _get_vendor_base_urls(settings).get(settings.llm_provider)
    if not (base_url and settings.llm_model and (settings.llm_api_key or settings.llm_base_url)):
        return None
    return ModelConfig(
        provider=settings.llm_provider,
        model=settings.llm_model,
        base_url=base_url,
        api_key=settings.llm_api_key.get_secret_value() if settings.llm_api_key else None,
        context_tokens=settings.llm_context_tokens,
        stall_timeout_seconds=settings.llm_stall_timeout_seconds,
    )


def build_personal_config(settings: Settings, provider: ModelVendor, api_key: str, model: str) -> ModelConfig:
    """`LLM_BASE_URL` does not apply here, so that a personal key reaches only its own vendor."""
    return ModelConfig(
        provider=provider,
        model=model,
        base_url=_get_vendor_base_urls(settings)[provider],
        api_key=api_key,
        context_tokens=settings.personal_key_context_tokens,
        stall_timeout_seconds=settings.llm_stall_timeout_seconds,
        is_personal=True,
    )
