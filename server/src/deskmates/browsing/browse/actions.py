"""The tools of the model that operates a browser."""

import re
from abc import abstractmethod
from typing import Annotated, ClassVar

from pydantic import BeforeValidator, Field

from deskmates.browsing.browse.steps import StepAction
from deskmates.browsing.browser.session import BrowserSession
from deskmates.browsing.pages import extract_excerpt
from deskmates.browsing.sites import UrlText
from deskmates.tools.types import BaseTool, ToolArguments

# Models often copy the whole `[ref=e5]`.
ElementRef = Annotated[
    str,
    Field(pattern=r"^(f\d+)?e\d+$"),
    BeforeValidator(lambda value: str(value).strip("[] ").removeprefix("ref=")),
]


class BrowserAction(ToolArguments):
    step_action: ClassVar[StepAction]

    @abstractmethod
    async def run(self, browser: BrowserSession) -> str | None:
        """Return the text that the action reads, or None to show the model a new snapshot."""

    def describe_target(self, snapshot: str) -> str:
        """Return the accessible name of the action's element, if it has one."""
        ref = getattr(self, "ref", None)
        match = ref and re.search(rf'"(.*)".*\[ref={ref}\]', snapshot)
        return match[1] if match else ""


class OpenAction(BrowserAction):
    """Open a URL."""

    step_action = "open"
    url: UrlText

    async def run(self, browser: BrowserSession) -> None:
        await browser.open_url(self.url)

    def describe_target(self, snapshot: str) -> str:
        return self.url


class ClickAction(BrowserAction):
    """Click an element."""

    step_action = "click"
    ref: ElementRef

    async def run(self, browser: BrowserSession) -> None:
        await browser.click_element(self.ref)


class TypeAction(BrowserAction):
    """Replace the text of a field."""

    step_action = "type"
    ref: ElementRef
    text: str = Field(max_length=10_000, coerce_numbers_to_str=True)
    press_enter: bool = False

    async def run(self, browser: BrowserSession) -> None:
        await browser.type_text(self.ref, self.text, press_enter=self.press_enter)


class SelectAction(BrowserAction):
    """Choose an option of a drop-down list by its label."""

    step_action = "select"
    ref: ElementRef
    option: str = Field(coerce_numbers_to_str=True)

    async def run(self, browser: BrowserSession) -> None:
        await browser.select_option(self.ref, self.option)


class ReadAction(BrowserAction):
    """Read the page's text. Unlike a snapshot, it stays in your history."""

    step_action = "read"
    offset: int = Field(default=0, ge=0)

    async def run(self, browser: BrowserSession) -> str:
        return extract_excerpt((await browser.read_page(include_links=True)).text, self.offset)


class SnapshotAction(BrowserAction):
    """Get a new snapshot, or with offset a later part of a long one."""

    step_action = "read"
    offset: int = Field(default=0, ge=0)

    async def run(self, browser: BrowserSession) -> None:
        await browser.wait_until_settled()


class ScreenshotAction(BrowserAction):
    """Send the user a picture of the page. The last page is always sent."""

    step_action = "screenshot"

    async def run(self, browser: BrowserSession) -> None:
        await browser.save_screenshot()


class DownloadAction(BrowserAction):
    """Save the file behind a link or button for the user, or without ref the file that is open."""

    step_action = "download"
    ref: ElementRef | None = None

    async def run(self, browser: BrowserSession) -> None:
        await browser.download_file(self.ref)


_ACTION_TYPES: dict[str, type[BrowserAction]] = {
    "open": OpenAction,
    "click": ClickAction,
    "type": TypeAction,
    "select": SelectAction,
    "read": ReadAction,
    "snapshot": SnapshotAction,
    "screenshot": ScreenshotAction,
    "download": DownloadAction,
}

BROWSER_TOOLS = {
    name: BaseTool(
        name=name, description=action_type.__doc__ or "", arguments_model=action_type, effect="read"
    )
    for name, action_type in _ACTION_TYPES.items()
}
