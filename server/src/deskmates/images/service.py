"""The two transactions of an image job: the debit at its start and the settlement at its end."""

from uuid import UUID

from deskmates.agents.models import Agent
from deskmates.agents.service import get_active_agent
from deskmates.coins.service import append_ledger_entry
from deskmates.core.database import DatabaseSession
from deskmates.core.errors import InvalidInputError
from deskmates.core.localization import LocalizedText
from deskmates.core.settings import Settings
from deskmates.images.client import get_api_key
from deskmates.images.errors import PriceChangedError
from deskmates.images.prices import get_region_price, get_user_price
from deskmates.images.schemas import ImageCard, ImageCreate, ImageJobInput, PriceQuote
from deskmates.jobs.models import Job, JobState
from deskmates.jobs.service import JobEnded, enqueue_job
from deskmates.messages.service import append_message
from deskmates.users.edits import find_created_record
from deskmates.users.records import get_record
from deskmates.users.service import get_user

MAX_TITLE_LENGTH = 120

OUTCOME_TEXTS: dict[JobState, LocalizedText] = {
    "succeeded": LocalizedText(en="Your image is ready.", es="Tu imagen está lista.", zh="图片已生成。"),
    "failed": LocalizedText(
        en="I couldn’t make this image.", es="No pude crear esta imagen.", zh="这张图片未能生成。"
    ),
    "cancelled": LocalizedText(en="Image cancelled.", es="Imagen cancelada.", zh="已取消生成图片。"),
}


def check_images_available(settings: Settings) -> None:
    """Raise `ImagesUnavailableError` unless an image API key is set."""
    get_api_key(settings)


def get_price_quote(session: DatabaseSession, user_id: UUID, region: str | None) -> PriceQuote:
    region = region or get_user(session, user_id).region
    return PriceQuote(
        region=region,
        coins_per_image=get_region_price(session, region),
        is_available=session.settings.image_api_key is not None,
    )


def start_image_job(
    session: DatabaseSession, user_id: UUID, request: ImageCreate, *, is_handoff: bool = False
) -> Job:
    """Debit the price, post the prompt and queue the job, once for each `request.id`."""
    if existing_job := find_created_record(session, Job, user_id, request.id):
        return existing_job
    agent = get_active_agent(session, user_id, request.agent_id)
    if agent.kind != "image":
        raise InvalidInputError(f"agent_id={agent.id} has kind={agent.kind}; expected kind=image")
    check_images_available(session.settings)
    price = get_user_price(session, user_id)
    if price != request.expected_price:
        raise PriceChangedError(f"expected_price={request.expected_price} differs from the price of {price}")

    append_ledger_entry(session, user_id, delta=-price, reason="image", ref_id=str(request.id))
    append_message(session, agent, "handoff" if is_handoff else "user", request.prompt, status="sent")
    job_input = ImageJobInput(
        prompt=request.prompt,
        instructions=agent.instructions,
        aspect_ratio=request.aspect_ratio,
        price=price,
    )
    return enqueue_job(
        session,
        user_id,
        "image",
        agent_id=agent.id,
        title=request.prompt[:MAX_TITLE_LENGTH],
        job_input=job_input,
        job_id=request.id,
    )


def build_image_card(job: Job) -> ImageCard:
    job_input = ImageJobInput.model_validate(job.input)
    return ImageCard(
        job_id=job.id,
        state=job.state,
        prompt=job_input.prompt,
        aspect_ratio=job_input.aspect_ratio,
        price=job_input.price,
        attachment_id=job.result["attachmentId"] if job.result else None,
        error_code=job.error_code,
    )


def settle_image_job(session: DatabaseSession, change: JobEnded) -> None:
    """Refund the debited price unless the job succeeded, and post the outcome to the agent's thread."""
    job = change.job
    if job.type != "image":
        return
    card = build_image_card(job)
    if job.state != "succeeded":
        append_ledger_entry(session, job.user_id, delta=card.price, reason="refund", ref_id=str(job.id))
    if job.agent_id is None:
        return

    agent = get_record(session, Agent, job.user_id, job.agent_id)
    text = OUTCOME_TEXTS[job.state].format(get_user(session, job.user_id).language)
    append_message(session, agent, "agent", text, cards=[card])
