from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.decorators import action
from rest_framework.request import Request
from rest_framework.response import Response

from wardbook.audit.services import record_read_event
from wardbook.clinical.models import ClinicalNote, Complaint, Vitals
from wardbook.clinical.selectors import get_chart_visit, list_complaints, list_notes, list_vitals
from wardbook.clinical.serializers.complaints import AddComplaintSerializer, ComplaintSerializer
from wardbook.clinical.serializers.notes import (
    AddNoteSerializer,
    ClinicalNoteSerializer,
    EditNoteSerializer,
)
from wardbook.clinical.serializers.vitals import RecordVitalsSerializer, VitalsSerializer
from wardbook.clinical.services.complaints import add_complaint
from wardbook.clinical.services.notes import add_note, edit_note
from wardbook.clinical.services.vitals import mark_vitals_in_error, record_vitals
from wardbook.core.serializers import ReasonSerializer, validate_input
from wardbook.facilities.roles import Permission
from wardbook.facilities.scoping import FacilityViewSet

CHART_ENTRY_PERMISSIONS = {"list": Permission.READ_CHART, "create": Permission.WRITE_CHART}


class ChartEntryViewSet(FacilityViewSet):
    def list(self, request: Request, visit_id: UUID) -> Response:
        """List the visit's entries, newest first."""
        visit = get_chart_visit(self.actor.facility_id, visit_id)
        record_read_event(self.actor, "chart.read", visit, patient_id=visit.patient_id)
        entries = self.paginate_queryset(self.get_queryset().filter(visit=visit)) or []
        # Scoring reads the visit of each entry; sharing one instance avoids a query per row.
        for entry in entries:
            entry.visit = visit
        return self.build_page_response(entries)


class VitalsViewSet(ChartEntryViewSet):
    queryset = list_vitals()
    serializer_class = VitalsSerializer
    required_permissions = {
        **CHART_ENTRY_PERMISSIONS,
        "mark_vitals_in_error": Permission.WRITE_CHART,
    }

    @extend_schema(
        request=RecordVitalsSerializer, responses={200: VitalsSerializer, 201: VitalsSerializer}
    )
    def create(self, request: Request, visit_id: UUID) -> Response:
        entry, status_code = self.create_idempotently(
            Vitals,
            lambda: record_vitals(self.actor, visit_id, **self.parse_body(RecordVitalsSerializer)),
        )
        return self.build_response(entry, status_code)

    @extend_schema(request=ReasonSerializer)
    @action(detail=True, methods=["post"], url_path="mark-in-error")
    def mark_vitals_in_error(self, request: Request, visit_id: UUID, pk: UUID) -> Response:
        entry = mark_vitals_in_error(self.actor, visit_id, pk, **self.parse_body(ReasonSerializer))
        return self.build_response(entry)


class ComplaintViewSet(ChartEntryViewSet):
    queryset = list_complaints()
    serializer_class = ComplaintSerializer
    required_permissions = CHART_ENTRY_PERMISSIONS

    @extend_schema(
        request=AddComplaintSerializer,
        responses={200: ComplaintSerializer, 201: ComplaintSerializer},
    )
    def create(self, request: Request, visit_id: UUID) -> Response:
        complaint, status_code = self.create_idempotently(
            Complaint,
            lambda: add_complaint(self.actor, visit_id, **self.parse_body(AddComplaintSerializer)),
        )
        return self.build_response(complaint, status_code)


class ClinicalNoteViewSet(ChartEntryViewSet):
    queryset = list_notes()
    serializer_class = ClinicalNoteSerializer
    required_permissions = {**CHART_ENTRY_PERMISSIONS, "partial_update": Permission.WRITE_CHART}

    @extend_schema(
        request=AddNoteSerializer,
        responses={200: ClinicalNoteSerializer, 201: ClinicalNoteSerializer},
    )
    def create(self, request: Request, visit_id: UUID) -> Response:
        note, status_code = self.create_idempotently(
            ClinicalNote,
            lambda: add_note(self.actor, visit_id, **self.parse_body(AddNoteSerializer)),
        )
        return self.build_response(note, status_code)

    @extend_schema(request=EditNoteSerializer)
    def partial_update(self, request: Request, visit_id: UUID, pk: UUID) -> Response:
        # `parse_body` would make `text` optional in a PATCH.
        values = validate_input(EditNoteSerializer, request.data)
        return self.build_response(edit_note(self.actor, visit_id, pk, **values))
