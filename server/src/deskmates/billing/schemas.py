from datetime import datetime
from uuid import UUID

from pydantic import Field

from deskmates.billing.models import RewardState
from deskmates.core.schemas import ApiModel, InputModel
from deskmates.users.models import Tier

MAX_RECEIPT_LENGTH = 8_192


class ReceiptSubmission(InputModel):
    receipt: str = Field(min_length=1, max_length=MAX_RECEIPT_LENGTH, description="A JWT signed with ES256.")


class PlanPublic(ApiModel):
    product_id: str
    tier: Tier
    agent_limit: int


class CoinPackPublic(ApiModel):
    product_id: str
    coin_count: int


class SubscriptionPublic(ApiModel):
    tier: Tier
    expires_at: datetime


class RewardOffer(ApiModel):
    is_available: bool
    coin_count: int
    daily_limit: int
    remaining_count: int = Field(description="The rewards left in this UTC day.")
    resets_at: datetime


class StorePublic(ApiModel):
    is_billing_available: bool = Field(description="False while the server has no key to verify receipts.")
    plans: list[PlanPublic]
    coin_packs: list[CoinPackPublic]
    subscription: SubscriptionPublic | None
    reward_offer: RewardOffer


class RewardPublic(ApiModel):
    id: UUID = Field(description="Pass this to the ad network as `custom_data`.")
    state: RewardState
