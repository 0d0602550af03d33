from collections.abc import Sequence
from typing import Any
from uuid import UUID

from django.http import Http404
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.mixins import ListModelMixin
from rest_framework.permissions import IsAuthenticated
from rest_framework.request import Request
from rest_framework.response import Response

from wardbook.accounts.authentication import get_session
from wardbook.core.pagination import SinglePagePagination
from wardbook.facilities.models import Facility, StaffProfile
from wardbook.facilities.roles import Permission
from wardbook.facilities.scoping import FacilityViewSet
from wardbook.facilities.selectors import list_active_profiles
from wardbook.facilities.serializers import (
    CreateFacilitySerializer,
    FacilitySerializer,
    InviteStaffSerializer,
    StaffSerializer,
)
from wardbook.facilities.services import create_facility, invite_staff


class UserFacilityViewSet(FacilityViewSet):
    queryset = Facility.objects.none()
    serializer_class = FacilitySerializer
    pagination_class = SinglePagePagination
    required_permissions = {"retrieve": Permission.VIEW_FACILITY}

    def get_permissions(self) -> Sequence[Any]:
        # A user lists and creates facilities before choosing one.
        if self.action in ("list", "create"):
            return [IsAuthenticated()]
        return super().get_permissions()

    def list(self, request: Request) -> Response:
        profiles = list_active_profiles(get_session(request).user).order_by("facility__name")
        return self.get_paginated_response(self.get_serializer(profiles, many=True).data)

    @extend_schema(request=CreateFacilitySerializer)
    def create(self, request: Request) -> Response:
        user = get_session(request).user
        admin = create_facility(user, **self.parse_body(CreateFacilitySerializer))
        return self.build_response(admin, status.HTTP_201_CREATED)

    def retrieve(self, request: Request, pk: UUID) -> Response:
        if pk != self.actor.facility_id:
            raise Http404
        return self.build_response(self.actor)


class StaffViewSet(ListModelMixin, FacilityViewSet):
    queryset = StaffProfile.objects.select_related("user").order_by("name")
    serializer_class = StaffSerializer
    pagination_class = SinglePagePagination
    required_permissions = {"list": Permission.VIEW_FACILITY, "create": Permission.MANAGE_STAFF}

    @extend_schema(request=InviteStaffSerializer)
    def create(self, request: Request) -> Response:
        staff = invite_staff(self.actor, **self.parse_body(InviteStaffSerializer))
        return self.build_response(staff, status.HTTP_201_CREATED)
