"""What a package contributes to the server."""

from collections.abc import Callable, Sequence
from contextlib import AbstractAsyncContextManager
from dataclasses import dataclass
from typing import Any

from fastapi import APIRouter

from deskmates.core.background import PeriodicTask
from deskmates.core.hooks import Hook
from deskmates.jobs.handlers import JobHandler
from deskmates.tools.types import Tool
from deskmates.turns.context import ContextProvider
from deskmates.turns.extensions import AttachmentDescriber, FallbackResponder, ImageLoader


@dataclass(frozen=True, kw_only=True)
class Feature:
    routers: Sequence[APIRouter] = ()
    tools: Sequence[Tool] = ()
    context_providers: Sequence[ContextProvider] = ()
    image_loaders: Sequence[ImageLoader] = ()
    attachment_describers: Sequence[AttachmentDescriber] = ()
    fallback_responders: Sequence[FallbackResponder] = ()
    job_handlers: Sequence[JobHandler] = ()
    periodic_tasks: Sequence[PeriodicTask] = ()
    hooks: Sequence[Hook[Any]] = ()
    # Entered before background work starts and exited after it has stopped.
    lifespans: Sequence[Callable[[], AbstractAsyncContextManager[object]]] = ()
