from datetime import datetime, timedelta
from uuid import UUID

from django.db.models import F, Prefetch, QuerySet
from django.shortcuts import get_object_or_404

from wardbook.clinical.models import ClinicalNote, Complaint, NoteRevision, Vitals
from wardbook.visits.models import Visit, VisitStatus

CHART_VISITS = Visit.objects.select_related("patient").only(
    "facility",
    "status",
    "admitted_at",
    "discharged_at",
    "ward",
    "primary_doctor",
    "diagnosis",
    "is_mlc",
    "spo2_scale",
    "is_news2_excluded",
    "patient__birth_date",
)


def get_chart_visit(facility_id: UUID, visit_id: UUID, *, for_update: bool = False) -> Visit:
    """Return the visit with its patient, whose age decides how vitals are scored."""
    # Unlike its bed or ward, a visit's patient never changes, so the join survives a lock wait.
    visits = (
        CHART_VISITS.select_for_update(no_key=True, of=["self"]) if for_update else CHART_VISITS
    )
    return get_object_or_404(visits, facility_id=facility_id, id=visit_id)


def list_vitals() -> QuerySet[Vitals]:
    entries = Vitals.objects.annotate(  # type: ignore[no-redef]
        author_name=F("author__name"), entered_in_error_by_name=F("entered_in_error_by__name")
    )
    return entries.order_by("-taken_at", "-created_at")


def list_complaints() -> QuerySet[Complaint]:
    return Complaint.objects.select_related("author").order_by("-created_at")


def list_notes() -> QuerySet[ClinicalNote]:
    return (
        ClinicalNote.objects.select_related("author", "corrects_note")
        .prefetch_related(Prefetch("revisions", NoteRevision.objects.order_by("-created_at")))
        .order_by("-written_at", "-created_at")
    )


def get_vitals_interval_hours(visit: Visit) -> int:
    return visit.ward.ward_type.vitals_interval_hours or visit.facility.vitals_interval_hours


def get_last_vitals_at(visit: Visit) -> datetime | None:
    return visit.latest_vitals.taken_at if hasattr(visit, "latest_vitals") else None


def get_vitals_due_at(visit: Visit) -> datetime | None:
    """Return the time after which vitals are overdue, or None for a visit that has ended."""
    if visit.status != VisitStatus.ACTIVE:
        return None
    counted_from = get_last_vitals_at(visit) or visit.admitted_at
    return counted_from + timedelta(hours=get_vitals_interval_hours(visit))
