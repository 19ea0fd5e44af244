from deskmates.core.background import PeriodicTask
from deskmates.core.hooks import Hook
from deskmates.core.resources import Resources
from deskmates.feature import Feature
from deskmates.jobs.service import JobEnded
from deskmates.notifications.service import NOTIFICATION_QUEUED
from deskmates.push.dispatcher import PushDispatcher
from deskmates.push.hooks import notify_job_end, notify_turn_end
from deskmates.push.router import router
from deskmates.turns.lifecycle import TurnEnded

SEND_INTERVAL_SECONDS = 1
RECEIPT_INTERVAL_SECONDS = 60


def create_push_feature(resources: Resources) -> Feature:
    dispatcher = PushDispatcher(resources)
    return Feature(
        routers=[router],
        periodic_tasks=[
            PeriodicTask(dispatcher.send_due_notifications, SEND_INTERVAL_SECONDS, NOTIFICATION_QUEUED),
            PeriodicTask(dispatcher.read_due_receipts, RECEIPT_INTERVAL_SECONDS),
        ],
        hooks=[Hook(TurnEnded, notify_turn_end), Hook(JobEnded, notify_job_end)],
    )
