from typing import Annotated

from pydantic import Field, StringConstraints

from deskmates.core.database import DatabaseSession
from deskmates.map_links.coordinates import is_stated_in_thread
from deskmates.map_links.schemas import Coordinates, MapCard, MapPlace, MapRoute, TravelMode
from deskmates.tools.types import DatabaseTool, Tool, ToolArguments, ToolResult, TurnContext

PlaceText = Annotated[str, StringConstraints(strip_whitespace=True, max_length=300)]


class PlaceArguments(ToolArguments):
    label: PlaceText = Field(min_length=1)
    address: PlaceText | None = Field(default=None, description="What to search for, with the city.")
    latitude: float | None = Field(
        default=None, ge=-90, le=90, description="Only if the user or a tool result gave it."
    )
    longitude: float | None = Field(default=None, ge=-180, le=180)


class DirectionsArguments(ToolArguments):
    destination: PlaceArguments
    origin: PlaceArguments | None = Field(default=None, description="Omit for the user's location.")
    travel_mode: TravelMode = "driving"


def _build_place(session: DatabaseSession, context: TurnContext, arguments: PlaceArguments) -> MapPlace:
    coordinates = None
    if arguments.latitude is not None and arguments.longitude is not None:
        candidate = Coordinates(latitude=arguments.latitude, longitude=arguments.longitude)
        coordinates = candidate if is_stated_in_thread(session, context.agent_id, candidate) else None
    return MapPlace(label=arguments.label, address=arguments.address or None, coordinates=coordinates)


def _build_result(card: MapCard) -> ToolResult:
    # The result repeats no argument, or a later call could cite it as the source of its coordinates.
    target = "at the coordinates" if card.destination.coordinates else "by searching for its address or label"
    return ToolResult(f"The user has a button that opens the place in a map app, {target}.", cards=[card])


def show_place(session: DatabaseSession, context: TurnContext, arguments: PlaceArguments) -> ToolResult:
    return _build_result(MapCard(destination=_build_place(session, context, arguments), route=None))


def show_directions(
    session: DatabaseSession, context: TurnContext, arguments: DirectionsArguments
) -> ToolResult:
    origin = _build_place(session, context, arguments.origin) if arguments.origin else None
    destination = _build_place(session, context, arguments.destination)
    route = MapRoute(origin=origin, travel_mode=arguments.travel_mode)
    return _build_result(MapCard(destination=destination, route=route))


MAP_TOOLS: list[Tool] = [
    DatabaseTool(
        name="show_place",
        description="Show a button that opens a place in the user's map app.",
        arguments_model=PlaceArguments,
        effect="read",
        run=show_place,
    ),
    DatabaseTool(
        name="show_directions",
        description="Show a button that opens directions in the user's map app. Gives no distance or time.",
        arguments_model=DirectionsArguments,
        effect="read",
        run=show_directions,
    ),
]
