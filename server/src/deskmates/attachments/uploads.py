"""Parsing of a multipart upload, with the size limit enforced while the body streams."""

from collections.abc import AsyncGenerator
from typing import Any

from fastapi import Request
from pydantic import ValidationError
from starlette.datastructures import FormData, UploadFile
from starlette.formparsers import MultiPartException, MultiPartParser
from starlette.requests import ClientDisconnect

from deskmates.attachments.formats import MAX_FILE_BYTES
from deskmates.attachments.schemas import UploadFields
from deskmates.attachments.service import FileTooLargeError
from deskmates.core.errors import InvalidInputError, format_validation_errors

# Leaves room for the part headers and the text fields.
MAX_BODY_BYTES = MAX_FILE_BYTES + 512 * 1024
MAX_FIELD_COUNT = 10


def describe_upload_body() -> dict[str, Any]:
    """Build the OpenAPI request body, which FastAPI cannot infer for a route that reads the stream."""
    properties = {"file": {"type": "string", "format": "binary"}}
    properties |= UploadFields.model_json_schema()["properties"]
    schema = {"type": "object", "required": ["file"], "properties": properties}
    return {"requestBody": {"required": True, "content": {"multipart/form-data": {"schema": schema}}}}


async def _stream_limited_body(request: Request) -> AsyncGenerator[bytes, None]:
    if int(request.headers.get("content-length", 0)) > MAX_BODY_BYTES:
        raise FileTooLargeError
    received_bytes = 0
    async for chunk in request.stream():
        received_bytes += len(chunk)
        if received_bytes > MAX_BODY_BYTES:
            raise FileTooLargeError
        yield chunk


async def _parse_form(request: Request) -> FormData:
    if not request.headers.get("content-type", "").lower().startswith("multipart/form-data"):
        raise InvalidInputError("Content-Type must be multipart/form-data")
    stream = _stream_limited_body(request)
    try:
        return await MultiPartParser(request.headers, stream, max_files=1, max_fields=MAX_FIELD_COUNT).parse()
    except MultiPartException as error:
        raise InvalidInputError(error.message) from None
    except ClientDisconnect:
        raise InvalidInputError("The connection closed before the body was complete") from None


async def read_upload(request: Request) -> tuple[UploadFields, bytes]:
    form = await _parse_form(request)
    try:
        file = form.get("file")
        if not isinstance(file, UploadFile):
            raise InvalidInputError("file: a part with a file name is required")
        text_fields = {name: value for name, value in form.items() if name != "file" and value}
        return UploadFields.model_validate({"fileName": file.filename} | text_fields), await file.read()
    except ValidationError as error:
        raise InvalidInputError(format_validation_errors(error.errors())) from None
    finally:
        await form.close()
