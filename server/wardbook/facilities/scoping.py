"""The view and serializer bases that confine a request to its facility and role."""

from collections.abc import Callable, Iterable
from functools import cache
from typing import Any, ClassVar, TypeVar, cast
from uuid import UUID

from django.db import IntegrityError
from django.db.models import QuerySet
from django.http import Http404
from rest_framework import serializers, status
from rest_framework.exceptions import APIException
from rest_framework.response import Response
from rest_framework.viewsets import GenericViewSet

from wardbook.core.errors import ConflictError
from wardbook.core.serializers import ClientIdSerializer, validate_input
from wardbook.facilities.models import AuthoredModel, FacilityModel, StaffProfile
from wardbook.facilities.roles import Permission, has_permission

Row = TypeVar("Row", bound=FacilityModel)

# Every role reads the rows of Facility setup, and only an admin writes them.
SETUP_PERMISSIONS = {
    "list": Permission.VIEW_FACILITY,
    "retrieve": Permission.VIEW_FACILITY,
    "create": Permission.MANAGE_SETUP,
    "partial_update": Permission.MANAGE_SETUP,
}


@cache
def get_shared_serializer(
    serializer_class: type[serializers.BaseSerializer], *, can_read_chart: bool
) -> serializers.BaseSerializer:
    """Building a serializer's fields takes longer than serializing a row, so it is done once.

    The instance holds no row and no request. Call only its `to_representation`.
    """
    return serializer_class(context={"can_read_chart": can_read_chart})


def can_retry_creation(actor: StaffProfile, row: FacilityModel) -> bool:
    """A set-up row or a staff profile has no author, so only its facility has to match."""
    if isinstance(row, AuthoredModel):
        return row.author_id == actor.id
    return row.facility_id == actor.facility_id


class FacilityViewSet(GenericViewSet):
    # Maps each action to its permission. An action that is not listed is denied.
    required_permissions: ClassVar[dict[str, Permission]] = {}
    lookup_value_converter = "uuid"
    # Set by HasFacilityPermission.
    actor: StaffProfile

    def get_queryset(self) -> QuerySet:
        return super().get_queryset().filter(facility_id=self.actor.facility_id)

    def get_serializer_context(self) -> dict[str, Any]:
        context = dict(super().get_serializer_context())
        # There is no actor on an account route or while the OpenAPI file is generated.
        if hasattr(self, "actor"):
            context["actor"] = self.actor
            context["can_read_chart"] = has_permission(self.actor, Permission.READ_CHART)
        return context

    def require_actor_facility(self, facility_id: UUID) -> None:
        if facility_id != self.actor.facility_id:
            raise Http404

    def parse_body(self, serializer_class: type[serializers.Serializer]) -> dict[str, Any]:
        return validate_input(
            serializer_class,
            self.request.data,
            context=self.get_serializer_context(),
            partial=self.request.method == "PATCH",
        )

    def parse_query(self, serializer_class: type[serializers.Serializer]) -> dict[str, Any]:
        query = self.request.query_params.dict()
        return validate_input(serializer_class, query, context=self.get_serializer_context())

    def build_response(self, row: object, status_code: int = status.HTTP_200_OK) -> Response:
        return Response(self.get_response_serializer().to_representation(row), status=status_code)

    def build_page_response(self, page: Iterable[object]) -> Response:
        serializer = self.get_response_serializer()
        return self.get_paginated_response([serializer.to_representation(row) for row in page])

    def get_response_serializer(self) -> serializers.BaseSerializer:
        serializer_class: type = self.get_serializer_class()
        can_read_chart = self.get_serializer_context().get("can_read_chart", False)
        return get_shared_serializer(serializer_class, can_read_chart=can_read_chart)

    def create_idempotently(
        self, model: type[Row], create_row: Callable[[], Row]
    ) -> tuple[Row, int]:
        """Return the new row with 201, or the row stored under the body's `id` with 200.

        A retry always fails, at the latest on the primary key. Looking the id up after the
        failure therefore also covers a retry that overlaps the first request.
        """
        try:
            return create_row(), status.HTTP_201_CREATED
        except (APIException, Http404, IntegrityError):
            row_id = self.parse_body(ClientIdSerializer)["id"]
            stored_row = model._default_manager.filter(id=row_id).first()
            if stored_row is None:
                raise
        if not can_retry_creation(self.actor, stored_row):
            raise ConflictError("id_conflict", f"The id {row_id} is already in use.")
        return stored_row, status.HTTP_200_OK


class FacilityRelatedField(serializers.PrimaryKeyRelatedField):
    """An id in a request. Another facility's id fails like an id that does not exist."""

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(pk_field=serializers.UUIDField(), **kwargs)

    def get_queryset(self) -> QuerySet:
        queryset = cast(QuerySet, super().get_queryset())
        return queryset.filter(facility_id=self.context["actor"].facility_id)


class ChartFieldsMixin(serializers.Serializer):
    # Omitted from the response for a caller without Permission.READ_CHART. Declare these fields
    # with `required=False` and not read-only, so that the OpenAPI file marks them as optional.
    chart_fields: ClassVar[tuple[str, ...]] = ()

    def get_fields(self) -> dict[str, Any]:
        fields = super().get_fields()
        if getattr(self.context.get("view"), "swagger_fake_view", False):
            return fields
        if self.context["can_read_chart"]:
            return fields
        return {name: field for name, field in fields.items() if name not in self.chart_fields}
