from uuid import UUID

from sqlmodel import select

from deskmates.coins.models import CoinLedger, LedgerReason
from deskmates.core.database import DatabaseSession
from deskmates.core.errors import DeskmatesError
from deskmates.users.service import allocate_revision, get_user


class InsufficientCoinsError(DeskmatesError):
    code = "insufficient_coins"
    status_code = 402


def append_ledger_entry(
    session: DatabaseSession, user_id: UUID, *, delta: int, reason: LedgerReason, ref_id: str
) -> CoinLedger:
    """Change the balance by `delta`, once for each pair of `reason` and `ref_id`."""
    user = get_user(session, user_id)
    statement = select(CoinLedger).filter_by(user_id=user_id, reason=reason, ref_id=ref_id)
    if existing_entry := session.exec(statement).first():
        return existing_entry
    if user.coin_balance + delta < 0:
        raise InsufficientCoinsError(f"coin_balance={user.coin_balance} is less than the price of {-delta}")
    entry = CoinLedger(
        user_id=user_id, delta=delta, reason=reason, ref_id=ref_id, created_at=session.current_time
    )
    session.add(entry)
    user.coin_balance += delta
    allocate_revision(session, user_id)
    return entry
