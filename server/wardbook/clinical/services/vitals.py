import uuid
from datetime import datetime
from typing import Any

from django.db import transaction
from django.shortcuts import get_object_or_404
from django.utils import timezone

from wardbook.audit.services import record_audit_event
from wardbook.clinical.models import Vitals
from wardbook.clinical.scoring import assess_entry
from wardbook.clinical.services.entries import lock_chart, resolve_entry_time
from wardbook.clinical.services.latest_vitals import rebuild_latest_vitals, update_latest_vitals
from wardbook.core.errors import ConflictError, InvalidFieldError
from wardbook.core.events import AlertKind, Resource, publish_alert, publish_change
from wardbook.core.models import update_row
from wardbook.facilities.models import StaffProfile
from wardbook.facilities.roles import Permission, require_permission


@transaction.atomic
def record_vitals(
    actor: StaffProfile,
    visit_id: uuid.UUID,
    *,
    id: uuid.UUID | None = None,
    taken_at: datetime | None = None,
    **measurements: Any,
) -> Vitals:
    """Store an entry. The keys of `measurements` are among MEASUREMENT_FIELDS."""
    visit = lock_chart(actor.facility_id, visit_id)
    taken_at = resolve_entry_time(visit, "taken_at", taken_at)
    if visit.discharged_at is not None and taken_at > visit.discharged_at:
        raise InvalidFieldError(
            "taken_at",
            "taken_after_discharge",
            f"taken_at is later than discharged_at {visit.discharged_at.isoformat()}.",
            discharged_at=visit.discharged_at,
        )

    entry = Vitals.objects.create(
        id=id or uuid.uuid4(),
        facility_id=actor.facility_id,
        author=actor,
        visit=visit,
        taken_at=taken_at,
        **measurements,
    )
    update_latest_vitals(entry)

    record_audit_event(actor, "vitals.recorded", entry, patient_id=visit.patient_id)
    publish_change(
        actor.facility_id,
        [Resource.DASHBOARD, Resource.VISITS],
        visit_id=visit.id,
        ward_id=visit.ward_id,
    )
    if visit.discharged_at is None and assess_entry(entry).is_critical:
        publish_alert(
            actor.facility_id,
            AlertKind.RED_VITALS,
            visit_id=visit.id,
            author_id=actor.id,
            recipient_ids=[visit.primary_doctor_id, *visit.nurses.values_list("id", flat=True)],
        )
    return entry


@transaction.atomic
def mark_vitals_in_error(
    actor: StaffProfile, visit_id: uuid.UUID, entry_id: uuid.UUID, *, reason: str
) -> Vitals:
    visit = lock_chart(actor.facility_id, visit_id)
    entry = get_object_or_404(visit.vitals, id=entry_id)
    if entry.author_id != actor.id:
        require_permission(actor, Permission.SUPERVISE_CHART)
    if entry.entered_in_error_at is not None:
        raise ConflictError("invalid_state", f"Vitals {entry.id} is already marked as an error.")

    update_row(
        entry,
        entered_in_error_at=timezone.now(),
        entered_in_error_by=actor,
        entered_in_error_reason=reason,
    )
    rebuild_latest_vitals(visit)

    record_audit_event(
        actor, "vitals.marked_in_error", entry, patient_id=visit.patient_id, reason=reason
    )
    publish_change(
        actor.facility_id,
        [Resource.DASHBOARD, Resource.VISITS],
        visit_id=visit.id,
        ward_id=visit.ward_id,
    )
    return entry
