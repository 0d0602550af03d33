from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.mixins import ListModelMixin, RetrieveModelMixin
from rest_framework.request import Request
from rest_framework.response import Response

from wardbook.billing.models import PriceItem
from wardbook.billing.serializers.price_items import (
    CreatePriceItemSerializer,
    PriceItemSerializer,
    UpdatePriceItemSerializer,
)
from wardbook.billing.services.price_items import create_price_item, update_price_item
from wardbook.core.pagination import SinglePagePagination
from wardbook.facilities.scoping import SETUP_PERMISSIONS, FacilityViewSet


class PriceItemViewSet(ListModelMixin, RetrieveModelMixin, FacilityViewSet):
    queryset = PriceItem.objects.order_by("name", "code")
    serializer_class = PriceItemSerializer
    pagination_class = SinglePagePagination
    required_permissions = SETUP_PERMISSIONS

    @extend_schema(
        request=CreatePriceItemSerializer,
        responses={200: PriceItemSerializer, 201: PriceItemSerializer},
    )
    def create(self, request: Request) -> Response:
        price_item, status_code = self.create_idempotently(
            PriceItem,
            lambda: create_price_item(self.actor, **self.parse_body(CreatePriceItemSerializer)),
        )
        return self.build_response(price_item, status_code)

    @extend_schema(request=UpdatePriceItemSerializer)
    def partial_update(self, request: Request, pk: UUID) -> Response:
        price_item = update_price_item(
            self.actor, self.get_object(), **self.parse_body(UpdatePriceItemSerializer)
        )
        return self.build_response(price_item)
