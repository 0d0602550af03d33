from rest_framework import serializers

from wardbook.core.fields import MobileField, NameField
from wardbook.core.limits import MAX_REASON_LENGTH
from wardbook.core.serializers import ClientIdSerializer
from wardbook.patients.age import AgeUnit
from wardbook.patients.models import Patient, Sex


class AgeSerializer(serializers.Serializer):
    value = serializers.IntegerField()
    unit = serializers.ChoiceField(AgeUnit.choices)


class PatientSummarySerializer(serializers.ModelSerializer):
    age = AgeSerializer()

    class Meta:
        model = Patient
        fields = read_only_fields = ("id", "name", "sex", "age", "org_patient_id")


class RegisterPatientSerializer(ClientIdSerializer):
    name = NameField()
    sex = serializers.ChoiceField(Sex.choices)
    dob = serializers.DateField(allow_null=True, required=False)
    age_years = serializers.IntegerField(
        min_value=1, max_value=125, allow_null=True, required=False
    )
    mobile = MobileField(allow_null=True, required=False)
    allergies = serializers.CharField(
        max_length=MAX_REASON_LENGTH, allow_blank=True, required=False
    )
