"""The features that the server is composed of."""

from deskmates.accounts.router import router as accounts_router
from deskmates.admin.feature import create_admin_feature
from deskmates.agents.router import router as agents_router
from deskmates.agents.service import AgentDeleting, translate_guide_name
from deskmates.billing.feature import create_billing_feature
from deskmates.browsing.feature import create_browsing_feature
from deskmates.coins.router import router as coins_router
from deskmates.context_window.reading import READ_RESULT_TOOL
from deskmates.context_window.service import delete_window
from deskmates.context_window.tool_selection import LOAD_TOOLS_TOOL
from deskmates.core.health import router as health_router
from deskmates.core.hooks import Hook
from deskmates.core.resources import Resources
from deskmates.documents.extractor import TextExtractor
from deskmates.documents.feature import create_documents_feature
from deskmates.exports.router import router as exports_router
from deskmates.feature import Feature
from deskmates.guide.feature import create_guide_feature
from deskmates.handoffs.feature import create_handoffs_feature
from deskmates.history.feature import create_history_feature
from deskmates.images.feature import create_images_feature
from deskmates.integrations.feature import create_integrations_feature
from deskmates.jobs.router import router as jobs_router
from deskmates.jobs.service import cancel_agent_jobs
from deskmates.map_links.feature import create_map_links_feature
from deskmates.memories.feature import create_memories_feature
from deskmates.messages.router import router as messages_router
from deskmates.messages.service import ThreadClearing
from deskmates.model_keys.router import router as model_keys_router
from deskmates.notes.feature import create_notes_feature
from deskmates.purging.feature import create_purging_feature
from deskmates.push.feature import create_push_feature
from deskmates.reminders.feature import create_reminders_feature
from deskmates.routines.feature import create_routines_feature
from deskmates.search.feature import create_search_feature
from deskmates.sync.router import router as sync_router
from deskmates.tasks.feature import create_tasks_feature
from deskmates.turns.hooks import TURN_HOOKS
from deskmates.turns.model_access import ModelAccess
from deskmates.turns.router import router as turns_router
from deskmates.usage.router import router as usage_router
from deskmates.users.router import router as users_router
from deskmates.users.service import LanguageChanged


def _create_base_feature() -> Feature:
    return Feature(
        routers=[
            health_router,
            accounts_router,
            users_router,
            agents_router,
            messages_router,
            turns_router,
            jobs_router,
            coins_router,
            sync_router,
            exports_router,
        ],
        hooks=[
            Hook(AgentDeleting, cancel_agent_jobs),
            Hook(LanguageChanged, translate_guide_name),
            *TURN_HOOKS,
        ],
    )


def _create_model_feature() -> Feature:
    return Feature(
        routers=[model_keys_router, usage_router],
        tools=[READ_RESULT_TOOL, LOAD_TOOLS_TOOL],
        hooks=[Hook(ThreadClearing, delete_window)],
    )


def create_features(resources: Resources, model_access: ModelAccess) -> list[Feature]:
    extractor = TextExtractor(resources)
    return [
        _create_base_feature(),
        _create_model_feature(),
        create_tasks_feature(),
        create_reminders_feature(resources),
        create_routines_feature(resources),
        create_push_feature(resources),
        create_notes_feature(),
        create_memories_feature(resources),
        create_search_feature(resources, extractor),
        create_history_feature(),
        create_map_links_feature(),
        create_documents_feature(resources, extractor),
        create_browsing_feature(resources, model_access),
        create_images_feature(resources),
        create_handoffs_feature(resources),
        create_guide_feature(),
        create_integrations_feature(resources),
        create_billing_feature(resources),
        create_purging_feature(resources),
        create_admin_feature(resources),
    ]
