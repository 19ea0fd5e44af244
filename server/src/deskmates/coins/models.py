from typing import Literal

from sqlalchemy import Index, String, UniqueConstraint
from sqlmodel import Field

from deskmates.core.models import OwnedRecord

LedgerReason = Literal["signup", "reward", "purchase", "image", "refund"]


class CoinLedger(OwnedRecord, table=True):
    __tablename__ = "coin_ledger"
    __table_args__ = (
        UniqueConstraint("user_id", "reason", "ref_id"),
        Index(None, "user_id", "created_at", "id"),
    )

    delta: int
    reason: LedgerReason = Field(sa_type=String)
    ref_id: str
