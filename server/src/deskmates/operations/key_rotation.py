"""Re-encryption of stored secrets with the current secret key."""

from sqlalchemy import Column, Connection, select, update
from sqlmodel import SQLModel

from deskmates.core.engine import open_connection
from deskmates.core.settings import Settings
from deskmates.core.vault import Vault


def _reencrypt_column(connection: Connection, vault: Vault, column: Column[str]) -> int:
    primary_key = list(column.table.primary_key)
    rows = connection.execute(select(column, *primary_key).where(column.is_not(None)).with_for_update()).all()
    for ciphertext, *key_values in rows:
        conditions = [key_column == value for key_column, value in zip(primary_key, key_values, strict=True)]
        new_ciphertext = vault.encrypt_secret(vault.decrypt_secret(ciphertext))
        connection.execute(update(column.table).where(*conditions).values({column: new_ciphertext}))
    return len(rows)


def reencrypt_secrets(settings: Settings) -> int:
    """Re-encrypt every `encrypted_*` column in one transaction, and return the number of values."""
    vault = Vault(settings)
    with open_connection(settings) as connection:
        return sum(
            _reencrypt_column(connection, vault, column)
            for table in SQLModel.metadata.tables.values()
            for column in table.columns
            if column.name.startswith("encrypted_")
        )
