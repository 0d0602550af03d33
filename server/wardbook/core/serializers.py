import uuid
from typing import Any

from rest_framework import serializers

from wardbook.core.fields import TextField
from wardbook.core.limits import MAX_REASON_LENGTH


class ClientIdSerializer(serializers.Serializer):
    """Base of a create request that the client can retry under the same `id`."""

    id = serializers.UUIDField(required=False)

    def to_internal_value(self, data: Any) -> dict[str, Any]:
        return {"id": uuid.uuid4(), **super().to_internal_value(data)}


class ReasonSerializer(serializers.Serializer):
    reason = TextField(max_length=MAX_REASON_LENGTH)


def validate_input(
    serializer_class: type[serializers.Serializer], data: Any, **serializer_options: Any
) -> dict[str, Any]:
    serializer = serializer_class(data=data, **serializer_options)
    serializer.is_valid(raise_exception=True)
    return dict(serializer.validated_data)
