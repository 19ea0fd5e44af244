"""Validates requests and fake replies against the vendors' OpenAPI and discovery documents."""

import json
import os
import re
from contextlib import suppress
from dataclasses import dataclass
from functools import cache
from pathlib import Path

from jsonschema import Draft202012Validator
from jsonschema.exceptions import best_match

from dev.providers.base import compile_url_template

CONTRACTS_DIRECTORY = os.environ.get("CONTRACTS_DIRECTORY")

DISCOVERY_NAMES = ("google-calendar", "gmail", "google-drive", "google-sheets", "google-docs")
OPENAPI_BASE_URLS = {
    "outlook-calendar": "https://graph.microsoft.com/v1.0",
    "outlook-mail": "https://graph.microsoft.com/v1.0",
    "trello": "https://api.trello.com/1",
    "telegram": "https://api.telegram.org/bot{token}",
    "whatsapp": "https://graph.facebook.com",
    "notion": "https://api.notion.com",
    "slack": "https://slack.com/api",
    "discord": "https://discord.com/api/v10",
    "github": "https://api.github.com",
    "jira": "https://api.atlassian.com/ex/jira/{cloudId}",
}
# These contracts describe the fields of a body as query or form parameters.
BODY_AS_PARAMETERS = ("trello", "slack")
# Documented calls that the contracts do not include.
UNCONTRACTED_URL_PATTERN = re.compile(
    r"oauth2\.googleapis|openidconnect|microsoftonline|auth\.atlassian|login/oauth|oauth\.v2|/oauth2/token"
    r"|accessible-resources|v1\.0/me$|/createReply$|/me/messages/[^/]+/(send|attachments)|outlook\.office"
    r"|/search/code$|/pulls/\d+/files$|v10/channels/\d+$|@me/guilds/"
)
# Keys of Graph's fileAttachment, which its contract lacks, and a parameter of every Meta call.
UNDECLARED_KEYS = {"@odata.type", "contentBytes", "appsecret_proof"}


@dataclass(frozen=True)
class Operation:
    contract_name: str
    document: dict
    method: str
    url_template: str
    parameters: list
    request_schema: dict | None
    response_schemas: dict


def _convert_schema(node, is_discovery):
    """Rewrite OpenAPI 3.0 and discovery dialects as JSON Schema. Google accepts null to clear any field."""
    if isinstance(node, list):
        return [_convert_schema(item, is_discovery) for item in node]
    if not isinstance(node, dict):
        return node
    node = {key: _convert_schema(value, is_discovery) for key, value in node.items()}
    if is_discovery and isinstance(node.get("$ref"), str):
        node["$ref"] = f"#/schemas/{node['$ref']}"
    if node.get("type") == "any":
        del node["type"]
    is_google_time = is_discovery and node.get("format") in ("date", "date-time") and "location" not in node
    return {"anyOf": [node, {"type": "null"}]} if node.get("nullable") is True or is_google_time else node


def _load_document(name):
    document = json.loads((Path(CONTRACTS_DIRECTORY) / f"{name}.json").read_text())
    return _convert_schema(document, name in DISCOVERY_NAMES)


def _resolve_reference(document, node):
    while isinstance(node, dict) and "$ref" in node:
        reference, node = node["$ref"], document
        for key in reference.split("/")[1:]:
            node = node[key]
    return node


def _get_json_schema(document, holder):
    holder = _resolve_reference(document, holder)
    return holder.get("schema") or holder.get("content", {}).get("application/json", {}).get("schema")


def _iterate_discovery_operations(name, document, resource):
    for method in resource.get("methods", {}).values():
        parameters = [
            {
                "name": parameter_name,
                "in": parameter["location"],
                "required": parameter.get("required"),
                "schema": {key: parameter[key] for key in ("type", "enum") if key in parameter},
            }
            for parameter_name, parameter in (document["parameters"] | method.get("parameters", {})).items()
        ]
        urls = [document["baseUrl"] + method["path"]]
        if "mediaUpload" in method:
            urls.append(document["rootUrl"] + method["mediaUpload"]["protocols"]["simple"]["path"][1:])
        for url in urls:
            responses = {"2XX": method.get("response")}
            yield Operation(
                name, document, method["httpMethod"], url, parameters, method.get("request"), responses
            )
    for child in resource.get("resources", {}).values():
        yield from _iterate_discovery_operations(name, document, child)


def _iterate_openapi_operations(name, document):
    for path, item in document["paths"].items():
        for method in item.keys() & {"get", "post", "put", "patch", "delete"}:
            operation = item[method]
            yield Operation(
                name,
                document,
                method.upper(),
                OPENAPI_BASE_URLS[name] + path.replace("{path}", "{path*}"),
                [
                    _resolve_reference(document, entry)
                    for entry in item.get("parameters", []) + operation.get("parameters", [])
                ],
                _get_json_schema(document, operation.get("requestBody", {})),
                {
                    status: _get_json_schema(document, reply)
                    for status, reply in operation["responses"].items()
                },
            )


@cache
def _list_operations():
    operations = []
    for name in DISCOVERY_NAMES:
        document = _load_document(name)
        operations += _iterate_discovery_operations(name, document, document)
    for name in OPENAPI_BASE_URLS:
        operations += _iterate_openapi_operations(name, _load_document(name))
    return operations


def _find_error(document, schema, value):
    definitions = {key: document[key] for key in ("components", "definitions", "schemas") if key in document}
    return best_match(Draft202012Validator(definitions | schema).iter_errors(value))


def _flatten_alternatives(document, schemas):
    for schema in filter(lambda schema: isinstance(schema, dict), schemas):
        schema = _resolve_reference(document, schema)
        yield schema
        for keyword in ("allOf", "anyOf", "oneOf"):
            yield from _flatten_alternatives(document, schema.get(keyword, []))


def _iterate_undeclared_keys(document, schemas, value):
    """Most contracts accept any extra key, which would let a misspelt one pass."""
    schemas = list(_flatten_alternatives(document, schemas))
    if isinstance(value, list):
        for item in value:
            yield from _iterate_undeclared_keys(document, [schema.get("items") for schema in schemas], item)
    elif isinstance(value, dict) and any(schema.get("properties") for schema in schemas):
        for key in value.keys() - UNDECLARED_KEYS:
            declarations = [
                schema["properties"][key] for schema in schemas if key in schema.get("properties", {})
            ]
            yield from _iterate_undeclared_keys(document, declarations, value[key]) if declarations else [key]


def _validate_parameters(operation, request):
    values = dict(request.query)
    if operation.contract_name in BODY_AS_PARAMETERS:
        values |= request.body or {}
    declared = {entry["name"]: entry for entry in operation.parameters if entry["in"] != "path"}
    # Slack's token travels in the Authorization header.
    required_names = {name for name, entry in declared.items() if entry.get("required")} - {"token"}
    assert not [name for name in required_names if name not in values and name not in request.headers], (
        request
    )
    for name in values.keys() - UNDECLARED_KEYS:
        assert name in declared, f"{request.url}: undeclared parameter {name}"
        schema = declared[name].get("schema") or {"type": declared[name]["type"]}
        interpretations = [values[name], str(values[name]).split(",")]
        with suppress(ValueError, TypeError):
            interpretations.append(json.loads(values[name]))
        errors = [_find_error(operation.document, schema, value) for value in interpretations]
        assert None in errors, f"{request.url}: {name}: {errors[0].message}"


def validate_exchange(exchange):
    """Raise `AssertionError` on a violation, and return whether a contract covers the call."""
    request, response = exchange.request, exchange.response
    operations = [
        operation
        for operation in _list_operations()
        if operation.method == request.method
        and compile_url_template(operation.url_template).fullmatch(request.url)
    ]
    if not operations:
        assert UNCONTRACTED_URL_PATTERN.search(request.url), f"No contract has {request.method} {request.url}"
        return False
    operation, document = operations[0], operations[0].document
    _validate_parameters(operation, request)
    if request.body is not None and operation.contract_name not in BODY_AS_PARAMETERS:
        error = _find_error(document, operation.request_schema, request.body)
        assert error is None, f"{request.url}: request {error.json_path}: {error.message}"
        undeclared_keys = list(_iterate_undeclared_keys(document, [operation.request_schema], request.body))
        assert not undeclared_keys, f"{request.url}: undeclared keys {undeclared_keys}"

    is_slack_failure = operation.contract_name == "slack" and response.body and not response.body["ok"]
    status_keys = (
        ["default"] if is_slack_failure else [str(response.status), f"{response.status // 100}XX", "default"]
    )
    schema = next(filter(None, map(operation.response_schemas.get, status_keys)), None)
    if schema and not isinstance(response.body, bytes):
        error = _find_error(document, schema, response.body)
        assert error is None, f"{request.url}: reply {error.json_path}: {error.message}"
    return True
