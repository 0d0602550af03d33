import uuid

import pytest

from testing.api import create_client, get_error, get_field_error_codes
from testing.factories import OtRoomFactory, StaffFactory
from wardbook.adt.services.discharges import discharge_patient
from wardbook.ot_cases.tests.support import (
    build_slot,
    create_requested_case,
    create_scheduled_case,
    create_started_case,
    post_booking,
    post_case_action,
)


def test_case_without_a_slot_is_requested(doctor, visit):
    response = post_booking(doctor, visit)

    assert (response.status_code, response.json()["status"]) == (201, "requested")


def test_surgeon_defaults_to_the_primary_doctor(admin, doctor, visit):
    assert post_booking(admin, visit).json()["surgeon_id"] == str(doctor.id)


def test_slot_lasts_60_minutes_by_default(doctor, visit, ot_room):
    ot_case = post_booking(doctor, visit, **build_slot(ot_room, "2027-03-02 14:00")).json()

    assert ot_case["status"] == "scheduled"
    assert ot_case["scheduled_end_at"] == "2027-03-02T15:00:00+05:30"


@pytest.mark.parametrize("missing_field", ["ot_room_id", "scheduled_at"])
def test_room_and_time_are_required_together(doctor, visit, ot_room, missing_field):
    slot = build_slot(ot_room, "2027-03-02 14:00", **{missing_field: None})

    assert get_field_error_codes(post_booking(doctor, visit, **slot)) == {missing_field: "required"}


def test_overlap_names_the_time_of_the_other_case(doctor, visit, ot_room):
    other_case = create_scheduled_case(
        doctor, "2027-03-02 23:00", ot_room=ot_room, duration_minutes=120
    )

    response = post_booking(doctor, visit, **build_slot(ot_room, "2027-03-03 00:30"))

    assert get_error(response) == (409, "ot_room_overlap")
    assert response.json()["params"] == {
        "ot_case_id": str(other_case.id),
        "ot_room_name": "Main OT",
        "scheduled_at": "2027-03-02T23:00:00+05:30",
        "scheduled_end_at": "2027-03-03T01:00:00+05:30",
    }


def test_refused_booking_leaves_no_case(doctor, visit, ot_room):
    create_started_case(doctor, "2027-03-02 10:00", ot_room=ot_room)

    post_booking(doctor, visit, **build_slot(ot_room, "2027-03-02 10:30"))

    assert not visit.ot_cases.exists()


@pytest.mark.parametrize("time_text", ["2027-03-02 22:00", "2027-03-03 01:00"])
def test_adjacent_slot_is_accepted(doctor, visit, ot_room, time_text):
    create_scheduled_case(doctor, "2027-03-02 23:00", ot_room=ot_room, duration_minutes=120)

    assert post_booking(doctor, visit, **build_slot(ot_room, time_text)).status_code == 201


def test_patient_cannot_be_booked_in_two_rooms_at_once(doctor, visit, ot_room):
    create_scheduled_case(doctor, "2027-03-02 14:00", visit=visit)

    response = post_booking(doctor, visit, **build_slot(ot_room, "2027-03-02 14:30"))

    assert get_error(response) == (409, "ot_patient_overlap")


def test_retried_booking_returns_the_first_case(doctor, visit, ot_room):
    body = build_slot(ot_room, "2027-03-02 14:00", id=uuid.uuid4())
    first_response = post_booking(doctor, visit, **body)

    second_response = post_booking(doctor, visit, **body)

    assert (second_response.status_code, second_response.json()) == (200, first_response.json())


@pytest.mark.parametrize(
    ("field_name", "value", "expected_code"),
    [
        ("procedure", "   ", "blank"),
        ("procedure", "x" * 201, "max_length"),
        ("duration_minutes", 0, "min_value"),
        ("duration_minutes", 10**12, "max_value"),
        ("scheduled_at", "2027-03-01T09:00:00+05:30", "ot_slot_too_old"),
        ("scheduled_at", "2027-03-03", "invalid"),
        ("scheduled_at", "0001-01-02T00:00:00Z", "ot_slot_too_old"),
        ("scheduled_at", "9999-12-31T23:59:00+05:30", "ot_slot_too_far_ahead"),
    ],
)
def test_invalid_value_names_its_field(doctor, visit, ot_room, field_name, value, expected_code):
    body = build_slot(ot_room, "2027-03-02 14:00", **{field_name: value})

    assert get_field_error_codes(post_booking(doctor, visit, **body)) == {field_name: expected_code}


@pytest.mark.parametrize(
    "scheduled_at", ["0001-01-01T00:00:00", "0001-01-01T00:00:00+05:30", "9999-12-31T23:59:59Z"]
)
def test_time_at_the_calendar_limit_is_refused(doctor, visit, ot_room, scheduled_at):
    response = post_booking(doctor, visit, ot_room_id=ot_room.id, scheduled_at=scheduled_at)

    assert response.status_code == 400


@pytest.mark.parametrize(
    "profile", [{"role": "nurse"}, {"role": "admin"}, {"role": "doctor", "active": False}]
)
def test_surgeon_must_be_an_active_doctor(doctor, visit, profile):
    surgeon = StaffFactory(facility=doctor.facility, **profile)

    response = post_booking(doctor, visit, surgeon_id=surgeon.id)

    assert get_field_error_codes(response) == {"surgeon_id": "not_a_doctor"}


def test_clinician_admin_can_be_the_surgeon(doctor, visit):
    surgeon = StaffFactory(facility=doctor.facility, role="admin", is_clinician=True)

    assert post_booking(doctor, visit, surgeon_id=surgeon.id).json()["surgeon_name"] == surgeon.name


def test_inactive_room_cannot_be_booked(doctor, visit):
    ot_room = OtRoomFactory(facility=doctor.facility, active=False)

    response = post_booking(doctor, visit, **build_slot(ot_room, "2027-03-02 14:00"))

    assert get_field_error_codes(response) == {"ot_room_id": "ot_room_inactive"}


def test_room_of_another_facility_does_not_exist(doctor, visit):
    response = post_booking(doctor, visit, **build_slot(OtRoomFactory(), "2027-03-02 14:00"))

    assert get_field_error_codes(response) == {"ot_room_id": "does_not_exist"}


def test_discharged_visit_cannot_be_booked(doctor, visit):
    discharge_patient(doctor, visit.id, discharge_type="routine")

    assert get_error(post_booking(doctor, visit)) == (409, "invalid_state")


def test_nurse_cannot_book(nurse, visit):
    assert get_error(post_booking(nurse, visit)) == (403, "permission_denied")


def test_clerk_assigns_a_slot_of_the_requested_duration(clerk, doctor, ot_room):
    ot_case = create_requested_case(doctor, duration_minutes=90)
    slot = build_slot(ot_room, "2027-03-02 14:00")

    response = post_case_action(clerk, ot_case, "schedule", **slot)

    assert response.json()["scheduled_end_at"] == "2027-03-02T15:30:00+05:30"


def test_case_can_be_rescheduled_across_its_own_slot(doctor, ot_room):
    ot_case = create_scheduled_case(doctor, "2027-03-02 14:00", ot_room=ot_room)
    slot = build_slot(ot_room, "2027-03-02 14:30", duration_minutes=45)

    response = post_case_action(doctor, ot_case, "schedule", **slot)

    assert response.json()["scheduled_end_at"] == "2027-03-02T15:15:00+05:30"


def test_rescheduling_into_a_booked_slot_is_refused(doctor, ot_room):
    create_scheduled_case(doctor, "2027-03-02 14:00", ot_room=ot_room)
    slot = build_slot(ot_room, "2027-03-02 13:30")

    response = post_case_action(doctor, create_scheduled_case(doctor), "schedule", **slot)

    assert get_error(response) == (409, "ot_room_overlap")


def test_started_case_cannot_be_rescheduled(doctor, ot_room):
    slot = build_slot(ot_room, "2027-03-02 14:00")

    response = post_case_action(doctor, create_started_case(doctor), "schedule", **slot)

    assert get_error(response) == (409, "invalid_state")


def test_doctor_changes_the_procedure_and_surgeon(doctor):
    surgeon = StaffFactory(facility=doctor.facility, role="doctor", name="Dr Bose")
    url = f"/ot-cases/{create_requested_case(doctor).id}"

    response = create_client(doctor).patch(url, {"procedure": "Biopsy", "surgeon_id": surgeon.id})

    assert (response.json()["procedure"], response.json()["surgeon_name"]) == ("Biopsy", "Dr Bose")


def test_completed_case_cannot_be_edited(doctor):
    ot_case = create_started_case(doctor)
    post_case_action(doctor, ot_case, "complete", notes="Uneventful")

    response = create_client(doctor).patch(f"/ot-cases/{ot_case.id}", {"procedure": "Biopsy"})

    assert get_error(response) == (409, "invalid_state")
