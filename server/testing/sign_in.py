"""The requests that the app sends to sign in with a code."""

from rest_framework.test import APIClient

from dev.sms import FakeSmsGateway

MOBILE = "9876543210"


def request_code(mobile=MOBILE, **request_options):
    return APIClient().post("/auth/otp/request", {"mobile": mobile}, **request_options)


def receive_code(mobile=MOBILE):
    assert request_code(mobile).status_code == 200
    return FakeSmsGateway.latest_code_by_mobile[mobile]


def verify_code(code, mobile=MOBILE):
    return APIClient().post("/auth/otp/verify", {"mobile": mobile, "code": code})


def create_token_client(token):
    return APIClient(headers={"Authorization": f"Bearer {token}"})


def sign_in_with_code(mobile=MOBILE):
    return create_token_client(verify_code(receive_code(mobile), mobile).json()["token"])
