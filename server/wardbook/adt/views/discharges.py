from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.decorators import action
from rest_framework.request import Request
from rest_framework.response import Response

from wardbook.adt.serializers.discharges import DischargePatientSerializer
from wardbook.adt.services.discharges import discharge_patient
from wardbook.facilities.roles import Permission
from wardbook.facilities.scoping import FacilityViewSet
from wardbook.visits.models import Visit
from wardbook.visits.serializers import VisitSerializer


class DischargeViewSet(FacilityViewSet):
    queryset = Visit.objects.all()
    serializer_class = VisitSerializer
    required_permissions = {"discharge_patient": Permission.DISCHARGE_PATIENTS}

    @extend_schema(request=DischargePatientSerializer)
    @action(detail=True, methods=["post"], url_path="discharge")
    def discharge_patient(self, request: Request, pk: UUID) -> Response:
        visit = discharge_patient(self.actor, pk, **self.parse_body(DischargePatientSerializer))
        return self.build_response(visit)
