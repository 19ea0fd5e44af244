"""Bulk insertion of whole accounts, for tests and benchmarks."""

from collections import Counter, defaultdict
from collections.abc import Callable
from dataclasses import dataclass, field
from datetime import datetime, timedelta
from itertools import count
from random import Random
from string import ascii_lowercase
from typing import Any
from uuid import UUID

from sqlalchemy import Connection, insert
from sqlmodel import SQLModel

import deskmates.features  # noqa: F401  # Registers every table.
from deskmates.agents.models import AgentKind
from deskmates.attachments.formats import PDF
from deskmates.core.hashing import hash_text
from deskmates.search.full_text import encode_terms
from deskmates.search.models import SearchKind
from deskmates.search.sources import SOURCES
from dev.thread_seeding import build_thread_rows

Row = dict[str, Any]

SEARCH_KINDS: dict[str, SearchKind] = {
    str(source.model.__tablename__): kind for kind, source in SOURCES.items()
}
RECORD_TABLE_NAMES = (
    "tasks",
    "notes",
    "reminders",
    "routines",
    "attachments",
    "jobs",
    "approvals",
    "memories",
    "actions",
    "notifications",
    "coin_ledger",
)
HISTORY_DURATION = timedelta(days=7)
# All seeded attachments have the content that the caller stores under this key.
SHARED_STORAGE_KEY = "0" * 32


@dataclass(frozen=True, kw_only=True)
class AccountSize:
    agent_count: int = 0
    agent_kind: AgentKind = "text"
    # The first agent's thread has half of the messages.
    message_count: int = 0
    usage_day_count: int = 0
    # Keyed by a name in `RECORD_TABLE_NAMES`.
    row_counts: dict[str, int] = field(default_factory=dict)


@dataclass(frozen=True)
class SeededAccount:
    user_id: UUID
    email: str
    token: str
    agent_ids: list[UUID]


class AccountSeeder:
    """Collects the rows of accounts until `insert_rows`. The same `seed` gives the same ids and texts."""

    def __init__(self, seed: int, current_time: datetime) -> None:
        self._random = Random(seed)
        self._current_time = current_time
        self._rows_by_table: defaultdict[str, list[Row]] = defaultdict(list)
        self._partition_ids = count(1)
        words = [
            "".join(self._random.choices(ascii_lowercase, k=self._random.randint(3, 9))) for _ in range(5_000)
        ]
        self._sentences = [" ".join(self._random.choices(words, k=6)) for _ in range(2_000)]
        future_time = current_time + timedelta(days=30)
        self._value_builders: dict[str, Callable[[], Row]] = {
            "tasks": lambda: {"title": self._build_text(1), "done": self._random.random() < 0.9},
            "notes": lambda: {"title": self._build_text(1), "body": self._build_text(40)},
            "reminders": lambda: {"text": self._build_text(1), "fire_at": future_time, "due_at": future_time},
            "routines": lambda: {
                "title": self._build_text(1),
                "prompt": self._build_text(3),
                "rrule": "FREQ=DAILY",
                "timezone": "UTC",
                "starts_at": future_time.replace(tzinfo=None),
                "next_run_at": future_time,
            },
            "attachments": lambda: {
                "file_name": f"{self._build_text(1)}.pdf",
                "mime": PDF,
                "size_bytes": 1_000,
                "first_version_id": self._generate_id(),
                "storage_key": SHARED_STORAGE_KEY,
            },
            "jobs": lambda: {
                "type": "doc",
                "state": "succeeded",
                "title": self._build_text(1),
                "ended_at": current_time,
            },
            "approvals": lambda: {
                "tool_name": "send_mail",
                "arguments": "{}",
                "fields": self._build_fields(),
                "state": "approved",
                "expires_at": current_time,
            },
            "memories": lambda: {"text": self._build_text(2)},
            "actions": lambda: {
                "agent_name": "Ada",
                "origin": "user",
                "tool_name": "send_mail",
                "status": "succeeded",
                "fields": self._build_fields(),
            },
            "notifications": lambda: {"kind": "reply", "title": "Ada", "body": self._build_text(2)},
            "coin_ledger": lambda: {"delta": 50, "reason": "purchase", "ref_id": self._generate_id().hex},
        }

    def add_account(self, size: AccountSize, **user_values: Any) -> SeededAccount:
        """Add a user with a session, a device, the guide and the records of `size`, indexed for search."""
        user_id, token = self._generate_id(), self._generate_id().hex
        user: Row = {
            "id": user_id,
            "email": f"{user_id.hex}@example.com",
            "is_email_verified": True,
            "password_hash": None,
            "region": "US",
            "timezone": "UTC",
            "tier": "pro",
            "coin_balance": 50 * size.row_counts.get("coin_ledger", 0),
            "revision": 0,
            "partition_id": next(self._partition_ids),
            "created_at": self._current_time - HISTORY_DURATION,
        } | user_values
        self._rows_by_table["users"].append(user)
        session_id = self._add_row("user_sessions", user, token_hash=hash_text(token))
        self._add_row("devices", user, session_id=session_id, push_token=f"ExpoPushToken[{user_id}]")
        guide_id = self._add_agent(user, "Guide", "guide", turn_count=0)
        agent_ids = [
            self._add_agent(user, f"Agent {index}", size.agent_kind, turn_count)
            for index, turn_count in enumerate(self._distribute_turns(size))
        ]
        table_names = list(Counter(size.row_counts).elements())
        self._random.shuffle(table_names)
        for table_name in table_names:
            agent_id = self._random.choice(agent_ids or [guide_id])
            self._add_row(table_name, user, agent_id=agent_id, **self._value_builders[table_name]())
        for day_index in range(size.usage_day_count):
            day = self._current_time.date() - timedelta(days=day_index)
            for agent_id in agent_ids:
                self._add_row("daily_usage", user, day=day, agent_id=agent_id, input_tokens=1_000)
        self._add_row("search_partitions", user, id=user["partition_id"])
        return SeededAccount(user_id, user["email"], token, agent_ids)

    def insert_rows(self, connection: Connection) -> None:
        """Insert the accounts that were added since the previous call."""
        for table in SQLModel.metadata.sorted_tables:
            if rows := self._rows_by_table.pop(table.name, None):
                statement = insert(table)
                # RETURNING batches the rows into few statements. FTS5 writes a segment for each statement.
                is_indexed = table.name == "search_documents"
                connection.execute(statement.returning(table.c.id) if is_indexed else statement, rows)

    def _generate_id(self) -> UUID:
        return UUID(int=self._random.getrandbits(128), version=4)

    def _build_text(self, max_sentence_count: int) -> str:
        return " ".join(self._random.choices(self._sentences, k=self._random.randint(1, max_sentence_count)))

    def _build_fields(self) -> list[Row]:
        return [{"name": "body", "value": self._build_text(5), "editable": True}]

    def _distribute_turns(self, size: AccountSize) -> list[int]:
        turn_count = size.message_count // 2
        counts = Counter(self._random.choices(range(1, size.agent_count) or [0], k=turn_count // 2))
        counts[0] += turn_count - turn_count // 2
        return [counts[index] for index in range(size.agent_count)]

    def _add_row(self, table_name: str, user: Row, **values: Any) -> UUID:
        """Add a row under the user's next revision. The insertion ignores keys that are not its columns."""
        user["revision"] += 1
        created_at = user["created_at"] + timedelta(seconds=user["revision"])
        row_id: UUID = values.pop("id", None) or self._generate_id()
        self._rows_by_table[table_name].append(
            {
                "id": row_id,
                "user_id": user["id"],
                "revision": user["revision"],
                "created_at": created_at,
                "updated_at": created_at,
                **values,
            }
        )
        if kind := SEARCH_KINDS.get(table_name):
            self._add_search_document(user, kind, row_id, values)
        return row_id

    def _add_search_document(self, user: Row, kind: SearchKind, record_id: UUID, values: Row) -> None:
        # Each generated word is already a search term.
        terms = " ".join(values.get(name, "") for name in ("title", "body", "text")).split()
        self._rows_by_table["search_documents"].append(
            {f"{name}_id": record_id if name == kind else None for name in SEARCH_KINDS.values()}
            | {"user_id": user["id"], "kind": kind, "terms": encode_terms(user["partition_id"], kind, terms)}
        )

    def _add_agent(self, user: Row, name: str, kind: AgentKind, turn_count: int) -> UUID:
        agent_id, text, turn_id = self._generate_id(), None, None
        thread_values: Row = {"agent_id": agent_id, "timezone": "UTC"}
        for row in build_thread_rows(first_sequence=1, message_count=2 * turn_count):
            if row["role"] == "user":
                turn_values = {"sequence": row["sequence"], "client_message_id": self._generate_id().hex}
                turn_id = self._add_row(
                    "turns", user, state="done", origin="user", **thread_values | turn_values
                )
            text = self._build_text(2 if row["role"] == "user" else 10)
            self._add_row("messages", user, **thread_values | row | {"text": text, "turn_id": turn_id})
        return self._add_row(
            "agents",
            user,
            id=agent_id,
            name=name,
            kind=kind,
            icon="A",
            last_sequence=2 * turn_count,
            last_read_sequence=2 * turn_count,
            last_message_text=text and text[:160],
        )
