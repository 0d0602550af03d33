"""Checks that vitals and notes share. Either can arrive from a sync queue after the discharge."""

from datetime import datetime, timedelta
from uuid import UUID

from django.utils import timezone

from wardbook.clinical.rules import VITALS_RULES
from wardbook.clinical.selectors import get_chart_visit
from wardbook.core.errors import InvalidFieldError, require_status
from wardbook.visits.models import Visit, VisitStatus


def lock_chart(facility_id: UUID, visit_id: UUID) -> Visit:
    """Lock an active or discharged visit."""
    visit = get_chart_visit(facility_id, visit_id, for_update=True)
    require_status(visit, VisitStatus.ACTIVE, VisitStatus.DISCHARGED)
    return visit


def resolve_entry_time(visit: Visit, field_name: str, requested_time: datetime | None) -> datetime:
    """Return the validated `requested_time`, or now."""
    now = timezone.now()
    if requested_time is None:
        return now
    if requested_time > now + timedelta(minutes=VITALS_RULES.max_minutes_ahead):
        raise InvalidFieldError(field_name, "time_in_future", f"{field_name} is in the future.")
    earliest_at = visit.admitted_at - timedelta(hours=VITALS_RULES.max_hours_before_admission)
    if requested_time < earliest_at:
        raise InvalidFieldError(
            field_name,
            "entry_time_too_early",
            f"{field_name} is earlier than {earliest_at.isoformat()}.",
            earliest_at=earliest_at,
        )
    return requested_time
