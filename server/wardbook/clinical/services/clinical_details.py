from uuid import UUID

from django.db import transaction

from wardbook.audit.services import record_audit_event
from wardbook.clinical.services.entries import lock_chart
from wardbook.clinical.services.latest_vitals import rebuild_latest_vitals
from wardbook.core.events import Resource, publish_change
from wardbook.core.models import get_changed_values, update_row
from wardbook.facilities.models import StaffProfile
from wardbook.facilities.roles import Permission, require_permission

NEWS2_SETTINGS = {"spo2_scale", "is_news2_excluded"}


@transaction.atomic
def update_clinical_details(actor: StaffProfile, visit_id: UUID, **values: object) -> None:
    """Set any of `diagnosis`, `is_mlc` and NEWS2_SETTINGS. The audit event keeps the old values."""
    visit = lock_chart(actor.facility_id, visit_id)
    changes = get_changed_values(visit, values)
    if not changes:
        return
    affects_scores = not NEWS2_SETTINGS.isdisjoint(changes)
    if affects_scores:
        require_permission(actor, Permission.SUPERVISE_CHART)

    previous_values = {name: getattr(visit, name) for name in changes}
    update_row(visit, **changes)
    if affects_scores:
        rebuild_latest_vitals(visit)

    record_audit_event(
        actor,
        "visit.clinical_details_updated",
        visit,
        patient_id=visit.patient_id,
        previous_values=previous_values,
    )
    publish_change(actor.facility_id, [Resource.DASHBOARD, Resource.VISITS], visit_id=visit.id)
