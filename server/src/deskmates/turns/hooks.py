"""The part that turns and approvals take in changes of other packages."""

from typing import Any

from deskmates.agents.service import AgentDeleting
from deskmates.core.hooks import Hook
from deskmates.jobs.service import JobEnded
from deskmates.messages.service import ThreadClearing
from deskmates.turns.approvals import delete_agent_approvals, expire_job_approvals
from deskmates.turns.lifecycle import cancel_agent_turns

TURN_HOOKS: list[Hook[Any]] = [
    Hook(AgentDeleting, cancel_agent_turns),
    Hook(AgentDeleting, delete_agent_approvals),
    Hook(ThreadClearing, cancel_agent_turns),
    Hook(ThreadClearing, delete_agent_approvals),
    Hook(JobEnded, expire_job_approvals),
]
