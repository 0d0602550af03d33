import asyncio
from unittest.mock import AsyncMock

import pytest
from channels.layers import get_channel_layer

from wardbook.core.models import update_row
from wardbook.dashboard import consumers
from wardbook.dashboard.tests.sockets import (
    TIMEOUT_SECONDS,
    receive_close_code,
    receive_event,
    run_sync,
)

pytestmark = pytest.mark.django_db(transaction=True)


async def test_heartbeat_detects_a_deactivation_whose_event_was_lost(
    subscribe_as, nurse, monkeypatch
):
    monkeypatch.setattr(consumers, "HEARTBEAT_INTERVAL_SECONDS", 0.01)
    socket = await subscribe_as(nurse)

    await run_sync(update_row, nurse, active=False)

    async with asyncio.timeout(TIMEOUT_SECONDS):
        while "code" not in (message := await socket.receive_output(TIMEOUT_SECONDS)):
            pass
    assert message["code"] == 4403


async def test_idle_socket_receives_heartbeats(subscribe_as, nurse, monkeypatch):
    monkeypatch.setattr(consumers, "HEARTBEAT_INTERVAL_SECONDS", 0.01)
    socket = await subscribe_as(nurse)

    assert [await receive_event(socket) for _ in range(2)] == [{"type": "heartbeat"}] * 2


async def test_failing_channel_layer_closes_the_socket(subscribe_as, nurse, monkeypatch):
    monkeypatch.setattr(consumers, "HEARTBEAT_INTERVAL_SECONDS", 0.01)
    monkeypatch.setattr(get_channel_layer(), "send", AsyncMock(side_effect=ConnectionError))

    assert await receive_close_code(await subscribe_as(nurse)) == 4500
