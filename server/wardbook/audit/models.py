from django.core.serializers.json import DjangoJSONEncoder
from django.db import models

from wardbook.core.models import BaseModel


class AuditEvent(BaseModel):
    """Append-only: a trigger refuses UPDATE and DELETE.

    `facility` and `actor` are null for an account event of a user who has joined no facility.
    """

    facility = models.ForeignKey(
        "facilities.Facility", models.PROTECT, null=True, related_name="+", db_index=False
    )
    actor = models.ForeignKey(
        "facilities.StaffProfile", models.PROTECT, null=True, related_name="+", db_index=False
    )
    user = models.ForeignKey("accounts.User", models.PROTECT, related_name="+")
    patient = models.ForeignKey(
        "patients.Patient", models.PROTECT, null=True, related_name="+", db_index=False
    )
    entity = models.CharField()
    entity_id = models.UUIDField()
    action = models.CharField()
    details = models.JSONField(default=dict, encoder=DjangoJSONEncoder)

    class Meta:
        indexes = [
            models.Index(name="audit_event_facility_time", fields=["facility", "-created_at"]),
            models.Index(name="audit_event_actor_time", fields=["actor", "-created_at"]),
            models.Index(name="audit_event_patient_time", fields=["patient", "-created_at"]),
        ]
