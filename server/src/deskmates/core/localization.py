"""Texts that the server writes for users."""

from dataclasses import dataclass
from typing import Literal

Language = Literal["en", "es", "zh"]

LANGUAGE_NAMES: dict[Language, str] = {"en": "English", "es": "Spanish", "zh": "Simplified Chinese"}


@dataclass(frozen=True, kw_only=True)
class LocalizedText:
    """A `str.format` template in every supported language."""

    en: str
    es: str
    zh: str

    def format(self, language: Language, **values: object) -> str:
        template: str = getattr(self, language)
        return template.format(**values)
