"""Derives a user's tier from their subscription and the operator's grant."""

from collections.abc import Sequence
from uuid import UUID

from sqlmodel import col, select

from deskmates.agents.service import set_user_tier
from deskmates.billing.models import Entitlement
from deskmates.billing.receipts import Receipt
from deskmates.core.database import Database, DatabaseSession
from deskmates.users.models import AGENT_LIMITS, Tier
from deskmates.users.service import get_user


def _lock_entitlement(session: DatabaseSession, user_id: UUID) -> Entitlement:
    user = get_user(session, user_id)
    entitlement = session.get(Entitlement, user_id) or Entitlement(user_id=user_id, granted_tier=user.tier)
    session.add(entitlement)
    return entitlement


def _update_user_tier(session: DatabaseSession, entitlement: Entitlement) -> None:
    tiers: list[Tier] = [entitlement.granted_tier, entitlement.subscribed_tier]
    set_user_tier(session, entitlement.user_id, max(tiers, key=lambda tier: AGENT_LIMITS[tier]))


def _end_subscription(entitlement: Entitlement) -> None:
    entitlement.subscribed_tier = "free"
    entitlement.expires_at = None


def apply_subscription(session: DatabaseSession, receipt: Receipt, tier: Tier) -> None:
    """Start, renew or change the subscription. The newest purchase applies, in any order of delivery."""
    entitlement = _lock_entitlement(session, receipt.user_id)
    if entitlement.subscribed_at is None or receipt.purchased_at >= entitlement.subscribed_at:
        entitlement.subscribed_tier = tier
        entitlement.subscribed_at = receipt.purchased_at
        entitlement.expires_at = receipt.expires_at
        _update_user_tier(session, entitlement)


def grant_tier(session: DatabaseSession, user_id: UUID, tier: Tier) -> None:
    """Set the user's tier for the operator. This ends the current period of a higher subscription."""
    entitlement = _lock_entitlement(session, user_id)
    entitlement.granted_tier = tier
    if AGENT_LIMITS[entitlement.subscribed_tier] > AGENT_LIMITS[tier]:
        _end_subscription(entitlement)
    _update_user_tier(session, entitlement)


def _list_expired_user_ids(session: DatabaseSession) -> Sequence[UUID]:
    statement = select(Entitlement.user_id).where(col(Entitlement.expires_at) <= session.current_time)
    return session.exec(statement).all()


def _expire_unless_renewed(session: DatabaseSession, user_id: UUID) -> None:
    entitlement = _lock_entitlement(session, user_id)
    if entitlement.expires_at is not None and entitlement.expires_at <= session.current_time:
        _end_subscription(entitlement)
        _update_user_tier(session, entitlement)


async def expire_subscriptions(database: Database) -> None:
    for user_id in await database.run_query(_list_expired_user_ids):
        await database.run_transaction(_expire_unless_renewed, user_id)
