from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from wardbook.adt.serializers.admissions import AdmitPatientSerializer
from wardbook.adt.services.admissions import admit_patient
from wardbook.audit.services import record_read_event
from wardbook.clinical.services.clinical_details import update_clinical_details
from wardbook.dashboard.selectors.chart_headers import get_chart_header
from wardbook.dashboard.views.ward_list import WardListMixin
from wardbook.facilities.roles import Permission
from wardbook.facilities.scoping import FacilityViewSet
from wardbook.visits.models import Visit
from wardbook.visits.serializers import UpdateClinicalDetailsSerializer, VisitSerializer


class VisitViewSet(WardListMixin, FacilityViewSet):
    queryset = Visit.objects.all()
    serializer_class = VisitSerializer
    required_permissions = {
        "list": Permission.VIEW_FACILITY,
        "retrieve": Permission.VIEW_FACILITY,
        "create": Permission.ADMIT_PATIENTS,
        "partial_update": Permission.SET_DIAGNOSIS,
    }

    def retrieve(self, request: Request, pk: UUID) -> Response:
        visit = get_chart_header(self.actor.facility, pk)
        record_read_event(self.actor, "chart.read", visit, patient_id=visit.patient_id)
        return self.build_response(visit)

    @extend_schema(
        request=AdmitPatientSerializer, responses={200: VisitSerializer, 201: VisitSerializer}
    )
    def create(self, request: Request) -> Response:
        visit, status_code = self.create_idempotently(
            Visit, lambda: admit_patient(self.actor, **self.parse_body(AdmitPatientSerializer))
        )
        return self.build_response(visit, status_code)

    @extend_schema(request=UpdateClinicalDetailsSerializer)
    def partial_update(self, request: Request, pk: UUID) -> Response:
        update_clinical_details(self.actor, pk, **self.parse_body(UpdateClinicalDetailsSerializer))
        return self.build_response(get_chart_header(self.actor.facility, pk))
