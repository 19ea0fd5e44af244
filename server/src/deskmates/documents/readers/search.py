"""Phrase search in extracted text, ignoring case, accents and line breaks."""

import re
import unicodedata
from bisect import bisect_right
from dataclasses import dataclass
from itertools import islice

MAX_MATCH_COUNT = 15
CONTEXT_LENGTH = 160
PLAIN_PUNCTUATION = {"’": "'", "‘": "'", "“": '"', "”": '"', "\u00a0": " ", "\u202f": " ", "\u2011": "-"}

_SECTION_PATTERN = re.compile(r"^\[((?:Page|Slide|Sheet) [^\]\n]+)\]", re.MULTILINE)


@dataclass(frozen=True)
class TextMatch:
    offset: int
    section: str | None
    text: str


@dataclass(frozen=True)
class SearchResult:
    match_count: int
    matches: list[TextMatch]
    next_offset: int | None


def _fold_text(text: str) -> str:
    """Map each character to exactly one character, so that offsets stay valid."""
    replacements = {
        character: unicodedata.normalize("NFKD", character.lower())[0]
        for character in set(text)
        # A Hangul syllable has no listed decomposition, and its first letter would not identify it.
        if character.isupper() or unicodedata.decomposition(character)
    }
    return text.translate(str.maketrans(replacements | PLAIN_PUNCTUATION))


def search_text(text: str, query: str, offset: int) -> SearchResult:
    """Count the occurrences of `query` from `offset` on, and return the first ones with their context."""
    pattern = re.compile(r"[\s|]+".join(map(re.escape, _fold_text(query).split())))
    occurrences = pattern.finditer(_fold_text(text), offset)
    first_occurrences = list(islice(occurrences, MAX_MATCH_COUNT))
    remaining_count = sum(1 for _ in occurrences)
    sections = list(_SECTION_PATTERN.finditer(text))
    matches = []
    for occurrence in first_occurrences:
        section_count = bisect_right(sections, occurrence.start(), key=lambda section: section.start())
        start = max(occurrence.start() - CONTEXT_LENGTH, 0)
        section_name = sections[section_count - 1][1] if section_count else None
        matches.append(TextMatch(start, section_name, text[start : occurrence.end() + CONTEXT_LENGTH]))
    next_offset = first_occurrences[-1].end() if remaining_count else None
    return SearchResult(len(matches) + remaining_count, matches, next_offset)
