from deskmates.agents.service import AgentDeleting
from deskmates.core.background import PeriodicTask
from deskmates.core.hooks import Hook
from deskmates.core.resources import Resources
from deskmates.feature import Feature
from deskmates.routines.outcomes import record_run_outcome
from deskmates.routines.router import router
from deskmates.routines.runs import start_due_runs
from deskmates.routines.service import delete_agent_routines, move_routines
from deskmates.routines.tools import ROUTINE_TOOLS
from deskmates.turns.lifecycle import TurnEnded
from deskmates.users.service import TimezoneChanged

DISPATCH_INTERVAL_SECONDS = 2


def create_routines_feature(resources: Resources) -> Feature:
    return Feature(
        routers=[router],
        tools=ROUTINE_TOOLS,
        periodic_tasks=[PeriodicTask(lambda: start_due_runs(resources), DISPATCH_INTERVAL_SECONDS)],
        hooks=[
            Hook(AgentDeleting, delete_agent_routines),
            Hook(TimezoneChanged, move_routines),
            Hook(TurnEnded, record_run_outcome),
        ],
    )
