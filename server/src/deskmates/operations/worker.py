"""Background work without HTTP."""

import asyncio
import signal

import structlog
from fastapi import FastAPI

logger = structlog.get_logger()


async def run_background_work(app: FastAPI) -> None:
    """Run the application's turns, jobs and periodic tasks until SIGINT or SIGTERM."""
    stop_event = asyncio.Event()
    for signal_number in (signal.SIGINT, signal.SIGTERM):
        asyncio.get_running_loop().add_signal_handler(signal_number, stop_event.set)
    async with app.router.lifespan_context(app):
        logger.info("worker_started")
        await stop_event.wait()
