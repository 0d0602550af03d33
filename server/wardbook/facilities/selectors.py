from datetime import timedelta
from typing import cast
from uuid import UUID

from django.db.models import QuerySet
from django.utils import timezone
from rest_framework.exceptions import AuthenticationFailed

from wardbook.accounts.models import Session, User
from wardbook.core.errors import ForbiddenError
from wardbook.core.sql import JoinQuery
from wardbook.facilities.models import Facility, StaffProfile

ACTOR_QUERY = JoinQuery(
    {"staff": StaffProfile, "facility": Facility},
    """
    FROM facilities_staffprofile AS staff
    JOIN facilities_facility AS facility ON facility.id = staff.facility_id
    WHERE staff.facility_id = %(facility_id)s AND staff.user_id = %(user_id)s AND staff.active
    """,
)


def list_active_profiles(user: User) -> QuerySet[StaffProfile]:
    return StaffProfile.objects.filter(user=user, active=True).select_related("facility")


def get_actor(session: Session, facility_id: str) -> StaffProfile:
    """Return the session user's active profile, within that facility's session timeout."""
    actor = find_active_profile(session.user_id, facility_id)
    if actor is None:
        raise ForbiddenError(
            "facility_access_denied",
            "X-Facility-Id must name a facility in which the user has an active staff profile.",
        )
    timeout = timedelta(hours=actor.facility.session_timeout_hours)
    if timezone.now() >= session.created_at + timeout:
        raise AuthenticationFailed("The session exceeded session_timeout_hours.", "session_expired")
    return actor


def find_active_profile(user_id: UUID, facility_id: str) -> StaffProfile | None:
    try:
        parsed_facility_id = UUID(facility_id)
    except ValueError:
        return None
    rows = ACTOR_QUERY.fetch_rows(user_id=user_id, facility_id=parsed_facility_id)
    if not rows:
        return None
    staff, facility = rows[0]
    staff.facility = facility
    return cast(StaffProfile, staff)
