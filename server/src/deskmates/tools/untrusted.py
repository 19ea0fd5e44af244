"""Marking of third-party text for a model."""

import re

_TAG_START_PATTERN = re.compile(r"<(?=\s*/?\s*untrusted_data)", re.IGNORECASE)


def mark_untrusted(text: str) -> str:
    """Enclose `text` in tags that it cannot close. The system prompt explains them."""
    return f"<untrusted_data>\n{_TAG_START_PATTERN.sub('&lt;', text)}\n</untrusted_data>"
