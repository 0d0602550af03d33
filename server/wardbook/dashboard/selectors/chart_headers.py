"""Loads everything that `VisitSerializer` reads, in four queries for any number of visits."""

from typing import Any
from uuid import UUID

from django.db.models import F
from django.http import Http404

from wardbook.adt.models import TransferRequest, TransferStatus
from wardbook.facilities.models import Facility, StaffProfile
from wardbook.ot_cases.models import IS_OPEN, OtCase
from wardbook.visits.models import Visit

# Built once and read with `values`, because `prefetch_related` costs twice as much per request.
VISITS = (
    Visit.objects.select_related(
        "patient", "bed", "ward__ward_type", "primary_doctor", "latest_vitals"
    )
    .annotate(primary_doctor_mobile=F("primary_doctor__user__mobile"))
    .order_by("bed__label")
)
NURSES = Visit.nurses.through.objects.values(
    "visit_id",
    staff_id=F("staffprofile_id"),
    name=F("staffprofile__name"),
    role=F("staffprofile__role"),
    mobile=F("staffprofile__user__mobile"),
    active=F("staffprofile__active"),
).order_by("name", "staffprofile__created_at")
PENDING_TRANSFERS = (
    TransferRequest.objects.filter(status=TransferStatus.PENDING)
    .values("visit_id", "id", "target_kind", "urgency", "approved_at")
    .order_by("created_at")
)
OPEN_OT_CASES = (
    OtCase.objects.filter(IS_OPEN)
    .values("visit_id", "id", "procedure", "status", "scheduled_at")
    .order_by("scheduled_at", "created_at")
)


def get_chart_header(facility: Facility, visit_id: UUID) -> Visit:
    visits = list_chart_headers(facility, id=visit_id)
    if not visits:
        raise Http404
    return visits[0]


def list_chart_headers(facility: Facility, **filters: Any) -> list[Visit]:
    """Return the visits of `facility` that match `filters`, in the order of their bed labels."""
    visits: list[Any] = list(VISITS.filter(facility=facility, **filters))
    visit_ids = [visit.id for visit in visits]
    nurses = NURSES.filter(visit_id__in=visit_ids)
    transfers = PENDING_TRANSFERS.filter(visit_id__in=visit_ids)
    ot_cases = OPEN_OT_CASES.filter(visit_id__in=visit_ids)

    for visit in visits:
        doctor = build_team_member(visit.primary_doctor, visit.primary_doctor_mobile)
        visit.facility = facility
        visit.care_team = [doctor, *(row for row in nurses if row["visit_id"] == visit.id)]
        visit.pending_transfers = [row for row in transfers if row["visit_id"] == visit.id]
        visit.open_ot_cases = [row for row in ot_cases if row["visit_id"] == visit.id]
    return visits


def build_team_member(staff: StaffProfile, mobile: str | None) -> dict[str, Any]:
    return {
        "staff_id": staff.id,
        "name": staff.name,
        "role": staff.role,
        "mobile": mobile,
        "active": staff.active,
    }
