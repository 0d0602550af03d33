from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.decorators import action
from rest_framework.request import Request
from rest_framework.response import Response

from wardbook.audit.services import record_read_event
from wardbook.dashboard.selectors.timeline import list_timeline_events
from wardbook.dashboard.serializers.timeline import TimelineEventSerializer, TimelineQuerySerializer
from wardbook.facilities.roles import Permission, has_permission
from wardbook.facilities.scoping import FacilityViewSet
from wardbook.visits.models import Visit


class TimelineViewSet(FacilityViewSet):
    queryset = Visit.objects.select_related("patient", "author", "discharged_by")
    serializer_class = TimelineEventSerializer
    required_permissions = {"list_events": Permission.VIEW_FACILITY}

    @extend_schema(
        parameters=[TimelineQuerySerializer], responses=TimelineEventSerializer(many=True)
    )
    @action(detail=True, url_path="timeline")
    def list_events(self, request: Request, pk: UUID) -> Response:
        can_read_chart = has_permission(self.actor, Permission.READ_CHART)
        include_vitals = self.parse_query(TimelineQuerySerializer)["include_vitals"]
        visit = self.get_object()
        record_read_event(self.actor, "chart.read", visit, patient_id=visit.patient_id)
        events = list_timeline_events(
            visit,
            with_notes=can_read_chart,
            with_vitals=can_read_chart and include_vitals,
        )
        page = self.paginate_queryset(events)
        return self.build_page_response(page or [])
