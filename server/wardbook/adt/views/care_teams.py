from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.decorators import action
from rest_framework.request import Request
from rest_framework.response import Response

from wardbook.adt.serializers.care_teams import CareTeamSerializer
from wardbook.adt.services.care_teams import change_care_team
from wardbook.facilities.roles import Permission
from wardbook.facilities.scoping import FacilityViewSet
from wardbook.visits.models import Visit
from wardbook.visits.serializers import VisitSerializer


class CareTeamViewSet(FacilityViewSet):
    queryset = Visit.objects.all()
    serializer_class = VisitSerializer
    required_permissions = {"change_care_team": Permission.EDIT_CARE_TEAM}

    @extend_schema(request=CareTeamSerializer)
    @action(detail=True, methods=["post"], url_path="care-team")
    def change_care_team(self, request: Request, pk: UUID) -> Response:
        visit = change_care_team(self.actor, pk, **self.parse_body(CareTeamSerializer))
        return self.build_response(visit)
