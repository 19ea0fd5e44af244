"""Token estimates, which need no provider's tokenizer."""

from collections.abc import Iterable
from dataclasses import replace

import orjson

from deskmates.llm.types import (
    HistoryEntry,
    ModelReply,
    ModelRequest,
    TokenUsage,
    ToolCall,
    ToolDefinition,
    UserEntry,
)

# Slightly high for English, and about right for JSON and Chinese.
BYTES_PER_TOKEN = 3
# Opaque fields are mostly base64 ciphertext, which is longer than the tokens that it holds.
OPAQUE_BYTES_PER_TOKEN = 6
MESSAGE_OVERHEAD_TOKENS = 10
CALL_OVERHEAD_TOKENS = 50
IMAGE_TOKENS = 1_600
MAX_OUTPUT_RESERVE_TOKENS = 16_000
MIN_TEXT_TOKENS = 80
TRUNCATION_NOTICE = "\n[The rest was cut to fit the context window]"


def compute_input_budget(context_tokens: int) -> int:
    """Return the part of the context window that a request may fill. The rest is for the reply."""
    return context_tokens - min(context_tokens // 8, MAX_OUTPUT_RESERVE_TOKENS)


def estimate_text_tokens(text: str) -> int:
    return (len(text) if text.isascii() else len(text.encode())) // BYTES_PER_TOKEN


def slice_text(text: str, max_tokens: int) -> str:
    """Return the longest prefix of `text` that has at most `max_tokens`."""
    byte_count = max_tokens * BYTES_PER_TOKEN
    prefix = text[:byte_count]
    return prefix if prefix.isascii() else prefix.encode()[:byte_count].decode(errors="ignore")


def truncate_text(text: str, max_tokens: int) -> str:
    """Like `slice_text`, but append a notice if anything was removed."""
    prefix = slice_text(text, max_tokens)
    return text if len(prefix) == len(text) else prefix + TRUNCATION_NOTICE


def _estimate_call_tokens(call: ToolCall) -> int:
    return CALL_OVERHEAD_TOKENS + estimate_text_tokens(call.arguments)


def estimate_entry_tokens(entry: HistoryEntry) -> int:
    token_count = MESSAGE_OVERHEAD_TOKENS + estimate_text_tokens(entry.text)
    if isinstance(entry, UserEntry):
        return token_count + IMAGE_TOKENS * len(entry.images)
    if entry.provider_data:
        token_count += len(orjson.dumps(entry.provider_data)) // OPAQUE_BYTES_PER_TOKEN
    for exchange in entry.tool_exchanges:
        token_count += _estimate_call_tokens(exchange.call) + estimate_text_tokens(exchange.result)
    return token_count


def estimate_tool_tokens(tools: Iterable[ToolDefinition]) -> int:
    return sum(MESSAGE_OVERHEAD_TOKENS + len(orjson.dumps(tool)) // BYTES_PER_TOKEN for tool in tools)


def estimate_request_tokens(request: ModelRequest) -> int:
    entry_tokens = sum(map(estimate_entry_tokens, request.entries))
    return estimate_text_tokens(request.system_prompt) + estimate_tool_tokens(request.tools) + entry_tokens


def estimate_usage(request: ModelRequest, reply: ModelReply) -> TokenUsage:
    """Estimate the usage of a reply that was interrupted, or whose provider reports none."""
    output_tokens = estimate_text_tokens(reply.text) + sum(map(_estimate_call_tokens, reply.tool_calls))
    return TokenUsage(estimate_request_tokens(request), output_tokens)


def _truncate_entry(entry: HistoryEntry, max_tokens: int) -> HistoryEntry:
    if isinstance(entry, UserEntry):
        return replace(entry, text=truncate_text(entry.text, max_tokens))
    exchanges = [
        replace(exchange, result=truncate_text(exchange.result, max_tokens))
        for exchange in entry.tool_exchanges
    ]
    return replace(entry, tool_exchanges=exchanges)


def truncate_request(request: ModelRequest, context_tokens: int) -> ModelRequest:
    """Shorten the longest prompts and results of a request that belongs to no thread, until it fits."""
    max_tokens = input_budget = compute_input_budget(context_tokens)
    entries = request.entries
    while estimate_request_tokens(request) > input_budget and max_tokens > MIN_TEXT_TOKENS:
        max_tokens = max_tokens * 3 // 4
        request = replace(request, entries=[_truncate_entry(entry, max_tokens) for entry in entries])
    return request
