import re
from collections.abc import AsyncIterator, Sequence
from contextlib import asynccontextmanager
from dataclasses import replace
from typing import Any

from fastapi import APIRouter

from deskmates.core.settings import Settings
from dev.model_server import ScriptedReply, start_model_server
from dev.scripted_model.conversation import Conversation, parse_conversation
from dev.scripted_model.intents import EXAMPLES, INTENTS
from dev.scripted_model.wording import normalize_request

TOKEN_INTERVAL_SECONDS = 0.02
VENDOR_URL_SETTINGS = {"openai_base_url", "anthropic_base_url", "gemini_base_url"}

INTRODUCTION = (
    "I'm a **scripted stand-in**, not a real model. Put a model key in `server/.env` to use a real one. "
    "Until then I understand English requests like these:\n"
)


def choose_reply(conversation: Conversation) -> ScriptedReply:
    latest_result = conversation.tool_results[-1] if conversation.tool_results else None
    if isinstance(latest_result, dict) and "error" in latest_result:
        return ScriptedReply(f"That didn't work: {latest_result['error']['message']}")
    conversation = replace(conversation, text=normalize_request(conversation.text))
    for intent in INTENTS:
        if match := re.search(intent.pattern, conversation.text, re.IGNORECASE | re.DOTALL):
            return intent.create_reply(match, conversation)
    return ScriptedReply("\n".join([INTRODUCTION, *(f"- {example}" for example in EXAMPLES)]))


def _create_reply(body: dict[str, Any]) -> ScriptedReply:
    return replace(choose_reply(parse_conversation(body)), token_interval_seconds=TOKEN_INTERVAL_SECONDS)


@asynccontextmanager
async def start_model_stand_in(settings: Settings) -> AsyncIterator[Sequence[APIRouter]]:
    if settings.llm_api_key or settings.llm_base_url:
        yield []
        return
    async with start_model_server(_create_reply) as base_url:
        settings.llm_provider = "openai_compatible"
        settings.llm_base_url = base_url
        settings.llm_model = "scripted"
        # A personal key is tried against the stand-in too, unless its vendor's address is set.
        for name in VENDOR_URL_SETTINGS - settings.model_fields_set:
            setattr(settings, name, base_url)
        print(
            "Text model: a scripted stand-in. Set DESKMATES_LLM_* in server/.env for a real one.", flush=True
        )
        yield []
