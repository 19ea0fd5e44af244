"""Applies verified receipts to the tier and the ledger."""

from uuid import UUID

from sqlmodel import select

from deskmates.billing.catalog import COIN_PACK_SIZES, SUBSCRIPTION_TIERS
from deskmates.billing.entitlements import apply_subscription
from deskmates.billing.models import Purchase
from deskmates.billing.receipts import InvalidReceiptError, Receipt
from deskmates.coins.service import append_ledger_entry
from deskmates.core.database import DatabaseSession
from deskmates.users.models import User
from deskmates.users.service import get_user


class ReceiptExpiredError(InvalidReceiptError):
    code = "receipt_expired"


class ReceiptOwnerMismatchError(InvalidReceiptError):
    code = "receipt_owner_mismatch"


def redeem_receipt(session: DatabaseSession, user_id: UUID, receipt: Receipt) -> User:
    """Grant the receipt's product, once for each transaction id."""
    user = get_user(session, user_id)
    purchase = session.exec(select(Purchase).filter_by(transaction_id=receipt.transaction_id)).first()
    if receipt.user_id != user_id or (purchase and purchase.user_id != user_id):
        raise ReceiptOwnerMismatchError(f"transaction_id={receipt.transaction_id} belongs to another user")
    if purchase:
        return user
    if receipt.expires_at <= session.current_time:
        raise ReceiptExpiredError(f"receipt expired at {receipt.expires_at.isoformat()}")

    if tier := SUBSCRIPTION_TIERS.get(receipt.product_id):
        apply_subscription(session, receipt, tier)
    elif coin_count := COIN_PACK_SIZES.get(receipt.product_id):
        append_ledger_entry(
            session, user_id, delta=coin_count, reason="purchase", ref_id=receipt.transaction_id
        )
    else:
        raise InvalidReceiptError(f"product_id={receipt.product_id!r} is not in the catalog")
    session.add(
        Purchase(
            user_id=user_id,
            transaction_id=receipt.transaction_id,
            product_id=receipt.product_id,
            created_at=session.current_time,
        )
    )
    return user
