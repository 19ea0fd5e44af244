from fastapi import APIRouter

from deskmates.core.resources import DatabaseDependency
from deskmates.images import service
from deskmates.images.schemas import ImageCreate, PriceQuote, PriceRegion
from deskmates.jobs.models import Job
from deskmates.jobs.schemas import JobPublic
from deskmates.users.sessions import CurrentUserId

router = APIRouter(tags=["images"])


@router.get("/price")
async def get_image_price(
    database: DatabaseDependency, user_id: CurrentUserId, region: PriceRegion | None = None
) -> PriceQuote:
    """Return the price in `region`, by default the account's. A debit always uses the account's region."""
    return await database.run_query(service.get_price_quote, user_id, region)


@router.post("/images", response_model=JobPublic, status_code=201)
async def create_image(database: DatabaseDependency, user_id: CurrentUserId, request: ImageCreate) -> Job:
    return await database.run_transaction(service.start_image_job, user_id, request)
