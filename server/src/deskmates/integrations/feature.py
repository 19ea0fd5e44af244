from functools import partial

from deskmates.core.background import PeriodicTask
from deskmates.core.resources import Resources
from deskmates.feature import Feature
from deskmates.integrations import webhooks
from deskmates.integrations.oauth import delete_expired_attempts
from deskmates.integrations.revocations import REVOCATION_QUEUED, process_revocations
from deskmates.integrations.router import router
from deskmates.integrations.tools import create_integration_tools

REVOCATION_INTERVAL_SECONDS = 60
CLEANUP_INTERVAL_SECONDS = 3_600


def create_integrations_feature(resources: Resources) -> Feature:
    async def delete_expired_rows() -> None:
        await resources.database.run_transaction(delete_expired_attempts)
        await resources.database.run_transaction(webhooks.delete_expired_events)

    return Feature(
        routers=[router, webhooks.router],
        tools=create_integration_tools(resources),
        periodic_tasks=[
            PeriodicTask(
                partial(process_revocations, resources), REVOCATION_INTERVAL_SECONDS, REVOCATION_QUEUED
            ),
            PeriodicTask(delete_expired_rows, CLEANUP_INTERVAL_SECONDS),
        ],
    )
