from deskmates.core.hooks import Hook
from deskmates.core.resources import Resources
from deskmates.feature import Feature
from deskmates.handoffs.delivery import deliver_outcome
from deskmates.handoffs.progress import handle_asking_turn_end, handle_closed_approval, handle_target_turn_end
from deskmates.handoffs.targets import describe_targets
from deskmates.handoffs.tools import create_handoff_tool
from deskmates.jobs.service import JobEnded
from deskmates.turns.approvals import ApprovalClosed
from deskmates.turns.lifecycle import TurnEnded


def create_handoffs_feature(resources: Resources) -> Feature:
    return Feature(
        tools=[create_handoff_tool(resources)],
        context_providers=[describe_targets],
        hooks=[
            Hook(TurnEnded, handle_asking_turn_end),
            Hook(TurnEnded, handle_target_turn_end),
            Hook(ApprovalClosed, handle_closed_approval),
            Hook(JobEnded, deliver_outcome),
        ],
    )
