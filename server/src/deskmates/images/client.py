"""The client of an OpenAI-style `POST /images/generations`."""

import asyncio
import hashlib
from http import HTTPStatus
from uuid import UUID

import aiohttp
from pydantic import Base64Bytes, BaseModel, Field, ValidationError

from deskmates.core.resources import Resources
from deskmates.core.settings import Settings
from deskmates.images.errors import (
    ImageAccountError,
    ImagePromptRefusedError,
    ImageProviderBusyError,
    ImageProviderError,
    ImagesUnavailableError,
)
from deskmates.images.schemas import AspectRatio

REQUEST_TIMEOUT = aiohttp.ClientTimeout(total=300, sock_connect=10)
RETRY_DELAYS_SECONDS = (2, 8)
MAX_RETRY_DELAY_SECONDS = 60

IMAGE_SIZES: dict[AspectRatio, str] = {
    "square": "1024x1024",
    "landscape": "1536x1024",
    "portrait": "1024x1536",
}
REFUSAL_CODES = {"moderation_blocked", "content_policy_violation"}
ACCOUNT_ERROR_CODES = {"insufficient_quota", "billing_hard_limit_reached", "model_not_found"}


class _Image(BaseModel):
    b64_json: Base64Bytes


class _SuccessBody(BaseModel):
    data: list[_Image] = Field(min_length=1)


class _Error(BaseModel):
    code: str | None = None


class _ErrorBody(BaseModel):
    error: _Error


def get_api_key(settings: Settings) -> str:
    if settings.image_api_key is None:
        raise ImagesUnavailableError("DESKMATES_IMAGE_API_KEY is not set")
    return settings.image_api_key.get_secret_value()


def _decode_image(body: bytes) -> bytes:
    try:
        return _SuccessBody.model_validate_json(body).data[0].b64_json
    except ValidationError:
        raise ImageProviderError("The image API's response has no valid data[0].b64_json") from None


def _parse_error_code(body: bytes) -> str | None:
    try:
        return _ErrorBody.model_validate_json(body).error.code
    except ValidationError:
        return None


def _convert_error_response(response: aiohttp.ClientResponse, body: bytes) -> Exception:
    """The provider's message is dropped, because it can quote the API key."""
    error_code = _parse_error_code(body)
    if error_code in REFUSAL_CODES:
        return ImagePromptRefusedError(f"The image API refused the prompt: code={error_code}")
    if error_code in ACCOUNT_ERROR_CODES or response.status in (
        HTTPStatus.UNAUTHORIZED,
        HTTPStatus.FORBIDDEN,
    ):
        return ImageAccountError(
            f"The image API refused the key, quota or model: status_code={response.status}"
        )
    if response.status in (HTTPStatus.TOO_MANY_REQUESTS, HTTPStatus.SERVICE_UNAVAILABLE):
        retry_after = response.headers.get("Retry-After", "")
        return ImageProviderBusyError(response.status, int(retry_after) if retry_after.isdecimal() else None)
    return ImageProviderError(f"The image API failed: status_code={response.status}")


async def _request_image(resources: Resources, payload: dict[str, str]) -> bytes:
    settings = resources.settings
    try:
        async with resources.http_session.post(
            f"{settings.image_base_url.rstrip('/')}/images/generations",
            json=payload,
            headers={"Authorization": f"Bearer {get_api_key(settings)}"},
            timeout=REQUEST_TIMEOUT,
        ) as response:
            body = await response.read()
    except (aiohttp.ClientError, TimeoutError) as error:
        raise ImageProviderError(f"The image request failed with {type(error).__name__}") from None
    if not response.ok:
        raise _convert_error_response(response, body)
    return await asyncio.to_thread(_decode_image, body)


async def generate_image(
    resources: Resources, user_id: UUID, prompt: str, aspect_ratio: AspectRatio
) -> bytes:
    """Return the image file. Only 429 and 503 are retried: any other request may have been billed."""
    payload = {
        "model": resources.settings.image_model,
        "prompt": prompt,
        "size": IMAGE_SIZES[aspect_ratio],
        "quality": resources.settings.image_quality,
        "safety_identifier": hashlib.sha256(user_id.bytes).hexdigest(),
    }
    for default_delay in RETRY_DELAYS_SECONDS:
        try:
            return await _request_image(resources, payload)
        except ImageProviderBusyError as error:
            delay = default_delay if error.retry_after_seconds is None else error.retry_after_seconds
            await asyncio.sleep(min(delay, MAX_RETRY_DELAY_SECONDS))
    return await _request_image(resources, payload)
