from functools import partial

from deskmates.core.background import PeriodicTask
from deskmates.core.resources import Resources
from deskmates.feature import Feature
from deskmates.purging.accounts import ACCOUNT_PURGE_PENDING, purge_deleted_accounts
from deskmates.purging.router import router
from deskmates.purging.threads import resume_thread_purges

PURGE_INTERVAL_SECONDS = 60


def create_purging_feature(resources: Resources) -> Feature:
    database = resources.database
    return Feature(
        routers=[router],
        periodic_tasks=[
            PeriodicTask(partial(resume_thread_purges, database), PURGE_INTERVAL_SECONDS),
            PeriodicTask(
                partial(purge_deleted_accounts, database), PURGE_INTERVAL_SECONDS, ACCOUNT_PURGE_PENDING
            ),
        ],
    )
