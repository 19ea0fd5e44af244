from deskmates.core.errors import InvalidInputError
from deskmates.integrations.addresses import normalize_address
from deskmates.integrations.client import ProviderClient
from deskmates.integrations.provider import Account, Provider, TokenForm
from deskmates.integrations.providers.imap.service import ImapMailService
from deskmates.integrations.providers.imap.sessions import run_imap_operation
from deskmates.integrations.providers.imap.smtp import open_smtp_session
from deskmates.integrations.schemas import CredentialField
from deskmates.integrations.toolsets.mail import MAIL_TOOLS

HOST_PATTERN = r"^[A-Za-z0-9.-]{1,253}$"
PORT_PATTERN = r"^([1-9]\d{0,3}|[1-5]\d{4}|6[0-4]\d{3}|65[0-4]\d\d|655[0-2]\d|6553[0-5])$"


async def _fetch_account(client: ProviderClient) -> Account:
    try:
        address = normalize_address(client.credentials["email"])
    except ValueError as error:
        raise InvalidInputError(f"values.email: {error}") from None
    await run_imap_operation(client, lambda imap: imap.select_folder("INBOX", readonly=True))
    async with open_smtp_session(client):
        return Account(id=address.lower(), label=address, grant_id=f"imap:{address.lower()}")


IMAP = Provider(
    id="imap",
    name="IMAP",
    authentication=TokenForm(
        fields=[
            CredentialField(name="email", kind="email", pattern=r"^[^\s@]+@[^\s@]+\.[^\s@]+$"),
            CredentialField(name="password", kind="secret"),
            CredentialField(name="imap_host", kind="host", pattern=HOST_PATTERN),
            CredentialField(name="imap_port", kind="number", pattern=PORT_PATTERN, default="993"),
            CredentialField(name="smtp_host", kind="host", pattern=HOST_PATTERN),
            CredentialField(name="smtp_port", kind="number", pattern=PORT_PATTERN, default="587"),
            CredentialField(name="username", kind="text", required=False),
        ],
        fetch_account=_fetch_account,
    ),
    tools=MAIL_TOOLS,
    create_service=ImapMailService,
)
