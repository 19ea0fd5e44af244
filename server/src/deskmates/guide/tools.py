from deskmates.core.database import DatabaseSession
from deskmates.guide.service import build_screen_links, is_guide
from deskmates.guide.topics import SCREENS_BY_TOPIC, load_topics
from deskmates.tools.errors import InvalidToolArgumentsError
from deskmates.tools.types import DatabaseTool, ToolArguments, ToolResult, TurnContext


class ReadHelpArguments(ToolArguments):
    topic: str


def read_help(_session: DatabaseSession, context: TurnContext, arguments: ReadHelpArguments) -> ToolResult:
    topic = load_topics(context.language).get(arguments.topic)
    if topic is None:
        raise InvalidToolArgumentsError(f"topic={arguments.topic!r} is not in the tool's description")
    return ToolResult(topic.text, cards=build_screen_links([topic]))


READ_HELP_TOOL = DatabaseTool(
    name="read_help",
    description=f"Read a help topic and show buttons to its screens. Topics: {', '.join(SCREENS_BY_TOPIC)}.",
    arguments_model=ReadHelpArguments,
    effect="read",
    is_offered=is_guide,
    run=read_help,
)
