"""The OpenAPI document, extended with errors, socket payloads and message cards."""

from operator import attrgetter
from typing import Any

from fastapi import FastAPI
from fastapi.openapi.utils import get_openapi
from pydantic import BaseModel
from pydantic.json_schema import JsonSchemaMode, models_json_schema

from deskmates.core.events import SocketEvent
from deskmates.tools.cards import Card
from deskmates.turns import schemas

REFERENCE_TEMPLATE = "#/components/schemas/{model}"

SOCKET_REQUESTS: list[type[BaseModel]] = [schemas.MessageSendRequest, schemas.MessageCancelRequest]
SOCKET_ACKNOWLEDGEMENTS: list[type[BaseModel]] = [
    schemas.MessageSendAcknowledgement,
    schemas.MessageCancelAcknowledgement,
    schemas.ErrorAcknowledgement,
]


def _build_components(models: list[type[BaseModel]], mode: JsonSchemaMode) -> dict[str, Any]:
    _, schema = models_json_schema([(model, mode) for model in models], ref_template=REFERENCE_TEMPLATE)
    return dict(schema["$defs"])


def build_openapi_document(app: FastAPI) -> dict[str, Any]:
    document = get_openapi(title=app.title, version=app.version, routes=app.routes)
    card_models = sorted(Card.__subclasses__(), key=attrgetter("__name__"))
    components = (
        _build_components(SOCKET_REQUESTS, "validation")
        | _build_components(
            [*SOCKET_ACKNOWLEDGEMENTS, *SocketEvent.__subclasses__(), *card_models], "serialization"
        )
        | document["components"]["schemas"]
    )
    components["MessageCard"] = {
        "oneOf": [{"$ref": REFERENCE_TEMPLATE.format(model=model.__name__)} for model in card_models]
    }
    document["components"]["schemas"] = dict(sorted(components.items()))
    return document
