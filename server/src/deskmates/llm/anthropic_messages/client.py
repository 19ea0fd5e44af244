from deskmates.llm.anthropic_messages.reply import MessageAssembler
from deskmates.llm.anthropic_messages.request import encode_request
from deskmates.llm.transport import ModelTransport
from deskmates.llm.types import ModelReply, ModelRequest, TextListener

# The API requires a limit, which includes thinking.
MAX_OUTPUT_TOKENS = 16_000


async def stream_message(
    transport: ModelTransport, request: ModelRequest, on_text: TextListener
) -> ModelReply:
    body, prefix_hash = encode_request(request)
    body["max_tokens"] = MAX_OUTPUT_TOKENS
    return await transport.stream_reply("/messages", body, MessageAssembler(on_text, prefix_hash))
