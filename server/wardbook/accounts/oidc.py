"""The server's requests to the organisation's OpenID Connect provider."""

import logging
from typing import Any
from urllib.parse import urlencode

import jwt
import requests
from django.conf import settings
from django.core.exceptions import SuspiciousOperation
from mozilla_django_oidc.auth import OIDCAuthenticationBackend
from mozilla_django_oidc.utils import generate_code_challenge

from wardbook.accounts.models import SsoAttempt
from wardbook.core.errors import ApiError, ServiceUnavailableError

logger = logging.getLogger(__name__)

MAX_CLOCK_SKEW_SECONDS = 60


class ProviderUnreachableError(ServiceUnavailableError):
    def __init__(self) -> None:
        super().__init__("sso_unreachable", "The OpenID provider did not answer.")


class StrictOidcBackend(OIDCAuthenticationBackend):
    """Adds the ID token checks that the library omits: issuer, audience and subject."""

    def get_payload_data(self, token: str, key: Any) -> dict[str, Any]:
        claims: dict[str, Any] = jwt.decode(
            token,
            key,
            algorithms=[self.OIDC_RP_SIGN_ALGO],
            issuer=settings.OIDC_ISSUER,
            audience=self.OIDC_RP_CLIENT_ID,
            leeway=MAX_CLOCK_SKEW_SECONDS,
            options={"require": ["exp"]},
        )
        if claims.get("azp", self.OIDC_RP_CLIENT_ID) != self.OIDC_RP_CLIENT_ID:
            raise SuspiciousOperation("The azp claim differs from OIDC_CLIENT_ID.")
        if not claims.get("sub"):
            raise SuspiciousOperation("The sub claim is empty.")
        return claims


def check_provider_available() -> None:
    """Raise before the browser opens; after that, the app sees only that it was closed."""
    if not settings.OIDC_ISSUER:
        raise ApiError("sso_not_configured", "OIDC_ISSUER is not set.")
    try:
        response = requests.get(settings.OIDC_OP_JWKS_ENDPOINT, timeout=settings.OIDC_TIMEOUT)
        response.raise_for_status()
    except requests.RequestException as error:
        logger.error("The request to OIDC_JWKS_URL failed with %s.", type(error).__name__)
        raise ProviderUnreachableError from None


def build_authorization_url(attempt: SsoAttempt, callback_url: str) -> str:
    query = {
        "response_type": "code",
        "scope": "openid profile",
        "client_id": settings.OIDC_RP_CLIENT_ID,
        "redirect_uri": callback_url,
        "state": attempt.state,
        "nonce": attempt.nonce,
        "code_challenge": generate_code_challenge(attempt.provider_code_verifier, "S256"),
        "code_challenge_method": "S256",
        # Ward phones are shared, so the browser may hold the previous user's provider session.
        "prompt": "login",
    }
    endpoint = settings.OIDC_OP_AUTHORIZATION_ENDPOINT
    return f"{endpoint}{'&' if '?' in endpoint else '?'}{urlencode(query)}"


def fetch_verified_claims(
    attempt: SsoAttempt, authorization_code: str, callback_url: str
) -> dict[str, Any]:
    backend = StrictOidcBackend()
    token_request = {
        "grant_type": "authorization_code",
        "code": authorization_code,
        "code_verifier": attempt.provider_code_verifier,
        "redirect_uri": callback_url,
        "client_id": settings.OIDC_RP_CLIENT_ID,
        "client_secret": settings.OIDC_RP_CLIENT_SECRET,
    }
    try:
        id_token = backend.get_token(token_request)["id_token"]
        return dict(backend.verify_token(id_token, nonce=attempt.nonce))
    except (requests.ConnectionError, requests.Timeout) as error:
        logger.error("The request to the OpenID provider failed with %s.", type(error).__name__)
        raise ProviderUnreachableError from None
    except requests.RequestException as error:
        # The exception's message holds the provider's response, which can repeat the code.
        status_code = getattr(error.response, "status_code", None)
        logger.error("The OpenID provider refused the token request with status %s.", status_code)
    except (SuspiciousOperation, jwt.PyJWTError, KeyError) as error:
        logger.error("The ID token is invalid: %r", error)
    raise ApiError("sso_failed", "The OpenID provider returned no valid ID token.")
