import pytest

from testing.api import create_client, get_error, get_field_error_codes
from testing.factories import BedFactory, WardFactory, WardTypeFactory, create_visit
from wardbook.core.errors import ConflictError


def test_admin_creates_a_ward(facility, admin):
    ward_type = WardTypeFactory(facility=facility)

    response = create_client(admin).post("/wards", {"name": "ICU-A", "ward_type_id": ward_type.id})

    expected_values = {"name": "ICU-A", "ward_type_id": str(ward_type.id), "active": True}
    assert response.status_code == 201
    assert response.json().items() >= expected_values.items()


def test_name_is_unique_ignoring_case_and_spacing(facility, admin):
    ward = WardFactory(facility=facility, name="Ward A")
    body = {"name": " ward  a", "ward_type_id": ward.ward_type_id}

    response = create_client(admin).post("/wards", body)

    assert get_field_error_codes(response) == {"name": "name_in_use"}


def test_ward_type_of_another_facility_does_not_exist(facility, admin):
    ward = WardFactory(facility=facility)
    body = {"ward_type_id": WardTypeFactory().id}

    response = create_client(admin).patch(f"/wards/{ward.id}", body)

    assert get_field_error_codes(response) == {"ward_type_id": "does_not_exist"}


def test_bed_count_leaves_out_deactivated_beds(facility, nurse):
    ward = BedFactory(facility=facility).ward
    BedFactory(facility=facility, ward=ward, active=False)

    assert create_client(nurse).get(f"/wards/{ward.id}").json()["bed_count"] == 1


def test_empty_ward_changes_its_type(facility, admin):
    ward = BedFactory(facility=facility).ward
    icu_type = WardTypeFactory(facility=facility, kind="icu")

    response = create_client(admin).patch(f"/wards/{ward.id}", {"ward_type_id": icu_type.id})

    assert response.json()["ward_type"]["kind"] == "icu"


def test_occupied_ward_cannot_change_its_type(facility, admin, doctor):
    ward = create_visit(doctor).ward
    icu_type = WardTypeFactory(facility=facility, kind="icu")

    response = create_client(admin).patch(f"/wards/{ward.id}", {"ward_type_id": icu_type.id})

    assert get_error(response) == (409, "beds_in_use")


def test_occupied_ward_can_be_renamed(admin, doctor):
    ward = create_visit(doctor).ward
    body = {"name": "Male medical", "ward_type_id": ward.ward_type_id}

    response = create_client(admin).patch(f"/wards/{ward.id}", body)

    assert response.json()["name"] == "Male medical"


def test_occupied_ward_cannot_be_deactivated(admin, doctor):
    ward = create_visit(doctor).ward

    response = create_client(admin).patch(f"/wards/{ward.id}", {"active": False})

    assert get_error(response) == (409, "beds_in_use")


def test_deactivated_ward_takes_no_admission(facility, admin, doctor):
    bed = BedFactory(facility=facility)

    create_client(admin).patch(f"/wards/{bed.ward_id}", {"active": False})

    with pytest.raises(ConflictError, match="not active"):
        create_visit(doctor, bed=bed)


def test_reactivated_ward_takes_admissions(facility, admin, doctor):
    bed = BedFactory(facility=facility, ward__active=False)

    create_client(admin).patch(f"/wards/{bed.ward_id}", {"active": True})

    assert create_visit(doctor, bed=bed).status == "active"
