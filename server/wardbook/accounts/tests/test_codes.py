from datetime import timedelta
from functools import partial

import pytest
from django.forms import model_to_dict

from config import common_settings
from testing.api import get_error, get_field_error_codes
from testing.concurrency import run_concurrently
from testing.factories import UserFactory
from testing.sign_in import (
    MOBILE,
    receive_code,
    request_code,
    sign_in_with_code,
    verify_code,
)
from wardbook.accounts.models import OtpChallenge

pytestmark = pytest.mark.usefixtures("db", "stopped_clock")


def get_wrong_code(code):
    return "000001" if code == "000000" else "000000"


def send_wrong_codes(code, count):
    return [verify_code(get_wrong_code(code)) for _ in range(count)]


def get_remaining_attempts(response):
    return response.json()["params"].get("remaining_attempts")


def test_a_code_signs_a_new_mobile_in():
    assert sign_in_with_code().get("/me").json()["mobile"] == MOBILE


@pytest.mark.parametrize("typed_mobile", ["+91 98765-43210", "09876543210", "९८७६५४३२१०"])
def test_the_mobile_is_accepted_as_people_type_it(typed_mobile):
    assert verify_code(receive_code(), typed_mobile).status_code == 200


def test_a_code_works_for_five_minutes(time_machine):
    code = receive_code()
    time_machine.shift(timedelta(minutes=5))

    assert verify_code(code).status_code == 200


def test_a_code_expires_after_five_minutes(time_machine):
    code = receive_code()
    time_machine.shift(timedelta(minutes=5, seconds=1))

    assert get_error(verify_code(code)) == (400, "otp_expired")


def test_a_code_works_once():
    code = receive_code()
    verify_code(code)

    assert get_error(verify_code(code)) == (400, "otp_invalid")


def test_a_code_works_only_for_its_mobile():
    assert get_error(verify_code(receive_code(), "9876500000")) == (400, "otp_invalid")


def test_a_code_is_stored_hashed():
    code = receive_code()

    assert code not in model_to_dict(OtpChallenge.objects.get()).values()


def test_a_code_keeps_its_leading_zeros(monkeypatch):
    monkeypatch.setattr("secrets.randbelow", lambda _: 42)

    assert receive_code() == "000042"
    assert verify_code("000 042").status_code == 200


def test_a_code_pasted_with_direction_marks_is_accepted():
    assert verify_code(f"\u202a{receive_code()}\u202c").status_code == 200


def test_an_incomplete_code_is_a_field_error():
    assert get_field_error_codes(verify_code("123")) == {"code": "invalid_code"}


def test_known_and_unknown_mobiles_get_the_same_answer():
    known_response = request_code(UserFactory().mobile)
    unknown_response = request_code(MOBILE)

    assert known_response.status_code == unknown_response.status_code == 200
    assert known_response.json() == unknown_response.json()


def test_wrong_codes_count_down_to_a_lockout():
    responses = send_wrong_codes(receive_code(), 5)

    assert [response.status_code for response in responses] == [400, 400, 400, 400, 429]
    assert [get_remaining_attempts(response) for response in responses[:4]] == [4, 3, 2, 1]


def test_a_resend_keeps_the_attempt_count(time_machine):
    send_wrong_codes(receive_code(), 2)
    time_machine.shift(30)

    [response] = send_wrong_codes(receive_code(), 1)

    assert get_remaining_attempts(response) == 2


def test_the_lockout_refuses_the_right_code():
    code = receive_code()
    send_wrong_codes(code, 5)

    assert get_error(verify_code(code)) == (429, "otp_locked")


def test_the_lockout_lasts_fifteen_minutes(time_machine):
    send_wrong_codes(receive_code(), 5)

    time_machine.shift(timedelta(minutes=14, seconds=59))
    assert get_error(request_code()) == (429, "otp_locked")
    time_machine.shift(1)
    assert verify_code(receive_code()).status_code == 200


def test_a_sign_in_resets_the_attempt_count():
    code = receive_code()
    send_wrong_codes(code, 4)
    verify_code(code)

    [response] = send_wrong_codes(receive_code(), 1)

    assert get_remaining_attempts(response) == 4


def test_the_attempt_count_resets_after_fifteen_minutes(time_machine):
    send_wrong_codes(receive_code(), 4)
    time_machine.shift(timedelta(minutes=15))

    [response] = send_wrong_codes(receive_code(), 1)

    assert get_remaining_attempts(response) == 4


@pytest.mark.django_db(transaction=True)
def test_twenty_parallel_wrong_codes_use_exactly_five_attempts():
    send_wrong_code = partial(verify_code, get_wrong_code(receive_code()))

    responses = run_concurrently(*[send_wrong_code] * 20)

    assert sorted(filter(None, map(get_remaining_attempts, responses))) == [1, 2, 3, 4]
    assert [get_error(response) for response in responses].count((429, "otp_locked")) == 16
    assert OtpChallenge.objects.get().failed_attempt_count == 5


@pytest.mark.django_db(transaction=True)
def test_parallel_uses_of_a_code_sign_in_once():
    responses = run_concurrently(*[partial(verify_code, receive_code())] * 3)

    assert sorted(response.status_code for response in responses) == [200, 400, 400]


@pytest.mark.django_db(transaction=True)
def test_parallel_requests_send_one_code():
    responses = run_concurrently(*[request_code] * 3)

    assert sorted(response.status_code for response in responses) == [200, 429, 429]


def test_a_resend_before_thirty_seconds_is_refused(time_machine):
    request_code()
    time_machine.shift(29)

    response = request_code()

    assert get_error(response) == (429, "otp_resend_too_soon")
    assert response.json()["params"] == {"retry_after_seconds": 1}


def test_a_used_code_allows_an_immediate_resend():
    verify_code(receive_code())

    assert request_code().status_code == 200


def test_a_resend_replaces_the_earlier_code(monkeypatch, time_machine):
    code_numbers = iter([111111, 222222])
    monkeypatch.setattr("secrets.randbelow", lambda _: next(code_numbers))
    request_code()
    time_machine.shift(30)
    request_code()

    assert get_error(verify_code("111111")) == (400, "otp_invalid")


def test_sends_are_capped_per_mobile_for_an_hour(settings, time_machine):
    settings.OTP_HOURLY_SEND_LIMIT_PER_MOBILE = 1
    request_code()

    time_machine.shift(timedelta(minutes=59))
    assert get_error(request_code()) == (429, "otp_send_limit")
    time_machine.shift(timedelta(minutes=1))
    assert request_code().status_code == 200


def test_sends_are_capped_per_address(settings):
    settings.OTP_HOURLY_SEND_LIMIT_PER_ADDRESS = 1
    request_code("9876500001")

    assert get_error(request_code("9876500002")) == (429, "otp_send_limit")
    assert request_code("9876500002", REMOTE_ADDR="127.0.0.2").status_code == 200


def test_a_forwarded_for_header_does_not_change_the_address(settings):
    settings.OTP_HOURLY_SEND_LIMIT_PER_ADDRESS = 1
    request_code("9876500001")

    response = request_code("9876500002", HTTP_X_FORWARDED_FOR="127.0.0.2")

    assert get_error(response) == (429, "otp_send_limit")


def test_a_shift_behind_one_address_stays_under_the_production_cap(settings):
    settings.OTP_HOURLY_SEND_LIMIT_PER_ADDRESS = common_settings.OTP_HOURLY_SEND_LIMIT_PER_ADDRESS
    mobiles = [f"9876500{index:03d}" for index in range(200)]

    assert {request_code(mobile).status_code for mobile in mobiles} == {200}


def test_a_server_without_a_gateway_says_so(settings):
    settings.SMS_GATEWAY = ""

    assert get_error(request_code()) == (400, "sms_not_configured")
