from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.decorators import action
from rest_framework.mixins import ListModelMixin, RetrieveModelMixin
from rest_framework.request import Request
from rest_framework.response import Response

from wardbook.adt.filters import TransferFilterSet
from wardbook.adt.models import TransferRequest
from wardbook.adt.selectors import list_transfers
from wardbook.adt.serializers.transfers import (
    AcceptTransferSerializer,
    CreateTransferSerializer,
    TransferSerializer,
)
from wardbook.adt.services import transfers
from wardbook.core.serializers import ReasonSerializer
from wardbook.facilities.roles import Permission
from wardbook.facilities.scoping import FacilityViewSet


class TransferViewSet(ListModelMixin, RetrieveModelMixin, FacilityViewSet):
    queryset = list_transfers()
    serializer_class = TransferSerializer
    filterset_class = TransferFilterSet
    required_permissions = {
        "list": Permission.VIEW_FACILITY,
        "retrieve": Permission.VIEW_FACILITY,
        "create": Permission.REQUEST_TRANSFERS,
        "approve_transfer": Permission.APPROVE_TRANSFERS,
        "accept_transfer": Permission.DECIDE_TRANSFERS,
        "reject_transfer": Permission.DECIDE_TRANSFERS,
        "cancel_transfer": Permission.REQUEST_TRANSFERS,
    }

    @extend_schema(
        request=CreateTransferSerializer,
        responses={200: TransferSerializer, 201: TransferSerializer},
    )
    def create(self, request: Request) -> Response:
        def create_transfer() -> TransferRequest:
            body = self.parse_body(CreateTransferSerializer)
            return transfers.request_transfer(self.actor, **body)

        return self.build_response(*self.create_idempotently(TransferRequest, create_transfer))

    @extend_schema(request=None)
    @action(detail=True, methods=["post"], url_path="approve")
    def approve_transfer(self, request: Request, pk: UUID) -> Response:
        return self.build_response(transfers.approve_transfer(self.actor, self.get_object()))

    @extend_schema(request=AcceptTransferSerializer)
    @action(detail=True, methods=["post"], url_path="accept")
    def accept_transfer(self, request: Request, pk: UUID) -> Response:
        transfer = self.get_object()
        body = self.parse_body(AcceptTransferSerializer)
        return self.build_response(transfers.accept_transfer(self.actor, transfer, **body))

    @extend_schema(request=ReasonSerializer)
    @action(detail=True, methods=["post"], url_path="reject")
    def reject_transfer(self, request: Request, pk: UUID) -> Response:
        transfer = self.get_object()
        body = self.parse_body(ReasonSerializer)
        return self.build_response(transfers.reject_transfer(self.actor, transfer, **body))

    @extend_schema(request=None)
    @action(detail=True, methods=["post"], url_path="cancel")
    def cancel_transfer(self, request: Request, pk: UUID) -> Response:
        return self.build_response(transfers.cancel_transfer(self.actor, self.get_object()))
