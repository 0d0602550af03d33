import uuid
from functools import partial

import pytest

from testing.api import create_client, get_error, get_field_error_codes
from testing.concurrency import run_concurrently
from testing.factories import BedFactory, FacilityFactory, PriceItemFactory, StaffFactory

FACILITY_BODY = {
    "name": "Sunrise Hospital",
    "type": "Nursing home",
    "city": "Kochi",
    "state": "Kerala",
    "licence_no": "KL-77",
}


def patch_facility(staff, body):
    return create_client(staff).patch(f"/facilities/{staff.facility_id}", body)


def test_creator_becomes_the_admin(nurse):
    response = create_client(nurse).post("/facilities", FACILITY_BODY)

    assert (response.status_code, response.json()["role"]) == (201, "admin")


def test_new_facility_has_the_default_settings(nurse):
    response = create_client(nurse).post("/facilities", FACILITY_BODY)

    assert response.json()["settings"] == {
        "vitals_interval_hours": 4,
        "session_timeout_hours": 14,
        "temperature_unit": "celsius",
        "currency": "INR",
        "summary_email": "",
    }


def test_retried_create_returns_the_first_facility(nurse):
    client = create_client(nurse)
    body = {**FACILITY_BODY, "id": uuid.uuid4()}
    first_response = client.post("/facilities", body)

    second_response = client.post("/facilities", body)

    assert (second_response.status_code, second_response.json()) == (200, first_response.json())


@pytest.mark.django_db(transaction=True)
def test_overlapping_retries_create_one_facility(nurse):
    body = {**FACILITY_BODY, "id": uuid.uuid4()}
    requests = [partial(create_client(nurse).post, "/facilities", body) for _ in range(3)]

    responses = run_concurrently(*requests)

    assert sorted(response.status_code for response in responses) == [200, 200, 201]


def test_id_of_another_creator_is_a_conflict(facility, nurse):
    response = create_client(nurse).post("/facilities", {**FACILITY_BODY, "id": facility.id})

    assert get_error(response) == (409, "id_conflict")


def test_list_holds_only_facilities_with_an_active_profile(facility, nurse):
    StaffFactory(user=nurse.user, active=False)

    response = create_client(nurse).get("/facilities")

    assert [row["id"] for row in response.json()["results"]] == [str(facility.id)]


def test_admin_edits_the_details(admin):
    assert patch_facility(admin, FACILITY_BODY).json().items() >= FACILITY_BODY.items()


def test_edit_of_one_setting_keeps_the_others(admin):
    patch_facility(admin, {"settings": {"vitals_interval_hours": 6, "session_timeout_hours": 8}})

    response = patch_facility(admin, {"settings": {"temperature_unit": "fahrenheit"}})

    expected_settings = {
        "vitals_interval_hours": 6,
        "session_timeout_hours": 8,
        "temperature_unit": "fahrenheit",
    }
    assert response.json()["settings"].items() >= expected_settings.items()


@pytest.mark.parametrize(
    ("name", "value", "expected_code"),
    [
        ("vitals_interval_hours", 0, "min_value"),
        ("session_timeout_hours", 0, "min_value"),
        ("session_timeout_hours", 25, "max_value"),
        ("temperature_unit", "kelvin", "invalid_choice"),
        ("summary_email", "a@example.com\nBcc: b@example.com", "invalid"),
    ],
)
def test_invalid_setting_names_its_field(admin, name, value, expected_code):
    response = patch_facility(admin, {"settings": {name: value}})

    assert get_field_error_codes(response) == {f"settings.{name}": expected_code}


@pytest.mark.parametrize("value", [None, "celsius", [4]])
def test_settings_must_be_an_object(admin, value):
    assert get_error(patch_facility(admin, {"settings": value})) == (400, "validation_error")


def test_doctor_cannot_edit_the_facility(doctor):
    assert get_error(patch_facility(doctor, {"name": "New"})) == (403, "permission_denied")


def test_admin_cannot_edit_another_facility(admin):
    response = create_client(admin).patch(f"/facilities/{FacilityFactory().id}", {"name": "New"})

    assert get_error(response) == (404, "not_found")


@pytest.mark.parametrize("path", ["/facilities", "/facilities/{id}"])
@pytest.mark.parametrize(
    ("role", "is_visible"), [("admin", True), ("doctor", False), ("nurse", False), ("staff", False)]
)
def test_only_an_admin_reads_the_summary_email(db, path, role, is_visible):
    staff = StaffFactory(role=role, facility__summary_email="owner@example.com")

    response = create_client(staff).get(path.format(id=staff.facility_id))

    assert (response.status_code, "owner@example.com" in response.text) == (200, is_visible)


def test_setup_summary_counts_the_active_rows_of_the_facility(facility, admin, doctor):
    BedFactory(facility=facility)
    BedFactory(facility=facility, ward__active=False)
    StaffFactory(facility=facility, role="doctor", active=False)
    PriceItemFactory(facility=FacilityFactory())

    response = create_client(admin).get(f"/facilities/{facility.id}/setup-summary")

    assert response.json() == {
        "ward_type_count": 2,
        "ward_count": 1,
        "bed_count": 1,
        "ot_room_count": 0,
        "price_item_count": 0,
        "staff_count": 2,
        "doctor_count": 1,
    }
