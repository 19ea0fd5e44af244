import asyncio

from deskmates.core import signals
from tests.support.waiting import TIMEOUT_SECONDS

SIGNAL = signals.Signal("test")


async def test_signal_sent_during_a_poll_starts_the_next_one(monkeypatch):
    monkeypatch.setattr(signals, "POLL_INTERVAL_SECONDS", 2 * TIMEOUT_SECONDS)
    bus, results = signals.SignalBus(), [False, False, True]

    async def is_met():
        bus.send_signal(SIGNAL, "key")
        return results.pop(0)

    await asyncio.wait_for(bus.wait_until(SIGNAL, "key", is_met), TIMEOUT_SECONDS)

    assert results == []


async def test_wait_ends_although_the_signal_was_lost(monkeypatch):
    monkeypatch.setattr(signals, "POLL_INTERVAL_SECONDS", 0)
    results = [False, True]

    async def is_met():
        return results.pop(0)

    await signals.SignalBus().wait_until(SIGNAL, "key", is_met)

    assert results == []
