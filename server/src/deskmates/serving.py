"""The HTTP server."""

import uvicorn
from fastapi import FastAPI

SHUTDOWN_TIMEOUT_SECONDS = 5
# Longer than a proxy keeps an idle connection, or it could send a request on one that is being closed.
KEEP_ALIVE_TIMEOUT_SECONDS = 130


def create_http_server(app: FastAPI, host: str, port: int) -> uvicorn.Server:
    config = uvicorn.Config(
        app,
        host=host,
        port=port,
        lifespan="on",
        ws="websockets-sansio",
        # Deltas are too small to gain from compression, which costs memory for each socket.
        ws_per_message_deflate=False,
        # The access log would hold query strings, and with them magic tokens.
        access_log=False,
        log_config=None,
        log_level="warning",
        forwarded_allow_ips=[str(network) for network in app.state.resources.settings.trusted_proxies],
        timeout_keep_alive=KEEP_ALIVE_TIMEOUT_SECONDS,
        timeout_graceful_shutdown=SHUTDOWN_TIMEOUT_SECONDS,
    )
    return uvicorn.Server(config)
