"""Loads everything that `VisitSerializer` reads, in four queries for any number of visits."""

from typing import Any
from uuid import UUID

from django.http import Http404

from wardbook.clinical.models import LatestVitals
from wardbook.core.sql import JoinQuery, fetch_records
from wardbook.facilities.models import Facility, StaffProfile
from wardbook.patients.models import Patient
from wardbook.visits.models import Visit
from wardbook.wards.models import Bed, Ward, WardType

VISIT_QUERY = JoinQuery(
    {
        "visit": Visit,
        "patient": Patient,
        "bed": Bed,
        "ward": Ward,
        "ward_type": WardType,
        "latest_vitals": LatestVitals,
    },
    """
    FROM visits_visit AS visit
    JOIN patients_patient AS patient ON patient.id = visit.patient_id
    JOIN wards_bed AS bed ON bed.id = visit.bed_id
    JOIN wards_ward AS ward ON ward.id = visit.ward_id
    JOIN wards_wardtype AS ward_type ON ward_type.id = ward.ward_type_id
    LEFT JOIN clinical_latestvitals AS latest_vitals ON latest_vitals.visit_id = visit.id
    WHERE visit.facility_id = %(facility_id)s AND visit.id = ANY(%(visit_ids)s)
    ORDER BY bed.label
    """,
)
CARE_TEAM_QUERY = """
    SELECT member.visit_id, staff.id, staff.name, staff.role, staff.is_clinician, staff.active,
        (SELECT mobile FROM accounts_user WHERE id = staff.user_id) AS mobile
    FROM (
        SELECT id, primary_doctor_id, false FROM visits_visit
        UNION ALL
        SELECT visit_id, staffprofile_id, true FROM visits_visit_nurses
    ) AS member (visit_id, staff_id, is_nurse)
    JOIN facilities_staffprofile AS staff ON staff.id = member.staff_id
    WHERE member.visit_id = ANY(%(visit_ids)s)
    ORDER BY member.is_nurse, staff.name
"""
PENDING_TRANSFER_QUERY = """
    SELECT visit_id, id, target_kind, urgency, approved_at FROM adt_transferrequest
    WHERE visit_id = ANY(%(visit_ids)s) AND status = 'pending'
    ORDER BY created_at
"""
OPEN_OT_CASE_QUERY = """
    SELECT visit_id, id, procedure, status, scheduled_at FROM ot_cases_otcase
    WHERE visit_id = ANY(%(visit_ids)s) AND status NOT IN ('completed', 'cancelled')
    ORDER BY scheduled_at
"""


def get_chart_header(facility: Facility, visit_id: UUID) -> Visit:
    visits = list_chart_headers(facility, [visit_id])
    if not visits:
        raise Http404
    return visits[0]


def list_chart_headers(facility: Facility, visit_ids: list[UUID]) -> list[Visit]:
    """Return those of `visit_ids` that belong to `facility`, in the order of their bed labels."""
    rows = VISIT_QUERY.fetch_rows(facility_id=facility.id, visit_ids=visit_ids)
    parameters = {"visit_ids": visit_ids}
    members: list[Any] = list(StaffProfile.objects.raw(CARE_TEAM_QUERY, parameters))
    transfers = fetch_records(PENDING_TRANSFER_QUERY, parameters)
    ot_cases = fetch_records(OPEN_OT_CASE_QUERY, parameters)

    for visit, patient, bed, ward, ward_type, latest_vitals in rows:
        ward.ward_type = ward_type
        visit.facility = facility
        visit.patient = patient
        visit.bed = bed
        visit.ward = ward
        # An assignment would not cache None, and each later read would run a query.
        Visit.latest_vitals.related.set_cached_value(visit, latest_vitals)
        visit.care_team = [member for member in members if member.visit_id == visit.id]
        visit.primary_doctor = visit.care_team[0]
        visit.pending_transfers = [row for row in transfers if row["visit_id"] == visit.id]
        visit.open_ot_cases = [row for row in ot_cases if row["visit_id"] == visit.id]
    return [visit for visit, *_ in rows]
