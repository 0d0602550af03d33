from rest_framework import serializers

from wardbook.adt.models import TransferTarget, TransferUrgency
from wardbook.clinical.models import ConsciousnessLevel, News2Risk
from wardbook.clinical.serializers.vitals import FlagsField, OlderValueTimesField
from wardbook.dashboard.selectors.ward_list import Ordering, StatusFilter
from wardbook.ot_cases.models import OtCaseStatus
from wardbook.patients.models import Sex
from wardbook.patients.serializers import AgeSerializer
from wardbook.visits.models import DischargeType, Spo2Scale, VisitStatus
from wardbook.wards.models import WardKind


class VisitFilterSerializer(serializers.Serializer):
    visit_id = serializers.UUIDField(required=False)
    patient_id = serializers.UUIDField(required=False)
    ward_id = serializers.UUIDField(required=False)
    ward_kind = serializers.ChoiceField(WardKind.choices, required=False)
    doctor_id = serializers.UUIDField(required=False)
    status = serializers.ChoiceField(
        StatusFilter.choices,
        required=False,
        help_text="Defaults to active, unless admitted_today or discharged_today is set.",
    )
    admitted_today = serializers.BooleanField(required=False)
    discharged_today = serializers.BooleanField(required=False)
    vitals_overdue = serializers.BooleanField(required=False)
    abnormal = serializers.BooleanField(
        required=False, help_text="A red flag, or a NEWS2 score of 5 or more."
    )
    my_patients = serializers.BooleanField(required=False)
    ordering = serializers.ChoiceField(Ordering.choices, default=Ordering.BED.value)


class RowPatientSerializer(serializers.Serializer):
    name = serializers.CharField()
    sex = serializers.ChoiceField(Sex.choices)
    age = AgeSerializer()
    org_patient_id = serializers.CharField()


class RowVitalsSerializer(serializers.Serializer):
    pulse = serializers.IntegerField(required=False)
    sys_bp = serializers.IntegerField(required=False)
    dia_bp = serializers.IntegerField(required=False)
    temp_c = serializers.DecimalField(max_digits=4, decimal_places=2, required=False)
    spo2 = serializers.IntegerField(required=False)
    resp_rate = serializers.IntegerField(required=False)
    is_on_oxygen = serializers.BooleanField(required=False)
    consciousness_level = serializers.ChoiceField(ConsciousnessLevel.choices, required=False)
    flags = FlagsField()
    older_value_times = OlderValueTimesField(required=False)
    news2_score = serializers.IntegerField(required=False)
    news2_risk = serializers.ChoiceField(News2Risk.choices, required=False)
    news2_taken_at = serializers.DateTimeField(
        required=False, help_text="Present if the score is older than last_vitals_at."
    )


class RowTransferSerializer(serializers.Serializer):
    target_kind = serializers.ChoiceField(TransferTarget.choices)
    urgency = serializers.ChoiceField(TransferUrgency.choices)


class RowOtCaseSerializer(serializers.Serializer):
    status = serializers.ChoiceField(OtCaseStatus.choices)
    scheduled_at = serializers.DateTimeField(allow_null=True)


class VisitRowSerializer(serializers.Serializer):
    """A row of the ward list. Null and false values are omitted."""

    id = serializers.UUIDField()
    status = serializers.ChoiceField(VisitStatus.choices)
    patient_id = serializers.UUIDField()
    patient = RowPatientSerializer()
    bed_id = serializers.UUIDField()
    bed_label = serializers.CharField()
    ward_id = serializers.UUIDField()
    ward_name = serializers.CharField()
    primary_doctor_id = serializers.UUIDField()
    primary_doctor_name = serializers.CharField()
    needs_doctor = serializers.BooleanField(required=False)
    is_my_patient = serializers.BooleanField(required=False)
    admitted_at = serializers.DateTimeField()
    day_count = serializers.IntegerField()
    discharge_advised_at = serializers.DateTimeField(required=False)
    discharged_at = serializers.DateTimeField(required=False)
    discharge_type = serializers.ChoiceField(DischargeType.choices, required=False)
    last_vitals_at = serializers.DateTimeField(required=False)
    vitals_due_at = serializers.DateTimeField(required=False)
    latest_vitals = RowVitalsSerializer(required=False)
    spo2_scale = serializers.ChoiceField(
        Spo2Scale.choices, required=False, help_text="Omitted for scale 1."
    )
    is_news2_excluded = serializers.BooleanField(required=False)
    pending_transfer = RowTransferSerializer(required=False)
    open_ot_case = RowOtCaseSerializer(required=False)
