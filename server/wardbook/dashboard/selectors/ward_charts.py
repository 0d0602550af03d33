from django.db.models import Prefetch, prefetch_related_objects

from wardbook.clinical.selectors import list_complaints, list_notes, list_vitals
from wardbook.dashboard.selectors.chart_headers import list_chart_headers
from wardbook.facilities.models import Facility
from wardbook.visits.models import Visit
from wardbook.wards.models import Ward

RECENT_VITALS_COUNT = 12
RECENT_NOTE_COUNT = 3


def list_ward_charts(facility: Facility, ward: Ward) -> list[Visit]:
    """Return the active visits of `ward` in bed order, with what `WardChartSerializer` reads."""
    visits = list_chart_headers(facility, ward)
    prefetch_related_objects(
        visits,
        Prefetch("vitals", list_vitals()[:RECENT_VITALS_COUNT], to_attr="recent_vitals"),
        Prefetch("complaints", list_complaints()),
        Prefetch("notes", list_notes()[:RECENT_NOTE_COUNT], to_attr="recent_notes"),
    )
    return visits
