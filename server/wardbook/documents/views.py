from uuid import UUID

from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema
from rest_framework.decorators import action
from rest_framework.request import Request
from rest_framework.response import Response

from wardbook.documents.parsers import LogoParser
from wardbook.documents.serializers import DocumentSerializer, LogoSerializer
from wardbook.documents.services.logo import read_logo_data_uri, remove_logo, set_logo
from wardbook.documents.services.rendering import (
    render_discharge_summary,
    render_statement,
    render_wristband,
)
from wardbook.facilities.models import Facility
from wardbook.facilities.roles import Permission
from wardbook.facilities.scoping import FacilityViewSet
from wardbook.visits.models import Visit


class DocumentViewSet(FacilityViewSet):
    queryset = Visit.objects.select_related("facility", "patient", "bed", "ward", "primary_doctor")
    serializer_class = DocumentSerializer
    required_permissions = {
        "get_discharge_summary": Permission.READ_CHART,
        "get_statement": Permission.VIEW_FACILITY,
        "get_wristband": Permission.VIEW_FACILITY,
    }

    @action(detail=True, url_path="documents/discharge-summary")
    def get_discharge_summary(self, request: Request, pk: UUID) -> Response:
        return self.build_response(render_discharge_summary(self.actor, self.get_object()))

    @action(detail=True, url_path="documents/statement")
    def get_statement(self, request: Request, pk: UUID) -> Response:
        return self.build_response(render_statement(self.actor, self.get_object()))

    @action(detail=True, url_path="documents/wristband")
    def get_wristband(self, request: Request, pk: UUID) -> Response:
        return self.build_response(render_wristband(self.actor, self.get_object()))


class LogoViewSet(FacilityViewSet):
    queryset = Facility.objects.none()
    serializer_class = LogoSerializer
    parser_classes = (LogoParser,)
    required_permissions = {
        "retrieve": Permission.VIEW_FACILITY,
        "update": Permission.MANAGE_SETUP,
        "destroy": Permission.MANAGE_SETUP,
    }

    def retrieve(self, request: Request) -> Response:
        return self.build_logo_response(self.actor.facility)

    @extend_schema(request={"application/octet-stream": OpenApiTypes.BINARY})
    def update(self, request: Request) -> Response:
        # DRF runs no parser on an empty body.
        content = request.data if isinstance(request.data, bytes) else b""
        return self.build_logo_response(set_logo(self.actor, content))

    @extend_schema(responses={200: LogoSerializer})
    def destroy(self, request: Request) -> Response:
        return self.build_logo_response(remove_logo(self.actor))

    def build_logo_response(self, facility: Facility) -> Response:
        return self.build_response({"data_uri": read_logo_data_uri(facility)})
