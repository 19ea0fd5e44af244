from deskmates.llm.responses.reply import ResponseAssembler
from deskmates.llm.responses.request import encode_request
from deskmates.llm.transport import ModelTransport
from deskmates.llm.types import ModelReply, ModelRequest, TextListener


async def stream_response(
    transport: ModelTransport, request: ModelRequest, on_text: TextListener
) -> ModelReply:
    # With `store` false the provider keeps no conversation, so reasoning travels encrypted.
    body = encode_request(request) | {"store": False, "include": ["reasoning.encrypted_content"]}
    return await transport.stream_reply("/responses", body, ResponseAssembler(on_text))
