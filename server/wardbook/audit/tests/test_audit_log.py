from datetime import timedelta
from functools import partial

import pytest
from django.db import IntegrityError, connection
from django.test.utils import CaptureQueriesContext

from testing.api import create_client, get_field_error_codes
from testing.concurrency import run_concurrently
from testing.factories import PatientFactory, StaffFactory, create_visit
from testing.sign_in import sign_in_with_code
from testing.times import parse_ist
from wardbook.audit.models import AuditEvent
from wardbook.audit.services import record_audit_event, record_read_event
from wardbook.core.models import update_row
from wardbook.facilities.services import mark_staff_joined


def list_events(admin, query=None):
    return create_client(admin).get("/audit-events", query).json()["results"]


def list_values(admin, field_name, query=None):
    return [event[field_name] for event in list_events(admin, query)]


def record_patient_update(actor, patient_name="Ramesh Kulkarni"):
    patient = PatientFactory(facility=actor.facility, author=actor, name=patient_name)
    record_audit_event(actor, "patient.updated", patient, patient_id=patient.id)
    return patient


def test_an_event_names_its_actor_patient_and_entity(admin, doctor):
    visit = create_visit(doctor)

    [event] = list_events(admin)

    assert (event["action"], event["entity"]) == ("visit.admitted", "Visit")
    assert event["entity_id"] == str(visit.id)
    assert (event["actor_name"], event["patient_name"]) == (doctor.name, visit.patient.name)


def test_the_newest_event_comes_first(admin, nurse):
    record_patient_update(nurse, "First")
    record_patient_update(nurse, "Second")

    assert list_values(admin, "patient_name") == ["Second", "First"]


def test_events_of_another_facility_are_omitted(admin):
    record_patient_update(StaffFactory())

    assert list_events(admin) == []


def test_the_log_is_filtered_by_person(admin, doctor, nurse):
    record_patient_update(doctor)
    record_patient_update(nurse)

    assert list_values(admin, "actor_name", {"actor_id": nurse.id}) == [nurse.name]


def test_the_log_is_filtered_by_patient(admin, nurse):
    record_patient_update(nurse)
    patient = record_patient_update(nurse, "Farida Shaikh")

    assert list_values(admin, "patient_name", {"patient_id": patient.id}) == ["Farida Shaikh"]


def test_the_date_filter_covers_whole_indian_days(admin, nurse, time_machine):
    for time in ["2027-03-01 23:59", "2027-03-02 00:00", "2027-03-03 23:59", "2027-03-04 00:00"]:
        time_machine.move_to(parse_ist(time), tick=False)
        record_patient_update(nurse)

    times = list_values(admin, "created_at", {"from": "2027-03-02", "to": "2027-03-03"})

    assert times == ["2027-03-03T23:59:00+05:30", "2027-03-02T00:00:00+05:30"]


def test_extreme_dates_are_field_errors(admin):
    response = create_client(admin).get("/audit-events?from=0001-01-01&to=9999-12-31")

    assert get_field_error_codes(response) == {"from": "unsupported_year", "to": "unsupported_year"}


def test_the_query_count_is_independent_of_the_row_count(admin, django_assert_num_queries):
    client = create_client(admin)
    record_patient_update(admin)
    with CaptureQueriesContext(connection) as single_row_queries:
        client.get("/audit-events")
    expected_query_count = len(single_row_queries)
    for staff in StaffFactory.create_batch(5, facility=admin.facility):
        record_patient_update(staff)

    with django_assert_num_queries(expected_query_count):
        client.get("/audit-events")


def test_sign_in_and_sign_out_of_joined_staff_are_listed(admin, nurse):
    mark_staff_joined(nurse)

    sign_in_with_code(nurse.user.mobile).post("/auth/logout")

    assert list_values(admin, "action") == ["session.ended", "session.started", "staff.joined"]


def test_a_sign_in_before_joining_is_not_listed(admin, nurse):
    sign_in_with_code(nurse.user.mobile)

    mark_staff_joined(nurse)

    assert list_values(admin, "action") == ["staff.joined"]


def test_a_sign_in_after_deactivation_is_not_listed(admin, nurse):
    mark_staff_joined(nurse)
    update_row(nurse, active=False)

    sign_in_with_code(nurse.user.mobile)

    assert list_values(admin, "action") == ["staff.joined"]


def test_a_sign_in_without_a_facility_is_recorded(db):
    sign_in_with_code()

    assert AuditEvent.objects.get(facility=None).action == "session.started"


def test_a_read_is_recorded_once_per_hour(nurse, time_machine):
    for minutes in (0, 59, 60):
        time_machine.move_to(parse_ist("2027-03-02 10:00") + timedelta(minutes=minutes), tick=False)
        record_read_event(nurse, "chart.read", nurse.facility)

    assert AuditEvent.objects.count() == 2


@pytest.mark.django_db(transaction=True)
def test_parallel_reads_are_recorded_once(nurse):
    record_read = partial(record_read_event, nurse, "chart.read", nurse.facility)

    run_concurrently(*[record_read] * 4)

    assert AuditEvent.objects.count() == 1


def test_the_database_refuses_to_update_an_event(nurse):
    record_patient_update(nurse)

    with pytest.raises(IntegrityError, match="append-only"):
        AuditEvent.objects.update(action="patient.registered")


def test_the_database_refuses_to_delete_an_event(nurse):
    record_patient_update(nurse)

    with pytest.raises(IntegrityError, match="append-only"):
        AuditEvent.objects.all().delete()
