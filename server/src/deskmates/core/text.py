"""Preparation of text for storage and display."""


def remove_nul_characters(text: str) -> str:
    """A model, page or mail can produce NUL, which PostgreSQL cannot store."""
    return text.replace("\x00", "")


def truncate_with_ellipsis(text: str, max_length: int) -> str:
    """Return at most `max_length` characters, including the ellipsis."""
    return text if len(text) <= max_length else f"{text[: max_length - 1]}…"
