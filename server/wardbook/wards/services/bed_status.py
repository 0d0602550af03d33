from uuid import UUID

from django.db import transaction
from django.utils import timezone

from wardbook.audit.services import record_audit_event
from wardbook.core.errors import ConflictError, require_status
from wardbook.core.events import Resource, publish_change
from wardbook.core.models import update_row
from wardbook.facilities.models import StaffProfile
from wardbook.wards.models import Bed, BedStatus


@transaction.atomic
def mark_bed_free(actor: StaffProfile, bed: Bed) -> Bed:
    bed = lock_bed_in_status(bed.id, BedStatus.CLEANING)
    set_bed_status(bed, BedStatus.FREE)
    record_audit_event(actor, "bed.marked_free", bed, bed_label=bed.label)
    publish_bed_change(actor)
    return bed


@transaction.atomic
def block_bed(actor: StaffProfile, bed: Bed, *, reason: str) -> Bed:
    bed = lock_bed_in_status(bed.id, BedStatus.FREE, BedStatus.CLEANING)
    set_bed_status(
        bed,
        BedStatus.BLOCKED,
        block_reason=reason,
        status_before_block=bed.status,
        last_blocked_at=timezone.now(),
    )
    record_audit_event(actor, "bed.blocked", bed, bed_label=bed.label, reason=reason)
    publish_bed_change(actor)
    return bed


@transaction.atomic
def unblock_bed(actor: StaffProfile, bed: Bed) -> Bed:
    bed = lock_bed_in_status(bed.id, BedStatus.BLOCKED)
    set_bed_status(bed, BedStatus(bed.status_before_block), block_reason="")
    record_audit_event(actor, "bed.unblocked", bed, bed_label=bed.label)
    publish_bed_change(actor)
    return bed


def lock_beds(*bed_ids: UUID) -> dict[UUID, Bed]:
    """Lock beds in id order, so that two transfers between the same beds cannot deadlock."""
    beds = Bed.objects.select_for_update(no_key=True).filter(id__in=bed_ids).order_by("id")
    return {bed.id: bed for bed in beds}


def lock_bed_in_status(bed_id: UUID, *expected_statuses: BedStatus) -> Bed:
    bed = lock_beds(bed_id)[bed_id]
    require_status(bed, *expected_statuses)
    return bed


def require_free_bed(bed: Bed) -> None:
    if bed.status != BedStatus.FREE or not bed.active or not bed.ward.active:
        raise ConflictError(
            "bed_unavailable", f"Bed {bed.id} is not free or not active.", bed_label=bed.label
        )


def set_bed_status(bed: Bed, status: BedStatus, **other_values: object) -> None:
    update_row(bed, status=status, status_changed_at=timezone.now(), **other_values)


def publish_bed_change(actor: StaffProfile) -> None:
    publish_change(actor.facility_id, [Resource.DASHBOARD, Resource.BEDS])
