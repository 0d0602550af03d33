from decimal import Decimal

import pytest

from testing.api import create_client
from testing.factories import PriceItemFactory, StaffFactory
from testing.stays import (
    admit_at,
    create_icu_bed,
    discharge_at,
    freeze_time,
    get_report,
    transfer_at,
)
from wardbook.audit.models import AuditEvent
from wardbook.billing.services.manual_charges import add_charge, add_discount, void_charge


def get_amounts(groups, key):
    return {group[key]: group["amount"] for group in groups}


def test_stay_across_months_is_split_by_service_date(admin, doctor):
    discharge_at("2027-04-02 10:00", admit_at("2027-03-30 10:00", doctor))

    march_report = get_report(admin, "revenue", "2027-03-01", "2027-03-31")
    april_report = get_report(admin, "revenue", "2027-04-01", "2027-04-30")

    assert march_report["total_amount"] == april_report["total_amount"] == "3000.00"


def test_discounts_are_their_own_source(facility, admin, doctor):
    PriceItemFactory(facility=facility, category="admission", amount=500)
    visit = discharge_at("2027-03-02 18:00", admit_at("2027-03-02 10:00", doctor))
    add_charge(admin, visit.id, description="ECG", amount=Decimal(300), quantity=2)
    add_discount(admin, visit.id, amount=Decimal(100), reason="Concession")

    report = get_report(admin, "revenue", "2027-03-02", "2027-03-02")

    assert get_amounts(report["by_source"], "source") == {
        "admission": "500.00",
        "bed_day": "1500.00",
        "manual": "600.00",
        "discount": "-100.00",
    }


def test_transfer_leaves_past_revenue_with_the_earlier_ward(facility, admin, doctor):
    icu_bed = create_icu_bed(facility)
    visit = admit_at("2027-03-02 10:00", doctor)
    transfer_at("2027-03-04 10:00", visit, icu_bed)

    report = get_report(admin, "revenue", "2027-03-02", "2027-03-04")

    expected_amounts = {visit.ward.name: "3000.00", icu_bed.ward.name: "5000.00"}
    assert get_amounts(report["by_ward"], "name") == expected_amounts


def test_new_doctor_takes_no_past_revenue(facility, admin, doctor):
    visit = admit_at("2027-03-02 10:00", doctor)
    new_doctor = StaffFactory(facility=facility, role="doctor")
    with freeze_time("2027-03-03 10:00"):
        care_team = {"primary_doctor_id": new_doctor.id, "nurse_ids": []}
        create_client(admin).post(f"/visits/{visit.id}/care-team", care_team)
    discharge_at("2027-03-04 10:00", visit)

    report = get_report(admin, "revenue", "2027-03-02", "2027-03-04")

    expected_amounts = {doctor.name: "3000.00", new_doctor.name: "1500.00"}
    assert get_amounts(report["by_doctor"], "name") == expected_amounts


def test_groups_are_ordered_by_amount_and_then_by_name(facility, admin):
    admission_times = dict.fromkeys(["Rao", "Das", "Nair", "Bedi", "Iyer"], "2027-03-02 10:00")
    for name, time in (admission_times | {"Shah": "2027-03-01 10:00"}).items():
        visit = admit_at(time, StaffFactory(facility=facility, role="doctor", name=name))
        discharge_at("2027-03-02 18:00", visit)

    report = get_report(admin, "revenue", "2027-03-01", "2027-03-02")

    names = [group["name"] for group in report["by_doctor"]]
    assert names == ["Shah", "Bedi", "Das", "Iyer", "Nair", "Rao"]


def test_rows_include_dates_that_no_job_posted(admin, doctor):
    admit_at("2027-03-02 10:00", doctor)

    with freeze_time("2027-03-03 09:00"):
        rows = get_report(admin, "revenue/rows", "2027-03-01", "2027-03-31")["results"]

    assert [row["service_date"] for row in rows] == ["2027-03-02", "2027-03-03"]


class TestExport:
    URL = "/reports/revenue/rows?from=2027-03-01&to=2027-03-31&is_export=true"

    @pytest.fixture(autouse=True)
    def visit(self, admin, doctor, monkeypatch):
        """Eight lines in pages of three; seven share one date."""
        monkeypatch.setattr("wardbook.reports.views.EXPORT_PAGE_SIZE", 3)
        visit = discharge_at("2027-03-03 10:00", admit_at("2027-03-02 10:00", doctor))
        for _ in range(6):
            add_charge(admin, visit.id, description="ECG", amount=Decimal(300))
        return visit

    def list_row_ids(self, client, page):
        row_ids = [row["id"] for row in page["results"]]
        if page["next"] is None:
            return row_ids
        return row_ids + self.list_row_ids(client, client.get(page["next"]).json())

    def test_void_between_pages_neither_skips_nor_repeats_a_row(self, admin, visit):
        client = create_client(admin)
        first_page = client.get(self.URL).json()
        last_line = visit.charge_lines.get(id=first_page["results"][-1]["id"])
        void_charge(admin, last_line, reason="Entered twice")

        row_ids = self.list_row_ids(client, first_page)

        assert sorted(row_ids) == sorted(str(line.id) for line in visit.charge_lines.all())

    def test_export_writes_one_audit_event(self, admin):
        client = create_client(admin)

        self.list_row_ids(client, client.get(self.URL).json())

        event = AuditEvent.objects.get(action="report.exported", actor=admin)
        assert event.details == {
            "report": "revenue",
            "from_date": "2027-03-01",
            "to_date": "2027-03-31",
        }
