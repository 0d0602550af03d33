from datetime import timedelta

import pytest

from testing.factories import FacilityFactory
from wardbook.accounts.services.sessions import revoke_session, start_session
from wardbook.core.events import publish_access_change
from wardbook.core.models import update_row
from wardbook.dashboard import consumers
from wardbook.dashboard.tests.sockets import publish_beds_change, receive_close_code, run_sync

pytestmark = pytest.mark.django_db(transaction=True)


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


async def test_socket_without_a_first_message_times_out(open_socket, monkeypatch):
    monkeypatch.setattr(consumers, "AUTHENTICATION_TIMEOUT_SECONDS", 0.01)

    assert await receive_close_code(await open_socket()) == 4408
