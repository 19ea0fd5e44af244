import aiohttp
import pytest

from deskmates.llm.clients import MultiProviderClient
from deskmates.llm.types import ModelConfig, ModelRequest, ToolDefinition, UserEntry

TOOL = ToolDefinition(
    "create_task", "Add a task.", {"type": "object", "properties": {"title": {"type": "string"}}}
)


class ModelCaller:
    """Sends requests to the local model server. `fragments` holds the text that was streamed."""

    def __init__(self, client, provider, base_url):
        self.client = client
        self.provider = provider
        self.fragments = []
        self._base_url = base_url

    def build_config(self, **overrides):
        defaults = {
            "provider": self.provider,
            "model": "scripted",
            "base_url": self._base_url,
            "api_key": "test-key",
            "context_tokens": 32_000,
            "stall_timeout_seconds": 60,
        }
        return ModelConfig(**defaults | overrides)

    async def request_reply(self, *entries, system_prompt="Be brief.", **config_overrides):
        request = ModelRequest(system_prompt, entries or [UserEntry("Hello")], [TOOL])
        return await self.client.stream_reply(
            self.build_config(**config_overrides), request, self.fragments.append
        )


@pytest.fixture(params=["openai", "anthropic", "gemini", "openai_compatible"])
def provider(request):
    return request.param


@pytest.fixture
async def caller(provider, model):
    async with aiohttp.ClientSession() as http_session:
        yield ModelCaller(MultiProviderClient(lambda: http_session), provider, model.base_url)
