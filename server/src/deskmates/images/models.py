from sqlalchemy import CheckConstraint
from sqlmodel import Field, SQLModel


class PriceRule(SQLModel, table=True):
    __tablename__ = "price_rules"
    __table_args__ = (CheckConstraint("coins_per_image > 0", name="price_positive"),)

    # An ISO country code, or `default`.
    region: str = Field(primary_key=True)
    coins_per_image: int
