from typing import Any

from rest_framework import serializers

from wardbook.audit.models import AuditEvent
from wardbook.core.fields import FilterDateField
from wardbook.facilities.models import StaffProfile
from wardbook.facilities.scoping import FacilityRelatedField
from wardbook.patients.models import Patient


class AuditEventSerializer(serializers.ModelSerializer):
    facility_id = serializers.UUIDField()
    actor_id = serializers.UUIDField()
    actor_name = serializers.CharField(source="actor.name")
    patient_id = serializers.UUIDField(allow_null=True)
    patient_name = serializers.CharField(source="patient.name", allow_null=True)
    org_patient_id = serializers.CharField(source="patient.org_patient_id", allow_null=True)
    details = serializers.DictField()

    class Meta:
        model = AuditEvent
        fields = read_only_fields = (
            "id",
            "facility_id",
            "actor_id",
            "actor_name",
            "patient_id",
            "patient_name",
            "org_patient_id",
            "entity",
            "entity_id",
            "action",
            "details",
            "created_at",
        )


class AuditEventQuerySerializer(serializers.Serializer):
    actor_id = FacilityRelatedField(
        source="actor", queryset=StaffProfile.objects.all(), required=False
    )
    patient_id = FacilityRelatedField(
        source="patient", queryset=Patient.objects.all(), required=False
    )

    def get_fields(self) -> dict[str, Any]:
        # A declared field cannot be named `from`, which is a Python keyword.
        return {
            **super().get_fields(),
            "from": FilterDateField(source="first_date", required=False),
            "to": FilterDateField(source="last_date", required=False),
        }
