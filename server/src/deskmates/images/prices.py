"""The price of an image in each region."""

from uuid import UUID

from sqlmodel import select

from deskmates.core.database import DatabaseSession
from deskmates.core.errors import NotFoundError
from deskmates.images.models import PriceRule
from deskmates.users.service import get_user

DEFAULT_REGION = "default"
INITIAL_DEFAULT_PRICE = 5


def get_region_price(session: DatabaseSession, region: str) -> int:
    rule = session.get(PriceRule, region) or session.get(PriceRule, DEFAULT_REGION)
    return rule.coins_per_image if rule else INITIAL_DEFAULT_PRICE


def get_user_price(session: DatabaseSession, user_id: UUID) -> int:
    return get_region_price(session, get_user(session, user_id).region)


def list_price_rules(session: DatabaseSession) -> list[PriceRule]:
    """List the default rule, then the others by region."""
    default_rule = PriceRule(region=DEFAULT_REGION, coins_per_image=get_region_price(session, DEFAULT_REGION))
    statement = select(PriceRule).where(PriceRule.region != DEFAULT_REGION).order_by(PriceRule.region)
    return [default_rule, *session.exec(statement)]


def set_price_rule(session: DatabaseSession, region: str, coins_per_image: int) -> PriceRule:
    return session.merge(PriceRule(region=region, coins_per_image=coins_per_image))


def delete_price_rule(session: DatabaseSession, region: str) -> None:
    rule = session.get(PriceRule, region)
    if rule is None:
        raise NotFoundError(f"No price rule has region={region}")
    session.delete(rule)
