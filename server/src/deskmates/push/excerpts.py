"""The plain text with which a notification quotes a reply."""

import re

from deskmates.core.text import truncate_with_ellipsis

EXCERPT_LENGTH = 300


def create_excerpt(markdown: str) -> str:
    """Reduce the start of a reply to plain text."""
    text = re.sub(r"!?\[([^\]]*)\]\([^)]*\)", r"\1", markdown[: 4 * EXCERPT_LENGTH])
    text = re.sub(r"\*\*|~~|`+|^ *(?:#+|>) ", "", text, flags=re.MULTILINE)
    text = re.sub(r"\s*\n\s*", "\n", re.sub(r"^ *[-*+] ", "• ", text, flags=re.MULTILINE)).strip()
    return truncate_with_ellipsis(text, EXCERPT_LENGTH)
