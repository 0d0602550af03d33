"""Loads everything that `VisitSerializer` reads, in four queries for any number of visits."""

from uuid import UUID

from django.db.models import Prefetch, QuerySet
from django.shortcuts import get_object_or_404

from wardbook.adt.models import TransferRequest, TransferStatus
from wardbook.facilities.models import Facility, StaffProfile
from wardbook.ot_cases.models import IS_OPEN, OtCase
from wardbook.visits.models import Visit

NURSES = StaffProfile.objects.select_related("user").order_by("name")
PENDING_TRANSFERS = TransferRequest.objects.filter(status=TransferStatus.PENDING)
OPEN_OT_CASES = OtCase.objects.filter(IS_OPEN)
CHART_HEADERS = Visit.objects.select_related(
    "facility", "patient", "bed", "ward__ward_type", "primary_doctor__user", "latest_vitals"
).prefetch_related(
    Prefetch("nurses", NURSES),
    Prefetch("transfers", PENDING_TRANSFERS.order_by("created_at"), to_attr="pending_transfers"),
    Prefetch("ot_cases", OPEN_OT_CASES.order_by("scheduled_at"), to_attr="open_ot_cases"),
)


def list_chart_headers(facility: Facility) -> QuerySet[Visit]:
    return CHART_HEADERS.filter(facility=facility)


def get_chart_header(facility: Facility, visit_id: UUID) -> Visit:
    return get_object_or_404(list_chart_headers(facility), id=visit_id)
