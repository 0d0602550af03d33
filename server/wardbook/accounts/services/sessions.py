from django.db import transaction
from django.utils import timezone
from rest_framework_simplejwt.tokens import AccessToken

from wardbook.accounts.models import Session, User
from wardbook.accounts.services.otp import verify_code
from wardbook.audit.services import record_account_event
from wardbook.core.events import publish_access_change
from wardbook.core.models import update_row

SESSION_ID_CLAIM = "session_id"


def sign_in_with_code(*, mobile: str, code: str) -> str:
    verify_code(mobile=mobile, code=code)
    user, _ = User.objects.get_or_create(mobile=mobile)
    return start_session(user)


@transaction.atomic
def start_session(user: User) -> str:
    """Create a session and return its bearer token."""
    session = Session.objects.create(user=user)
    update_row(user, last_login=session.created_at)
    record_account_event(user, "session.started", session)
    token = AccessToken.for_user(user)
    token[SESSION_ID_CLAIM] = str(session.id)
    return str(token)


@transaction.atomic
def revoke_session(session: Session) -> None:
    update_row(session, revoked_at=timezone.now())
    record_account_event(session.user, "session.ended", session)
    publish_access_change(session.user_id)


def revoke_all_sessions(user: User) -> None:
    user.sessions.filter(revoked_at=None).update(revoked_at=timezone.now())
    publish_access_change(user.id)
