from typing import Literal

from pydantic import Field

from deskmates.core.schemas import ApiModel
from deskmates.tools.cards import Card

TravelMode = Literal["driving", "walking", "transit", "bicycling"]


class Coordinates(ApiModel):
    latitude: float
    longitude: float


class MapPlace(ApiModel):
    label: str
    address: str | None = Field(description="What a map app searches for. If null, it searches for `label`.")
    coordinates: Coordinates | None = Field(description="Only ones that the user or a tool result stated.")


class MapRoute(ApiModel):
    origin: MapPlace | None = Field(description="Null is the user's current location.")
    travel_mode: TravelMode


class MapCard(Card):
    kind: Literal["map"] = "map"
    destination: MapPlace
    route: MapRoute | None = Field(description="Null for a place without directions.")
