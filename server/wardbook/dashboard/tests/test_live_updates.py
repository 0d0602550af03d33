import asyncio
import threading
import uuid
from datetime import timedelta

import pytest
from channels.db import database_sync_to_async
from channels.layers import get_channel_layer
from channels.testing import WebsocketCommunicator

from config.asgi import application
from testing.api import create_client
from testing.factories import BedFactory, FacilityFactory, PatientFactory, create_visit
from wardbook.accounts.services.sessions import revoke_session, start_session
from wardbook.adt.services.discharges import discharge_patient
from wardbook.adt.services.transfers import request_transfer
from wardbook.core.events import (
    AlertKind,
    Resource,
    publish_access_change,
    publish_alert,
    publish_change,
)
from wardbook.core.models import update_row
from wardbook.dashboard import consumers

pytestmark = pytest.mark.django_db(transaction=True)

TIMEOUT_SECONDS = 20
BEDS_CHANGED = {
    "type": "occupancy.changed",
    "resources": ["beds"],
    "visit_id": None,
    "ward_id": None,
}


def run_sync(function, *args, **kwargs):
    return database_sync_to_async(function)(*args, **kwargs)


@pytest.fixture
async def open_socket():
    sockets = []

    async def connect_socket():
        sockets.append(WebsocketCommunicator(application, "/live"))
        await sockets[-1].connect(TIMEOUT_SECONDS)
        return sockets[-1]

    yield connect_socket
    for socket in sockets:
        await socket.disconnect(timeout=TIMEOUT_SECONDS)


@pytest.fixture
def subscribe_as(open_socket):
    async def authenticate_socket(staff):
        socket = await open_socket()
        token = await run_sync(start_session, staff.user)
        await socket.send_json_to({"token": token, "facility_id": str(staff.facility_id)})
        assert await receive_event(socket) == {"type": "ready"}
        return socket

    return authenticate_socket


async def receive_event(socket):
    return await socket.receive_json_from(TIMEOUT_SECONDS)


async def receive_close_code(socket):
    return (await socket.receive_output(TIMEOUT_SECONDS))["code"]


async def publish_beds_change(facility):
    await run_sync(publish_change, facility.id, [Resource.BEDS])


async def raise_alert(author, kind, **options):
    visit_id = uuid.uuid4()
    await run_sync(
        publish_alert, author.facility_id, kind, visit_id=visit_id, author_id=author.id, **options
    )
    return str(visit_id)


def post_admission(doctor):
    body = {
        "patient_id": PatientFactory(facility=doctor.facility).id,
        "bed_id": BedFactory(facility=doctor.facility).id,
        "primary_doctor_id": doctor.id,
        "admitting_complaint": "Fever",
    }
    return create_client(doctor).post("/visits", body)


async def raise_connection_error(*args, **kwargs):
    raise ConnectionError


async def test_admission_event_names_resources_and_no_patient_data(subscribe_as, nurse, doctor):
    socket = await subscribe_as(nurse)

    visit = await run_sync(create_visit, doctor)

    assert await receive_event(socket) == {
        "type": "occupancy.changed",
        "resources": ["dashboard", "visits", "beds"],
        "visit_id": str(visit.id),
        "ward_id": str(visit.ward_id),
    }


async def test_discharge_names_transfers_when_it_cancels_one(subscribe_as, doctor):
    visit = await run_sync(create_visit, doctor)
    await run_sync(request_transfer, doctor, visit_id=visit.id, target_kind="icu", reason="Sepsis")
    socket = await subscribe_as(doctor)

    await run_sync(discharge_patient, doctor, visit.id, discharge_type="routine")

    assert (await receive_event(socket))["resources"] == ["transfers"]


async def test_event_of_another_facility_is_not_delivered(subscribe_as, facility, nurse):
    socket = await subscribe_as(nurse)
    other_facility = await run_sync(FacilityFactory)

    await run_sync(publish_change, other_facility.id, [Resource.VISITS])
    await publish_beds_change(facility)

    assert await receive_event(socket) == BEDS_CHANGED


async def test_invalid_token_closes_the_socket_without_an_event(open_socket, facility):
    socket = await open_socket()
    await publish_beds_change(facility)

    await socket.send_json_to({"token": "invalid", "facility_id": str(facility.id)})

    assert await receive_close_code(socket) == 4401


async def test_facility_without_a_staff_profile_closes_the_socket(open_socket, nurse):
    socket = await open_socket()
    token = await run_sync(start_session, nurse.user)
    other_facility = await run_sync(FacilityFactory)

    await socket.send_json_to({"token": token, "facility_id": str(other_facility.id)})

    assert await receive_close_code(socket) == 4403


@pytest.mark.parametrize(
    "frame",
    [
        {"text_data": "not json"},
        {"text_data": "[]"},
        {"text_data": "[" * 100_000},
        {"text_data": '{"token": "टोकन", "facility_id": "1"}'},
        {"bytes_data": b"\x00"},
    ],
)
async def test_malformed_first_message_closes_the_socket(open_socket, frame):
    socket = await open_socket()

    await socket.send_to(**frame)

    assert await receive_close_code(socket) == 4400


async def test_socket_without_a_first_message_times_out(open_socket, monkeypatch):
    monkeypatch.setattr(consumers, "AUTHENTICATION_TIMEOUT_SECONDS", 0.01)

    assert await receive_close_code(await open_socket()) == 4408


async def test_sign_out_closes_the_socket(subscribe_as, nurse):
    socket = await subscribe_as(nurse)

    await run_sync(lambda: revoke_session(nurse.user.sessions.get()))

    assert await receive_close_code(socket) == 4401


async def test_session_timeout_closes_the_socket_before_the_next_event(
    subscribe_as, facility, nurse, time_machine
):
    socket = await subscribe_as(nurse)

    time_machine.move_to(timedelta(hours=facility.session_timeout_hours))
    await publish_beds_change(facility)

    assert await receive_close_code(socket) == 4401


async def test_deactivation_closes_the_socket(subscribe_as, nurse):
    socket = await subscribe_as(nurse)

    await run_sync(update_row, nurse, active=False)
    await run_sync(publish_access_change, nurse.user_id)

    assert await receive_close_code(socket) == 4403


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


async def test_role_change_stops_red_vitals_alerts(subscribe_as, facility, nurse, doctor):
    socket = await subscribe_as(nurse)
    await run_sync(update_row, nurse, role="staff")
    await run_sync(publish_access_change, nurse.user_id)

    await raise_alert(doctor, AlertKind.RED_VITALS, recipient_ids=[nurse.id])
    await publish_beds_change(facility)

    assert await receive_event(socket) == {"type": "access.changed"}
    assert await receive_event(socket) == BEDS_CHANGED


async def test_event_is_forwarded_without_a_database_check(
    subscribe_as, facility, nurse, monkeypatch
):
    socket = await subscribe_as(nurse)
    monkeypatch.setattr(consumers, "authenticate_socket", raise_connection_error)

    await publish_beds_change(facility)

    assert await receive_event(socket) == BEDS_CHANGED


async def test_idle_socket_receives_heartbeats(subscribe_as, nurse, monkeypatch):
    monkeypatch.setattr(consumers, "HEARTBEAT_INTERVAL_SECONDS", 0.01)
    socket = await subscribe_as(nurse)

    assert [await receive_event(socket) for _ in range(2)] == [{"type": "heartbeat"}] * 2


async def test_failing_channel_layer_closes_the_socket(subscribe_as, nurse, monkeypatch):
    monkeypatch.setattr(consumers, "HEARTBEAT_INTERVAL_SECONDS", 0.01)
    monkeypatch.setattr(get_channel_layer(), "send", raise_connection_error)

    assert await receive_close_code(await subscribe_as(nurse)) == 4500


async def test_urgent_transfer_alert_reaches_any_role(subscribe_as, clerk, doctor):
    socket = await subscribe_as(clerk)

    visit_id = await raise_alert(doctor, AlertKind.URGENT_TRANSFER)

    assert await receive_event(socket) == {
        "type": "alert.raised",
        "kind": "urgent_transfer",
        "visit_id": visit_id,
    }


async def test_alert_skips_its_author(subscribe_as, facility, doctor):
    socket = await subscribe_as(doctor)

    await raise_alert(doctor, AlertKind.URGENT_TRANSFER)
    await publish_beds_change(facility)

    assert await receive_event(socket) == BEDS_CHANGED


async def test_alert_skips_staff_who_are_not_recipients(subscribe_as, facility, nurse, doctor):
    socket = await subscribe_as(nurse)

    await raise_alert(doctor, AlertKind.RED_VITALS, recipient_ids=[uuid.uuid4()])
    await publish_beds_change(facility)

    assert await receive_event(socket) == BEDS_CHANGED


def test_admission_succeeds_when_the_channel_layer_fails(doctor, monkeypatch):
    monkeypatch.setattr(get_channel_layer(), "group_send", raise_connection_error)

    assert post_admission(doctor).status_code == 201


def test_admission_does_not_wait_for_a_hanging_channel_layer(doctor, monkeypatch):
    send_started, send_ended = threading.Event(), threading.Event()

    async def block_send(*args):
        send_started.set()
        try:
            await asyncio.Event().wait()
        finally:
            send_ended.set()

    monkeypatch.setattr(get_channel_layer(), "group_send", block_send)

    assert post_admission(doctor).status_code == 201
    assert send_started.wait(TIMEOUT_SECONDS)
    assert not send_ended.is_set()
