"""Coins for rewarded videos."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlmodel import col, delete, func, select

from deskmates.billing.models import Reward
from deskmates.billing.reward_callbacks import (
    InvalidCallbackError,
    RewardCallback,
    are_rewards_available,
    check_rewards_available,
)
from deskmates.billing.schemas import RewardOffer
from deskmates.coins.models import CoinLedger
from deskmates.coins.service import append_ledger_entry
from deskmates.core.database import DatabaseSession
from deskmates.core.errors import InvalidStateError
from deskmates.users.records import get_record
from deskmates.users.service import get_user

REWARD_COIN_COUNT = 3
DAILY_REWARD_LIMIT = 5
PENDING_REWARD_RETENTION = timedelta(days=1)


class RewardLimitReachedError(InvalidStateError):
    code = "reward_limit_reached"


def _get_utc_day_start(session: DatabaseSession) -> datetime:
    return session.current_time.replace(hour=0, minute=0, second=0, microsecond=0)


def _count_remaining_rewards(session: DatabaseSession, user_id: UUID) -> int:
    statement = select(func.count()).where(
        CoinLedger.user_id == user_id,
        CoinLedger.reason == "reward",
        CoinLedger.created_at >= _get_utc_day_start(session),
    )
    return max(DAILY_REWARD_LIMIT - session.exec(statement).one(), 0)


def get_reward_offer(session: DatabaseSession, user_id: UUID) -> RewardOffer:
    return RewardOffer(
        is_available=are_rewards_available(session.settings),
        coin_count=REWARD_COIN_COUNT,
        daily_limit=DAILY_REWARD_LIMIT,
        remaining_count=_count_remaining_rewards(session, user_id),
        resets_at=_get_utc_day_start(session) + timedelta(days=1),
    )


def create_reward(session: DatabaseSession, user_id: UUID) -> Reward:
    """Register a video that is about to play, and delete the user's abandoned ones. Nothing is credited."""
    check_rewards_available(session.settings)
    get_user(session, user_id)
    if _count_remaining_rewards(session, user_id) == 0:
        raise RewardLimitReachedError(f"daily_limit={DAILY_REWARD_LIMIT} is reached for this UTC day")
    is_stale = col(Reward.created_at) < session.current_time - PENDING_REWARD_RETENTION
    session.exec(delete(Reward).filter_by(user_id=user_id, state="pending").where(is_stale))
    reward = Reward(user_id=user_id, created_at=session.current_time)
    session.add(reward)
    return reward


def credit_reward(session: DatabaseSession, callback: RewardCallback) -> None:
    """Credit a verified callback, once for each reward and each transaction id, up to the daily limit."""
    user_id = session.exec(select(Reward.user_id).where(Reward.id == callback.reward_id)).first()
    if user_id is None or callback.user_id not in (None, user_id):
        raise InvalidCallbackError("custom_data was not issued by this server for user_id")
    reward = get_record(session, Reward, user_id, callback.reward_id)
    duplicate = session.exec(select(Reward).filter_by(transaction_id=callback.transaction_id)).first()
    if reward.state != "pending" or duplicate:
        return

    reward.transaction_id = callback.transaction_id
    if _count_remaining_rewards(session, user_id) == 0:
        reward.state = "over_limit"
        return
    reward.state = "credited"
    append_ledger_entry(
        session, user_id, delta=REWARD_COIN_COUNT, reason="reward", ref_id=callback.transaction_id
    )
