from datetime import date
from decimal import Decimal

import pytest

from testing.api import create_client, get_error, get_field_error_codes
from testing.factories import OtRoomFactory, PriceItemFactory
from testing.times import parse_ist
from wardbook.core.limits import MAX_AMOUNT
from wardbook.ot_cases.tests.support import (
    create_scheduled_case,
    create_started_case,
    post_case_action,
)


def post_completion(staff, ot_case, **body):
    return post_case_action(staff, ot_case, "complete", notes="Uneventful", **body)


def list_billed_items(response):
    items = response.json()["charge_items"]
    return [(item["description"], item["amount"], item["quantity"]) for item in items]


@pytest.mark.parametrize(
    ("hourly_rate", "expected_amount"), [("3000", "4750.00"), ("1000", "1583.33"), ("0.30", "0.48")]
)
def test_room_is_charged_pro_rata(doctor, time_machine, hourly_rate, expected_amount):
    ot_room = OtRoomFactory(facility=doctor.facility, name="OT A", hourly_rate=Decimal(hourly_rate))
    ot_case = create_started_case(doctor, ot_room=ot_room)
    time_machine.move_to(parse_ist("2027-03-02 11:35"))

    response = post_completion(doctor, ot_case)

    assert list_billed_items(response) == [("OT A (95 min)", expected_amount, 1)]


def test_previewed_end_time_bills_the_previewed_amount(doctor, time_machine):
    ot_case = create_started_case(doctor)
    time_machine.move_to(parse_ist("2027-03-02 11:35"))
    preview = create_client(doctor).get(f"/ot-cases/{ot_case.id}/room-charge").json()
    time_machine.move_to(parse_ist("2027-03-02 11:50"))

    response = post_completion(doctor, ot_case, ended_at=preview["ended_at"])

    assert response.json()["total_amount"] == preview["amount"] == "4750.00"


def test_unstarted_case_has_no_room_charge(doctor):
    response = create_client(doctor).get(
        f"/ot-cases/{create_scheduled_case(doctor).id}/room-charge"
    )

    assert get_error(response) == (409, "invalid_state")


def test_case_left_open_is_charged_up_to_its_real_end(doctor, time_machine):
    ot_case = create_started_case(doctor)
    time_machine.move_to(parse_ist("2027-03-04 09:00"))

    response = post_completion(doctor, ot_case, ended_at=parse_ist("2027-03-02 11:00"))

    assert response.json()["total_amount"] == "3000.00"


def test_case_started_late_is_charged_from_its_real_start(doctor, visit, time_machine):
    time_machine.move_to(parse_ist("2027-03-02 12:00"))
    ot_case = create_started_case(doctor, visit=visit)

    response = post_completion(doctor, ot_case, started_at=parse_ist("2027-03-02 11:30"))

    assert response.json()["total_amount"] == "1500.00"


@pytest.mark.parametrize(
    ("field_name", "time_text", "expected_code"),
    [
        ("ended_at", "2027-03-02 09:59", "before_ot_case_start"),
        ("ended_at", "9999-03-02 10:05", "time_in_future"),
        ("started_at", "0001-03-02 10:00", "before_admission"),
        ("started_at", "2027-03-02 10:05", "time_in_future"),
    ],
)
def test_impossible_real_time_is_refused(doctor, field_name, time_text, expected_code):
    ot_case = create_started_case(doctor)

    response = post_completion(doctor, ot_case, **{field_name: parse_ist(time_text)})

    assert get_field_error_codes(response) == {field_name: expected_code}


def test_listed_and_typed_items_are_billed(doctor):
    price_item = PriceItemFactory(facility=doctor.facility, name="Anaesthesia", amount=7500)
    charge_items = [
        {"price_item_id": price_item.id},
        {"description": "Mesh", "amount": "₹1,200.50", "quantity": 2},
    ]

    response = post_completion(doctor, create_started_case(doctor), charge_items=charge_items)

    assert list_billed_items(response) == [("Anaesthesia", "7500.00", 1), ("Mesh", "1200.50", 2)]
    assert response.json()["total_amount"] == "9901.00"


def test_line_records_the_ward_primary_doctor_and_start_date(admin, doctor, visit, time_machine):
    time_machine.move_to(parse_ist("2027-03-02 23:00"))
    ot_case = create_started_case(doctor, visit=visit)
    time_machine.move_to(parse_ist("2027-03-03 01:00"))

    post_completion(admin, ot_case)

    line = visit.charge_lines.get(source="ot")
    assert (line.ward, line.primary_doctor) == (visit.ward, doctor)
    assert line.service_date == date(2027, 3, 2)


@pytest.mark.parametrize(
    ("item", "field_name", "expected_code"),
    [
        ({"description": "Mesh"}, "amount", "required"),
        ({"amount": "1"}, "description", "required"),
        ({"description": "Mesh", "amount": "-1"}, "amount", "min_value"),
        ({"description": "Mesh", "amount": "10000000"}, "amount", "max_value"),
        ({"description": "Mesh", "amount": "1", "quantity": 0}, "quantity", "min_value"),
        ("Mesh", "non_field_errors", "invalid"),
    ],
)
def test_invalid_item_names_its_index_and_field(doctor, item, field_name, expected_code):
    charge_items = [{"description": "Suture", "amount": "100"}, item]

    response = post_completion(doctor, create_started_case(doctor), charge_items=charge_items)

    assert get_field_error_codes(response) == {f"charge_items.1.{field_name}": expected_code}


@pytest.mark.parametrize(
    "charge_items", ["Mesh", [None], [{"description": "Mesh", "amount": "1"}] * 51]
)
def test_malformed_item_list_is_a_validation_error(doctor, charge_items):
    response = post_completion(doctor, create_started_case(doctor), charge_items=charge_items)

    assert get_error(response) == (400, "validation_error")


def test_price_item_of_another_facility_does_not_exist(doctor):
    charge_items = [{"price_item_id": PriceItemFactory().id}]

    response = post_completion(doctor, create_started_case(doctor), charge_items=charge_items)

    assert get_field_error_codes(response) == {"charge_items.0.price_item_id": "does_not_exist"}


def test_amount_that_differs_from_the_price_list_is_refused(doctor):
    price_item = PriceItemFactory(facility=doctor.facility, amount=500)
    charge_items = [{"price_item_id": price_item.id, "amount": "400"}]

    response = post_completion(doctor, create_started_case(doctor), charge_items=charge_items)

    assert get_field_error_codes(response) == {"charge_items.0.amount": "ot_price_changed"}


def test_admin_overrides_the_room_charge(admin, doctor):
    response = post_completion(admin, create_started_case(doctor), room_charge_override="2000")

    assert response.json()["total_amount"] == "2000.00"


def test_doctor_cannot_override_the_room_charge(doctor):
    response = post_completion(doctor, create_started_case(doctor), room_charge_override="0")

    assert get_error(response) == (403, "permission_denied")


def test_room_charge_over_the_amount_limit_is_refused(doctor, time_machine):
    ot_room = OtRoomFactory(facility=doctor.facility, hourly_rate=MAX_AMOUNT)
    ot_case = create_started_case(doctor, ot_room=ot_room)
    time_machine.move_to(parse_ist("2027-03-02 12:00"))

    response = post_completion(doctor, ot_case)

    assert get_field_error_codes(response) == {"ended_at": "ot_room_charge_too_large"}


def test_completing_twice_charges_once(doctor, time_machine):
    ot_case = create_started_case(doctor)
    time_machine.move_to(parse_ist("2027-03-02 11:00"))
    post_completion(doctor, ot_case)

    response = post_completion(doctor, ot_case)

    assert get_error(response) == (409, "invalid_state")
    assert ot_case.charge_lines.count() == 1
