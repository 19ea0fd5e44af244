"""The requests that the scripted model understands. The first match wins."""

from dev.scripted_model.intents.browsing import BROWSING_INTENTS
from dev.scripted_model.intents.documents import DOCUMENT_INTENTS
from dev.scripted_model.intents.integrations import INTEGRATION_INTENTS
from dev.scripted_model.intents.maintenance import MAINTENANCE_INTENTS
from dev.scripted_model.intents.map_links import MAP_INTENTS
from dev.scripted_model.intents.memories import MEMORY_INTENTS
from dev.scripted_model.intents.records import RECORD_INTENTS
from dev.scripted_model.intents.routines import ROUTINE_INTENTS
from dev.scripted_model.intents.runtime import RUNTIME_INTENTS

INTENT_GROUPS = [
    BROWSING_INTENTS,
    MAINTENANCE_INTENTS,
    DOCUMENT_INTENTS,
    RUNTIME_INTENTS,
    MEMORY_INTENTS,
    INTEGRATION_INTENTS,
    ROUTINE_INTENTS,
    MAP_INTENTS,
    RECORD_INTENTS,
]
INTENTS = [intent for group in INTENT_GROUPS for intent in group]
# The most general patterns are matched last, and their examples are the most useful.
EXAMPLES = [intent.example for group in reversed(INTENT_GROUPS) for intent in group if intent.example]
