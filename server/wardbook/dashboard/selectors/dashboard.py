from collections import Counter, defaultdict
from dataclasses import dataclass
from decimal import ROUND_HALF_UP, Decimal
from typing import Any
from uuid import UUID

from django.contrib.postgres.aggregates import ArrayAgg
from django.db.models import Count, Min
from django.utils import timezone

from wardbook.core.sql import fetch_records
from wardbook.dashboard.selectors.ward_list import (
    IS_ABNORMAL,
    IS_ACTIVE,
    RISK_ORDER,
    build_overdue_condition,
    select_vitals_due_at,
)
from wardbook.facilities.models import StaffProfile
from wardbook.ot_cases.models import OtRoom, OtRoomStatus
from wardbook.visits.dates import get_day_start
from wardbook.wards.models import Bed, BedStatus, WardKind

MAX_ABNORMAL_BED_LABEL_COUNT = 3
PATIENT_FLOW_QUERY = """
    SELECT
        (
            SELECT count(*) FROM visits_visit
            WHERE facility_id = %(facility_id)s AND admitted_at >= %(day_start)s
                AND status <> 'cancelled'
        ) AS admitted_today_count,
        (
            SELECT count(*) FROM visits_visit
            WHERE facility_id = %(facility_id)s AND discharged_at >= %(day_start)s
                AND status = 'discharged'
        ) AS discharged_today_count,
        count(*) AS pending_transfer_count,
        count(*) FILTER (WHERE urgency = 'urgent') AS urgent_transfer_count
    FROM adt_transferrequest
    WHERE facility_id = %(facility_id)s AND status = 'pending'
"""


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
    bed_counts_by_kind = count_beds(actor.facility_id)
    return {
        "occupancy": summarize_beds(sum(bed_counts_by_kind.values(), Counter())),
        "units": {
            **{kind: summarize_beds(bed_counts_by_kind[kind]) for kind in WardKind.values},
            "ot": summarize_ot_rooms(actor.facility_id),
        },
        **summarize_active_visits(actor),
        **count_patient_flow(actor.facility_id),
    }


def count_beds(facility_id: UUID) -> dict[str, Counter[str]]:
    """Return the number of beds by ward kind and bed status."""
    beds = Bed.objects.filter(facility_id=facility_id, active=True, ward__active=True)
    groups = beds.values_list("ward__ward_type__kind", "status").annotate(Count("id"))
    counts_by_kind: dict[str, Counter[str]] = defaultdict(Counter)
    for kind, status, bed_count in groups:
        counts_by_kind[kind][status] = bed_count
    return counts_by_kind


def summarize_beds(count_by_status: Counter[str]) -> Occupancy:
    return Occupancy(
        total_count=count_by_status.total(),
        occupied_count=count_by_status[BedStatus.OCCUPIED],
        free_count=count_by_status[BedStatus.FREE],
        blocked_count=count_by_status[BedStatus.BLOCKED],
    )


def summarize_ot_rooms(facility_id: UUID) -> Occupancy:
    rooms = OtRoom.objects.filter(facility_id=facility_id, active=True)
    count_by_status = Counter(rooms.values_list("status", flat=True))
    return Occupancy(
        total_count=count_by_status.total(),
        occupied_count=count_by_status[OtRoomStatus.IN_USE],
        free_count=count_by_status[OtRoomStatus.FREE],
        blocked_count=count_by_status[OtRoomStatus.BLOCKED],
    )


def summarize_active_visits(actor: StaffProfile) -> dict[str, Any]:
    visits = select_vitals_due_at(actor.facility.vitals_interval_hours)
    summary = visits.filter(IS_ACTIVE, facility_id=actor.facility_id).aggregate(
        active_visit_count=Count("id"),
        discharge_advised_count=Count("discharge_advised_at"),
        overdue_count=Count("id", filter=build_overdue_condition()),
        earliest_vitals_due_at=Min("vitals_due_at"),
        abnormal_bed_labels=ArrayAgg("bed__label", filter=IS_ABNORMAL, order_by=RISK_ORDER),
    )
    abnormal_bed_labels = summary["abnormal_bed_labels"] or []
    return {
        **summary,
        "abnormal_count": len(abnormal_bed_labels),
        "abnormal_bed_labels": abnormal_bed_labels[:MAX_ABNORMAL_BED_LABEL_COUNT],
    }


def count_patient_flow(facility_id: UUID) -> dict[str, int]:
    parameters = {"facility_id": facility_id, "day_start": get_day_start(timezone.localdate())}
    [counts] = fetch_records(PATIENT_FLOW_QUERY, parameters)
    return counts
