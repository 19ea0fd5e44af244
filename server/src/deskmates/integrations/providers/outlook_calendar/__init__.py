from deskmates.integrations.providers.microsoft import declare_microsoft_provider
from deskmates.integrations.providers.outlook_calendar.service import OutlookCalendarService
from deskmates.integrations.toolsets.calendar import CALENDAR_TOOLS

OUTLOOK_CALENDAR = declare_microsoft_provider(
    "outlook_calendar",
    "Outlook Calendar",
    scopes=["Calendars.ReadWrite"],
    tools=CALENDAR_TOOLS,
    create_service=OutlookCalendarService,
)
