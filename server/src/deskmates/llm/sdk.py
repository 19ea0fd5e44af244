"""What the clients share. The `openai` and `anthropic` SDKs have the same exception names and transport."""

from collections.abc import Iterator
from contextlib import contextmanager
from types import ModuleType

import aiohttp
import httpx2

from deskmates.llm.errors import ModelTimeoutError, ModelUnavailableError, convert_error_response
from deskmates.llm.types import ModelConfig

CONNECT_TIMEOUT_SECONDS = 10
# The SDKs require a key, which local model servers ignore. It also keeps them from reading the environment's.
PLACEHOLDER_API_KEY = "none"


def build_timeout(config: ModelConfig) -> httpx2.Timeout:
    return httpx2.Timeout(config.stall_timeout_seconds, connect=CONNECT_TIMEOUT_SECONDS)


@contextmanager
def convert_sdk_errors(sdk: ModuleType) -> Iterator[None]:
    """Raise a `ModelError` without the SDK's exception, which holds the request headers, as its cause."""
    try:
        yield
    except sdk.APIStatusError as error:
        raise convert_error_response(error.status_code, error.body, error.response.headers) from None
    except (sdk.APITimeoutError, httpx2.TimeoutException):
        raise ModelTimeoutError("The model provider sent no data within the timeout") from None
    except (sdk.APIError, httpx2.RequestError, aiohttp.ClientError) as error:
        raise ModelUnavailableError(f"The model request failed with {type(error).__name__}") from None
