"""The read-only operator status: which parts of the server are set up."""

from collections.abc import Callable, Sequence
from dataclasses import dataclass
from typing import Literal
from urllib.parse import urlsplit

from fastapi import APIRouter, Depends, Request
from pydantic import Field

from deskmates.billing.reward_callbacks import are_rewards_available
from deskmates.browsing.browser.chromium import find_browser_error
from deskmates.core.resources import ResourcesDependency
from deskmates.core.schemas import ApiModel
from deskmates.core.settings import Settings
from deskmates.documents.programs import find_programs
from deskmates.integrations.service import list_available_names
from deskmates.llm.configs import build_server_config
from deskmates.users.sessions import get_current_user_id

StatusGroup = Literal["models", "tools", "store", "delivery"]


class StatusCheckPublic(ApiModel):
    name: str
    group: StatusGroup
    state: Literal["configured", "missing"]
    details: list[str] = Field(description="Values shown as they are, such as a model name. Never a secret.")


class ServerStatus(ApiModel):
    version: str
    checks: list[StatusCheckPublic]


@dataclass(frozen=True)
class StatusCheck:
    name: str
    group: StatusGroup
    is_configured: Callable[[Settings], bool]
    # Every signed-in user can read these values.
    list_details: Callable[[Settings], Sequence[str | None]] = lambda _settings: ()

    def evaluate_settings(self, settings: Settings) -> StatusCheckPublic:
        if not self.is_configured(settings):
            return StatusCheckPublic(name=self.name, group=self.group, state="missing", details=[])
        details = [detail for detail in self.list_details(settings) if detail]
        return StatusCheckPublic(name=self.name, group=self.group, state="configured", details=details)


STATUS_CHECKS = [
    StatusCheck(
        "text_model",
        "models",
        lambda settings: build_server_config(settings) is not None,
        lambda settings: [settings.llm_model],
    ),
    StatusCheck(
        "image_model",
        "models",
        lambda settings: settings.image_api_key is not None,
        lambda settings: [settings.image_model],
    ),
    StatusCheck("ocr", "tools", lambda settings: find_programs(settings).tesseract_path is not None),
    StatusCheck("pdf_export", "tools", lambda settings: find_programs(settings).libreoffice_path is not None),
    StatusCheck("browser", "tools", lambda settings: find_browser_error(settings) is None),
    StatusCheck(
        "browsing_allowlist",
        "tools",
        lambda settings: bool(settings.browsing_allowlist),
        lambda settings: settings.browsing_allowlist,
    ),
    StatusCheck(
        "integrations", "tools", lambda settings: bool(list_available_names(settings)), list_available_names
    ),
    StatusCheck("purchases", "store", lambda settings: settings.receipt_public_key is not None),
    StatusCheck("rewards", "store", are_rewards_available),
    StatusCheck("mail", "delivery", lambda settings: settings.smtp_url is not None),
    StatusCheck(
        "push",
        "delivery",
        lambda settings: bool(settings.push_url),
        lambda settings: [urlsplit(settings.push_url).hostname],
    ),
]

router = APIRouter(tags=["operations"], dependencies=[Depends(get_current_user_id)])


# Synchronous, so that FastAPI runs checks that read the file system off the event loop.
@router.get("/status")
def get_status(resources: ResourcesDependency, request: Request) -> ServerStatus:
    checks = [check.evaluate_settings(resources.settings) for check in STATUS_CHECKS]
    return ServerStatus(version=request.app.version, checks=checks)
