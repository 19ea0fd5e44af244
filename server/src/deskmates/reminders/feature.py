from deskmates.core.background import PeriodicTask
from deskmates.core.hooks import Hook
from deskmates.core.resources import Resources
from deskmates.feature import Feature
from deskmates.reminders.dispatch import fire_due_reminders
from deskmates.reminders.router import router
from deskmates.reminders.service import move_repeating_reminders
from deskmates.reminders.tools import REMINDER_TOOLS
from deskmates.users.service import TimezoneChanged

DISPATCH_INTERVAL_SECONDS = 0.5


def create_reminders_feature(resources: Resources) -> Feature:
    return Feature(
        routers=[router],
        tools=REMINDER_TOOLS,
        periodic_tasks=[
            PeriodicTask(lambda: fire_due_reminders(resources.database), DISPATCH_INTERVAL_SECONDS)
        ],
        hooks=[Hook(TimezoneChanged, move_repeating_reminders)],
    )
