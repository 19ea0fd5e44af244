"""Model errors. None quotes the provider's response, which can contain the key."""

import re
from collections.abc import Mapping

from deskmates.core.errors import DeskmatesError


class ModelError(DeskmatesError):
    status_code = 502


class TransientModelError(ModelError):
    """The same request may succeed later."""

    retry_after_seconds: float | None = None


class ModelKeyMissingError(ModelError):
    code = "model_key_missing"
    status_code = 409


class ModelAuthError(ModelError):
    code = "model_auth_failed"


class ModelCreditExhaustedError(ModelError):
    code = "model_credit_exhausted"


class ModelRateLimitedError(TransientModelError):
    code = "model_rate_limited"


class ModelUnavailableError(TransientModelError):
    code = "model_unavailable"


class ModelTimeoutError(ModelError):
    code = "model_timed_out"
    status_code = 504


class ModelRequestRejectedError(ModelError):
    code = "model_request_rejected"


class ModelNotFoundError(ModelRequestRejectedError):
    pass


class ModelContextOverflowError(ModelError):
    code = "model_context_overflow"


class PersonalKeyRejectedError(ModelError):
    code = "personal_key_rejected"
    status_code = 422


class PersonalKeyOutOfCreditError(ModelError):
    code = "personal_key_out_of_credit"
    status_code = 422


class PersonalModelNotFoundError(ModelError):
    code = "personal_model_not_found"
    status_code = 422


# The user can correct these failures of a personal key in Settings, so they have their own codes.
PERSONAL_KEY_ERROR_TYPES: Mapping[type[ModelError], type[ModelError]] = {
    ModelAuthError: PersonalKeyRejectedError,
    ModelCreditExhaustedError: PersonalKeyOutOfCreditError,
    ModelNotFoundError: PersonalModelNotFoundError,
}

# Providers share no status or code for these failures, so they are recognized in the response body.
_CREDIT_PATTERN = re.compile(r"insufficient_quota|billing_error|credit balance is too low")
_INVALID_KEY_PATTERN = re.compile(r"api_key_invalid|valid api key|api key expired")
_OVERFLOW_PATTERN = re.compile(
    r"context[ _](length|window|size|limit)|prompt is too long|exceeds the maximum number of tokens"
)
_IMAGE_PATTERN = re.compile(r"image[ _](input|url)|multimodal")

# The HTTP status that corresponds to the `code` or `type` of an error event inside a stream.
_STREAM_ERROR_STATUS_PATTERNS = {
    401: re.compile(r"authentication|permission"),
    429: re.compile(r"rate_limit|^429$"),
    400: re.compile(r"invalid|image|policy|^400$"),
}


def _classify_error(status_code: int, body: object) -> type[ModelError]:
    text = str(body).lower()
    if status_code == 402 or _CREDIT_PATTERN.search(text):
        return ModelCreditExhaustedError
    if status_code in (401, 403) or _INVALID_KEY_PATTERN.search(text):
        return ModelAuthError
    if status_code == 429:
        return ModelRateLimitedError
    if status_code == 413 or _OVERFLOW_PATTERN.search(text):
        return ModelContextOverflowError
    if _IMAGE_PATTERN.search(text):
        return ModelRequestRejectedError
    if status_code == 408 or status_code >= 500:
        return ModelUnavailableError
    return ModelNotFoundError if status_code == 404 else ModelRequestRejectedError


def _parse_retry_after(headers: Mapping[str, str]) -> float | None:
    for name, unit_seconds in (("retry-after-ms", 0.001), ("retry-after", 1.0)):
        if re.fullmatch(r"\d+(\.\d+)?", value := headers.get(name, "")):
            return float(value) * unit_seconds
    return None


def convert_error_response(status_code: int, body: object, headers: Mapping[str, str]) -> ModelError:
    error = _classify_error(status_code, body)(f"The model provider responded with status_code={status_code}")
    if isinstance(error, TransientModelError):
        error.retry_after_seconds = _parse_retry_after(headers)
    return error


def convert_error_event(details: object) -> ModelError:
    """Convert the error object of an event that arrived in a stream with HTTP status 200."""
    kind = str(details.get("code") or details.get("type")) if isinstance(details, dict) else ""
    status_code = next(
        (status for status, pattern in _STREAM_ERROR_STATUS_PATTERNS.items() if pattern.search(kind)), 500
    )
    return _classify_error(status_code, details)("The model provider sent an error event in the stream")
