from uuid import UUID

from django.db.models import Prefetch
from drf_spectacular.utils import extend_schema
from rest_framework.decorators import action
from rest_framework.mixins import ListModelMixin, RetrieveModelMixin
from rest_framework.request import Request
from rest_framework.response import Response

from wardbook.billing.models import ChargeLine
from wardbook.core.pagination import SinglePagePagination
from wardbook.core.serializers import ReasonSerializer
from wardbook.facilities.roles import Permission
from wardbook.facilities.scoping import SETUP_PERMISSIONS, FacilityViewSet
from wardbook.ot_cases.models import OtCase, OtRoom
from wardbook.ot_cases.selectors import filter_ot_cases
from wardbook.ot_cases.serializers import (
    BookOtCaseSerializer,
    CompleteOtCaseSerializer,
    CreateOtRoomSerializer,
    OtCaseFilterSerializer,
    OtCaseSerializer,
    OtCaseTimesSerializer,
    OtRoomChargeSerializer,
    OtRoomSerializer,
    ScheduleOtCaseSerializer,
    UpdateOtCaseSerializer,
    UpdateOtRoomSerializer,
)
from wardbook.ot_cases.services.booking import book_ot_case, schedule_ot_case, update_ot_case
from wardbook.ot_cases.services.lifecycle import cancel_ot_case, complete_ot_case, start_ot_case
from wardbook.ot_cases.services.room_charge import calculate_room_charge
from wardbook.ot_cases.services.rooms import (
    block_ot_room,
    create_ot_room,
    unblock_ot_room,
    update_ot_room,
)

CHARGE_LINES = ChargeLine.objects.select_related("author", "voided_by").order_by("created_at")


class OtRoomViewSet(ListModelMixin, RetrieveModelMixin, FacilityViewSet):
    queryset = OtRoom.objects.order_by("-active", "name")
    serializer_class = OtRoomSerializer
    pagination_class = SinglePagePagination
    required_permissions = {
        **SETUP_PERMISSIONS,
        "block_room": Permission.CHANGE_BED_STATUS,
        "unblock_room": Permission.CHANGE_BED_STATUS,
    }

    @extend_schema(
        request=CreateOtRoomSerializer, responses={200: OtRoomSerializer, 201: OtRoomSerializer}
    )
    def create(self, request: Request) -> Response:
        ot_room, status_code = self.create_idempotently(
            OtRoom, lambda: create_ot_room(self.actor, **self.parse_body(CreateOtRoomSerializer))
        )
        return self.build_response(ot_room, status_code)

    @extend_schema(request=UpdateOtRoomSerializer)
    def partial_update(self, request: Request, pk: UUID) -> Response:
        changes = self.parse_body(UpdateOtRoomSerializer)
        return self.build_response(update_ot_room(self.actor, self.get_object(), **changes))

    @extend_schema(request=ReasonSerializer)
    @action(detail=True, methods=["post"], url_path="block")
    def block_room(self, request: Request, pk: UUID) -> Response:
        body = self.parse_body(ReasonSerializer)
        return self.build_response(block_ot_room(self.actor, self.get_object(), **body))

    @extend_schema(request=None)
    @action(detail=True, methods=["post"], url_path="unblock")
    def unblock_room(self, request: Request, pk: UUID) -> Response:
        return self.build_response(unblock_ot_room(self.actor, self.get_object()))


class OtCaseViewSet(RetrieveModelMixin, FacilityViewSet):
    queryset = (
        OtCase.objects.select_related(
            "surgeon",
            "ot_room",
            "visit__patient",
            "visit__bed",
            "visit__ward",
            "visit__primary_doctor",
        )
        .prefetch_related(Prefetch("charge_lines", CHARGE_LINES))
        .order_by("scheduled_at", "created_at", "id")
    )
    serializer_class = OtCaseSerializer
    required_permissions = {
        "list": Permission.VIEW_FACILITY,
        "retrieve": Permission.VIEW_FACILITY,
        "create": Permission.MANAGE_OT_CASES,
        "partial_update": Permission.MANAGE_OT_CASES,
        "schedule_case": Permission.SCHEDULE_OT_CASES,
        "start_case": Permission.MANAGE_OT_CASES,
        "preview_room_charge": Permission.MANAGE_OT_CASES,
        "complete_case": Permission.MANAGE_OT_CASES,
        "cancel_case": Permission.MANAGE_OT_CASES,
    }

    @extend_schema(parameters=[OtCaseFilterSerializer])
    def list(self, request: Request) -> Response:
        ot_cases = filter_ot_cases(self.get_queryset(), **self.parse_query(OtCaseFilterSerializer))
        page = self.paginate_queryset(ot_cases)
        return self.build_page_response(page or [])

    @extend_schema(
        request=BookOtCaseSerializer, responses={200: OtCaseSerializer, 201: OtCaseSerializer}
    )
    def create(self, request: Request) -> Response:
        def book_case() -> OtCase:
            body = self.parse_body(BookOtCaseSerializer)
            visit = body.pop("visit")
            return book_ot_case(self.actor, visit_id=visit.id, **body)

        ot_case, status_code = self.create_idempotently(OtCase, book_case)
        return self.build_response(ot_case, status_code)

    @extend_schema(request=UpdateOtCaseSerializer)
    def partial_update(self, request: Request, pk: UUID) -> Response:
        changes = self.parse_body(UpdateOtCaseSerializer)
        return self.build_response(update_ot_case(self.actor, self.get_object(), **changes))

    @extend_schema(request=ScheduleOtCaseSerializer)
    @action(detail=True, methods=["post"], url_path="schedule")
    def schedule_case(self, request: Request, pk: UUID) -> Response:
        body = self.parse_body(ScheduleOtCaseSerializer)
        return self.build_response(schedule_ot_case(self.actor, self.get_object(), **body))

    @extend_schema(request=None)
    @action(detail=True, methods=["post"], url_path="start")
    def start_case(self, request: Request, pk: UUID) -> Response:
        return self.build_response(start_ot_case(self.actor, self.get_object()))

    @extend_schema(parameters=[OtCaseTimesSerializer], responses=OtRoomChargeSerializer)
    @action(detail=True, url_path="room-charge")
    def preview_room_charge(self, request: Request, pk: UUID) -> Response:
        """The room charge that `complete` bills for the same `started_at` and `ended_at`."""
        times = self.parse_query(OtCaseTimesSerializer)
        room_charge = calculate_room_charge(self.get_object(), **times)
        return Response(OtRoomChargeSerializer(room_charge).data)

    @extend_schema(request=CompleteOtCaseSerializer)
    @action(detail=True, methods=["post"], url_path="complete")
    def complete_case(self, request: Request, pk: UUID) -> Response:
        body = self.parse_body(CompleteOtCaseSerializer)
        return self.build_response(complete_ot_case(self.actor, self.get_object(), **body))

    @extend_schema(request=ReasonSerializer)
    @action(detail=True, methods=["post"], url_path="cancel")
    def cancel_case(self, request: Request, pk: UUID) -> Response:
        body = self.parse_body(ReasonSerializer)
        return self.build_response(cancel_ot_case(self.actor, self.get_object(), **body))
