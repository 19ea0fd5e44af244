"""The requests that the scripted model understands. The first match wins."""

from dev.scripted_model.intents.records import RECORD_INTENTS

INTENTS = [
    *RECORD_INTENTS,
]
