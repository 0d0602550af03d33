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
from wardbook.visits.dates import get_day_start
from wardbook.wards.models import BedStatus, WardKind

MAX_ABNORMAL_BED_LABEL_COUNT = 3
UNITS = (*WardKind.values, "ot")
# An OT room in use counts like an occupied bed.
UNIT_STATUS_QUERY = """
    SELECT ward_type.kind AS unit, bed.status, count(*)
    FROM wards_bed AS bed
    JOIN wards_ward AS ward ON ward.id = bed.ward_id
    JOIN wards_wardtype AS ward_type ON ward_type.id = ward.ward_type_id
    WHERE bed.facility_id = %(facility_id)s AND bed.active AND ward.active
    GROUP BY ward_type.kind, bed.status
    UNION ALL
    SELECT 'ot', replace(status, 'in_use', 'occupied'), count(*)
    FROM ot_cases_otroom
    WHERE facility_id = %(facility_id)s AND active
    GROUP BY status
"""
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
    for group in fetch_records(UNIT_STATUS_QUERY, {"facility_id": facility_id}):
        counts_by_unit[group["unit"]][group["status"]] = group["count"]
    return counts_by_unit


def summarize_occupancy(count_by_status: Counter[str]) -> Occupancy:
    return Occupancy(
        total_count=count_by_status.total(),
        occupied_count=count_by_status[BedStatus.OCCUPIED],
        free_count=count_by_status[BedStatus.FREE],
        blocked_count=count_by_status[BedStatus.BLOCKED],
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
