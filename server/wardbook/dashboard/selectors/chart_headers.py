"""Loads everything that `VisitSerializer` reads, in four queries for any number of visits."""

from django.db.models import Prefetch, QuerySet

from wardbook.adt.models import TransferRequest, TransferStatus
from wardbook.facilities.models import StaffProfile
from wardbook.ot_cases.models import IS_OPEN, OtCase
from wardbook.visits.models import Visit


def select_chart_headers(visits: QuerySet[Visit]) -> QuerySet[Visit]:
    return visits.select_related(
        "facility", "patient", "bed", "ward__ward_type", "primary_doctor__user", "latest_vitals"
    ).prefetch_related(*list_header_prefetches())


def list_header_prefetches() -> list[Prefetch]:
    nurses = StaffProfile.objects.select_related("user").order_by("name")
    transfers = TransferRequest.objects.filter(status=TransferStatus.PENDING)
    ot_cases = OtCase.objects.filter(IS_OPEN)
    return [
        Prefetch("nurses", nurses),
        Prefetch("transfers", transfers.order_by("created_at"), to_attr="pending_transfers"),
        Prefetch("ot_cases", ot_cases.order_by("scheduled_at"), to_attr="open_ot_cases"),
    ]
