from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from wardbook.accounts.models import Role
from wardbook.core.fields import MobileField, NameField
from wardbook.core.limits import MAX_IDENTIFIER_LENGTH
from wardbook.facilities.models import Facility, StaffProfile
from wardbook.facilities.roles import Permission, get_permissions


class StaffSerializer(serializers.ModelSerializer):
    mobile = serializers.CharField(source="user.mobile", allow_null=True)

    class Meta:
        model = StaffProfile
        fields = read_only_fields = (
            "id",
            "name",
            "mobile",
            "role",
            "registration_no",
            "is_clinician",
            "is_treating_doctor",
            "active",
            "joined_at",
        )


class InviteStaffSerializer(serializers.Serializer):
    mobile = MobileField()
    name = NameField()
    role = serializers.ChoiceField(Role.choices)
    registration_no = NameField(max_length=MAX_IDENTIFIER_LENGTH, allow_blank=True, required=False)
    is_clinician = serializers.BooleanField(required=False)


class FacilitySettingsSerializer(serializers.ModelSerializer):
    currency = serializers.CharField(default="INR", read_only=True)

    class Meta:
        model = Facility
        fields = read_only_fields = (
            "vitals_interval_hours",
            "session_timeout_hours",
            "temperature_unit",
            "currency",
        )


class FacilitySerializer(serializers.Serializer):
    """A facility together with the caller's staff profile and permissions in it."""

    id = serializers.UUIDField(source="facility.id")
    name = serializers.CharField(source="facility.name")
    type = serializers.CharField(source="facility.type")
    city = serializers.CharField(source="facility.city")
    state = serializers.CharField(source="facility.state")
    licence_no = serializers.CharField(source="facility.licence_no")
    settings = FacilitySettingsSerializer(source="facility")
    staff_id = serializers.UUIDField(source="id")
    staff_name = serializers.CharField(source="name")
    role = serializers.ChoiceField(Role.choices)
    permissions = serializers.SerializerMethodField()

    @extend_schema_field(serializers.ListField(child=serializers.ChoiceField(Permission.choices)))
    def get_permissions(self, staff: StaffProfile) -> list[Permission]:
        return sorted(get_permissions(staff))


class CreateFacilitySerializer(serializers.Serializer):
    name = NameField()
    type = NameField()
    city = NameField()
    state = NameField()
    licence_no = NameField(max_length=MAX_IDENTIFIER_LENGTH)
