from datetime import date, datetime
from decimal import Decimal
from uuid import UUID

from django.db import transaction
from django.db.models import Max
from django.utils import timezone

from wardbook.adt.models import TransferStatus
from wardbook.adt.services.back_dating import require_not_before, resolve_event_time
from wardbook.audit.services import record_audit_event
from wardbook.billing.models import ChargeLine
from wardbook.billing.selectors import calculate_total_amount, list_charge_lines
from wardbook.billing.services.bed_days import reconcile_bed_day_charges
from wardbook.billing.services.charges import clamp_manual_service_dates
from wardbook.core.errors import ConflictError, InvalidFieldError
from wardbook.core.events import Resource, publish_change
from wardbook.core.models import update_row
from wardbook.facilities.models import StaffProfile
from wardbook.ot_cases.models import UNSTARTED_STATUSES, OtCaseStatus
from wardbook.visits.models import Visit, VisitStatus
from wardbook.visits.services import lock_active_visit, release_bed
from wardbook.wards.services.bed_status import lock_beds


@transaction.atomic
def discharge_patient(
    actor: StaffProfile,
    visit_id: UUID,
    *,
    discharge_type: str,
    discharge_notes: str = "",
    discharge_advice: str = "",
    follow_up_date: date | None = None,
    discharged_at: datetime | None = None,
    expected_total_amount: Decimal | None = None,
) -> Visit:
    visit = lock_active_visit(actor.facility_id, visit_id)
    bed = lock_beds(visit.bed_id)[visit.bed_id]
    require_no_ot_case_in_progress(visit)
    ended_at = resolve_discharge_time(visit, discharged_at)
    if follow_up_date is not None and follow_up_date < timezone.localdate(ended_at):
        raise InvalidFieldError(
            "follow_up_date",
            "follow_up_before_discharge",
            "follow_up_date is earlier than the date of discharged_at.",
        )

    release_bed(visit, bed, ended_at)
    update_row(
        visit,
        status=VisitStatus.DISCHARGED,
        discharged_at=ended_at,
        discharge_recorded_at=timezone.now(),
        discharged_by=actor,
        discharge_type=discharge_type,
        discharge_notes=discharge_notes,
        discharge_advice=discharge_advice,
        follow_up_date=follow_up_date,
    )
    cancel_open_requests(actor, visit)
    reconcile_bed_day_charges(visit)
    clamp_manual_service_dates(visit, ended_at)
    if expected_total_amount is not None:
        require_total_amount(visit, expected_total_amount)

    record_audit_event(
        actor, "visit.discharged", visit, patient_id=visit.patient_id, discharge_type=discharge_type
    )
    publish_change(
        actor.facility_id,
        [Resource.DASHBOARD, Resource.VISITS, Resource.BEDS, Resource.OT_CASES],
        visit_id=visit.id,
        ward_id=visit.ward_id,
    )
    return visit


@transaction.atomic
def preview_discharge_charges(
    facility_id: UUID, visit_id: UUID, *, discharged_at: datetime | None = None
) -> list[ChargeLine]:
    """Return the lines that a discharge at `discharged_at` would leave, and store nothing.

    It runs the real reconciliation and rolls it back, so the two totals cannot differ.
    """
    visit = lock_active_visit(facility_id, visit_id)
    require_no_ot_case_in_progress(visit)
    ended_at = resolve_discharge_time(visit, discharged_at)
    visit.bed_assignments.filter(ended_at=None).update(ended_at=ended_at)
    reconcile_bed_day_charges(visit)
    clamp_manual_service_dates(visit, ended_at)
    lines = list_charge_lines(visit)
    transaction.set_rollback(True)
    return lines


def resolve_discharge_time(visit: Visit, requested_time: datetime | None) -> datetime:
    discharged_at = resolve_event_time("discharged_at", requested_time)
    bed_held_at = visit.bed_assignments.get(ended_at=None).started_at
    ot_ended_at = visit.ot_cases.aggregate(time=Max("ended_at"))["time"]
    require_not_before("discharged_at", discharged_at, visit.admitted_at, code="before_admission")
    require_not_before("discharged_at", discharged_at, bed_held_at, code="before_last_transfer")
    require_not_before("discharged_at", discharged_at, ot_ended_at, code="before_ot_case_end")
    return discharged_at


def require_no_ot_case_in_progress(visit: Visit) -> None:
    if ot_case := visit.ot_cases.filter(status=OtCaseStatus.IN_PROGRESS).first():
        raise ConflictError(
            "ot_case_in_progress", f"OT case {ot_case.id} is in progress.", ot_case_id=ot_case.id
        )


def require_total_amount(visit: Visit, expected_total_amount: Decimal) -> None:
    total_amount = calculate_total_amount(visit.charge_lines.all())
    if total_amount != expected_total_amount:
        raise ConflictError(
            "charges_changed",
            f"expected_total_amount is {expected_total_amount}, but the total is {total_amount}.",
            total_amount=str(total_amount),
        )


def cancel_open_requests(actor: StaffProfile, visit: Visit) -> None:
    """Cancel the pending transfers and unstarted OT cases of a visit that has ended.

    The reason stays empty, which tells it apart from a cancellation that a person typed.
    """
    now = timezone.now()
    for transfer in visit.transfers.filter(status=TransferStatus.PENDING):
        update_row(transfer, status=TransferStatus.CANCELLED, decided_by=actor, decided_at=now)
        record_audit_event(actor, "transfer.cancelled", transfer, patient_id=visit.patient_id)
        publish_change(actor.facility_id, [Resource.TRANSFERS])
    for ot_case in visit.ot_cases.filter(status__in=UNSTARTED_STATUSES):
        update_row(ot_case, status=OtCaseStatus.CANCELLED, cancelled_at=now)
        record_audit_event(
            actor,
            "ot_case.cancelled",
            ot_case,
            patient_id=visit.patient_id,
            procedure=ot_case.procedure,
        )
