"""Loads the demo hospital through the real services. All names and values are invented."""

from random import Random

from django.db import transaction

from dev.demo.accounts import add_demo_accounts
from dev.demo.charges import add_demo_charges
from dev.demo.charts import add_demo_charts
from dev.demo.ot import add_demo_ot_cases
from dev.demo.patients import add_demo_registrations
from dev.demo.setup import DEMO_LICENCE_NO, create_demo_setup
from dev.demo.staff import add_demo_staff_changes
from dev.demo.stays import add_demo_stays
from dev.demo.transfers import add_demo_transfers
from wardbook.facilities.models import Facility

RANDOM_SEED = 27


@transaction.atomic
def load_demo_hospital() -> None:
    """Create the demo hospital unless it exists."""
    if Facility.objects.filter(licence_no=DEMO_LICENCE_NO).exists():
        return
    hospital = create_demo_setup(Random(RANDOM_SEED))
    add_demo_staff_changes(hospital)
    add_demo_stays(hospital)
    add_demo_charts(hospital)
    add_demo_accounts(hospital)
    add_demo_transfers(hospital)
    add_demo_charges(hospital)
    add_demo_ot_cases(hospital)
    add_demo_registrations(hospital)
    hospital.run_events()
