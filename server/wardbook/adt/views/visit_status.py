from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.decorators import action
from rest_framework.request import Request
from rest_framework.response import Response

from wardbook.adt.serializers.corrections import (
    CorrectDischargeTypeSerializer,
    ReopenDischargeSerializer,
)
from wardbook.adt.services import corrections
from wardbook.adt.services.discharge_advice import set_discharge_advised
from wardbook.core.serializers import ReasonSerializer
from wardbook.facilities.roles import Permission
from wardbook.facilities.scoping import FacilityViewSet
from wardbook.visits.models import Visit
from wardbook.visits.serializers import VisitSerializer


class VisitStatusViewSet(FacilityViewSet):
    queryset = Visit.objects.all()
    serializer_class = VisitSerializer
    required_permissions = {
        "advise_discharge": Permission.DISCHARGE_PATIENTS,
        "withdraw_discharge_advice": Permission.DISCHARGE_PATIENTS,
        "cancel_admission": Permission.CORRECT_VISITS,
        "reopen_discharge": Permission.CORRECT_VISITS,
        "correct_discharge_type": Permission.CORRECT_VISITS,
    }

    @extend_schema(request=None)
    @action(detail=True, methods=["post"], url_path="advise-discharge")
    def advise_discharge(self, request: Request, pk: UUID) -> Response:
        return self.build_response(set_discharge_advised(self.actor, pk, is_advised=True))

    @extend_schema(request=None)
    @action(detail=True, methods=["post"], url_path="withdraw-discharge-advice")
    def withdraw_discharge_advice(self, request: Request, pk: UUID) -> Response:
        return self.build_response(set_discharge_advised(self.actor, pk, is_advised=False))

    @extend_schema(request=ReasonSerializer)
    @action(detail=True, methods=["post"], url_path="cancel")
    def cancel_admission(self, request: Request, pk: UUID) -> Response:
        body = self.parse_body(ReasonSerializer)
        return self.build_response(corrections.cancel_admission(self.actor, pk, **body))

    @extend_schema(request=ReopenDischargeSerializer)
    @action(detail=True, methods=["post"], url_path="reopen")
    def reopen_discharge(self, request: Request, pk: UUID) -> Response:
        body = self.parse_body(ReopenDischargeSerializer)
        return self.build_response(corrections.reopen_discharge(self.actor, pk, **body))

    @extend_schema(request=CorrectDischargeTypeSerializer)
    @action(detail=True, methods=["post"], url_path="correct-discharge-type")
    def correct_discharge_type(self, request: Request, pk: UUID) -> Response:
        body = self.parse_body(CorrectDischargeTypeSerializer)
        return self.build_response(corrections.correct_discharge_type(self.actor, pk, **body))
