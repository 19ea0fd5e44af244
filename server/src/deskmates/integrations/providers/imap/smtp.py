"""Mail submission. Commands are sent one by one, so that a failure before DATA is known to be harmless."""

import asyncio
import ssl
from collections.abc import AsyncIterator, Sequence
from contextlib import asynccontextmanager, suppress

import aiosmtplib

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
from deskmates.integrations.transport import build_unknown_outcome_error
from deskmates.tools.errors import ToolError

IMPLICIT_TLS_PORT = 465
DATA_TIMEOUT_SECONDS = 60


def _convert_error(host: str, error: Exception) -> ToolError:
    if isinstance(error, ssl.SSLError) or isinstance(error.__cause__, ssl.SSLError):
        return MailTlsError(f"SMTP: TLS with host={host} failed")
    if not isinstance(error, aiosmtplib.SMTPResponseException):
        return ProviderUnavailableError(f"SMTP: host={host} failed with {type(error).__name__}")
    message = f"SMTP: {error.code} {error.message[:300]}"
    if 400 <= error.code < 500:
        return ProviderRateLimitedError(message)
    if isinstance(error, aiosmtplib.SMTPAuthenticationError):
        return CredentialsRejectedError(message)
    return ProviderRejectedError(message)


async def _connect_client(smtp: aiosmtplib.SMTP, addresses: Sequence[str]) -> None:
    for address in addresses[:-1]:
        with suppress(aiosmtplib.SMTPConnectError):
            await smtp.connect(hostname=address, timeout=CONNECT_TIMEOUT_SECONDS)
            return
    await smtp.connect(hostname=addresses[-1])


@asynccontextmanager
async def open_smtp_session(client: ProviderClient) -> AsyncIterator[aiosmtplib.SMTP]:
    """Log in over verified TLS to a checked address."""
    credentials = client.credentials
    host, port = credentials["smtp_host"], int(credentials["smtp_port"])
    addresses = await resolve_allowed_addresses(client.settings, host)
    smtp = aiosmtplib.SMTP(
        port=port,
        use_tls=port == IMPLICIT_TLS_PORT,
        start_tls=False,
        tls_context=await asyncio.to_thread(create_tls_context, host, client.settings.mail_ca_file),
        local_hostname="[127.0.0.1]",
        timeout=READ_TIMEOUT_SECONDS,
    )
    try:
        await _connect_client(smtp, addresses)
        if port != IMPLICIT_TLS_PORT:
            await smtp.ehlo()
            if not smtp.supports_extension("starttls"):
                raise MailTlsError(f"SMTP: host={host} does not offer STARTTLS")
            await smtp.starttls()
        await smtp.login(credentials["username"] or credentials["email"], credentials["password"])
        yield smtp
        with suppress(aiosmtplib.SMTPException, OSError):
            await smtp.quit(timeout=1)
    except (aiosmtplib.SMTPException, OSError) as error:
        raise _convert_error(host, error) from None
    finally:
        smtp.close()


async def submit_message(
    client: ProviderClient, sender: str, recipients: Sequence[str], content: bytes
) -> list[str]:
    """Send `content` to the recipients that the server accepts, and return a warning for each other one."""
    async with open_smtp_session(client) as smtp:
        await smtp.mail(sender, options=[f"SIZE={len(content)}"] if smtp.supports_extension("size") else [])
        refusals = []
        for recipient in recipients:
            try:
                await smtp.rcpt(recipient)
            except aiosmtplib.SMTPRecipientRefused as refusal:
                refusals.append(refusal)
        if len(refusals) == len(recipients):
            raise refusals[0]
        try:
            await smtp.data(content, timeout=DATA_TIMEOUT_SECONDS)
        except aiosmtplib.SMTPDataError:
            raise
        except (aiosmtplib.SMTPException, OSError) as error:
            raise build_unknown_outcome_error(f"SMTP: {type(error).__name__} during DATA") from None
    return [f"Not sent to {refusal.recipient}: refused with code {refusal.code}" for refusal in refusals]
