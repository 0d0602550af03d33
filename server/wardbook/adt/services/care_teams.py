from collections.abc import Sequence
from uuid import UUID

from django.db import transaction

from wardbook.audit.services import record_audit_event
from wardbook.billing.services.bed_days import reconcile_bed_day_charges
from wardbook.core.events import Resource, publish_change
from wardbook.core.models import update_row
from wardbook.facilities.models import StaffProfile
from wardbook.visits.models import Visit
from wardbook.visits.services import lock_active_visit, validate_care_team


@transaction.atomic
def change_care_team(
    actor: StaffProfile,
    visit_id: UUID,
    *,
    primary_doctor: StaffProfile,
    nurses: Sequence[StaffProfile] | None = None,
) -> Visit:
    """Replace the primary doctor, and the nurses unless `nurses` is None."""
    visit = lock_active_visit(actor.facility_id, visit_id)
    validate_care_team(primary_doctor, nurses or ())
    has_same_nurses = nurses is None or set(nurses) == set(visit.nurses.all())
    if primary_doctor.id == visit.primary_doctor_id and has_same_nurses:
        return visit

    # A line stores the visit's doctor when it is posted, so the due dates are posted first.
    reconcile_bed_day_charges(visit)
    update_row(visit, primary_doctor=primary_doctor)
    if nurses is not None:
        visit.nurses.set(nurses)

    record_audit_event(
        actor,
        "visit.care_team_changed",
        visit,
        patient_id=visit.patient_id,
        doctor_name=primary_doctor.name,
    )
    publish_change(actor.facility_id, [Resource.DASHBOARD, Resource.VISITS], visit_id=visit.id)
    return visit
