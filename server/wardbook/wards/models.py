from django.db import models
from django.db.models.functions import Lower
from django.utils import timezone

from wardbook.core.limits import MAX_IDENTIFIER_LENGTH, MAX_NAME_LENGTH
from wardbook.core.models import NUMERIC_COLLATION
from wardbook.facilities.models import FacilityModel


class WardKind(models.TextChoices):
    GENERAL = "general"
    ICU = "icu"
    VENTILATOR = "ventilator"


class WardType(FacilityModel):
    name = models.CharField(max_length=MAX_NAME_LENGTH)
    kind = models.CharField(choices=WardKind)
    # The current rate. Every change also adds a WardTypeRate, which billing reads.
    daily_rate = models.DecimalField(max_digits=9, decimal_places=2)
    # Null means the facility's interval.
    vitals_interval_hours = models.PositiveSmallIntegerField(null=True)

    class Meta:
        constraints = [
            models.UniqueConstraint("facility", Lower("name"), name="ward_type_unique_name")
        ]


class WardTypeRate(models.Model):
    """A rate in force from `effective_from` until the next one. The first also covers the past."""

    ward_type = models.ForeignKey(WardType, models.CASCADE, related_name="rates")
    daily_rate = models.DecimalField(max_digits=9, decimal_places=2)
    effective_from = models.DateTimeField(default=timezone.now)

    class Meta:
        ordering = ["effective_from", "id"]


class Ward(FacilityModel):
    ward_type = models.ForeignKey(WardType, models.PROTECT, related_name="wards")
    name = models.CharField(max_length=MAX_NAME_LENGTH, db_collation=NUMERIC_COLLATION)
    active = models.BooleanField(default=True)

    class Meta:
        constraints = [models.UniqueConstraint("facility", Lower("name"), name="ward_unique_name")]


class BedStatus(models.TextChoices):
    FREE = "free"
    OCCUPIED = "occupied"
    CLEANING = "cleaning"
    BLOCKED = "blocked"


class Bed(FacilityModel):
    ward = models.ForeignKey(Ward, models.PROTECT, related_name="beds")
    label = models.CharField(max_length=MAX_IDENTIFIER_LENGTH, db_collation=NUMERIC_COLLATION)
    status = models.CharField(choices=BedStatus, default=BedStatus.FREE)
    status_changed_at = models.DateTimeField(default=timezone.now)
    block_reason = models.TextField(blank=True)
    # Unblocking restores it, so that a bed blocked before its cleaning is not offered as free.
    status_before_block = models.CharField(choices=BedStatus, default=BedStatus.FREE)
    # Kept after unblocking: reopening a discharge does not restore a bed blocked since then.
    last_blocked_at = models.DateTimeField(null=True)
    active = models.BooleanField(default=True)

    class Meta:
        constraints = [models.UniqueConstraint("ward", Lower("label"), name="bed_unique_label")]
