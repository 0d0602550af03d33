from uuid import UUID

from django.db.models import Count, Q
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.decorators import action
from rest_framework.mixins import ListModelMixin, RetrieveModelMixin
from rest_framework.request import Request
from rest_framework.response import Response

from wardbook.core.pagination import SinglePagePagination
from wardbook.core.serializers import ReasonSerializer
from wardbook.dashboard.selectors.bed_grid import list_bed_rows
from wardbook.facilities.roles import Permission
from wardbook.facilities.scoping import SETUP_PERMISSIONS, FacilityViewSet
from wardbook.wards.filters import BedFilterSet
from wardbook.wards.models import Bed, Ward, WardType
from wardbook.wards.serializers import (
    BedSerializer,
    CreateBedRangeSerializer,
    CreateBedSerializer,
    CreateWardSerializer,
    CreateWardTypeSerializer,
    SaveWardTypeSerializer,
    UpdateBedSerializer,
    UpdateWardSerializer,
    WardSerializer,
    WardTypeDetailSerializer,
    WardTypeSerializer,
)
from wardbook.wards.services.bed_status import block_bed, mark_bed_free, unblock_bed
from wardbook.wards.services.setup import (
    MAX_BEDS_PER_RANGE,
    create_bed_range,
    create_beds,
    create_ward,
    create_ward_type,
    derive_bed_ids,
    update_bed,
    update_ward,
    update_ward_type,
)


class WardTypeViewSet(ListModelMixin, FacilityViewSet):
    queryset = WardType.objects.order_by("name")
    serializer_class = WardTypeSerializer
    pagination_class = SinglePagePagination
    required_permissions = SETUP_PERMISSIONS

    @extend_schema(
        request=CreateWardTypeSerializer,
        responses={200: WardTypeSerializer, 201: WardTypeSerializer},
    )
    def create(self, request: Request) -> Response:
        ward_type, status_code = self.create_idempotently(
            WardType,
            lambda: create_ward_type(self.actor, **self.parse_body(CreateWardTypeSerializer)),
        )
        return self.build_response(ward_type, status_code)

    @extend_schema(responses=WardTypeDetailSerializer)
    def retrieve(self, request: Request, pk: UUID) -> Response:
        return Response(WardTypeDetailSerializer(self.get_object()).data)

    @extend_schema(request=SaveWardTypeSerializer)
    def partial_update(self, request: Request, pk: UUID) -> Response:
        ward_type = update_ward_type(
            self.actor, self.get_object(), **self.parse_body(SaveWardTypeSerializer)
        )
        return self.build_response(ward_type)


class WardViewSet(ListModelMixin, RetrieveModelMixin, FacilityViewSet):
    queryset = (
        Ward.objects.select_related("ward_type")
        .annotate(bed_count=Count("beds", filter=Q(beds__active=True)))
        .order_by("ward_type__kind", "name")
    )
    serializer_class = WardSerializer
    pagination_class = SinglePagePagination
    required_permissions = SETUP_PERMISSIONS

    @extend_schema(
        request=CreateWardSerializer, responses={200: WardSerializer, 201: WardSerializer}
    )
    def create(self, request: Request) -> Response:
        ward, status_code = self.create_idempotently(
            Ward, lambda: create_ward(self.actor, **self.parse_body(CreateWardSerializer))
        )
        return self.build_response(self.get_queryset().get(id=ward.id), status_code)

    @extend_schema(request=UpdateWardSerializer)
    def partial_update(self, request: Request, pk: UUID) -> Response:
        update_ward(self.actor, self.get_object(), **self.parse_body(UpdateWardSerializer))
        return self.build_response(self.get_object())


class BedViewSet(FacilityViewSet):
    queryset = Bed.objects.order_by("ward__name", "label")
    serializer_class = BedSerializer
    pagination_class = SinglePagePagination
    filterset_class = BedFilterSet
    required_permissions = {
        **SETUP_PERMISSIONS,
        "create_bed_range": Permission.MANAGE_SETUP,
        "mark_bed_free": Permission.CHANGE_BED_STATUS,
        "block_bed": Permission.CHANGE_BED_STATUS,
        "unblock_bed": Permission.CHANGE_BED_STATUS,
    }

    def list(self, request: Request) -> Response:
        beds = self.filter_queryset(self.get_queryset())
        return self.get_paginated_response(list_bed_rows(self.actor, beds))

    def retrieve(self, request: Request, pk: UUID) -> Response:
        return self.build_bed_response(self.get_object())

    @extend_schema(request=CreateBedSerializer, responses={200: BedSerializer, 201: BedSerializer})
    def create(self, request: Request) -> Response:
        def create_bed() -> Bed:
            body = self.parse_body(CreateBedSerializer)
            [bed] = create_beds(self.actor, labels=[body.pop("label")], **body)
            return bed

        return self.build_bed_response(*self.create_idempotently(Bed, create_bed))

    @extend_schema(
        request=CreateBedRangeSerializer,
        responses={200: BedSerializer(many=True), 201: BedSerializer(many=True)},
        filters=False,
    )
    @action(detail=False, methods=["post"], url_path="range")
    def create_bed_range(self, request: Request) -> Response:
        first_bed, status_code = self.create_idempotently(
            Bed,
            lambda: create_bed_range(self.actor, **self.parse_body(CreateBedRangeSerializer))[0],
        )
        beds = self.get_queryset().filter(id__in=derive_bed_ids(first_bed.id, MAX_BEDS_PER_RANGE))
        response = self.get_paginated_response(list_bed_rows(self.actor, beds))
        response.status_code = status_code
        return response

    @extend_schema(request=UpdateBedSerializer)
    def partial_update(self, request: Request, pk: UUID) -> Response:
        bed = update_bed(self.actor, self.get_object(), **self.parse_body(UpdateBedSerializer))
        return self.build_bed_response(bed)

    @extend_schema(request=None)
    @action(detail=True, methods=["post"], url_path="mark-free")
    def mark_bed_free(self, request: Request, pk: UUID) -> Response:
        return self.build_bed_response(mark_bed_free(self.actor, self.get_object()))

    @extend_schema(request=ReasonSerializer)
    @action(detail=True, methods=["post"], url_path="block")
    def block_bed(self, request: Request, pk: UUID) -> Response:
        bed = block_bed(self.actor, self.get_object(), **self.parse_body(ReasonSerializer))
        return self.build_bed_response(bed)

    @extend_schema(request=None)
    @action(detail=True, methods=["post"], url_path="unblock")
    def unblock_bed(self, request: Request, pk: UUID) -> Response:
        return self.build_bed_response(unblock_bed(self.actor, self.get_object()))

    def build_bed_response(self, bed: Bed, status_code: int = status.HTTP_200_OK) -> Response:
        [row] = list_bed_rows(self.actor, self.get_queryset().filter(id=bed.id))
        return Response(row, status=status_code)
