"""Calendar dates in Asia/Kolkata."""

from datetime import date, datetime, time, timedelta

from django.utils import timezone


def get_day_start(calendar_date: date) -> datetime:
    return datetime.combine(calendar_date, time.min, timezone.get_default_timezone())


def count_calendar_dates(started_at: datetime, ended_at: datetime) -> int:
    """Count the dates that [started_at, ended_at) touches; an empty interval touches one."""
    time_zone = timezone.get_default_timezone()
    first_date = started_at.astimezone(time_zone).date()
    last_date = (ended_at - timedelta.resolution).astimezone(time_zone).date()
    return max((last_date - first_date).days + 1, 1)


def list_calendar_dates(started_at: datetime, ended_at: datetime) -> list[date]:
    """Return the dates that `count_calendar_dates` counts."""
    first_date = timezone.localdate(started_at)
    date_count = count_calendar_dates(started_at, ended_at)
    return [first_date + timedelta(days=offset) for offset in range(date_count)]
