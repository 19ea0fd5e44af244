from deskmates.core.hooks import Hook
from deskmates.feature import Feature
from deskmates.guide.service import (
    add_help_topics,
    add_screen_links,
    create_fallback_reply,
    provide_guide_prompt,
)
from deskmates.guide.tools import READ_HELP_TOOL
from deskmates.turns.lifecycle import TurnEnded
from deskmates.turns.service import UserMessageStored


def create_guide_feature() -> Feature:
    return Feature(
        tools=[READ_HELP_TOOL],
        context_providers=[provide_guide_prompt],
        fallback_responders=[create_fallback_reply],
        hooks=[Hook(UserMessageStored, add_help_topics), Hook(TurnEnded, add_screen_links)],
    )
