import uuid
from datetime import date

from dateutil.relativedelta import relativedelta
from django.db import transaction
from django.utils import timezone

from wardbook.audit.services import record_audit_event
from wardbook.core.errors import InvalidFieldError
from wardbook.facilities.models import Facility, StaffProfile
from wardbook.patients.models import Patient, PatientIdSequence


@transaction.atomic
def register_patient(
    actor: StaffProfile,
    *,
    name: str,
    sex: str,
    id: uuid.UUID | None = None,
    dob: date | None = None,
    age_years: int | None = None,
    mobile: str | None = None,
    abha: str | None = None,
    address: str = "",
    allergies: str = "",
) -> Patient:
    patient = Patient.objects.create(
        id=id or uuid.uuid4(),
        facility=actor.facility,
        author=actor,
        org_patient_id=generate_org_patient_id(actor.facility),
        name=name,
        sex=sex,
        birth_date=resolve_birth_date(dob, age_years),
        is_birth_date_estimated=dob is None,
        mobile=mobile,
        abha=abha,
        address=address,
        allergies=allergies,
    )
    record_audit_event(actor, "patient.registered", patient, patient_id=patient.id)
    return patient


def resolve_birth_date(dob: date | None, age_years: int | None) -> date:
    if dob is not None:
        return dob
    if age_years is None:
        raise InvalidFieldError("age_years", "required", "Either dob or age_years is required.")
    return timezone.localdate() - relativedelta(years=age_years)


def generate_org_patient_id(facility: Facility) -> str:
    """Return the facility's next six-digit ID, skipping those that were typed."""
    sequence, _ = PatientIdSequence.objects.select_for_update().get_or_create(facility=facility)
    patients = Patient.objects.filter(facility=facility)
    while True:
        sequence.last_number += 1
        org_patient_id = f"{sequence.last_number:06d}"
        if not patients.filter(org_patient_id__iexact=org_patient_id).exists():
            sequence.save()
            return org_patient_id
