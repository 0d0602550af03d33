"""Rules that ward types, wards, beds, price items and staff share."""

import pytest

from testing.api import create_client, get_error
from testing.factories import (
    BedFactory,
    PriceItemFactory,
    StaffFactory,
    WardFactory,
    WardTypeFactory,
)
from wardbook.audit.models import AuditEvent

FACTORY_BY_PATH = {
    "/ward-types": WardTypeFactory,
    "/wards": WardFactory,
    "/beds": BedFactory,
    "/price-items": PriceItemFactory,
    "/staff": StaffFactory,
}


def list_audit_actions(row):
    return [event.action for event in AuditEvent.objects.filter(entity_id=row.id)]


@pytest.mark.parametrize("path", FACTORY_BY_PATH)
def test_staff_role_reads_a_row(facility, clerk, path):
    row = FACTORY_BY_PATH[path](facility=facility)

    assert create_client(clerk).get(f"{path}/{row.id}").json()["id"] == str(row.id)


@pytest.mark.parametrize("path", [*FACTORY_BY_PATH, "/beds/range"])
def test_doctor_cannot_create_a_row(doctor, path):
    assert get_error(create_client(doctor).post(path, {})) == (403, "permission_denied")


@pytest.mark.parametrize("path", FACTORY_BY_PATH)
def test_doctor_cannot_edit_a_row(facility, doctor, path):
    row = FACTORY_BY_PATH[path](facility=facility)

    response = create_client(doctor).patch(f"{path}/{row.id}", {})

    assert get_error(response) == (403, "permission_denied")


@pytest.mark.parametrize("path", FACTORY_BY_PATH)
def test_row_of_another_facility_does_not_exist(admin, path):
    response = create_client(admin).patch(f"{path}/{FACTORY_BY_PATH[path]().id}", {})

    assert get_error(response) == (404, "not_found")


@pytest.mark.parametrize("path", FACTORY_BY_PATH)
def test_row_cannot_be_deleted(facility, admin, path):
    row = FACTORY_BY_PATH[path](facility=facility)

    assert create_client(admin).delete(f"{path}/{row.id}").status_code == 405


@pytest.mark.parametrize("path", FACTORY_BY_PATH)
def test_body_that_is_not_an_object_is_refused(facility, admin, path):
    row = FACTORY_BY_PATH[path](facility=facility)

    response = create_client(admin).patch(f"{path}/{row.id}", ["name"])

    assert get_error(response) == (400, "validation_error")


@pytest.mark.parametrize("path", ["/wards", "/beds", "/price-items", "/staff"])
@pytest.mark.parametrize("active", [True, False])
def test_row_is_deactivated_and_reactivated(facility, admin, path, active):
    row = FACTORY_BY_PATH[path](facility=facility, active=not active)

    create_client(admin).patch(f"{path}/{row.id}", {"active": active})

    row.refresh_from_db()
    assert row.active is active


@pytest.mark.parametrize(
    ("path", "body", "expected_actions"),
    [
        ("/ward-types", {"name": "New"}, ["ward_type.updated"]),
        ("/ward-types", {"daily_rate": "1"}, ["ward_type.rate_changed"]),
        ("/wards", {"name": "New"}, ["ward.updated"]),
        ("/wards", {"active": False}, ["ward.deactivated"]),
        ("/wards", {"active": True}, []),
        ("/beds", {"label": "New"}, ["bed.updated"]),
        ("/beds", {"active": False}, ["bed.deactivated"]),
        ("/price-items", {"amount": "1"}, ["price_item.updated"]),
        ("/price-items", {"active": False}, ["price_item.deactivated"]),
        ("/staff", {"is_clinician": True}, ["staff.updated"]),
        ("/staff", {"role": "nurse"}, ["staff.role_changed"]),
        ("/staff", {"active": False}, ["staff.deactivated"]),
    ],
)
def test_edit_is_audited_by_what_it_changed(facility, admin, path, body, expected_actions):
    row = FACTORY_BY_PATH[path](facility=facility)

    create_client(admin).patch(f"{path}/{row.id}", body)

    assert list_audit_actions(row) == expected_actions
