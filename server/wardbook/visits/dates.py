"""Calendar dates in Asia/Kolkata."""

from datetime import date, datetime, time, timedelta

from django.utils import timezone


def get_day_start(calendar_date: date) -> datetime:
    return datetime.combine(calendar_date, time.min, timezone.get_default_timezone())


def list_calendar_dates(started_at: datetime, ended_at: datetime) -> list[date]:
    """Return each date that [started_at, ended_at) touches; an empty interval touches one."""
    time_zone = timezone.get_default_timezone()
    first_date = timezone.localdate(started_at, time_zone)
    last_date = timezone.localdate(max(started_at, ended_at - timedelta.resolution), time_zone)
    date_count = (last_date - first_date).days + 1
    return [first_date + timedelta(days=offset) for offset in range(date_count)]
