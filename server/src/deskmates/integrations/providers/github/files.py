import base64
from typing import Any

from pydantic import Field

from deskmates.integrations.errors import TransferTooLargeError
from deskmates.integrations.escaping import quote_words
from deskmates.integrations.paging import slice_text
from deskmates.integrations.providers.github.service import API_URL, GitHubService, build_repository_url
from deskmates.integrations.tool_types import (
    IntegrationCall,
    IntegrationTool,
    PagedArguments,
    ResultPage,
    SingleLine,
    Title,
)
from deskmates.integrations.toolsets.issues import PROJECT_PATTERN
from deskmates.integrations.transport import encode_segment

GitHubCall = IntegrationCall[GitHubService]


class RepositoryArguments(PagedArguments):
    repository: str = Field(pattern=f"^{PROJECT_PATTERN}$", description="owner/repo")


class SearchFilesArguments(RepositoryArguments):
    text: Title


class ReadFileArguments(RepositoryArguments):
    path: str = Field(default="", max_length=1_024)
    ref: SingleLine = ""


async def search_files(call: GitHubCall, arguments: SearchFilesArguments) -> ResultPage[str]:
    terms = [*quote_words(arguments.text), f"repo:{arguments.repository}"]
    page = await call.service.fetch_page(f"{API_URL}/search/code", arguments.cursor, q=" ".join(terms))
    return ResultPage([item["path"] for item in page.items], page.next_cursor)


async def read_file(call: GitHubCall, arguments: ReadFileArguments) -> object:
    path = "/".join(encode_segment(segment) for segment in arguments.path.split("/") if segment)
    url = f"{build_repository_url(arguments.repository)}/contents/{path}"
    reply = await call.service.connection.get_json(url, query={"ref": arguments.ref or None})
    if isinstance(reply, list):
        text = "\n".join(f"{entry['type']} {entry['path']}" for entry in reply)
    elif reply["type"] != "file":
        text = f"{reply['type']} {reply.get('target') or reply.get('submodule_git_url')}"
    elif reply["encoding"] == "base64":
        text = base64.b64decode(reply["content"]).decode(errors="replace")
    else:
        raise TransferTooLargeError(f"path={arguments.path} has {reply['size']} bytes; the limit is 1 MB")
    return slice_text(text, arguments.cursor)


FILE_TOOLS: list[IntegrationTool[GitHubService, Any]] = [
    IntegrationTool(
        name="search_repository_files",
        description="Find the files of a GitHub repository that contain some words.",
        arguments_model=SearchFilesArguments,
        effect="read",
        run=search_files,
    ),
    IntegrationTool(
        name="read_repository_file",
        description="Read a text file, or list a directory, of a GitHub repository.",
        arguments_model=ReadFileArguments,
        effect="read",
        run=read_file,
    ),
]
