"""Creating a set-up row or a staff profile under a client-generated id."""

import uuid

import pytest

from testing.api import create_client, get_error
from testing.concurrency import run_concurrently
from testing.factories import StaffFactory, WardFactory
from wardbook.audit.models import AuditEvent

PATHS = ["/ward-types", "/wards", "/beds", "/beds/range", "/ot-rooms", "/price-items", "/staff"]


def build_body(path, facility):
    ward = WardFactory(facility=facility)
    body_by_path = {
        "/ward-types": {"name": "Deluxe", "kind": "general", "daily_rate": "4000"},
        "/wards": {"name": "East wing", "ward_type_id": ward.ward_type_id},
        "/beds": {"ward_id": ward.id, "label": "E-1"},
        "/beds/range": {"ward_id": ward.id, "labels": ["E-1", "E-2", "E-3"]},
        "/ot-rooms": {"name": "OT 1", "hourly_rate": "3000"},
        "/price-items": {"code": "ECG", "name": "ECG", "amount": "300", "category": "procedure"},
        "/staff": {"mobile": "9876543210", "name": "Meena Joshi", "role": "nurse"},
    }
    return {"id": uuid.uuid4(), **body_by_path[path]}


@pytest.mark.parametrize("path", PATHS)
def test_retry_returns_the_stored_row(admin, path):
    client, body = create_client(admin), build_body(path, admin.facility)
    first_response = client.post(path, body)

    retry_response = client.post(path, body)

    assert (first_response.status_code, retry_response.status_code) == (201, 200)
    assert retry_response.json() == first_response.json()


@pytest.mark.parametrize("path", PATHS)
def test_retry_is_not_audited(admin, path):
    client, body = create_client(admin), build_body(path, admin.facility)
    client.post(path, body)
    event_count = AuditEvent.objects.count()

    client.post(path, body)

    assert AuditEvent.objects.count() == event_count


@pytest.mark.django_db(transaction=True)
@pytest.mark.parametrize("path", PATHS)
def test_retry_that_overlaps_the_first_request_succeeds(admin, path):
    first_client, retry_client = create_client(admin), create_client(admin)
    body = build_body(path, admin.facility)

    responses = run_concurrently(
        lambda: first_client.post(path, body), lambda: retry_client.post(path, body)
    )

    assert sorted(response.status_code for response in responses) == [200, 201]


@pytest.mark.parametrize("path", PATHS)
def test_same_values_under_another_id_are_a_duplicate(admin, path):
    client, body = create_client(admin), build_body(path, admin.facility)
    client.post(path, body)

    response = client.post(path, {**body, "id": uuid.uuid4()})

    assert get_error(response) in [(400, "validation_error"), (409, "staff_already_exists")]


@pytest.mark.parametrize("path", PATHS)
def test_id_of_another_facility_is_a_conflict(admin, path):
    other_admin = StaffFactory(role="admin")
    other_body = build_body(path, other_admin.facility)
    create_client(other_admin).post(path, other_body)

    body = {**build_body(path, admin.facility), "id": other_body["id"]}

    assert get_error(create_client(admin).post(path, body)) == (409, "id_conflict")


def test_retry_of_a_range_with_other_labels_returns_the_stored_beds(admin):
    client, body = create_client(admin), build_body("/beds/range", admin.facility)
    client.post("/beds/range", body)

    response = client.post("/beds/range", {**body, "labels": ["F-1"]})

    assert [bed["label"] for bed in response.json()["results"]] == ["E-1", "E-2", "E-3"]
