"""Requests that the server makes for itself: a thread summary and the test of a personal key."""

from dev.model_server import ScriptedReply
from dev.scripted_model.conversation import Intent

MAINTENANCE_INTENTS = [
    Intent(
        example="",
        pattern=r"^Summary so far:",
        create_reply=lambda _match, _conversation: ScriptedReply("The user tried the scripted stand-in."),
    ),
    Intent(
        example="",
        pattern=r"^Reply with the word OK\.$",
        create_reply=lambda _match, _conversation: ScriptedReply("OK"),
    ),
]
