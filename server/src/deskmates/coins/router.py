from fastapi import APIRouter

from deskmates.coins.models import CoinLedger
from deskmates.coins.schemas import CoinLedgerPublic
from deskmates.core.pagination import Page, PageQuery, RecordPage, list_records
from deskmates.core.resources import DatabaseDependency
from deskmates.users.sessions import CurrentUserId

router = APIRouter(prefix="/coins", tags=["coins"])


@router.get("/ledger", response_model=Page[CoinLedgerPublic])
async def list_ledger_entries(
    database: DatabaseDependency, user_id: CurrentUserId, page: PageQuery
) -> RecordPage[CoinLedger]:
    return await database.run_query(list_records, CoinLedger, user_id, page)
