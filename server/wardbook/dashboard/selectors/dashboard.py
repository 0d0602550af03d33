from collections import Counter, defaultdict
from dataclasses import dataclass
from decimal import ROUND_HALF_UP, Decimal
from functools import cache
from typing import Any
from uuid import UUID

from django.contrib.postgres.aggregates import ArrayAgg
from django.db.models import Count, Min, QuerySet, Value

from wardbook.adt.models import TransferRequest, TransferStatus, TransferUrgency
from wardbook.dashboard.selectors.ward_list import (
    IS_ABNORMAL,
    IS_ACTIVE,
    RISK_ORDER,
    build_admitted_today_condition,
    build_discharged_today_condition,
    build_overdue_condition,
    select_vitals_due_at,
)
from wardbook.facilities.models import StaffProfile
from wardbook.ot_cases.models import OtRoom, OtRoomStatus
from wardbook.visits.models import Visit
from wardbook.wards.models import Bed, BedStatus, WardKind

MAX_ABNORMAL_BED_LABEL_COUNT = 3
UNITS = (*WardKind.values, "ot")
BED_COUNTS = (
    Bed.objects.filter(active=True, ward__active=True)
    .values_list("ward__ward_type__kind", "status")
    .annotate(Count("id"))
)
OT_ROOM_STATUSES = OtRoom.objects.filter(active=True).values_list("status", flat=True)
PENDING_URGENCIES = TransferRequest.objects.filter(status=TransferStatus.PENDING).values_list(
    "urgency", flat=True
)


@dataclass(frozen=True)
class Occupancy:
    """Counts of active beds or OT rooms. A bed that awaits cleaning is usable but not free."""

    total_count: int
    occupied_count: int
    free_count: int
    blocked_count: int

    @property
    def usable_count(self) -> int:
        return self.total_count - self.blocked_count

    @property
    def percent(self) -> int | None:
        if self.usable_count == 0:
            return None
        percent = Decimal(100 * self.occupied_count) / self.usable_count
        return int(percent.to_integral_value(ROUND_HALF_UP))


def get_dashboard(actor: StaffProfile) -> dict[str, Any]:
    counts_by_unit = count_statuses_by_unit(actor.facility_id)
    bed_counts: Counter[str] = sum((counts_by_unit[kind] for kind in WardKind.values), Counter())
    return {
        "occupancy": summarize_occupancy(bed_counts),
        "units": {unit: summarize_occupancy(counts_by_unit[unit]) for unit in UNITS},
        **summarize_active_visits(actor),
        **count_patient_flow(actor.facility_id),
    }


def count_statuses_by_unit(facility_id: UUID) -> dict[str, Counter[str]]:
    counts_by_unit: dict[str, Counter[str]] = defaultdict(Counter)
    for kind, status, bed_count in BED_COUNTS.filter(facility_id=facility_id):
        counts_by_unit[kind][status] = bed_count
    for status in OT_ROOM_STATUSES.filter(facility_id=facility_id):
        counts_by_unit["ot"][BedStatus.OCCUPIED if status == OtRoomStatus.IN_USE else status] += 1
    return counts_by_unit


def summarize_occupancy(count_by_status: Counter[str]) -> Occupancy:
    return Occupancy(
        total_count=count_by_status.total(),
        occupied_count=count_by_status[BedStatus.OCCUPIED],
        free_count=count_by_status[BedStatus.FREE],
        blocked_count=count_by_status[BedStatus.BLOCKED],
    )


@cache
def select_active_visit_summary(facility_interval_hours: int) -> QuerySet:
    """The cache holds the unevaluated queryset, which is slow to build. Filter it by facility."""
    visits = select_vitals_due_at(facility_interval_hours).filter(IS_ACTIVE)
    # Grouping by a constant gives exactly one row, as `aggregate` does, but runs no query yet.
    summaries: QuerySet = visits.values(is_summary=Value(True)).annotate(
        active_visit_count=Count("id"),
        discharge_advised_count=Count("discharge_advised_at"),
        earliest_vitals_due_at=Min("vitals_due_at"),
        abnormal_bed_labels=ArrayAgg("bed__label", filter=IS_ABNORMAL, order_by=RISK_ORDER),
    )
    return summaries


def summarize_active_visits(actor: StaffProfile) -> dict[str, Any]:
    summaries = select_active_visit_summary(actor.facility.vitals_interval_hours)
    [summary] = summaries.filter(facility_id=actor.facility_id).annotate(
        overdue_count=Count("id", filter=build_overdue_condition())
    )
    abnormal_bed_labels = summary["abnormal_bed_labels"] or []
    return {
        **summary,
        "abnormal_count": len(abnormal_bed_labels),
        "abnormal_bed_labels": abnormal_bed_labels[:MAX_ABNORMAL_BED_LABEL_COUNT],
    }


def count_patient_flow(facility_id: UUID) -> dict[str, int]:
    visits = Visit.objects.filter(facility_id=facility_id)
    count_by_urgency = Counter(PENDING_URGENCIES.filter(facility_id=facility_id))
    return {
        "admitted_today_count": visits.filter(build_admitted_today_condition()).count(),
        "discharged_today_count": visits.filter(build_discharged_today_condition()).count(),
        "pending_transfer_count": count_by_urgency.total(),
        "urgent_transfer_count": count_by_urgency[TransferUrgency.URGENT],
    }
