from typing import Any

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from wardbook.billing.models import PriceCategory, PriceItem
from wardbook.billing.selectors import calculate_total_amount
from wardbook.billing.serializers.charges import MAX_QUANTITY, ChargeLineSerializer
from wardbook.core.fields import (
    FilterDateField,
    MoneyField,
    NameField,
    TextField,
    TimestampField,
    TotalAmountField,
)
from wardbook.core.limits import MAX_NOTE_LENGTH
from wardbook.core.serializers import ClientIdSerializer
from wardbook.facilities.models import StaffProfile
from wardbook.facilities.scoping import ChartFieldsMixin, FacilityRelatedField
from wardbook.ot_cases.models import MAX_DURATION_MINUTES, OtCase, OtCaseStatus, OtRoom
from wardbook.ot_cases.services.lifecycle import ChargeItem
from wardbook.visits.models import Visit
from wardbook.visits.serializers import VisitSummarySerializer

MAX_CHARGE_ITEM_COUNT = 50


class OtRoomSerializer(serializers.ModelSerializer):
    class Meta:
        model = OtRoom
        fields = read_only_fields = (
            "id",
            "facility_id",
            "name",
            "status",
            "block_reason",
            "hourly_rate",
            "active",
        )


class SaveOtRoomSerializer(serializers.Serializer):
    name = NameField()
    hourly_rate = MoneyField()


class CreateOtRoomSerializer(ClientIdSerializer, SaveOtRoomSerializer):
    pass


class UpdateOtRoomSerializer(SaveOtRoomSerializer):
    active = serializers.BooleanField()


class OtCaseSerializer(ChartFieldsMixin, serializers.ModelSerializer):
    chart_fields = ("notes",)

    visit = VisitSummarySerializer()
    surgeon_name = serializers.CharField(source="surgeon.name")
    ot_room = OtRoomSerializer(allow_null=True)
    notes = serializers.CharField(required=False)
    charge_items = ChargeLineSerializer(source="charge_lines", many=True)
    total_amount = serializers.SerializerMethodField()

    class Meta:
        model = OtCase
        fields = read_only_fields = (
            "id",
            "visit_id",
            "visit",
            "procedure",
            "surgeon_id",
            "surgeon_name",
            "status",
            "ot_room_id",
            "ot_room",
            "scheduled_at",
            "duration_minutes",
            "scheduled_end_at",
            "started_at",
            "ended_at",
            "notes",
            "charge_items",
            "total_amount",
            "cancelled_at",
            "cancel_reason",
            "author_id",
            "created_at",
        )

    @extend_schema_field(TotalAmountField())
    def get_total_amount(self, ot_case: OtCase) -> str:
        return str(calculate_total_amount(ot_case.charge_lines.all()))


class OtCaseFilterSerializer(serializers.Serializer):
    date = FilterDateField(required=False)
    ot_room_id = serializers.UUIDField(required=False)
    visit_id = serializers.UUIDField(required=False)
    status = serializers.ChoiceField(OtCaseStatus.choices, required=False)
    is_open = serializers.BooleanField(
        required=False, help_text="Whether the status is requested, scheduled or in_progress."
    )


class UpdateOtCaseSerializer(serializers.Serializer):
    procedure = NameField()
    surgeon_id = FacilityRelatedField(
        source="surgeon", queryset=StaffProfile.objects.all(), required=False
    )


class ScheduleOtCaseSerializer(serializers.Serializer):
    ot_room_id = FacilityRelatedField(source="ot_room", queryset=OtRoom.objects.all())
    scheduled_at = TimestampField()
    duration_minutes = serializers.IntegerField(
        min_value=1, max_value=MAX_DURATION_MINUTES, required=False
    )


class BookOtCaseSerializer(ClientIdSerializer, UpdateOtCaseSerializer, ScheduleOtCaseSerializer):
    """Without `ot_room_id` and `scheduled_at`, the case is `requested` and waits for a slot."""

    visit_id = FacilityRelatedField(source="visit", queryset=Visit.objects.all())
    ot_room_id = FacilityRelatedField(
        source="ot_room", queryset=OtRoom.objects.all(), allow_null=True, required=False
    )
    scheduled_at = TimestampField(allow_null=True, required=False)


class OtChargeItemSerializer(serializers.Serializer):
    """Either `price_item_id`, billed as listed, or a typed `description` and `amount`."""

    price_item_id = FacilityRelatedField(
        source="price_item",
        queryset=PriceItem.objects.filter(active=True).exclude(category=PriceCategory.ADMISSION),
        allow_null=True,
        required=False,
    )
    description = NameField(required=False)
    amount = MoneyField(required=False)
    quantity = serializers.IntegerField(min_value=1, max_value=MAX_QUANTITY, default=1)

    def validate(self, attrs: dict[str, Any]) -> ChargeItem:
        if price_item := attrs.get("price_item"):
            if attrs.get("amount", price_item.amount) != price_item.amount:
                raise serializers.ValidationError(
                    {"amount": "amount differs from the price list."}, "ot_price_changed"
                )
            return ChargeItem(price_item.name, price_item.amount, attrs["quantity"], price_item)
        if missing_fields := [name for name in ("description", "amount") if name not in attrs]:
            raise serializers.ValidationError(
                dict.fromkeys(missing_fields, "Required without price_item_id."), "required"
            )
        return ChargeItem(**attrs)


class OtCaseTimesSerializer(serializers.Serializer):
    started_at = TimestampField(required=False)
    ended_at = TimestampField(required=False)


class CompleteOtCaseSerializer(OtCaseTimesSerializer):
    notes = TextField(max_length=MAX_NOTE_LENGTH)
    room_charge_override = MoneyField(allow_null=True, required=False)
    charge_items: serializers.ListSerializer = serializers.ListSerializer(
        child=OtChargeItemSerializer(), max_length=MAX_CHARGE_ITEM_COUNT, required=False
    )


class OtRoomChargeSerializer(serializers.Serializer):
    started_at = serializers.DateTimeField()
    ended_at = serializers.DateTimeField()
    duration_minutes = serializers.IntegerField()
    hourly_rate = MoneyField()
    amount = TotalAmountField()
