import pytest

from testing.api import create_client, get_error, get_field_error_codes
from testing.factories import OtRoomFactory
from wardbook.audit.models import AuditEvent
from wardbook.ot_cases.tests.support import (
    create_scheduled_case,
    create_started_case,
    post_case_action,
)


def test_admin_creates_a_free_room(admin):
    body = {"name": " OT  1 ", "hourly_rate": "₹3,000"}

    room = create_client(admin).post("/ot-rooms", body).json()

    assert (room["name"], room["hourly_rate"], room["status"]) == ("OT 1", "3000.00", "free")


def test_room_name_is_unique_ignoring_case(admin, ot_room):
    response = create_client(admin).post("/ot-rooms", {"name": "main ot", "hourly_rate": "1"})

    assert get_field_error_codes(response) == {"name": "name_in_use"}


def test_room_cannot_be_renamed_to_a_name_in_use(admin, ot_room):
    other_room = OtRoomFactory(facility=admin.facility)

    response = create_client(admin).patch(f"/ot-rooms/{other_room.id}", {"name": "Main OT"})

    assert get_field_error_codes(response) == {"name": "name_in_use"}


def test_doctor_cannot_create_a_room(doctor):
    response = create_client(doctor).post("/ot-rooms", {"name": "OT 1", "hourly_rate": "1"})

    assert get_error(response) == (403, "permission_denied")


def test_doctor_cannot_change_a_rate(doctor, ot_room):
    response = create_client(doctor).patch(f"/ot-rooms/{ot_room.id}", {"hourly_rate": "1"})

    assert get_error(response) == (403, "permission_denied")


def test_list_holds_the_rooms_of_the_facility_in_numeric_order(clerk):
    OtRoomFactory(name="OT 1")
    for name in ("OT 10", "OT 2"):
        OtRoomFactory(facility=clerk.facility, name=name)

    rooms = create_client(clerk).get("/ot-rooms").json()["results"]

    assert [room["name"] for room in rooms] == ["OT 2", "OT 10"]


@pytest.mark.parametrize("create_case", [create_scheduled_case, create_started_case])
def test_room_with_a_booked_case_stays_active(admin, doctor, ot_room, create_case):
    create_case(doctor, ot_room=ot_room)

    response = create_client(admin).patch(f"/ot-rooms/{ot_room.id}", {"active": False})

    ot_room.refresh_from_db()
    assert get_error(response) == (409, "ot_room_has_cases")
    assert ot_room.active


def test_room_with_only_past_cases_can_be_deactivated(admin, doctor, ot_room):
    post_case_action(doctor, create_started_case(doctor, ot_room=ot_room), "complete", notes="Ok")

    response = create_client(admin).patch(f"/ot-rooms/{ot_room.id}", {"active": False})

    assert response.json()["active"] is False


def test_any_role_blocks_a_room_with_a_reason(clerk, ot_room):
    room = create_client(clerk).post(f"/ot-rooms/{ot_room.id}/block", {"reason": "Leak"}).json()

    assert (room["status"], room["block_reason"]) == ("blocked", "Leak")


def test_unblocking_clears_the_reason(clerk):
    ot_room = OtRoomFactory(facility=clerk.facility, status="blocked", block_reason="Leak")

    room = create_client(clerk).post(f"/ot-rooms/{ot_room.id}/unblock").json()

    assert (room["status"], room["block_reason"]) == ("free", "")


@pytest.mark.parametrize("action", ["block", "unblock"])
def test_room_in_use_cannot_be_blocked_or_unblocked(doctor, ot_room, action):
    create_started_case(doctor, ot_room=ot_room)

    response = create_client(doctor).post(f"/ot-rooms/{ot_room.id}/{action}", {"reason": "Leak"})

    assert get_error(response) == (409, "invalid_state")


def test_each_room_change_is_audited(admin):
    client = create_client(admin)
    room_id = client.post("/ot-rooms", {"name": "OT 1", "hourly_rate": "1"}).json()["id"]

    for changes in ({"hourly_rate": "2"}, {"active": False}, {"active": True}):
        client.patch(f"/ot-rooms/{room_id}", changes)
    client.post(f"/ot-rooms/{room_id}/block", {"reason": "Leak"})
    client.post(f"/ot-rooms/{room_id}/unblock")

    events = AuditEvent.objects.filter(entity_id=room_id).order_by("created_at")
    assert [event.action for event in events] == [
        "ot_room.created",
        "ot_room.updated",
        "ot_room.deactivated",
        "ot_room.reactivated",
        "ot_room.blocked",
        "ot_room.unblocked",
    ]
