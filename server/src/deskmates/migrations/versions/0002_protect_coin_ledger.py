"""Make the coin ledger append-only. A row can be deleted only by the cascade from its deleted user."""

from alembic import op

revision = "0002"
down_revision = "0001"

SQLITE_STATEMENTS = [
    """
    CREATE TRIGGER coin_ledger_reject_update BEFORE UPDATE ON coin_ledger
    BEGIN SELECT RAISE(ABORT, 'coin_ledger is append-only'); END
    """,
    """
    CREATE TRIGGER coin_ledger_reject_delete BEFORE DELETE ON coin_ledger
    WHEN EXISTS (SELECT 1 FROM users WHERE id = OLD.user_id)
    BEGIN SELECT RAISE(ABORT, 'coin_ledger is append-only'); END
    """,
]

POSTGRESQL_STATEMENTS = [
    """
    CREATE FUNCTION reject_coin_ledger_change() RETURNS trigger LANGUAGE plpgsql AS $$
    BEGIN
        IF TG_OP = 'DELETE' AND NOT EXISTS (SELECT 1 FROM users WHERE id = OLD.user_id) THEN
            RETURN OLD;
        END IF;
        RAISE integrity_constraint_violation USING MESSAGE = 'coin_ledger is append-only';
    END $$
    """,
    """
    CREATE TRIGGER coin_ledger_reject_change BEFORE UPDATE OR DELETE ON coin_ledger
    FOR EACH ROW EXECUTE FUNCTION reject_coin_ledger_change()
    """,
]


def upgrade() -> None:
    is_sqlite = op.get_context().dialect.name == "sqlite"
    for statement in SQLITE_STATEMENTS if is_sqlite else POSTGRESQL_STATEMENTS:
        op.execute(statement)
