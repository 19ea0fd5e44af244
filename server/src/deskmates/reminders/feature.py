from deskmates.feature import Feature
from deskmates.reminders.router import router
from deskmates.reminders.tools import REMINDER_TOOLS


def create_reminders_feature() -> Feature:
    return Feature(routers=[router], tools=REMINDER_TOOLS)
