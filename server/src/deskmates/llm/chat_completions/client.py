"""The HTTP client. It reads the raw stream, since the SDK's typed chunks double the CPU per reply."""

import httpx2
import openai
import orjson

from deskmates.llm.chat_completions.reply import ReplyAssembler
from deskmates.llm.chat_completions.request import encode_request
from deskmates.llm.errors import ModelUnavailableError, convert_status_code
from deskmates.llm.types import ModelConfig, ModelReply, ModelRequest, TextListener

CONNECT_TIMEOUT_SECONDS = 10
STALL_TIMEOUT_SECONDS = 90
# The SDK requires a key, which local model servers ignore.
PLACEHOLDER_API_KEY = "none"


class ChatCompletionsClient:
    def __init__(self) -> None:
        self._sdk_client = openai.AsyncOpenAI(
            api_key=PLACEHOLDER_API_KEY,
            http_client=openai.DefaultAioHttpClient(),
            timeout=openai.Timeout(STALL_TIMEOUT_SECONDS, connect=CONNECT_TIMEOUT_SECONDS),
        )

    async def stream_reply(
        self, config: ModelConfig, request: ModelRequest, on_text: TextListener
    ) -> ModelReply:
        sdk_client = self._sdk_client.with_options(api_key=config.api_key, base_url=config.base_url)
        assembler = ReplyAssembler(on_text)
        try:
            # `extra_body` skips the SDK's slow conversion of messages and tools.
            async with sdk_client.chat.completions.with_streaming_response.create(
                model=config.model,
                messages=[],
                stream=True,
                stream_options={"include_usage": True},
                extra_body=encode_request(request),
            ) as response:
                async for line in response.iter_lines():
                    if not line.startswith("data:"):
                        continue
                    data = line.removeprefix("data:").strip()
                    if data == "[DONE]":
                        assembler.is_complete = True
                    elif data:
                        assembler.add_chunk(orjson.loads(data))
        except openai.APIStatusError as error:
            raise convert_status_code(error.status_code) from None
        except (openai.APIConnectionError, httpx2.TransportError, orjson.JSONDecodeError) as error:
            raise ModelUnavailableError(f"The model request failed with {type(error).__name__}") from None
        return assembler.build_reply()

    async def close(self) -> None:
        await self._sdk_client.close()
