from datetime import datetime
from uuid import UUID

from deskmates.coins.models import LedgerReason
from deskmates.core.schemas import RowPublic


class CoinLedgerPublic(RowPublic):
    id: UUID
    delta: int
    reason: LedgerReason
    ref_id: str
    created_at: datetime
