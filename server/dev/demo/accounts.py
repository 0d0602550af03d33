from datetime import timedelta
from functools import partial

from dev.demo.context import DemoHospital
from dev.identity_provider.registration import DEMO_DOCTOR_SUBJECT, ISSUER
from wardbook.accounts.services.sessions import start_session
from wardbook.core.models import update_row


def add_demo_accounts(hospital: DemoHospital) -> None:
    """Link the test doctor's organisation account, and add recent sign-ins to the audit log."""
    update_row(hospital.doctors[0].user, sso_issuer=ISSUER, sso_subject=DEMO_DOCTOR_SUBJECT)
    for index, staff in enumerate([hospital.clerk, *hospital.doctors, *hospital.nurses], start=1):
        signed_in_at = hospital.now - timedelta(minutes=47 * index)
        hospital.schedule_event(signed_in_at, partial(start_session, staff.user))
