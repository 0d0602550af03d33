"""Loads what `PatientSerializer` reads from a patient's visits."""

from collections.abc import Sequence
from typing import Any

from django.db.models import Exists, OuterRef

from wardbook.patients.models import Patient
from wardbook.visits.models import DischargeType, Visit, VisitStatus

PATIENT_VISITS = Visit.objects.select_related("bed", "ward", "primary_doctor").only(
    "patient",
    "status",
    "admitted_at",
    "cancelled_at",
    "discharged_at",
    "discharge_type",
    "diagnosis",
    "bed__label",
    "ward__name",
    "primary_doctor__name",
)
ACTIVE_VISITS = PATIENT_VISITS.filter(status=VisitStatus.ACTIVE)
DEATH_VISITS = Visit.objects.filter(
    status=VisitStatus.DISCHARGED, discharge_type=DischargeType.DEATH
)
PATIENT_RECORDS = Patient.objects.annotate(
    is_deceased=Exists(DEATH_VISITS.filter(patient=OuterRef("id"))),
    is_admitted=Exists(ACTIVE_VISITS.filter(patient=OuterRef("id"))),
).order_by("-is_admitted", "name", "id")


def load_active_visits(patients: Sequence[Any]) -> None:
    """Set `active_visit` on rows of PATIENT_RECORDS, with one query if any of them is admitted."""
    admitted_ids = [patient.id for patient in patients if patient.is_admitted]
    visits = ACTIVE_VISITS.filter(patient_id__in=admitted_ids) if admitted_ids else []
    visit_by_patient_id = {visit.patient_id: visit for visit in visits}
    for patient in patients:
        patient.active_visit = visit_by_patient_id.get(patient.id)
