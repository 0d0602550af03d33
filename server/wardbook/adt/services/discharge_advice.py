from uuid import UUID

from django.db import transaction
from django.utils import timezone

from wardbook.audit.services import record_audit_event
from wardbook.core.errors import ConflictError
from wardbook.core.events import Resource, publish_change
from wardbook.core.models import update_row
from wardbook.facilities.models import StaffProfile
from wardbook.visits.models import Visit
from wardbook.visits.services import lock_active_visit


@transaction.atomic
def set_discharge_advised(actor: StaffProfile, visit_id: UUID, *, is_advised: bool) -> Visit:
    visit = lock_active_visit(actor.facility_id, visit_id)
    if (visit.discharge_advised_at is not None) == is_advised:
        raise ConflictError(
            "invalid_state", f"discharge_advised_at is already {visit.discharge_advised_at}."
        )
    if is_advised:
        update_row(visit, discharge_advised_at=timezone.now())
        record_audit_event(actor, "visit.discharge_advised", visit, patient_id=visit.patient_id)
    else:
        update_row(visit, discharge_advised_at=None)
        record_audit_event(actor, "visit.advice_withdrawn", visit, patient_id=visit.patient_id)
    publish_change(actor.facility_id, [Resource.DASHBOARD, Resource.VISITS], visit_id=visit.id)
    return visit
