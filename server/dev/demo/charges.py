from datetime import datetime
from decimal import Decimal
from functools import partial

from dev.demo.context import DemoHospital, DemoStay
from wardbook.billing.models import PriceCategory, PriceItem
from wardbook.billing.services.manual_charges import add_charge, add_discount

CHARGE_COUNT = 60
DISCOUNT_COUNT = 6


def add_demo_charges(hospital: DemoHospital) -> None:
    price_items = PriceItem.objects.filter(
        facility=hospital.admin.facility, category=PriceCategory.OTHER
    ).order_by("code")
    for stay in hospital.random.choices(hospital.stays, k=CHARGE_COUNT):
        charge = partial(
            add_charge,
            stay.nurses[0],
            stay.visit_id,
            price_item=hospital.random.choice(list(price_items)),
            quantity=hospital.random.randint(1, 3),
        )
        hospital.schedule_event(choose_time_in_stay(hospital, stay), charge)
    for stay in hospital.random.sample(hospital.stays, DISCOUNT_COUNT):
        discount = partial(
            add_discount, hospital.admin, stay.visit_id, amount=Decimal(500), reason="Concession"
        )
        hospital.schedule_event(choose_time_in_stay(hospital, stay), discount)


def choose_time_in_stay(hospital: DemoHospital, stay: DemoStay) -> datetime:
    stay_duration = (stay.discharged_at or hospital.now) - stay.admitted_at
    return stay.admitted_at + stay_duration * hospital.random.uniform(0.1, 0.9)
