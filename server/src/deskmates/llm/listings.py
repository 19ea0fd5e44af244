"""The providers' lists of models."""

import re

from pydantic import BaseModel

from deskmates.llm.transport import ModelTransport
from deskmates.llm.types import ModelDescription

ANTHROPIC_PAGE_SIZE = 1_000

# OpenAI's listing has no capability field, so models that cannot chat and call tools are recognized by name.
_UNSUITABLE_MODEL_PATTERN = re.compile(
    r"embedding|tts|whisper|transcribe|audio|realtime|live|image|dall-e|sora|veo|lyria|moderation|search"
    r"|computer-use|robotics|instruct|davinci|babbage|aqa|gemma|^gpt-3|^gpt-4(-\d+)?$"
)


class _ListedModel(BaseModel):
    id: str
    created: float | None = None
    display_name: str | None = None
    lifecycle: str | None = None


class _ModelPage(BaseModel):
    data: list[_ListedModel]


async def list_openai_models(transport: ModelTransport) -> list[ModelDescription]:
    page = await transport.fetch_json("/models", _ModelPage)
    # Gemini omits `created`; its ids sort by version.
    models = sorted(page.data, key=lambda model: (model.created or 0, model.id), reverse=True)
    model_ids = (model.id.removeprefix("models/") for model in models)
    return [
        ModelDescription(id=model_id, name=model_id)
        for model_id in model_ids
        if not _UNSUITABLE_MODEL_PATTERN.search(model_id)
    ]


async def list_anthropic_models(transport: ModelTransport) -> list[ModelDescription]:
    page = await transport.fetch_json(f"/models?limit={ANTHROPIC_PAGE_SIZE}", _ModelPage)
    return [
        ModelDescription(id=model.id, name=model.display_name or model.id)
        for model in page.data
        if model.lifecycle != "retired"
    ]
