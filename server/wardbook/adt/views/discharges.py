from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.decorators import action
from rest_framework.request import Request
from rest_framework.response import Response

from wardbook.adt.serializers.discharges import DischargePatientSerializer, DischargeTimeSerializer
from wardbook.adt.services.discharges import discharge_patient, preview_discharge_charges
from wardbook.billing.selectors import calculate_total_amount
from wardbook.billing.serializers.charges import VisitChargesSerializer
from wardbook.facilities.roles import Permission
from wardbook.facilities.scoping import FacilityViewSet
from wardbook.visits.models import Visit
from wardbook.visits.serializers import VisitSerializer


class DischargeViewSet(FacilityViewSet):
    queryset = Visit.objects.all()
    serializer_class = VisitSerializer
    required_permissions = {
        "discharge_patient": Permission.DISCHARGE_PATIENTS,
        "preview_discharge": Permission.DISCHARGE_PATIENTS,
    }

    @extend_schema(request=DischargePatientSerializer)
    @action(detail=True, methods=["post"], url_path="discharge")
    def discharge_patient(self, request: Request, pk: UUID) -> Response:
        visit = discharge_patient(self.actor, pk, **self.parse_body(DischargePatientSerializer))
        return self.build_response(visit)

    @extend_schema(parameters=[DischargeTimeSerializer], responses=VisitChargesSerializer)
    @action(detail=True, url_path="discharge-preview")
    def preview_discharge(self, request: Request, pk: UUID) -> Response:
        """The final charges for a discharge at `discharged_at`, which defaults to now."""
        query = self.parse_query(DischargeTimeSerializer)
        lines = preview_discharge_charges(self.actor.facility_id, pk, **query)
        charges = {"results": lines, "next": None, "total_amount": calculate_total_amount(lines)}
        return Response(VisitChargesSerializer(charges).data)
