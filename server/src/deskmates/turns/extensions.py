"""Functions that features supply to the turn loop."""

from collections.abc import Awaitable, Callable, Sequence
from dataclasses import dataclass
from uuid import UUID

from deskmates.core.database import DatabaseSession
from deskmates.llm.types import ModelImage
from deskmates.tools.cards import Card
from deskmates.turns.models import Turn


@dataclass(frozen=True)
class FallbackReply:
    text: str
    cards: Sequence[Card] = ()


# Called when no model is configured or its request fails. None lets the turn fail with the model's error.
FallbackResponder = Callable[[DatabaseSession, Turn], FallbackReply | None]

# Receives a user id and one message's attachment ids, and returns the images among them.
ImageLoader = Callable[[UUID, Sequence[UUID]], Awaitable[Sequence[ModelImage]]]

# Receives the same arguments, and returns text to append to the message. It marks third-party text itself.
AttachmentDescriber = Callable[[UUID, Sequence[UUID]], Awaitable[str]]
