from deskmates.tools.cards import ScreenLinkCard
from deskmates.tools.errors import ToolError

INTEGRATIONS_LINK = ScreenLinkCard(screen="integrations")
AGENT_FORM_LINK = ScreenLinkCard(screen="agent_edit")


class IntegrationUnavailableError(ToolError):
    code = "integration_unavailable"
    status_code = 409


class IntegrationNotConnectedError(ToolError):
    code = "integration_not_connected"


class IntegrationNotAllowedError(ToolError):
    code = "integration_not_allowed"


class ReconnectRequiredError(ToolError):
    code = "reconnect_required"

    def __init__(self, account_name: str) -> None:
        super().__init__(f"{account_name} must be connected again in Integrations.", [INTEGRATIONS_LINK])


class AccountAmbiguousError(ToolError):
    code = "account_ambiguous"


class AuthorizationExpiredError(ToolError):
    code = "authorization_expired"
    status_code = 404


class ScopesMissingError(ToolError):
    code = "scopes_missing"


class CredentialsRejectedError(ToolError):
    """The provider refused a token or password. The status is not 401, which would end the app's session."""

    code = "credentials_rejected"


class ProviderRateLimitedError(ToolError):
    code = "provider_rate_limited"
    status_code = 503


class ProviderUnavailableError(ToolError):
    code = "provider_unavailable"
    status_code = 502


class ProviderRejectedError(ToolError):
    """The provider refused the request, which therefore had no effect."""

    code = "provider_rejected"

    def __init__(self, message: str, provider_status: int | None = None) -> None:
        super().__init__(message)
        self.provider_status = provider_status


class TransferTooLargeError(ToolError):
    code = "transfer_too_large"
