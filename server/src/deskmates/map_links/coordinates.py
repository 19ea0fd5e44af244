"""The check that coordinates come from the thread. A model invents plausible but wrong ones."""

import re
from uuid import UUID

from sqlmodel import col, select

from deskmates.core.database import DatabaseSession
from deskmates.map_links.schemas import Coordinates
from deskmates.messages.models import Message

SEARCHED_MESSAGE_COUNT = 100
# About 60 m, which admits a value rounded to three decimal places.
TOLERANCE_DEGREES = 0.0006

# Matches "-33.8568", "33,8568 S" and 33°51'24"S. "O" is west in Spanish.
ANGLE_PATTERN = re.compile(
    r"""
    (?P<negative_prefix>[-\u2212]|南纬\s?|西经\s?)?
    (?<![\d.])(?P<degrees>\d{1,3}[.,]\d+|\d{1,3}(?=\s?[°º]))
    (?:\s?[°º]
        (?:\s?(?P<minutes>\d{1,2}(?:[.,]\d+)?)['\u2032\u2019]
            (?:\s?(?P<seconds>\d{1,2}(?:[.,]\d+)?)\\?["\u2033\u201d])?
        )?
    )?
    (?P<negative_suffix>\s?[SWO]\b)?
    """,
    re.VERBOSE,
)


def _parse_angle(match: re.Match[str]) -> float:
    degrees, minutes, seconds = (
        float((match[name] or "0").replace(",", ".")) for name in ("degrees", "minutes", "seconds")
    )
    sign = -1 if match["negative_prefix"] or match["negative_suffix"] else 1
    return sign * (degrees + minutes / 60 + seconds / 3600)


def contains_coordinates(text: str, coordinates: Coordinates) -> bool:
    angles = [_parse_angle(match) for match in ANGLE_PATTERN.finditer(text)]
    return all(
        any(abs(angle - expected_angle) <= TOLERANCE_DEGREES for angle in angles)
        for expected_angle in (coordinates.latitude, coordinates.longitude)
    )


def _get_source_text(message: Message) -> str:
    if message.tool_call is None:
        return f"{message.text}\n{message.model_text or ''}"
    # The error of a failed call can quote the model's own arguments.
    return (message.tool_call["result"] or "") if message.tool_call["status"] == "succeeded" else ""


def is_stated_in_thread(session: DatabaseSession, agent_id: UUID, coordinates: Coordinates) -> bool:
    statement = (
        select(Message)
        .where(Message.agent_id == agent_id, col(Message.role).in_(["user", "tool"]))
        .order_by(col(Message.sequence).desc())
        .limit(SEARCHED_MESSAGE_COUNT)
    )
    messages = session.exec(statement).all()
    return any(contains_coordinates(_get_source_text(message), coordinates) for message in messages)
