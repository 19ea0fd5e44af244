from deskmates.core.hooks import Hook
from deskmates.feature import Feature
from deskmates.history.recording import record_job_approval, record_tool_call
from deskmates.history.router import router
from deskmates.history.snapshots import observe_records
from deskmates.turns.decisions import JobApprovalGranted
from deskmates.turns.tool_calls import DatabaseToolStarting
from deskmates.turns.transcript import ToolCallEnded


def create_history_feature() -> Feature:
    return Feature(
        routers=[router],
        hooks=[
            Hook(DatabaseToolStarting, observe_records),
            Hook(ToolCallEnded, record_tool_call),
            Hook(JobApprovalGranted, record_job_approval),
        ],
    )
