from uuid import UUID

from fastapi import APIRouter, Request
from limits import RateLimitItemPerHour

from deskmates.billing import rewards
from deskmates.billing.models import Reward
from deskmates.billing.purchases import redeem_receipt
from deskmates.billing.receipts import verify_receipt
from deskmates.billing.reward_callbacks import verify_callback
from deskmates.billing.schemas import ReceiptSubmission, RewardPublic, StorePublic
from deskmates.billing.store import read_store
from deskmates.core.resources import DatabaseDependency, ResourcesDependency
from deskmates.users.models import User
from deskmates.users.records import get_record
from deskmates.users.schemas import UserPublic
from deskmates.users.sessions import CurrentUserId

VIDEOS_PER_USER = RateLimitItemPerHour(60, namespace="rewarded_videos")

router = APIRouter(tags=["billing"])


@router.get("/store")
async def get_store(database: DatabaseDependency, user_id: CurrentUserId) -> StorePublic:
    return await database.run_query(read_store, user_id)


@router.post("/purchases", response_model=UserPublic)
async def submit_receipt(
    resources: ResourcesDependency, user_id: CurrentUserId, submission: ReceiptSubmission
) -> User:
    """Verify and apply a receipt. Sending it again changes nothing."""
    receipt = verify_receipt(resources.settings, submission.receipt)
    return await resources.database.run_transaction(redeem_receipt, user_id, receipt)


@router.post("/purchases/callback", status_code=204)
async def receive_purchase_callback(resources: ResourcesDependency, submission: ReceiptSubmission) -> None:
    """Apply a receipt sent by its issuer, so that a subscription renews while the app is closed."""
    receipt = verify_receipt(resources.settings, submission.receipt)
    await resources.database.run_transaction(redeem_receipt, receipt.user_id, receipt)


@router.post("/rewards", response_model=RewardPublic, status_code=201)
async def create_reward(resources: ResourcesDependency, user_id: CurrentUserId) -> Reward:
    await resources.rate_limiter.enforce_limit(VIDEOS_PER_USER, str(user_id))
    return await resources.database.run_transaction(rewards.create_reward, user_id)


@router.get("/rewards/callback")
async def receive_reward_callback(resources: ResourcesDependency, request: Request) -> None:
    """The ad network retries until it gets 200, so duplicates and over-limit rewards get 200 too."""
    callback = verify_callback(resources.settings, request.scope["query_string"])
    await resources.database.run_transaction(rewards.credit_reward, callback)


@router.get("/rewards/{reward_id}", response_model=RewardPublic)
async def get_reward(database: DatabaseDependency, user_id: CurrentUserId, reward_id: UUID) -> Reward:
    return await database.run_query(get_record, Reward, user_id, reward_id)
