from typing import Any, cast

from django.utils.functional import SimpleLazyObject
from drf_spectacular.contrib.rest_framework_simplejwt import SimpleJWTScheme
from rest_framework.exceptions import AuthenticationFailed
from rest_framework.request import Request
from rest_framework_simplejwt.authentication import JWTStatelessUserAuthentication

from wardbook.accounts.models import Session
from wardbook.accounts.services.sessions import SESSION_ID_CLAIM
from wardbook.core.sql import JoinQuery

SESSION_QUERY = JoinQuery(
    {"session": Session},
    "FROM accounts_session AS session WHERE id = %(session_id)s AND revoked_at IS NULL",
)


class SessionTokenAuthentication(JWTStatelessUserAuthentication):
    """Accepts a JWT whose session is not revoked, and sets `request.auth` to that session."""

    def authenticate(self, request: Request) -> tuple[Any, Any] | None:
        credentials = super().authenticate(request)
        if credentials is None:
            return None
        rows = SESSION_QUERY.fetch_rows(session_id=credentials[1].get(SESSION_ID_CLAIM))
        if not rows:
            raise AuthenticationFailed("The session is revoked.", "session_revoked")
        [session] = rows[0]
        # Only the account routes read the user; the others need the staff profile.
        return SimpleLazyObject(lambda: session.user), session


class SessionTokenScheme(SimpleJWTScheme):
    """Describes the authentication class in the OpenAPI file."""

    target_class = "wardbook.accounts.authentication.SessionTokenAuthentication"


def get_session(request: Request) -> Session:
    return cast(Session, request.auth)
