from functools import partial

from deskmates.core.database import DatabaseSession
from deskmates.core.localization import LocalizedText
from deskmates.core.resources import Resources
from deskmates.handoffs.schemas import HandoffArguments, HandoffCard
from deskmates.handoffs.service import start_handoff
from deskmates.handoffs.targets import resolve_target
from deskmates.handoffs.waiting import wait_for_result
from deskmates.images.prices import get_user_price
from deskmates.images.schemas import MAX_PROMPT_LENGTH
from deskmates.images.service import check_images_available
from deskmates.messages.models import Message
from deskmates.tools.errors import InvalidToolArgumentsError, UnknownToolError
from deskmates.tools.types import (
    ApprovalField,
    ApprovalPreview,
    DatabaseTool,
    Tool,
    ToolResult,
    TurnContext,
    is_text_agent,
)
from deskmates.users.records import get_record

STARTED_RESULT = {
    "status": "in_progress",
    "detail": "The agent is still working or awaits the user's approval. Its result will be posted to this "
    "thread; do not ask again.",
}
PRICE_TEXT = LocalizedText(en="{price} coins", es="{price} monedas", zh="{price} 枚金币")
SINGLE_COIN_TEXT = LocalizedText(en="1 coin", es="1 moneda", zh="1 枚金币")


def authorize_handoff(session: DatabaseSession, context: TurnContext, arguments: HandoffArguments) -> None:
    if not is_text_agent(context):
        raise UnknownToolError(f"create_handoff is not available to agent_kind={context.agent_kind}")
    if _is_image_handoff(session, context, arguments):
        check_images_available(session.settings)
        if len(arguments.request) > MAX_PROMPT_LENGTH:
            raise InvalidToolArgumentsError(f"request: an image takes at most {MAX_PROMPT_LENGTH} characters")


def _is_image_handoff(session: DatabaseSession, context: TurnContext, arguments: HandoffArguments) -> bool:
    return resolve_target(session, context, arguments.agent_name).kind == "image"


def build_image_preview(
    session: DatabaseSession, context: TurnContext, arguments: HandoffArguments
) -> ApprovalPreview:
    price = get_user_price(session, context.user_id)
    price_text = (SINGLE_COIN_TEXT if price == 1 else PRICE_TEXT).format(context.language, price=price)
    fields = [
        ApprovalField(name="agent_name", value=resolve_target(session, context, arguments.agent_name).name),
        ApprovalField(name="request", value=arguments.request, editable=True),
        ApprovalField(name="price", value=price_text),
    ]
    return ApprovalPreview(arguments.model_copy(update={"approved_price": price}), fields)


def create_handoff(session: DatabaseSession, context: TurnContext, arguments: HandoffArguments) -> ToolResult:
    target = resolve_target(session, context, arguments.agent_name)
    handoff = start_handoff(session, context, target, arguments)
    get_record(session, Message, context.user_id, handoff.message_id).role = "handoff"
    card = HandoffCard(relation="target", agent_id=target.id, agent_name=target.name, job_id=handoff.job_id)
    return ToolResult(STARTED_RESULT, cards=[card])


def create_handoff_tool(resources: Resources) -> Tool:
    async def build_preview(context: TurnContext, arguments: HandoffArguments) -> ApprovalPreview:
        return await resources.database.run_query(build_image_preview, context, arguments)

    return DatabaseTool(
        name="create_handoff",
        description="Ask another of the user's agents to do something. It cannot see this thread, so make "
        "the request complete. sync waits up to 60 s for the reply; async posts it here later.",
        arguments_model=HandoffArguments,
        effect="write",
        authorize=authorize_handoff,
        requires_approval=_is_image_handoff,
        build_preview=build_preview,
        run=create_handoff,
        wait_after_commit=partial(wait_for_result, resources),
    )
