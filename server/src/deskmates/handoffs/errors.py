from deskmates.tools.errors import ToolError


class HandoffTargetNotFoundError(ToolError):
    code = "handoff_target_not_found"


class HandoffTargetAmbiguousError(ToolError):
    code = "handoff_target_ambiguous"


class HandoffCycleError(ToolError):
    code = "handoff_cycle"


class HandoffTooDeepError(ToolError):
    code = "handoff_too_deep"


class HandoffLimitReachedError(ToolError):
    code = "handoff_limit_reached"


class HandoffFailedError(ToolError):
    code = "handoff_failed"


class HandoffCancelledError(ToolError):
    code = "handoff_cancelled"


class HandoffNotApprovedError(ToolError):
    code = "handoff_not_approved"
