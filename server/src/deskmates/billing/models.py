from datetime import datetime
from typing import Literal
from uuid import UUID

from sqlalchemy import Index, String
from sqlmodel import Field, SQLModel

from deskmates.core.models import OwnedRecord
from deskmates.users.models import Tier

RewardState = Literal["pending", "credited", "over_limit"]


class Purchase(OwnedRecord, table=True):
    """A receipt that has been applied."""

    __tablename__ = "purchases"
    __table_args__ = (Index(None, "user_id"),)

    transaction_id: str = Field(unique=True)
    product_id: str


class Entitlement(SQLModel, table=True):
    """The two sources of a user's tier, of which the higher applies."""

    __tablename__ = "entitlements"

    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", primary_key=True)
    # Set by the operator; it does not expire.
    granted_tier: Tier = Field(default="free", sa_type=String)
    subscribed_tier: Tier = Field(default="free", sa_type=String)
    # The purchase time of the newest subscription receipt, kept after its expiry.
    subscribed_at: datetime | None = None
    expires_at: datetime | None = Field(default=None, index=True)


class Reward(OwnedRecord, table=True):
    """One view of a rewarded video. Its id is the one-time `custom_data` of the ad network's callback."""

    __tablename__ = "rewards"
    __table_args__ = (Index(None, "user_id", "state"),)

    state: RewardState = Field(default="pending", sa_type=String)
    transaction_id: str | None = Field(default=None, unique=True)
