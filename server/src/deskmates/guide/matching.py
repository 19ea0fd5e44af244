"""Selection of help topics for a question, without a model."""

import re
import unicodedata
from collections.abc import Sequence
from difflib import get_close_matches
from functools import cache

from deskmates.core.localization import LANGUAGE_NAMES, Language
from deskmates.guide.topics import HelpTopic, load_topics

MAX_QUESTION_LENGTH = 300
MAX_TOPIC_COUNT = 2
# The number of other words, or Chinese characters, allowed between two words of a keyword.
MAX_GAP_LENGTH = 3
RELATED_WORD_WEIGHT = 0.25
MIN_SPELLING_SIMILARITY = 0.8
MIN_CORRECTED_WORD_LENGTH = 5
MAX_CORRECTED_WORD_COUNT = 12
# A greeting must not outweigh a keyword in the question that follows it.
GENERAL_TOPIC_NAME = "overview"

_TOKEN_PATTERN = re.compile(r"[a-z0-9]+|[\u4e00-\u9fff]")


def _split_tokens(text: str) -> list[str]:
    """Split `text` into Chinese characters and lower-case words without accents."""
    characters = unicodedata.normalize("NFKD", text.casefold())
    return _TOKEN_PATTERN.findall("".join(item for item in characters if not unicodedata.combining(item)))


@cache
def _compile_keyword(keyword: str) -> re.Pattern[str]:
    parts = [
        " ".join(_split_tokens(word)) + (r"\w*" if word.endswith("*") else "") for word in keyword.split()
    ]
    return re.compile(r"\b" + rf"(?: \w+){{0,{MAX_GAP_LENGTH}}} ".join(parts) + r"\b")


def _count_matching_words(keywords: Sequence[str], question: str) -> int:
    """Count the words of the matching keywords, so that a phrase outweighs a single word."""
    return sum(len(keyword.split()) for keyword in keywords if _compile_keyword(keyword).search(question))


def _score_topic(topic: HelpTopic, question: str) -> float:
    score = _count_matching_words(topic.keywords, question)
    return score + RELATED_WORD_WEIGHT * _count_matching_words(topic.related_words, question)


def _find_best_topic_names(tokens: Sequence[str]) -> list[str]:
    """Use the keywords of every language, since questions mix in product names and English terms."""
    question = " ".join(tokens)
    scores = {
        name: max(_score_topic(load_topics(language)[name], question) for language in LANGUAGE_NAMES)
        for name in load_topics("en")
    }
    general_score = scores.pop(GENERAL_TOPIC_NAME)
    best_score = max(scores.values())
    if best_score < 1 and general_score > best_score:
        return [GENERAL_TOPIC_NAME]
    return [name for name, score in scores.items() if score and score == best_score][:MAX_TOPIC_COUNT]


def _correct_spelling(tokens: Sequence[str], language: Language) -> list[str]:
    keywords = " ".join(keyword for topic in load_topics(language).values() for keyword in topic.keywords)
    vocabulary = set(_split_tokens(keywords))
    return [
        next(iter(get_close_matches(token, vocabulary, 1, MIN_SPELLING_SIMILARITY)), token)
        if len(token) >= MIN_CORRECTED_WORD_LENGTH
        else token
        for token in tokens[:MAX_CORRECTED_WORD_COUNT]
    ]


def match_topics(question: str, language: Language) -> list[HelpTopic]:
    """Return the topics that best fit `question`, written in `language`; none if nothing fits."""
    tokens = _split_tokens(question[:MAX_QUESTION_LENGTH])
    names = _find_best_topic_names(tokens) or _find_best_topic_names(_correct_spelling(tokens, language))
    return [load_topics(language)[name] for name in names]
