from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.decorators import action
from rest_framework.request import Request
from rest_framework.response import Response

from wardbook.billing.models import ChargeLine
from wardbook.billing.selectors import calculate_total_amount, list_charge_lines
from wardbook.billing.serializers.charges import (
    AddChargeSerializer,
    AddDiscountSerializer,
    ChargeLineSerializer,
    VisitChargesSerializer,
)
from wardbook.billing.services.bed_days import post_due_bed_day_charges
from wardbook.billing.services.manual_charges import add_charge, add_discount, void_charge
from wardbook.core.serializers import ReasonSerializer
from wardbook.facilities.roles import Permission
from wardbook.facilities.scoping import FacilityViewSet
from wardbook.visits.models import Visit

CREATED_LINE_RESPONSES = {200: ChargeLineSerializer, 201: ChargeLineSerializer}


class VisitChargeViewSet(FacilityViewSet):
    queryset = Visit.objects.all()
    serializer_class = ChargeLineSerializer
    required_permissions = {
        "list_charges": Permission.VIEW_FACILITY,
        "add_charge": Permission.ADD_CHARGES,
        "add_discount": Permission.OVERRIDE_CHARGES,
    }

    @extend_schema(responses=VisitChargesSerializer)
    @action(detail=True, url_path="charges")
    def list_charges(self, request: Request, pk: UUID) -> Response:
        post_due_bed_day_charges(self.get_queryset().filter(id=pk))
        lines = list_charge_lines(self.get_object())
        charges = {"results": lines, "next": None, "total_amount": calculate_total_amount(lines)}
        return Response(VisitChargesSerializer(charges).data)

    @extend_schema(request=AddChargeSerializer, responses=CREATED_LINE_RESPONSES)
    @list_charges.mapping.post
    def add_charge(self, request: Request, pk: UUID) -> Response:
        line, status_code = self.create_idempotently(
            ChargeLine, lambda: add_charge(self.actor, pk, **self.parse_body(AddChargeSerializer))
        )
        return self.build_response(line, status_code)

    @extend_schema(request=AddDiscountSerializer, responses=CREATED_LINE_RESPONSES)
    @action(detail=True, methods=["post"], url_path="discounts")
    def add_discount(self, request: Request, pk: UUID) -> Response:
        line, status_code = self.create_idempotently(
            ChargeLine,
            lambda: add_discount(self.actor, pk, **self.parse_body(AddDiscountSerializer)),
        )
        return self.build_response(line, status_code)


class ChargeLineViewSet(FacilityViewSet):
    queryset = ChargeLine.objects.all()
    serializer_class = ChargeLineSerializer
    required_permissions = {"void_charge": Permission.OVERRIDE_CHARGES}

    @extend_schema(request=ReasonSerializer)
    @action(detail=True, methods=["post"], url_path="void")
    def void_charge(self, request: Request, pk: UUID) -> Response:
        line = void_charge(self.actor, self.get_object(), **self.parse_body(ReasonSerializer))
        return self.build_response(line)
