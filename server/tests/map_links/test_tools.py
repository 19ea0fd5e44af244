import pytest

from deskmates.map_links.coordinates import contains_coordinates
from deskmates.map_links.schemas import Coordinates
from dev.model_server import ScriptedReply
from dev.scripted_model.conversation import parse_conversation
from dev.scripted_model.stand_in import choose_reply

COORDINATES = {"latitude": -33.8568, "longitude": 151.2153}
COORDINATES_TEXT = "-33.8568, 151.2153"


async def exchange_messages(user, agent, user_text, reply_text="Noted."):
    user.server.model.queue_replies(ScriptedReply(reply_text))
    socket = await user.connect_socket()
    await socket.run_turn(agent, user_text)


async def get_shown_coordinates(user, agent):
    message = await user.run_tool(agent, "show_place", label="Opera House", **COORDINATES)
    return message["cards"][0]["destination"]["coordinates"]


async def test_place_without_coordinates_carries_its_address(user, agent):
    message = await user.run_tool(agent, "show_place", label="Dentist", address="12 High St, Leeds")

    destination = {"label": "Dentist", "address": "12 High St, Leeds", "coordinates": None}
    assert message["cards"] == [{"kind": "map", "destination": destination, "route": None}]


async def test_coordinates_from_the_user_are_kept(user, agent):
    await exchange_messages(user, agent, f"We meet at {COORDINATES_TEXT}")

    assert await get_shown_coordinates(user, agent) == COORDINATES


async def test_coordinates_from_a_tool_result_are_kept(user, agent):
    await user.request("POST", "/notes", json={"title": "Venue", "body": COORDINATES_TEXT})
    await user.run_tool(agent, "list_notes")

    assert await get_shown_coordinates(user, agent) == COORDINATES


async def test_coordinates_from_the_models_own_reply_are_dropped(user, agent):
    await exchange_messages(user, agent, "Where is it?", f"It is at {COORDINATES_TEXT}.")

    assert await get_shown_coordinates(user, agent) is None


async def test_repeating_a_call_does_not_validate_its_coordinates(user, agent):
    await user.run_tool(agent, "show_place", label=COORDINATES_TEXT, **COORDINATES)

    assert await get_shown_coordinates(user, agent) is None


async def test_coordinates_from_another_users_thread_are_dropped(user, agent, other_user):
    await exchange_messages(other_user, await other_user.create_agent(), COORDINATES_TEXT)

    assert await get_shown_coordinates(user, agent) is None


async def test_directions_check_each_end_separately(user, agent):
    await exchange_messages(user, agent, COORDINATES_TEXT)

    message = await user.run_tool(
        agent,
        "show_directions",
        destination={"label": "Opera House", **COORDINATES},
        origin={"label": "Central Station", "latitude": -33.8832, "longitude": 151.2070},
        travel_mode="walking",
    )

    (card,) = message["cards"]
    assert card["destination"]["coordinates"] == COORDINATES
    assert card["route"] == {
        "origin": {"label": "Central Station", "address": None, "coordinates": None},
        "travelMode": "walking",
    }


@pytest.mark.parametrize("arguments", [{"label": " "}, {"label": "Pole", "latitude": 91, "longitude": 0}])
async def test_invalid_place_fails_without_a_card(user, agent, arguments):
    message = await user.run_tool(agent, "show_place", **arguments)

    assert (message["error"]["code"], message["cards"]) == ("invalid_tool_arguments", [])


@pytest.mark.parametrize(
    "text",
    [
        "-33.856784, 151.215297",
        "https://maps.example/@-33.8568,151.2153,17z",
        "33.8568° S, 151.2153° E",
        "33°51'24.5\"S 151°12'55.1\"E",
        "-33,8568; 151,2153",
        "南纬33.8568，东经151.2153",
        '{"lng": 151.2153, "lat": -33.8568}',
    ],
)
def test_coordinate_notations_are_recognized(text):
    assert contains_coordinates(text, Coordinates(**COORDINATES))


@pytest.mark.parametrize("text", ["33.8568, 151.2153", "-33.8568", "-33.87, 151.21", "-33.8568, 2151.2153"])
def test_other_numbers_are_not_the_coordinates(text):
    assert not contains_coordinates(text, Coordinates(**COORDINATES))


@pytest.mark.parametrize(
    ("text", "expected_name", "expected_arguments"),
    [
        (
            f"Show the venue at {COORDINATES_TEXT} on the map",
            "show_place",
            {"label": "the venue", **COORDINATES},
        ),
        (
            "How do I get from Leeds to York by train?",
            "show_directions",
            {
                "destination": {"label": "York", "address": "York"},
                "origin": {"label": "Leeds", "address": "Leeds"},
                "travel_mode": "transit",
            },
        ),
    ],
)
def test_scripted_model_calls_the_map_tools(text, expected_name, expected_arguments):
    (call,) = choose_reply(parse_conversation({"messages": [{"role": "user", "content": text}]})).tool_calls

    assert (call.name, call.arguments) == (expected_name, expected_arguments)
