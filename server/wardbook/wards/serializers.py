from rest_framework import serializers

from wardbook.core.fields import MoneyField, NameField
from wardbook.core.limits import MAX_IDENTIFIER_LENGTH
from wardbook.core.serializers import ClientIdSerializer
from wardbook.facilities.scoping import FacilityRelatedField
from wardbook.patients.models import Sex
from wardbook.patients.serializers import AgeSerializer
from wardbook.wards.models import BedStatus, Ward, WardKind, WardType, WardTypeRate


class WardTypeSerializer(serializers.ModelSerializer):
    class Meta:
        model = WardType
        fields = read_only_fields = (
            "id",
            "facility_id",
            "name",
            "kind",
            "daily_rate",
            "vitals_interval_hours",
        )


class WardTypeRateSerializer(serializers.ModelSerializer):
    class Meta:
        model = WardTypeRate
        fields = read_only_fields = ("daily_rate", "effective_from")


class WardTypeDetailSerializer(serializers.ModelSerializer):
    """A ward type with its rate history, oldest first."""

    rates = WardTypeRateSerializer(many=True)

    class Meta:
        model = WardType
        fields = read_only_fields = (*WardTypeSerializer.Meta.fields, "rates")


class SaveWardTypeSerializer(serializers.Serializer):
    name = NameField()
    kind = serializers.ChoiceField(WardKind.choices)
    daily_rate = MoneyField()
    vitals_interval_hours = serializers.IntegerField(
        min_value=1, max_value=24, allow_null=True, required=False
    )


class CreateWardTypeSerializer(ClientIdSerializer, SaveWardTypeSerializer):
    pass


class WardSerializer(serializers.ModelSerializer):
    ward_type = WardTypeSerializer()
    bed_count = serializers.IntegerField(help_text="The number of active beds.")

    class Meta:
        model = Ward
        fields = read_only_fields = (
            "id",
            "facility_id",
            "name",
            "ward_type_id",
            "ward_type",
            "bed_count",
            "active",
        )


class SaveWardSerializer(serializers.Serializer):
    name = NameField()
    ward_type_id = FacilityRelatedField(source="ward_type", queryset=WardType.objects.all())


class CreateWardSerializer(ClientIdSerializer, SaveWardSerializer):
    pass


class UpdateWardSerializer(SaveWardSerializer):
    active = serializers.BooleanField()


class BedOccupantSerializer(serializers.Serializer):
    name = serializers.CharField()
    sex = serializers.ChoiceField(Sex.choices)
    age = AgeSerializer()
    day_count = serializers.IntegerField()
    has_red_flag = serializers.BooleanField(
        required=False, help_text="Omitted for a caller without the read_chart permission."
    )


class BedSerializer(serializers.Serializer):
    id = serializers.UUIDField()
    ward_id = serializers.UUIDField()
    ward_name = serializers.CharField()
    ward_kind = serializers.ChoiceField(WardKind.choices)
    label = serializers.CharField()  # type: ignore[assignment]
    status = serializers.ChoiceField(BedStatus.choices)
    status_changed_at = serializers.DateTimeField()
    block_reason = serializers.CharField()
    active = serializers.BooleanField()
    visit_id = serializers.UUIDField(allow_null=True)
    occupant = BedOccupantSerializer(allow_null=True)


class CreateBedSerializer(ClientIdSerializer):
    ward_id = FacilityRelatedField(source="ward", queryset=Ward.objects.all())
    label = NameField(max_length=MAX_IDENTIFIER_LENGTH)  # type: ignore[assignment]


class CreateBedRangeSerializer(ClientIdSerializer):
    """`id` becomes the id of the first bed. A retry under it returns the whole range."""

    ward_id = FacilityRelatedField(source="ward", queryset=Ward.objects.all())
    labels = serializers.ListField(
        child=NameField(max_length=MAX_IDENTIFIER_LENGTH), allow_empty=False
    )


class UpdateBedSerializer(serializers.Serializer):
    label = NameField(max_length=MAX_IDENTIFIER_LENGTH)  # type: ignore[assignment]
    active = serializers.BooleanField()
