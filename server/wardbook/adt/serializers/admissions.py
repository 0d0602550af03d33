from rest_framework import serializers

from wardbook.adt.serializers.care_teams import CareTeamSerializer
from wardbook.core.fields import MoneyField, TextField, TimestampField
from wardbook.core.limits import MAX_NOTE_LENGTH
from wardbook.core.serializers import ClientIdSerializer
from wardbook.facilities.scoping import FacilityRelatedField
from wardbook.patients.models import Patient
from wardbook.wards.models import Bed


class AdmitPatientSerializer(ClientIdSerializer, CareTeamSerializer):
    patient_id = FacilityRelatedField(source="patient", queryset=Patient.objects.all())
    bed_id = FacilityRelatedField(source="bed", queryset=Bed.objects.all())
    admitting_complaint = TextField(max_length=MAX_NOTE_LENGTH, allow_blank=True, required=False)
    admitted_at = TimestampField(allow_null=True, required=False)
    is_mlc = serializers.BooleanField(required=False)
    daily_rate_override = MoneyField(allow_null=True, required=False)
    admission_fee_override = MoneyField(allow_null=True, required=False)
