"""Composition of the ASGI application."""

from collections.abc import AsyncIterator, Callable, Sequence
from contextlib import AsyncExitStack, asynccontextmanager
from dataclasses import dataclass, field
from functools import cache, partial
from importlib.metadata import version

import socketio
from fastapi import FastAPI

from deskmates.core.body_limit import BodyLimitMiddleware
from deskmates.core.clock import Clock, SystemClock
from deskmates.core.error_handlers import register_error_handlers
from deskmates.core.request_log import RequestLogMiddleware
from deskmates.core.resources import Resources
from deskmates.core.schemas import ErrorResponse
from deskmates.core.settings import Settings
from deskmates.feature import Feature
from deskmates.features import create_features
from deskmates.jobs.runner import JobRunner
from deskmates.llm.clients import MultiProviderClient
from deskmates.openapi import build_openapi_document
from deskmates.realtime import RealtimeServer
from deskmates.scheduler import Scheduler
from deskmates.turns.loop import TurnDependencies
from deskmates.turns.message_attachments import AttachmentReader
from deskmates.turns.model_access import ModelAccess
from deskmates.turns.runner import TurnRunner
from deskmates.turns.summaries import ThreadSummarizer


@dataclass(frozen=True, kw_only=True)
class Adapters:
    """What the dev entry and tests hand in. Outside services are replaced through their URL settings."""

    clock: Clock = field(default_factory=SystemClock)
    extra_features: Sequence[Callable[[Resources], Feature]] = ()


def create_app(settings: Settings, adapters: Adapters) -> FastAPI:
    """Create the application. The database must be migrated before it starts."""
    resources = Resources(settings, adapters.clock)
    model_access = ModelAccess(resources, MultiProviderClient(lambda: resources.http_session))
    features = create_features(resources, model_access)
    features += [create_feature(resources) for create_feature in adapters.extra_features]

    tools = {tool.name: tool for feature in features for tool in feature.tools}
    context_providers = [provider for feature in features for provider in feature.context_providers]
    attachment_reader = AttachmentReader(
        [loader for feature in features for loader in feature.image_loaders],
        [describer for feature in features for describer in feature.attachment_describers],
    )
    fallback_responders = [responder for feature in features for responder in feature.fallback_responders]
    job_handlers = [handler for feature in features for handler in feature.job_handlers]
    periodic_tasks = [task for feature in features for task in feature.periodic_tasks]

    summarizer = ThreadSummarizer(resources.database, model_access)
    turn_runner = TurnRunner(
        TurnDependencies(
            resources,
            model_access,
            summarizer,
            tools,
            context_providers,
            attachment_reader,
            fallback_responders,
        )
    )
    realtime_server = RealtimeServer(resources, turn_runner)
    job_runner = JobRunner(resources, job_handlers)
    scheduler = Scheduler(
        periodic_tasks + turn_runner.periodic_tasks + job_runner.periodic_tasks, resources.signals
    )

    @asynccontextmanager
    async def lifespan(_app: FastAPI) -> AsyncIterator[None]:
        async with AsyncExitStack() as stack:
            stack.push_async_callback(resources.close)
            stack.push_async_callback(summarizer.close)
            await stack.enter_async_context(resources.signals)
            for feature in features:
                for create_lifespan in feature.lifespans:
                    await stack.enter_async_context(create_lifespan())
            async with realtime_server, turn_runner, job_runner, scheduler:
                yield

    app = FastAPI(
        title="Deskmates",
        version=version("deskmates"),
        lifespan=lifespan,
        docs_url=None,
        redoc_url=None,
        responses={"default": {"model": ErrorResponse, "description": "Error"}},
        generate_unique_id_function=lambda route: route.name,
    )
    app.state.resources = resources
    app.state.model_client = model_access.client
    app.state.scheduler = scheduler
    app.state.socket_server = realtime_server.socket_server
    app.state.tools = tools
    app.openapi = cache(partial(build_openapi_document, app))  # type: ignore[method-assign]
    register_error_handlers(app)
    for feature in features:
        for router in feature.routers:
            app.include_router(router)
        for hook in feature.hooks:
            resources.database.register_hook(hook)
    app.add_middleware(BodyLimitMiddleware, exempt_paths={"/attachments"})
    app.add_middleware(RequestLogMiddleware)
    app.add_middleware(lambda http_app: socketio.ASGIApp(realtime_server.socket_server, http_app))
    return app
