from sqlmodel import Field, SQLModel


class SettingOverride(SQLModel, table=True):
    """A value that replaces the environment's. A secret is stored only in `encrypted_value`."""

    __tablename__ = "setting_overrides"

    name: str = Field(primary_key=True)
    # Text, since SQLite converts a bare number in a JSON column.
    value_json: str = "null"
    encrypted_value: str | None = None
