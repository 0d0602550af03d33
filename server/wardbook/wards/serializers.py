from rest_framework import serializers

from wardbook.core.fields import MoneyField, NameField
from wardbook.core.limits import MAX_IDENTIFIER_LENGTH
from wardbook.facilities.scoping import FacilityRelatedField
from wardbook.wards.models import Bed, Ward, WardKind, WardType


class WardTypeSerializer(serializers.ModelSerializer):
    class Meta:
        model = WardType
        fields = read_only_fields = ("id", "name", "kind", "daily_rate", "vitals_interval_hours")


class SaveWardTypeSerializer(serializers.Serializer):
    name = NameField()
    kind = serializers.ChoiceField(WardKind.choices)
    daily_rate = MoneyField()
    vitals_interval_hours = serializers.IntegerField(
        min_value=1, max_value=24, allow_null=True, required=False
    )


class WardSerializer(serializers.ModelSerializer):
    ward_type = WardTypeSerializer()

    class Meta:
        model = Ward
        fields = read_only_fields = ("id", "name", "ward_type_id", "ward_type", "active")


class CreateWardSerializer(serializers.Serializer):
    name = NameField()
    ward_type_id = FacilityRelatedField(source="ward_type", queryset=WardType.objects.all())


class BedSerializer(serializers.ModelSerializer):
    class Meta:
        model = Bed
        fields = read_only_fields = (
            "id",
            "ward_id",
            "label",
            "status",
            "status_changed_at",
            "block_reason",
            "active",
        )


class CreateBedSerializer(serializers.Serializer):
    ward_id = FacilityRelatedField(source="ward", queryset=Ward.objects.all())
    label = NameField(max_length=MAX_IDENTIFIER_LENGTH)  # type: ignore[assignment]
