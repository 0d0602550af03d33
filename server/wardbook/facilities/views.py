from collections.abc import Sequence
from typing import Any
from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.decorators import action
from rest_framework.mixins import ListModelMixin, RetrieveModelMixin
from rest_framework.request import Request
from rest_framework.response import Response

from wardbook.accounts.authentication import get_session
from wardbook.core.errors import ConflictError
from wardbook.core.pagination import SinglePagePagination
from wardbook.dashboard.selectors.setup_summary import count_setup_rows
from wardbook.facilities.models import Facility, StaffProfile
from wardbook.facilities.permissions import HasAccountAccess
from wardbook.facilities.roles import Permission
from wardbook.facilities.scoping import FacilityViewSet
from wardbook.facilities.selectors import list_active_profiles
from wardbook.facilities.serializers import (
    CreateFacilitySerializer,
    FacilitySerializer,
    InviteStaffSerializer,
    SetupSummarySerializer,
    StaffSerializer,
    UpdateFacilitySerializer,
    UpdateStaffSerializer,
)
from wardbook.facilities.services import (
    create_facility,
    invite_staff,
    mark_staff_joined,
    update_facility,
    update_staff,
)


class UserFacilityViewSet(FacilityViewSet):
    queryset = Facility.objects.none()
    serializer_class = FacilitySerializer
    pagination_class = SinglePagePagination
    required_permissions = {
        "retrieve": Permission.VIEW_FACILITY,
        "partial_update": Permission.MANAGE_SETUP,
        "get_setup_summary": Permission.MANAGE_SETUP,
    }

    def get_permissions(self) -> Sequence[Any]:
        # A user lists and creates facilities before choosing one.
        if self.action in ("list", "create"):
            return [HasAccountAccess()]
        return super().get_permissions()

    def list(self, request: Request) -> Response:
        profiles = list_active_profiles(get_session(request).user).order_by(
            "facility__name", "created_at"
        )
        return self.get_paginated_response(self.get_serializer(profiles, many=True).data)

    @extend_schema(
        request=CreateFacilitySerializer,
        responses={200: FacilitySerializer, 201: FacilitySerializer},
    )
    def create(self, request: Request) -> Response:
        user = get_session(request).user
        body = self.parse_body(CreateFacilitySerializer)
        try:
            return self.build_response(create_facility(user, **body), status.HTTP_201_CREATED)
        except ConflictError:
            creator_profiles = list_active_profiles(user).filter(facility__created_by=user)
            if stored_profile := creator_profiles.filter(facility_id=body["id"]).first():
                return self.build_response(stored_profile)
            raise

    def retrieve(self, request: Request, pk: UUID) -> Response:
        self.require_actor_facility(pk)
        mark_staff_joined(self.actor)
        return self.build_response(self.actor)

    @extend_schema(request=UpdateFacilitySerializer)
    def partial_update(self, request: Request, pk: UUID) -> Response:
        self.require_actor_facility(pk)
        values = self.parse_body(UpdateFacilitySerializer)
        self.actor.facility = update_facility(self.actor, **values)
        return self.build_response(self.actor)

    @extend_schema(responses=SetupSummarySerializer)
    @action(detail=True, url_path="setup-summary")
    def get_setup_summary(self, request: Request, pk: UUID) -> Response:
        self.require_actor_facility(pk)
        return Response(SetupSummarySerializer(count_setup_rows(pk)).data)


class StaffViewSet(ListModelMixin, RetrieveModelMixin, FacilityViewSet):
    queryset = StaffProfile.objects.select_related("user").order_by("name", "created_at")
    serializer_class = StaffSerializer
    pagination_class = SinglePagePagination
    required_permissions = {
        "list": Permission.VIEW_FACILITY,
        "retrieve": Permission.VIEW_FACILITY,
        "create": Permission.MANAGE_STAFF,
        "partial_update": Permission.MANAGE_STAFF,
    }

    @extend_schema(
        request=InviteStaffSerializer, responses={200: StaffSerializer, 201: StaffSerializer}
    )
    def create(self, request: Request) -> Response:
        staff, status_code = self.create_idempotently(
            StaffProfile, lambda: invite_staff(self.actor, **self.parse_body(InviteStaffSerializer))
        )
        return self.build_response(staff, status_code)

    @extend_schema(request=UpdateStaffSerializer)
    def partial_update(self, request: Request, pk: UUID) -> Response:
        staff = update_staff(
            self.actor, self.get_object(), **self.parse_body(UpdateStaffSerializer)
        )
        return self.build_response(staff)
