import uuid
from collections.abc import Sequence
from datetime import datetime
from decimal import Decimal

from django.db import transaction
from django.db.models import Max

from wardbook.adt.services.back_dating import require_not_before, resolve_event_time
from wardbook.audit.services import record_audit_event
from wardbook.billing.services.admission_fee import post_admission_fee
from wardbook.billing.services.bed_days import post_first_bed_day_charges
from wardbook.clinical.models import Complaint
from wardbook.core.errors import ConflictError
from wardbook.core.events import Resource, publish_change
from wardbook.core.models import lock_row
from wardbook.facilities.models import StaffProfile
from wardbook.facilities.roles import Permission, require_permission
from wardbook.patients.models import Patient
from wardbook.visits.models import DischargeType, Visit, VisitStatus
from wardbook.visits.services import occupy_bed, validate_care_team
from wardbook.wards.models import Bed
from wardbook.wards.services.bed_status import lock_beds, require_free_bed


@transaction.atomic
def admit_patient(
    actor: StaffProfile,
    *,
    patient: Patient,
    bed: Bed,
    primary_doctor: StaffProfile,
    id: uuid.UUID | None = None,
    nurses: Sequence[StaffProfile] = (),
    admitting_complaint: str = "",
    admitted_at: datetime | None = None,
    is_mlc: bool = False,
    daily_rate_override: Decimal | None = None,
    admission_fee_override: Decimal | None = None,
) -> Visit:
    if daily_rate_override is not None or admission_fee_override is not None:
        require_permission(actor, Permission.OVERRIDE_CHARGES)
    validate_care_team(primary_doctor, nurses)

    patient = lock_row(patient)
    bed = lock_beds(bed.id)[bed.id]
    require_free_bed(bed)
    require_admissible_patient(patient)
    started_at = resolve_event_time("admitted_at", admitted_at)
    if admitted_at is not None:
        require_no_earlier_stay_overlap(patient, bed, admitted_at)

    visit = Visit.objects.create(
        id=id or uuid.uuid4(),
        facility=actor.facility,
        author=actor,
        patient=patient,
        admitted_at=started_at,
        bed=bed,
        ward=bed.ward,
        primary_doctor=primary_doctor,
        is_mlc=is_mlc,
        daily_rate_override=daily_rate_override,
        override_ward_type_id=None if daily_rate_override is None else bed.ward.ward_type_id,
    )
    visit.nurses.add(*nurses)
    assignment = occupy_bed(visit, bed, started_at)
    if admitting_complaint:
        Complaint.objects.create(
            facility=actor.facility, author=actor, visit=visit, text=admitting_complaint
        )
    post_admission_fee(visit, admission_fee_override)
    post_first_bed_day_charges(visit, assignment)

    record_audit_event(
        actor,
        "visit.admitted",
        visit,
        patient_id=patient.id,
        bed_label=bed.label,
        daily_rate_override=daily_rate_override,
        admission_fee_override=admission_fee_override,
    )
    publish_change(
        actor.facility_id,
        [Resource.DASHBOARD, Resource.VISITS, Resource.BEDS],
        visit_id=visit.id,
        ward_id=visit.ward_id,
    )
    return visit


def require_admissible_patient(patient: Patient) -> None:
    for visit in patient.visits.values("id", "status", "discharge_type"):
        if visit["status"] == VisitStatus.ACTIVE:
            raise ConflictError(
                "patient_already_admitted",
                f"Patient {patient.id} has an active visit.",
                visit_id=visit["id"],
            )
        is_discharged = visit["status"] == VisitStatus.DISCHARGED
        if is_discharged and visit["discharge_type"] == DischargeType.DEATH:
            raise ConflictError(
                "patient_deceased", f"Patient {patient.id} has a visit with discharge_type death."
            )


def require_no_earlier_stay_overlap(patient: Patient, bed: Bed, admitted_at: datetime) -> None:
    bed_stays = bed.assignments.filter(is_cancelled=False)
    bed_released_at = bed_stays.aggregate(time=Max("ended_at"))["time"]
    require_not_before("admitted_at", admitted_at, bed_released_at, code="overlaps_bed_stay")

    patient_stays = patient.visits.filter(status=VisitStatus.DISCHARGED)
    discharged_at = patient_stays.aggregate(time=Max("discharged_at"))["time"]
    require_not_before("admitted_at", admitted_at, discharged_at, code="overlaps_patient_stay")
