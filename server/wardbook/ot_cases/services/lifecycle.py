from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from decimal import Decimal

from django.db import transaction
from django.utils import timezone

from wardbook.billing.models import ChargeLine, ChargeSource, PriceItem
from wardbook.billing.selectors import calculate_total_amount
from wardbook.billing.services.charges import create_charge_line
from wardbook.core.errors import ConflictError, InvalidFieldError
from wardbook.core.limits import MAX_AMOUNT
from wardbook.core.models import update_row
from wardbook.facilities.models import StaffProfile
from wardbook.facilities.roles import Permission, require_permission
from wardbook.ot_cases.models import OPEN_STATUSES, OtCase, OtCaseStatus, OtRoom, OtRoomStatus
from wardbook.ot_cases.services.cases import (
    lock_case_in_status,
    lock_case_room,
    report_case_change,
)
from wardbook.ot_cases.services.room_charge import RoomCharge, calculate_room_charge
from wardbook.ot_cases.services.rooms import require_free_ot_room


@dataclass(frozen=True)
class ChargeItem:
    description: str
    amount: Decimal
    quantity: int = 1
    price_item: PriceItem | None = None


@transaction.atomic
def start_ot_case(actor: StaffProfile, ot_case: OtCase) -> OtCase:
    ot_case = lock_case_in_status(ot_case, OtCaseStatus.SCHEDULED)
    ot_room = lock_case_room(ot_case)
    require_free_ot_room(ot_room)
    if other_case := ot_case.visit.ot_cases.filter(status=OtCaseStatus.IN_PROGRESS).first():
        raise ConflictError(
            "ot_patient_in_another_case",
            f"OT case {other_case.id} of the same visit is in progress.",
            ot_case_id=other_case.id,
            procedure=other_case.procedure,
        )
    update_row(ot_case, status=OtCaseStatus.IN_PROGRESS, started_at=timezone.now())
    update_row(ot_room, status=OtRoomStatus.IN_USE)
    report_case_change(actor, "ot_case.started", ot_case, ot_room_name=ot_room.name)
    return ot_case


@transaction.atomic
def complete_ot_case(
    actor: StaffProfile,
    ot_case: OtCase,
    *,
    notes: str,
    started_at: datetime | None = None,
    ended_at: datetime | None = None,
    room_charge_override: Decimal | None = None,
    charge_items: Sequence[ChargeItem] = (),
) -> OtCase:
    """Free the room and bill it pro rata, followed by the procedure's `charge_items`."""
    if room_charge_override is not None:
        require_permission(actor, Permission.OVERRIDE_CHARGES)
    ot_case = lock_case_in_status(ot_case, OtCaseStatus.IN_PROGRESS)
    ot_room = lock_case_room(ot_case)
    room_charge = calculate_room_charge(ot_case, started_at=started_at, ended_at=ended_at)
    room_item = build_room_item(ot_room, room_charge, room_charge_override)

    update_row(
        ot_case,
        status=OtCaseStatus.COMPLETED,
        started_at=room_charge.started_at,
        ended_at=room_charge.ended_at,
        notes=notes,
    )
    update_row(ot_room, status=OtRoomStatus.FREE)
    billed_items = [room_item, *charge_items] if room_item.amount else charge_items
    charge_lines = [post_charge_item(actor, ot_case, item) for item in billed_items]

    report_case_change(
        actor,
        "ot_case.completed",
        ot_case,
        total_amount=calculate_total_amount(charge_lines),
        room_charge_override=room_charge_override,
    )
    return ot_case


@transaction.atomic
def cancel_ot_case(actor: StaffProfile, ot_case: OtCase, *, reason: str) -> OtCase:
    """Cancel without a charge. A case in progress was abandoned or started in error."""
    ot_case = lock_case_in_status(ot_case, *OPEN_STATUSES)
    if ot_case.status == OtCaseStatus.IN_PROGRESS:
        update_row(lock_case_room(ot_case), status=OtRoomStatus.FREE)
    update_row(
        ot_case, status=OtCaseStatus.CANCELLED, cancelled_at=timezone.now(), cancel_reason=reason
    )
    report_case_change(actor, "ot_case.cancelled", ot_case, reason=reason)
    return ot_case


def build_room_item(
    ot_room: OtRoom, room_charge: RoomCharge, amount_override: Decimal | None
) -> ChargeItem:
    amount = room_charge.amount if amount_override is None else amount_override
    if amount > MAX_AMOUNT:
        raise InvalidFieldError(
            "ended_at",
            "ot_room_charge_too_large",
            f"The room charge up to ended_at exceeds {MAX_AMOUNT}.",
            max_amount=str(MAX_AMOUNT),
        )
    return ChargeItem(f"{ot_room.name} ({room_charge.duration_minutes} min)", amount)


def post_charge_item(actor: StaffProfile, ot_case: OtCase, item: ChargeItem) -> ChargeLine:
    return create_charge_line(
        actor,
        ot_case.visit,
        source=ChargeSource.OT,
        ot_case_id=ot_case.id,
        price_item=item.price_item,
        description=item.description,
        amount=item.amount,
        quantity=item.quantity,
        service_date=timezone.localdate(ot_case.started_at),
    )
