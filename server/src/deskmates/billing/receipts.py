"""Verification of a receipt's signature and claims."""

from typing import Annotated
from uuid import UUID

import jwt
from pydantic import BaseModel, Field, ValidationError

from deskmates.core.errors import DeskmatesError, InvalidInputError, format_validation_errors
from deskmates.core.public_keys import load_public_key
from deskmates.core.schemas import Instant
from deskmates.core.settings import Settings

RECEIPT_ALGORITHM = "ES256"
RECEIPT_AUDIENCE = "deskmates"

TransactionId = Annotated[str, Field(pattern=r"^[!-~]{1,200}$")]


class BillingUnavailableError(DeskmatesError):
    code = "billing_unavailable"
    status_code = 503


class InvalidReceiptError(InvalidInputError):
    code = "invalid_receipt"


class Receipt(BaseModel):
    user_id: UUID = Field(alias="sub")
    product_id: str
    transaction_id: TransactionId = Field(alias="jti")
    purchased_at: Instant = Field(alias="iat")
    # The end of a subscription's paid period, or the deadline for delivering a coin pack.
    expires_at: Instant = Field(alias="exp")


def verify_receipt(settings: Settings, token: str) -> Receipt:
    """Return the claims of a correctly signed `token`. The caller checks its owner and expiry."""
    if settings.receipt_public_key is None:
        raise BillingUnavailableError("DESKMATES_RECEIPT_PUBLIC_KEY is not set")
    try:
        claims = jwt.decode(
            token,
            jwt.Key.load(load_public_key(settings.receipt_public_key), RECEIPT_ALGORITHM),
            algorithms=[RECEIPT_ALGORITHM],
            audience=RECEIPT_AUDIENCE,
            # An applied receipt is acknowledged again even after its expiry.
            options={"verify_exp": False, "verify_iat": False},
        )
        return Receipt.model_validate(claims)
    except jwt.InvalidTokenError as error:
        raise InvalidReceiptError(f"receipt failed verification: {type(error).__name__}") from None
    except ValidationError as error:
        raise InvalidReceiptError(format_validation_errors(error.errors())) from None
