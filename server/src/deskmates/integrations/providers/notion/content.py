"""Conversion between Notion's objects and plain values."""

from collections.abc import Mapping
from itertools import pairwise
from typing import Any

from deskmates.integrations.provider import JsonObject
from deskmates.tools.errors import InvalidToolArgumentsError

# Notion allows 2,000 UTF-16 units in a run, and a character has up to two.
MAX_RUN_LENGTH = 1_000
MAX_BLOCK_COUNT = 100

PropertyValue = str | int | float | bool | list[str]


def join_rich_text(runs: list[JsonObject]) -> str:
    return "".join(run["plain_text"] for run in runs)


def flatten_value(value: Any) -> Any:
    """Reduce a property, or a part of one, to text, a number or a list of those."""
    if isinstance(value, list):
        is_text = all(isinstance(item, dict) and "plain_text" in item for item in value)
        return join_rich_text(value) if is_text else [flatten_value(item) for item in value]
    if not isinstance(value, dict):
        return value
    if "name" in value:
        return value["name"]
    return flatten_value(value[value["type"]]) if value.get("type") in value else value


def read_title(item: JsonObject) -> str:
    if item["object"] == "data_source":
        return join_rich_text(item.get("title", []))
    properties = item.get("properties", {}).values()
    return next((join_rich_text(entry["title"]) for entry in properties if entry["type"] == "title"), "")


def build_rich_text(text: str) -> list[JsonObject]:
    return [
        {"type": "text", "text": {"content": text[index : index + MAX_RUN_LENGTH]}}
        for index in range(0, len(text), MAX_RUN_LENGTH)
    ]


def build_paragraphs(text: str) -> list[JsonObject]:
    """Make a paragraph of each line, or of several lines where one request could not hold so many."""
    lines = text.splitlines()
    lines_per_block = len(lines) // MAX_BLOCK_COUNT + 1
    return [
        {"type": "paragraph", "paragraph": {"rich_text": build_rich_text("\n".join(lines[start:end]))}}
        for start, end in pairwise([*range(0, len(lines), lines_per_block), len(lines)])
    ]


def _get_property_type(data_source: JsonObject, name: str) -> str:
    if name not in data_source["properties"]:
        raise InvalidToolArgumentsError(f"property={name!r} does not exist; query the database for its names")
    return str(data_source["properties"][name]["type"])


def _serialize_value(property_type: str, value: PropertyValue) -> object:
    match property_type:
        case "title" | "rich_text":
            return build_rich_text(str(value))
        case "select" | "status":
            return {"name": value}
        case "multi_select":
            return [{"name": name} for name in (value if isinstance(value, list) else [value])]
        case "date":
            return {"start": value}
        case "number" | "checkbox" | "url" | "email" | "phone_number":
            return value
    raise InvalidToolArgumentsError(f"A property with type={property_type} cannot be set")


def build_properties(
    data_source: JsonObject, values: Mapping[str, PropertyValue], timezone: str
) -> JsonObject:
    properties: JsonObject = {}
    for name, value in values.items():
        property_type = _get_property_type(data_source, name)
        properties[name] = {property_type: _serialize_value(property_type, value)}
        if property_type == "date" and "T" in str(value):
            properties[name]["date"]["time_zone"] = timezone
    return properties


def build_filter(data_source: JsonObject, name: str, operator: str, value: PropertyValue) -> JsonObject:
    operand = True if operator in ("is_empty", "is_not_empty") else value
    return {"property": name, _get_property_type(data_source, name): {operator: operand}}
