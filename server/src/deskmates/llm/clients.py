"""The client that the server uses: it selects the protocol, retries and tags opaque fields."""

import asyncio
import random
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import replace

from deskmates.core.settings import ModelProvider
from deskmates.llm.errors import PERSONAL_KEY_ERROR_TYPES, ModelError, ModelTimeoutError, TransientModelError
from deskmates.llm.provider_data import adapt_request, tag_provider_data
from deskmates.llm.tokens import estimate_usage
from deskmates.llm.types import (
    ModelClient,
    ModelConfig,
    ModelDescription,
    ModelReply,
    ModelRequest,
    TextListener,
)

RETRY_DELAYS_SECONDS = (0.5, 2.0)
MAX_RETRY_DELAY_SECONDS = 30
# Ends a stream whose keep-alive events prevent the stall timeout.
REQUEST_TIMEOUT_SECONDS = 600


def _create_client(provider: ModelProvider) -> ModelClient:
    # An SDK is imported on first use, since each adds about half a second to start-up.
    match provider:
        case "openai":
            from deskmates.llm.responses.client import ResponsesClient

            return ResponsesClient()
        case "anthropic":
            from deskmates.llm.anthropic_messages.client import AnthropicMessagesClient

            return AnthropicMessagesClient()
        case "gemini" | "openai_compatible":
            from deskmates.llm.chat_completions.client import ChatCompletionsClient

            return ChatCompletionsClient()


@asynccontextmanager
async def enforce_timeout(timeout_seconds: float) -> AsyncIterator[None]:
    try:
        async with asyncio.timeout(timeout_seconds):
            yield
    except TimeoutError:
        raise ModelTimeoutError(f"The model request exceeded timeout_seconds={timeout_seconds}") from None


@asynccontextmanager
async def _convert_personal_key_errors(config: ModelConfig) -> AsyncIterator[None]:
    try:
        yield
    except ModelError as error:
        if config.is_personal and (error_type := PERSONAL_KEY_ERROR_TYPES.get(type(error))):
            raise error_type(str(error)) from None
        raise


def _remove_nul_characters(text: str) -> str:
    """PostgreSQL cannot store them in a text column."""
    return text.replace("\x00", "")


async def _stream_with_retries(
    client: ModelClient, config: ModelConfig, request: ModelRequest, on_text: TextListener
) -> ModelReply:
    """Retry a transient failure, unless the user has already seen text of the reply."""
    has_streamed_text = False

    def forward_text(text: str) -> None:
        nonlocal has_streamed_text
        has_streamed_text = True
        on_text(_remove_nul_characters(text))

    for backoff_seconds in RETRY_DELAYS_SECONDS:
        try:
            return await client.stream_reply(config, request, forward_text)
        except TransientModelError as error:
            delay_seconds = error.retry_after_seconds or backoff_seconds * random.uniform(0.75, 1.25)
            if has_streamed_text or delay_seconds > MAX_RETRY_DELAY_SECONDS:
                raise
        await asyncio.sleep(delay_seconds)
    return await client.stream_reply(config, request, forward_text)


class MultiProviderClient:
    """A `ModelClient` that delegates to the client of `config.provider`."""

    def __init__(self) -> None:
        self._clients: dict[ModelProvider, ModelClient] = {}
        self._creation_lock = asyncio.Lock()

    async def stream_reply(
        self, config: ModelConfig, request: ModelRequest, on_text: TextListener
    ) -> ModelReply:
        client = await self._load_client(config.provider)
        fingerprint = config.compute_fingerprint()
        async with _convert_personal_key_errors(config), enforce_timeout(REQUEST_TIMEOUT_SECONDS):
            reply = await _stream_with_retries(client, config, adapt_request(request, fingerprint), on_text)
        usage = reply.usage if reply.usage.total_tokens else estimate_usage(request, reply)
        return tag_provider_data(
            replace(reply, text=_remove_nul_characters(reply.text), usage=usage), fingerprint
        )

    async def list_models(self, config: ModelConfig) -> list[ModelDescription]:
        client = await self._load_client(config.provider)
        async with _convert_personal_key_errors(config):
            return await client.list_models(config)

    async def close(self) -> None:
        for client in self._clients.values():
            await client.close()

    async def _load_client(self, provider: ModelProvider) -> ModelClient:
        if provider not in self._clients:
            async with self._creation_lock:
                if provider not in self._clients:
                    self._clients[provider] = await asyncio.to_thread(_create_client, provider)
        return self._clients[provider]
