from functools import partial

from deskmates.attachments.service import AttachmentCreated
from deskmates.core.background import PeriodicTask
from deskmates.core.hooks import Hook
from deskmates.core.resources import Resources
from deskmates.documents.extractor import TextExtractor
from deskmates.feature import Feature
from deskmates.search.files import EXTRACTION_INTERVAL_SECONDS, extract_due_files, queue_file
from deskmates.search.indexing import INDEXING_INTERVAL_SECONDS, update_lagging_indexes
from deskmates.search.router import router
from deskmates.search.tools import create_search_tool


def create_search_feature(resources: Resources, extractor: TextExtractor) -> Feature:
    database = resources.database
    return Feature(
        routers=[router],
        tools=[create_search_tool(database)],
        hooks=[Hook(AttachmentCreated, queue_file)],
        periodic_tasks=[
            PeriodicTask(partial(extract_due_files, database, extractor), EXTRACTION_INTERVAL_SECONDS),
            PeriodicTask(partial(update_lagging_indexes, database), INDEXING_INTERVAL_SECONDS),
        ],
    )
