from django.db import transaction

from dev.logins import TEST_LOGINS
from wardbook.accounts.models import Role, User
from wardbook.facilities.models import Facility
from wardbook.facilities.services import create_facility, invite_staff

DEMO_LICENCE_NO = "MH-PUN-2019-0412"


@transaction.atomic
def load_demo_hospital() -> None:
    """Create the demo hospital unless it exists."""
    if Facility.objects.filter(licence_no=DEMO_LICENCE_NO).exists():
        return
    admin_login = TEST_LOGINS[Role.ADMIN]
    user, _ = User.objects.get_or_create(
        mobile=admin_login.mobile, defaults={"name": admin_login.name, "role": Role.ADMIN}
    )
    admin = create_facility(
        user,
        name="Lotus Valley Hospital",
        type="Multi-speciality hospital",
        city="Pune",
        state="Maharashtra",
        licence_no=DEMO_LICENCE_NO,
    )
    for role in (Role.DOCTOR, Role.NURSE, Role.STAFF):
        invite_staff(admin, mobile=TEST_LOGINS[role].mobile, name=TEST_LOGINS[role].name, role=role)
