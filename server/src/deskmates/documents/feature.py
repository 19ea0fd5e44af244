from functools import partial

from deskmates.attachments.router import router as attachments_router
from deskmates.attachments.stored_files import CLEANUP_INTERVAL_SECONDS, FILES_RELEASED, delete_released_files
from deskmates.core.background import PeriodicTask
from deskmates.core.hooks import Hook
from deskmates.core.resources import Resources
from deskmates.documents.extractor import TextExtractor
from deskmates.documents.jobs import discard_job_input, handle_document_job
from deskmates.documents.limits import WRITING_LIMITS
from deskmates.documents.model_input import describe_attachments, link_message_attachments, load_images
from deskmates.documents.read_tools import create_read_tools
from deskmates.documents.router import create_text_router, router
from deskmates.documents.write_tools import create_write_tools
from deskmates.feature import Feature
from deskmates.jobs.handlers import JobHandler
from deskmates.jobs.service import JobEnded
from deskmates.turns.service import UserMessageStored


def create_documents_feature(resources: Resources, extractor: TextExtractor) -> Feature:
    return Feature(
        routers=[attachments_router, router, create_text_router(extractor)],
        tools=[*create_read_tools(resources, extractor), *create_write_tools(resources)],
        image_loaders=[partial(load_images, resources)],
        attachment_describers=[partial(describe_attachments, resources, extractor)],
        job_handlers=[
            JobHandler(
                job_type="doc",
                run=partial(handle_document_job, resources),
                max_concurrency=WRITING_LIMITS.max_concurrency,
            )
        ],
        hooks=[Hook(UserMessageStored, link_message_attachments), Hook(JobEnded, discard_job_input)],
        periodic_tasks=[
            PeriodicTask(partial(delete_released_files, resources), CLEANUP_INTERVAL_SECONDS, FILES_RELEASED)
        ],
        lifespans=[extractor.manage_lifespan],
    )
