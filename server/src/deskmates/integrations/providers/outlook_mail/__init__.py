from deskmates.integrations.providers.microsoft import declare_microsoft_provider
from deskmates.integrations.providers.outlook_mail.service import OutlookMailService
from deskmates.integrations.toolsets.mail import MAIL_TOOLS

OUTLOOK_MAIL = declare_microsoft_provider(
    "outlook_mail",
    "Outlook Mail",
    scopes=["Mail.ReadWrite", "Mail.Send"],
    tools=MAIL_TOOLS,
    create_service=OutlookMailService,
)
