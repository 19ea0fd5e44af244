"""The client that the server uses: it selects the protocol, retries and tags opaque fields."""

import asyncio
import random
from collections.abc import AsyncIterator, Awaitable, Callable, Mapping
from contextlib import asynccontextmanager
from dataclasses import replace

import aiohttp

from deskmates.core.settings import ModelProvider
from deskmates.core.text import remove_nul_characters
from deskmates.llm.anthropic_messages.client import stream_message
from deskmates.llm.chat_completions.client import stream_chat_completion
from deskmates.llm.errors import PERSONAL_KEY_ERROR_TYPES, ModelError, ModelTimeoutError, TransientModelError
from deskmates.llm.listings import list_anthropic_models, list_openai_models
from deskmates.llm.provider_data import adapt_request, tag_provider_data
from deskmates.llm.responses.client import stream_response
from deskmates.llm.streaming import ReplyReader
from deskmates.llm.tokens import estimate_usage
from deskmates.llm.transport import ModelTransport
from deskmates.llm.types import (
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

StreamFunction = Callable[[ModelTransport, ModelRequest, TextListener], Awaitable[ModelReply]]

_STREAM_FUNCTIONS: Mapping[ModelProvider, StreamFunction] = {
    "openai": stream_response,
    "anthropic": stream_message,
    "gemini": stream_chat_completion,
    "openai_compatible": stream_chat_completion,
}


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


async def _stream_with_retries(
    transport: ModelTransport, request: ModelRequest, on_text: TextListener
) -> ModelReply:
    """Retry a transient failure, unless the user has already seen text of the reply."""
    stream_reply = _STREAM_FUNCTIONS[transport.config.provider]
    has_streamed_text = False

    def forward_text(text: str) -> None:
        nonlocal has_streamed_text
        has_streamed_text = True
        on_text(remove_nul_characters(text))

    for backoff_seconds in RETRY_DELAYS_SECONDS:
        try:
            return await stream_reply(transport, request, forward_text)
        except TransientModelError as error:
            delay_seconds = error.retry_after_seconds or backoff_seconds * random.uniform(0.75, 1.25)
            if has_streamed_text or delay_seconds > MAX_RETRY_DELAY_SECONDS:
                raise
        await asyncio.sleep(delay_seconds)
    return await stream_reply(transport, request, forward_text)


class MultiProviderClient:
    """A `ModelClient` that speaks the protocol of `config.provider`."""

    def __init__(self, get_http_session: Callable[[], aiohttp.ClientSession]) -> None:
        self._get_http_session = get_http_session
        self._reader = ReplyReader()

    async def stream_reply(
        self, config: ModelConfig, request: ModelRequest, on_text: TextListener
    ) -> ModelReply:
        transport = ModelTransport(self._get_http_session(), self._reader, config)
        fingerprint = config.compute_fingerprint()
        async with _convert_personal_key_errors(config), enforce_timeout(REQUEST_TIMEOUT_SECONDS):
            reply = await _stream_with_retries(transport, adapt_request(request, fingerprint), on_text)
        usage = reply.usage if reply.usage.total_tokens else estimate_usage(request, reply)
        return tag_provider_data(
            replace(reply, text=remove_nul_characters(reply.text), usage=usage), fingerprint
        )

    async def list_models(self, config: ModelConfig) -> list[ModelDescription]:
        transport = ModelTransport(self._get_http_session(), self._reader, config)
        async with _convert_personal_key_errors(config):
            if config.provider == "anthropic":
                return await list_anthropic_models(transport)
            return await list_openai_models(transport)
