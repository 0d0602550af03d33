"""Rules that hold for vitals, complaints and notes alike."""

import uuid
from functools import partial

import pytest

from testing.api import create_client, get_error
from testing.concurrency import run_concurrently
from testing.factories import StaffFactory, create_visit
from wardbook.audit.models import AuditEvent
from wardbook.visits.models import Visit

BODY_BY_RESOURCE = {
    "vitals": {"pulse": 72},
    "complaints": {"text": "Headache"},
    "notes": {"kind": "progress", "text": "Comfortable"},
}
pytestmark = pytest.mark.parametrize("resource", BODY_BY_RESOURCE)


def post_entry(staff, visit, resource, **overrides):
    body = {**BODY_BY_RESOURCE[resource], **overrides}
    return create_client(staff).post(f"/visits/{visit.id}/{resource}", body)


def get_entries(staff, visit, resource):
    return create_client(staff).get(f"/visits/{visit.id}/{resource}")


def test_list_returns_the_entry_with_its_author(nurse, visit, resource):
    entry = post_entry(nurse, visit, resource).json()

    assert (entry["author_id"], entry["author_name"]) == (str(nurse.id), nurse.name)
    assert get_entries(nurse, visit, resource).json() == {"results": [entry], "next": None}


def test_entry_writes_an_audit_event(nurse, visit, resource):
    entry = post_entry(nurse, visit, resource).json()

    event = AuditEvent.objects.get(entity_id=entry["id"])
    assert (event.actor, event.patient) == (nurse, visit.patient)


def test_reading_the_list_is_audited(nurse, visit, resource):
    get_entries(nurse, visit, resource)

    assert AuditEvent.objects.get(action="chart.read").entity_id == visit.id


def test_retry_returns_the_stored_entry_before_any_other_check(nurse, visit, resource):
    entry = post_entry(nurse, visit, resource, id=uuid.uuid4()).json()

    response = post_entry(nurse, visit, resource, id=entry["id"], pulse=999, text="")

    assert (response.status_code, response.json()) == (200, entry)


@pytest.mark.django_db(transaction=True)
def test_overlapping_retries_store_one_entry(doctor, resource):
    send_entry = partial(post_entry, doctor, create_visit(doctor), resource, id=uuid.uuid4())

    responses = run_concurrently(send_entry, send_entry)

    assert sorted(response.status_code for response in responses) == [200, 201]


def test_id_of_another_author_is_a_conflict(doctor, nurse, visit, resource):
    entry_id = post_entry(nurse, visit, resource).json()["id"]

    assert get_error(post_entry(doctor, visit, resource, id=entry_id)) == (409, "id_conflict")


def test_cancelled_visit_takes_no_entry(nurse, visit, resource):
    Visit.objects.update(status="cancelled")

    assert get_error(post_entry(nurse, visit, resource)) == (409, "invalid_state")


@pytest.mark.parametrize("send_request", [get_entries, post_entry])
def test_staff_role_is_denied(clerk, visit, resource, send_request):
    assert get_error(send_request(clerk, visit, resource)) == (403, "permission_denied")


@pytest.mark.parametrize(("is_clinician", "expected_status"), [(True, 201), (False, 403)])
def test_admin_writes_only_as_a_clinician(visit, resource, is_clinician, expected_status):
    admin = StaffFactory(facility=visit.facility, role="admin", is_clinician=is_clinician)

    assert post_entry(admin, visit, resource).status_code == expected_status


@pytest.mark.parametrize("send_request", [get_entries, post_entry])
def test_visit_of_another_facility_is_not_found(visit, resource, send_request):
    outside_doctor = StaffFactory(role="doctor")

    assert get_error(send_request(outside_doctor, visit, resource)) == (404, "not_found")


def test_body_that_is_not_an_object_is_rejected(nurse, visit, resource):
    response = create_client(nurse).post(f"/visits/{visit.id}/{resource}", [1])

    assert response.status_code == 400


def test_list_takes_a_fixed_number_of_queries(
    nurse, visit, resource, django_assert_max_num_queries
):
    for _ in range(10):
        post_entry(nurse, visit, resource)
    client = create_client(nurse)

    with django_assert_max_num_queries(6):
        response = client.get(f"/visits/{visit.id}/{resource}")

    assert len(response.json()["results"]) == 10
