"""Replays random stays and compares every view of the money with a model of the billing rules."""

import re
from datetime import datetime, timedelta
from decimal import Decimal
from random import Random

import pytest

from testing.api import create_client
from testing.factories import BedFactory, WardFactory
from testing.stays import admit_at, discharge_at, freeze_time, get_charges, get_report, transfer_at
from wardbook.billing.services.manual_charges import add_charge, add_discount
from wardbook.billing.tasks import post_bed_day_charges

STEP_COUNT = 40


class Simulation:
    """Calls the services, and prices each date as time passes without reading a charge line."""

    def __init__(self, admin, doctor, seed):
        self.admin, self.doctor, self.random = admin, doctor, Random(seed)
        # The seconds keep every event off the exact start of a date.
        self.now = datetime.fromisoformat("2027-03-25 09:00:30")
        self.rate_by_ward = {}
        self.ward_by_active_visit = {}
        self.day_rates_by_visit = {}
        self.other_amount_by_visit = {}
        for kind in ("general", "general", "icu"):
            rate = self.generate_amount()
            with freeze_time(self.now):
                ward = WardFactory(
                    facility=admin.facility, ward_type__kind=kind, ward_type__daily_rate=rate
                )
            self.rate_by_ward[ward] = rate

    def run_step(self):
        self.advance_time()
        actions = [self.admit_patient, self.change_rate]
        if self.ward_by_active_visit:
            actions += [self.transfer_patient] * 2
            actions += [self.add_charge, self.add_discount, self.discharge_patient]
        with freeze_time(self.now):
            self.random.choice(actions)()

    def advance_time(self):
        previous_date = self.now.date()
        self.now += timedelta(minutes=self.random.randint(1, 23 * 60))
        if self.now.date() != previous_date:
            for visit, ward in self.ward_by_active_visit.items():
                self.record_held_bed(visit, ward)

    def admit_patient(self):
        bed = self.create_bed()
        visit = admit_at(self.now, self.doctor, bed=bed)
        self.day_rates_by_visit[visit], self.other_amount_by_visit[visit] = {}, 0
        self.record_held_bed(visit, bed.ward)

    def transfer_patient(self):
        visit, bed = self.choose_visit(), self.create_bed()
        transfer_at(self.now, visit, bed)
        self.record_held_bed(visit, bed.ward)

    def discharge_patient(self):
        visit = self.choose_visit()
        discharge_at(self.now, visit)
        del self.ward_by_active_visit[visit]

    def change_rate(self):
        ward, rate = self.random.choice(list(self.rate_by_ward)), self.generate_amount()
        create_client(self.admin).patch(f"/ward-types/{ward.ward_type_id}", {"daily_rate": rate})
        self.rate_by_ward[ward] = rate

    def add_charge(self):
        visit, amount = self.choose_visit(), self.generate_amount()
        quantity = self.random.randint(1, 9)
        add_charge(self.admin, visit.id, description="Test", amount=amount, quantity=quantity)
        self.other_amount_by_visit[visit] += amount * quantity

    def add_discount(self):
        visit = self.choose_visit()
        amount = round(self.get_expected_total(visit) / 7, 2)
        add_discount(self.admin, visit.id, amount=amount, reason="Concession")
        self.other_amount_by_visit[visit] -= amount

    def record_held_bed(self, visit, ward):
        self.ward_by_active_visit[visit] = ward
        day_rates, today = self.day_rates_by_visit[visit], self.now.date()
        day_rates[today] = max(day_rates.get(today, 0), self.rate_by_ward[ward])

    def get_expected_total(self, visit):
        return sum(self.day_rates_by_visit[visit].values()) + self.other_amount_by_visit[visit]

    def choose_visit(self):
        return self.random.choice(list(self.ward_by_active_visit))

    def create_bed(self):
        ward = self.random.choice(list(self.rate_by_ward))
        return BedFactory(facility=ward.facility, ward=ward)

    def generate_amount(self):
        return Decimal(self.random.randint(10_000, 2_000_000)) / 100


def get_statement_total(staff, visit):
    html = create_client(staff).get(f"/visits/{visit.id}/documents/statement").json()["html"]
    return Decimal(re.search(r'id="total-amount">₹([\d,.]+)<', html)[1].replace(",", ""))


@pytest.mark.parametrize(("seed", "job_run_count"), list(enumerate([0, 0, 1, 1, 2, 2])))
def test_charges_statement_and_revenue_agree_to_the_paisa(admin, doctor, seed, job_run_count):
    simulation = Simulation(admin, doctor, seed)
    for _ in range(STEP_COUNT):
        simulation.run_step()
        with freeze_time(simulation.now):
            for _ in range(job_run_count):
                post_bed_day_charges()
    visits = list(simulation.day_rates_by_visit)
    expected_totals = [simulation.get_expected_total(visit) for visit in visits]

    with freeze_time(simulation.now):
        revenue = get_report(admin, "revenue", "2027-03-01", "2027-05-31")
        statement_totals = [get_statement_total(admin, visit) for visit in visits]
        tab_totals = [Decimal(get_charges(admin, visit)["total_amount"]) for visit in visits]

    assert tab_totals == statement_totals == expected_totals
    assert Decimal(revenue["total_amount"]) == sum(expected_totals) > 0
    for grouping in ("by_day", "by_source", "by_ward", "by_doctor"):
        assert sum(Decimal(group["amount"]) for group in revenue[grouping]) == sum(expected_totals)
