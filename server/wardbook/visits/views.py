from drf_spectacular.utils import extend_schema
from rest_framework.mixins import RetrieveModelMixin
from rest_framework.request import Request
from rest_framework.response import Response

from wardbook.adt.serializers.admissions import AdmitPatientSerializer
from wardbook.adt.services.admissions import admit_patient
from wardbook.facilities.roles import Permission
from wardbook.facilities.scoping import FacilityViewSet
from wardbook.visits.models import Visit
from wardbook.visits.serializers import VisitSerializer


class VisitViewSet(RetrieveModelMixin, FacilityViewSet):
    queryset = Visit.objects.select_related("patient", "bed", "ward", "primary_doctor__user")
    serializer_class = VisitSerializer
    required_permissions = {
        "retrieve": Permission.VIEW_FACILITY,
        "create": Permission.ADMIT_PATIENTS,
    }

    @extend_schema(
        request=AdmitPatientSerializer, responses={200: VisitSerializer, 201: VisitSerializer}
    )
    def create(self, request: Request) -> Response:
        visit, status_code = self.create_idempotently(
            Visit, lambda: admit_patient(self.actor, **self.parse_body(AdmitPatientSerializer))
        )
        return self.build_response(visit, status_code)
