from rest_framework import serializers

from wardbook.patients.age import AgeUnit
from wardbook.patients.models import Patient


class AgeSerializer(serializers.Serializer):
    value = serializers.IntegerField()
    unit = serializers.ChoiceField(AgeUnit.choices)


class PatientSummarySerializer(serializers.ModelSerializer):
    age = AgeSerializer()

    class Meta:
        model = Patient
        fields = read_only_fields = ("id", "name", "sex", "age", "org_patient_id")
