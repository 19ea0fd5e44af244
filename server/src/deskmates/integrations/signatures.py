"""Verification of webhook signatures."""

import hmac

from deskmates.core.hashing import is_secret_equal


def is_signature_valid(signature: str | None, secret: str, message: bytes, prefix: str = "sha256=") -> bool:
    """Check a hexadecimal HMAC-SHA256 that follows `prefix`."""
    return is_secret_equal(signature, prefix + hmac.digest(secret.encode(), message, "sha256").hex())
