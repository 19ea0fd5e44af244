"""Normalization of the requests that the intents match, and of the texts that they take from them."""

import json
import re
from functools import cache
from pathlib import Path

LOCALES_DIRECTORY = Path(__file__).parents[3] / "locales"
COURTESY_PATTERN = re.compile(r"^(?:(?:hi|hey|please|now|(?:can|could|would) you)\b[, ]+)+", re.IGNORECASE)


@cache
def read_suggestions(language: str) -> dict[str, dict[str, str]]:
    """Return the first requests that the app suggests, by template and position."""
    texts = json.loads((LOCALES_DIRECTORY / language / "templates.json").read_bytes())
    return dict(texts["suggestions"])


@cache
def _build_english_suggestions() -> dict[str, str]:
    return {
        text: read_suggestions("en")[template][position]
        for language in ("es", "zh")
        for template, suggestions in read_suggestions(language).items()
        for position, text in suggestions.items()
    }


def normalize_request(text: str) -> str:
    """Translate a suggested request to English, and drop an opening such as "Could you please"."""
    return COURTESY_PATTERN.sub("", _build_english_suggestions().get(text, text))


def capitalize_first_letter(text: str) -> str:
    return text[:1].upper() + text[1:]
