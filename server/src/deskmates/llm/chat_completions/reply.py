"""Assembly of a reply from stream chunks."""

from typing import Any
from uuid import uuid4

from deskmates.llm.chat_completions.request import is_json_object
from deskmates.llm.errors import ModelUnavailableError
from deskmates.llm.types import ModelReply, TextListener, TokenUsage, ToolCall

STANDARD_FRAGMENT_KEYS = {"index", "id", "type", "function"}


class ReplyAssembler:
    def __init__(self, on_text: TextListener) -> None:
        self.is_complete = False
        self._on_text = on_text
        self._text_fragments: list[str] = []
        self._calls: list[ToolCall] = []
        self._latest_call_by_index: dict[int | None, ToolCall] = {}
        self._call_by_index_and_id: dict[tuple[int | None, str], ToolCall] = {}
        self._usage = TokenUsage()

    def add_chunk(self, chunk: dict[str, Any]) -> None:
        if chunk.get("error"):
            raise ModelUnavailableError("The model provider sent an error event in the stream")
        if usage := chunk.get("usage"):
            self._usage = TokenUsage(usage.get("prompt_tokens") or 0, usage.get("completion_tokens") or 0)
        for choice in chunk.get("choices") or ():
            delta = choice.get("delta") or {}
            if text := delta.get("content") or delta.get("refusal"):
                self._text_fragments.append(text)
                self._on_text(text)
            for fragment in delta.get("tool_calls") or ():
                self._add_call_fragment(fragment)
            if choice.get("finish_reason"):
                self.is_complete = True

    def build_reply(self) -> ModelReply:
        if not self.is_complete:
            raise ModelUnavailableError("The model stream ended without a finish_reason or [DONE]")
        return ModelReply(text="".join(self._text_fragments), tool_calls=self._calls, usage=self._usage)

    def _add_call_fragment(self, fragment: dict[str, Any]) -> None:
        function = fragment.get("function") or {}
        index, call_id = fragment.get("index"), fragment.get("id") or ""
        name, arguments = function.get("name") or "", function.get("arguments") or ""
        call = self._find_continued_call(index, call_id, name, arguments)
        if call is None:
            is_id_usable = call_id and all(other_call.id != call_id for other_call in self._calls)
            call = ToolCall(id=call_id if is_id_usable else f"call_{uuid4().hex}", name="", arguments="")
            self._calls.append(call)
            self._call_by_index_and_id[index, call_id] = call
        self._latest_call_by_index[index] = call
        call.name = call.name or name
        call.arguments += arguments
        call.provider_data |= {key: fragment[key] for key in fragment.keys() - STANDARD_FRAGMENT_KEYS}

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
            return self._calls[-1] if self._calls and not name and not call_id else None
        has_other_name = name and call.name and name != call.name
        restarts_arguments = name and arguments and is_json_object(call.arguments)
        return None if has_other_name or restarts_arguments else call
