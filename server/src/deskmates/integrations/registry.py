"""Every provider, in the order in which the app lists them."""

from deskmates.integrations.provider import Provider
from deskmates.integrations.providers.discord import DISCORD
from deskmates.integrations.providers.github import GITHUB
from deskmates.integrations.providers.gmail import GMAIL
from deskmates.integrations.providers.google_calendar import GOOGLE_CALENDAR
from deskmates.integrations.providers.google_drive import GOOGLE_DRIVE
from deskmates.integrations.providers.imap import IMAP
from deskmates.integrations.providers.jira import JIRA
from deskmates.integrations.providers.notion import NOTION
from deskmates.integrations.providers.outlook_calendar import OUTLOOK_CALENDAR
from deskmates.integrations.providers.outlook_mail import OUTLOOK_MAIL
from deskmates.integrations.providers.slack import SLACK
from deskmates.integrations.providers.telegram import TELEGRAM
from deskmates.integrations.providers.trello import TRELLO
from deskmates.integrations.providers.whatsapp import WHATSAPP

PROVIDER_GROUPS = {
    "calendar": [GOOGLE_CALENDAR, OUTLOOK_CALENDAR],
    "mail": [GMAIL, OUTLOOK_MAIL, IMAP],
}

PROVIDERS: dict[str, Provider] = {
    provider.id: provider
    for provider in (
        *PROVIDER_GROUPS["calendar"],
        *PROVIDER_GROUPS["mail"],
        GOOGLE_DRIVE,
        TRELLO,
        TELEGRAM,
        WHATSAPP,
        NOTION,
        SLACK,
        DISCORD,
        GITHUB,
        JIRA,
    )
}
