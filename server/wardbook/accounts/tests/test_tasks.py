import pytest

from testing.factories import UserFactory
from testing.stays import freeze_time
from testing.times import parse_ist
from wardbook.accounts.models import OtpChallenge, OtpSend, Session, SsoAttempt
from wardbook.accounts.services.otp import send_code
from wardbook.accounts.services.sessions import start_session
from wardbook.accounts.tasks import purge_expired_credentials

pytestmark = pytest.mark.django_db


@pytest.mark.parametrize(
    ("purged_at", "expected_count"), [("2027-03-03 09:59", 1), ("2027-03-03 10:01", 0)]
)
def test_codes_and_sessions_are_purged_after_24_hours(purged_at, expected_count):
    with freeze_time("2027-03-02 10:00"):
        send_code(mobile="9876543210", client_address="127.0.0.1")
        start_session(UserFactory())
        SsoAttempt.objects.create()

    with freeze_time(purged_at):
        purge_expired_credentials()

    for model in (Session, OtpChallenge, OtpSend, SsoAttempt):
        assert model.objects.count() == expected_count


def test_purge_keeps_a_current_lockout():
    OtpChallenge.objects.create(
        mobile="9876543210",
        sent_at=parse_ist("2027-03-01 10:00"),
        failed_attempt_count=5,
        attempts_reset_at=parse_ist("2027-03-03 03:40"),
    )

    with freeze_time("2027-03-03 03:30"):
        purge_expired_credentials()

    assert OtpChallenge.objects.exists()
