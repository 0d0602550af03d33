from datetime import timedelta
from decimal import Decimal
from itertools import count
from random import Random

import time_machine
from django.utils import timezone

from dev.demo.context import DemoHospital
from dev.logins import TEST_LOGINS
from wardbook.accounts.models import Role, User
from wardbook.billing.services.price_items import create_price_item
from wardbook.facilities.models import StaffProfile
from wardbook.facilities.services import create_facility, invite_staff
from wardbook.wards.models import Bed
from wardbook.wards.services.setup import create_beds, create_ward, create_ward_type

DEMO_LICENCE_NO = "MH-PUN-2019-0412"
# The beds fill during the first week, which a report of the last 30 days does not reach.
HISTORY_DURATION = timedelta(days=36)

COLLEAGUE_NAMES = {
    Role.DOCTOR: ["Dr Priya Menon", "Dr Arindam Bose", "Dr Harleen Gill", "Dr Sameer Khan"],
    Role.NURSE: ["Anita Jadhav", "Jincy Varghese", "Rekha Shinde", "Imran Mulla", "Pooja Negi"],
    Role.STAFF: ["Neha Kamble"],
}
# Name, kind, daily rate, and each ward's name, bed label prefix and bed count.
WARD_TYPES = [
    ("General", "general", 1500, [("Ward A", "A", 24), ("Ward C", "C", 30), ("Ward D", "D", 28)]),
    ("Semi-private", "general", 2800, [("Ward B", "B", 20)]),
    ("ICU", "icu", 5000, [("ICU-A", "ICU", 12)]),
    ("Ventilator", "ventilator", 9000, [("Ventilator bay", "V", 6)]),
]
PRICE_ITEMS = [
    ("ADM", "Admission fee", 500, "admission"),
    ("ATT", "Attendant bed", 400, "bed"),
    ("CBC", "Complete blood count", 350, "other"),
    ("ECG", "ECG", 300, "other"),
    ("XRAY", "Chest X-ray", 600, "other"),
    ("NEB", "Nebulisation", 150, "other"),
    ("DRS", "Wound dressing", 450, "procedure"),
    ("APP", "Appendectomy", 32000, "procedure"),
    ("HER", "Hernia repair", 38000, "procedure"),
    ("ANA", "General anaesthesia", 7500, "procedure"),
]


def create_demo_setup(random: Random) -> DemoHospital:
    now = timezone.now()
    with time_machine.travel(now - HISTORY_DURATION - timedelta(days=1)):
        admin = create_demo_facility()
        staff_by_role = invite_demo_staff(admin)
        for code, name, amount, category in PRICE_ITEMS:
            create_price_item(
                admin, code=code, name=name, amount=Decimal(amount), category=category
            )
        return DemoHospital(
            random=random,
            now=now,
            admin=admin,
            clerk=staff_by_role[Role.STAFF][0],
            doctors=staff_by_role[Role.DOCTOR],
            nurses=staff_by_role[Role.NURSE],
            beds=create_demo_beds(admin),
        )


def create_demo_facility() -> StaffProfile:
    return create_facility(
        create_login_user(Role.ADMIN),
        name="Lotus Valley Hospital",
        type="Multi-speciality hospital",
        city="Pune",
        state="Maharashtra",
        licence_no=DEMO_LICENCE_NO,
    )


def create_login_user(role: Role) -> User:
    mobile, name = TEST_LOGINS[role]
    return User.objects.update_or_create(mobile=mobile, defaults={"name": name, "role": role})[0]


def invite_demo_staff(admin: StaffProfile) -> dict[Role, list[StaffProfile]]:
    mobile_numbers = count(9000000011)
    staff_by_role = {}
    for role, names in COLLEAGUE_NAMES.items():
        create_login_user(role)
        people = [TEST_LOGINS[role], *((str(next(mobile_numbers)), name) for name in names)]
        staff_by_role[role] = [
            invite_staff(
                admin,
                mobile=mobile,
                name=name,
                role=role,
                registration_no=f"MMC 2011/{mobile[-4:]}" if role == Role.DOCTOR else "",
            )
            for mobile, name in people
        ]
    return staff_by_role


def create_demo_beds(admin: StaffProfile) -> list[Bed]:
    beds = []
    for type_name, kind, rate, wards in WARD_TYPES:
        ward_type = create_ward_type(admin, name=type_name, kind=kind, daily_rate=Decimal(rate))
        for ward_name, prefix, bed_count in wards:
            ward = create_ward(admin, name=ward_name, ward_type=ward_type)
            labels = [f"{prefix}-{number:02d}" for number in range(1, bed_count + 1)]
            beds += create_beds(admin, ward=ward, labels=labels)
    return beds
