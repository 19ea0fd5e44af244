from dataclasses import dataclass
from datetime import date, timedelta
from uuid import UUID

from sqlalchemy import bindparam, insert, update
from sqlmodel import col, func, select

from deskmates.core.database import DatabaseSession
from deskmates.core.timezones import convert_to_local_time
from deskmates.llm.configs import build_server_config
from deskmates.llm.errors import ModelError
from deskmates.llm.types import TokenUsage
from deskmates.usage.models import DailyUsage
from deskmates.usage.schemas import DailyUsagePublic, QuotaPublic, UsageReport
from deskmates.users.models import User
from deskmates.users.service import get_user

_COUNTER_NAMES = ("input_tokens", "output_tokens", "background_tokens", "server_key_tokens")

# These statements run for every reply, so they are built once.
_IS_USER_DAY = (col(DailyUsage.user_id) == bindparam("key_user_id")) & (
    col(DailyUsage.day) == bindparam("key_day")
)
_SELECT_SERVER_KEY_TOKENS = select(func.sum(DailyUsage.server_key_tokens)).where(_IS_USER_DAY)
_INCREMENT_COUNTERS = (
    update(DailyUsage)
    .where(_IS_USER_DAY, col(DailyUsage.agent_id) == bindparam("key_agent_id"))
    .values({name: getattr(DailyUsage, name) + bindparam(f"added_{name}") for name in _COUNTER_NAMES})
)


class QuotaExceededError(ModelError):
    code = "model_quota_exceeded"
    status_code = 429


@dataclass(frozen=True, kw_only=True)
class RequestUsage:
    """The token use of one model request."""

    user_id: UUID
    agent_id: UUID
    tokens: TokenUsage
    is_personal_key: bool
    is_background: bool


def get_local_date(session: DatabaseSession, user_id: UUID) -> date:
    return convert_to_local_time(session.current_time, get_user(session, user_id).timezone).date()


def record_usage(session: DatabaseSession, usage: RequestUsage) -> None:
    """Add to today's row. `get_local_date` locks the user, so no other transaction inserts it first."""
    key = {
        "user_id": usage.user_id,
        "day": get_local_date(session, usage.user_id),
        "agent_id": usage.agent_id,
    }
    counts = {
        "input_tokens": usage.tokens.input_tokens,
        "output_tokens": usage.tokens.output_tokens,
        "background_tokens": usage.tokens.total_tokens if usage.is_background else 0,
        "server_key_tokens": 0 if usage.is_personal_key else usage.tokens.total_tokens,
    }
    parameters = {f"key_{name}": value for name, value in key.items()}
    parameters |= {f"added_{name}": count for name, count in counts.items()}
    connection = session.connection()
    if connection.execute(_INCREMENT_COUNTERS, parameters).rowcount == 0:
        connection.execute(insert(DailyUsage), key | counts)


def _find_quota(session: DatabaseSession, user: User) -> QuotaPublic | None:
    if not session.settings.rate_limits_enabled:
        return None
    parameters = {"key_user_id": user.id, "key_day": get_local_date(session, user.id)}
    return QuotaPublic(
        used_tokens=session.connection().scalar(_SELECT_SERVER_KEY_TOKENS, parameters) or 0,
        limit_tokens=getattr(session.settings, f"daily_token_quota_{user.tier}"),
    )


def check_server_key_quota(session: DatabaseSession, user: User) -> None:
    quota = _find_quota(session, user)
    if quota and quota.used_tokens >= quota.limit_tokens:
        raise QuotaExceededError(
            f"used_tokens={quota.used_tokens} has reached the daily quota of {quota.limit_tokens} "
            f"for tier={user.tier}"
        )


def build_usage_report(session: DatabaseSession, user_id: UUID, day_count: int) -> UsageReport:
    user = get_user(session, user_id)
    today = get_local_date(session, user_id)
    days = [today - timedelta(days=offset) for offset in reversed(range(day_count))]
    statement = select(DailyUsage).where(
        DailyUsage.user_id == user_id, col(DailyUsage.day).between(days[0], today)
    )
    uses_server_key = user.byok_key_ref is None and build_server_config(session.settings) is not None
    return UsageReport(
        days=days,
        entries=[
            DailyUsagePublic.model_validate(row)
            for row in session.exec(statement.order_by(col(DailyUsage.day)))
        ],
        quota=_find_quota(session, user) if uses_server_key else None,
    )
