"""Cuts the matching part out of a text and marks the matches."""

import re
from collections.abc import Sequence
from itertools import groupby

from deskmates.search.schemas import TextSegment
from deskmates.search.terms import MAX_TERM_LENGTH, WORD_CHARACTER, QueryTerm, fold_text

ELLIPSIS = "…"
# The part of an excerpt that precedes its first match. A phone shows only the first lines.
LEADING_FRACTION = 0.2

_PASSAGE_PATTERN = re.compile(rf".{{1,1000}}\S{{0,{MAX_TERM_LENGTH}}}", re.DOTALL)


def _compile_term(term: QueryTerm) -> re.Pattern[str]:
    literal = re.escape(term.text)
    if term.is_unspaced:
        return re.compile(literal)
    # The literal precedes the look-behind, because a pattern that starts with one is searched faster.
    ending = "" if term.is_prefix else f"(?!{WORD_CHARACTER})"
    return re.compile(f"{literal}(?<!{WORD_CHARACTER}{literal}){ending}")


class ExcerptBuilder:
    def __init__(self, terms: Sequence[QueryTerm], max_length: int) -> None:
        self._patterns = [_compile_term(term) for term in terms]
        self._max_length = max_length

    def build_excerpt(self, text: str) -> list[TextSegment]:
        """Return about `max_length` characters around the best match, or from the start if there is none."""
        start_index = self._find_start_index(text) if len(text) > self._max_length else 0
        end_index = start_index + self._max_length
        excerpt = " ".join(text[start_index:end_index].split())
        excerpt = ELLIPSIS * (start_index > 0) + excerpt + ELLIPSIS * (end_index < len(text))
        matched_indexes = self._find_matched_indexes(excerpt)
        return [
            TextSegment(text="".join(map(excerpt.__getitem__, indexes)), is_match=is_match)
            for is_match, indexes in groupby(range(len(excerpt)), matched_indexes.__contains__)
        ]

    def _find_matched_indexes(self, text: str) -> set[int]:
        folded_text = fold_text(text)
        spans = [match.span() for pattern in self._patterns for match in pattern.finditer(folded_text)]
        source_indexes: Sequence[int] = range(len(text))
        if spans and not text.isascii():
            # Folding can remove a character or expand it to several.
            source_indexes = [index for index, character in enumerate(text) for _ in fold_text(character)]
        boundaries = [*source_indexes, len(text)]
        return {
            index
            for start, end in spans
            for index in range(boundaries[start], max(boundaries[end], boundaries[end - 1] + 1))
        }

    def _find_best_passage(self, text: str) -> slice:
        """Return the first passage that holds as many of the terms as any other."""
        best_passage, best_term_count = slice(0, 0), 0
        for match in _PASSAGE_PATTERN.finditer(text):
            # One more character keeps a pair of unspaced characters from being split.
            passage = slice(match.start(), match.end() + 1)
            folded_text = fold_text(text[passage])
            term_count = sum(pattern.search(folded_text) is not None for pattern in self._patterns)
            if term_count > best_term_count:
                best_passage, best_term_count = passage, term_count
            if term_count == len(self._patterns):
                break
        return best_passage

    def _find_start_index(self, text: str) -> int:
        passage = self._find_best_passage(text)
        match_index: int = passage.start + min(self._find_matched_indexes(text[passage]), default=0)
        start_index = match_index - int(self._max_length * LEADING_FRACTION)
        if start_index <= 0:
            return 0
        return max(start_index, text.find(" ", start_index, match_index))
