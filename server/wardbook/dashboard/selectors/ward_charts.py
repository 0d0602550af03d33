from django.db.models import Prefetch, QuerySet

from wardbook.clinical.selectors import list_complaints, list_notes, list_vitals
from wardbook.dashboard.selectors.chart_headers import select_chart_headers
from wardbook.visits.models import Visit, VisitStatus
from wardbook.wards.models import Ward

RECENT_VITALS_COUNT = 12
RECENT_NOTE_COUNT = 3


def list_ward_charts(ward: Ward) -> QuerySet[Visit]:
    """Return the active visits of `ward` in bed order, with what `WardChartSerializer` reads."""
    visits = Visit.objects.filter(
        facility_id=ward.facility_id, ward=ward, status=VisitStatus.ACTIVE
    )
    return select_chart_headers(visits.order_by("bed__label")).prefetch_related(
        Prefetch("vitals", list_vitals()[:RECENT_VITALS_COUNT], to_attr="recent_vitals"),
        Prefetch("complaints", list_complaints()),
        Prefetch("notes", list_notes()[:RECENT_NOTE_COUNT], to_attr="recent_notes"),
    )
