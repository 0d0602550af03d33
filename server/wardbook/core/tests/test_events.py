import asyncio
import threading
from unittest.mock import AsyncMock

import pytest
from channels.layers import get_channel_layer

from testing.api import create_client
from testing.factories import BedFactory, PatientFactory
from wardbook.core import events

pytestmark = pytest.mark.django_db(transaction=True)

TIMEOUT_SECONDS = 20


def post_admission(doctor):
    body = {
        "patient_id": PatientFactory(facility=doctor.facility).id,
        "bed_id": BedFactory(facility=doctor.facility).id,
        "primary_doctor_id": doctor.id,
        "admitting_complaint": "Fever",
    }
    return create_client(doctor).post("/visits", body)


def test_admission_succeeds_when_the_channel_layer_fails(doctor, monkeypatch):
    error_logged = threading.Event()
    monkeypatch.setattr(get_channel_layer(), "group_send", AsyncMock(side_effect=ConnectionError))
    monkeypatch.setattr(events.logger, "error", lambda *args: error_logged.set())

    assert post_admission(doctor).status_code == 201
    assert error_logged.wait(TIMEOUT_SECONDS)


def test_admission_does_not_wait_for_a_hanging_channel_layer(doctor, monkeypatch):
    send_started, send_released, send_ended = (threading.Event() for _ in range(3))

    async def block_send(*args):
        send_started.set()
        await asyncio.to_thread(send_released.wait, TIMEOUT_SECONDS)
        send_ended.set()

    monkeypatch.setattr(get_channel_layer(), "group_send", block_send)
    monkeypatch.setattr(events, "SEND_TIMEOUT_SECONDS", None)

    assert post_admission(doctor).status_code == 201
    assert send_started.wait(TIMEOUT_SECONDS)
    assert not send_ended.is_set()
    send_released.set()
