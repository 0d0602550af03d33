from collections import Counter, defaultdict
from dataclasses import dataclass
from decimal import ROUND_HALF_UP, Decimal
from typing import Any
from uuid import UUID

from django.contrib.postgres.aggregates import ArrayAgg
from django.db.models import Count, Min, Q

from wardbook.adt.models import TransferRequest, TransferStatus, TransferUrgency
from wardbook.dashboard.selectors.ward_list import (
    IS_ABNORMAL,
    IS_ACTIVE,
    RISK_ORDER,
    annotate_vitals_due_at,
    build_admitted_today_condition,
    build_discharged_today_condition,
    build_overdue_condition,
)
from wardbook.facilities.models import StaffProfile
from wardbook.ot_cases.models import OtRoom, OtRoomStatus
from wardbook.visits.models import Visit
from wardbook.wards.models import Bed, BedStatus, WardKind

MAX_ABNORMAL_BED_LABEL_COUNT = 3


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
        **count_visits_today(actor.facility_id),
        **count_pending_transfers(actor.facility_id),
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
    visits = Visit.objects.filter(IS_ACTIVE, facility_id=actor.facility_id)
    summary = annotate_vitals_due_at(visits, actor).aggregate(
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


def count_visits_today(facility_id: UUID) -> dict[str, int]:
    is_admitted_today = build_admitted_today_condition()
    is_discharged_today = build_discharged_today_condition()
    visits = Visit.objects.filter(is_admitted_today | is_discharged_today, facility_id=facility_id)
    return visits.aggregate(
        admitted_today_count=Count("id", filter=is_admitted_today),
        discharged_today_count=Count("id", filter=is_discharged_today),
    )


def count_pending_transfers(facility_id: UUID) -> dict[str, int]:
    transfers = TransferRequest.objects.filter(
        facility_id=facility_id, status=TransferStatus.PENDING
    )
    return transfers.aggregate(
        pending_transfer_count=Count("id"),
        urgent_transfer_count=Count("id", filter=Q(urgency=TransferUrgency.URGENT)),
    )
