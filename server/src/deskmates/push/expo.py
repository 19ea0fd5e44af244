"""The client of the Expo push API."""

import asyncio
from collections.abc import Sequence
from http import HTTPStatus
from typing import Any, Literal, TypeVar

import aiohttp
import structlog
from pydantic import AliasPath, BaseModel, Field, ValidationError

from deskmates.core.resources import Resources

logger = structlog.get_logger()

MAX_MESSAGES_PER_REQUEST = 100
MAX_MESSAGES_PER_SECOND = 600
MAX_RECEIPTS_PER_REQUEST = 300
REQUEST_TIMEOUT = aiohttp.ClientTimeout(total=15)
REQUEST_ERRORS = (aiohttp.ClientError, TimeoutError, ValidationError)

PushMessage = dict[str, Any]
ResponseT = TypeVar("ResponseT", bound=BaseModel)


class PushResult(BaseModel):
    """A ticket or a receipt."""

    status: Literal["ok", "error"]
    id: str | None = None
    error: str | None = Field(default=None, validation_alias=AliasPath("details", "error"))

    @property
    def is_device_unregistered(self) -> bool:
        return self.error == "DeviceNotRegistered"

    @property
    def is_retryable(self) -> bool:
        return self.status == "error" and self.error in (
            None,
            "MessageRateExceeded",
            "ExpoError",
            "ProviderError",
        )


class _TicketResponse(BaseModel):
    data: list[PushResult]


class _ReceiptResponse(BaseModel):
    data: dict[str, PushResult]


class ExpoPushClient:
    def __init__(self, resources: Resources) -> None:
        self._resources = resources

    async def send_messages(self, messages: Sequence[PushMessage]) -> list[PushResult]:
        """Return one ticket for each message. A failed request gives retryable tickets."""
        tickets: list[PushResult] = []
        for start_index in range(0, len(messages), MAX_MESSAGES_PER_REQUEST):
            batch = messages[start_index : start_index + MAX_MESSAGES_PER_REQUEST]
            batch_tickets, _ = await asyncio.gather(
                self._send_batch(batch), asyncio.sleep(len(batch) / MAX_MESSAGES_PER_SECOND)
            )
            tickets += batch_tickets
        return tickets

    async def fetch_receipts(self, receipt_ids: Sequence[str]) -> dict[str, PushResult]:
        """Return the receipts that are available, which is none if the request fails."""
        try:
            return (await self._post_json("getReceipts", {"ids": receipt_ids}, _ReceiptResponse)).data
        except REQUEST_ERRORS as error:
            _log_failure(error)
            return {}

    async def _send_batch(self, batch: Sequence[PushMessage]) -> list[PushResult]:
        try:
            tickets = (await self._post_json("send", batch, _TicketResponse)).data
            if len(tickets) == len(batch):
                return tickets
        except REQUEST_ERRORS as error:
            _log_failure(error)
            # One token of another Expo project fails the whole request, so it is isolated by bisection.
            if _get_status(error) == HTTPStatus.BAD_REQUEST and len(batch) > 1:
                middle = len(batch) // 2
                return await self._send_batch(batch[:middle]) + await self._send_batch(batch[middle:])
        return [PushResult(status="error")] * len(batch)

    async def _post_json(self, path: str, body: object, response_model: type[ResponseT]) -> ResponseT:
        settings = self._resources.settings
        token = settings.push_access_token
        async with self._resources.http_session.post(
            f"{settings.push_url.rstrip('/')}/{path}",
            json=body,
            headers={"Authorization": f"Bearer {token.get_secret_value()}"} if token else None,
            timeout=REQUEST_TIMEOUT,
            raise_for_status=True,
        ) as response:
            return response_model.model_validate_json(await response.read())


def _get_status(error: Exception) -> int | None:
    return error.status if isinstance(error, aiohttp.ClientResponseError) else None


def _log_failure(error: Exception) -> None:
    logger.warning("push_request_failed", error_type=type(error).__name__, status=_get_status(error))
