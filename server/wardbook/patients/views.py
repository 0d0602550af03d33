from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from wardbook.facilities.roles import Permission
from wardbook.facilities.scoping import FacilityViewSet
from wardbook.patients.models import Patient
from wardbook.patients.serializers import PatientSummarySerializer, RegisterPatientSerializer
from wardbook.patients.services import register_patient


class PatientViewSet(FacilityViewSet):
    queryset = Patient.objects.all()
    serializer_class = PatientSummarySerializer
    required_permissions = {"create": Permission.EDIT_PATIENTS}

    @extend_schema(request=RegisterPatientSerializer)
    def create(self, request: Request) -> Response:
        patient, status_code = self.create_idempotently(
            Patient,
            lambda: register_patient(self.actor, **self.parse_body(RegisterPatientSerializer)),
        )
        return self.build_response(patient, status_code)
