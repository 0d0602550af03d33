"""Finds the staff profile with which a request acts."""

from datetime import timedelta
from uuid import UUID

from django.db.models import FilteredRelation, Q
from django.utils import timezone
from rest_framework.exceptions import AuthenticationFailed
from rest_framework.request import Request

from wardbook.accounts.authentication import ACTIVE_SESSIONS, SessionTokenAuthentication
from wardbook.accounts.models import Session
from wardbook.core.errors import ForbiddenError
from wardbook.facilities.models import StaffProfile

# One row for each active profile of the session's user.
SESSIONS_WITH_ACTOR = ACTIVE_SESSIONS.annotate(
    actor=FilteredRelation("user__staff_profiles", condition=Q(user__staff_profiles__active=True))
).select_related("actor__facility")  # type: ignore[misc]  # The stubs lack FilteredRelation here.


class FacilityAuthentication(SessionTokenAuthentication):
    """Loads the session and the profile in the facility that `X-Facility-Id` names in one query."""

    def load_session(self, request: Request, session_id: str) -> Session:
        try:
            facility_id = UUID(request.headers.get("X-Facility-Id", ""))
            return SESSIONS_WITH_ACTOR.get(id=session_id, actor__facility_id=facility_id)
        except (ValueError, Session.DoesNotExist):
            return super().load_session(request, session_id)


def get_actor(session: Session) -> StaffProfile:
    """Return the profile that was loaded with `session`, within its facility's session timeout."""
    actor: StaffProfile | None = getattr(session, "actor", None)
    if actor is None:
        raise ForbiddenError(
            "facility_access_denied",
            "X-Facility-Id must name a facility in which the user has an active staff profile.",
        )
    timeout = timedelta(hours=actor.facility.session_timeout_hours)
    if timezone.now() >= session.created_at + timeout:
        raise AuthenticationFailed("The session exceeded session_timeout_hours.", "session_expired")
    return actor
