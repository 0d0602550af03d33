from datetime import timedelta
from typing import Any

from rest_framework import serializers

from wardbook.core.errors import InvalidFieldError
from wardbook.core.fields import FilterDateField
from wardbook.reports.date_range import DateRange

MAX_RANGE_DAYS = 366


class DateRangeSerializer(serializers.Serializer):
    def get_fields(self) -> dict[str, Any]:
        # A declared field cannot be named `from`, which is a Python keyword.
        return {"from": FilterDateField(), "to": FilterDateField(), **super().get_fields()}

    def validate(self, values: dict[str, Any]) -> dict[str, Any]:
        day_count = (values["to"] - values["from"]).days + 1
        if day_count < 1:
            raise InvalidFieldError("to", "date_range_reversed", "to is earlier than from.")
        if day_count > MAX_RANGE_DAYS:
            raise InvalidFieldError(
                "to",
                "date_range_too_long",
                f"The range has {day_count} days; the limit is {MAX_RANGE_DAYS}.",
                max_days=MAX_RANGE_DAYS,
            )
        return {**values, "date_range": DateRange(values["from"], values["to"])}


class RowQuerySerializer(DateRangeSerializer):
    after_id = serializers.UUIDField(
        required=False, help_text="The id of the last row of the previous page."
    )
    is_export = serializers.BooleanField(
        default=False, help_text="Returns large pages; the first one writes an audit event."
    )


class ReportRowSerializer(serializers.Serializer):
    id = serializers.UUIDField()
    visit_id = serializers.UUIDField()
    patient_name = serializers.CharField()
    org_patient_id = serializers.CharField()


class RowPageSerializer(serializers.Serializer):
    next = serializers.URLField(allow_null=True)


class DurationNumberField(serializers.FloatField):
    """A duration in a response, as a multiple of `unit` with one decimal place."""

    def __init__(self, *, unit: timedelta, source: str) -> None:
        super().__init__(source=source, allow_null=True)
        self.unit = unit

    def to_representation(self, value: Any) -> Any:
        return round(value / self.unit, 1)
