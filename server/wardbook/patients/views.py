from contextlib import nullcontext
from uuid import UUID

from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema
from rest_framework.decorators import action
from rest_framework.request import Request
from rest_framework.response import Response

from wardbook.adt.services.patient_edits import edit_patient
from wardbook.core.database import disable_prepared_statements
from wardbook.dashboard.selectors.patient_records import (
    PATIENT_RECORDS,
    PATIENT_VISITS,
    load_active_visits,
)
from wardbook.facilities.roles import Permission
from wardbook.facilities.scoping import FacilityViewSet
from wardbook.patients.models import Patient
from wardbook.patients.selectors import SearchMode, build_search_filter
from wardbook.patients.serializers import (
    PatientSerializer,
    PatientVisitSerializer,
    RegisterPatientSerializer,
    SearchPatientsSerializer,
    UpdatePatientSerializer,
)
from wardbook.patients.services import register_patient


class PatientViewSet(FacilityViewSet):
    queryset = PATIENT_RECORDS
    serializer_class = PatientSerializer
    required_permissions = {
        "retrieve": Permission.VIEW_FACILITY,
        "search_patients": Permission.VIEW_FACILITY,
        "list_visits": Permission.VIEW_FACILITY,
        "create": Permission.EDIT_PATIENTS,
        "partial_update": Permission.EDIT_PATIENTS,
    }

    def retrieve(self, request: Request, pk: UUID) -> Response:
        return self.build_response(self.get_record(pk))

    @extend_schema(
        request=RegisterPatientSerializer,
        responses={200: PatientSerializer, 201: PatientSerializer},
    )
    def create(self, request: Request) -> Response:
        patient, status_code = self.create_idempotently(
            Patient,
            lambda: register_patient(self.actor, **self.parse_body(RegisterPatientSerializer)),
        )
        return self.build_response(self.get_record(patient.id), status_code)

    @extend_schema(request=UpdatePatientSerializer)
    def partial_update(self, request: Request, pk: UUID) -> Response:
        edit_patient(self.actor, pk, **self.parse_body(UpdatePatientSerializer))
        return self.build_response(self.get_record(pk))

    @extend_schema(request=SearchPatientsSerializer, responses=PatientSerializer(many=True))
    @action(detail=False, methods=["post"], url_path="search")
    def search_patients(self, request: Request) -> Response:
        """List the matches, admitted patients first. POST keeps `query` out of access logs."""
        body = self.parse_body(SearchPatientsSerializer)
        matches = self.get_queryset().filter(build_search_filter(**body))
        with disable_prepared_statements() if body["mode"] == SearchMode.NAME else nullcontext():
            page = self.paginate_queryset(matches) or []
        load_active_visits(page)
        return self.build_page_response(page)

    @extend_schema(responses=PatientVisitSerializer(many=True))
    @action(detail=True, url_path="visits", serializer_class=PatientVisitSerializer)
    def list_visits(self, request: Request, pk: UUID) -> Response:
        """List the patient's visits, newest first."""
        patient = get_object_or_404(Patient, facility_id=self.actor.facility_id, id=pk)
        visits = PATIENT_VISITS.filter(patient=patient).order_by("-admitted_at", "id")
        return self.build_page_response(self.paginate_queryset(visits) or [])

    def get_record(self, patient_id: UUID) -> Patient:
        patient: Patient = get_object_or_404(self.get_queryset(), id=patient_id)
        load_active_visits([patient])
        return patient
