from datetime import timedelta

import pytest
from rest_framework_simplejwt.tokens import AccessToken

from testing.api import create_client, get_error
from testing.factories import StaffFactory
from testing.sign_in import create_token_client, sign_in_with_code
from wardbook.core.models import update_row

pytestmark = pytest.mark.usefixtures("stopped_clock")


def test_a_session_in_use_ends_fourteen_hours_after_sign_in(nurse, time_machine):
    client = create_client(nurse)

    time_machine.shift(timedelta(hours=13, minutes=59))
    assert client.get("/wards").status_code == 200
    time_machine.shift(timedelta(minutes=1))
    assert get_error(client.get("/wards")) == (401, "session_expired")


def test_the_timeout_is_that_of_the_facility_in_the_request(nurse, time_machine):
    second_profile = StaffFactory(user=nurse.user, facility__session_timeout_hours=1)
    client = sign_in_with_code(nurse.user.mobile)
    time_machine.shift(timedelta(hours=2))

    status_codes = [
        client.get("/wards", HTTP_X_FACILITY_ID=str(profile.facility_id)).status_code
        for profile in (nurse, second_profile)
    ]

    assert status_codes == [200, 401]


def test_a_request_without_a_facility_times_out_after_24_hours(db, time_machine):
    client = sign_in_with_code()

    time_machine.shift(timedelta(hours=23, minutes=59))
    assert client.get("/me").status_code == 200
    time_machine.shift(timedelta(minutes=1))
    assert client.get("/me").status_code == 401


def test_an_account_route_applies_the_timeout_of_the_facility_in_the_request(nurse, time_machine):
    client = create_client(nurse)
    time_machine.shift(timedelta(hours=14))

    assert get_error(client.get("/me")) == (401, "session_expired")


def test_sign_out_takes_effect_on_the_next_request(nurse):
    client = create_client(nurse)

    assert client.post("/auth/logout").status_code == 204
    assert get_error(client.get("/wards")) == (401, "session_revoked")


def test_sign_out_keeps_the_session_on_another_phone(nurse):
    other_phone_client = create_client(nurse)

    create_client(nurse).post("/auth/logout")

    assert other_phone_client.get("/wards").status_code == 200


def test_deactivation_takes_effect_on_the_next_request(nurse):
    client = create_client(nurse)

    update_row(nurse, active=False)

    assert get_error(client.get("/wards")) == (403, "facility_access_denied")


def test_a_role_change_takes_effect_on_the_next_request(admin):
    client = create_client(admin)

    update_row(admin, role="nurse")

    assert get_error(client.post("/staff")) == (403, "permission_denied")


def test_the_role_in_a_professional_profile_grants_nothing(nurse):
    client = create_client(nurse)

    assert client.patch("/me", {"role": "admin"}).json()["role"] == "admin"
    assert get_error(client.post("/staff")) == (403, "permission_denied")


def test_a_token_without_a_session_is_refused(nurse):
    client = create_token_client(AccessToken.for_user(nurse.user))

    assert client.get("/me").status_code == 401


@pytest.mark.parametrize("facility_id", ["", "ward-a"])
def test_a_missing_or_malformed_facility_id_is_refused(nurse, facility_id):
    response = sign_in_with_code(nurse.user.mobile).get("/wards", HTTP_X_FACILITY_ID=facility_id)

    assert get_error(response) == (403, "facility_access_denied")
