"""Assembly of a reply from stream events."""

from collections import defaultdict
from typing import Any

import orjson

from deskmates.llm.errors import ModelRequestRejectedError, ModelUnavailableError, convert_error_event
from deskmates.llm.types import ModelReply, TextListener, TokenUsage, ToolCall

THINKING_BLOCK_TYPES = ("thinking", "redacted_thinking")
INPUT_USAGE_KEYS = ("input_tokens", "cache_creation_input_tokens", "cache_read_input_tokens")


class MessageAssembler:
    def __init__(self, on_text: TextListener, prefix_hash: str) -> None:
        self._on_text = on_text
        self._prefix_hash = prefix_hash
        self._blocks_by_index: dict[int, dict[str, Any]] = {}
        self._arguments_by_index: defaultdict[int, str] = defaultdict(str)
        self._usage: dict[str, Any] = {}
        self._stop_reason: str | None = None

    @property
    def has_text(self) -> bool:
        return any(block.get("text") for block in self._blocks_by_index.values())

    def add_event(self, event: dict[str, Any]) -> None:
        match event.get("type"):
            case "message_start":
                self._update_usage(event["message"].get("usage"))
            case "content_block_start":
                self._blocks_by_index[event["index"]] = event["content_block"]
            case "content_block_delta":
                self._add_delta(event["index"], event["delta"])
            case "message_delta":
                self._stop_reason = event["delta"].get("stop_reason") or self._stop_reason
                self._update_usage(event.get("usage"))
            case "error":
                raise convert_error_event(event.get("error"))

    def build_reply(self) -> ModelReply:
        if self._stop_reason is None:
            raise ModelUnavailableError("The model stream ended without a stop_reason")
        if self._stop_reason == "refusal":
            raise ModelRequestRejectedError("The model stream ended with stop_reason=refusal")
        calls = [
            self._complete_call(index, block)
            for index, block in self._blocks_by_index.items()
            if block["type"] == "tool_use"
        ]
        blocks = list(self._blocks_by_index.values())
        has_thinking = any(block["type"] in THINKING_BLOCK_TYPES for block in blocks)
        return ModelReply(
            text="".join(block["text"] for block in blocks if block["type"] == "text"),
            tool_calls=calls,
            provider_data={"prefix_hash": self._prefix_hash, "blocks": blocks} if has_thinking else None,
            usage=TokenUsage(
                sum(self._usage.get(key, 0) for key in INPUT_USAGE_KEYS), self._usage.get("output_tokens", 0)
            ),
        )

    def _update_usage(self, usage: dict[str, Any] | None) -> None:
        """Counts are cumulative, and null where an event does not report them."""
        self._usage |= {key: value for key, value in (usage or {}).items() if value is not None}

    def _add_delta(self, index: int, delta: dict[str, Any]) -> None:
        block = self._blocks_by_index[index]
        match delta["type"]:
            case "text_delta" if delta["text"]:
                block["text"] += delta["text"]
                self._on_text(delta["text"])
            case "input_json_delta":
                self._arguments_by_index[index] += delta["partial_json"]
            case "thinking_delta":
                block["thinking"] += delta["thinking"]
            case "signature_delta":
                block["signature"] = delta["signature"]

    def _complete_call(self, index: int, block: dict[str, Any]) -> ToolCall:
        """A call without arguments streams no JSON, and neither does one that was cut off at its start."""
        arguments = self._arguments_by_index[index]
        if not arguments and self._stop_reason == "tool_use":
            arguments = orjson.dumps(block["input"]).decode()
        call = ToolCall(block["id"], block["name"], arguments)
        block["input"] = orjson.loads(call.get_valid_arguments())
        return call
