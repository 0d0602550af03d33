from datetime import datetime, timedelta

from django.utils import timezone

from wardbook.core.errors import InvalidFieldError

MAX_BACK_DATING = timedelta(days=30)


def resolve_event_time(field_name: str, requested_time: datetime | None) -> datetime:
    """Return the validated `requested_time`, or now. Call it after locking, to keep the order."""
    now = timezone.now()
    if requested_time is None:
        return now
    if requested_time > now:
        raise InvalidFieldError(field_name, "time_in_future", f"{field_name} is in the future.")
    if requested_time < now - MAX_BACK_DATING:
        raise InvalidFieldError(
            field_name,
            "time_too_old",
            f"{field_name} is more than {MAX_BACK_DATING.days} days ago.",
            max_days=MAX_BACK_DATING.days,
        )
    return requested_time


def require_not_before(
    field_name: str, event_time: datetime, earliest_at: datetime | None, *, code: str
) -> None:
    if earliest_at is not None and event_time < earliest_at:
        raise InvalidFieldError(
            field_name,
            code,
            f"{field_name} is earlier than {earliest_at.isoformat()}.",
            earliest_at=earliest_at,
        )
