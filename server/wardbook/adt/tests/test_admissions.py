import uuid
from functools import partial

import pytest

from testing.api import create_client, get_error, get_field_error_codes
from testing.concurrency import run_concurrently
from testing.factories import BedFactory, PatientFactory, create_visit
from wardbook.billing.models import ChargeLine
from wardbook.visits.models import BedAssignment, Visit
from wardbook.wards.models import Bed


def build_admission_body(doctor, **overrides):
    return {
        "patient_id": PatientFactory(facility=doctor.facility).id,
        "bed_id": BedFactory(facility=doctor.facility).id,
        "primary_doctor_id": doctor.id,
        "admitting_complaint": "Fever",
        **overrides,
    }


def count_admission_rows():
    occupied_beds = Bed.objects.filter(status="occupied")
    return [
        rows.count()
        for rows in (Visit.objects, BedAssignment.objects, ChargeLine.objects, occupied_beds)
    ]


def test_admission_occupies_the_bed(clerk, doctor):
    body = build_admission_body(doctor)

    response = create_client(clerk).post("/visits", body)

    assert response.status_code == 201
    assert Bed.objects.get(id=body["bed_id"]).status == "occupied"


def test_retried_admission_returns_the_first_visit(clerk, doctor):
    client = create_client(clerk)
    body = build_admission_body(doctor, id=uuid.uuid4())
    first_response = client.post("/visits", body)

    second_response = client.post("/visits", body)

    assert (second_response.status_code, second_response.json()) == (200, first_response.json())


def test_visit_id_of_another_author_is_a_conflict(clerk, doctor):
    body = build_admission_body(doctor, id=create_visit(doctor).id)

    response = create_client(clerk).post("/visits", body)

    assert get_error(response) == (409, "id_conflict")


def test_bed_of_another_facility_does_not_exist(clerk, doctor):
    body = build_admission_body(doctor, bed_id=BedFactory().id)

    response = create_client(clerk).post("/visits", body)

    assert get_field_error_codes(response) == {"bed_id": "does_not_exist"}


@pytest.mark.django_db(transaction=True)
@pytest.mark.parametrize(
    ("shared_field", "expected_code"),
    [("bed_id", "bed_unavailable"), ("patient_id", "patient_already_admitted")],
)
def test_racing_admissions_have_one_winner(doctor, shared_field, expected_code):
    shared_value = {shared_field: build_admission_body(doctor)[shared_field]}
    requests = [
        partial(create_client(doctor).post, "/visits", build_admission_body(doctor, **shared_value))
        for _ in range(4)
    ]

    responses = run_concurrently(*requests)

    assert sorted(map(get_error, responses)) == [(201, None), *[(409, expected_code)] * 3]
    assert count_admission_rows() == [1, 1, 1, 1]
