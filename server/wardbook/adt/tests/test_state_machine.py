"""Random sequences of ward operations keep the bed and bed-day invariants."""

from contextlib import ExitStack, suppress
from datetime import timedelta

import pytest
import time_machine
from django.db import transaction
from django.utils import timezone
from hypothesis import HealthCheck, seed, settings, strategies
from hypothesis.stateful import RuleBasedStateMachine, invariant, rule, run_state_machine_as_test

from testing.factories import BedFactory, OtRoomFactory, PatientFactory, StaffFactory, create_visit
from testing.invariants import assert_beds_match_active_visits, assert_one_bed_day_line_per_date
from testing.stays import create_icu_bed
from testing.times import parse_ist
from wardbook.adt.services import corrections, discharges, transfers
from wardbook.billing.services.bed_days import post_due_bed_day_charges
from wardbook.core.errors import ApiError
from wardbook.ot_cases.services import booking, lifecycle
from wardbook.visits.models import Visit
from wardbook.wards.services import bed_status

# Each index selects a row modulo the number of candidates.
indexes = strategies.integers(0, 11)
back_dated_hours = strategies.sampled_from([0, 0, 0, 3, 22, 48])


def get_typed_time(hours):
    """Return None for now, or a back-dated whole minute, which can be exactly midnight."""
    return (timezone.now() - timedelta(hours=hours)).replace(second=0) if hours else None


class WardStateMachine(RuleBasedStateMachine):
    """A refused operation is a valid step: it must leave the invariants intact too."""

    def __init__(self):
        super().__init__()
        self.exit_stack = ExitStack()
        self.exit_stack.enter_context(transaction.atomic())
        # A transfer takes the server's time. The seconds keep it off the exact start of a date.
        self.clock = self.exit_stack.enter_context(
            time_machine.travel(parse_ist("2027-03-02 22:00:30"), tick=False)
        )
        self.admin = StaffFactory(role="admin", is_clinician=True)
        facility = self.admin.facility
        self.beds = [*BedFactory.create_batch(3, facility=facility), create_icu_bed(facility)]
        self.patients = PatientFactory.create_batch(3, facility=facility, author=self.admin)
        self.ot_room = OtRoomFactory(facility=facility)
        self.visits = [create_visit(self.admin, patient=self.patients[0], bed=self.beds[0])]
        self.transfers = []
        self.ot_cases = []

    def teardown(self):
        transaction.set_rollback(True)
        self.exit_stack.close()

    def get_bed(self, index):
        return self.beds[index % len(self.beds)]

    def get_visit_id(self, index):
        return self.visits[index % len(self.visits)].id

    @rule(minutes=strategies.sampled_from([1, 120, 600, 3000]))
    def advance_clock(self, minutes):
        self.clock.shift(timedelta(minutes=minutes))
        post_due_bed_day_charges(Visit.objects.all())

    @rule(patient_index=strategies.integers(0, 2), bed_index=indexes, hours=back_dated_hours)
    def admit_patient(self, patient_index, bed_index, hours):
        patient, bed = self.patients[patient_index], self.get_bed(bed_index)
        admitted_at = get_typed_time(hours)
        with suppress(ApiError):
            self.visits.append(
                create_visit(self.admin, patient=patient, bed=bed, admitted_at=admitted_at)
            )

    @rule(visit_index=indexes, bed_index=indexes, is_one_step=strategies.booleans())
    def request_transfer(self, visit_index, bed_index, is_one_step):
        bed = self.get_bed(bed_index)
        with suppress(ApiError):
            transfer = transfers.request_transfer(
                self.admin,
                visit_id=self.get_visit_id(visit_index),
                target_kind="ward",
                target_ward=bed.ward,
                reason="Closer monitoring",
                bed=bed if is_one_step else None,
            )
            self.transfers.append((transfer, bed))

    @rule()
    def accept_transfers(self):
        for transfer, bed in self.transfers:
            with suppress(ApiError):
                transfers.accept_transfer(self.admin, transfer, bed=bed)

    @rule(visit_index=indexes, should_start=strategies.booleans())
    def book_ot_case(self, visit_index, should_start):
        with suppress(ApiError):
            ot_case = booking.book_ot_case(
                self.admin,
                visit_id=self.get_visit_id(visit_index),
                procedure="Appendectomy",
                ot_room=self.ot_room,
                scheduled_at=timezone.now(),
            )
            if should_start:
                self.ot_cases.append(lifecycle.start_ot_case(self.admin, ot_case))

    @rule()
    def complete_ot_cases(self):
        for ot_case in self.ot_cases:
            with suppress(ApiError):
                lifecycle.complete_ot_case(self.admin, ot_case, notes="Uneventful")

    @rule(visit_index=indexes, hours=back_dated_hours)
    def discharge_patient(self, visit_index, hours):
        with suppress(ApiError):
            discharges.discharge_patient(
                self.admin,
                self.get_visit_id(visit_index),
                discharge_type="routine",
                discharged_at=get_typed_time(hours),
            )

    @rule(visit_index=indexes, bed_index=indexes)
    def reopen_discharge(self, visit_index, bed_index):
        with suppress(ApiError):
            corrections.reopen_discharge(
                self.admin,
                self.get_visit_id(visit_index),
                reason="Error",
                bed=self.get_bed(bed_index),
            )

    @rule(visit_index=indexes)
    def cancel_admission(self, visit_index):
        with suppress(ApiError):
            corrections.cancel_admission(self.admin, self.get_visit_id(visit_index), reason="Error")

    @rule(bed_index=indexes)
    def block_bed(self, bed_index):
        with suppress(ApiError):
            bed_status.block_bed(self.admin, self.get_bed(bed_index), reason="Repair")

    @rule(free_bed=strategies.sampled_from([bed_status.mark_bed_free, bed_status.unblock_bed]))
    def free_beds(self, free_bed):
        for bed in self.beds:
            with suppress(ApiError):
                free_bed(self.admin, bed)

    @invariant()
    def assert_beds_and_charges_agree(self):
        assert_beds_match_active_visits(self.admin.facility_id)
        assert_one_bed_day_line_per_date(self.admin.facility_id)


@pytest.mark.django_db
def test_random_operations_keep_the_invariants():
    run_state_machine_as_test(
        seed(2027)(WardStateMachine),
        settings=settings(
            max_examples=40,
            stateful_step_count=30,
            deadline=None,
            database=None,
            suppress_health_check=list(HealthCheck),
        ),
    )
