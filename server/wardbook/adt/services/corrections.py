"""An admin's corrections of a visit. Each takes a reason, and none deletes a row."""

from datetime import timedelta
from uuid import UUID

from django.db import transaction
from django.shortcuts import get_object_or_404
from django.utils import timezone

from wardbook.adt.services.discharges import cancel_open_requests, require_no_ot_case_in_progress
from wardbook.audit.services import record_audit_event
from wardbook.billing.services.bed_days import reconcile_bed_day_charges
from wardbook.billing.services.charges import (
    restore_manual_service_dates,
    restore_reduced_discounts,
)
from wardbook.core.errors import ConflictError, require_status
from wardbook.core.events import VISIT_RESOURCES, Resource, publish_change
from wardbook.core.models import update_row
from wardbook.facilities.models import StaffProfile
from wardbook.patients.models import Patient
from wardbook.visits.models import BedAssignment, DischargeType, Visit, VisitStatus
from wardbook.visits.services import lock_visit, occupy_bed, release_bed
from wardbook.wards.models import Bed, BedStatus
from wardbook.wards.services.bed_status import lock_beds, require_free_bed, set_bed_status

REOPEN_WINDOW_HOURS = 24


@transaction.atomic
def cancel_admission(actor: StaffProfile, visit_id: UUID, *, reason: str) -> Visit:
    visit = lock_visit(actor.facility_id, visit_id)
    require_status(visit, VisitStatus.ACTIVE, VisitStatus.DISCHARGED)
    now = timezone.now()
    if visit.status == VisitStatus.ACTIVE:
        require_no_ot_case_in_progress(visit)
        release_bed(visit, lock_beds(visit.bed_id)[visit.bed_id], now)
        cancel_open_requests(actor, visit)

    visit.bed_assignments.update(is_cancelled=True)
    visit.charge_lines.filter(voided_at=None).update(
        voided_at=now, voided_by=actor, void_reason=reason
    )
    update_row(visit, status=VisitStatus.CANCELLED, cancelled_at=now, cancel_reason=reason)
    record_audit_event(actor, "visit.cancelled", visit, patient_id=visit.patient_id, reason=reason)
    publish_change(actor.facility_id, VISIT_RESOURCES, visit_id=visit.id)
    return visit


@transaction.atomic
def reopen_discharge(
    actor: StaffProfile, visit_id: UUID, *, reason: str, bed: Bed | None = None
) -> Visit:
    """Make the visit active again, in its previous bed if that is restorable, else in `bed`."""
    visit = lock_discharged_visit(actor.facility_id, visit_id)
    window_start = timezone.now() - timedelta(hours=REOPEN_WINDOW_HOURS)
    if visit.discharge_recorded_at is None or visit.discharge_recorded_at < window_start:
        raise ConflictError(
            "reopen_window_elapsed",
            f"The discharge was recorded more than {REOPEN_WINDOW_HOURS} hours ago.",
            max_hours=REOPEN_WINDOW_HOURS,
        )
    require_no_later_visit(visit)
    restore_bed(visit, fallback_bed=bed)

    # The next discharge overwrites these values, so the audit event keeps them.
    cleared_values = {
        "discharged_at": None,
        "discharge_type": None,
        "discharge_notes": "",
        "discharge_advice": "",
        "follow_up_date": None,
    }
    record_audit_event(
        actor,
        "visit.reopened",
        visit,
        patient_id=visit.patient_id,
        reason=reason,
        **{field_name: getattr(visit, field_name) for field_name in cleared_values},
    )
    update_row(
        visit,
        status=VisitStatus.ACTIVE,
        discharge_advised_at=None,
        discharge_recorded_at=None,
        discharged_by=None,
        **cleared_values,
    )
    reconcile_bed_day_charges(visit)
    restore_reduced_discounts(visit)
    restore_manual_service_dates(visit)
    publish_change(actor.facility_id, VISIT_RESOURCES, visit_id=visit.id)
    return visit


@transaction.atomic
def correct_discharge_type(
    actor: StaffProfile, visit_id: UUID, *, discharge_type: str, reason: str
) -> Visit:
    visit = lock_discharged_visit(actor.facility_id, visit_id)
    if discharge_type == visit.discharge_type:
        raise ConflictError("invalid_state", f"discharge_type is already {discharge_type}.")
    if discharge_type == DischargeType.DEATH:
        require_no_later_visit(visit)
    record_audit_event(
        actor,
        "visit.discharge_type_corrected",
        visit,
        patient_id=visit.patient_id,
        previous_discharge_type=visit.discharge_type,
        discharge_type=discharge_type,
        reason=reason,
    )
    update_row(visit, discharge_type=discharge_type)
    publish_change(actor.facility_id, [Resource.VISITS], visit_id=visit.id)
    return visit


def lock_discharged_visit(facility_id: UUID, visit_id: UUID) -> Visit:
    """Also lock the patient, so that no admission can start before the transaction ends."""
    patients = Patient.objects.select_for_update(of=["self"], no_key=True)
    get_object_or_404(patients, facility_id=facility_id, visits=visit_id)
    visit = lock_visit(facility_id, visit_id)
    require_status(visit, VisitStatus.DISCHARGED)
    return visit


def require_no_later_visit(visit: Visit) -> None:
    other_visits = visit.patient.visits.exclude(id=visit.id).exclude(status=VisitStatus.CANCELLED)
    # An earlier visit of zero length can have the same `admitted_at`.
    later_visits = other_visits.filter(
        admitted_at__gte=visit.admitted_at, created_at__gte=visit.created_at
    )
    if later_visits.exists():
        raise ConflictError("patient_has_later_visit", f"Visit {visit.id} is not the latest.")


def restore_bed(visit: Visit, *, fallback_bed: Bed | None) -> None:
    locked_beds = lock_beds(visit.bed_id, fallback_bed.id if fallback_bed else visit.bed_id)
    last_assignment = visit.bed_assignments.filter(bed_id=visit.bed_id).latest(
        "started_at", "created_at"
    )
    if is_bed_restorable(last_assignment):
        resume_assignment(last_assignment, locked_beds[visit.bed_id])
        return
    if fallback_bed is None:
        raise ConflictError(
            "bed_unavailable",
            "The previous bed was held or blocked after the discharge; send a free bed_id.",
            bed_label=locked_beds[visit.bed_id].label,
        )
    require_free_bed(locked_beds[fallback_bed.id])
    occupy_bed(visit, locked_beds[fallback_bed.id], timezone.now())
    update_row(visit, bed=fallback_bed, ward=fallback_bed.ward)


def is_bed_restorable(assignment: BedAssignment) -> bool:
    bed = assignment.bed
    other_assignments = bed.assignments.exclude(id=assignment.id).filter(is_cancelled=False)
    was_held = other_assignments.filter(
        started_at__gte=assignment.started_at, created_at__gte=assignment.created_at
    ).exists()
    # An occupied bed cannot be blocked, so any block after the row was created follows its end.
    was_blocked = bed.last_blocked_at is not None and bed.last_blocked_at >= assignment.created_at
    return bed.active and bed.ward.active and not was_held and not was_blocked


def resume_assignment(assignment: BedAssignment, bed: Bed) -> None:
    if assignment.ward_type_id == bed.ward.ward_type_id:
        update_row(assignment, ended_at=None)
        set_bed_status(bed, BedStatus.OCCUPIED)
    else:
        # The ward's type changed while it was empty, and an assignment is priced by one type.
        occupy_bed(assignment.visit, bed, timezone.now())
