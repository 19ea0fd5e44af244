"""Keeps users' text from acting as query syntax or as a mention."""

import re

ZERO_WIDTH_SPACE = "\u200b"
# A fenced block or a code span, in which Markdown has no mentions, or else the @ that starts one.
_MENTION_PATTERN = re.compile(
    r"(?P<code>^```[^`\n]*\n.*?^```|(?<![`\\])`[^`\n]+`(?!`))|(?<![A-Za-z0-9/])@(?=\w)",
    re.DOTALL | re.MULTILINE,
)


def disable_mentions(text: str) -> str:
    return _MENTION_PATTERN.sub(lambda match: match["code"] or f"@{ZERO_WIDTH_SPACE}", text)


def quote_string(text: str, quote_character: str = '"') -> str:
    """Quote `text` for a query language with backslash escapes."""
    escaped_text = text.replace("\\", "\\\\").replace(quote_character, f"\\{quote_character}")
    return f"{quote_character}{escaped_text}{quote_character}"


def quote_words(text: str, prefix: str = "") -> list[str]:
    """Quote each word for a search syntax that has no escape for a quotation mark."""
    return [f'{prefix}"{word}"' for word in re.findall(r'[^\s"“”\\]+', text)]
