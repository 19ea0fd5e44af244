from pydantic import Field

from deskmates.integrations.providers.google import upload_media
from deskmates.integrations.providers.google_drive.drive import (
    NATIVE_MIME_PREFIX,
    UPLOAD_URL,
    FileArguments,
    fetch_metadata,
)
from deskmates.integrations.tool_types import (
    AccountArguments,
    IntegrationTool,
    ProviderCall,
    ProviderTool,
    Title,
    create_preview,
)
from deskmates.integrations.transport import encode_segment
from deskmates.tools.types import ApprovalPreview

DOCUMENTS_URL = "https://docs.googleapis.com/v1/documents"
MAX_TEXT_LENGTH = 100_000


class CreateDocumentArguments(AccountArguments):
    title: Title
    text: str = Field(max_length=MAX_TEXT_LENGTH)


class AppendTextArguments(FileArguments):
    text: str = Field(min_length=1, max_length=MAX_TEXT_LENGTH)


async def create_document(call: ProviderCall, arguments: CreateDocumentArguments) -> object:
    """Drive converts the text in one request. The Docs API needs two, and could leave an empty document."""
    metadata = {"name": arguments.title, "mimeType": f"{NATIVE_MIME_PREFIX}document"}
    content = arguments.text.encode()
    return await upload_media(
        call.service, UPLOAD_URL, metadata, "text/plain; charset=UTF-8", content, fields="id,webViewLink"
    )


async def preview_appended_text(call: ProviderCall, arguments: AppendTextArguments) -> ApprovalPreview:
    metadata = await fetch_metadata(call, arguments.file_id)
    return create_preview(arguments, editable=["text"], file=metadata["name"], text=arguments.text)


async def append_text(call: ProviderCall, arguments: AppendTextArguments) -> object:
    request = {"insertText": {"text": f"\n{arguments.text}", "endOfSegmentLocation": {}}}
    url = f"{DOCUMENTS_URL}/{encode_segment(arguments.file_id)}:batchUpdate"
    await call.service.post_json(url, json={"requests": [request]})
    return {"status": "appended"}


DOCUMENT_TOOLS: list[ProviderTool] = [
    IntegrationTool(
        name="create_google_doc",
        description="Create a private Google document from plain text.",
        arguments_model=CreateDocumentArguments,
        effect="write",
        run=create_document,
    ),
    IntegrationTool(
        name="append_google_doc",
        description="Add plain text to the end of a Google document.",
        arguments_model=AppendTextArguments,
        effect="external",
        build_preview=preview_appended_text,
        run=append_text,
    ),
]
