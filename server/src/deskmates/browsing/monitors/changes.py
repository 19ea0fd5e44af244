"""Separation of a page's content from the text that changes at every load."""

import difflib
import re

from deskmates.browsing.pages import PageContent

TIME_PLACEHOLDER = "[time]"
DIFF_CONTEXT_LINE_COUNT = 5

_TIME = r"\d{1,2}:\d\d(?::\d\d(?:\.\d+)?)?(?: ?[ap]m\b)?"
_TIME_PATTERN = re.compile(_TIME, re.IGNORECASE)
# Any other time is content, such as a departure or a free appointment.
_TIMESTAMP_PATTERN = re.compile(
    r"((?:updated|generated|refreshed|rendered|checked|as of|(?:current|local|server) time|actualizad[oa]"
    rf"|更新时间|更新于)(?: at| on| a las)?[\d\s:：,./T-]{{0,14}}?){_TIME}",
    re.IGNORECASE,
)
_AGE_PATTERN = re.compile(
    r"\b(?:\d{1,3}|an?) ?(?:s|secs?|seconds?|m|mins?|minutes?|h|hrs?|hours?) ago\b|\bjust now\b"
    r"|\bhace \d{1,3} (?:segundo|minuto|hora)s?\b|\d{1,3} ?(?:秒|分钟|小时)前",
    re.IGNORECASE,
)


def extract_meaningful_text(page: PageContent) -> str:
    """Return the page's text with footer clocks, load timestamps and relative ages masked."""
    footer_lines = set(page.footer_text.splitlines())
    lines = (
        _TIME_PATTERN.sub(TIME_PLACEHOLDER, line)
        if line in footer_lines
        else _TIMESTAMP_PATTERN.sub(rf"\1{TIME_PLACEHOLDER}", line)
        for line in page.text.splitlines()
    )
    return _AGE_PATTERN.sub(TIME_PLACEHOLDER, "\n".join(lines))


def format_diff(previous_text: str, current_text: str) -> str:
    lines = difflib.unified_diff(
        previous_text.splitlines(),
        current_text.splitlines(),
        "previous check",
        "this check",
        n=DIFF_CONTEXT_LINE_COUNT,
        lineterm="",
    )
    return "\n".join(lines)
