from dataclasses import dataclass
from datetime import datetime, timedelta
from decimal import Decimal
from functools import partial
from itertools import groupby
from uuid import UUID, uuid4

import time_machine
from django.utils import timezone

from dev.demo.context import DemoHospital, DemoStay
from dev.demo.setup import HISTORY_DURATION
from wardbook.billing.models import PriceItem
from wardbook.ot_cases.models import OtCase, OtRoom
from wardbook.ot_cases.services.booking import book_ot_case
from wardbook.ot_cases.services.lifecycle import ChargeItem, complete_ot_case, start_ot_case
from wardbook.ot_cases.services.rooms import create_ot_room
from wardbook.visits.dates import get_day_start


@dataclass
class DemoProcedure:
    name: str
    duration_minutes: int
    fee: int


HOURLY_RATE_BY_ROOM = {"OT 1": 3000, "OT 2": 4500, "OT 3": 2000}
PROCEDURE_BY_DIAGNOSIS = {
    "Acute appendicitis": DemoProcedure("Appendectomy", 90, 32000),
    "Inguinal hernia": DemoProcedure("Hernia repair", 90, 38000),
    "Diabetic foot ulcer": DemoProcedure("Wound debridement", 75, 9000),
    "Fracture of the femur": DemoProcedure("Femur nailing", 120, 55000),
}
# Keeps each admission earlier than the first of CURRENT_SLOTS.
MIN_STAY_BEFORE_CASE = timedelta(hours=8)
NOTES = "Uneventful under general anaesthesia. Swab and instrument counts correct."
# Room index, and the hours between the start of the case in progress and the start of the slot.
CURRENT_SLOTS = [(0, 0), (0, 2.5), (1, -2.5), (1, 3), (2, -3), (2, 1.5)]
# Room index and hour of the day.
TOMORROW_SLOTS = [(0, 9), (0, 12), (1, 10), (2, 8.5)]


def add_demo_ot_cases(hospital: DemoHospital) -> None:
    with time_machine.travel(hospital.now - HISTORY_DURATION):
        rooms = [
            create_ot_room(hospital.admin, name=name, hourly_rate=Decimal(rate))
            for name, rate in HOURLY_RATE_BY_ROOM.items()
        ]
    surgical_stays = [stay for stay in hospital.stays if stay.diagnosis in PROCEDURE_BY_DIAGNOSIS]
    surgical_stays.sort(key=lambda stay: stay.admitted_at)
    plan_past_cases(hospital, rooms, [stay for stay in surgical_stays if stay.discharged_at])
    plan_current_cases(hospital, rooms, [stay for stay in surgical_stays if not stay.discharged_at])


def plan_past_cases(hospital: DemoHospital, rooms: list[OtRoom], stays: list[DemoStay]) -> None:
    """Operate on the day after admission, on at most one patient per room and day."""
    slots = list(zip(rooms, (8, 11, 14), strict=True))
    for _, day_stays in groupby(stays, lambda stay: timezone.localdate(stay.admitted_at)):
        for stay, (room, hour) in zip(day_stays, slots, strict=False):
            plan_case(hospital, stay, room, get_next_day_time(stay.admitted_at, hour))


def plan_current_cases(hospital: DemoHospital, rooms: list[OtRoom], stays: list[DemoStay]) -> None:
    quarter_hour = hospital.now.replace(
        minute=hospital.now.minute // 15 * 15, second=0, microsecond=0
    )
    in_progress_at = quarter_hour - timedelta(minutes=30)
    slots = [
        *(
            (rooms[index], in_progress_at + timedelta(hours=hours))
            for index, hours in CURRENT_SLOTS
        ),
        *((rooms[index], get_next_day_time(hospital.now, hour)) for index, hour in TOMORROW_SLOTS),
    ]
    latest_stay, *other_stays = (
        stay for stay in reversed(stays) if stay.admitted_at < hospital.now - MIN_STAY_BEFORE_CASE
    )
    for stay, (room, scheduled_at) in zip(other_stays, slots, strict=False):
        plan_case(hospital, stay, room, scheduled_at)
    plan_booking(hospital, latest_stay, None, None)


def get_next_day_time(instant: datetime, hour: float) -> datetime:
    return get_day_start(timezone.localdate(instant)) + timedelta(days=1, hours=hour)


def plan_case(hospital: DemoHospital, stay: DemoStay, room: OtRoom, scheduled_at: datetime) -> None:
    case_id = plan_booking(hospital, stay, room, scheduled_at)
    booked_minutes = PROCEDURE_BY_DIAGNOSIS[stay.diagnosis].duration_minutes
    real_duration = timedelta(minutes=booked_minutes + hospital.random.randrange(-20, 30, 5))
    hospital.schedule_event(scheduled_at, partial(start_demo_case, case_id))
    hospital.schedule_event(
        scheduled_at + real_duration, partial(complete_demo_case, stay, case_id)
    )


def plan_booking(
    hospital: DemoHospital, stay: DemoStay, room: OtRoom | None, scheduled_at: datetime | None
) -> UUID:
    case_id = uuid4()
    procedure = PROCEDURE_BY_DIAGNOSIS[stay.diagnosis]
    book_case = partial(
        book_ot_case,
        stay.doctor,
        id=case_id,
        visit_id=stay.visit_id,
        procedure=procedure.name,
        duration_minutes=procedure.duration_minutes,
        ot_room=room,
        scheduled_at=scheduled_at,
    )
    hospital.schedule_event(stay.admitted_at + timedelta(minutes=40), book_case)
    return case_id


def start_demo_case(case_id: UUID) -> None:
    ot_case = OtCase.objects.select_related("surgeon").get(id=case_id)
    start_ot_case(ot_case.surgeon, ot_case)


def complete_demo_case(stay: DemoStay, case_id: UUID) -> None:
    procedure = PROCEDURE_BY_DIAGNOSIS[stay.diagnosis]
    anaesthesia = PriceItem.objects.get(facility_id=stay.doctor.facility_id, code="ANA")
    charge_items = [
        ChargeItem(procedure.name, Decimal(procedure.fee)),
        ChargeItem(anaesthesia.name, anaesthesia.amount, price_item=anaesthesia),
    ]
    ot_case = OtCase.objects.get(id=case_id)
    complete_ot_case(stay.doctor, ot_case, notes=NOTES, charge_items=charge_items)
