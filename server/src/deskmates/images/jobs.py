"""Runs an image job. Any exception fails the job, and `settle_image_job` then refunds it."""

import re

from deskmates.attachments.formats import IMAGE_MIMES
from deskmates.attachments.service import PreparedFile, create_attachment, prepare_file
from deskmates.core.database import DatabaseSession
from deskmates.core.errors import DeskmatesError
from deskmates.core.resources import Resources
from deskmates.images.client import generate_image
from deskmates.images.errors import ImageProviderError
from deskmates.images.schemas import ImageJobInput
from deskmates.jobs.models import Job
from deskmates.jobs.service import complete_job
from deskmates.users.attempts import Attempt

MAX_FILE_STEM_LENGTH = 60


async def _prepare_image(resources: Resources, content: bytes, prompt: str) -> PreparedFile:
    file_stem = " ".join(re.findall(r"\w+", prompt))[:MAX_FILE_STEM_LENGTH] or "image"
    try:
        prepared_file = await prepare_file(resources, content, file_stem)
    except DeskmatesError as error:
        raise ImageProviderError(f"The image API returned an unusable file: code={error.code}") from None
    if prepared_file.properties.mime not in IMAGE_MIMES:
        raise ImageProviderError(f"The image API returned mime={prepared_file.properties.mime}")
    return prepared_file


def _store_result(session: DatabaseSession, job: Job, prepared_file: PreparedFile) -> None:
    attachment = create_attachment(session, job.user_id, prepared_file)
    complete_job(session, job, {"attachmentId": str(attachment.id)})


async def run_image_job(resources: Resources, attempt: Attempt[Job]) -> None:
    job_input = ImageJobInput.model_validate(attempt.record.input)
    full_prompt = f"{job_input.prompt}\n\n{job_input.instructions}".strip()
    content = await generate_image(resources, attempt.record.user_id, full_prompt, job_input.aspect_ratio)
    await attempt.run_transaction(_store_result, await _prepare_image(resources, content, job_input.prompt))
