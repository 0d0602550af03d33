import pytest
from django.db import connection
from django.test.utils import CaptureQueriesContext

from testing.api import create_client, get_field_error_codes
from testing.factories import StaffFactory
from testing.times import parse_ist
from wardbook.ot_cases.tests.support import (
    create_requested_case,
    create_scheduled_case,
    create_started_case,
    post_case_action,
)


def list_case_ids(staff, **filters):
    return [row["id"] for row in create_client(staff).get("/ot-cases", filters).json()["results"]]


def list_march_days_with_cases(staff):
    return [day for day in range(1, 7) if list_case_ids(staff, date=f"2027-03-0{day}")]


def create_completed_case(doctor):
    ot_case = create_started_case(doctor)
    charge_items = [{"description": "Mesh", "amount": "100"}]
    post_case_action(doctor, ot_case, "complete", notes="Uneventful", charge_items=charge_items)
    return ot_case


@pytest.mark.parametrize(("duration_minutes", "expected_days"), [(60, [2]), (120, [2, 3])])
def test_case_shows_on_each_day_of_its_slot(doctor, duration_minutes, expected_days):
    create_scheduled_case(doctor, "2027-03-02 23:00", duration_minutes=duration_minutes)

    assert list_march_days_with_cases(doctor) == expected_days


def test_case_left_in_progress_shows_on_each_day_up_to_today(doctor, time_machine):
    create_started_case(doctor)
    time_machine.move_to(parse_ist("2027-03-04 09:00"))

    assert list_march_days_with_cases(doctor) == [2, 3, 4]


def test_case_that_overran_midnight_shows_on_both_days(doctor, time_machine):
    time_machine.move_to(parse_ist("2027-03-02 22:30"))
    ot_case = create_started_case(doctor, "2027-03-02 22:30")
    time_machine.move_to(parse_ist("2027-03-03 00:20"))
    post_case_action(doctor, ot_case, "complete", notes="Adhesions")

    assert list_march_days_with_cases(doctor) == [2, 3]


def test_open_cases_are_listed_whatever_their_day(doctor, time_machine):
    open_cases = [
        create_started_case(doctor, "2027-03-02 10:00"),
        create_scheduled_case(doctor, "2027-03-02 11:00"),
        create_requested_case(doctor),
    ]
    create_completed_case(doctor)
    time_machine.move_to(parse_ist("2027-03-20 09:00"))

    assert list_case_ids(doctor, is_open="true") == [str(ot_case.id) for ot_case in open_cases]


@pytest.mark.parametrize("field_name", ["ot_room_id", "visit_id", "status"])
def test_list_filters_by_exact_value(doctor, field_name):
    create_started_case(doctor)
    ot_case = create_scheduled_case(doctor)

    assert list_case_ids(doctor, **{field_name: getattr(ot_case, field_name)}) == [str(ot_case.id)]


def test_list_omits_other_facilities(doctor):
    create_scheduled_case(StaffFactory(role="doctor"))

    assert list_case_ids(doctor) == []


@pytest.mark.parametrize("date_text", ["0001-01-01", "9999-12-31", "today"])
def test_unusable_date_is_a_field_error(doctor, date_text):
    response = create_client(doctor).get("/ot-cases", {"date": date_text})

    assert list(get_field_error_codes(response)) == ["date"]


@pytest.mark.parametrize(("role", "expected_notes"), [("nurse", "Uneventful"), ("staff", None)])
def test_notes_are_omitted_for_the_staff_role(doctor, role, expected_notes):
    ot_case = create_completed_case(doctor)
    client = create_client(StaffFactory(facility=doctor.facility, role=role))

    [listed_case] = client.get("/ot-cases").json()["results"]
    retrieved_case = client.get(f"/ot-cases/{ot_case.id}").json()

    assert listed_case.get("notes") == retrieved_case.get("notes") == expected_notes


@pytest.mark.parametrize("url", ["/ot-cases?date=2027-03-02", "/ot-rooms"])
def test_query_count_does_not_grow_with_the_list(doctor, url, django_assert_num_queries):
    client = create_client(doctor)
    create_completed_case(doctor)
    with CaptureQueriesContext(connection) as queries:
        client.get(url)
    expected_query_count = len(queries)
    for _ in range(3):
        create_completed_case(doctor)

    with django_assert_num_queries(expected_query_count):
        assert len(client.get(url).json()["results"]) == 4
