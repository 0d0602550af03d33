import uuid
from datetime import datetime, timedelta
from typing import Any

from django.db import transaction
from django.db.models import QuerySet
from django.utils import timezone

from wardbook.core.errors import ConflictError, InvalidFieldError
from wardbook.core.models import get_changed_values, lock_row, update_row
from wardbook.facilities.models import StaffProfile
from wardbook.ot_cases.models import (
    DEFAULT_DURATION_MINUTES,
    HOLDS_SLOT,
    OPEN_STATUSES,
    UNSTARTED_STATUSES,
    OtCase,
    OtCaseStatus,
    OtRoom,
)
from wardbook.ot_cases.services.cases import (
    lock_case_in_status,
    report_case_change,
)
from wardbook.visits.services import lock_active_visit

# An emergency case is often entered after it has begun.
MAX_HOURS_IN_PAST = 24
MAX_DAYS_AHEAD = 366


@transaction.atomic
def book_ot_case(
    actor: StaffProfile,
    *,
    visit_id: uuid.UUID,
    procedure: str,
    id: uuid.UUID | None = None,
    surgeon: StaffProfile | None = None,
    duration_minutes: int = DEFAULT_DURATION_MINUTES,
    ot_room: OtRoom | None = None,
    scheduled_at: datetime | None = None,
) -> OtCase:
    """Create a case, which stays `requested` unless `ot_room` and `scheduled_at` are given.

    `surgeon` defaults to the visit's primary doctor.
    """
    if (ot_room is None) != (scheduled_at is None):
        missing_field = "ot_room_id" if ot_room is None else "scheduled_at"
        raise InvalidFieldError(
            missing_field, "required", "ot_room_id and scheduled_at must be sent together."
        )
    if surgeon:
        validate_surgeon(surgeon)
    visit = lock_active_visit(actor.facility_id, visit_id)
    ot_case = OtCase.objects.create(
        id=id or uuid.uuid4(),
        facility=actor.facility,
        author=actor,
        visit=visit,
        procedure=procedure,
        surgeon=surgeon or visit.primary_doctor,
        duration_minutes=duration_minutes,
    )
    report_case_change(actor, "ot_case.booked", ot_case)
    if ot_room and scheduled_at:
        assign_slot(actor, ot_case, ot_room, scheduled_at, duration_minutes)
    return ot_case


@transaction.atomic
def update_ot_case(actor: StaffProfile, ot_case: OtCase, **changes: Any) -> OtCase:
    """Change `procedure` or `surgeon`."""
    if "surgeon" in changes:
        validate_surgeon(changes["surgeon"])
    ot_case = lock_case_in_status(ot_case, *OPEN_STATUSES)
    if get_changed_values(ot_case, changes):
        update_row(ot_case, **changes)
        report_case_change(actor, "ot_case.updated", ot_case, surgeon_name=ot_case.surgeon.name)
    return ot_case


@transaction.atomic
def schedule_ot_case(
    actor: StaffProfile,
    ot_case: OtCase,
    *,
    ot_room: OtRoom,
    scheduled_at: datetime,
    duration_minutes: int | None = None,
) -> OtCase:
    """Give a case its first slot or a new one. `duration_minutes` defaults to the case's own."""
    ot_case = lock_case_in_status(ot_case, *UNSTARTED_STATUSES)
    slot = (ot_room, scheduled_at, duration_minutes or ot_case.duration_minutes)
    if slot != (ot_case.ot_room, ot_case.scheduled_at, ot_case.duration_minutes):
        assign_slot(actor, ot_case, *slot)
    return ot_case


def assign_slot(
    actor: StaffProfile,
    ot_case: OtCase,
    ot_room: OtRoom,
    scheduled_at: datetime,
    duration_minutes: int,
) -> None:
    """Lock `ot_room` and book it. The caller holds the lock of the case's visit."""
    validate_slot_start(scheduled_at)
    ot_room = lock_row(ot_room)
    if not ot_room.active:
        raise InvalidFieldError(
            "ot_room_id", "ot_room_inactive", "ot_room_id must name an active room."
        )
    scheduled_end_at = scheduled_at + timedelta(minutes=duration_minutes)
    overlapping_cases = OtCase.objects.exclude(id=ot_case.id).filter(
        HOLDS_SLOT, scheduled_at__lt=scheduled_end_at, scheduled_end_at__gt=scheduled_at
    )
    require_no_overlap("ot_room_overlap", overlapping_cases.filter(ot_room=ot_room))
    require_no_overlap("ot_patient_overlap", overlapping_cases.filter(visit=ot_case.visit))

    update_row(
        ot_case,
        status=OtCaseStatus.SCHEDULED,
        ot_room=ot_room,
        scheduled_at=scheduled_at,
        duration_minutes=duration_minutes,
        scheduled_end_at=scheduled_end_at,
    )
    report_case_change(
        actor, "ot_case.scheduled", ot_case, ot_room_name=ot_room.name, scheduled_at=scheduled_at
    )


def require_no_overlap(code: str, overlapping_cases: QuerySet[OtCase]) -> None:
    slots = overlapping_cases.values("id", "ot_room__name", "scheduled_at", "scheduled_end_at")
    if slot := slots.order_by("scheduled_at").first():
        raise ConflictError(
            code,
            f"The slot overlaps OT case {slot['id']}, which is booked from "
            f"{slot['scheduled_at']} to {slot['scheduled_end_at']}.",
            ot_case_id=slot["id"],
            ot_room_name=slot["ot_room__name"],
            scheduled_at=slot["scheduled_at"],
            scheduled_end_at=slot["scheduled_end_at"],
        )


def validate_slot_start(scheduled_at: datetime) -> None:
    now = timezone.now()
    if scheduled_at < now - timedelta(hours=MAX_HOURS_IN_PAST):
        raise InvalidFieldError(
            "scheduled_at",
            "ot_slot_too_old",
            f"scheduled_at is more than {MAX_HOURS_IN_PAST} hours ago.",
            max_hours=MAX_HOURS_IN_PAST,
        )
    if scheduled_at > now + timedelta(days=MAX_DAYS_AHEAD):
        raise InvalidFieldError(
            "scheduled_at",
            "ot_slot_too_far_ahead",
            f"scheduled_at is more than {MAX_DAYS_AHEAD} days ahead.",
            max_days=MAX_DAYS_AHEAD,
        )


def validate_surgeon(surgeon: StaffProfile) -> None:
    if not (surgeon.active and surgeon.is_treating_doctor):
        raise InvalidFieldError(
            "surgeon_id", "not_a_doctor", "surgeon_id must name an active doctor."
        )
