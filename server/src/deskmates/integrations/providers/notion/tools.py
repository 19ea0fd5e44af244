from typing import Annotated, Literal

from pydantic import Field

from deskmates.integrations.paging import slice_text
from deskmates.integrations.provider import JsonObject
from deskmates.integrations.providers.notion import content
from deskmates.integrations.tool_types import (
    PAGE_SIZE,
    AccountArguments,
    Identifier,
    IntegrationTool,
    JsonPage,
    PagedArguments,
    ProviderCall,
    ProviderTool,
    ResultPage,
    SearchArguments,
    Title,
    create_preview,
)
from deskmates.integrations.transport import encode_segment, omit_none
from deskmates.tools.errors import InvalidToolArgumentsError
from deskmates.tools.types import ApprovalPreview, ToolArguments

API_URL = "https://api.notion.com/v1"

PageText = Annotated[str, Field(max_length=50_000)]
# What users call a database is a data source in the API.
ItemType = Literal["page", "database"]


class PageArguments(AccountArguments):
    page_id: Identifier


class ReadPageArguments(PageArguments, PagedArguments):
    pass


class AppendArguments(PageArguments):
    text: PageText = Field(min_length=1)


class Condition(ToolArguments):
    property: str
    operator: str = Field(
        default="equals", pattern=r"^[a-z_]+$", description="Notion's, such as contains, before, greater_than"
    )
    value: str | int | float | bool = ""


class QueryArguments(PagedArguments):
    database_id: Identifier
    conditions: list[Condition] = Field(default=[], max_length=20)


class CreatePageArguments(AccountArguments):
    parent_id: Identifier
    parent_type: ItemType = "page"
    title: Title
    text: PageText = ""
    properties: dict[str, content.PropertyValue] = Field(default={}, description="Of a database row, by name")


async def _fetch_item(call: ProviderCall, item_type: ItemType, item_id: str) -> JsonObject:
    collection = "pages" if item_type == "page" else "data_sources"
    item: JsonObject = await call.service.get_json(f"{API_URL}/{collection}/{encode_segment(item_id)}")
    return item


async def _fetch_results(call: ProviderCall, path: str, body: JsonObject, cursor: str) -> JsonObject:
    body = omit_none({"page_size": PAGE_SIZE, "start_cursor": cursor or None, **body})
    reply: JsonObject = await call.service.post_json(f"{API_URL}/{path}", json=body, kind="read")
    return reply


def _flatten_properties(page: JsonObject) -> JsonObject:
    return {name: content.flatten_value(value) for name, value in page.get("properties", {}).items()}


async def search_items(call: ProviderCall, arguments: SearchArguments) -> JsonPage:
    reply = await _fetch_results(call, "search", {"query": arguments.text}, arguments.cursor)
    items = [
        {
            "id": item["id"],
            "type": "page" if item["object"] == "page" else "database",
            "title": content.read_title(item),
            "url": item.get("url"),
        }
        for item in reply["results"]
    ]
    return ResultPage(items, reply["next_cursor"])


async def read_page(call: ProviderCall, arguments: ReadPageArguments) -> object:
    page = await _fetch_item(call, "page", arguments.page_id)
    reply = await call.service.get_json(f"{API_URL}/pages/{encode_segment(arguments.page_id)}/markdown")
    return {
        "properties": _flatten_properties(page),
        "is_incomplete": reply["truncated"],
        **slice_text(reply["markdown"], arguments.cursor),
    }


async def query_database(call: ProviderCall, arguments: QueryArguments) -> object:
    body = {}
    if arguments.conditions:
        data_source = await _fetch_item(call, "database", arguments.database_id)
        filters = [
            content.build_filter(data_source, condition.property, condition.operator, condition.value)
            for condition in arguments.conditions
        ]
        body["filter"] = {"and": filters}
    path = f"data_sources/{encode_segment(arguments.database_id)}/query"
    reply = await _fetch_results(call, path, body, arguments.cursor)
    return {
        "items": [{"id": row["id"], "properties": _flatten_properties(row)} for row in reply["results"]],
        "next_cursor": reply["next_cursor"],
        "is_incomplete": reply.get("request_status", {}).get("type") == "incomplete",
    }


async def preview_new_page(call: ProviderCall, arguments: CreatePageArguments) -> ApprovalPreview:
    parent = await _fetch_item(call, arguments.parent_type, arguments.parent_id)
    return create_preview(
        arguments,
        editable=("title", "text"),
        parent=content.read_title(parent) or arguments.parent_id,
        title=arguments.title,
        properties="\n".join(f"{name}: {value}" for name, value in arguments.properties.items()),
        text=arguments.text,
    )


async def create_page(call: ProviderCall, arguments: CreatePageArguments) -> object:
    # `title` is the id of the title property, whatever its name.
    properties = {"title": {"title": content.build_rich_text(arguments.title)}}
    if arguments.properties:
        if arguments.parent_type != "database":
            raise InvalidToolArgumentsError("properties requires parent_type=database")
        data_source = await _fetch_item(call, "database", arguments.parent_id)
        values = content.build_properties(data_source, arguments.properties, call.context.timezone)
        properties |= {name: value for name, value in values.items() if "title" not in value}
    body = {
        "parent": {"page_id" if arguments.parent_type == "page" else "data_source_id": arguments.parent_id},
        "properties": properties,
        "children": content.build_paragraphs(arguments.text),
    }
    page = await call.service.post_json(f"{API_URL}/pages", json=body)
    return {"id": page["id"], "url": page.get("url")}


async def preview_appended_text(call: ProviderCall, arguments: AppendArguments) -> ApprovalPreview:
    title = content.read_title(await _fetch_item(call, "page", arguments.page_id))
    return create_preview(arguments, editable=["text"], page=title or arguments.page_id, text=arguments.text)


async def append_text(call: ProviderCall, arguments: AppendArguments) -> object:
    url = f"{API_URL}/blocks/{encode_segment(arguments.page_id)}/children"
    await call.service.send_request("PATCH", url, json={"children": content.build_paragraphs(arguments.text)})
    return {"status": "appended"}


NOTION_TOOLS: list[ProviderTool] = [
    IntegrationTool(
        name="search_notion",
        description="Find Notion pages and databases by title.",
        arguments_model=SearchArguments,
        effect="read",
        run=search_items,
    ),
    IntegrationTool(
        name="read_notion_page",
        description="Read a Notion page or database row.",
        arguments_model=ReadPageArguments,
        effect="read",
        run=read_page,
    ),
    IntegrationTool(
        name="query_notion_database",
        description="List the rows of a Notion database that meet all conditions.",
        arguments_model=QueryArguments,
        effect="read",
        run=query_database,
    ),
    IntegrationTool(
        name="create_notion_page",
        description="Create a Notion page inside a page, or a row in a database.",
        arguments_model=CreatePageArguments,
        effect="external",
        build_preview=preview_new_page,
        run=create_page,
    ),
    IntegrationTool(
        name="append_notion_page",
        description="Add plain text to the end of a Notion page.",
        arguments_model=AppendArguments,
        effect="external",
        build_preview=preview_appended_text,
        run=append_text,
    ),
]
