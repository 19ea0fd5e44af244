"""Operator settings, read from `DESKMATES_*` environment variables and `.env`."""

from pathlib import Path
from typing import Annotated, Any, Literal, Self

from pydantic import (
    AfterValidator,
    BeforeValidator,
    Field,
    FilePath,
    IPvAnyNetwork,
    SecretStr,
    ValidationError,
    model_validator,
)
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict

from deskmates.core.host_names import normalize_host_pattern
from deskmates.core.public_keys import P256PublicKey, validate_key_set

ENVIRONMENT_PREFIX = "DESKMATES_"
REDIS_TIMEOUT_SECONDS = 2


class SettingsError(Exception):
    """A setting is missing or invalid."""


def _split_comma_separated(value: object) -> object:
    if isinstance(value, str):
        return [item.strip() for item in value.split(",") if item.strip()]
    return value


CommaSeparatedList = Annotated[list[str], NoDecode, BeforeValidator(_split_comma_separated)]
HostPattern = Annotated[str, AfterValidator(normalize_host_pattern)]
HostPatternList = Annotated[list[HostPattern], NoDecode, BeforeValidator(_split_comma_separated)]
HttpUrl = Annotated[str, Field(pattern=r"^https?://[^\s/]+\S*$")]
SmtpUrl = Annotated[str, Field(pattern=r"^smtps?://(\S+@)?[\w.-]+(:\d{1,5})?/?$")]
ModelVendor = Literal["openai", "anthropic", "gemini"]
ModelProvider = Literal[ModelVendor, "openai_compatible"]
ModelVendorList = Annotated[list[ModelVendor], NoDecode, BeforeValidator(_split_comma_separated)]


class Settings(BaseSettings):
    """One instance is shared by the process. Read a value where it is used, since it can change."""

    model_config = SettingsConfigDict(env_prefix=ENVIRONMENT_PREFIX, env_ignore_empty=True, extra="ignore")

    secret_key: SecretStr = Field(min_length=32)
    data_directory: Path = Path("data")
    public_url: HttpUrl = "http://localhost:8000"
    rate_limits_enabled: bool = True
    admin_token: SecretStr | None = None
    previous_secret_key: SecretStr | None = None
    trusted_proxies: Annotated[list[IPvAnyNetwork], NoDecode, BeforeValidator(_split_comma_separated)] = []
    shutdown_grace_seconds: float = Field(default=20, ge=0)

    database_url: str | None = Field(default=None, pattern=r"^postgres(ql)?(\+psycopg)?://\S+$", repr=False)
    redis_url: str | None = Field(default=None, pattern=r"^rediss?://\S+$", repr=False)
    storage_url: str | None = Field(
        default=None, pattern=r"^https?://[^:@/]+:[^@/]+@[^/]+/[\w.-]+(\?region=[\w-]+)?$", repr=False
    )

    smtp_url: SmtpUrl | None = Field(default=None, repr=False)
    mail_sender: str = "Deskmates <no-reply@localhost>"

    push_url: HttpUrl = "https://exp.host/--/api/v2/push"
    push_access_token: SecretStr | None = None

    llm_provider: ModelProvider = "openai_compatible"
    llm_base_url: HttpUrl | None = None
    llm_api_key: SecretStr | None = None
    llm_model: str | None = None
    llm_context_tokens: int = Field(default=32_000, ge=4_000)
    llm_stall_timeout_seconds: float = Field(default=120, gt=0)
    daily_token_quota_free: int = Field(default=500_000, ge=0)
    daily_token_quota_starter: int = Field(default=2_000_000, ge=0)
    daily_token_quota_plus: int = Field(default=5_000_000, ge=0)
    daily_token_quota_pro: int = Field(default=15_000_000, ge=0)

    personal_key_providers: ModelVendorList = ["openai", "anthropic", "gemini"]
    personal_key_context_tokens: int = Field(default=64_000, ge=4_000)
    openai_base_url: HttpUrl = "https://api.openai.com/v1"
    anthropic_base_url: HttpUrl = "https://api.anthropic.com"
    gemini_base_url: HttpUrl = "https://generativelanguage.googleapis.com/v1beta/openai"

    image_base_url: HttpUrl = "https://api.openai.com/v1"
    image_api_key: SecretStr | None = None
    image_model: str = "gpt-image-2.6-flare"
    image_quality: str = "medium"

    receipt_public_key: P256PublicKey | None = None
    reward_public_keys: Annotated[CommaSeparatedList, AfterValidator(validate_key_set)] = []
    reward_ad_units: CommaSeparatedList = []

    libreoffice_path: str = "soffice"
    tesseract_path: str = "tesseract"
    ocr_languages: CommaSeparatedList = ["eng", "spa", "chi_sim"]

    browsing_allowlist: HostPatternList = []
    private_host_allowlist: HostPatternList = []
    chromium_path: str | None = None
    browser_sandbox_enabled: bool = True
    max_browser_count: int = Field(default=4, ge=1)

    google_client_id: str | None = None
    google_client_secret: SecretStr | None = None
    microsoft_client_id: str | None = None
    microsoft_client_secret: SecretStr | None = None
    notion_client_id: str | None = None
    notion_client_secret: SecretStr | None = None
    slack_client_id: str | None = None
    slack_client_secret: SecretStr | None = None
    slack_signing_secret: SecretStr | None = None
    discord_client_id: str | None = None
    discord_client_secret: SecretStr | None = None
    discord_bot_token: SecretStr | None = None
    github_client_id: str | None = None
    github_client_secret: SecretStr | None = None
    jira_client_id: str | None = None
    jira_client_secret: SecretStr | None = None
    trello_api_key: SecretStr | None = None
    whatsapp_api_version: str = Field(default="v23.0", pattern=r"^v\d+\.\d+$")
    webhook_url: HttpUrl | None = None
    mail_ca_file: FilePath | None = None
    integration_url_overrides: dict[str, HttpUrl] = {}

    @model_validator(mode="after")
    def validate_model_settings(self) -> Self:
        if self.llm_provider == "openai_compatible" and self.llm_api_key and not self.llm_base_url:
            raise ValueError(
                "DESKMATES_LLM_BASE_URL is required for DESKMATES_LLM_PROVIDER=openai_compatible"
            )
        if (self.llm_api_key or self.llm_base_url) and not self.llm_model:
            raise ValueError("DESKMATES_LLM_MODEL is required when a model key or base URL is set")
        return self

    @property
    def webhook_base_url(self) -> str | None:
        """Providers deliver only over HTTPS, so a `public_url` without it cannot be the default."""
        url = self.webhook_url or (self.public_url if self.public_url.startswith("https://") else None)
        return url and url.rstrip("/")

    def build_public_url(self, path: str) -> str:
        return self.public_url.rstrip("/") + path


def load_settings(**overrides: Any) -> Settings:
    """Read the settings, or raise `SettingsError` with the name of each invalid one and no value."""
    overrides["_env_file"] = ".env"
    try:
        return Settings(**overrides)
    except ValidationError as error:
        lines = [
            f"{ENVIRONMENT_PREFIX}{str(detail['loc'][0]).upper()}: {detail['msg']}"
            if detail["loc"]
            else detail["msg"]
            for detail in error.errors()
        ]
        raise SettingsError("\n".join(lines)) from None
