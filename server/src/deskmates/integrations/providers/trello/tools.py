from datetime import datetime

from pydantic import Field

from deskmates.core.text import truncate_with_ellipsis
from deskmates.core.timezones import LocalDateTime, convert_to_instant, format_local_time
from deskmates.integrations.escaping import disable_mentions
from deskmates.integrations.paging import slice_items
from deskmates.integrations.provider import JsonObject
from deskmates.integrations.tool_types import (
    AccountArguments,
    Identifier,
    IntegrationTool,
    JsonPage,
    PagedArguments,
    ProviderCall,
    ProviderTool,
    Title,
    create_preview,
)
from deskmates.integrations.transport import encode_segment, omit_none
from deskmates.tools.errors import InvalidToolArgumentsError
from deskmates.tools.types import ApprovalPreview

API_URL = "https://api.trello.com/1"
MAX_TEXT_LENGTH = 16_000
MAX_LISTED_DESCRIPTION_LENGTH = 500


class ListArguments(AccountArguments):
    list_id: Identifier


class ListCardsArguments(ListArguments, PagedArguments):
    pass


class CreateCardArguments(ListArguments):
    title: Title
    description: str = Field(default="", max_length=MAX_TEXT_LENGTH)
    due: LocalDateTime | None = None


class CardArguments(AccountArguments):
    card_id: Identifier


class MoveCardArguments(CardArguments, ListArguments):
    pass


class CommentArguments(CardArguments):
    text: str = Field(min_length=1, max_length=MAX_TEXT_LENGTH)


def _build_card_url(card_id: str) -> str:
    return f"{API_URL}/cards/{encode_segment(card_id)}"


async def _fetch_boards(call: ProviderCall) -> list[JsonObject]:
    query = {"filter": "open", "fields": "name", "lists": "open"}
    return [
        {
            "id": board["id"],
            "name": board["name"],
            "lists": [{"id": entry["id"], "name": entry["name"]} for entry in board["lists"]],
        }
        for board in await call.service.get_json(f"{API_URL}/members/me/boards", query=query)
    ]


async def _locate_list(call: ProviderCall, list_id: str) -> tuple[str, str]:
    """Return the id of the list's board, and the names of both."""
    for board in await _fetch_boards(call):
        for entry in board["lists"]:
            if entry["id"] == list_id:
                return board["id"], f"{board['name']} › {entry['name']}"
    raise InvalidToolArgumentsError(f"list_id={list_id!r} is on none of the user's open boards")


async def _fetch_card_name(call: ProviderCall, card_id: str) -> str:
    return str((await call.service.get_json(_build_card_url(card_id), query={"fields": "name"}))["name"])


async def _update_card(call: ProviderCall, card_id: str, changes: JsonObject) -> None:
    await call.service.send_request("PUT", _build_card_url(card_id), json=changes, kind="idempotent_write")


async def list_boards(call: ProviderCall, arguments: PagedArguments) -> JsonPage:
    return slice_items(await _fetch_boards(call), arguments.cursor)


async def list_cards(call: ProviderCall, arguments: ListCardsArguments) -> JsonPage:
    timezone = call.context.timezone
    cards = [
        {
            "id": card["id"],
            "title": card["name"],
            "description": truncate_with_ellipsis(card["desc"], MAX_LISTED_DESCRIPTION_LENGTH),
            "due": card.get("due") and format_local_time(datetime.fromisoformat(card["due"]), timezone),
            "url": card["shortUrl"],
        }
        for card in await call.service.get_json(f"{API_URL}/lists/{encode_segment(arguments.list_id)}/cards")
    ]
    return slice_items(cards, arguments.cursor)


async def preview_new_card(call: ProviderCall, arguments: CreateCardArguments) -> ApprovalPreview:
    return create_preview(
        arguments,
        editable=("title", "description"),
        list=(await _locate_list(call, arguments.list_id))[1],
        title=arguments.title,
        description=arguments.description,
        due=f"{arguments.due:%F %H:%M}" if arguments.due else None,
    )


async def create_card(call: ProviderCall, arguments: CreateCardArguments) -> object:
    # The fields go in the body, because a long description does not fit in a URL.
    body = {
        "idList": arguments.list_id,
        "name": arguments.title,
        "desc": disable_mentions(arguments.description),
        "due": arguments.due and convert_to_instant(arguments.due, call.context.timezone),
    }
    card = await call.service.post_json(f"{API_URL}/cards", json=omit_none(body))
    return {"id": card["id"], "url": card["shortUrl"]}


async def preview_card_move(call: ProviderCall, arguments: MoveCardArguments) -> ApprovalPreview:
    _, list_name = await _locate_list(call, arguments.list_id)
    return create_preview(arguments, card=await _fetch_card_name(call, arguments.card_id), list=list_name)


async def move_card(call: ProviderCall, arguments: MoveCardArguments) -> object:
    board_id, _ = await _locate_list(call, arguments.list_id)
    await _update_card(call, arguments.card_id, {"idBoard": board_id, "idList": arguments.list_id})
    return {"status": "moved"}


async def preview_comment(call: ProviderCall, arguments: CommentArguments) -> ApprovalPreview:
    card_name = await _fetch_card_name(call, arguments.card_id)
    return create_preview(arguments, editable=["text"], card=card_name, text=arguments.text)


async def add_comment(call: ProviderCall, arguments: CommentArguments) -> object:
    url = f"{_build_card_url(arguments.card_id)}/actions/comments"
    await call.service.post_json(url, json={"text": disable_mentions(arguments.text)})
    return {"status": "commented"}


async def preview_archival(call: ProviderCall, arguments: CardArguments) -> ApprovalPreview:
    return create_preview(arguments, card=await _fetch_card_name(call, arguments.card_id))


async def archive_card(call: ProviderCall, arguments: CardArguments) -> object:
    await _update_card(call, arguments.card_id, {"closed": True})
    return {"status": "archived"}


TRELLO_TOOLS: list[ProviderTool] = [
    IntegrationTool(
        name="list_boards",
        description="List the user's Trello boards with their lists.",
        arguments_model=PagedArguments,
        effect="read",
        run=list_boards,
    ),
    IntegrationTool(
        name="list_cards",
        description="List the cards of a Trello list.",
        arguments_model=ListCardsArguments,
        effect="read",
        run=list_cards,
    ),
    IntegrationTool(
        name="create_card",
        description="Add a card to a Trello list.",
        arguments_model=CreateCardArguments,
        effect="external",
        build_preview=preview_new_card,
        run=create_card,
    ),
    IntegrationTool(
        name="move_card",
        description="Move a Trello card to another list.",
        arguments_model=MoveCardArguments,
        effect="external",
        build_preview=preview_card_move,
        run=move_card,
    ),
    IntegrationTool(
        name="comment_on_card",
        description="Comment on a Trello card.",
        arguments_model=CommentArguments,
        effect="external",
        build_preview=preview_comment,
        run=add_comment,
    ),
    IntegrationTool(
        name="archive_card",
        description="Archive a Trello card.",
        arguments_model=CardArguments,
        effect="external",
        build_preview=preview_archival,
        run=archive_card,
    ),
]
