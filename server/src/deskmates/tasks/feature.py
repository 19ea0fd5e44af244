from deskmates.feature import Feature
from deskmates.tasks.router import router
from deskmates.tasks.tools import TASK_TOOLS


def create_tasks_feature() -> Feature:
    return Feature(routers=[router], tools=TASK_TOOLS)
