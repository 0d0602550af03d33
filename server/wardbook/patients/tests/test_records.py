from datetime import date

import pytest
from django.utils import timezone

from testing.api import create_client, get_error, get_field_error_codes
from testing.factories import PatientFactory, create_visit
from testing.times import parse_ist
from wardbook.adt.services.discharges import discharge_patient
from wardbook.audit.models import AuditEvent
from wardbook.clinical.models import LatestVitals


def patch_patient(staff, patient, **body):
    return create_client(staff).patch(f"/patients/{patient.id}", body)


def test_edit_keeps_the_omitted_fields(clerk):
    patient = PatientFactory(facility=clerk.facility, allergies="Penicillin")

    record = patch_patient(clerk, patient, name="Sunita Patil").json()

    assert (record["name"], record["allergies"]) == ("Sunita Patil", "Penicillin")


def test_audit_event_keeps_the_values_that_an_edit_replaced(clerk):
    patient = PatientFactory(facility=clerk.facility, allergies="Latex")

    patch_patient(clerk, patient, name=patient.name, allergies="Penicillin")

    event = AuditEvent.objects.get(action="patient.updated")
    assert event.details == {"previous_values": {"allergies": "Latex"}}


def test_adding_a_mobile_completes_the_record(clerk):
    patient = PatientFactory(facility=clerk.facility, mobile=None)

    assert patch_patient(clerk, patient, mobile="9876543210").json()["is_incomplete"] is False


def test_unchanged_age_keeps_its_date_of_entry(clerk, time_machine):
    time_machine.move_to(parse_ist("2027-11-01 10:00"))
    patient = PatientFactory(
        facility=clerk.facility, birth_date=date(1987, 3, 2), is_birth_date_estimated=True
    )

    patch_patient(clerk, patient, dob=None, age_years=40)

    patient.refresh_from_db()
    assert patient.birth_date == date(1987, 3, 2)


def test_changed_age_replaces_the_date_of_birth(clerk):
    patient = PatientFactory(facility=clerk.facility, birth_date=date(1980, 1, 1))

    record = patch_patient(clerk, patient, age_years=30).json()

    assert (record["age_years"], record["dob"]) == (30, None)


def test_date_of_birth_replaces_a_typed_age(clerk):
    patient = PatientFactory(facility=clerk.facility, is_birth_date_estimated=True)

    assert patch_patient(clerk, patient, dob="1975-06-09").json()["dob"] == "1975-06-09"


def test_corrected_age_rescores_the_latest_vitals(doctor):
    child = PatientFactory(facility=doctor.facility, birth_date=timezone.localdate())
    visit = create_visit(doctor, patient=child)
    create_client(doctor).post(f"/visits/{visit.id}/vitals", {"resp_rate": 30})

    patch_patient(doctor, child, age_years=60)

    assert LatestVitals.objects.get(visit=visit).flag == "red"


def test_corrected_age_also_rescores_a_discharged_visit(doctor):
    child = PatientFactory(facility=doctor.facility, birth_date=timezone.localdate())
    visit = create_visit(doctor, patient=child)
    create_client(doctor).post(f"/visits/{visit.id}/vitals", {"resp_rate": 30})
    discharge_patient(doctor, visit.id, discharge_type="routine")

    patch_patient(doctor, child, age_years=60)

    assert LatestVitals.objects.get(visit=visit).flag == "red"


def test_patient_id_cannot_be_emptied(clerk):
    response = patch_patient(clerk, PatientFactory(facility=clerk.facility), org_patient_id=" ")

    assert get_field_error_codes(response) == {"org_patient_id": "blank"}


def test_edit_cannot_take_the_abha_of_another_patient(clerk):
    holder = PatientFactory(facility=clerk.facility, abha="91123456789012")

    response = patch_patient(clerk, PatientFactory(facility=clerk.facility), abha=holder.abha)

    assert get_error(response) == (409, "abha_in_use")


def test_identifying_a_patient_who_is_already_registered_warns(clerk):
    known = PatientFactory(facility=clerk.facility)
    unidentified = PatientFactory(facility=clerk.facility, name="Unknown", mobile=None)

    response = patch_patient(clerk, unidentified, name=known.name, mobile=known.mobile)

    assert get_error(response) == (409, "possible_duplicate")


def test_overridden_duplicate_does_not_warn_on_an_unrelated_edit(clerk):
    patient, _ = PatientFactory.create_batch(
        2, facility=clerk.facility, name="Sunita Patil", mobile="9876543210"
    )

    assert patch_patient(clerk, patient, allergies="Penicillin").status_code == 200


@pytest.mark.parametrize(("method", "suffix"), [("get", ""), ("patch", ""), ("get", "/visits")])
def test_patient_of_another_facility_is_not_found(clerk, method, suffix):
    send_request = getattr(create_client(clerk), method)

    response = send_request(f"/patients/{PatientFactory().id}{suffix}")

    assert get_error(response) == (404, "not_found")


def test_record_shows_a_death(doctor):
    visit = create_visit(doctor)
    discharge_patient(doctor, visit.id, discharge_type="death")

    record = create_client(doctor).get(f"/patients/{visit.patient_id}").json()

    assert (record["is_deceased"], record["active_visit"]) == (True, None)


def test_visits_are_listed_newest_first(doctor):
    first_visit = create_visit(doctor)
    discharge_patient(doctor, first_visit.id, discharge_type="routine")
    second_visit = create_visit(doctor, patient=first_visit.patient)

    page = create_client(doctor).get(f"/patients/{first_visit.patient_id}/visits").json()

    assert [row["id"] for row in page["results"]] == [str(second_visit.id), str(first_visit.id)]


@pytest.mark.parametrize(("role", "is_expected"), [("nurse", True), ("clerk", False)])
def test_visit_list_shows_the_diagnosis_to_chart_readers_only(request, doctor, role, is_expected):
    visit = create_visit(doctor)
    client = create_client(request.getfixturevalue(role))

    [row] = client.get(f"/patients/{visit.patient_id}/visits").json()["results"]

    assert ("diagnosis" in row) is is_expected


@pytest.mark.parametrize("visit_count", [1, 4])
def test_visit_list_takes_a_fixed_number_of_queries(doctor, django_assert_num_queries, visit_count):
    patient = PatientFactory(facility=doctor.facility)
    for _ in range(visit_count):
        visit = create_visit(doctor, patient=patient)
        discharge_patient(doctor, visit.id, discharge_type="routine")
    client = create_client(doctor)

    with django_assert_num_queries(3):
        client.get(f"/patients/{patient.id}/visits")
