from typing import Any

from rest_framework import serializers

from wardbook.accounts.models import Role
from wardbook.adt.models import TransferRequest
from wardbook.clinical.serializers.vitals import VITALS_STATUS_FIELDS, VitalsStatusMixin
from wardbook.core.fields import TextField
from wardbook.core.limits import MAX_REASON_LENGTH
from wardbook.dashboard.selectors.chart_headers import get_chart_header
from wardbook.ot_cases.models import OtCase
from wardbook.patients.models import Patient
from wardbook.patients.serializers import PatientSummarySerializer
from wardbook.visits.models import Spo2Scale, Visit
from wardbook.wards.models import WardKind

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
    staff_id = serializers.UUIDField()
    name = serializers.CharField()
    role = serializers.ChoiceField(Role.choices)
    mobile = serializers.CharField(allow_null=True)
    active = serializers.BooleanField()


class VisitPatientSerializer(PatientSummarySerializer):
    class Meta:
        model = Patient
        fields = read_only_fields = (
            *PatientSummarySerializer.Meta.fields,
            "mobile",
            "abha",
            "allergies",
            "is_incomplete",
        )


class VisitTransferSerializer(serializers.ModelSerializer):
    class Meta:
        model = TransferRequest
        fields = read_only_fields = ("id", "target_kind", "urgency", "approved_at")


class VisitOtCaseSerializer(serializers.ModelSerializer):
    class Meta:
        model = OtCase
        fields = read_only_fields = ("id", "procedure", "status", "scheduled_at")


class VisitSerializer(VitalsStatusMixin, VisitSummarySerializer):
    """The header of a patient's chart."""

    chart_fields = (
        *VitalsStatusMixin.chart_fields,
        "diagnosis",
        "discharge_notes",
        "discharge_advice",
    )

    patient = VisitPatientSerializer()
    ward_kind = serializers.ChoiceField(WardKind.choices, source="ward.ward_type.kind")
    care_team = CareTeamMemberSerializer(many=True)
    diagnosis = serializers.CharField(required=False)
    pending_transfers = VisitTransferSerializer(many=True)
    open_ot_cases = VisitOtCaseSerializer(many=True)
    discharge_notes = serializers.CharField(required=False)
    discharge_advice = serializers.CharField(required=False)

    class Meta:
        model = Visit
        fields = read_only_fields = (
            *VISIT_SUMMARY_FIELDS,
            *VITALS_STATUS_FIELDS,
            "facility_id",
            "ward_kind",
            "care_team",
            "needs_doctor",
            "diagnosis",
            "is_mlc",
            "pending_transfers",
            "open_ot_cases",
            "discharge_advised_at",
            "discharge_recorded_at",
            "discharge_type",
            "discharge_notes",
            "discharge_advice",
            "follow_up_date",
            "cancelled_at",
            "cancel_reason",
        )

    def to_representation(self, visit: Visit) -> dict[str, Any]:
        # A visit that a service returns lacks the annotations of `get_chart_header`.
        if not hasattr(visit, "pending_transfers"):
            visit = get_chart_header(visit.facility, visit.id)
        return super().to_representation(visit)


class UpdateClinicalDetailsSerializer(serializers.Serializer):
    diagnosis = TextField(max_length=MAX_REASON_LENGTH, allow_blank=True)
    is_mlc = serializers.BooleanField()
    spo2_scale = serializers.ChoiceField(Spo2Scale.choices)
    is_news2_excluded = serializers.BooleanField()
