"""An agent's daily token limit, which pauses its background work and never the user's own chat."""

from deskmates.agents.models import Agent
from deskmates.core.database import DatabaseSession
from deskmates.core.errors import DeskmatesError
from deskmates.core.localization import LocalizedText
from deskmates.messages.service import append_message
from deskmates.notifications.service import create_notification
from deskmates.tools.cards import ScreenLinkCard
from deskmates.usage.models import DailyUsage
from deskmates.usage.service import get_local_date
from deskmates.users.service import get_user

PAUSE_NOTICE = LocalizedText(
    en="Daily token limit reached. Background work is paused until tomorrow; you can still chat.",
    es="Límite diario de tokens alcanzado. El trabajo en segundo plano se pausa hasta mañana; "
    "puedes seguir chateando.",
    zh="已达到每日 token 上限。后台工作将暂停到明天，你仍然可以聊天。",
)


class AgentBudgetReachedError(DeskmatesError):
    code = "agent_budget_reached"
    status_code = 429

    def __init__(self, agent: Agent) -> None:
        super().__init__(f"agent_id={agent.id} has reached daily_token_limit={agent.daily_token_limit}")


def _find_usage_at_limit(session: DatabaseSession, agent: Agent) -> DailyUsage | None:
    if agent.daily_token_limit is None:
        return None
    key = (agent.user_id, get_local_date(session, agent.user_id), agent.id)
    usage = session.get(DailyUsage, key, populate_existing=True)
    return usage if usage and usage.input_tokens + usage.output_tokens >= agent.daily_token_limit else None


def check_agent_budget(session: DatabaseSession, agent: Agent) -> None:
    """Raise at the limit. This only reads; `admit_background_work` posts the notice."""
    if _find_usage_at_limit(session, agent):
        raise AgentBudgetReachedError(agent)


def admit_background_work(session: DatabaseSession, agent: Agent) -> bool:
    """Return whether the agent is below its limit. The day's first refusal tells the user."""
    usage = _find_usage_at_limit(session, agent)
    if usage is None:
        return True
    if (usage.notified_token_limit or 0) < (agent.daily_token_limit or 0):
        usage.notified_token_limit = agent.daily_token_limit
        text = PAUSE_NOTICE.format(get_user(session, agent.user_id).language)
        append_message(session, agent, "tool", text, cards=[ScreenLinkCard(screen="usage")])
        create_notification(session, agent.user_id, "budget", title=agent.name, body=text, agent_id=agent.id)
    return False
