"""Delivery of signals to the other server processes."""

import asyncio
from uuid import uuid4

import orjson
import structlog
from redis.asyncio import Redis
from redis.exceptions import RedisError

from deskmates.core.background import TaskSet
from deskmates.core.settings import REDIS_TIMEOUT_SECONDS
from deskmates.core.signals import Signal, SignalBus

logger = structlog.get_logger()

CHANNEL_NAME = "deskmates:signals"
RECONNECT_DELAY_SECONDS = 1
HEALTH_CHECK_INTERVAL_SECONDS = 10


class RedisSignalBus(SignalBus):
    """Local listeners are called directly, so they keep working while Redis is unavailable."""

    def __init__(self, redis_url: str) -> None:
        super().__init__()
        self._process_id = uuid4().hex
        self._tasks = TaskSet()
        self._unsent_signals: dict[tuple[str, str], None] = {}
        self._has_unsent_signals = asyncio.Event()
        self._redis = Redis.from_url(
            redis_url,
            socket_timeout=REDIS_TIMEOUT_SECONDS,
            health_check_interval=HEALTH_CHECK_INTERVAL_SECONDS,
        )

    async def __aenter__(self) -> None:
        self._tasks.start_task(self._publish_signals())
        self._tasks.start_task(self._maintain_subscription())

    async def __aexit__(self, *_exception_info: object) -> None:
        await self._tasks.close()
        await self._redis.aclose()

    def send_signal(self, signal: Signal, key: str) -> None:
        super().send_signal(signal, key)
        if not signal.is_local:
            self._unsent_signals[signal.name, key] = None
            self._has_unsent_signals.set()

    async def _publish_signals(self) -> None:
        while not self._tasks.is_closed:
            await self._has_unsent_signals.wait()
            self._has_unsent_signals.clear()
            signals, self._unsent_signals = list(self._unsent_signals), {}
            try:
                await self._redis.publish(CHANNEL_NAME, orjson.dumps([self._process_id, signals]))
            except RedisError as error:
                logger.warning("signals_not_published", error_type=type(error).__name__)

    async def _maintain_subscription(self) -> None:
        while not self._tasks.is_closed:
            try:
                await self._receive_signals()
            except RedisError as error:
                logger.warning("signal_subscription_lost", error_type=type(error).__name__)
                await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def _receive_signals(self) -> None:
        async with self._redis.pubsub(ignore_subscribe_messages=True) as subscription:
            await subscription.subscribe(CHANNEL_NAME)
            while not self._tasks.is_closed:
                if message := await subscription.get_message(timeout=HEALTH_CHECK_INTERVAL_SECONDS):
                    sender_id, signals = orjson.loads(message["data"])
                    if sender_id != self._process_id:
                        for name, key in signals:
                            super().send_signal(Signal(name), key)
