from deskmates.tools.errors import ToolError


class BrowsingError(ToolError):
    pass


class InvalidUrlError(BrowsingError):
    code = "invalid_url"


class SiteNotAllowedError(BrowsingError):
    code = "site_not_allowed"

    def __init__(self) -> None:
        super().__init__("Site not allowed by operator")


class PageUnavailableError(BrowsingError):
    """A failure that a later attempt may not meet."""

    code = "page_unavailable"


class PageNotFoundError(BrowsingError):
    code = "page_not_found"


class PageTooLargeError(BrowsingError):
    code = "page_too_large"


class PageTimeoutError(BrowsingError):
    code = "page_timeout"


class PageUnsupportedError(BrowsingError):
    code = "page_unsupported"


class BrowserUnavailableError(BrowsingError):
    code = "browser_unavailable"


class BrowserSandboxError(BrowserUnavailableError):
    code = "browser_sandbox_unavailable"


class BrowserActionError(BrowsingError):
    code = "browser_action_failed"


class BrowseStepLimitError(BrowsingError):
    code = "browse_step_limit_reached"


class BrowseTimeLimitError(BrowsingError):
    code = "browse_time_limit_reached"


class BrowseLimitError(BrowsingError):
    code = "browse_limit_reached"


class MonitorLimitError(BrowsingError):
    code = "monitor_limit_reached"


def check_status_code(status_code: int) -> None:
    if status_code >= 400:
        error_type = PageNotFoundError if status_code in (404, 410) else PageUnavailableError
        raise error_type(f"The site responded with status_code={status_code}")
