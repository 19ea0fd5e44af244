"""Hashing and comparison of secrets."""

import hashlib
import hmac


def hash_text(text: str) -> str:
    """Return the SHA-256 digest in hexadecimal. A client's `text` can hold an unpaired surrogate."""
    return hashlib.sha256(text.encode(errors="replace")).hexdigest()


def is_secret_equal(received: str | None, expected: str) -> bool:
    """Compare in constant time."""
    return hmac.compare_digest((received or "").encode(), expected.encode())
