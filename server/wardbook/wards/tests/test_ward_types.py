from decimal import Decimal

import pytest

from testing.api import create_client, get_error, get_field_error_codes
from testing.factories import WardTypeFactory, create_visit
from testing.times import parse_ist
from wardbook.adt.services.discharges import discharge_patient

WARD_TYPE_BODY = {"name": "ICU", "kind": "icu", "daily_rate": "5000"}


def test_admin_creates_a_ward_type(admin):
    body = {"name": " Surgical  ICU ", "kind": "icu", "daily_rate": "₹5,000"}

    response = create_client(admin).post("/ward-types", body)

    expected_values = {"name": "Surgical ICU", "kind": "icu", "daily_rate": "5000.00"}
    assert response.status_code == 201
    assert response.json().items() >= expected_values.items()


@pytest.mark.parametrize(
    ("field_name", "value", "expected_code"),
    [
        ("name", " ", "blank"),
        ("name", "x" * 201, "max_length"),
        ("kind", "maternity", "invalid_choice"),
        ("daily_rate", "-1", "min_value"),
        ("daily_rate", "10000000", "max_value"),
        ("daily_rate", "NaN", "invalid"),
        ("vitals_interval_hours", 0, "min_value"),
        ("vitals_interval_hours", 25, "max_value"),
    ],
)
def test_invalid_value_names_its_field(admin, field_name, value, expected_code):
    response = create_client(admin).post("/ward-types", {**WARD_TYPE_BODY, field_name: value})

    assert get_field_error_codes(response) == {field_name: expected_code}


def test_name_is_unique_ignoring_case(facility, admin):
    WardTypeFactory(facility=facility, name="icu")

    response = create_client(admin).post("/ward-types", WARD_TYPE_BODY)

    assert get_field_error_codes(response) == {"name": "name_in_use"}


def test_another_facility_can_use_the_same_name(admin):
    WardTypeFactory(name="ICU")

    assert create_client(admin).post("/ward-types", WARD_TYPE_BODY).status_code == 201


def test_rename_to_a_used_name_is_refused(facility, admin):
    first_type, second_type = WardTypeFactory.create_batch(2, facility=facility)

    response = create_client(admin).patch(
        f"/ward-types/{first_type.id}", {"name": second_type.name}
    )

    assert get_field_error_codes(response) == {"name": "name_in_use"}


@pytest.mark.parametrize(
    ("daily_rate", "expected_rates"), [("1800", ["1500.00", "1800.00"]), ("1500", ["1500.00"])]
)
def test_rate_history_holds_each_changed_rate(facility, admin, daily_rate, expected_rates):
    client = create_client(admin)
    path = f"/ward-types/{WardTypeFactory(facility=facility, daily_rate=Decimal(1500)).id}"

    client.patch(path, {"daily_rate": daily_rate})

    assert [rate["daily_rate"] for rate in client.get(path).json()["rates"]] == expected_rates


def test_raised_rate_reaches_a_current_patient_on_the_next_date(time_machine, admin, doctor):
    time_machine.move_to(parse_ist("2027-03-02 10:00"))
    visit = create_visit(doctor)
    time_machine.move_to(parse_ist("2027-03-03 15:00"))

    create_client(admin).patch(f"/ward-types/{visit.ward.ward_type_id}", {"daily_rate": "1800"})

    time_machine.move_to(parse_ist("2027-03-04 10:00"))
    discharge_patient(doctor, visit.id, discharge_type="routine")
    assert [line.amount for line in visit.charge_lines.order_by("service_date")] == [
        1500,
        1500,
        1800,
    ]


def test_kind_changes_while_no_bed_is_occupied(facility, admin):
    ward_type = WardTypeFactory(facility=facility, kind="general")

    response = create_client(admin).patch(f"/ward-types/{ward_type.id}", {"kind": "icu"})

    assert response.json()["kind"] == "icu"


def test_kind_cannot_change_while_a_bed_is_occupied(admin, doctor):
    ward_type = create_visit(doctor).ward.ward_type

    response = create_client(admin).patch(f"/ward-types/{ward_type.id}", {"kind": "icu"})

    assert get_error(response) == (409, "beds_in_use")


def test_unchanged_kind_is_accepted_while_a_bed_is_occupied(admin, doctor):
    ward_type = create_visit(doctor).ward.ward_type
    body = {"kind": ward_type.kind, "vitals_interval_hours": 2}

    response = create_client(admin).patch(f"/ward-types/{ward_type.id}", body)

    assert response.json()["vitals_interval_hours"] == 2
