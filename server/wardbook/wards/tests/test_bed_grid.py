import json
from datetime import date

import pytest
from django.utils import timezone
from rest_framework.renderers import JSONRenderer

from testing.api import create_client, get_field_error_codes
from testing.factories import BedFactory, PatientFactory, WardFactory, create_visit
from testing.times import parse_ist
from wardbook.adt.services.discharges import discharge_patient
from wardbook.clinical.models import LatestVitals
from wardbook.wards.serializers import BedSerializer


def list_beds(staff, **filters):
    return create_client(staff).get("/beds", filters).json()["results"]


def list_labels(staff, **filters):
    return [bed["label"] for bed in list_beds(staff, **filters)]


def test_occupied_bed_names_its_visit_and_occupant(time_machine, nurse, doctor):
    time_machine.move_to(parse_ist("2027-03-04 00:10"))
    patient = PatientFactory(facility=doctor.facility, name="Asha Rao", birth_date=date(1980, 1, 1))
    visit = create_visit(doctor, patient=patient, admitted_at=parse_ist("2027-03-02 23:50"))

    [bed] = list_beds(nurse)

    assert (bed["status"], bed["visit_id"]) == ("occupied", str(visit.id))
    assert bed["occupant"] == {
        "name": "Asha Rao",
        "sex": "female",
        "age": {"value": 47, "unit": "years"},
        "day_count": 3,
        "has_red_flag": False,
    }


def test_discharged_patient_is_not_an_occupant(doctor):
    discharge_patient(doctor, create_visit(doctor).id, discharge_type="routine")

    [bed] = list_beds(doctor)

    assert (bed["status"], bed["visit_id"], bed["occupant"]) == ("cleaning", None, None)


@pytest.mark.parametrize(("flag", "expected_value"), [("red", True), ("amber", False)])
def test_nurse_sees_the_red_flag(nurse, doctor, flag, expected_value):
    LatestVitals.objects.create(visit=create_visit(doctor), taken_at=timezone.now(), flag=flag)

    [bed] = list_beds(nurse)

    assert bed["occupant"]["has_red_flag"] is expected_value


def test_staff_role_does_not_see_the_red_flag(clerk, doctor):
    LatestVitals.objects.create(visit=create_visit(doctor), taken_at=timezone.now(), flag="red")

    [bed] = list_beds(clerk)

    assert "has_red_flag" not in bed["occupant"]


def test_row_matches_the_serializer_that_documents_it(doctor):
    response = create_client(doctor).get(f"/beds/{create_visit(doctor).bed_id}")

    assert response.json() == json.loads(JSONRenderer().render(BedSerializer(response.data).data))


def test_labels_sort_by_number(facility, nurse):
    ward = WardFactory(facility=facility)
    for label in ("A-10", "A-2", "A-1"):
        BedFactory(facility=facility, ward=ward, label=label)

    assert list_labels(nurse) == ["A-1", "A-2", "A-10"]


def test_filter_by_ward(facility, nurse):
    bed, _ = BedFactory.create_batch(2, facility=facility)

    assert list_labels(nurse, ward_id=bed.ward_id) == [bed.label]


def test_filter_by_ward_of_another_facility_matches_nothing(nurse):
    assert list_beds(nurse, ward_id=BedFactory().ward_id) == []


def test_filter_by_ward_kind(facility, nurse):
    BedFactory(facility=facility, label="A-1")
    BedFactory(facility=facility, label="ICU-1", ward__ward_type__kind="icu")

    assert list_labels(nurse, ward_kind="icu") == ["ICU-1"]


def test_filter_by_status(facility, nurse):
    BedFactory(facility=facility, label="A-1")
    BedFactory(facility=facility, label="A-2", status="cleaning")

    assert list_labels(nurse, status="cleaning") == ["A-2"]


@pytest.mark.parametrize(("active", "expected_labels"), [("true", {"A"}), ("false", {"B", "C"})])
def test_active_filter_covers_the_bed_and_its_ward(facility, nurse, active, expected_labels):
    BedFactory(facility=facility, label="A")
    BedFactory(facility=facility, label="B", active=False)
    BedFactory(facility=facility, label="C", ward__active=False)

    assert set(list_labels(nurse, active=active)) == expected_labels


@pytest.mark.parametrize("name", ["ward_id", "ward_kind", "status"])
def test_malformed_filter_is_a_field_error(nurse, name):
    response = create_client(nurse).get("/beds", {name: "x\x00"})

    assert list(get_field_error_codes(response)) == [name]


@pytest.mark.parametrize("path", ["/beds", "/wards", "/ward-types"])
@pytest.mark.parametrize("row_count", [1, 5])
def test_list_takes_two_queries(django_assert_num_queries, doctor, path, row_count):
    for _ in range(row_count):
        create_visit(doctor)
    client = create_client(doctor)

    with django_assert_num_queries(2):
        assert len(client.get(path).json()["results"]) == row_count
