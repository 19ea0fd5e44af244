"""Index `search_documents.terms`. On SQLite, triggers copy each insertion and deletion to an FTS5 table."""

from alembic import op

revision = "0003"
down_revision = "0002"

SQLITE_STATEMENTS = [
    """
    CREATE VIRTUAL TABLE search_index USING fts5(
        terms, content=search_documents, content_rowid=id, tokenize=ascii, detail=none, columnsize=0
    )
    """,
    "CREATE VIRTUAL TABLE search_index_instances USING fts5vocab(search_index, instance)",
    """
    CREATE TRIGGER search_documents_insert AFTER INSERT ON search_documents
    BEGIN INSERT INTO search_index (rowid, terms) VALUES (NEW.id, NEW.terms); END
    """,
    """
    CREATE TRIGGER search_documents_delete AFTER DELETE ON search_documents
    BEGIN INSERT INTO search_index (search_index, rowid, terms) VALUES ('delete', OLD.id, OLD.terms); END
    """,
]

POSTGRESQL_STATEMENTS = [
    "CREATE INDEX search_index ON search_documents USING gin (array_to_tsvector(string_to_array(terms, ' ')))"
]


def upgrade() -> None:
    is_sqlite = op.get_context().dialect.name == "sqlite"
    for statement in SQLITE_STATEMENTS if is_sqlite else POSTGRESQL_STATEMENTS:
        op.execute(statement)
