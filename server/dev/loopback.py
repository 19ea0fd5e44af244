"""Servers and routes that only this machine can reach."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from ipaddress import ip_address

from aiohttp import web
from fastapi import APIRouter, Depends, Request

from deskmates.core.errors import NotFoundError


@asynccontextmanager
async def serve_on_loopback(application: web.Application) -> AsyncIterator[str]:
    """Serve `application` on a free port and yield its base URL."""
    runner = web.AppRunner(application, access_log=None, handler_cancellation=True, shutdown_timeout=0.1)
    await runner.setup()
    await web.TCPSite(runner, "127.0.0.1", 0, backlog=1024).start()
    try:
        yield f"http://127.0.0.1:{runner.addresses[0][1]}"
    finally:
        await runner.cleanup()


async def _require_loopback_client(request: Request) -> None:
    if request.client is None or not ip_address(request.client.host).is_loopback:
        raise NotFoundError("This route answers only on the loopback interface")


def create_control_router() -> APIRouter:
    """Create a `/dev` router that other devices on the network cannot call."""
    return APIRouter(prefix="/dev", include_in_schema=False, dependencies=[Depends(_require_loopback_client)])
