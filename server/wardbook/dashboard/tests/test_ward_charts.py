import gzip
import json
from datetime import timedelta

import pytest
from django.db import connection
from django.test.utils import CaptureQueriesContext

from testing.api import create_client, get_error
from testing.charts import post_complete_vitals, post_vitals
from testing.factories import BedFactory, WardFactory, create_visit
from wardbook.audit.models import AuditEvent


@pytest.fixture
def ward(facility):
    return WardFactory(facility=facility, name="Ward A")


def admit_to_ward(doctor, ward, bed_label="A-1"):
    return create_visit(doctor, bed=BedFactory(facility=ward.facility, ward=ward, label=bed_label))


def post_text(staff, visit, resource, text):
    response = create_client(staff).post(f"/visits/{visit.id}/{resource}", {"text": text})
    assert response.status_code == 201


def fill_chart(staff, visit):
    assert post_complete_vitals(staff, visit).status_code == 201
    post_text(staff, visit, "complaints", "Cough")
    post_text(staff, visit, "notes", "Improving")


def get_charts(staff, ward, **options):
    return create_client(staff).get(f"/wards/{ward.id}/charts", **options)


def count_chart_queries(staff, ward):
    client = create_client(staff)
    with CaptureQueriesContext(connection) as queries:
        assert client.get(f"/wards/{ward.id}/charts").status_code == 200
    return len(queries)


def test_chart_equals_the_responses_of_the_visit_routes(doctor, nurse, ward):
    visit = admit_to_ward(doctor, ward)
    fill_chart(nurse, visit)
    client = create_client(nurse)

    [chart] = get_charts(nurse, ward).json()["results"]

    assert chart == {
        "visit": client.get(f"/visits/{visit.id}").json(),
        "vitals": client.get(f"/visits/{visit.id}/vitals").json()["results"],
        "complaints": client.get(f"/visits/{visit.id}/complaints").json()["results"],
        "notes": client.get(f"/visits/{visit.id}/notes").json()["results"],
    }


def test_charts_are_in_numeric_bed_order(doctor, ward):
    for bed_label in ["A-10", "A-2", "A-1"]:
        admit_to_ward(doctor, ward, bed_label)

    charts = get_charts(doctor, ward).json()["results"]

    assert [chart["visit"]["bed_label"] for chart in charts] == ["A-1", "A-2", "A-10"]


def test_patient_of_another_ward_is_excluded(doctor, ward):
    create_visit(doctor)

    assert get_charts(doctor, ward).json() == {
        "ward_id": str(ward.id),
        "ward_name": "Ward A",
        "results": [],
        "next": None,
    }


def test_discharged_patient_is_excluded(doctor, ward):
    visit = admit_to_ward(doctor, ward)
    create_client(doctor).post(f"/visits/{visit.id}/discharge", {"discharge_type": "routine"})

    assert get_charts(doctor, ward).json()["results"] == []


def test_each_chart_has_its_own_last_12_vitals_entries(doctor, ward):
    first_visit = admit_to_ward(doctor, ward, "A-1")
    second_visit = admit_to_ward(doctor, ward, "A-2")
    post_vitals(doctor, first_visit, pulse=100)
    for pulse in range(61, 74):
        post_vitals(doctor, second_visit, pulse=pulse)

    charts = get_charts(doctor, ward).json()["results"]

    pulses = [[entry["pulse"] for entry in chart["vitals"]] for chart in charts]
    assert pulses == [[100], list(range(73, 61, -1))]


def test_chart_has_the_last_3_notes(doctor, ward):
    visit = admit_to_ward(doctor, ward)
    for text in ["First", "Second", "Third", "Fourth"]:
        post_text(doctor, visit, "notes", text)

    [chart] = get_charts(doctor, ward).json()["results"]

    assert [note["text"] for note in chart["notes"]] == ["Fourth", "Third", "Second"]


def test_query_count_does_not_depend_on_the_patient_count(doctor, nurse, ward):
    fill_chart(doctor, admit_to_ward(doctor, ward))
    expected_query_count = count_chart_queries(doctor, ward)
    for bed_label in ["A-2", "A-3", "A-4"]:
        fill_chart(doctor, admit_to_ward(doctor, ward, bed_label))

    assert count_chart_queries(nurse, ward) == expected_query_count


def test_response_is_compressed_for_a_client_that_accepts_gzip(doctor, ward):
    admit_to_ward(doctor, ward)

    response = get_charts(doctor, ward, HTTP_ACCEPT_ENCODING="gzip")

    assert json.loads(gzip.decompress(response.content)) == get_charts(doctor, ward).json()


def test_staff_role_is_denied(clerk, ward):
    assert get_error(get_charts(clerk, ward)) == (403, "permission_denied")


def test_ward_of_another_facility_is_not_found(nurse):
    assert get_error(get_charts(nurse, WardFactory())) == (404, "not_found")


def test_reading_is_audited_once_per_user_and_hour(nurse, ward, time_machine):
    get_charts(nurse, ward)
    get_charts(nurse, ward)
    time_machine.move_to(timedelta(minutes=61))
    get_charts(nurse, ward)

    events = AuditEvent.objects.filter(action="ward_charts.read", actor=nurse, entity_id=ward.id)
    assert [event.details for event in events] == [{"ward_name": "Ward A"}] * 2
