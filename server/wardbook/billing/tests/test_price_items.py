from decimal import Decimal

import pytest

from testing.api import create_client, get_field_error_codes
from testing.factories import PriceItemFactory, create_visit

PRICE_ITEM_BODY = {"code": "ADM", "name": "Admission", "amount": "500.00", "category": "admission"}


def test_admin_creates_a_price_item(admin):
    response = create_client(admin).post("/price-items", PRICE_ITEM_BODY)

    assert response.status_code == 201
    assert response.json().items() >= PRICE_ITEM_BODY.items()


def test_code_is_unique_ignoring_case(facility, admin):
    PriceItemFactory(facility=facility, code="adm")

    response = create_client(admin).post("/price-items", PRICE_ITEM_BODY)

    assert get_field_error_codes(response) == {"code": "code_in_use"}


def test_items_with_the_same_name_are_ordered_by_code(facility, clerk):
    for code in ["XR2", "XR3", "XR1"]:
        PriceItemFactory(facility=facility, name="X-ray", code=code)

    rows = create_client(clerk).get("/price-items").json()["results"]

    assert [row["code"] for row in rows] == ["XR1", "XR2", "XR3"]


def test_second_active_admission_item_is_refused(facility, admin):
    PriceItemFactory(facility=facility, category="admission")

    response = create_client(admin).post("/price-items", PRICE_ITEM_BODY)

    assert get_field_error_codes(response) == {"category": "admission_item_exists"}


def test_second_admission_item_cannot_be_reactivated(facility, admin):
    PriceItemFactory(facility=facility, category="admission")
    old_item = PriceItemFactory(facility=facility, category="admission", active=False)

    response = create_client(admin).patch(f"/price-items/{old_item.id}", {"active": True})

    assert get_field_error_codes(response) == {"category": "admission_item_exists"}


def test_new_amount_applies_only_to_later_charges(facility, admin, doctor):
    item = PriceItemFactory(facility=facility, category="admission", amount=Decimal(500))
    earlier_visit = create_visit(doctor)

    create_client(admin).patch(f"/price-items/{item.id}", {"amount": "750"})

    visits = [earlier_visit, create_visit(doctor)]
    assert [visit.charge_lines.get(source="admission").amount for visit in visits] == [500, 750]


def test_deactivated_admission_item_is_not_charged(facility, admin, doctor):
    item = PriceItemFactory(facility=facility, category="admission")

    create_client(admin).patch(f"/price-items/{item.id}", {"active": False})

    assert not create_visit(doctor).charge_lines.filter(source="admission").exists()


@pytest.mark.parametrize("row_count", [1, 5])
def test_list_takes_two_queries(django_assert_num_queries, facility, clerk, row_count):
    PriceItemFactory.create_batch(row_count, facility=facility)
    client = create_client(clerk)

    with django_assert_num_queries(2):
        assert len(client.get("/price-items").json()["results"]) == row_count
