import openai

from deskmates.llm.chat_completions.reply import ChatCompletionAssembler
from deskmates.llm.chat_completions.request import encode_request
from deskmates.llm.openai_sdk import OpenAiSdkClient
from deskmates.llm.sdk import convert_sdk_errors
from deskmates.llm.streaming import read_reply
from deskmates.llm.types import ModelConfig, ModelReply, ModelRequest, TextListener


class ChatCompletionsClient(OpenAiSdkClient):
    async def stream_reply(
        self, config: ModelConfig, request: ModelRequest, on_text: TextListener
    ) -> ModelReply:
        with convert_sdk_errors(openai):
            # `extra_body` skips the SDK's slow conversion of messages and tools.
            async with self._configure_sdk_client(config).chat.completions.with_streaming_response.create(
                model=config.model,
                messages=[],
                stream=True,
                stream_options={"include_usage": True},
                extra_body=encode_request(request, requires_signatures=config.provider == "gemini"),
            ) as response:
                return await read_reply(response.iter_bytes(), ChatCompletionAssembler(on_text))
