from uuid import UUID

from django.utils.decorators import method_decorator
from django.views.decorators.gzip import gzip_page
from rest_framework.decorators import action
from rest_framework.request import Request
from rest_framework.response import Response

from wardbook.audit.services import record_read_event
from wardbook.dashboard.selectors.ward_charts import list_ward_charts
from wardbook.dashboard.serializers.ward_charts import WardChartsSerializer
from wardbook.facilities.roles import Permission
from wardbook.facilities.scoping import FacilityViewSet
from wardbook.wards.models import Ward


# A full ward is about 300 KB of JSON, and phones fetch it over weak Wi-Fi.
@method_decorator(gzip_page, name="dispatch")
class WardChartsViewSet(FacilityViewSet):
    queryset = Ward.objects.all()
    serializer_class = WardChartsSerializer
    required_permissions = {"list_charts": Permission.READ_CHART}

    @action(detail=True, url_path="charts")
    def list_charts(self, request: Request, pk: UUID) -> Response:
        ward = self.get_object()
        record_read_event(self.actor, "ward_charts.read", ward, ward_name=ward.name)
        return self.build_response(
            {"ward": ward, "results": list_ward_charts(self.actor.facility, ward)}
        )
