from collections import Counter
from dataclasses import dataclass
from datetime import timedelta
from typing import Any
from uuid import UUID

from django.db.models import Avg, Count, Exists, F, OuterRef, Q, QuerySet, Subquery, Sum, Value
from django.db.models.functions import Greatest, Least
from django.utils import timezone

from wardbook.core.database import disable_prepared_statements
from wardbook.reports.date_range import DateRange
from wardbook.visits.models import BedAssignment, DischargeType, Visit, VisitStatus
from wardbook.wards.models import Bed, BedStatus, WardKind

ICU_RETURN_WINDOW = timedelta(hours=48)
CRITICAL_CARE_KINDS = (WardKind.ICU, WardKind.VENTILATOR)
IS_CRITICAL_CARE = Q(ward_type__kind__in=CRITICAL_CARE_KINDS)
STAY_DURATION = F("discharged_at") - F("admitted_at")


@dataclass(frozen=True)
class EncounterReport:
    row_count: int
    admission_count: int
    discharge_count: int
    spanning_stay_count: int
    average_stay_duration: timedelta | None
    occupancy_percent: int | None
    icu_return_count: int
    by_day: list[dict[str, Any]]
    by_discharge_type: list[dict[str, Any]]


@disable_prepared_statements()
def build_encounter_report(facility_id: UUID, date_range: DateRange) -> EncounterReport:
    stays = list_stays(facility_id, date_range)
    admissions = stays.filter(admitted_at__gte=date_range.start)
    discharges = stays.filter(discharged_at__lt=date_range.end)
    earlier_admissions = stays.filter(admitted_at__lt=date_range.start)
    admission_counts = count_by_field(admissions, "admitted_at__date")
    discharge_counts = count_by_field(discharges, "discharged_at__date")
    discharge_type_counts = count_by_field(discharges, "discharge_type")
    return EncounterReport(
        row_count=admission_counts.total() + earlier_admissions.count(),
        admission_count=admission_counts.total(),
        discharge_count=discharge_counts.total(),
        spanning_stay_count=earlier_admissions.exclude(discharged_at__lt=date_range.end).count(),
        average_stay_duration=discharges.aggregate(average=Avg(STAY_DURATION))["average"],
        occupancy_percent=calculate_average_occupancy(facility_id, date_range),
        icu_return_count=count_icu_returns(facility_id, date_range),
        by_day=[
            {
                "date": day,
                "admission_count": admission_counts[day],
                "discharge_count": discharge_counts[day],
            }
            for day in date_range.list_dates()
        ],
        by_discharge_type=[
            {"discharge_type": discharge_type, "count": discharge_type_counts[discharge_type]}
            for discharge_type in DischargeType
        ],
    )


def list_encounter_rows(facility_id: UUID, date_range: DateRange) -> QuerySet:
    return list_stays(facility_id, date_range).values(
        "id",
        "admitted_at",
        "discharged_at",
        "discharge_type",
        "is_mlc",
        stay_duration=STAY_DURATION,
        patient_name=F("patient__name"),
        org_patient_id=F("patient__org_patient_id"),
        ward_name=F("ward__name"),
        bed_label=F("bed__label"),
        primary_doctor_name=F("primary_doctor__name"),
    )


def list_stays(facility_id: UUID, date_range: DateRange) -> QuerySet[Visit]:
    """Return the visits that overlap `date_range`, except cancelled ones."""
    return Visit.objects.filter(
        Q(status=VisitStatus.ACTIVE)
        | Q(status=VisitStatus.DISCHARGED, discharged_at__gte=date_range.start),
        facility_id=facility_id,
        admitted_at__lt=date_range.end,
    )


def count_by_field(rows: QuerySet, field_name: str) -> Counter:
    return Counter(dict(rows.values_list(field_name).annotate(count=Count("*"))))


def calculate_average_occupancy(facility_id: UUID, date_range: DateRange) -> int | None:
    """Return occupied bed time as a percentage of the bed time that has elapsed in the range."""
    start, end = date_range.start, min(date_range.end, timezone.now())
    if end <= start:
        return None
    # PostgreSQL's LEAST ignores the null end of an open assignment.
    held_duration = Least("ended_at", Value(end)) - Greatest("started_at", Value(start))
    duration_by_bed_id = dict(
        BedAssignment.objects.filter(
            visit__in=list_stays(facility_id, date_range), started_at__lt=end
        )
        .exclude(ended_at__lte=start)
        .values_list("bed_id")
        .annotate(duration=Sum(held_duration))
    )
    # Blocks keep no history, so a bed counts if it is usable now or was held in the range.
    is_usable = Q(active=True, ward__active=True, created_at__lt=end) & ~Q(status=BedStatus.BLOCKED)
    beds = Bed.objects.filter(is_usable | Q(id__in=duration_by_bed_id), facility_id=facility_id)
    available_duration = beds.count() * (end - start)
    if not available_duration:
        return None
    occupied_duration = sum(duration_by_bed_id.values(), timedelta())
    return int(100 * occupied_duration / available_duration + 0.5)


def count_icu_returns(facility_id: UUID, date_range: DateRange) -> int:
    """Count the entries into critical care of a patient who had left it within the window."""
    assignments = BedAssignment.objects.filter(is_cancelled=False)
    earlier_assignments = assignments.filter(ended_at__lte=OuterRef("started_at")).exclude(
        id=OuterRef("id")
    )
    recent_exits = earlier_assignments.filter(
        IS_CRITICAL_CARE,
        visit__patient=OuterRef("visit__patient"),
        ended_at__gte=OuterRef("started_at") - ICU_RETURN_WINDOW,
    )
    previous_assignments = earlier_assignments.filter(visit=OuterRef("visit")).order_by(
        "-started_at", "-created_at"
    )
    previous_kinds = assignments.filter(
        IS_CRITICAL_CARE,
        Exists(recent_exits),
        visit__in=list_stays(facility_id, date_range),
        started_at__gte=date_range.start,
        started_at__lt=date_range.end,
    ).values_list(Subquery(previous_assignments.values("ward_type__kind")[:1]), flat=True)
    # A move from one critical care bed to another is not an entry.
    return sum(kind not in CRITICAL_CARE_KINDS for kind in previous_kinds)
