"""Signs receipts and reward callbacks in the formats that the production server verifies."""

import base64
import hmac
import time
from datetime import datetime, timedelta
from urllib.parse import quote, unquote, urlencode
from uuid import UUID, uuid4

import jwt
from cryptography.hazmat.primitives.asymmetric import ec
from cryptography.hazmat.primitives.hashes import SHA256
from cryptography.hazmat.primitives.serialization import Encoding, PublicFormat

from deskmates.core.settings import Settings

RECEIPT_LIFETIME = timedelta(days=30)
AD_UNIT = "development-rewarded"
KEY_ID = "1"


def _derive_private_key(settings: Settings, purpose: str) -> ec.EllipticCurvePrivateKey:
    """Derive the key from the secret key, so that a signature stays valid after a restart."""
    digest = hmac.digest(settings.secret_key.get_secret_value().encode(), purpose.encode(), "sha224")
    return ec.derive_private_key(int.from_bytes(digest), ec.SECP256R1())


def _encode_public_key(private_key: ec.EllipticCurvePrivateKey) -> str:
    der_key = private_key.public_key().public_bytes(Encoding.DER, PublicFormat.SubjectPublicKeyInfo)
    return base64.b64encode(der_key).decode()


class ReceiptSigner:
    def __init__(self, private_key: ec.EllipticCurvePrivateKey) -> None:
        self._private_key = private_key

    def sign_receipt(
        self, user_id: UUID, product_id: str, purchased_at: datetime, **overrides: object
    ) -> str:
        claims = {
            "aud": "deskmates",
            "sub": str(user_id),
            "product_id": product_id,
            "jti": uuid4().hex,
            "iat": purchased_at,
            "exp": purchased_at + RECEIPT_LIFETIME,
        }
        return jwt.encode(claims | overrides, jwt.Key.load(self._private_key, "ES256"))


class CallbackSigner:
    def __init__(self, private_key: ec.EllipticCurvePrivateKey) -> None:
        self._private_key = private_key

    def sign_query(self, query: str) -> str:
        signature = self._private_key.sign(unquote(query).encode(), ec.ECDSA(SHA256()))
        encoded_signature = base64.urlsafe_b64encode(signature).decode().rstrip("=")
        return f"{query}&signature={encoded_signature}&key_id={KEY_ID}"

    def sign_callback(self, user_id: UUID, custom_data: str, /, **overrides: str) -> str:
        """Return the query of a callback for one watched video."""
        parameters = {
            "ad_network": "development",
            "ad_unit": AD_UNIT,
            "custom_data": custom_data,
            "reward_amount": "1",
            "reward_item": "Reward",
            "timestamp": str(time.time_ns() // 1_000_000),
            "transaction_id": uuid4().hex,
            "user_id": str(user_id),
        }
        return self.sign_query(urlencode(parameters | overrides, quote_via=quote, safe="+"))


def install_receipt_signer(settings: Settings) -> ReceiptSigner:
    """Create a signer and put its public key in `settings`."""
    private_key = _derive_private_key(settings, "receipts")
    settings.receipt_public_key = _encode_public_key(private_key)
    return ReceiptSigner(private_key)


def install_callback_signer(settings: Settings) -> CallbackSigner:
    """Create a signer and put its public key and ad unit in `settings`."""
    private_key = _derive_private_key(settings, "reward-callbacks")
    settings.reward_public_keys = [f"{KEY_ID}:{_encode_public_key(private_key)}"]
    settings.reward_ad_units = [AD_UNIT]
    return CallbackSigner(private_key)
