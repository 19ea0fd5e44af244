from functools import partial

from deskmates.billing.entitlements import expire_subscriptions
from deskmates.billing.router import router
from deskmates.core.background import PeriodicTask
from deskmates.core.resources import Resources
from deskmates.feature import Feature

EXPIRY_INTERVAL_SECONDS = 60


def create_billing_feature(resources: Resources) -> Feature:
    expiry_task = PeriodicTask(partial(expire_subscriptions, resources.database), EXPIRY_INTERVAL_SECONDS)
    return Feature(routers=[router], periodic_tasks=[expiry_task])
