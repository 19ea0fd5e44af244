from uuid import UUID

from deskmates.integrations.errors import TransferTooLargeError
from deskmates.integrations.escaping import quote_string
from deskmates.integrations.files import (
    MAX_TOTAL_BYTES,
    FileContent,
    import_file,
    list_file_names,
    load_files,
)
from deskmates.integrations.provider import JsonObject
from deskmates.integrations.providers.google import upload_media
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
    create_preview,
)
from deskmates.integrations.transport import encode_segment
from deskmates.tools.errors import InvalidToolArgumentsError
from deskmates.tools.types import ApprovalPreview

FILES_URL = "https://www.googleapis.com/drive/v3/files"
UPLOAD_URL = "https://www.googleapis.com/upload/drive/v3/files"
FILE_FIELDS = "id,name,mimeType,size,modifiedTime,webViewLink"
NATIVE_MIME_PREFIX = "application/vnd.google-apps."
TEXT_EXPORTABLE_MIMES = (f"{NATIVE_MIME_PREFIX}document", f"{NATIVE_MIME_PREFIX}presentation")
ALL_DRIVES = {"supportsAllDrives": "true"}


class FileArguments(AccountArguments):
    file_id: Identifier


class ReadFileArguments(FileArguments, PagedArguments):
    pass


class UploadArguments(AccountArguments):
    attachment_id: UUID


def _build_file_url(file_id: str) -> str:
    return f"{FILES_URL}/{encode_segment(file_id)}"


async def fetch_metadata(call: ProviderCall, file_id: str) -> JsonObject:
    query = {"fields": FILE_FIELDS, **ALL_DRIVES}
    metadata: JsonObject = await call.service.get_json(_build_file_url(file_id), query=query)
    return metadata


async def search_files(call: ProviderCall, arguments: SearchArguments) -> JsonPage:
    terms = ["fullText contains " + quote_string(word, "'") for word in arguments.text.split()]
    query = {
        "q": " and ".join(["trashed = false", *terms]),
        # Drive refuses to sort a full-text search.
        "orderBy": None if terms else "modifiedTime desc",
        "fields": f"nextPageToken,files({FILE_FIELDS})",
        "pageSize": PAGE_SIZE,
        "pageToken": arguments.cursor or None,
        "includeItemsFromAllDrives": "true",
        **ALL_DRIVES,
    }
    reply = await call.service.get_json(FILES_URL, query=query)
    return ResultPage(reply.get("files", []), reply.get("nextPageToken"))


async def read_file(call: ProviderCall, arguments: ReadFileArguments) -> object:
    metadata = await fetch_metadata(call, arguments.file_id)
    url, mime = _build_file_url(arguments.file_id), metadata["mimeType"]
    if mime in TEXT_EXPORTABLE_MIMES:
        mime = "text/plain"
        url, query = f"{url}/export", {"mimeType": mime}
    elif mime.startswith(NATIVE_MIME_PREFIX):
        raise InvalidToolArgumentsError(f"mimeType={mime} has no text; for a spreadsheet use read_sheet_rows")
    elif int(metadata.get("size", 0)) > MAX_TOTAL_BYTES:
        raise TransferTooLargeError(f"The file has {metadata['size']} bytes; the limit is {MAX_TOTAL_BYTES}")
    else:
        query = {"alt": "media", **ALL_DRIVES}
    response = await call.service.send_request("GET", url, query=query, headers={"Accept": "*/*"})
    file = FileContent(metadata["name"], mime, response.body)
    return await import_file(call.resources, call.context, file, arguments.cursor)


async def preview_upload(call: ProviderCall, arguments: UploadArguments) -> ApprovalPreview:
    names = await list_file_names(call.resources, call.context.user_id, [arguments.attachment_id])
    return create_preview(arguments, file=names[0])


async def upload_file(call: ProviderCall, arguments: UploadArguments) -> object:
    [file] = await load_files(call.resources, call.context.user_id, [arguments.attachment_id])
    return await upload_media(
        call.service, UPLOAD_URL, {"name": file.name}, file.mime, file.content, fields="id,webViewLink"
    )


async def preview_file_deletion(call: ProviderCall, arguments: FileArguments) -> ApprovalPreview:
    return create_preview(arguments, file=(await fetch_metadata(call, arguments.file_id))["name"])


async def trash_file(call: ProviderCall, arguments: FileArguments) -> object:
    url, body = _build_file_url(arguments.file_id), {"trashed": True}
    await call.service.send_request("PATCH", url, query=ALL_DRIVES, json=body, kind="idempotent_write")
    return {"status": "trashed"}


FILE_TOOLS: list[ProviderTool] = [
    IntegrationTool(
        name="search_drive",
        description="Find Google Drive files by words in their name or content, or list recent ones.",
        arguments_model=SearchArguments,
        effect="read",
        run=search_files,
    ),
    IntegrationTool(
        name="read_drive_file",
        description="Read a Drive file's text. A document or photo is also saved to the user's files.",
        arguments_model=ReadFileArguments,
        effect="read",
        run=read_file,
    ),
    IntegrationTool(
        name="upload_drive_file",
        description="Upload one of the user's files to Google Drive.",
        arguments_model=UploadArguments,
        effect="external",
        build_preview=preview_upload,
        run=upload_file,
    ),
    IntegrationTool(
        name="trash_drive_file",
        description="Move a Drive file to the trash.",
        arguments_model=FileArguments,
        effect="external",
        build_preview=preview_file_deletion,
        run=trash_file,
    ),
]
