from deskmates.llm.chat_completions.reply import ChatCompletionAssembler
from deskmates.llm.chat_completions.request import encode_request
from deskmates.llm.transport import ModelTransport
from deskmates.llm.types import ModelReply, ModelRequest, TextListener


async def stream_chat_completion(
    transport: ModelTransport, request: ModelRequest, on_text: TextListener
) -> ModelReply:
    body = encode_request(request, requires_signatures=transport.config.provider == "gemini")
    body["stream_options"] = {"include_usage": True}
    return await transport.stream_reply("/chat/completions", body, ChatCompletionAssembler(on_text))
