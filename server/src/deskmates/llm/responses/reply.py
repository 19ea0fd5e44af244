"""Assembly of a reply from stream events."""

from typing import Any

from deskmates.llm.errors import ModelUnavailableError, convert_error_event
from deskmates.llm.types import ModelReply, TextListener, TokenUsage, ToolCall


class ResponseAssembler:
    def __init__(self, on_text: TextListener) -> None:
        self._on_text = on_text
        self._text_fragments: list[str] = []
        self._text_item_id: str | None = None
        self._items: list[dict[str, Any]] = []
        self._final_event: dict[str, Any] | None = None

    @property
    def has_text(self) -> bool:
        return bool(self._text_fragments)

    def add_event(self, event: dict[str, Any]) -> None:
        match event.get("type"):
            case "response.output_text.delta" | "response.refusal.delta":
                self._add_text(event["delta"], event.get("item_id"))
            case "response.output_item.done":
                self._items.append(event["item"])
            case "response.completed" | "response.incomplete":
                self._final_event = event
            case "response.failed":
                raise convert_error_event(event["response"].get("error"))
            case "error":
                raise convert_error_event(event.get("error") or event)

    def build_reply(self) -> ModelReply:
        if self._final_event is None:
            raise ModelUnavailableError("The model stream ended without a response.completed event")
        usage = self._final_event["response"].get("usage") or {}
        is_complete = self._final_event["type"] == "response.completed"
        return ModelReply(
            text="".join(self._text_fragments),
            tool_calls=[
                ToolCall(item["call_id"], item["name"], item["arguments"])
                for item in self._items
                if item["type"] == "function_call"
            ],
            provider_data={"items": self._items} if is_complete and self._has_returnable_state() else None,
            usage=TokenUsage(usage.get("input_tokens") or 0, usage.get("output_tokens") or 0),
        )

    def _add_text(self, text: str, item_id: str | None) -> None:
        if not text:
            return
        if self._text_fragments and item_id != self._text_item_id:
            text = f"\n\n{text}"
        self._text_item_id = item_id
        self._text_fragments.append(text)
        self._on_text(text)

    def _has_returnable_state(self) -> bool:
        """Reasoning can return only if it is encrypted and another item follows it."""
        reasoning_items = [item for item in self._items if item["type"] == "reasoning"]
        if not reasoning_items:
            return any(item.get("phase") for item in self._items)
        is_encrypted = all(item.get("encrypted_content") for item in reasoning_items)
        return is_encrypted and self._items[-1]["type"] != "reasoning"
