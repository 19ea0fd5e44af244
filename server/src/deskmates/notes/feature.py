from deskmates.feature import Feature
from deskmates.notes.router import router
from deskmates.notes.tools import NOTE_TOOLS


def create_notes_feature() -> Feature:
    return Feature(routers=[router], tools=NOTE_TOOLS)
