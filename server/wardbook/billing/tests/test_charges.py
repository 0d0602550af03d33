import uuid
from functools import partial

import pytest

from testing.api import create_client, get_error, get_field_error_codes
from testing.concurrency import run_concurrently
from testing.factories import PriceItemFactory, StaffFactory, create_visit
from testing.stays import admit_at, discharge_at, freeze_time, get_charges
from testing.times import parse_ist
from wardbook.adt.services.corrections import cancel_admission, reopen_discharge
from wardbook.audit.models import AuditEvent


@pytest.fixture(autouse=True)
def stopped_clock(time_machine):
    time_machine.move_to(parse_ist("2027-03-04 12:00"), tick=False)


@pytest.fixture
def visit(doctor):
    """An active visit with one bed day of 1,500."""
    return create_visit(doctor)


def post_charge(staff, visit, **body):
    return create_client(staff).post(f"/visits/{visit.id}/charges", body)


def post_discount(staff, visit, amount):
    body = {"amount": amount, "reason": "Senior citizen"}
    return create_client(staff).post(f"/visits/{visit.id}/discounts", body)


def post_void(staff, line_id, reason="Entered twice"):
    return create_client(staff).post(f"/charges/{line_id}/void", {"reason": reason})


def test_price_list_charge_adds_amount_times_quantity(facility, clerk, visit):
    price_item = PriceItemFactory(facility=facility, amount="350.10")

    post_charge(clerk, visit, price_item_id=price_item.id, quantity=3)

    assert get_charges(clerk, visit)["total_amount"] == "2550.30"


def test_retried_charge_is_billed_once(facility, clerk, visit):
    body = {"id": uuid.uuid4(), "price_item_id": PriceItemFactory(facility=facility).id}

    status_codes = [post_charge(clerk, visit, **body).status_code for _ in range(2)]

    assert (status_codes, visit.charge_lines.filter(source="manual").count()) == ([201, 200], 1)


def test_typed_amount_accepts_indian_notation(admin, visit):
    response = post_charge(admin, visit, description="Implant", amount="₹1,25,000/-")

    assert response.json()["amount"] == "125000.00"


def test_only_an_admin_overrides_a_listed_amount(facility, doctor, visit):
    price_item = PriceItemFactory(facility=facility)

    response = post_charge(doctor, visit, price_item_id=price_item.id, amount="1")

    assert get_error(response) == (403, "permission_denied")


def test_only_an_admin_gives_a_discount(doctor, visit):
    assert get_error(post_discount(doctor, visit, "100")) == (403, "permission_denied")


def test_only_an_admin_voids_a_line(doctor, visit):
    assert get_error(post_void(doctor, visit.charge_lines.get().id)) == (403, "permission_denied")


@pytest.mark.parametrize(
    ("overrides", "expected_errors"),
    [
        ({"quantity": 0}, {"quantity": "min_value"}),
        ({"quantity": 1000}, {"quantity": "max_value"}),
        ({"quantity": 1.5}, {"quantity": "invalid"}),
        ({"amount": "-5"}, {"amount": "min_value"}),
        ({"amount": "10000000"}, {"amount": "max_value"}),
        ({"amount": "1.005"}, {"amount": "max_decimal_places"}),
        ({"description": "  "}, {"description": "blank"}),
    ],
)
def test_invalid_charge_names_its_field(admin, visit, overrides, expected_errors):
    response = post_charge(admin, visit, **{"description": "Implant", "amount": "5", **overrides})

    assert get_field_error_codes(response) == expected_errors


def test_typed_charge_needs_an_amount(admin, visit):
    response = post_charge(admin, visit, description="Implant")

    assert get_field_error_codes(response) == {"amount": "required"}


def test_inactive_price_item_cannot_be_charged(facility, clerk, visit):
    price_item = PriceItemFactory(facility=facility, active=False)

    response = post_charge(clerk, visit, price_item_id=price_item.id)

    assert get_field_error_codes(response) == {"price_item_id": "does_not_exist"}


def test_voided_line_stays_listed_outside_the_total(admin, visit):
    post_void(admin, visit.charge_lines.get().id, reason="Charity case")

    charges = get_charges(admin, visit)

    assert charges["total_amount"] == "0.00"
    assert [line["void_reason"] for line in charges["results"]] == ["Charity case"]


def test_void_needs_a_reason(admin, visit):
    response = post_void(admin, visit.charge_lines.get().id, reason="  ")

    assert get_field_error_codes(response) == {"reason": "blank"}


def test_second_void_is_a_conflict(admin, visit):
    line = visit.charge_lines.get()
    post_void(admin, line.id)

    assert get_error(post_void(admin, line.id)) == (409, "invalid_state")


def test_discount_can_equal_the_total(admin, visit):
    post_discount(admin, visit, "1500")

    assert get_charges(admin, visit)["total_amount"] == "0.00"


def test_discount_cannot_exceed_the_total(admin, visit):
    response = post_discount(admin, visit, "1500.01")

    assert get_field_error_codes(response) == {"amount": "discount_exceeds_total"}


def test_void_cannot_leave_a_discount_above_the_charges(admin, visit):
    bed_day = visit.charge_lines.get()
    post_discount(admin, visit, "100")

    assert get_error(post_void(admin, bed_day.id)) == (409, "total_below_zero")


def test_back_dated_discharge_reduces_the_latest_discounts(admin, doctor):
    visit = admit_at("2027-03-02 10:00", doctor)
    post_discount(admin, visit, "3500")
    with freeze_time("2027-03-04 12:30"):
        post_discount(admin, visit, "1000")

    discharge_at("2027-03-04 13:00", visit, discharged_at=parse_ist("2027-03-03 23:40"))

    amounts = [line["amount"] for line in get_charges(admin, visit)["results"]]
    assert amounts == ["1500.00", "1500.00", "-3000.00"]


def test_reopening_restores_a_discount_that_the_discharge_reduced(admin, doctor):
    visit = admit_at("2027-03-02 10:00", doctor)
    post_discount(admin, visit, "4000")
    discharge_at("2027-03-04 12:00", visit, discharged_at=parse_ist("2027-03-02 18:00"))

    reopen_discharge(admin, visit.id, reason="Wrong patient")

    amounts = [line["amount"] for line in get_charges(admin, visit)["results"]]
    assert sorted(amounts) == ["-4000.00", "1500.00", "1500.00", "1500.00"]


def test_reopening_does_not_restore_a_reduced_discount_that_was_voided(admin, doctor):
    visit = admit_at("2027-03-02 10:00", doctor)
    post_discount(admin, visit, "4000")
    discharge_at("2027-03-04 12:00", visit, discharged_at=parse_ist("2027-03-02 18:00"))
    post_void(admin, visit.charge_lines.get(amount=-1500).id)

    reopen_discharge(admin, visit.id, reason="Wrong patient")

    assert get_charges(admin, visit)["total_amount"] == "4500.00"


@pytest.mark.django_db(transaction=True)
def test_racing_discounts_cannot_exceed_the_total(admin, visit):
    give_discount = partial(post_discount, admin, visit, "1000")

    run_concurrently(give_discount, give_discount, give_discount)

    assert get_charges(admin, visit)["total_amount"] == "500.00"


def test_discharge_closes_the_bill_to_other_roles(facility, clerk, visit):
    discharge_at("2027-03-04 12:00", visit)

    response = post_charge(clerk, visit, price_item_id=PriceItemFactory(facility=facility).id)

    assert get_error(response) == (409, "bill_closed")


def test_late_charge_takes_the_date_of_discharge(admin, doctor):
    visit = admit_at("2027-03-01 10:00", doctor)
    discharge_at("2027-03-02 10:00", visit)

    response = post_charge(admin, visit, description="Biopsy", amount="900")

    assert response.json()["service_date"] == "2027-03-02"


def test_back_dated_discharge_gives_its_date_to_later_charges_and_discounts(admin, doctor):
    visit = admit_at("2027-03-02 10:00", doctor)
    with freeze_time("2027-03-02 11:00"):
        post_charge(admin, visit, description="ECG", amount="300")
    post_charge(admin, visit, description="Adrenaline", amount="900")
    post_discount(admin, visit, "100")

    discharge_at("2027-03-04 12:30", visit, discharged_at=parse_ist("2027-03-03 23:40"))

    lines = visit.charge_lines.filter(source="manual")
    assert {line.amount: line.service_date.day for line in lines} == {300: 2, 900: 3, -100: 3}


def test_reopening_returns_a_charge_to_the_date_of_its_entry(admin, doctor):
    visit = admit_at("2027-03-02 10:00", doctor)
    post_charge(admin, visit, description="ECG", amount="300")
    discharge_at("2027-03-04 12:00", visit, discharged_at=parse_ist("2027-03-02 18:00"))

    reopen_discharge(admin, visit.id, reason="Wrong patient")

    assert visit.charge_lines.get(source="manual").service_date.day == 4


def test_cancelled_visit_takes_no_charge(admin, visit):
    cancel_admission(admin, visit.id, reason="Wrong patient")

    response = post_charge(admin, visit, description="Biopsy", amount="900")

    assert get_error(response) == (409, "invalid_state")


def test_bill_of_another_facility_does_not_exist(visit):
    other_admin = StaffFactory(role="admin")

    responses = [
        create_client(other_admin).get(f"/visits/{visit.id}/charges"),
        post_charge(other_admin, visit, description="Biopsy", amount="900"),
        post_discount(other_admin, visit, "1"),
        post_void(other_admin, visit.charge_lines.get().id),
    ]

    assert [response.status_code for response in responses] == [404] * 4


def test_each_change_writes_an_audit_event(admin, visit):
    line_id = post_charge(admin, visit, description="Biopsy", amount="900").json()["id"]
    post_discount(admin, visit, "100")
    post_void(admin, line_id)

    events = AuditEvent.objects.filter(entity="ChargeLine", actor=admin, patient=visit.patient)
    expected_actions = {"charge.added", "charge.discounted", "charge.voided"}
    assert {event.action for event in events} == expected_actions


@pytest.mark.parametrize("line_count", [1, 10])
def test_charge_list_has_a_fixed_query_count(
    admin, visit, line_count, django_assert_max_num_queries
):
    for _ in range(line_count):
        post_void(admin, post_charge(admin, visit, description="ECG", amount="300").json()["id"])
    client = create_client(admin)

    with django_assert_max_num_queries(5):
        client.get(f"/visits/{visit.id}/charges")
