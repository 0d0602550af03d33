from dataclasses import dataclass
from datetime import datetime, timedelta
from decimal import ROUND_HALF_UP, Decimal

from django.utils import timezone

from wardbook.core.errors import ConflictError, InvalidFieldError
from wardbook.ot_cases.models import OtCase

PAISA = Decimal("0.01")


@dataclass(frozen=True)
class RoomCharge:
    started_at: datetime
    ended_at: datetime
    duration_minutes: int
    hourly_rate: Decimal
    amount: Decimal


def calculate_room_charge(
    ot_case: OtCase, *, started_at: datetime | None = None, ended_at: datetime | None = None
) -> RoomCharge:
    """Price the room pro rata, to the nearest minute.

    `started_at` defaults to the recorded start, and `ended_at` to the recorded end or now.
    """
    if ot_case.started_at is None or ot_case.ot_room is None:
        raise ConflictError(
            "invalid_state", f"OT case {ot_case.id} has not started.", status=ot_case.status
        )
    started_at = started_at or ot_case.started_at
    ended_at = ended_at or ot_case.ended_at or timezone.now()
    validate_real_times(ot_case, started_at, ended_at)

    duration_minutes = round((ended_at - started_at) / timedelta(minutes=1))
    hourly_rate = ot_case.ot_room.hourly_rate
    amount = (hourly_rate * duration_minutes / 60).quantize(PAISA, ROUND_HALF_UP)
    return RoomCharge(started_at, ended_at, duration_minutes, hourly_rate, amount)


def validate_real_times(ot_case: OtCase, started_at: datetime, ended_at: datetime) -> None:
    for field_name, event_time in {"started_at": started_at, "ended_at": ended_at}.items():
        if event_time > timezone.now():
            raise InvalidFieldError(field_name, "time_in_future", f"{field_name} is in the future.")
    if started_at < ot_case.visit.admitted_at:
        raise InvalidFieldError(
            "started_at",
            "before_admission",
            "started_at is earlier than the visit's admitted_at.",
            earliest_at=ot_case.visit.admitted_at,
        )
    if ended_at < started_at:
        raise InvalidFieldError(
            "ended_at",
            "before_ot_case_start",
            "ended_at is earlier than started_at.",
            earliest_at=started_at,
        )
