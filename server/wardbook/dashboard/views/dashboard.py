from uuid import UUID

from rest_framework.decorators import action
from rest_framework.request import Request
from rest_framework.response import Response

from wardbook.dashboard.selectors.dashboard import get_dashboard
from wardbook.dashboard.serializers.dashboard import DashboardSerializer
from wardbook.facilities.models import Facility
from wardbook.facilities.roles import Permission
from wardbook.facilities.scoping import FacilityViewSet


class DashboardViewSet(FacilityViewSet):
    queryset = Facility.objects.none()
    serializer_class = DashboardSerializer
    required_permissions = {"retrieve_dashboard": Permission.VIEW_FACILITY}

    @action(detail=True, url_path="dashboard")
    def retrieve_dashboard(self, request: Request, pk: UUID) -> Response:
        self.require_actor_facility(pk)
        return self.build_response(get_dashboard(self.actor))
