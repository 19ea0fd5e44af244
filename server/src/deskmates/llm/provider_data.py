"""Keeps a thread valid when its provider, model or key changes.

Signatures and encrypted reasoning are valid only for the model and account that produced them. They are
stored with the fingerprint of that configuration, and any other configuration gets the history without them.
"""

import hashlib
from dataclasses import replace
from typing import Any

from deskmates.llm.types import AssistantEntry, HistoryEntry, ModelReply, ModelRequest, ToolCall

# Nine alphanumeric characters is the strictest format that a provider demands.
PORTABLE_CALL_ID_LENGTH = 9


def tag_provider_data(reply: ModelReply, fingerprint: str) -> ModelReply:
    calls = [
        replace(
            call, provider_data={"fingerprint": fingerprint, "call_id": call.id, "fields": call.provider_data}
        )
        for call in reply.tool_calls
    ]
    provider_data = (
        {"fingerprint": fingerprint, "fields": reply.provider_data} if reply.provider_data else None
    )
    return replace(reply, tool_calls=calls, provider_data=provider_data)


def _match_fingerprint(tagged_data: dict[str, Any] | None, fingerprint: str) -> dict[str, Any]:
    return tagged_data if tagged_data and tagged_data.get("fingerprint") == fingerprint else {}


def _adapt_call(call: ToolCall, fingerprint: str, used_call_ids: set[str]) -> ToolCall:
    """Keep a unique id that this provider issued. Derive any other, the same way in every request."""
    tagged_data = _match_fingerprint(call.provider_data, fingerprint)
    call_id = call.id
    if tagged_data.get("call_id") != call_id or call_id in used_call_ids:
        digest = hashlib.sha256(f"{len(used_call_ids)}:{call_id}".encode()).hexdigest()
        call_id = digest[:PORTABLE_CALL_ID_LENGTH]
    used_call_ids.add(call_id)
    return ToolCall(call_id, call.get_valid_name(), call.arguments, tagged_data.get("fields", {}))


def _adapt_entry(entry: HistoryEntry, fingerprint: str, used_call_ids: set[str]) -> HistoryEntry:
    if not isinstance(entry, AssistantEntry) or not (entry.tool_exchanges or entry.provider_data):
        return entry
    exchanges = [
        replace(exchange, call=_adapt_call(exchange.call, fingerprint, used_call_ids))
        for exchange in entry.tool_exchanges
    ]
    return AssistantEntry(
        entry.text, exchanges, _match_fingerprint(entry.provider_data, fingerprint).get("fields")
    )


def adapt_request(request: ModelRequest, fingerprint: str) -> ModelRequest:
    """Unwrap the opaque fields that `fingerprint` produced, drop all others, and make call ids valid."""
    used_call_ids: set[str] = set()
    return replace(
        request, entries=[_adapt_entry(entry, fingerprint, used_call_ids) for entry in request.entries]
    )
