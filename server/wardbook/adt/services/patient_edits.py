from typing import Any
from uuid import UUID

from django.db import transaction

from wardbook.clinical.services.latest_vitals import rebuild_latest_vitals
from wardbook.core.events import VISIT_RESOURCES, publish_change
from wardbook.facilities.models import StaffProfile
from wardbook.patients.services import update_patient
from wardbook.visits.services import lock_visit


@transaction.atomic
def edit_patient(actor: StaffProfile, patient_id: UUID, **values: Any) -> None:
    """Update the record and rescore its visits, whose flags and NEWS2 depend on the age."""
    patient = update_patient(actor, patient_id, **values)
    for visit_id in patient.visits.values_list("id", flat=True):
        rebuild_latest_vitals(lock_visit(actor.facility_id, visit_id))
        publish_change(actor.facility_id, VISIT_RESOURCES, visit_id=visit_id)
