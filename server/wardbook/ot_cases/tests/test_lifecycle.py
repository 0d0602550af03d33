import pytest

from testing.api import create_client, get_error, get_field_error_codes
from testing.factories import OtRoomFactory, StaffFactory
from testing.times import parse_ist
from wardbook.audit.models import AuditEvent
from wardbook.ot_cases.tests.support import (
    build_slot,
    create_requested_case,
    create_scheduled_case,
    create_started_case,
    post_booking,
    post_case_action,
)

CLOSING_ACTIONS = [("complete", {"notes": "Uneventful"}), ("cancel", {"reason": "Unfit"})]


def test_starting_puts_the_room_in_use(doctor):
    ot_case = post_case_action(doctor, create_scheduled_case(doctor), "start").json()

    assert (ot_case["status"], ot_case["ot_room"]["status"]) == ("in_progress", "in_use")


@pytest.mark.parametrize("create_case", [create_requested_case, create_started_case])
def test_only_a_scheduled_case_starts(doctor, create_case):
    response = post_case_action(doctor, create_case(doctor), "start")

    assert get_error(response) == (409, "invalid_state")


def test_case_cannot_start_in_a_room_in_use(doctor, ot_room):
    create_started_case(doctor, ot_room=ot_room)
    next_case = create_scheduled_case(doctor, "2027-03-02 11:00", ot_room=ot_room)

    assert get_error(post_case_action(doctor, next_case, "start")) == (409, "ot_room_in_use")


def test_case_cannot_start_in_a_blocked_room(doctor):
    ot_room = OtRoomFactory(facility=doctor.facility, status="blocked")
    ot_case = create_scheduled_case(doctor, ot_room=ot_room)

    assert get_error(post_case_action(doctor, ot_case, "start")) == (409, "ot_room_blocked")


def test_visit_has_one_case_in_progress(doctor, visit):
    create_started_case(doctor, visit=visit)
    next_case = create_scheduled_case(doctor, "2027-03-02 11:00", visit=visit)

    response = post_case_action(doctor, next_case, "start")

    assert get_error(response) == (409, "ot_patient_in_another_case")


def test_unstarted_case_cannot_be_completed(doctor):
    response = post_case_action(doctor, create_scheduled_case(doctor), "complete", notes="Done")

    assert get_error(response) == (409, "invalid_state")


def test_overrun_into_the_next_slot_can_be_completed(doctor, ot_room, time_machine):
    ot_case = create_started_case(doctor, "2027-03-02 10:00", ot_room=ot_room)
    create_scheduled_case(doctor, "2027-03-02 11:00", ot_room=ot_room)
    time_machine.move_to(parse_ist("2027-03-02 11:40"))

    response = post_case_action(doctor, ot_case, "complete", notes="Adhesions")

    assert response.json()["status"] == "completed"


@pytest.mark.parametrize(("action", "body"), CLOSING_ACTIONS)
def test_closing_a_case_frees_its_room(doctor, action, body):
    response = post_case_action(doctor, create_started_case(doctor), action, **body)

    assert response.json()["ot_room"]["status"] == "free"


@pytest.mark.parametrize(("action", "body"), CLOSING_ACTIONS)
def test_closing_a_case_early_frees_its_slot(doctor, visit, ot_room, action, body):
    ot_case = create_started_case(doctor, "2027-03-02 10:00", ot_room=ot_room)
    post_case_action(doctor, ot_case, action, **body)

    response = post_booking(doctor, visit, **build_slot(ot_room, "2027-03-02 10:30"))

    assert response.status_code == 201


@pytest.mark.parametrize(("action", "body"), CLOSING_ACTIONS)
def test_closed_case_cannot_be_cancelled(doctor, action, body):
    ot_case = create_started_case(doctor)
    post_case_action(doctor, ot_case, action, **body)

    response = post_case_action(doctor, ot_case, "cancel", reason="Unfit")

    assert get_error(response) == (409, "invalid_state")


def test_cancelling_the_next_case_leaves_the_room_in_use(doctor, ot_room):
    create_started_case(doctor, ot_room=ot_room)
    next_case = create_scheduled_case(doctor, "2027-03-02 11:00", ot_room=ot_room)

    response = post_case_action(doctor, next_case, "cancel", reason="Unfit")

    assert response.json()["ot_room"]["status"] == "in_use"


def test_cancelling_keeps_the_reason(doctor):
    ot_case = post_case_action(
        doctor, create_requested_case(doctor), "cancel", reason="Unfit"
    ).json()

    assert (ot_case["status"], ot_case["cancel_reason"]) == ("cancelled", "Unfit")


@pytest.mark.parametrize(("action", "field_name"), [("complete", "notes"), ("cancel", "reason")])
def test_text_of_only_spaces_is_empty(doctor, action, field_name):
    response = post_case_action(
        doctor, create_started_case(doctor), action, **{field_name: " \n\u200b"}
    )

    assert get_field_error_codes(response) == {field_name: "blank"}


@pytest.mark.parametrize("role", ["nurse", "staff"])
@pytest.mark.parametrize(("action", "body"), [("start", {}), *CLOSING_ACTIONS])
def test_only_doctors_and_admins_run_a_case(doctor, role, action, body):
    staff = StaffFactory(facility=doctor.facility, role=role)

    response = post_case_action(staff, create_scheduled_case(doctor), action, **body)

    assert get_error(response) == (403, "permission_denied")


@pytest.mark.parametrize(("action", "body"), [("start", {}), *CLOSING_ACTIONS])
def test_case_of_another_facility_is_not_found(doctor, action, body):
    ot_case = create_scheduled_case(StaffFactory(role="doctor"))

    assert get_error(post_case_action(doctor, ot_case, action, **body)) == (404, "not_found")


def test_discharge_frees_the_slot_of_an_unstarted_case(doctor, visit, ot_room):
    ot_case = create_scheduled_case(doctor, "2027-03-02 14:00", ot_room=ot_room)
    url = f"/visits/{ot_case.visit_id}/discharge"
    create_client(doctor).post(url, {"discharge_type": "routine"})

    response = post_booking(doctor, visit, **build_slot(ot_room, "2027-03-02 14:00"))

    assert response.status_code == 201


def test_each_step_of_a_case_is_audited(doctor):
    ot_case = create_started_case(doctor)

    post_case_action(doctor, ot_case, "complete", notes="Uneventful")

    events = AuditEvent.objects.filter(entity_id=ot_case.id).order_by("created_at")
    assert [event.action for event in events] == [
        "ot_case.booked",
        "ot_case.scheduled",
        "ot_case.started",
        "ot_case.completed",
    ]
