"""What the store screen shows."""

from uuid import UUID

from deskmates.billing.catalog import COIN_PACK_SIZES, SUBSCRIPTION_TIERS
from deskmates.billing.models import Entitlement
from deskmates.billing.rewards import get_reward_offer
from deskmates.billing.schemas import CoinPackPublic, PlanPublic, StorePublic, SubscriptionPublic
from deskmates.core.database import DatabaseSession
from deskmates.users.models import AGENT_LIMITS


def _find_subscription(session: DatabaseSession, user_id: UUID) -> SubscriptionPublic | None:
    entitlement = session.get(Entitlement, user_id)
    if entitlement is None or entitlement.expires_at is None:
        return None
    return SubscriptionPublic(tier=entitlement.subscribed_tier, expires_at=entitlement.expires_at)


def read_store(session: DatabaseSession, user_id: UUID) -> StorePublic:
    return StorePublic(
        is_billing_available=session.settings.receipt_public_key is not None,
        plans=[
            PlanPublic(product_id=product_id, tier=tier, agent_limit=AGENT_LIMITS[tier])
            for product_id, tier in SUBSCRIPTION_TIERS.items()
        ],
        coin_packs=[
            CoinPackPublic(product_id=product_id, coin_count=coin_count)
            for product_id, coin_count in COIN_PACK_SIZES.items()
        ],
        subscription=_find_subscription(session, user_id),
        reward_offer=get_reward_offer(session, user_id),
    )
