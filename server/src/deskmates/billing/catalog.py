"""What each product id grants. Its price in money comes from the device's store."""

from deskmates.users.models import Tier

SUBSCRIPTION_TIERS: dict[str, Tier] = {
    "starter_monthly": "starter",
    "plus_monthly": "plus",
    "pro_monthly": "pro",
}

COIN_PACK_SIZES: dict[str, int] = {"coins_50": 50, "coins_150": 150, "coins_500": 500}
