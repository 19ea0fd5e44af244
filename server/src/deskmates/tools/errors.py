from collections.abc import Sequence

from deskmates.core.errors import DeskmatesError
from deskmates.tools.cards import Card


class ToolError(DeskmatesError):
    """An error whose failed chip also shows `cards`. A tool may raise any other `DeskmatesError` too."""

    code = "tool_failed"
    status_code = 422

    def __init__(self, message: str, cards: Sequence[Card] = ()) -> None:
        super().__init__(message)
        self.cards = cards


class UnknownToolError(ToolError):
    code = "unknown_tool"


class InvalidToolArgumentsError(ToolError):
    code = "invalid_tool_arguments"


class TimeInPastError(ToolError):
    code = "time_in_past"


class ToolInterruptedError(ToolError):
    code = "tool_interrupted"


class OutcomeUnknownError(ToolError):
    """An external action may have taken effect. Any later one in the turn needs an approval."""

    code = "outcome_unknown"
