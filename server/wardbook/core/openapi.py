from typing import Any

from drf_spectacular.openapi import AutoSchema
from drf_spectacular.utils import OpenApiParameter
from rest_framework import serializers

FACILITY_HEADER_PARAMETER = OpenApiParameter(
    "X-Facility-Id", {"type": "string", "format": "uuid"}, OpenApiParameter.HEADER, required=True
)


class FieldErrorSerializer(serializers.Serializer):
    code = serializers.CharField()
    params = serializers.DictField()


class ErrorSerializer(FieldErrorSerializer):
    detail = serializers.CharField()

    def get_fields(self) -> dict[str, Any]:
        # A declared field cannot be named `fields`, which is a Serializer property.
        field_errors = serializers.DictField(child=FieldErrorSerializer(many=True), required=False)
        return {**super().get_fields(), "fields": field_errors}


class WardbookSchema(AutoSchema):
    """Adds the facility header and the error shape to each operation."""

    def get_override_parameters(self) -> list[Any]:
        action = getattr(self.view, "action", None)
        is_facility_scoped = action in getattr(self.view, "required_permissions", {})
        return [FACILITY_HEADER_PARAMETER] if is_facility_scoped else []

    def get_operation(self, *args: Any, **kwargs: Any) -> dict[str, Any] | None:
        operation = super().get_operation(*args, **kwargs)
        if operation is not None:
            error_schema = self.resolve_serializer(ErrorSerializer, "response").ref
            operation["responses"]["default"] = {
                "description": "Error",
                "content": {"application/json": {"schema": error_schema}},
            }
        return operation
