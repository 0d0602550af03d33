from typing import Any, cast

from django.utils.functional import SimpleLazyObject
from drf_spectacular.contrib.rest_framework_simplejwt import SimpleJWTScheme
from rest_framework.exceptions import AuthenticationFailed
from rest_framework.request import Request
from rest_framework_simplejwt.authentication import JWTStatelessUserAuthentication

from wardbook.accounts.models import Session
from wardbook.accounts.services.sessions import SESSION_ID_CLAIM

ACTIVE_SESSIONS = Session.objects.filter(revoked_at=None)


class SessionTokenAuthentication(JWTStatelessUserAuthentication):
    """Accepts a JWT whose session is not revoked, and sets `request.auth` to that session."""

    def authenticate(self, request: Request) -> tuple[Any, Any] | None:
        credentials = super().authenticate(request)
        if credentials is None:
            return None
        session = self.load_session(request, credentials[1].get(SESSION_ID_CLAIM))
        # Only the account routes read the user; the others need the staff profile.
        return SimpleLazyObject(lambda: session.user), session

    def load_session(self, request: Request, session_id: str) -> Session:
        try:
            return ACTIVE_SESSIONS.get(id=session_id)
        except Session.DoesNotExist:
            raise AuthenticationFailed("The session is revoked.", "session_revoked") from None


class SessionTokenScheme(SimpleJWTScheme):
    """Describes the authentication class in the OpenAPI file."""

    target_class = "wardbook.accounts.authentication.SessionTokenAuthentication"
    match_subclasses = True


def get_session(request: Request) -> Session:
    return cast(Session, request.auth)
