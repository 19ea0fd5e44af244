"""Public keys given in settings, as base64 of their DER `SubjectPublicKeyInfo`."""

import base64
from typing import Annotated

from cryptography.hazmat.primitives.asymmetric.ec import SECP256R1, EllipticCurvePublicKey
from cryptography.hazmat.primitives.serialization import load_der_public_key
from pydantic import AfterValidator


def load_public_key(encoded_key: str) -> EllipticCurvePublicKey:
    key = load_der_public_key(base64.b64decode(encoded_key, validate=True))
    if not isinstance(key, EllipticCurvePublicKey):
        raise ValueError(f"expected an elliptic-curve public key, got {type(key).__name__}")
    return key


def load_key_set(entries: list[str]) -> dict[str, EllipticCurvePublicKey]:
    """Index `entries` of the form `key_id:base64` by key id."""
    keys_by_id = {}
    for entry in entries:
        key_id, separator, encoded_key = entry.partition(":")
        if not separator:
            raise ValueError("each entry must have the form key_id:base64")
        keys_by_id[key_id] = load_public_key(encoded_key)
    return keys_by_id


def _validate_p256_key(encoded_key: str) -> str:
    curve = load_public_key(encoded_key).curve
    if not isinstance(curve, SECP256R1):
        raise ValueError(f"expected a key on the curve P-256, got {curve.name}")
    return encoded_key


def validate_key_set(entries: list[str]) -> list[str]:
    load_key_set(entries)
    return entries


P256PublicKey = Annotated[str, AfterValidator(_validate_p256_key)]
