from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.mixins import ListModelMixin
from rest_framework.request import Request
from rest_framework.response import Response

from wardbook.core.pagination import SinglePagePagination
from wardbook.facilities.roles import Permission
from wardbook.facilities.scoping import FacilityViewSet
from wardbook.wards.models import Bed, Ward, WardType
from wardbook.wards.serializers import (
    BedSerializer,
    CreateBedSerializer,
    CreateWardSerializer,
    SaveWardTypeSerializer,
    WardSerializer,
    WardTypeSerializer,
)
from wardbook.wards.services.setup import create_beds, create_ward, create_ward_type

SETUP_PERMISSIONS = {"list": Permission.VIEW_FACILITY, "create": Permission.MANAGE_SETUP}


class WardTypeViewSet(ListModelMixin, FacilityViewSet):
    queryset = WardType.objects.order_by("name")
    serializer_class = WardTypeSerializer
    pagination_class = SinglePagePagination
    required_permissions = SETUP_PERMISSIONS

    @extend_schema(request=SaveWardTypeSerializer)
    def create(self, request: Request) -> Response:
        ward_type = create_ward_type(self.actor, **self.parse_body(SaveWardTypeSerializer))
        return self.build_response(ward_type, status.HTTP_201_CREATED)


class WardViewSet(ListModelMixin, FacilityViewSet):
    queryset = Ward.objects.select_related("ward_type").order_by("ward_type__kind", "name")
    serializer_class = WardSerializer
    pagination_class = SinglePagePagination
    required_permissions = SETUP_PERMISSIONS

    @extend_schema(request=CreateWardSerializer)
    def create(self, request: Request) -> Response:
        ward = create_ward(self.actor, **self.parse_body(CreateWardSerializer))
        return self.build_response(ward, status.HTTP_201_CREATED)


class BedViewSet(ListModelMixin, FacilityViewSet):
    queryset = Bed.objects.order_by("ward__name", "label")
    serializer_class = BedSerializer
    pagination_class = SinglePagePagination
    filterset_fields = ("status", "active")
    required_permissions = SETUP_PERMISSIONS

    @extend_schema(request=CreateBedSerializer)
    def create(self, request: Request) -> Response:
        body = self.parse_body(CreateBedSerializer)
        [bed] = create_beds(self.actor, ward=body["ward"], labels=[body["label"]])
        return self.build_response(bed, status.HTTP_201_CREATED)
