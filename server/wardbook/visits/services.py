"""Steps that the operations on a visit share.

Every operation locks rows in this order: patient, visit, beds, OT room. Transfers, OT cases, chart
entries and charge lines change only while their visit is locked.
"""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from django.shortcuts import get_object_or_404

from wardbook.accounts.models import Role
from wardbook.core.errors import (
    ConflictError,
    InvalidFieldError,
    map_constraint_errors,
    require_status,
)
from wardbook.facilities.models import StaffProfile
from wardbook.visits.models import BedAssignment, Visit, VisitStatus
from wardbook.wards.models import Bed, BedStatus
from wardbook.wards.services.bed_status import set_bed_status


def lock_visit(facility_id: UUID, visit_id: UUID) -> Visit:
    # No select_related: after a lock wait, PostgreSQL drops a row whose joined key has changed.
    visits = Visit.objects.select_for_update(no_key=True)
    return get_object_or_404(visits, facility_id=facility_id, id=visit_id)


def lock_active_visit(facility_id: UUID, visit_id: UUID) -> Visit:
    visit = lock_visit(facility_id, visit_id)
    require_status(visit, VisitStatus.ACTIVE)
    return visit


def occupy_bed(visit: Visit, bed: Bed, started_at: datetime) -> BedAssignment:
    """Open an assignment of the locked `bed`."""
    overlap_error = ConflictError(
        "bed_unavailable", f"Bed {bed.id} has an overlapping assignment.", bed_label=bed.label
    )
    with map_constraint_errors({"bed_assignment_no_overlap": overlap_error}):
        assignment = BedAssignment.objects.create(
            visit=visit, bed=bed, ward_type_id=bed.ward.ward_type_id, started_at=started_at
        )
    set_bed_status(bed, BedStatus.OCCUPIED)
    return assignment


def release_bed(visit: Visit, bed: Bed, ended_at: datetime) -> None:
    """Close the open assignment of the locked `bed`, which then needs cleaning."""
    visit.bed_assignments.filter(ended_at=None).update(ended_at=ended_at)
    set_bed_status(bed, BedStatus.CLEANING)


def validate_care_team(primary_doctor: StaffProfile, nurses: Sequence[StaffProfile]) -> None:
    if not (primary_doctor.active and primary_doctor.is_treating_doctor):
        raise InvalidFieldError(
            "primary_doctor_id", "not_a_doctor", "primary_doctor_id must name an active doctor."
        )
    if not all(nurse.active and nurse.role == Role.NURSE for nurse in nurses):
        raise InvalidFieldError("nurse_ids", "not_a_nurse", "nurse_ids must name active nurses.")
