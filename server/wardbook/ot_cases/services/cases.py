"""Steps that the operations on an OT case share."""

from typing import Any, cast

from wardbook.audit.services import record_audit_event
from wardbook.core.errors import require_status
from wardbook.core.events import Resource, publish_change
from wardbook.core.models import lock_row
from wardbook.facilities.models import StaffProfile
from wardbook.ot_cases.models import OtCase, OtRoom
from wardbook.visits.services import lock_visit


def lock_case_in_status(ot_case: OtCase, *expected_statuses: str) -> OtCase:
    """Lock the visit, which guards its cases, and return the case as it is under that lock."""
    visit = lock_visit(ot_case.facility_id, ot_case.visit_id)
    ot_case = visit.ot_cases.get(id=ot_case.id)
    require_status(ot_case, *expected_statuses)
    return ot_case


def lock_case_room(ot_case: OtCase) -> OtRoom:
    """Lock the room of a case that is scheduled or in progress, which always has one."""
    ot_case.ot_room = lock_row(cast(OtRoom, ot_case.ot_room))
    return ot_case.ot_room


def report_case_change(actor: StaffProfile, action: str, ot_case: OtCase, **details: Any) -> None:
    record_audit_event(
        actor,
        action,
        ot_case,
        patient_id=ot_case.visit.patient_id,
        procedure=ot_case.procedure,
        **details,
    )
    publish_change(
        actor.facility_id,
        [Resource.DASHBOARD, Resource.VISITS, Resource.OT_CASES],
        visit_id=ot_case.visit_id,
    )
