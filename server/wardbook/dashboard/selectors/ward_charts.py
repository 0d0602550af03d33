from django.db.models import Prefetch

from wardbook.clinical.selectors import list_complaints, list_notes, list_vitals
from wardbook.dashboard.selectors.chart_headers import list_chart_headers
from wardbook.facilities.models import Facility
from wardbook.visits.models import Visit, VisitStatus
from wardbook.wards.models import Ward

RECENT_VITALS_COUNT = 12
RECENT_NOTE_COUNT = 3


def list_ward_charts(facility: Facility, ward: Ward) -> list[Visit]:
    """Return the active visits of `ward` in bed order, with what `WardChartSerializer` reads."""
    visits = list_chart_headers(facility).filter(ward=ward, status=VisitStatus.ACTIVE)
    charts = visits.order_by("bed__label").prefetch_related(
        Prefetch("vitals", list_vitals()[:RECENT_VITALS_COUNT], to_attr="recent_vitals"),
        Prefetch("complaints", list_complaints()),
        Prefetch("notes", list_notes()[:RECENT_NOTE_COUNT], to_attr="recent_notes"),
    )
    return list(charts)
