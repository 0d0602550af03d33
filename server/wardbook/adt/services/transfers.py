"""The life cycle of a transfer request: request, approve, accept, reject and cancel."""

import uuid
from uuid import UUID

from django.db import transaction
from django.utils import timezone

from wardbook.adt.models import TransferRequest, TransferStatus, TransferTarget, TransferUrgency
from wardbook.adt.services.bed_moves import BED_TARGETS, move_to_bed, validate_target_ward
from wardbook.audit.services import record_audit_event
from wardbook.clinical.models import NoteKind
from wardbook.clinical.services.notes import add_note
from wardbook.core.errors import ConflictError, map_constraint_errors, require_status
from wardbook.core.events import AlertKind, Resource, publish_alert, publish_change
from wardbook.core.models import update_row
from wardbook.facilities.models import StaffProfile
from wardbook.facilities.roles import Permission, has_permission, require_permission
from wardbook.ot_cases.services.booking import book_ot_case
from wardbook.visits.models import Visit
from wardbook.visits.services import lock_active_visit, lock_visit
from wardbook.wards.models import Bed, Ward


@transaction.atomic
def request_transfer(
    actor: StaffProfile,
    *,
    visit_id: UUID,
    target_kind: str,
    reason: str,
    id: UUID | None = None,
    urgency: str = TransferUrgency.ROUTINE,
    target_ward: Ward | None = None,
    bed: Bed | None = None,
) -> TransferRequest:
    """Create a request. With `bed`, also accept it, in place of any pending bed transfer."""
    validate_target_ward(target_kind, target_ward)
    visit = lock_active_visit(actor.facility_id, visit_id)
    if bed is not None:
        require_permission(actor, Permission.APPROVE_TRANSFERS)
        cancel_pending_bed_transfer(actor, visit)

    pending_error = ConflictError(
        "transfer_already_pending", f"Visit {visit.id} has a pending bed transfer."
    )
    with map_constraint_errors({"transfer_one_pending_bed_transfer": pending_error}):
        transfer = TransferRequest.objects.create(
            id=id or uuid.uuid4(),
            facility=actor.facility,
            author=actor,
            visit=visit,
            from_ward_id=visit.ward_id,
            from_bed_id=visit.bed_id,
            target_kind=target_kind,
            target_ward=target_ward,
            reason=reason,
            urgency=urgency,
        )
    report_transfer_change(actor, "transfer.requested", transfer)

    if bed is not None:
        return accept_transfer(actor, transfer, bed=bed)
    if has_permission(actor, Permission.APPROVE_TRANSFERS):
        record_approval(actor, transfer)
    if transfer.status == TransferStatus.PENDING and urgency == TransferUrgency.URGENT:
        publish_alert(
            actor.facility_id, AlertKind.URGENT_TRANSFER, visit_id=visit.id, author_id=actor.id
        )
    return transfer


@transaction.atomic
def approve_transfer(actor: StaffProfile, transfer: TransferRequest) -> TransferRequest:
    transfer = lock_pending_transfer(transfer)
    if transfer.approved_at is not None:
        raise ConflictError("invalid_state", f"Transfer {transfer.id} is already approved.")
    report_transfer_change(actor, "transfer.approved", transfer)
    record_approval(actor, transfer)
    return transfer


@transaction.atomic
def accept_transfer(
    actor: StaffProfile, transfer: TransferRequest, *, bed: Bed | None = None
) -> TransferRequest:
    transfer = lock_pending_transfer(transfer)
    require_approval(actor, transfer)
    if transfer.target_kind in BED_TARGETS or bed is not None:
        move_to_bed(transfer, bed)
    if transfer.approved_at is None:
        record_approval(actor, transfer)
    if transfer.status == TransferStatus.HANDED_OFF:
        return transfer
    if transfer.target_kind == TransferTarget.OT:
        book_ot_case(actor, visit_id=transfer.visit_id, procedure=transfer.reason)
    record_decision(actor, transfer, TransferStatus.ACCEPTED)
    report_transfer_change(actor, "transfer.accepted", transfer)
    return transfer


@transaction.atomic
def reject_transfer(
    actor: StaffProfile, transfer: TransferRequest, *, reason: str
) -> TransferRequest:
    transfer = lock_pending_transfer(transfer)
    require_approval(actor, transfer)
    record_decision(actor, transfer, TransferStatus.REJECTED, reason)
    report_transfer_change(actor, "transfer.rejected", transfer)
    return transfer


@transaction.atomic
def cancel_transfer(actor: StaffProfile, transfer: TransferRequest) -> TransferRequest:
    if transfer.author_id != actor.id:
        require_permission(actor, Permission.APPROVE_TRANSFERS)
    transfer = lock_pending_transfer(transfer)
    record_decision(actor, transfer, TransferStatus.CANCELLED)
    report_transfer_change(actor, "transfer.cancelled", transfer)
    return transfer


def cancel_pending_bed_transfer(actor: StaffProfile, visit: Visit) -> None:
    for transfer in visit.transfers.filter(
        status=TransferStatus.PENDING, target_kind__in=BED_TARGETS
    ):
        cancel_transfer(actor, transfer)


def lock_pending_transfer(transfer: TransferRequest) -> TransferRequest:
    """Lock the visit of `transfer` and return the transfer's current row."""
    transfer = lock_visit(transfer.facility_id, transfer.visit_id).transfers.get(id=transfer.id)
    require_status(transfer, TransferStatus.PENDING)
    return transfer


def require_approval(actor: StaffProfile, transfer: TransferRequest) -> None:
    if transfer.approved_at is None and not has_permission(actor, Permission.APPROVE_TRANSFERS):
        raise ConflictError("approval_required", f"Transfer {transfer.id} is not approved.")


def record_approval(actor: StaffProfile, transfer: TransferRequest) -> None:
    """Approve `transfer`. Dialysis has no receiving unit in Wardbook, so approval hands it off."""
    update_row(transfer, approved_by=actor, approved_at=timezone.now())
    if transfer.target_kind != TransferTarget.DIALYSIS:
        return
    note_text = f"Handed off for dialysis: {transfer.reason}"
    add_note(actor, transfer.visit_id, kind=NoteKind.TRANSFER, text=note_text)
    record_decision(actor, transfer, TransferStatus.HANDED_OFF)
    report_transfer_change(actor, "transfer.handed_off", transfer)


def record_decision(
    actor: StaffProfile, transfer: TransferRequest, status: TransferStatus, reason: str = ""
) -> None:
    update_row(
        transfer, status=status, decided_by=actor, decided_at=timezone.now(), decision_reason=reason
    )


def report_transfer_change(actor: StaffProfile, action: str, transfer: TransferRequest) -> None:
    record_audit_event(
        actor,
        action,
        transfer,
        patient_id=transfer.visit.patient_id,
        target_kind=transfer.target_kind,
        reason=transfer.decision_reason,
    )
    resources = [Resource.DASHBOARD, Resource.VISITS, Resource.TRANSFERS]
    publish_change(actor.facility_id, resources, visit_id=transfer.visit_id)
