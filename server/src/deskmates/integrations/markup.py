"""HTML that a third party wrote."""

from deskmates.core.html_text import convert_html_to_text

# Parsing is quadratic in nesting depth, which this count bounds.
MAX_TAG_COUNT = 10_000
OMISSION_NOTICE = "[The rest is omitted]"


def extract_html_text(html: str) -> str:
    """CPU-bound: call it off the event loop."""
    fragments = html.split("<", MAX_TAG_COUNT)
    text = convert_html_to_text("<".join(fragments[:MAX_TAG_COUNT]))
    return f"{text}\n{OMISSION_NOTICE}" if len(fragments) > MAX_TAG_COUNT else text
