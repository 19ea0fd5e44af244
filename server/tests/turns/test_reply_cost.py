"""The database work of an ordinary reply."""

from uuid import UUID

from sqlalchemy import event

from deskmates.agents.models import Agent
from deskmates.turns.lifecycle import claim_after_enqueue
from deskmates.turns.service import enqueue_turn
from dev.statement_log import DATA_STATEMENT_PATTERN

MAX_STATEMENT_COUNT = 20


def record_committed_transactions(engine):
    """Return a list that receives the statements of each transaction when it commits."""
    transactions = []

    def record_statement(connection, _cursor, statement, *_arguments):
        if DATA_STATEMENT_PATTERN.match(statement):
            connection.info.setdefault("statements", []).append(statement)

    event.listen(engine, "begin", lambda connection: connection.info.pop("statements", None))
    event.listen(engine, "before_cursor_execute", record_statement)
    event.listen(
        engine, "commit", lambda connection: transactions.append(connection.info.pop("statements", []))
    )
    return transactions


async def test_reply_takes_two_transactions_with_a_bounded_statement_count(server, agent, socket):
    await socket.run_turn(agent)
    transactions = record_committed_transactions(server.resources.database.engine)

    await socket.run_turn(agent)

    reply_transactions = [
        statements for statements in transactions if "UPDATE agents" in " ".join(statements)
    ]
    assert len(reply_transactions) == 2
    assert sum(map(len, reply_transactions)) <= MAX_STATEMENT_COUNT


async def test_claim_after_enqueue_starts_an_older_queued_turn_first(server, agent):
    def enqueue_two_and_claim(session):
        stored_agent = session.get(Agent, UUID(agent["id"]))
        older_turn = enqueue_turn(session, stored_agent, "routine")
        session.flush()
        new_turn = enqueue_turn(session, stored_agent, "user")
        claim_after_enqueue(session, new_turn)
        states = [older_turn.state, new_turn.state]
        session.rollback()
        return states

    assert await server.resources.database.run_transaction(enqueue_two_and_claim) == ["running", "queued"]
