from datetime import timedelta
from functools import cache
from typing import Any
from uuid import UUID

from django.db import models
from django.db.models import Count, ExpressionWrapper, F, Q, QuerySet, Value, Window
from django.db.models.expressions import RawSQL
from django.db.models.functions import Coalesce
from django.utils import timezone

from wardbook.clinical.models import Flag, News2Risk
from wardbook.core.models import order_matches_first
from wardbook.facilities.models import StaffProfile
from wardbook.facilities.roles import Permission, require_permission
from wardbook.visits.dates import get_day_start
from wardbook.visits.models import Visit, VisitStatus


class StatusFilter(models.TextChoices):
    ACTIVE = "active"
    DISCHARGE_ADVISED = "discharge_advised"
    DISCHARGED = "discharged"


class Ordering(models.TextChoices):
    BED = "bed"
    RISK = "risk"


# With a parameter in place of the literal, a prepared plan cannot use the index on active visits.
IS_ACTIVE = Q(status=RawSQL("'active'", ()))
IS_ABNORMAL = IS_ACTIVE & (
    Q(latest_vitals__flag=Flag.RED)
    | Q(latest_vitals__news2_risk__in=[News2Risk.MEDIUM, News2Risk.HIGH])
)
CONDITION_BY_STATUS: dict[str, Q] = {
    StatusFilter.ACTIVE: IS_ACTIVE,
    StatusFilter.DISCHARGE_ADVISED: IS_ACTIVE & Q(discharge_advised_at__isnull=False),
    StatusFilter.DISCHARGED: Q(status=VisitStatus.DISCHARGED, discharged_at__isnull=False),
}

BED_ORDER = ("ward__ward_type__kind", "ward__name", "bed__label", "admitted_at")
RISK_ORDER = (
    order_matches_first(Q(latest_vitals__news2_risk=News2Risk.HIGH)),
    order_matches_first(Q(latest_vitals__flag=Flag.RED)),
    F("latest_vitals__news2_score").desc(nulls_last=True),
    *BED_ORDER,
)
DISCHARGE_ORDER = ("-discharged_at", "id")


@cache
def select_vitals_due_at(facility_interval_hours: int) -> QuerySet:
    """The SQL form of `clinical.selectors.get_vitals_due_at`. It applies only to active visits.

    The cache holds the unevaluated queryset, which is slow to build. Filter it before reading it.
    """
    interval_hours = Coalesce("ward__ward_type__vitals_interval_hours", facility_interval_hours)
    counted_from = Coalesce("latest_vitals__taken_at", "admitted_at")
    due_at = counted_from + interval_hours * timedelta(hours=1)
    return Visit.objects.values(
        "id", vitals_due_at=ExpressionWrapper(due_at, models.DateTimeField())
    )


def build_overdue_condition() -> Q:
    """The queryset must come from `select_vitals_due_at`."""
    return IS_ACTIVE & Q(vitals_due_at__lt=timezone.now())


def build_admitted_today_condition() -> Q:
    day_start = get_day_start(timezone.localdate())
    return Q(admitted_at__gte=day_start) & ~Q(status=VisitStatus.CANCELLED)


def build_discharged_today_condition() -> Q:
    day_start = get_day_start(timezone.localdate())
    return Q(discharged_at__gte=day_start, status=VisitStatus.DISCHARGED)


def build_care_team_condition(staff: StaffProfile, visit_condition: Q) -> Q:
    """`visit_condition` keeps a list of active visits from reading the past ones of `staff`."""
    visit_ids = Visit.objects.filter(visit_condition).values("id")
    # With OR in place of the union, PostgreSQL scans the whole history for a person without visits.
    treated_ids, nursed_ids = visit_ids.filter(primary_doctor=staff), visit_ids.filter(nurses=staff)
    return Q(id__in=treated_ids.union(nursed_ids, all=True))


def build_filter_condition(
    actor: StaffProfile,
    *,
    status: str | None = None,
    visit_id: UUID | None = None,
    patient_id: UUID | None = None,
    ward_id: UUID | None = None,
    ward_kind: str | None = None,
    doctor_id: UUID | None = None,
    admitted_today: bool = False,
    discharged_today: bool = False,
    vitals_overdue: bool = False,
    abnormal: bool = False,
    my_patients: bool = False,
) -> Q:
    """Without `status`, `admitted_today` and `discharged_today`, match active visits only."""
    value_by_lookup = {
        "facility_id": actor.facility_id,
        "id": visit_id,
        "patient_id": patient_id,
        "ward_id": ward_id,
        "ward__ward_type__kind": ward_kind,
        "primary_doctor_id": doctor_id,
    }
    condition = Q(**{lookup: value for lookup, value in value_by_lookup.items() if value})
    if status or not (admitted_today or discharged_today):
        condition &= CONDITION_BY_STATUS[status or StatusFilter.ACTIVE]
    if admitted_today:
        condition &= build_admitted_today_condition()
    if discharged_today:
        condition &= build_discharged_today_condition()
    if my_patients:
        condition &= build_care_team_condition(actor, condition)
    if vitals_overdue:
        condition &= build_overdue_condition()
    if abnormal:
        require_permission(actor, Permission.READ_CHART)
        condition &= IS_ABNORMAL
    return condition


def list_matching_visits(
    actor: StaffProfile, *, ordering: str = Ordering.BED, **filters: Any
) -> QuerySet:
    """Return the `id` and `vitals_due_at` of the visits. Discharged visits come latest first.

    See `build_filter_condition` for `filters`. Each match also holds `total_count` and
    `overdue_count` of the whole list. `total_count` is None for the status discharged, whose count
    would scan the facility's history.
    """
    if ordering == Ordering.RISK:
        require_permission(actor, Permission.READ_CHART)
    visits = select_vitals_due_at(actor.facility.vitals_interval_hours)
    matches: QuerySet = visits.filter(build_filter_condition(actor, **filters))
    if filters.get("status") == StatusFilter.DISCHARGED:
        unknown_count = Value(None, models.IntegerField())
        matches = matches.annotate(total_count=unknown_count, overdue_count=Value(0))
        return matches.order_by(*DISCHARGE_ORDER)
    matches = matches.annotate(
        total_count=Window(Count("id")),
        overdue_count=Window(Count("id", filter=build_overdue_condition())),
    )
    if filters.get("discharged_today"):
        return matches.order_by(*DISCHARGE_ORDER)
    return matches.order_by(*(RISK_ORDER if ordering == Ordering.RISK else BED_ORDER))
