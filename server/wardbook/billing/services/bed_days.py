"""Keeps one bed-day charge line for each calendar date on which a visit held a bed."""

from dataclasses import dataclass
from datetime import date, datetime
from decimal import Decimal
from itertools import zip_longest
from uuid import UUID

from django.db import transaction
from django.db.models import QuerySet
from django.utils import timezone

from wardbook.billing.models import ChargeLine, ChargeSource
from wardbook.billing.services.charges import reduce_excess_discounts
from wardbook.core.models import update_row
from wardbook.visits.dates import get_day_start, list_calendar_dates
from wardbook.visits.models import BedAssignment, Visit, VisitStatus
from wardbook.visits.services import lock_visit
from wardbook.wards.models import WardTypeRate


@dataclass(frozen=True)
class BedDayCharge:
    amount: Decimal
    assignment: BedAssignment


def post_first_bed_day_charges(visit: Visit, assignment: BedAssignment) -> None:
    """Bill a new `visit`, which has no bed-day lines and no assignment other than `assignment`."""
    expected_charges = calculate_bed_day_charges(visit, [assignment])
    add_missing_lines(visit, expected_charges, settled_dates=set(), doctor_id_by_date={})


def reconcile_bed_day_charges(visit: Visit) -> None:
    """Add the missing lines of the locked `visit` and void those that no longer apply."""
    assignments = (
        visit.bed_assignments.filter(is_cancelled=False)
        .select_related("bed__ward")
        .order_by("started_at", "ended_at")
    )
    expected_charges = calculate_bed_day_charges(visit, list(assignments))
    settled_dates = set()
    doctor_id_by_date = {}
    has_voided_line = False
    for line in visit.charge_lines.filter(source=ChargeSource.BED_DAY):
        doctor_id_by_date[line.service_date] = line.primary_doctor_id
        expected_charge = expected_charges.get(line.service_date)
        if line.voided_by_id:
            settled_dates.add(line.service_date)
        elif line.voided_at:
            continue
        elif expected_charge and expected_charge.amount == line.amount:
            settled_dates.add(line.service_date)
        else:
            update_row(line, voided_at=timezone.now())
            has_voided_line = True

    add_missing_lines(
        visit, expected_charges, settled_dates=settled_dates, doctor_id_by_date=doctor_id_by_date
    )
    if has_voided_line:
        reduce_excess_discounts(visit)


def add_missing_lines(
    visit: Visit,
    expected_charges: dict[date, BedDayCharge],
    *,
    settled_dates: set[date],
    doctor_id_by_date: dict[date, UUID],
) -> None:
    """A date that was posted before keeps its doctor from `doctor_id_by_date`."""
    ChargeLine.objects.bulk_create(
        build_bed_day_line(
            visit,
            service_date,
            charge,
            doctor_id_by_date.get(service_date, visit.primary_doctor_id),
        )
        for service_date, charge in expected_charges.items()
        if service_date not in settled_dates
    )
    update_row(visit, charges_posted_through=max(expected_charges, default=None))


def post_due_bed_day_charges(visits: QuerySet[Visit]) -> None:
    """Reconcile the active `visits` not yet posted through today. Call it before reading money."""
    due_visits = visits.filter(
        status=VisitStatus.ACTIVE, charges_posted_through__lt=timezone.localdate()
    )
    for facility_id, visit_id in due_visits.values_list("facility_id", "id"):
        with transaction.atomic():
            reconcile_bed_day_charges(lock_visit(facility_id, visit_id))


def calculate_bed_day_charges(
    visit: Visit, assignments: list[BedAssignment]
) -> dict[date, BedDayCharge]:
    """Price each date at the highest rate among the beds held on it. `assignments` is in order."""
    ward_type_ids = {assignment.ward_type_id for assignment in assignments}
    rates = list(WardTypeRate.objects.filter(ward_type_id__in=ward_type_ids))
    charges: dict[date, BedDayCharge] = {}
    priced_bed_dates: set[tuple[UUID, date]] = set()
    for assignment, next_assignment in zip_longest(assignments, assignments[1:]):
        # Reopening a discharge into another bed leaves a gap, which is billed to the earlier bed.
        ended_at = next_assignment.started_at if next_assignment else assignment.ended_at
        for service_date in list_calendar_dates(assignment.started_at, ended_at or timezone.now()):
            # A return to the same bed on the same date keeps the rate of the first assignment.
            if (assignment.bed_id, service_date) in priced_bed_dates:
                continue
            priced_bed_dates.add((assignment.bed_id, service_date))
            first_held_at = max(assignment.started_at, get_day_start(service_date))
            amount = get_daily_rate(visit, rates, assignment.ward_type_id, first_held_at)
            if service_date not in charges or amount > charges[service_date].amount:
                charges[service_date] = BedDayCharge(amount, assignment)
    return charges


def get_daily_rate(
    visit: Visit, rates: list[WardTypeRate], ward_type_id: UUID, held_at: datetime
) -> Decimal:
    if visit.daily_rate_override is not None and visit.override_ward_type_id == ward_type_id:
        return visit.daily_rate_override
    type_rates = [rate for rate in rates if rate.ward_type_id == ward_type_id]
    started_rates = [rate for rate in type_rates if rate.effective_from <= held_at]
    return (started_rates[-1] if started_rates else type_rates[0]).daily_rate


def build_bed_day_line(
    visit: Visit, service_date: date, charge: BedDayCharge, doctor_id: UUID
) -> ChargeLine:
    bed = charge.assignment.bed
    return ChargeLine(
        facility_id=visit.facility_id,
        author_id=visit.author_id,
        visit=visit,
        source=ChargeSource.BED_DAY,
        description=f"{bed.ward.name} · {bed.label}",
        amount=charge.amount,
        service_date=service_date,
        ward_id=bed.ward_id,
        primary_doctor_id=doctor_id,
    )
