from typing import Literal
from uuid import UUID

from deskmates.tools.cards import Card


class WebPageCard(Card):
    kind: Literal["web_page"] = "web_page"
    url: str
    title: str


class MonitorCard(Card):
    kind: Literal["monitor"] = "monitor"
    job_id: UUID
    url: str
    condition: str
    interval_minutes: int


class BrowseCard(Card):
    """The job's `result.steps` holds the steps so far, also while it runs."""

    kind: Literal["browse"] = "browse"
    job_id: UUID
    url: str
    goal: str


class BrowsingFailureCard(Card):
    kind: Literal["browsing_failure"] = "browsing_failure"
    url: str
    error_code: str
