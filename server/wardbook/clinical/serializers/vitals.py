from datetime import datetime
from decimal import ROUND_HALF_UP, Decimal
from typing import Any, ClassVar

from django.utils import timezone
from rest_framework import serializers

from wardbook.clinical import selectors
from wardbook.clinical.models import (
    MEASUREMENT_FIELDS,
    ConsciousnessLevel,
    Flag,
    LatestVitals,
    News2Risk,
    Vitals,
)
from wardbook.clinical.rules import VITALS_RULES
from wardbook.clinical.scoring import NEWS2_PARAMETERS, assess_entry
from wardbook.core.errors import InvalidFieldError
from wardbook.core.fields import TimestampField
from wardbook.core.serializers import ClientIdSerializer
from wardbook.facilities.scoping import ChartFieldsMixin
from wardbook.visits.models import Spo2Scale, Visit

STORED_VITALS_FIELDS = (
    "id",
    "visit_id",
    "taken_at",
    *MEASUREMENT_FIELDS,
    "author_id",
    "author_name",
    "created_at",
    "entered_in_error_at",
    "entered_in_error_by_name",
    "entered_in_error_reason",
)
VITALS_STATUS_FIELDS = (
    "last_vitals_at",
    "vitals_due_at",
    "vitals_interval_hours",
    "latest_vitals",
    "spo2_scale",
    "is_news2_excluded",
)


class FlagsField(serializers.DictField):
    """Maps the name of each abnormal measurement to its flag."""

    child = serializers.ChoiceField(Flag.choices)


class OlderValueTimesField(serializers.DictField):
    """Maps the name of each value that is older than the latest entry to when it was taken."""

    child = serializers.DateTimeField()


class VitalsSerializer(serializers.ModelSerializer):
    author_name = serializers.CharField()
    flags = FlagsField(read_only=True)
    news2_score = serializers.IntegerField(allow_null=True, read_only=True)
    news2_risk = serializers.ChoiceField(News2Risk.choices, allow_null=True, read_only=True)
    news2_missing = serializers.ListField(
        child=serializers.ChoiceField(NEWS2_PARAMETERS), read_only=True
    )
    entered_in_error_by_name = serializers.CharField(allow_null=True)

    class Meta:
        model = Vitals
        fields = read_only_fields = (
            *STORED_VITALS_FIELDS,
            "flags",
            "news2_score",
            "news2_risk",
            "news2_missing",
        )

    def to_representation(self, entry: Vitals) -> dict[str, Any]:
        """Bypass the fields, which would take a third of the time of a ward's charts."""
        stored_values = {
            name: serialize_field_value(getattr(entry, name)) for name in STORED_VITALS_FIELDS
        }
        return stored_values | vars(assess_entry(entry))


def serialize_field_value(value: object) -> object:
    """Convert `value` as its serializer field would."""
    if isinstance(value, datetime):
        return value.astimezone(timezone.get_default_timezone())
    return str(value) if isinstance(value, Decimal) else value


class LatestVitalsSerializer(serializers.ModelSerializer):
    """The latest value of each measurement, and the score of the latest complete entry."""

    flags = FlagsField()
    older_value_times = OlderValueTimesField()

    class Meta:
        model = LatestVitals
        fields = read_only_fields = (
            "taken_at",
            "older_value_times",
            *MEASUREMENT_FIELDS,
            "flags",
            "flag",
            "news2_score",
            "news2_risk",
            "news2_taken_at",
            "previous_news2_score",
        )


class VitalsStatusMixin(ChartFieldsMixin):
    # Declares VITALS_STATUS_FIELDS for a visit with `facility`, `ward__ward_type` and
    # `latest_vitals` loaded. The app needs all of them to count a queued entry.
    chart_fields: ClassVar[tuple[str, ...]] = ("latest_vitals", "spo2_scale", "is_news2_excluded")

    last_vitals_at = serializers.SerializerMethodField()
    vitals_due_at = serializers.SerializerMethodField()
    vitals_interval_hours = serializers.SerializerMethodField()
    latest_vitals = LatestVitalsSerializer(allow_null=True, required=False)
    spo2_scale = serializers.ChoiceField(Spo2Scale.choices, required=False)
    is_news2_excluded = serializers.BooleanField(required=False)

    def get_last_vitals_at(self, visit: Visit) -> datetime | None:
        taken_at = selectors.get_last_vitals_at(visit)
        return timezone.localtime(taken_at) if taken_at else None

    def get_vitals_due_at(self, visit: Visit) -> datetime | None:
        due_at = selectors.get_vitals_due_at(visit)
        return timezone.localtime(due_at) if due_at else None

    def get_vitals_interval_hours(self, visit: Visit) -> int:
        return selectors.get_vitals_interval_hours(visit)


def build_measurement_options(name: str) -> dict[str, Any]:
    limit = VITALS_RULES.limits[name]
    return {
        "min_value": limit.min_value,
        "max_value": limit.max_value,
        "allow_null": True,
        "required": False,
    }


class CelsiusField(serializers.DecimalField):
    """Accepts a decimal comma, and any precision that a conversion from Fahrenheit yields."""

    default_error_messages = {"looks_like_fahrenheit": "Expected degrees Celsius, not Fahrenheit."}

    def __init__(self) -> None:
        super().__init__(None, None, **build_measurement_options("temp_c"))

    def to_internal_value(self, data: Any) -> Decimal:
        value = super().to_internal_value(str(data).replace(",", "."))
        limit = VITALS_RULES.limits["temp_c"]
        if limit.min_value <= (float(value) - 32) / 1.8 <= limit.max_value:
            self.fail("looks_like_fahrenheit")
        return value


class RecordVitalsSerializer(ClientIdSerializer):
    taken_at = TimestampField(allow_null=True, required=False)
    pulse = serializers.IntegerField(**build_measurement_options("pulse"))
    sys_bp = serializers.IntegerField(**build_measurement_options("sys_bp"))
    dia_bp = serializers.IntegerField(**build_measurement_options("dia_bp"))
    temp_c = CelsiusField()
    spo2 = serializers.IntegerField(**build_measurement_options("spo2"))
    resp_rate = serializers.IntegerField(**build_measurement_options("resp_rate"))
    is_on_oxygen = serializers.BooleanField(allow_null=True, required=False)
    consciousness_level = serializers.ChoiceField(
        ConsciousnessLevel.choices, allow_null=True, required=False
    )

    def validate_temp_c(self, temp_c: Decimal | None) -> Decimal | None:
        return None if temp_c is None else temp_c.quantize(Decimal("0.01"), ROUND_HALF_UP)

    def validate(self, values: dict[str, Any]) -> dict[str, Any]:
        if all(values.get(name) is None for name in VITALS_RULES.limits):
            raise serializers.ValidationError(
                "At least one measurement is required.", "measurement_required"
            )
        sys_bp, dia_bp = values.get("sys_bp"), values.get("dia_bp")
        if (sys_bp is None) != (dia_bp is None):
            raise InvalidFieldError(
                "sys_bp" if sys_bp is None else "dia_bp",
                "blood_pressure_incomplete",
                "sys_bp and dia_bp must be sent together.",
            )
        if sys_bp is not None and sys_bp <= dia_bp:
            raise InvalidFieldError(
                "dia_bp", "diastolic_not_below_systolic", "dia_bp must be less than sys_bp."
            )
        return values
