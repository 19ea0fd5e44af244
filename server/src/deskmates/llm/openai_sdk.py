"""The base of the clients that use the `openai` SDK."""

import re

import openai

from deskmates.llm.sdk import PLACEHOLDER_API_KEY, build_timeout, convert_sdk_errors
from deskmates.llm.types import ModelConfig, ModelDescription

# The listing has no capability field, so models that cannot chat and call tools are recognized by name.
_UNSUITABLE_MODEL_PATTERN = re.compile(
    r"embedding|tts|whisper|transcribe|audio|realtime|live|image|dall-e|sora|veo|lyria|moderation|search"
    r"|computer-use|robotics|instruct|davinci|babbage|aqa|gemma|^gpt-3|^gpt-4(-\d+)?$"
)


class OpenAiSdkClient:
    def __init__(self) -> None:
        self._sdk_client = openai.AsyncOpenAI(
            api_key=PLACEHOLDER_API_KEY,
            http_client=openai.DefaultAioHttpClient(follow_redirects=False),
            max_retries=0,
        )

    async def list_models(self, config: ModelConfig) -> list[ModelDescription]:
        with convert_sdk_errors(openai):
            page = await self._configure_sdk_client(config).models.list()
        # Gemini omits `created`; its ids sort by version.
        models = sorted(page.data, key=lambda model: (model.created or 0, model.id), reverse=True)
        model_ids = (model.id.removeprefix("models/") for model in models)
        return [
            ModelDescription(id=model_id, name=model_id)
            for model_id in model_ids
            if not _UNSUITABLE_MODEL_PATTERN.search(model_id)
        ]

    async def close(self) -> None:
        await self._sdk_client.close()

    def _configure_sdk_client(self, config: ModelConfig) -> openai.AsyncOpenAI:
        return self._sdk_client.with_options(
            api_key=config.api_key, base_url=config.base_url, timeout=build_timeout(config)
        )
