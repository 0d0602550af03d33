from django.db import models
from django.db.models import Q

from wardbook.facilities.models import AuthoredModel, StaffProfile
from wardbook.visits.models import Visit
from wardbook.wards.models import Bed, Ward


class TransferTarget(models.TextChoices):
    ICU = "icu"
    VENTILATOR = "ventilator"
    OT = "ot"
    DIALYSIS = "dialysis"
    WARD = "ward"


class TransferUrgency(models.TextChoices):
    ROUTINE = "routine"
    URGENT = "urgent"


class TransferStatus(models.TextChoices):
    PENDING = "pending"
    ACCEPTED = "accepted"
    REJECTED = "rejected"
    CANCELLED = "cancelled"
    HANDED_OFF = "handed_off"


class TransferRequest(AuthoredModel):
    """The author is the person who requested the transfer."""

    visit = models.ForeignKey(Visit, models.PROTECT, related_name="transfers")
    from_ward = models.ForeignKey(Ward, models.PROTECT, related_name="+")
    from_bed = models.ForeignKey(Bed, models.PROTECT, related_name="+")
    target_kind = models.CharField(choices=TransferTarget)
    target_ward = models.ForeignKey(Ward, models.PROTECT, null=True, related_name="+")
    # The bed chosen on acceptance.
    target_bed = models.ForeignKey(Bed, models.PROTECT, null=True, related_name="+")
    reason = models.TextField()
    urgency = models.CharField(choices=TransferUrgency, default=TransferUrgency.ROUTINE)
    status = models.CharField(choices=TransferStatus, default=TransferStatus.PENDING)
    approved_by = models.ForeignKey(StaffProfile, models.PROTECT, null=True, related_name="+")
    approved_at = models.DateTimeField(null=True)
    decided_by = models.ForeignKey(StaffProfile, models.PROTECT, null=True, related_name="+")
    decided_at = models.DateTimeField(null=True)
    decision_reason = models.TextField(blank=True)

    class Meta:
        constraints = [
            models.UniqueConstraint(
                name="transfer_one_pending_bed_transfer",
                fields=["visit"],
                condition=Q(status="pending", target_kind__in=["icu", "ventilator", "ward"]),
            )
        ]
        indexes = [
            models.Index(
                name="transfer_pending", fields=["facility"], condition=Q(status="pending")
            ),
            models.Index(name="transfer_created_at", fields=["facility", "created_at"]),
            models.Index(name="transfer_decided_at", fields=["facility", "-decided_at"]),
        ]
