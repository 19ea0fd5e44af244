"""The production server with one more external tool, which appends each send to a file."""

import asyncio
from pathlib import Path

import typer

from deskmates.app import Adapters, create_app
from deskmates.core.settings import load_settings
from deskmates.feature import Feature
from deskmates.serving import create_http_server
from deskmates.tools.types import AsyncTool, ToolArguments, ToolResult

# Widens the interval in which a kill falls between the send and its stored result.
RESPONSE_DELAY_SECONDS = 0.05


class SendArguments(ToolArguments):
    text: str


async def send_text(context, arguments):
    with Path("sends.txt").open("a") as file:
        file.write(f"{arguments.text}\n")
    await asyncio.sleep(RESPONSE_DELAY_SECONDS)
    return ToolResult("sent")


def main(command: str, port: int = 0):
    tool = AsyncTool(
        name="send_text", description="Send.", arguments_model=SendArguments, effect="external", run=send_text
    )
    app = create_app(load_settings(), Adapters(extra_features=[lambda resources: Feature(tools=[tool])]))
    create_http_server(app, "127.0.0.1", port).run()


if __name__ == "__main__":
    typer.run(main)
