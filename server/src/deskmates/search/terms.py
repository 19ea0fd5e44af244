"""Splits text into terms. Both databases index these terms as they are, so they find the same results."""

import re
import unicodedata
from dataclasses import dataclass

MAX_TERM_LENGTH = 40
MAX_QUERY_TERM_COUNT = 32

# Scripts without spaces between words: Thai, Lao, Myanmar, Khmer, kana and Han.
_UNSPACED = (
    r"\u0e00-\u0eff\u1000-\u109f\u1780-\u17ff\u3005-\u3007\u3041-\u30fa\u30fc-\u30ff"
    r"\u3400-\u9fff\uf900-\ufaff\U00020000-\U000323af"
)
# `\w` lacks the vowel signs of Indic scripts.
WORD_CHARACTER = rf"(?:[^\W_{_UNSPACED}]|[\u0900-\u0963\u0966-\u0dff])"

_RUN_PATTERN = re.compile(rf"([{_UNSPACED}]+)|({WORD_CHARACTER}+)")
_UNSPACED_PATTERN = re.compile(rf"[{_UNSPACED}]")
# Accents, Hebrew and Arabic vowel points, the soft hyphen and variation selectors.
_IGNORED_PATTERN = re.compile(r"[\u00ad\u0300-\u036f\u0591-\u05bd\u05c1\u05c2\u064b-\u065f\ufe00-\ufe0f]")
# Letters that Unicode does not decompose.
_BASE_LETTERS = {"ø": "o", "ł": "l", "đ": "d", "ħ": "h", "ı": "i", "æ": "ae", "œ": "oe"}
_UNDECOMPOSED_PATTERN = re.compile(f"[{''.join(_BASE_LETTERS)}]")


@dataclass(frozen=True)
class QueryTerm:
    text: str

    @property
    def is_unspaced(self) -> bool:
        return _UNSPACED_PATTERN.match(self.text) is not None

    @property
    def is_prefix(self) -> bool:
        """A word matches longer words, unless it is one letter. One unspaced character matches its pairs."""
        return (len(self.text) == 1) == self.is_unspaced


def fold_text(text: str) -> str:
    """Remove differences of case, accents and character width."""
    if text.isascii():
        return text.lower()
    folded_text = _IGNORED_PATTERN.sub("", unicodedata.normalize("NFKD", text).casefold())
    return _UNDECOMPOSED_PATTERN.sub(lambda match: _BASE_LETTERS[match[0]], folded_text)


def _split_terms(text: str, *, includes_last_character: bool) -> list[str]:
    terms = []
    for run, word in _RUN_PATTERN.findall(fold_text(text)):
        if word:
            terms.append(word[:MAX_TERM_LENGTH])
        else:
            term_count = len(run) if includes_last_character else max(len(run) - 1, 1)
            terms += [run[index : index + 2] for index in range(term_count)]
    return list(dict.fromkeys(terms))


def extract_terms(text: str) -> list[str]:
    """List the distinct words of `text`. An unspaced run gives its overlapping pairs and last character."""
    return _split_terms(text, includes_last_character=True)


def parse_query(query: str) -> list[QueryTerm]:
    """List the terms that a result must contain. Punctuation only separates words, so there is no syntax."""
    terms = _split_terms(query, includes_last_character=False)
    return [QueryTerm(term) for term in terms[:MAX_QUERY_TERM_COUNT]]
