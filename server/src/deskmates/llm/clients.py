"""Selection of the client for a provider."""

import asyncio

from deskmates.core.settings import ModelProvider
from deskmates.llm.types import ModelClient, ModelConfig, ModelReply, ModelRequest, TextListener


def _create_client(provider: ModelProvider) -> ModelClient:
    # An SDK is imported on first use, since each adds about half a second to start-up.
    match provider:
        case "openai_compatible":
            from deskmates.llm.chat_completions.client import ChatCompletionsClient

            return ChatCompletionsClient()


class MultiProviderClient:
    """A `ModelClient` that delegates to the client of `config.provider`."""

    def __init__(self) -> None:
        self._clients: dict[ModelProvider, ModelClient] = {}
        self._creation_lock = asyncio.Lock()

    async def stream_reply(
        self, config: ModelConfig, request: ModelRequest, on_text: TextListener
    ) -> ModelReply:
        client = self._clients.get(config.provider) or await self._load_client(config.provider)
        return await client.stream_reply(config, request, on_text)

    async def close(self) -> None:
        for client in self._clients.values():
            await client.close()

    async def _load_client(self, provider: ModelProvider) -> ModelClient:
        async with self._creation_lock:
            if provider not in self._clients:
                self._clients[provider] = await asyncio.to_thread(_create_client, provider)
        return self._clients[provider]
