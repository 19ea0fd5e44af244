from deskmates.core.errors import DeskmatesError


class ModelError(DeskmatesError):
    status_code = 502


class ModelKeyMissingError(ModelError):
    code = "model_key_missing"
    status_code = 409


class ModelAuthError(ModelError):
    code = "model_auth_failed"


class ModelRateLimitedError(ModelError):
    code = "model_rate_limited"


class ModelUnavailableError(ModelError):
    code = "model_unavailable"


class ModelRequestRejectedError(ModelError):
    code = "model_request_rejected"


def convert_status_code(status_code: int) -> ModelError:
    """Map an HTTP status to an error. The response body is left out, since it can quote the key."""
    message = f"The model provider responded with status_code={status_code}"
    if status_code in (401, 403):
        return ModelAuthError(message)
    if status_code == 429:
        return ModelRateLimitedError(message)
    if status_code >= 500:
        return ModelUnavailableError(message)
    return ModelRequestRejectedError(message)
