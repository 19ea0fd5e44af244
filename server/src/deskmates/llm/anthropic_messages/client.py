import anthropic

from deskmates.llm.anthropic_messages.reply import MessageAssembler
from deskmates.llm.anthropic_messages.request import encode_request
from deskmates.llm.sdk import PLACEHOLDER_API_KEY, build_timeout, convert_sdk_errors
from deskmates.llm.streaming import read_reply
from deskmates.llm.types import ModelConfig, ModelDescription, ModelReply, ModelRequest, TextListener

# The API requires a limit, which includes thinking.
MAX_OUTPUT_TOKENS = 16_000
MAX_LISTED_MODEL_COUNT = 1_000


class AnthropicMessagesClient:
    def __init__(self) -> None:
        self._sdk_client = anthropic.AsyncAnthropic(
            api_key=PLACEHOLDER_API_KEY,
            http_client=anthropic.DefaultAioHttpClient(follow_redirects=False),
            max_retries=0,
        )

    async def stream_reply(
        self, config: ModelConfig, request: ModelRequest, on_text: TextListener
    ) -> ModelReply:
        body, prefix_hash = encode_request(request)
        with convert_sdk_errors(anthropic):
            async with self._configure_sdk_client(config).messages.with_streaming_response.create(
                model=config.model, max_tokens=MAX_OUTPUT_TOKENS, messages=[], stream=True, extra_body=body
            ) as response:
                return await read_reply(response.iter_bytes(), MessageAssembler(on_text, prefix_hash))

    async def list_models(self, config: ModelConfig) -> list[ModelDescription]:
        with convert_sdk_errors(anthropic):
            page = await self._configure_sdk_client(config).models.list(limit=MAX_LISTED_MODEL_COUNT)
        return [
            ModelDescription(id=model.id, name=model.display_name or model.id)
            for model in page.data
            if model.lifecycle != "retired"
        ]

    async def close(self) -> None:
        await self._sdk_client.close()

    def _configure_sdk_client(self, config: ModelConfig) -> anthropic.AsyncAnthropic:
        # The SDK appends `/v1`, which the other providers' base URLs include.
        base_url = config.base_url.rstrip("/").removesuffix("/v1")
        return self._sdk_client.with_options(
            api_key=config.api_key or PLACEHOLDER_API_KEY, base_url=base_url, timeout=build_timeout(config)
        )
