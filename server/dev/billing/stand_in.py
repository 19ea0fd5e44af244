"""The routes behind the app's fake `Billing` and `RewardedAds`.

A phone calls them, so unlike the control routes they also answer other devices on the network.
"""

from collections import defaultdict
from collections.abc import AsyncIterator, Sequence
from contextlib import asynccontextmanager
from uuid import UUID

from fastapi import APIRouter

from deskmates.billing.receipts import verify_receipt
from deskmates.core.resources import ResourcesDependency
from deskmates.core.schemas import InputModel
from deskmates.core.settings import Settings
from dev.billing.signers import install_callback_signer, install_receipt_signer


class PurchaseCommand(InputModel):
    product_id: str


class VideoView(InputModel):
    user_id: UUID
    custom_data: str


def _create_store_router(settings: Settings) -> APIRouter:
    signer = install_receipt_signer(settings)
    receipts_by_user_id: defaultdict[UUID, list[str]] = defaultdict(list)
    router = APIRouter(prefix="/dev/store/{user_id}", include_in_schema=False)

    @router.post("/receipts")
    async def issue_receipt(resources: ResourcesDependency, user_id: UUID, command: PurchaseCommand) -> str:
        receipt = signer.sign_receipt(user_id, command.product_id, resources.clock.get_current_time())
        receipts_by_user_id[user_id].append(receipt)
        return receipt

    @router.get("/receipts")
    async def list_unexpired_receipts(resources: ResourcesDependency, user_id: UUID) -> list[str]:
        current_time = resources.clock.get_current_time()
        return [
            receipt
            for receipt in receipts_by_user_id[user_id]
            if verify_receipt(settings, receipt).expires_at > current_time
        ]

    return router


def _create_ad_network_router(settings: Settings) -> APIRouter:
    signer = install_callback_signer(settings)
    router = APIRouter(prefix="/dev/ads", include_in_schema=False)

    @router.post("/callbacks")
    async def sign_callback(view: VideoView) -> str:
        return signer.sign_callback(view.user_id, view.custom_data)

    return router


@asynccontextmanager
async def start_billing_stand_in(settings: Settings) -> AsyncIterator[Sequence[APIRouter]]:
    routers = []
    if settings.receipt_public_key is None:
        routers.append(_create_store_router(settings))
    if not settings.reward_public_keys:
        routers.append(_create_ad_network_router(settings))
    yield routers
