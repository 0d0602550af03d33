from django.contrib.postgres.constraints import ExclusionConstraint
from django.contrib.postgres.fields import RangeOperators
from django.db import models
from django.db.models import Q
from django.utils import timezone

from wardbook.core.models import BaseModel, TimestampRange
from wardbook.facilities.models import AuthoredModel, StaffProfile
from wardbook.patients.models import Patient
from wardbook.visits.dates import count_calendar_dates
from wardbook.wards.models import Bed, Ward, WardType


class VisitStatus(models.TextChoices):
    ACTIVE = "active"
    DISCHARGED = "discharged"
    CANCELLED = "cancelled"


class DischargeType(models.TextChoices):
    ROUTINE = "routine"
    AGAINST_ADVICE = "against_advice"
    REFERRED = "referred"
    DEATH = "death"


class Spo2Scale(models.IntegerChoices):
    SCALE_1 = 1
    SCALE_2 = 2


class Visit(AuthoredModel):
    patient = models.ForeignKey(Patient, models.PROTECT, related_name="visits")
    status = models.CharField(choices=VisitStatus, default=VisitStatus.ACTIVE)
    admitted_at = models.DateTimeField()
    # The bed and ward of the latest BedAssignment.
    bed = models.ForeignKey(Bed, models.PROTECT, related_name="visits")
    ward = models.ForeignKey(Ward, models.PROTECT, related_name="visits")
    primary_doctor = models.ForeignKey(StaffProfile, models.PROTECT, related_name="+")
    nurses = models.ManyToManyField(StaffProfile, related_name="nursed_visits")

    diagnosis = models.TextField(blank=True)
    is_mlc = models.BooleanField(default=False)
    spo2_scale = models.PositiveSmallIntegerField(choices=Spo2Scale, default=Spo2Scale.SCALE_1)
    is_news2_excluded = models.BooleanField(default=False)

    daily_rate_override = models.DecimalField(max_digits=9, decimal_places=2, null=True)
    # The ward type in which `daily_rate_override` applies.
    override_ward_type = models.ForeignKey(WardType, models.PROTECT, null=True, related_name="+")
    charges_posted_through = models.DateField(null=True)

    discharge_advised_at = models.DateTimeField(null=True)
    discharged_at = models.DateTimeField(null=True)
    # When the discharge was entered, which is later than a back-dated `discharged_at`.
    discharge_recorded_at = models.DateTimeField(null=True)
    discharged_by = models.ForeignKey(StaffProfile, models.PROTECT, null=True, related_name="+")
    discharge_type = models.CharField(choices=DischargeType, null=True)
    discharge_notes = models.TextField(blank=True)
    discharge_advice = models.TextField(blank=True)
    follow_up_date = models.DateField(null=True)

    cancelled_at = models.DateTimeField(null=True)
    cancel_reason = models.TextField(blank=True)

    class Meta:
        constraints = [
            models.UniqueConstraint(
                name="visit_one_active_per_patient",
                fields=["patient"],
                condition=Q(status="active"),
            ),
            models.UniqueConstraint(
                name="visit_one_active_per_bed", fields=["bed"], condition=Q(status="active")
            ),
            models.CheckConstraint(
                name="visit_discharge_is_complete",
                condition=~Q(status="discharged")
                | Q(discharged_at__isnull=False, discharge_type__isnull=False),
            ),
        ]
        indexes = [
            models.Index(
                name="visit_active", fields=["facility", "ward"], condition=Q(status="active")
            ),
            models.Index(name="visit_admitted_at", fields=["facility", "admitted_at"]),
            models.Index(name="visit_discharged_at", fields=["facility", "discharged_at"]),
        ]

    @property
    def day_count(self) -> int:
        """The number of calendar dates of the stay: "Day N" on screen."""
        ended_at = self.discharged_at or self.cancelled_at or timezone.now()
        return count_calendar_dates(self.admitted_at, ended_at)

    @property
    def needs_doctor(self) -> bool:
        """Whether the primary doctor of an active visit was deactivated or given another role."""
        has_doctor = self.primary_doctor.active and self.primary_doctor.is_treating_doctor
        return self.status == VisitStatus.ACTIVE and not has_doctor


class BedAssignment(BaseModel):
    """The interval [started_at, ended_at) in which a visit held a bed."""

    visit = models.ForeignKey(Visit, models.PROTECT, related_name="bed_assignments")
    bed = models.ForeignKey(Bed, models.PROTECT, related_name="assignments")
    # The ward's type at the time, so that retyping a ward does not reprice past dates.
    ward_type = models.ForeignKey(WardType, models.PROTECT, related_name="+")
    started_at = models.DateTimeField()
    ended_at = models.DateTimeField(null=True)
    # Set when the admission was made in error, which releases the interval for other stays.
    is_cancelled = models.BooleanField(default=False)

    class Meta:
        constraints = [
            ExclusionConstraint(
                name="bed_assignment_no_overlap",
                expressions=[
                    ("bed", RangeOperators.EQUAL),
                    (TimestampRange("started_at", "ended_at"), RangeOperators.OVERLAPS),
                ],
                condition=Q(is_cancelled=False),
            ),
            models.UniqueConstraint(
                name="bed_assignment_one_open_per_visit",
                fields=["visit"],
                condition=Q(ended_at=None),
            ),
        ]
