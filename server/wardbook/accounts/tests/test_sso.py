"""Single sign-on against the development provider, with the test as app and browser."""

import socket
from datetime import timedelta
from urllib.parse import parse_qsl, urlsplit

import jwt
import pytest
import requests
from cryptography.hazmat.primitives.asymmetric import rsa
from django.utils import timezone
from rest_framework.test import APIClient
from rest_framework.utils.urls import replace_query_param

from dev.identity_provider import registration
from dev.identity_provider.process import run_identity_provider
from testing.api import get_error, get_field_error_codes
from testing.concurrency import run_concurrently
from testing.sign_in import create_token_client
from wardbook.accounts.oidc import StrictOidcBackend

# The example pair of RFC 7636, appendix B.
CODE_VERIFIER = "dBjftJeZ4CVP-mB92K27uhbUJU1p1r_wW1gFWFOEjXk"
CODE_CHALLENGE = "E9Melhoa2OwvFrEMTJguCHaoeK1t8URWbuGJSstw-cM"
RETURN_URL = "wardbook://sign-in"


@pytest.fixture(autouse=True)
def running_clock():
    """Keeps the real time, with which the provider's process dates its tokens."""


@pytest.fixture(scope="module")
def provider_url():
    with run_identity_provider("127.0.0.1") as port:
        yield f"http://127.0.0.1:{port}"


@pytest.fixture(autouse=True)
def provider_settings(db, settings, provider_url):
    settings.OIDC_ISSUER = registration.ISSUER
    settings.OIDC_OP_AUTHORIZATION_ENDPOINT = f"{provider_url}/authorize"
    settings.OIDC_OP_TOKEN_ENDPOINT = f"{provider_url}/token"
    settings.OIDC_OP_JWKS_ENDPOINT = f"{provider_url}/jwks"
    # The first request waits for the provider to start.
    settings.OIDC_TIMEOUT = 60


@pytest.fixture
def unreachable_url():
    """A loopback port that is reserved but not listening."""
    with socket.socket() as reserved_socket:
        reserved_socket.bind(("127.0.0.1", 0))
        yield f"http://127.0.0.1:{reserved_socket.getsockname()[1]}"


def parse_query(url):
    return dict(parse_qsl(urlsplit(url).query))


def start_attempt(return_url=RETURN_URL):
    body = {"code_challenge": CODE_CHALLENGE, "return_url": return_url}
    return APIClient().post("/auth/sso/start", body)


def get_authorization_url():
    return start_attempt().json()["authorization_url"]


def submit_login_form(authorization_url, **form_fields):
    """Return the callback URL to which the provider redirects."""
    form_fields = {"username": "priya.sharma", **form_fields}
    return requests.post(authorization_url, form_fields, allow_redirects=False).headers["Location"]


def get_deep_link(authorization_url=None, **form_fields):
    callback_url = submit_login_form(authorization_url or get_authorization_url(), **form_fields)
    return APIClient().get(callback_url)["Location"]


def exchange_code(deep_link, code_verifier=CODE_VERIFIER):
    body = {"code": parse_query(deep_link)["code"], "code_verifier": code_verifier}
    return APIClient().post("/auth/sso/exchange", body)


def fetch_signed_in_user(**form_fields):
    token = exchange_code(get_deep_link(**form_fields)).json()["token"]
    return create_token_client(token).get("/me").json()


def test_the_first_sign_on_creates_a_user_without_a_mobile():
    user = fetch_signed_in_user()

    assert user["sso_subject"] == "priya.sharma"
    assert (user["name"], user["mobile"]) == ("Priya Sharma", None)


def test_the_same_subject_is_the_same_user():
    assert fetch_signed_in_user()["id"] == fetch_signed_in_user()["id"]


def test_the_same_email_under_another_subject_is_another_user():
    first_user = fetch_signed_in_user(username="day.nurse", email="icu@wardbook.test")
    second_user = fetch_signed_in_user(username="night.nurse", email="icu@wardbook.test")

    assert first_user["id"] != second_user["id"]


def test_the_same_subject_of_another_issuer_is_another_user(django_user_model):
    user = django_user_model.objects.create(sso_issuer="earlier", sso_subject="priya.sharma")

    assert fetch_signed_in_user()["id"] != str(user.id)


def test_a_replayed_deep_link_code_is_refused():
    deep_link = get_deep_link()
    exchange_code(deep_link)

    assert get_error(exchange_code(deep_link)) == (400, "sso_expired")


@pytest.mark.django_db(transaction=True)
def test_parallel_exchanges_of_a_code_sign_in_once():
    deep_link = get_deep_link()

    responses = run_concurrently(*[lambda: exchange_code(deep_link)] * 3)

    assert sorted(response.status_code for response in responses) == [200, 400, 400]


def test_a_wrong_verifier_is_refused():
    assert get_error(exchange_code(get_deep_link(), "x" * 43)) == (400, "sso_expired")


@pytest.mark.parametrize(("age_seconds", "expected_status"), [(60, 200), (61, 400)])
def test_the_deep_link_code_lasts_sixty_seconds(time_machine, age_seconds, expected_status):
    # The provider's clock keeps running, and an ID token must not be issued in the future.
    time_machine.move_to(timezone.now() + timedelta(minutes=5), tick=False)
    deep_link = get_deep_link()
    time_machine.shift(age_seconds)

    assert exchange_code(deep_link).status_code == expected_status


def test_a_provider_clock_that_is_seconds_ahead_is_tolerated(time_machine):
    authorization_url = get_authorization_url()
    time_machine.move_to(timezone.now() - timedelta(seconds=10))

    assert exchange_code(get_deep_link(authorization_url)).status_code == 200


def test_a_wrong_issuer_is_refused(settings, caplog):
    settings.OIDC_ISSUER = "https://another.wardbook.test"

    assert get_deep_link() == f"{RETURN_URL}?error=sso_failed"
    assert "InvalidIssuerError" in caplog.text


def test_a_wrong_audience_is_refused(monkeypatch, caplog):
    client_id = registration.OTHER_CLIENT_ID
    get_token = StrictOidcBackend.get_token
    monkeypatch.setattr(
        StrictOidcBackend,
        "get_token",
        lambda backend, payload: get_token(backend, {**payload, "client_id": client_id}),
    )
    authorization_url = replace_query_param(get_authorization_url(), "client_id", client_id)

    assert get_deep_link(authorization_url) == f"{RETURN_URL}?error=sso_failed"
    assert "InvalidAudienceError" in caplog.text


def test_an_empty_subject_is_refused(caplog):
    assert get_deep_link(username="") == f"{RETURN_URL}?error=sso_failed"
    assert "sub claim" in caplog.text


def test_a_wrong_nonce_is_refused(caplog):
    authorization_url = replace_query_param(get_authorization_url(), "nonce", "another")

    assert get_deep_link(authorization_url) == f"{RETURN_URL}?error=sso_failed"
    assert "Nonce" in caplog.text


def test_a_signature_of_another_key_is_refused(settings, caplog):
    other_key = rsa.generate_private_key(65537, 2048).public_key()
    settings.OIDC_RP_IDP_SIGN_KEY = jwt.Key.load(other_key, "RS256")

    assert get_deep_link() == f"{RETURN_URL}?error=sso_failed"
    assert "InvalidSignatureError" in caplog.text


def test_pkce_refuses_the_authorization_code_of_another_attempt(caplog):
    other_state = parse_query(get_authorization_url())["state"]
    authorization_url = replace_query_param(get_authorization_url(), "state", other_state)

    assert get_deep_link(authorization_url) == f"{RETURN_URL}?error=sso_failed"
    assert "refused the token request with status 400" in caplog.text


def test_an_unknown_state_is_refused():
    authorization_url = replace_query_param(get_authorization_url(), "state", "another")

    assert get_error(APIClient().get(submit_login_form(authorization_url))) == (400, "sso_expired")


def test_a_replayed_callback_is_refused():
    callback_url = submit_login_form(get_authorization_url())
    APIClient().get(callback_url)

    assert get_error(APIClient().get(callback_url)) == (400, "sso_expired")


def test_a_login_page_left_open_expires(time_machine):
    authorization_url = get_authorization_url()
    time_machine.move_to(timezone.now() + timedelta(minutes=11))

    assert get_deep_link(authorization_url) == f"{RETURN_URL}?error=sso_expired"


def test_a_refusal_by_the_provider_returns_to_the_app():
    assert get_deep_link(refuse="1") == f"{RETURN_URL}?error=sso_refused"


def test_an_unreachable_provider_is_reported_at_the_start(settings, unreachable_url):
    settings.OIDC_OP_JWKS_ENDPOINT = unreachable_url

    assert get_error(start_attempt()) == (503, "sso_unreachable")


def test_an_unreachable_token_endpoint_returns_to_the_app(settings, unreachable_url):
    settings.OIDC_OP_TOKEN_ENDPOINT = unreachable_url

    assert get_deep_link() == f"{RETURN_URL}?error=sso_unreachable"


def test_a_server_without_a_provider_says_so(settings):
    settings.OIDC_ISSUER = ""

    assert get_error(start_attempt()) == (400, "sso_not_configured")


def test_the_client_secret_can_be_sent_as_basic_auth(settings):
    settings.OIDC_TOKEN_USE_BASIC_AUTH = True

    assert exchange_code(get_deep_link()).status_code == 200


@pytest.mark.parametrize(
    "return_url", ["exp://127.0.0.1:8081/--/sign-in", "http://localhost:8081/sign-in"]
)
def test_development_returns_to_expo_go_and_the_preview(return_url):
    deep_link = get_deep_link(start_attempt(return_url).json()["authorization_url"])

    assert deep_link.startswith(f"{return_url}?code=")


@pytest.mark.parametrize(
    "return_url", ["otherapp://sign-in", "wardbook://sign-in/more", "http://localhost:1/"]
)
def test_a_return_url_outside_the_allowlist_is_refused(return_url):
    assert get_field_error_codes(start_attempt(return_url)) == {"return_url": "sso_return_url"}


def test_starts_are_capped_per_address(settings):
    settings.SSO_HOURLY_START_LIMIT_PER_ADDRESS = 1
    start_attempt()

    assert get_error(start_attempt()) == (429, "sso_start_limit")
