"""Loads everything that `VisitSerializer` reads, in one query for any number of visits."""

from typing import Any, cast
from uuid import UUID

from django.contrib.postgres.expressions import ArraySubquery
from django.db.models import F, OuterRef, QuerySet
from django.db.models.functions import JSONObject
from django.shortcuts import get_object_or_404

from wardbook.adt.models import TransferRequest, TransferStatus
from wardbook.facilities.models import Facility, StaffProfile
from wardbook.ot_cases.models import IS_OPEN, OtCase
from wardbook.visits.models import Visit, VisitStatus
from wardbook.wards.models import Ward


def build_dict_subquery(rows: QuerySet, *field_names: str, **lookup_by_key: str) -> ArraySubquery:
    """Select `rows` as a list of dicts, in which ids and times are strings."""
    row_object = JSONObject(**{name: name for name in field_names}, **lookup_by_key)
    return ArraySubquery(rows.values(row=row_object))


NURSES = StaffProfile.objects.filter(nursed_visits=OuterRef("id")).order_by("name", "created_at")
PENDING_TRANSFERS = TransferRequest.objects.filter(
    visit=OuterRef("id"), status=TransferStatus.PENDING
).order_by("created_at")
OPEN_OT_CASES = OtCase.objects.filter(IS_OPEN, visit=OuterRef("id")).order_by(
    "scheduled_at", "created_at"
)
VISITS = Visit.objects.select_related(
    "patient", "bed", "ward__ward_type", "primary_doctor", "latest_vitals"
).annotate(
    primary_doctor_mobile=F("primary_doctor__user__mobile"),
    nurse_members=build_dict_subquery(
        NURSES, "name", "role", "active", staff_id="id", mobile="user__mobile"
    ),
    pending_transfers=build_dict_subquery(
        PENDING_TRANSFERS, "id", "target_kind", "urgency", "approved_at"
    ),
    open_ot_cases=build_dict_subquery(OPEN_OT_CASES, "id", "procedure", "status", "scheduled_at"),
)


def get_chart_header(facility: Facility, visit_id: UUID) -> Visit:
    return attach_facility_and_care_team(
        get_object_or_404(VISITS, facility=facility, id=visit_id), facility
    )


def list_chart_headers(facility: Facility, ward: Ward) -> list[Visit]:
    """Return the active visits of `ward` in the order of their bed labels."""
    visits = VISITS.filter(facility=facility, ward=ward, status=VisitStatus.ACTIVE)
    return [
        attach_facility_and_care_team(visit, facility) for visit in visits.order_by("bed__label")
    ]


def attach_facility_and_care_team(visit: Any, facility: Facility) -> Visit:
    doctor = build_team_member(visit.primary_doctor, visit.primary_doctor_mobile)
    visit.facility = facility
    visit.care_team = [doctor, *visit.nurse_members]
    return cast(Visit, visit)


def build_team_member(staff: StaffProfile, mobile: str | None) -> dict[str, Any]:
    return {
        "staff_id": staff.id,
        "name": staff.name,
        "role": staff.role,
        "mobile": mobile,
        "active": staff.active,
    }
