from django.contrib.postgres.constraints import ExclusionConstraint
from django.contrib.postgres.fields import RangeOperators
from django.db import models
from django.db.models import Q
from django.db.models.functions import Lower

from wardbook.core.limits import MAX_NAME_LENGTH
from wardbook.core.models import NUMERIC_COLLATION, TimestampRange
from wardbook.facilities.models import AuthoredModel, FacilityModel, StaffProfile
from wardbook.visits.models import Visit

DEFAULT_DURATION_MINUTES = 60
MAX_DURATION_MINUTES = 24 * 60


class OtRoomStatus(models.TextChoices):
    FREE = "free"
    IN_USE = "in_use"
    BLOCKED = "blocked"


class OtRoom(FacilityModel):
    name = models.CharField(max_length=MAX_NAME_LENGTH, db_collation=NUMERIC_COLLATION)
    status = models.CharField(choices=OtRoomStatus, default=OtRoomStatus.FREE)
    block_reason = models.TextField(blank=True)
    hourly_rate = models.DecimalField(max_digits=9, decimal_places=2)
    active = models.BooleanField(default=True)

    class Meta:
        constraints = [
            models.UniqueConstraint("facility", Lower("name"), name="ot_room_unique_name")
        ]


class OtCaseStatus(models.TextChoices):
    REQUESTED = "requested"
    SCHEDULED = "scheduled"
    IN_PROGRESS = "in_progress"
    COMPLETED = "completed"
    CANCELLED = "cancelled"


UNSTARTED_STATUSES = ["requested", "scheduled"]
OPEN_STATUSES = [*UNSTARTED_STATUSES, "in_progress"]
IS_OPEN = Q(status__in=OPEN_STATUSES)
HOLDS_SLOT = Q(status__in=["scheduled", "in_progress"])
SLOT_OVERLAPS = (TimestampRange("scheduled_at", "scheduled_end_at"), RangeOperators.OVERLAPS)


class OtCase(AuthoredModel):
    visit = models.ForeignKey(Visit, models.PROTECT, related_name="ot_cases")
    procedure = models.TextField()
    surgeon = models.ForeignKey(StaffProfile, models.PROTECT, related_name="+")
    status = models.CharField(choices=OtCaseStatus, default=OtCaseStatus.REQUESTED)
    ot_room = models.ForeignKey(OtRoom, models.PROTECT, null=True, related_name="cases")
    scheduled_at = models.DateTimeField(null=True)
    duration_minutes = models.PositiveSmallIntegerField(default=DEFAULT_DURATION_MINUTES)
    # `scheduled_at` plus the duration, stored because an index cannot add to a timestamptz.
    scheduled_end_at = models.DateTimeField(null=True)
    started_at = models.DateTimeField(null=True)
    ended_at = models.DateTimeField(null=True)
    notes = models.TextField(blank=True)
    cancelled_at = models.DateTimeField(null=True)
    cancel_reason = models.TextField(blank=True)

    class Meta:
        constraints = [
            ExclusionConstraint(
                name="ot_case_no_room_overlap",
                expressions=[("ot_room", RangeOperators.EQUAL), SLOT_OVERLAPS],
                condition=HOLDS_SLOT,
            ),
            ExclusionConstraint(
                name="ot_case_no_visit_overlap",
                expressions=[("visit", RangeOperators.EQUAL), SLOT_OVERLAPS],
                condition=HOLDS_SLOT,
            ),
            models.UniqueConstraint(
                name="ot_case_one_in_progress_per_room",
                fields=["ot_room"],
                condition=Q(status="in_progress"),
            ),
            models.UniqueConstraint(
                name="ot_case_one_in_progress_per_visit",
                fields=["visit"],
                condition=Q(status="in_progress"),
            ),
            models.CheckConstraint(
                name="ot_case_slot_is_complete",
                condition=~HOLDS_SLOT
                | Q(
                    ot_room__isnull=False,
                    scheduled_at__isnull=False,
                    scheduled_end_at__isnull=False,
                ),
            ),
        ]
        indexes = [
            models.Index(name="ot_case_open", fields=["facility", "status"], condition=IS_OPEN),
            models.Index(name="ot_case_scheduled_at", fields=["facility", "scheduled_at"]),
            models.Index(name="ot_case_ended_at", fields=["facility", "ended_at"]),
        ]
