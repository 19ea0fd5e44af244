"""IMAP sessions. IMAPClient blocks, so each session runs in a thread."""

import asyncio
import imaplib
import socket
import ssl
import threading
from collections.abc import Callable, Sequence
from concurrent.futures import ThreadPoolExecutor
from contextlib import suppress
from typing import TYPE_CHECKING, TypeVar

from deskmates.core.addresses import resolve_allowed_addresses
from deskmates.integrations.client import ProviderClient
from deskmates.integrations.errors import (
    CredentialsRejectedError,
    ProviderRateLimitedError,
    ProviderRejectedError,
    ProviderUnavailableError,
)
from deskmates.integrations.providers.imap.tls import (
    CONNECT_TIMEOUT_SECONDS,
    READ_TIMEOUT_SECONDS,
    MailTlsError,
    create_tls_context,
)

if TYPE_CHECKING:
    from imapclient import IMAPClient

STARTTLS_PORT = 143
SESSION_TIMEOUT_SECONDS = 120
# RFC 5530 response codes with which a server refuses a login although the password may be right.
TEMPORARY_RESPONSE_CODES = ("[UNAVAILABLE]", "[LIMIT]", "[INUSE]", "[SERVERBUG]")

ResultT = TypeVar("ResultT")

# Slow mail servers must not occupy the threads that the rest of the server uses.
_executor = ThreadPoolExecutor(32, "imap")


def _open_client(addresses: Sequence[str], port: int, tls_context: ssl.SSLContext) -> "IMAPClient":
    from imapclient import IMAPClient, SocketTimeout

    timeout = SocketTimeout(CONNECT_TIMEOUT_SECONDS, READ_TIMEOUT_SECONDS)
    options = {"ssl": port != STARTTLS_PORT, "ssl_context": tls_context, "timeout": timeout}
    for address in addresses[:-1]:
        with suppress(OSError):
            return IMAPClient(address, port, **options)
    return IMAPClient(addresses[-1], port, **options)


def _log_in(imap: "IMAPClient", username: str, password: str) -> None:
    from imapclient.exceptions import LoginError

    try:
        # The LOGIN command carries only ASCII.
        (imap.login if (username + password).isascii() else imap.plain_login)(username, password)
    except LoginError as error:
        if isinstance(error.__context__, imaplib.IMAP4.abort):
            raise ProviderUnavailableError("IMAP: the connection closed during login") from None
        if any(code in str(error) for code in TEMPORARY_RESPONSE_CODES):
            raise ProviderRateLimitedError("IMAP: the server accepts no login at present") from None
        raise CredentialsRejectedError(f"IMAP: the server refused username={username}") from None


def _abort_socket(connection: socket.socket) -> None:
    with suppress(OSError):
        connection.shutdown(socket.SHUT_RDWR)


def _run_session(
    client: ProviderClient, addresses: Sequence[str], operation: Callable[["IMAPClient"], ResultT]
) -> ResultT:
    credentials = client.credentials
    host, port = credentials["imap_host"], int(credentials["imap_port"])
    tls_context = create_tls_context(host, client.settings.mail_ca_file)
    with _open_client(addresses, port, tls_context) as imap:
        # The read timeout alone would not end a server that sends one byte at a time.
        deadline_timer = threading.Timer(SESSION_TIMEOUT_SECONDS, lambda: _abort_socket(imap.socket()))
        deadline_timer.start()
        try:
            if port == STARTTLS_PORT:
                if not imap.has_capability("STARTTLS"):
                    raise MailTlsError(f"IMAP: host={host} does not offer STARTTLS")
                imap.starttls(tls_context)
            _log_in(imap, credentials["username"] or credentials["email"], credentials["password"])
            imap.normalise_times = False
            return operation(imap)
        finally:
            deadline_timer.cancel()


async def run_imap_operation(client: ProviderClient, operation: Callable[["IMAPClient"], ResultT]) -> ResultT:
    """Log in over verified TLS to a checked address, call `operation` and log out."""
    host = client.credentials["imap_host"]
    addresses = await resolve_allowed_addresses(client.settings, host)
    try:
        return await asyncio.get_running_loop().run_in_executor(
            _executor, _run_session, client, addresses, operation
        )
    except ssl.SSLError as error:
        raise MailTlsError(f"IMAP: TLS with host={host} failed: {error.reason}") from None
    except (OSError, imaplib.IMAP4.abort) as error:
        raise ProviderUnavailableError(f"IMAP: host={host} failed with {type(error).__name__}") from None
    except imaplib.IMAP4.error as error:
        raise ProviderRejectedError(f"IMAP: {str(error)[:300]}") from None
