"""Assembly of a reply from stream chunks."""

from typing import Any
from uuid import uuid4

import orjson

from deskmates.llm.errors import ModelUnavailableError, convert_error_event
from deskmates.llm.streaming import DONE_EVENT
from deskmates.llm.types import ModelReply, TextListener, TokenUsage, ToolCall, is_json_object

STANDARD_FRAGMENT_KEYS = {"index", "id", "type", "function"}
# Message fields that servers require back: DeepSeek's reasoning, OpenRouter's and Gemini's signatures.
OPAQUE_DELTA_KEYS = {"reasoning_content", "reasoning_details", "extra_content"}


def _parse_usage(usage: dict[str, Any]) -> TokenUsage:
    """Gemini counts thinking in `total_tokens` only."""
    input_tokens = usage.get("prompt_tokens") or 0
    output_tokens = max(usage.get("completion_tokens") or 0, (usage.get("total_tokens") or 0) - input_tokens)
    return TokenUsage(input_tokens, output_tokens)


def _extract_text(content: str | list[dict[str, Any]] | None) -> str | None:
    """Some compatible servers send a list of text and thinking parts."""
    if isinstance(content, list):
        return "".join(part["text"] for part in content if part.get("type") == "text")
    return content


class ChatCompletionAssembler:
    def __init__(self, on_text: TextListener) -> None:
        self._is_complete = False
        self._on_text = on_text
        self._text_fragments: list[str] = []
        self._calls: list[ToolCall] = []
        self._latest_call_by_index: dict[int | None, ToolCall] = {}
        self._call_by_index_and_id: dict[tuple[int | None, str], ToolCall] = {}
        self._usage = TokenUsage()
        self._provider_data: dict[str, Any] = {}

    @property
    def has_text(self) -> bool:
        return bool(self._text_fragments)

    def add_event(self, event: dict[str, Any]) -> None:
        if event is DONE_EVENT:
            self._is_complete = True
        if error := event.get("error"):
            raise convert_error_event(error)
        if usage := event.get("usage"):
            self._usage = _parse_usage(usage)
        for choice in event.get("choices") or ():
            delta = choice.get("delta") or {}
            if text := _extract_text(delta.get("content")) or delta.get("refusal"):
                self._text_fragments.append(text)
                self._on_text(text)
            for fragment in delta.get("tool_calls") or ():
                self._add_call_fragment(fragment)
            for key in delta.keys() & OPAQUE_DELTA_KEYS:
                self._add_opaque_fragment(key, delta[key])
            if choice.get("finish_reason"):
                self._is_complete = True

    def build_reply(self) -> ModelReply:
        if not self._is_complete:
            raise ModelUnavailableError("The model stream ended without a finish_reason or [DONE]")
        return ModelReply(
            "".join(self._text_fragments), self._calls, self._provider_data or None, self._usage
        )

    def _add_opaque_fragment(self, key: str, value: Any) -> None:
        if isinstance(value, str | list) and key in self._provider_data:
            self._provider_data[key] += value
        elif value:
            self._provider_data[key] = value

    def _add_call_fragment(self, fragment: dict[str, Any]) -> None:
        function = fragment.get("function") or {}
        index, call_id = fragment.get("index"), fragment.get("id") or ""
        name, arguments = function.get("name") or "", function.get("arguments") or ""
        if not isinstance(arguments, str):
            arguments = orjson.dumps(arguments).decode()
        call = self._find_continued_call(index, call_id, name, arguments)
        if call is None and not (call_id or name or arguments.strip()):
            return
        if call is None:
            # A server that numbers no call may have sent this call's name in a fragment of its own.
            name = name or (
                self._calls[-1].name if self._calls and index in self._latest_call_by_index else ""
            )
            is_id_usable = call_id and all(other_call.id != call_id for other_call in self._calls)
            call = ToolCall(id=call_id if is_id_usable else f"call_{uuid4().hex}", name="", arguments="")
            self._calls.append(call)
            self._call_by_index_and_id[index, call_id] = call
        self._latest_call_by_index[index] = call
        call.name = call.name or name
        call.arguments += arguments
        call.provider_data |= {
            key: fragment[key]
            for key in fragment.keys() - STANDARD_FRAGMENT_KEYS
            if fragment[key] is not None
        }

    def _find_continued_call(
        self, index: int | None, call_id: str, name: str, arguments: str
    ) -> ToolCall | None:
        """Find the call that a fragment continues.

        Compatible servers may give all calls one index, omit or repeat ids, and repeat the name.
        """
        identified_call = self._call_by_index_and_id.get((index, call_id)) if call_id else None
        if call_id and name and identified_call is None:
            return None
        call = identified_call or self._latest_call_by_index.get(index)
        if call is None:
            is_continuation = self._calls and not (
                name or call_id or is_json_object(self._calls[-1].arguments)
            )
            return self._calls[-1] if is_continuation else None
        has_other_name = name and call.name and name != call.name
        restarts_arguments = arguments.lstrip().startswith("{") and is_json_object(call.arguments)
        return None if has_other_name or restarts_arguments else call
