"""Which tool definitions a request holds when the context window has no room for all."""

from collections.abc import Iterator, Sequence

from pydantic import Field

from deskmates.context_window.reading import READ_RESULT_TOOL
from deskmates.context_window.service import MessageRow
from deskmates.llm.tokens import estimate_tool_tokens
from deskmates.llm.types import ToolDefinition
from deskmates.tools.types import DatabaseTool, ToolArguments, ToolResult


class LoadToolsArguments(ToolArguments):
    names: list[str] = Field(min_length=1, max_length=5)


# The stored call is the whole effect: `select_tools` reads it, and offers the tool only when it is needed.
LOAD_TOOLS_TOOL = DatabaseTool(
    name="load_tools",
    description="Load more tools before calling them. Available:",
    arguments_model=LoadToolsArguments,
    effect="read",
    is_offered=lambda _context: False,
    authorize=lambda _session, _context, _arguments: None,
    run=lambda _session, _context, _arguments: ToolResult("The available ones are now among your tools."),
)


def _build_loader_definition(deferred_tools: Sequence[ToolDefinition]) -> ToolDefinition:
    description = f"{LOAD_TOOLS_TOOL.description} {', '.join(tool.name for tool in deferred_tools)}"
    return ToolDefinition(LOAD_TOOLS_TOOL.name, description, LOAD_TOOLS_TOOL.parameters_schema)


def _iterate_used_names(rows: Sequence[MessageRow]) -> Iterator[str]:
    """Yield the names of the tools that were loaded or called, latest first."""
    for call in (row.tool_call for row in reversed(rows) if row.tool_call):
        if call["name"] != LOAD_TOOLS_TOOL.name:
            yield call["name"]
        elif call["status"] == "succeeded":
            yield from LOAD_TOOLS_TOOL.parse_arguments(call["arguments"]).names


def select_tools(
    tools: Sequence[ToolDefinition], rows: Sequence[MessageRow], token_budget: int
) -> Sequence[ToolDefinition]:
    """Return the recently used and the first registered tools that fit, and a loader for the others."""
    tools_by_name = {tool.name: tool for tool in tools}
    ranked_names = dict.fromkeys([READ_RESULT_TOOL.name, *_iterate_used_names(rows), *tools_by_name])
    remaining_tokens = token_budget - estimate_tool_tokens([_build_loader_definition(tools)])
    # The tool that was requested last is included whatever its size, or the model would request it forever.
    required_names = list(ranked_names)[:2]
    selected_names = set()
    for name in filter(tools_by_name.__contains__, ranked_names):
        token_count = estimate_tool_tokens([tools_by_name[name]])
        if token_count <= remaining_tokens or name in required_names:
            selected_names.add(name)
            remaining_tokens -= token_count
    loader = _build_loader_definition([tool for tool in tools if tool.name not in selected_names])
    return [*(tool for tool in tools if tool.name in selected_names), loader]
