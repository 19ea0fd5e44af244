import ssl
from functools import lru_cache
from pathlib import Path
from typing import Any

from deskmates.integrations.errors import ProviderUnavailableError

CONNECT_TIMEOUT_SECONDS = 6
READ_TIMEOUT_SECONDS = 30


class MailTlsError(ProviderUnavailableError):
    code = "mail_tls_failed"


class _HostPinnedContext(ssl.SSLContext):
    """Verifies the certificate against `host`, although the client was given a checked IP address."""

    host: str

    def wrap_socket(self, *args: Any, **kwargs: Any) -> ssl.SSLSocket:
        kwargs["server_hostname"] = self.host
        return super().wrap_socket(*args, **kwargs)

    def wrap_bio(self, *args: Any, **kwargs: Any) -> ssl.SSLObject:
        kwargs["server_hostname"] = self.host
        return super().wrap_bio(*args, **kwargs)


@lru_cache(maxsize=16)
def create_tls_context(host: str, extra_ca_file: Path | None) -> ssl.SSLContext:
    """Reads the system's certificates from disk, so call it off the event loop."""
    context = _HostPinnedContext(ssl.PROTOCOL_TLS_CLIENT)
    context.host = host
    context.load_default_certs()
    if extra_ca_file:
        context.load_verify_locations(extra_ca_file)
    return context
