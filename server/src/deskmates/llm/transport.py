"""HTTP requests to a model provider. The vendors' SDKs cost too much CPU per token and memory."""

import io
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from typing import Any, TypeVar

import aiohttp
import orjson
from pydantic import BaseModel, ValidationError

from deskmates.llm.errors import ModelTimeoutError, ModelUnavailableError, convert_error_response
from deskmates.llm.streaming import ReplyAssembler, ReplyReader
from deskmates.llm.types import ModelConfig, ModelReply

ANTHROPIC_API_VERSION = "2026-10-21"
CONNECT_TIMEOUT_SECONDS = 10

ResponseT = TypeVar("ResponseT", bound=BaseModel)


class ModelTransport:
    """Sends requests to `config.base_url`. Every failure is raised as a `ModelError`."""

    def __init__(self, http_session: aiohttp.ClientSession, reader: ReplyReader, config: ModelConfig) -> None:
        self.config = config
        self._http_session = http_session
        self._reader = reader

    async def stream_reply(self, path: str, body: dict[str, Any], assembler: ReplyAssembler) -> ModelReply:
        encoded_body = orjson.dumps({"model": self.config.model, "stream": True, **body})
        payload = aiohttp.BytesIOPayload(io.BytesIO(encoded_body), content_type="application/json")
        async with self._send_request("POST", path, payload) as response:
            return await self._reader.read_reply(response, assembler)

    async def fetch_json(self, path: str, response_model: type[ResponseT]) -> ResponseT:
        async with self._send_request("GET", path) as response:
            return response_model.model_validate_json(await response.read())

    def _build_url(self, path: str) -> str:
        base_url = self.config.base_url.rstrip("/")
        # Anthropic documents its base URL without the `/v1` that the other providers include.
        if self.config.provider == "anthropic" and not base_url.endswith("/v1"):
            base_url += "/v1"
        return base_url + path

    def _build_headers(self) -> dict[str, str]:
        headers = {"Authorization": f"Bearer {self.config.api_key}"} if self.config.api_key else {}
        if self.config.provider == "anthropic":
            headers["anthropic-version"] = ANTHROPIC_API_VERSION
        return headers

    @asynccontextmanager
    async def _send_request(
        self, method: str, path: str, payload: aiohttp.Payload | None = None
    ) -> AsyncIterator[aiohttp.ClientResponse]:
        """An error is raised without aiohttp's exception, which holds the request headers, as its cause."""
        try:
            async with self._http_session.request(
                method,
                self._build_url(path),
                data=payload,
                headers=self._build_headers(),
                allow_redirects=False,
                timeout=aiohttp.ClientTimeout(
                    connect=CONNECT_TIMEOUT_SECONDS, sock_read=self.config.stall_timeout_seconds
                ),
            ) as response:
                if response.status >= 300:
                    raise convert_error_response(response.status, await response.read(), response.headers)
                yield response
        except TimeoutError:
            raise ModelTimeoutError("The model provider sent no data within the timeout") from None
        except (aiohttp.ClientError, ValidationError) as error:
            raise ModelUnavailableError(f"The model request failed with {type(error).__name__}") from None
