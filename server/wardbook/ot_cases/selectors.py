from datetime import date, timedelta

from django.db.models import Q, QuerySet
from django.utils import timezone

from wardbook.ot_cases.models import IS_OPEN, MAX_DURATION_MINUTES, OtCase, OtCaseStatus
from wardbook.visits.dates import get_day_start


def filter_ot_cases(
    ot_cases: QuerySet[OtCase],
    *,
    date: date | None = None,
    is_open: bool | None = None,
    **exact_values: object,
) -> QuerySet[OtCase]:
    if date is not None:
        ot_cases = ot_cases.filter(build_date_condition(date))
    if is_open is not None:
        ot_cases = ot_cases.filter(IS_OPEN if is_open else ~IS_OPEN)
    return ot_cases.filter(**exact_values)


def build_date_condition(calendar_date: date) -> Q:
    """Match the cases whose booked slot or real time touches `calendar_date`."""
    day_start = get_day_start(calendar_date)
    day_end = day_start + timedelta(days=1)
    is_booked = Q(
        # The lower bound keeps the index scan out of the facility's history.
        scheduled_at__gt=day_start - timedelta(minutes=MAX_DURATION_MINUTES),
        scheduled_at__lt=day_end,
        scheduled_end_at__gt=day_start,
    )
    if day_start > timezone.now():
        return is_booked
    was_performed = Q(started_at__lt=day_end, ended_at__gt=day_start)
    is_in_progress = Q(started_at__lt=day_end, status=OtCaseStatus.IN_PROGRESS)
    return is_booked | was_performed | is_in_progress
