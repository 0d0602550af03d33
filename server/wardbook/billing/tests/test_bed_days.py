from decimal import Decimal
from functools import partial

import pytest

from testing.api import create_client
from testing.concurrency import run_concurrently
from testing.factories import BedFactory, PriceItemFactory, create_visit
from testing.stays import (
    admit_at,
    create_icu_bed,
    discharge_at,
    freeze_time,
    get_charges,
    transfer_at,
)
from testing.times import parse_ist
from wardbook.billing.tasks import post_bed_day_charges
from wardbook.wards.services.bed_status import mark_bed_free


def list_billed_amounts(staff, visit):
    lines = get_charges(staff, visit)["results"]
    return [Decimal(line["amount"]) for line in lines if line["voided_at"] is None]


def change_rate_at(time, admin, bed, daily_rate):
    with freeze_time(time):
        path = f"/ward-types/{bed.ward.ward_type_id}"
        assert create_client(admin).patch(path, {"daily_rate": daily_rate}).status_code == 200


@pytest.mark.parametrize(
    ("admitted_at", "discharged_at", "expected_amounts"),
    [
        pytest.param("2027-03-02 10:00", "2027-03-02 16:00", [1500], id="same date"),
        pytest.param("2027-03-02 23:50", "2027-03-03 00:10", [1500, 1500], id="across midnight"),
        pytest.param("2027-03-03 05:00", "2027-03-03 06:00", [1500], id="across midnight UTC"),
        pytest.param("2027-03-02 10:00", "2027-03-03 00:00", [1500], id="up to midnight"),
    ],
)
def test_each_calendar_date_is_charged_once(doctor, admitted_at, discharged_at, expected_amounts):
    visit = admit_at(admitted_at, doctor)
    discharge_at(discharged_at, visit)

    assert list_billed_amounts(doctor, visit) == expected_amounts


def test_transfer_date_is_charged_at_the_highest_rate(facility, doctor):
    visit = admit_at("2027-03-02 10:00", doctor)
    transfer_at("2027-03-03 14:00", visit, create_icu_bed(facility))
    transfer_at("2027-03-03 20:00", visit, BedFactory(facility=facility))
    discharge_at("2027-03-04 11:00", visit)

    assert list_billed_amounts(doctor, visit) == [1500, 5000, 1500]


def test_new_rate_applies_from_the_next_date(admin, doctor):
    with freeze_time("2027-03-02 10:00"):
        visit = create_visit(doctor)
    change_rate_at("2027-03-03 15:00", admin, visit.bed, 1800)
    discharge_at("2027-03-04 11:00", visit)

    assert list_billed_amounts(doctor, visit) == [1500, 1500, 1800]


def test_return_to_a_bed_on_the_same_date_keeps_its_earlier_rate(facility, admin, doctor):
    visit = admit_at("2027-03-03 10:00", doctor)
    transfer_at("2027-03-03 11:00", visit, BedFactory(facility=facility))
    change_rate_at("2027-03-03 12:00", admin, visit.bed, 1800)
    transfer_at("2027-03-03 13:00", visit, mark_bed_free(doctor, visit.bed))
    discharge_at("2027-03-03 14:00", visit)

    assert list_billed_amounts(doctor, visit) == [1500]


def test_back_dated_death_drops_the_posted_date_after_it(doctor):
    visit = admit_at("2027-03-02 10:00", doctor)
    with freeze_time("2027-03-04 00:01"):
        post_bed_day_charges()

    discharge_at("2027-03-04 00:30", visit, "death", discharged_at=parse_ist("2027-03-03 23:40"))

    assert list_billed_amounts(doctor, visit) == [1500, 1500]


def test_first_rate_covers_dates_before_the_ward_type_existed(doctor):
    visit = admit_at("2027-03-03 10:00", doctor, admitted_at=parse_ist("2027-03-02 10:00"))
    discharge_at("2027-03-03 11:00", visit)

    assert list_billed_amounts(doctor, visit) == [1500, 1500]


def test_rate_override_holds_only_in_its_ward_type(facility, admin):
    admin.is_clinician = True
    visit = admit_at("2027-03-02 10:00", admin, daily_rate_override=Decimal(1000))
    transfer_at("2027-03-03 10:00", visit, create_icu_bed(facility))
    transfer_at("2027-03-03 20:00", visit, BedFactory(facility=facility, ward=visit.ward))
    discharge_at("2027-03-04 11:00", visit)

    assert list_billed_amounts(admin, visit) == [1000, 5000, 1000]


@pytest.mark.parametrize(("is_active", "expected_amounts"), [(True, [500, 1500]), (False, [1500])])
def test_admission_fee_is_the_active_admission_item(facility, doctor, is_active, expected_amounts):
    PriceItemFactory(facility=facility, category="admission", amount=500, active=is_active)

    visit = admit_at("2027-03-02 10:00", doctor)
    discharge_at("2027-03-02 11:00", visit)

    assert list_billed_amounts(doctor, visit) == expected_amounts


@pytest.mark.parametrize("job_run_count", [0, 1, 2])
def test_total_does_not_depend_on_the_job(doctor, job_run_count):
    visit = admit_at("2027-03-02 10:00", doctor)

    with freeze_time("2027-03-04 09:00"):
        for _ in range(job_run_count):
            post_bed_day_charges()

        assert get_charges(doctor, visit)["total_amount"] == "4500.00"


def test_job_posts_lines_without_a_read(doctor):
    visit = admit_at("2027-03-02 10:00", doctor)

    with freeze_time("2027-03-03 00:01"):
        post_bed_day_charges()

    assert visit.charge_lines.count() == 2


def test_line_replaced_by_reconciliation_is_not_listed(facility, doctor):
    visit = admit_at("2027-03-02 10:00", doctor)
    transfer_at("2027-03-02 14:00", visit, create_icu_bed(facility))
    discharge_at("2027-03-02 20:00", visit)

    assert [line["amount"] for line in get_charges(doctor, visit)["results"]] == ["5000.00"]


def test_date_voided_by_an_admin_is_not_posted_again(admin, doctor):
    with freeze_time("2027-03-02 10:00"):
        visit = create_visit(doctor)
        line = visit.charge_lines.get()
        create_client(admin).post(f"/charges/{line.id}/void", {"reason": "Free first day"})

    discharge_at("2027-03-03 11:00", visit)

    assert list_billed_amounts(doctor, visit) == [1500]


@pytest.mark.django_db(transaction=True)
def test_racing_reads_and_jobs_post_each_date_once(doctor):
    visit = admit_at("2027-03-02 10:00", doctor)

    with freeze_time("2027-03-04 09:00"):
        read_charges = partial(create_client(doctor).get, f"/visits/{visit.id}/charges")
        run_concurrently(read_charges, read_charges, post_bed_day_charges, post_bed_day_charges)

    assert visit.charge_lines.count() == 3
