"""Single sign-on: the app's start, the provider's callback, then the app's code exchange."""

import secrets
from datetime import timedelta
from typing import Any
from urllib.parse import urlencode

from django.conf import settings
from django.db import transaction
from django.utils import timezone
from django.utils.crypto import salted_hmac
from mozilla_django_oidc.utils import generate_code_challenge

from wardbook.accounts import oidc
from wardbook.accounts.models import SsoAttempt, User
from wardbook.accounts.services.sessions import start_session
from wardbook.core.errors import ApiError, RateLimitError
from wardbook.core.limits import MAX_NAME_LENGTH
from wardbook.core.models import update_row
from wardbook.core.text import normalize_whitespace

ATTEMPT_LIFETIME = timedelta(minutes=10)
CODE_LIFETIME = timedelta(seconds=60)


def start_attempt(
    *, code_challenge: str, return_url: str, callback_url: str, client_address: str
) -> str:
    """Return the URL of the provider's login page."""
    unfinished_attempts = SsoAttempt.objects.filter(
        client_address=client_address, created_at__gt=timezone.now() - timedelta(hours=1)
    )
    if unfinished_attempts.count() >= settings.SSO_HOURLY_START_LIMIT_PER_ADDRESS:
        raise RateLimitError("sso_start_limit", "The client address reached its hourly limit.")
    oidc.check_provider_available()
    attempt = SsoAttempt.objects.create(
        client_address=client_address,
        return_url=return_url,
        app_code_challenge=code_challenge,
        state=secrets.token_urlsafe(32),
        nonce=secrets.token_urlsafe(32),
        provider_code_verifier=secrets.token_urlsafe(48),
    )
    return oidc.build_authorization_url(attempt, callback_url)


def handle_provider_callback(*, state: str, code: str, callback_url: str) -> str:
    """Return the app's deep link, which carries a single-use `code` or an `error` code."""
    attempt = SsoAttempt.objects.filter(state=state).first()
    is_first_callback = SsoAttempt.objects.filter(state=state).update(state=None) == 1
    if attempt is None or not is_first_callback:
        raise ApiError("sso_expired", "The state is unknown or already used.")
    try:
        query = {"code": issue_deep_link_code(attempt, code, callback_url)}
    except ApiError as error:
        query = {"error": error.code}
    return f"{attempt.return_url}?{urlencode(query)}"


def issue_deep_link_code(attempt: SsoAttempt, authorization_code: str, callback_url: str) -> str:
    if not authorization_code:
        raise ApiError("sso_refused", "The provider's callback has no authorization code.")
    if timezone.now() > attempt.created_at + ATTEMPT_LIFETIME:
        raise ApiError("sso_expired", "The attempt is older than its lifetime.")
    claims = oidc.fetch_verified_claims(attempt, authorization_code, callback_url)
    code = secrets.token_urlsafe(32)
    update_row(
        attempt,
        user=get_or_create_user(claims),
        code_hash=hash_deep_link_code(code),
        code_expires_at=timezone.now() + CODE_LIFETIME,
    )
    return code


def get_or_create_user(claims: dict[str, Any]) -> User:
    name = normalize_whitespace(str(claims.get("name") or ""))[:MAX_NAME_LENGTH]
    user, _ = User.objects.get_or_create(
        sso_issuer=claims["iss"], sso_subject=claims["sub"], defaults={"name": name}
    )
    return user


@transaction.atomic
def exchange_deep_link_code(*, code: str, code_verifier: str) -> str:
    """Consume `code` and return a bearer token."""
    attempt = (
        SsoAttempt.objects.select_for_update()
        .filter(
            code_hash=hash_deep_link_code(code),
            code_expires_at__gte=timezone.now(),
            app_code_challenge=generate_code_challenge(code_verifier, "S256"),
        )
        .first()
    )
    if attempt is None or attempt.user is None:
        raise ApiError("sso_expired", "The code is used, expired or bound to another verifier.")
    attempt.delete()
    return start_session(attempt.user)


def hash_deep_link_code(code: str) -> str:
    return salted_hmac("wardbook.sso", code, algorithm="sha256").hexdigest()
