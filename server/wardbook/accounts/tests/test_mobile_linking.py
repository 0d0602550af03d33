import pytest

from testing.api import get_error
from testing.factories import StaffFactory, UserFactory
from testing.sign_in import (
    MOBILE,
    create_token_client,
    receive_code,
    sign_in_with_code,
)
from wardbook.accounts.services.sessions import start_session


@pytest.fixture
def sso_user(db):
    return UserFactory(mobile=None, sso_issuer="issuer", sso_subject="priya", name="Priya Sharma")


@pytest.fixture
def sso_client(sso_user):
    return create_token_client(start_session(sso_user))


def link_mobile(client):
    return client.post("/auth/sso/link-mobile", {"mobile": MOBILE, "code": receive_code()})


def list_staff_ids(client):
    return [facility["staff_id"] for facility in client.get("/facilities").json()["results"]]


def test_linking_brings_the_invites_of_the_mobile(sso_client):
    invite = StaffFactory(user__mobile=MOBILE)

    client = create_token_client(link_mobile(sso_client).json()["token"])

    assert list_staff_ids(client) == [str(invite.id)]


def test_the_issuer_and_subject_move_to_the_user_of_the_mobile(sso_client):
    mobile_user = UserFactory(mobile=MOBILE)

    link_mobile(sso_client)

    mobile_user.refresh_from_db()
    assert (mobile_user.sso_issuer, mobile_user.sso_subject) == ("issuer", "priya")


def test_linking_an_unknown_mobile_keeps_the_name(sso_client):
    link_mobile(sso_client)

    assert sign_in_with_code().get("/me").json()["name"] == "Priya Sharma"


def test_linking_keeps_the_facilities_of_the_organisation_account(sso_user, sso_client):
    admin = StaffFactory(user=sso_user, role="admin")
    UserFactory(mobile=MOBILE)

    link_mobile(sso_client)

    assert list_staff_ids(sign_in_with_code()) == [str(admin.id)]


def test_two_users_with_staff_profiles_are_not_merged(sso_user, sso_client):
    admin = StaffFactory(user=sso_user, role="admin")
    StaffFactory(user__mobile=MOBILE)

    assert get_error(link_mobile(sso_client)) == (409, "mobile_already_linked")
    assert list_staff_ids(sso_client) == [str(admin.id)]


def test_linking_ends_the_earlier_session(sso_client):
    link_mobile(sso_client)

    assert get_error(sso_client.get("/me")) == (401, "session_revoked")


def test_linking_needs_the_code_of_the_mobile(sso_client):
    response = sso_client.post("/auth/sso/link-mobile", {"mobile": MOBILE, "code": "123456"})

    assert get_error(response) == (400, "otp_invalid")
    assert sso_client.get("/me").json()["mobile"] is None


def test_a_user_with_a_mobile_cannot_link_another(db):
    assert get_error(link_mobile(sign_in_with_code("9876500001"))) == (409, "invalid_state")
