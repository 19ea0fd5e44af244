from functools import partial

from deskmates.attachments.router import router as attachments_router
from deskmates.attachments.service import link_source_message
from deskmates.attachments.stored_files import CLEANUP_INTERVAL_SECONDS, FILES_RELEASED, delete_released_files
from deskmates.core.background import PeriodicTask
from deskmates.core.database import DatabaseSession
from deskmates.core.hooks import Hook
from deskmates.core.resources import Resources
from deskmates.feature import Feature
from deskmates.turns.service import UserMessageStored


def _link_message_attachments(session: DatabaseSession, change: UserMessageStored) -> None:
    link_source_message(session, change.message.user_id, change.message.attachments, change.message.id)


def create_documents_feature(resources: Resources) -> Feature:
    return Feature(
        routers=[attachments_router],
        hooks=[Hook(UserMessageStored, _link_message_attachments)],
        periodic_tasks=[
            PeriodicTask(partial(delete_released_files, resources), CLEANUP_INTERVAL_SECONDS, FILES_RELEASED)
        ],
    )
