import uuid
from datetime import date

from django.db import transaction
from django.utils import timezone

from wardbook.audit.services import record_audit_event
from wardbook.clinical.models import Complaint
from wardbook.core.errors import InvalidFieldError
from wardbook.core.events import publish_change
from wardbook.facilities.models import StaffProfile
from wardbook.visits.services import lock_active_visit


@transaction.atomic
def add_complaint(
    actor: StaffProfile,
    visit_id: uuid.UUID,
    *,
    text: str,
    id: uuid.UUID | None = None,
    onset: date | None = None,
) -> Complaint:
    visit = lock_active_visit(actor.facility_id, visit_id)
    if onset is not None and not visit.patient.birth_date <= onset <= timezone.localdate():
        raise InvalidFieldError(
            "onset", "onset_out_of_range", "onset must lie between the birth date and today."
        )
    complaint = Complaint.objects.create(
        id=id or uuid.uuid4(),
        facility_id=actor.facility_id,
        author=actor,
        visit=visit,
        text=text,
        onset=onset,
    )

    record_audit_event(actor, "complaint.added", complaint, patient_id=visit.patient_id)
    publish_change(actor.facility_id, [], visit_id=visit.id)
    return complaint
