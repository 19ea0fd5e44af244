"""The one decision on whether a tool call may run."""

from collections.abc import Mapping
from typing import Literal

from deskmates.core.database import DatabaseSession
from deskmates.tools.errors import UnknownToolError
from deskmates.tools.types import Tool, ToolArguments, TurnContext


def get_tool(tools: Mapping[str, Tool], name: str) -> Tool:
    if name not in tools:
        raise UnknownToolError(f"No tool has name={name!r}")
    return tools[name]


def decide_tool_call(
    session: DatabaseSession, tool: Tool, context: TurnContext, arguments: ToolArguments
) -> Literal["run", "request_approval"]:
    """Raise if the call is not permitted, and otherwise say whether it needs the user's approval."""
    if tool.authorize:
        tool.authorize(session, context, arguments)
    elif not tool.is_offered(context):
        raise UnknownToolError(f"tool={tool.name} is not available to this agent")
    if tool.effect == "external" and context.requires_confirmation:
        return "request_approval"
    if tool.requires_approval and tool.requires_approval(session, context, arguments):
        return "request_approval"
    return "run"
