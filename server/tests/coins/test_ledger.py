import pytest
from sqlalchemy.exc import IntegrityError
from sqlmodel import delete, select, update

from deskmates.coins.models import CoinLedger
from deskmates.users.models import User


@pytest.mark.parametrize("statement", [update(CoinLedger).values(delta=1000), delete(CoinLedger)])
async def test_database_rejects_a_changed_or_deleted_entry(server, user, statement):
    with pytest.raises(IntegrityError, match="append-only"):
        await server.database.run_transaction(lambda session: session.exec(statement))


async def test_database_rejects_a_negative_balance(server, user):
    with pytest.raises(IntegrityError, match="coin_balance_not_negative"):
        await server.database.run_transaction(
            lambda session: session.exec(update(User).values(coin_balance=-1))
        )


async def test_database_rejects_a_repeated_credit(server, user, clock):
    entry = CoinLedger(
        user_id=user.id, delta=20, reason="signup", ref_id=str(user.id), created_at=clock.get_current_time()
    )

    with pytest.raises(IntegrityError):
        await server.database.run_transaction(lambda session: session.add(entry))


async def test_deleting_a_user_cascades_to_their_entries(server, user, other_user):
    await server.database.run_transaction(lambda session: session.exec(delete(User).filter_by(id=user.id)))

    owner_ids = await server.database.run_query(
        lambda session: session.exec(select(CoinLedger.user_id)).all()
    )
    assert owner_ids == [other_user.id]


async def test_ledger_lists_only_the_users_own_entries(user, other_user):
    assert [entry["refId"] for entry in await user.list_items("/coins/ledger")] == [str(user.id)]
