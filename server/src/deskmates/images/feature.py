from functools import partial

from deskmates.core.hooks import Hook
from deskmates.core.resources import Resources
from deskmates.feature import Feature
from deskmates.images.jobs import run_image_job
from deskmates.images.router import router
from deskmates.images.service import settle_image_job
from deskmates.jobs.handlers import JobHandler
from deskmates.jobs.service import JobEnded

MAX_CONCURRENT_JOB_COUNT = 8


def create_images_feature(resources: Resources) -> Feature:
    handler = JobHandler(
        job_type="image", run=partial(run_image_job, resources), max_concurrency=MAX_CONCURRENT_JOB_COUNT
    )
    return Feature(routers=[router], job_handlers=[handler], hooks=[Hook(JobEnded, settle_image_job)])
