"""Verification of the signed query with which an ad network reports a watched video."""

import base64
import re
from urllib.parse import unquote_to_bytes
from uuid import UUID

from cryptography.exceptions import InvalidSignature
from cryptography.hazmat.primitives.asymmetric.ec import ECDSA
from cryptography.hazmat.primitives.hashes import SHA256
from pydantic import BaseModel, Field, ValidationError

from deskmates.billing.receipts import TransactionId
from deskmates.core.errors import DeskmatesError, InvalidInputError, format_validation_errors
from deskmates.core.public_keys import load_key_set
from deskmates.core.settings import Settings

_SIGNED_QUERY_PATTERN = re.compile(
    rb"(?P<content>.+)&signature=(?P<signature>[\w-]+)={0,2}&key_id=(?P<key_id>[\w-]+)"
)


class RewardsUnavailableError(DeskmatesError):
    code = "rewards_unavailable"
    status_code = 503


class InvalidCallbackError(InvalidInputError):
    code = "invalid_callback"


class RewardCallback(BaseModel):
    ad_unit: str
    reward_id: UUID = Field(alias="custom_data")
    transaction_id: TransactionId
    user_id: UUID | None = None


def are_rewards_available(settings: Settings) -> bool:
    return bool(settings.reward_public_keys and settings.reward_ad_units)


def check_rewards_available(settings: Settings) -> None:
    if not are_rewards_available(settings):
        raise RewardsUnavailableError("DESKMATES_REWARD_PUBLIC_KEYS or DESKMATES_REWARD_AD_UNITS is not set")


def _extract_signed_content(settings: Settings, raw_query: bytes) -> str:
    match = _SIGNED_QUERY_PATTERN.fullmatch(unquote_to_bytes(raw_query))
    if match is None:
        raise InvalidCallbackError("The query must end with signature and key_id")
    key = load_key_set(settings.reward_public_keys).get(match["key_id"].decode())
    if key is None:
        raise InvalidCallbackError("key_id is not in DESKMATES_REWARD_PUBLIC_KEYS")
    padding = b"=" * (-len(match["signature"]) % 4)
    try:
        key.verify(base64.urlsafe_b64decode(match["signature"] + padding), match["content"], ECDSA(SHA256()))
        return match["content"].decode()
    except (InvalidSignature, ValueError):
        raise InvalidCallbackError("signature does not match the query") from None


def verify_callback(settings: Settings, raw_query: bytes) -> RewardCallback:
    check_rewards_available(settings)
    # The signature covers the decoded query. Splitting the raw one would let a sender move parameter
    # boundaries by re-encoding `&`, without invalidating the signature.
    pairs = [pair.partition("=") for pair in _extract_signed_content(settings, raw_query).split("&")]
    parameters = {name: value for name, _, value in pairs}
    if len(parameters) != len(pairs):
        raise InvalidCallbackError("The query repeats a parameter")
    try:
        callback = RewardCallback.model_validate(parameters)
    except ValidationError as error:
        raise InvalidCallbackError(format_validation_errors(error.errors())) from None
    if callback.ad_unit not in settings.reward_ad_units:
        raise InvalidCallbackError("ad_unit is not in DESKMATES_REWARD_AD_UNITS")
    return callback
