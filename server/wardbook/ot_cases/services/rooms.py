import uuid
from decimal import Decimal
from typing import Any

from django.db import transaction

from wardbook.audit.services import record_audit_event
from wardbook.core.errors import (
    ApiError,
    ConflictError,
    InvalidFieldError,
    map_constraint_errors,
    require_status,
)
from wardbook.core.events import Resource, publish_change
from wardbook.core.models import get_changed_values, lock_row, update_row
from wardbook.facilities.models import StaffProfile
from wardbook.ot_cases.models import HOLDS_SLOT, OtRoom, OtRoomStatus


@transaction.atomic
def create_ot_room(
    actor: StaffProfile, *, name: str, hourly_rate: Decimal, id: uuid.UUID | None = None
) -> OtRoom:
    with map_constraint_errors(build_name_errors()):
        ot_room = OtRoom.objects.create(
            id=id or uuid.uuid4(), facility=actor.facility, name=name, hourly_rate=hourly_rate
        )
    report_room_change(actor, "ot_room.created", ot_room, hourly_rate=hourly_rate)
    return ot_room


@transaction.atomic
def update_ot_room(actor: StaffProfile, ot_room: OtRoom, **changes: Any) -> OtRoom:
    """Change `name`, `hourly_rate` or `active`."""
    ot_room = lock_row(ot_room)
    if not get_changed_values(ot_room, changes):
        return ot_room
    was_active = ot_room.active
    with map_constraint_errors(build_name_errors()):
        update_row(ot_room, **changes)
    if ot_room.active == was_active:
        report_room_change(actor, "ot_room.updated", ot_room, hourly_rate=ot_room.hourly_rate)
    elif ot_room.active:
        report_room_change(actor, "ot_room.reactivated", ot_room, hourly_rate=ot_room.hourly_rate)
    else:
        require_no_booked_cases(ot_room)
        report_room_change(actor, "ot_room.deactivated", ot_room, hourly_rate=ot_room.hourly_rate)
    return ot_room


@transaction.atomic
def block_ot_room(actor: StaffProfile, ot_room: OtRoom, *, reason: str) -> OtRoom:
    ot_room = lock_ot_room_in_status(ot_room, OtRoomStatus.FREE)
    update_row(ot_room, status=OtRoomStatus.BLOCKED, block_reason=reason)
    report_room_change(actor, "ot_room.blocked", ot_room, reason=reason)
    return ot_room


@transaction.atomic
def unblock_ot_room(actor: StaffProfile, ot_room: OtRoom) -> OtRoom:
    ot_room = lock_ot_room_in_status(ot_room, OtRoomStatus.BLOCKED)
    update_row(ot_room, status=OtRoomStatus.FREE, block_reason="")
    report_room_change(actor, "ot_room.unblocked", ot_room)
    return ot_room


def lock_ot_room_in_status(ot_room: OtRoom, expected_status: OtRoomStatus) -> OtRoom:
    ot_room = lock_row(ot_room)
    require_status(ot_room, expected_status)
    return ot_room


def require_no_booked_cases(ot_room: OtRoom) -> None:
    if ot_room.cases.filter(HOLDS_SLOT).exists():
        raise ConflictError(
            "ot_room_has_cases",
            f"OT room {ot_room.id} has cases that are scheduled or in progress.",
            ot_room_name=ot_room.name,
        )


def require_free_ot_room(ot_room: OtRoom) -> None:
    detail = f"OT room {ot_room.id} has status {ot_room.status}."
    if ot_room.status == OtRoomStatus.IN_USE:
        raise ConflictError("ot_room_in_use", detail, ot_room_name=ot_room.name)
    if ot_room.status == OtRoomStatus.BLOCKED:
        raise ConflictError("ot_room_blocked", detail, ot_room_name=ot_room.name)


def build_name_errors() -> dict[str, ApiError]:
    return {"ot_room_unique_name": InvalidFieldError("name", "name_in_use", "name is in use.")}


def report_room_change(actor: StaffProfile, action: str, ot_room: OtRoom, **details: Any) -> None:
    record_audit_event(actor, action, ot_room, name=ot_room.name, **details)
    publish_change(actor.facility_id, [Resource.DASHBOARD, Resource.OT_CASES])
