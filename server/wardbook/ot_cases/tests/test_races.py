from functools import partial

import pytest
from django.db import IntegrityError

from testing.api import create_client, get_error
from testing.concurrency import run_concurrently
from testing.factories import create_visit
from testing.times import parse_ist
from wardbook.core.models import update_row
from wardbook.ot_cases.models import OtCase
from wardbook.ot_cases.tests.support import (
    build_slot,
    create_scheduled_case,
    create_started_case,
    post_booking,
    post_case_action,
)

pytestmark = pytest.mark.django_db(transaction=True)


def test_bookings_of_one_slot_have_one_winner(doctor, ot_room):
    slot = build_slot(ot_room, "2027-03-02 14:00")
    requests = [partial(post_booking, doctor, create_visit(doctor), **slot) for _ in range(4)]

    responses = run_concurrently(*requests)

    assert sorted(map(get_error, responses)) == [(201, None), *[(409, "ot_room_overlap")] * 3]
    assert OtCase.objects.count() == 1


def test_start_and_discharge_have_one_winner(doctor, visit):
    ot_case = create_scheduled_case(doctor, visit=visit)
    discharge_body = {"discharge_type": "routine"}

    responses = run_concurrently(
        partial(create_client(doctor).post, f"/ot-cases/{ot_case.id}/start"),
        partial(create_client(doctor).post, f"/visits/{visit.id}/discharge", discharge_body),
    )

    statuses = OtCase.objects.values_list("status", "visit__status", "ot_room__status").get()
    assert (*map(get_error, responses), statuses) in [
        ((200, None), (409, "ot_case_in_progress"), ("in_progress", "active", "in_use")),
        ((409, "invalid_state"), (200, None), ("cancelled", "discharged", "free")),
    ]


def test_starts_in_one_room_have_one_winner(doctor, ot_room):
    first_case = create_scheduled_case(doctor, "2027-03-02 10:00", ot_room=ot_room)
    second_case = create_scheduled_case(doctor, "2027-03-02 11:00", ot_room=ot_room)

    responses = run_concurrently(
        partial(post_case_action, doctor, first_case, "start"),
        partial(post_case_action, doctor, second_case, "start"),
    )

    assert sorted(map(get_error, responses)) == [(200, None), (409, "ot_room_in_use")]


def test_simultaneous_completions_charge_once(doctor, time_machine):
    ot_case = create_started_case(doctor)
    time_machine.move_to(parse_ist("2027-03-02 11:00"))
    request = partial(post_case_action, doctor, ot_case, "complete", notes="Uneventful")

    responses = run_concurrently(request, request)

    assert sorted(map(get_error, responses)) == [(200, None), (409, "invalid_state")]
    assert ot_case.charge_lines.count() == 1


def test_database_refuses_overlapping_slots_of_a_room(doctor, ot_room):
    create_scheduled_case(doctor, "2027-03-02 11:00", ot_room=ot_room)
    other_case = create_scheduled_case(doctor, "2027-03-02 11:30")

    with pytest.raises(IntegrityError, match="ot_case_no_room_overlap"):
        update_row(other_case, ot_room=ot_room)
