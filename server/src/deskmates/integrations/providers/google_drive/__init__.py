from deskmates.integrations.providers.google import declare_google_provider
from deskmates.integrations.providers.google_drive.docs import DOCUMENT_TOOLS
from deskmates.integrations.providers.google_drive.drive import FILE_TOOLS
from deskmates.integrations.providers.google_drive.sheets import SHEET_TOOLS

# The Sheets and Docs APIs accept the Drive scope too.
GOOGLE_DRIVE = declare_google_provider(
    "google_drive", "Google Drive", scope="drive", tools=[*FILE_TOOLS, *SHEET_TOOLS, *DOCUMENT_TOOLS]
)
