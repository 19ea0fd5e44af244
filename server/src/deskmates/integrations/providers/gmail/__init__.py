from deskmates.integrations.providers.gmail.service import GmailService
from deskmates.integrations.providers.google import declare_google_provider
from deskmates.integrations.toolsets.mail import MAIL_TOOLS

GMAIL = declare_google_provider(
    "gmail", "Gmail", scope="gmail.modify", tools=MAIL_TOOLS, create_service=GmailService
)
