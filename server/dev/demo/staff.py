from datetime import timedelta
from functools import partial

from dev.demo.context import DemoHospital
from dev.demo.setup import HISTORY_DURATION
from wardbook.accounts.models import Role
from wardbook.facilities.models import StaffProfile
from wardbook.facilities.services import invite_staff, mark_staff_joined, update_staff


def add_demo_staff_changes(hospital: DemoHospital) -> None:
    """Give the Staff screen people in each state: active, invited and deactivated."""
    admin, now = hospital.admin, hospital.now
    for staff in (*hospital.doctors, *hospital.nurses, hospital.clerk):
        hospital.schedule_event(now - HISTORY_DURATION, partial(mark_staff_joined, staff))
    hospital.schedule_event(now - timedelta(days=12), partial(add_deactivated_nurse, admin))


def add_deactivated_nurse(admin: StaffProfile) -> None:
    nurse = invite_staff(admin, mobile="9000000031", name="Deepa Salvi", role=Role.NURSE)
    update_staff(admin, nurse, active=False)
