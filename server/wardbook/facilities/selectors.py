from datetime import timedelta
from uuid import UUID

from django.db.models import QuerySet
from django.utils import timezone
from rest_framework.exceptions import AuthenticationFailed

from wardbook.accounts.models import Session, User
from wardbook.core.errors import ForbiddenError
from wardbook.facilities.models import StaffProfile

ACTIVE_PROFILES = StaffProfile.objects.filter(active=True).select_related("facility")


def list_active_profiles(user: User) -> QuerySet[StaffProfile]:
    return ACTIVE_PROFILES.filter(user=user)


def get_actor(session: Session, facility_id: str) -> StaffProfile:
    """Return the session user's active profile, within that facility's session timeout."""
    try:
        actor = ACTIVE_PROFILES.get(user_id=session.user_id, facility_id=UUID(facility_id))
    except (ValueError, StaffProfile.DoesNotExist):
        raise ForbiddenError(
            "facility_access_denied",
            "X-Facility-Id must name a facility in which the user has an active staff profile.",
        ) from None
    timeout = timedelta(hours=actor.facility.session_timeout_hours)
    if timezone.now() >= session.created_at + timeout:
        raise AuthenticationFailed("The session exceeded session_timeout_hours.", "session_expired")
    return actor
