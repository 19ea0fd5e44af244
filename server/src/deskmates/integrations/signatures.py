"""Constant-time checks of webhook secrets."""

import hmac


def is_secret_equal(received: str | None, expected: str) -> bool:
    return hmac.compare_digest((received or "").encode(), expected.encode())


def is_signature_valid(signature: str | None, secret: str, message: bytes, prefix: str = "sha256=") -> bool:
    """Check a hexadecimal HMAC-SHA256 that follows `prefix`."""
    return is_secret_equal(signature, prefix + hmac.digest(secret.encode(), message, "sha256").hex())
