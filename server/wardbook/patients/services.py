import uuid
from datetime import date

from dateutil.relativedelta import relativedelta
from django.db import transaction
from django.db.models import QuerySet
from django.shortcuts import get_object_or_404
from django.utils import timezone

from wardbook.audit.services import record_audit_event
from wardbook.core.errors import ConflictError, InvalidFieldError
from wardbook.core.models import get_changed_values
from wardbook.core.text import remove_joiners
from wardbook.facilities.models import Facility, StaffProfile
from wardbook.patients.models import GENERATED_ID_LENGTH, Patient, PatientIdSequence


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
    org_patient_id: str | None = None,
    address: str = "",
    allergies: str = "",
    allow_duplicate: bool = False,
) -> Patient:
    sequence = lock_patient_id_sequence(actor.facility)
    patient = Patient(
        id=id or uuid.uuid4(),
        facility=actor.facility,
        author=actor,
        org_patient_id=org_patient_id or generate_org_patient_id(sequence),
        name=name,
        sex=sex,
        birth_date=resolve_birth_date(dob, age_years),
        is_birth_date_estimated=dob is None,
        mobile=mobile,
        abha=abha,
        address=address,
        allergies=allergies,
    )
    require_unused_identifiers(patient)
    if not allow_duplicate:
        require_no_duplicate(patient)
    patient.save(force_insert=True)
    record_audit_event(actor, "patient.registered", patient, patient_id=patient.id)
    return patient


@transaction.atomic
def update_patient(
    actor: StaffProfile,
    patient_id: uuid.UUID,
    *,
    dob: date | None = None,
    age_years: int | None = None,
    allow_duplicate: bool = False,
    **values: object,
) -> Patient:
    patients = Patient.objects.select_for_update(no_key=True)
    patient = get_object_or_404(patients, facility_id=actor.facility_id, id=patient_id)
    lock_patient_id_sequence(actor.facility)

    # A typed age that is sent again keeps its date of entry.
    is_same_typed_age = patient.is_birth_date_estimated and age_years == patient.age_years
    if dob is not None or (age_years is not None and not is_same_typed_age):
        values["birth_date"] = resolve_birth_date(dob, age_years)
        values["is_birth_date_estimated"] = dob is None
    changes = get_changed_values(patient, values)
    if not changes:
        return patient
    previous_values = {name: getattr(patient, name) for name in changes}
    for field_name, value in changes.items():
        setattr(patient, field_name, value)
    require_unused_identifiers(patient)
    if not allow_duplicate and ("name" in changes or "mobile" in changes):
        require_no_duplicate(patient)
    patient.save(update_fields=changes)

    record_audit_event(
        actor, "patient.updated", patient, patient_id=patient.id, previous_values=previous_values
    )
    return patient


def resolve_birth_date(dob: date | None, age_years: int | None) -> date:
    if dob is not None:
        return dob
    if age_years is None:
        raise InvalidFieldError("age_years", "required", "Either dob or age_years is required.")
    if age_years == 0:
        raise InvalidFieldError(
            "age_years", "infant_requires_dob", "dob is required when age_years is 0."
        )
    return timezone.localdate() - relativedelta(years=age_years)


def lock_patient_id_sequence(facility: Facility) -> PatientIdSequence:
    """The lock also serializes the facility's identifier and duplicate checks."""
    sequence, _ = PatientIdSequence.objects.select_for_update().get_or_create(facility=facility)
    return sequence


def generate_org_patient_id(sequence: PatientIdSequence) -> str:
    """Return the next ID of the locked `sequence`, skipping those that were typed."""
    patients = Patient.objects.filter(facility_id=sequence.facility_id)
    while True:
        sequence.last_number += 1
        org_patient_id = str(sequence.last_number).zfill(GENERATED_ID_LENGTH)
        if not patients.filter(org_patient_id__iexact=org_patient_id).exists():
            sequence.save()
            return org_patient_id


def require_unused_identifiers(patient: Patient) -> None:
    other_patients = list_other_patients(patient)
    if patient.abha and (holder := other_patients.filter(abha=patient.abha).first()):
        raise ConflictError(
            "abha_in_use", f"Patient {holder.id} has the same abha.", patient_id=holder.id
        )
    if holder := other_patients.filter(org_patient_id__iexact=patient.org_patient_id).first():
        raise ConflictError(
            "org_patient_id_in_use",
            f"Patient {holder.id} has the same org_patient_id.",
            patient_id=holder.id,
        )


def require_no_duplicate(patient: Patient) -> None:
    if patient.mobile is None:
        return
    for candidate in list_other_patients(patient).filter(mobile=patient.mobile):
        if get_name_key(candidate.name) == get_name_key(patient.name):
            raise ConflictError(
                "possible_duplicate",
                f"Patient {candidate.id} has the same mobile and name. Set allow_duplicate.",
                patient_id=candidate.id,
            )


def list_other_patients(patient: Patient) -> QuerySet[Patient]:
    patients = Patient.objects.filter(facility_id=patient.facility_id)
    return patients.exclude(id=patient.id).order_by("created_at")


def get_name_key(name: str) -> str:
    return "".join(remove_joiners(name).casefold().split())
