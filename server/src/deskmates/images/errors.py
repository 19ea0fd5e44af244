from deskmates.core.errors import DeskmatesError, InvalidStateError


class ImagesUnavailableError(DeskmatesError):
    code = "images_unavailable"
    status_code = 503


class PriceChangedError(InvalidStateError):
    code = "price_changed"


class ImagePromptRefusedError(DeskmatesError):
    code = "image_prompt_refused"


class ImageAccountError(DeskmatesError):
    """The provider refused the operator's key, quota or model name."""

    code = "image_account_error"


class ImageProviderBusyError(DeskmatesError):
    code = "image_provider_busy"

    def __init__(self, status_code: int, retry_after_seconds: int | None) -> None:
        super().__init__(f"The image API is overloaded: status_code={status_code}")
        self.retry_after_seconds = retry_after_seconds


class ImageProviderError(DeskmatesError):
    code = "image_provider_error"
