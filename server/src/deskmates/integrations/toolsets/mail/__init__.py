"""Mail tools."""

from deskmates.integrations.toolsets.mail.reading import READING_TOOLS
from deskmates.integrations.toolsets.mail.writing import WRITING_TOOLS

MAIL_TOOLS = [*READING_TOOLS, *WRITING_TOOLS]
