from typing import Any

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from wardbook.accounts.models import Role
from wardbook.facilities.scoping import ChartFieldsMixin
from wardbook.patients.serializers import PatientSummarySerializer
from wardbook.visits.models import Visit

VISIT_SUMMARY_FIELDS = (
    "id",
    "status",
    "patient_id",
    "patient",
    "bed_id",
    "bed_label",
    "ward_id",
    "ward_name",
    "primary_doctor_id",
    "primary_doctor_name",
    "admitted_at",
    "discharged_at",
    "day_count",
)


class VisitSummarySerializer(serializers.ModelSerializer):
    """Identifies a visit in a list. Every role may read it."""

    patient = PatientSummarySerializer()
    bed_label = serializers.CharField(source="bed.label")
    ward_name = serializers.CharField(source="ward.name")
    primary_doctor_name = serializers.CharField(source="primary_doctor.name")

    class Meta:
        model = Visit
        fields = read_only_fields = VISIT_SUMMARY_FIELDS


class CareTeamMemberSerializer(serializers.Serializer):
    staff_id = serializers.UUIDField(source="id")
    name = serializers.CharField()
    role = serializers.ChoiceField(Role.choices)
    mobile = serializers.CharField(source="user.mobile", allow_null=True)
    active = serializers.BooleanField()


class VisitSerializer(ChartFieldsMixin, VisitSummarySerializer):
    """A visit with its care team and discharge details."""

    chart_fields = ("diagnosis", "discharge_notes", "discharge_advice")

    care_team = serializers.SerializerMethodField()
    diagnosis = serializers.CharField(required=False)
    discharge_notes = serializers.CharField(required=False)
    discharge_advice = serializers.CharField(required=False)

    class Meta:
        model = Visit
        fields = read_only_fields = (
            *VISIT_SUMMARY_FIELDS,
            "care_team",
            "diagnosis",
            "is_mlc",
            "discharge_advised_at",
            "discharge_recorded_at",
            "discharge_type",
            "discharge_notes",
            "discharge_advice",
            "follow_up_date",
            "cancel_reason",
        )

    @extend_schema_field(CareTeamMemberSerializer(many=True))
    def get_care_team(self, visit: Visit) -> Any:
        members = [visit.primary_doctor, *visit.nurses.select_related("user").order_by("name")]
        return CareTeamMemberSerializer(members, many=True).data
