from typing import Any

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from wardbook.accounts.models import Role
from wardbook.clinical.rules import VITALS_RULES
from wardbook.clinical.serializers.rules import VitalsRulesSerializer
from wardbook.core.fields import MobileField, NameField
from wardbook.core.limits import MAX_IDENTIFIER_LENGTH
from wardbook.core.serializers import ClientIdSerializer
from wardbook.facilities.models import Facility, StaffProfile, TemperatureUnit
from wardbook.facilities.roles import Permission, get_permissions, has_permission


class StaffSerializer(serializers.ModelSerializer):
    mobile = serializers.CharField(source="user.mobile", allow_null=True)

    class Meta:
        model = StaffProfile
        fields = read_only_fields = (
            "id",
            "user_id",
            "facility_id",
            "name",
            "mobile",
            "role",
            "registration_no",
            "is_clinician",
            "is_treating_doctor",
            "active",
            "joined_at",
        )


class StaffDetailsSerializer(serializers.Serializer):
    name = NameField()
    role = serializers.ChoiceField(Role.choices)
    registration_no = NameField(max_length=MAX_IDENTIFIER_LENGTH, allow_blank=True, required=False)
    is_clinician = serializers.BooleanField(required=False)


class InviteStaffSerializer(ClientIdSerializer, StaffDetailsSerializer):
    mobile = MobileField()


class UpdateStaffSerializer(StaffDetailsSerializer):
    active = serializers.BooleanField()


class FacilitySettingsSerializer(serializers.ModelSerializer):
    currency = serializers.CharField(default="INR", read_only=True)
    summary_email = serializers.CharField(
        required=False, help_text="Omitted for a caller without the manage_setup permission."
    )

    class Meta:
        model = Facility
        fields = read_only_fields = (
            "vitals_interval_hours",
            "session_timeout_hours",
            "temperature_unit",
            "currency",
            "summary_email",
        )


class FacilitySerializer(serializers.Serializer):
    """A facility together with the caller's staff profile and permissions in it."""

    id = serializers.UUIDField(source="facility.id")
    name = serializers.CharField(source="facility.name")
    type = serializers.CharField(source="facility.type")
    city = serializers.CharField(source="facility.city")
    state = serializers.CharField(source="facility.state")
    licence_no = serializers.CharField(source="facility.licence_no")
    created_by_id = serializers.UUIDField(source="facility.created_by_id")
    settings = FacilitySettingsSerializer(source="facility")
    staff_id = serializers.UUIDField(source="id")
    staff_name = serializers.CharField(source="name")
    role = serializers.ChoiceField(Role.choices)
    permissions = serializers.SerializerMethodField()
    vitals_rules = serializers.SerializerMethodField()

    @extend_schema_field(serializers.ListField(child=serializers.ChoiceField(Permission.choices)))
    def get_permissions(self, staff: StaffProfile) -> list[Permission]:
        return sorted(get_permissions(staff))

    def to_representation(self, staff: StaffProfile) -> dict[str, Any]:
        data = super().to_representation(staff)
        if not has_permission(staff, Permission.MANAGE_SETUP):
            del data["settings"]["summary_email"]
        return data

    @extend_schema_field(VitalsRulesSerializer)
    def get_vitals_rules(self, staff: StaffProfile) -> dict[str, object]:
        return VitalsRulesSerializer(VITALS_RULES).data


class FacilityDetailsSerializer(serializers.Serializer):
    name = NameField()
    type = NameField()
    city = NameField()
    state = NameField()
    licence_no = NameField(max_length=MAX_IDENTIFIER_LENGTH)


class CreateFacilitySerializer(ClientIdSerializer, FacilityDetailsSerializer):
    """A retry under the same `id` returns the facility that the first request created."""


class UpdateFacilitySettingsSerializer(serializers.Serializer):
    vitals_interval_hours = serializers.IntegerField(min_value=1, max_value=24, required=False)
    session_timeout_hours = serializers.IntegerField(min_value=1, max_value=24, required=False)
    temperature_unit = serializers.ChoiceField(TemperatureUnit.choices, required=False)
    summary_email = serializers.EmailField(max_length=254, allow_blank=True, required=False)


class UpdateFacilitySerializer(FacilityDetailsSerializer):
    # The settings are columns of Facility, so `source="*"` flattens them into the validated data.
    settings = UpdateFacilitySettingsSerializer(source="*")


class SetupSummarySerializer(serializers.Serializer):
    ward_type_count = serializers.IntegerField()
    ward_count = serializers.IntegerField()
    bed_count = serializers.IntegerField()
    ot_room_count = serializers.IntegerField()
    price_item_count = serializers.IntegerField()
    staff_count = serializers.IntegerField()
    doctor_count = serializers.IntegerField()
