import openai

from deskmates.llm.openai_sdk import OpenAiSdkClient
from deskmates.llm.responses.reply import ResponseAssembler
from deskmates.llm.responses.request import encode_request
from deskmates.llm.sdk import convert_sdk_errors
from deskmates.llm.streaming import read_reply
from deskmates.llm.types import ModelConfig, ModelReply, ModelRequest, TextListener


class ResponsesClient(OpenAiSdkClient):
    async def stream_reply(
        self, config: ModelConfig, request: ModelRequest, on_text: TextListener
    ) -> ModelReply:
        with convert_sdk_errors(openai):
            # With `store=False` the provider keeps no conversation, so reasoning travels encrypted.
            async with self._configure_sdk_client(config).responses.with_streaming_response.create(
                model=config.model,
                stream=True,
                store=False,
                include=["reasoning.encrypted_content"],
                extra_body=encode_request(request),
            ) as response:
                return await read_reply(response.iter_bytes(), ResponseAssembler(on_text))
