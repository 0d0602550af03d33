"""Sends and verifies one-time sign-in codes."""

import math
import secrets
from datetime import datetime, timedelta

from django.conf import settings
from django.db import transaction
from django.utils import timezone
from django.utils.crypto import constant_time_compare, salted_hmac

from wardbook.accounts.models import OtpChallenge, OtpSend
from wardbook.accounts.sms import get_sms_gateway
from wardbook.core.errors import ApiError, RateLimitError
from wardbook.core.models import update_row

CODE_LIFETIME = timedelta(minutes=5)
RESEND_INTERVAL = timedelta(seconds=30)
LOCKOUT_DURATION = timedelta(minutes=15)
MAX_ATTEMPT_COUNT = 5


@transaction.atomic
def send_code(*, mobile: str, client_address: str) -> None:
    challenge = lock_challenge(mobile)
    resend_at = challenge.sent_at + RESEND_INTERVAL
    if challenge.code_hash and timezone.now() < resend_at:
        raise RateLimitError(
            "otp_resend_too_soon",
            "The resend interval of this mobile has not elapsed.",
            retry_after_seconds=count_seconds_until(resend_at),
        )
    check_send_limits(mobile, client_address)

    code = f"{secrets.randbelow(1_000_000):06d}"
    update_row(challenge, code_hash=hash_code(mobile, code), sent_at=timezone.now())
    OtpSend.objects.create(mobile=mobile, client_address=client_address)
    get_sms_gateway().send_code(mobile, code)


def verify_code(*, mobile: str, code: str) -> None:
    """Consume the code, or raise after the failed attempt is committed."""
    with transaction.atomic(durable=True):
        challenge = lock_challenge(mobile)
        if constant_time_compare(challenge.code_hash, hash_code(mobile, code)):
            if timezone.now() > challenge.sent_at + CODE_LIFETIME:
                raise ApiError("otp_expired", "The code is older than its lifetime.")
            update_row(challenge, code_hash="", failed_attempt_count=0)
            return
        update_row(
            challenge,
            failed_attempt_count=challenge.failed_attempt_count + 1,
            attempts_reset_at=timezone.now() + LOCKOUT_DURATION,
        )
    check_lockout(challenge)
    raise ApiError(
        "otp_invalid",
        "The code does not match.",
        remaining_attempts=MAX_ATTEMPT_COUNT - challenge.failed_attempt_count,
    )


def lock_challenge(mobile: str) -> OtpChallenge:
    """Lock the row of `mobile`, and raise if that number is locked out."""
    now = timezone.now()
    challenge, _ = OtpChallenge.objects.select_for_update().get_or_create(
        mobile=mobile, defaults={"sent_at": now, "attempts_reset_at": now}
    )
    if now >= challenge.attempts_reset_at:
        challenge.failed_attempt_count = 0
    check_lockout(challenge)
    return challenge


def check_lockout(challenge: OtpChallenge) -> None:
    if challenge.failed_attempt_count >= MAX_ATTEMPT_COUNT:
        raise RateLimitError(
            "otp_locked",
            f"This mobile reached {MAX_ATTEMPT_COUNT} failed attempts.",
            retry_after_seconds=count_seconds_until(challenge.attempts_reset_at),
        )


def check_send_limits(mobile: str, client_address: str) -> None:
    recent_sends = OtpSend.objects.filter(created_at__gt=timezone.now() - timedelta(hours=1))
    mobile_send_count = recent_sends.filter(mobile=mobile).count()
    address_send_count = recent_sends.filter(client_address=client_address).count()
    if (
        mobile_send_count >= settings.OTP_HOURLY_SEND_LIMIT_PER_MOBILE
        or address_send_count >= settings.OTP_HOURLY_SEND_LIMIT_PER_ADDRESS
    ):
        raise RateLimitError(
            "otp_send_limit", "The hourly send limit of the mobile or client address is reached."
        )


def hash_code(mobile: str, code: str) -> str:
    return salted_hmac("wardbook.otp", f"{mobile}:{code}", algorithm="sha256").hexdigest()


def count_seconds_until(deadline: datetime) -> int:
    return math.ceil((deadline - timezone.now()).total_seconds())
