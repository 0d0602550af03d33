from rest_framework import serializers

from wardbook.core.fields import TextField, TimestampField, TotalAmountField
from wardbook.core.limits import MAX_NOTE_LENGTH
from wardbook.visits.models import DischargeType


class DischargeTimeSerializer(serializers.Serializer):
    discharged_at = TimestampField(allow_null=True, required=False)


class DischargePatientSerializer(DischargeTimeSerializer):
    discharge_type = serializers.ChoiceField(DischargeType.choices)
    discharge_notes = TextField(max_length=MAX_NOTE_LENGTH, allow_blank=True, required=False)
    discharge_advice = TextField(max_length=MAX_NOTE_LENGTH, allow_blank=True, required=False)
    follow_up_date = serializers.DateField(allow_null=True, required=False)
    expected_total_amount = TotalAmountField(allow_null=True, required=False)
