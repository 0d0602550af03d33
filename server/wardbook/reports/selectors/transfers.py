from dataclasses import dataclass
from datetime import timedelta
from typing import Any
from uuid import UUID

from django.db.models import Avg, Case, Count, F, Q, QuerySet, When
from django.db.models.functions import Coalesce

from wardbook.adt.models import TransferRequest, TransferStatus, TransferTarget, TransferUrgency
from wardbook.core.database import disable_prepared_statements
from wardbook.reports.date_range import DateRange
from wardbook.reports.selectors.encounters import count_by_field
from wardbook.visits.models import VisitStatus

DECISION_DURATION = F("decided_at") - F("created_at")
RECEIVING_WARD_NAME = Coalesce("target_bed__ward__name", "target_ward__name")
# A one-step move is decided in the request that creates it, and would pull the average to zero.
AWAITED_DECISION = Q(
    status__in=[TransferStatus.ACCEPTED, TransferStatus.REJECTED, TransferStatus.HANDED_OFF],
    decided_at__gt=F("created_at") + timedelta(seconds=1),
)


@dataclass(frozen=True)
class TransferReport:
    row_count: int
    urgent_count: int
    average_decision_duration: timedelta | None
    by_day: list[dict[str, Any]]
    by_status: list[dict[str, Any]]
    by_unit: list[Any]


@disable_prepared_statements()
def build_transfer_report(facility_id: UUID, date_range: DateRange) -> TransferReport:
    transfers = list_transfers(facility_id, date_range)
    status_counts = count_by_field(transfers, "status")
    day_counts = count_by_field(transfers, "created_at__date")
    average_decision_duration = Avg(DECISION_DURATION, filter=AWAITED_DECISION)
    totals = transfers.aggregate(
        urgent_count=Count("id", filter=Q(urgency=TransferUrgency.URGENT)),
        average_decision_duration=average_decision_duration,
    )
    units = transfers.values(
        "target_kind",
        ward_name=Case(When(target_kind=TransferTarget.WARD, then=RECEIVING_WARD_NAME)),
    ).annotate(
        count=Count("id"),
        accepted_count=Count("id", filter=Q(status=TransferStatus.ACCEPTED)),
        rejected_count=Count("id", filter=Q(status=TransferStatus.REJECTED)),
        average_decision_duration=average_decision_duration,
    )
    return TransferReport(
        row_count=status_counts.total(),
        by_day=[{"date": day, "count": day_counts[day]} for day in date_range.list_dates()],
        by_status=[{"status": status, "count": status_counts[status]} for status in TransferStatus],
        by_unit=list(units.order_by("-count", "target_kind", "ward_name")),
        **totals,
    )


def list_transfer_rows(facility_id: UUID, date_range: DateRange) -> QuerySet:
    return list_transfers(facility_id, date_range).values(
        "id",
        "visit_id",
        "created_at",
        "target_kind",
        "urgency",
        "status",
        "reason",
        "decided_at",
        "decision_reason",
        decision_duration=DECISION_DURATION,
        patient_name=F("visit__patient__name"),
        org_patient_id=F("visit__patient__org_patient_id"),
        from_ward_name=F("from_ward__name"),
        target_ward_name=RECEIVING_WARD_NAME,
    )


def list_transfers(facility_id: UUID, date_range: DateRange) -> QuerySet[TransferRequest]:
    return TransferRequest.objects.filter(
        facility_id=facility_id, created_at__gte=date_range.start, created_at__lt=date_range.end
    ).exclude(visit__status=VisitStatus.CANCELLED)
