from datetime import datetime, timedelta
from functools import cached_property

from django.db import models

from wardbook.core.models import BaseModel
from wardbook.facilities.models import AuthoredModel, StaffProfile
from wardbook.visits.models import Visit

NOTE_EDIT_WINDOW = timedelta(minutes=30)


class ConsciousnessLevel(models.TextChoices):
    ALERT = "alert"
    CONFUSED = "confused"
    VOICE = "voice"
    PAIN = "pain"
    UNRESPONSIVE = "unresponsive"


class Flag(models.TextChoices):
    RED = "red"
    AMBER = "amber"


class News2Risk(models.TextChoices):
    LOW = "low"
    LOW_MEDIUM = "low_medium"
    MEDIUM = "medium"
    HIGH = "high"


class Measurements(models.Model):
    pulse = models.PositiveSmallIntegerField(null=True)
    sys_bp = models.PositiveSmallIntegerField(null=True)
    dia_bp = models.PositiveSmallIntegerField(null=True)
    # Two decimal places let a value typed to 0.1 °F read back unchanged.
    temp_c = models.DecimalField(max_digits=4, decimal_places=2, null=True)
    spo2 = models.PositiveSmallIntegerField(null=True)
    resp_rate = models.PositiveSmallIntegerField(null=True)
    is_on_oxygen = models.BooleanField(null=True)
    consciousness_level = models.CharField(choices=ConsciousnessLevel, null=True)

    class Meta:
        abstract = True


MEASUREMENT_FIELDS = tuple(field.name for field in Measurements._meta.fields)


class Vitals(AuthoredModel, Measurements):
    visit = models.ForeignKey(Visit, models.PROTECT, related_name="vitals", db_index=False)
    taken_at = models.DateTimeField()
    entered_in_error_at = models.DateTimeField(null=True)
    entered_in_error_by = models.ForeignKey(
        StaffProfile, models.PROTECT, null=True, related_name="+", db_index=False
    )
    entered_in_error_reason = models.TextField(blank=True)

    class Meta:
        indexes = [models.Index(name="vitals_visit_taken_at", fields=["visit", "-taken_at"])]

    # `list_vitals` fills both properties through annotations, which loads no staff profiles.
    @cached_property
    def author_name(self) -> str:
        return self.author.name

    @cached_property
    def entered_in_error_by_name(self) -> str | None:
        return self.entered_in_error_by.name if self.entered_in_error_by else None


class LatestVitals(Measurements):
    """The latest value of each measurement, recomputed with each vitals write.

    The row exists only while the visit has an entry that is not marked as an error.
    """

    visit = models.OneToOneField(
        Visit, models.CASCADE, primary_key=True, related_name="latest_vitals"
    )
    taken_at = models.DateTimeField()
    # Maps the name of each value that was taken before `taken_at` to its ISO timestamp.
    older_value_times = models.JSONField(default=dict, db_default={})
    # Maps the name of each abnormal measurement to its Flag; `flag` is the most severe of them.
    flags = models.JSONField(default=dict)
    flag = models.CharField(choices=Flag, null=True)
    # From the latest complete entry, which can be older than `taken_at`.
    news2_score = models.PositiveSmallIntegerField(null=True)
    news2_risk = models.CharField(choices=News2Risk, null=True)
    news2_taken_at = models.DateTimeField(null=True)
    previous_news2_score = models.PositiveSmallIntegerField(null=True)


class Complaint(AuthoredModel):
    visit = models.ForeignKey(Visit, models.PROTECT, related_name="complaints")
    text = models.TextField()
    onset = models.DateField(null=True)


class NoteKind(models.TextChoices):
    PROGRESS = "progress"
    PROCEDURE = "procedure"
    TRANSFER = "transfer"
    DISCHARGE = "discharge"


class ClinicalNote(AuthoredModel):
    visit = models.ForeignKey(Visit, models.PROTECT, related_name="notes")
    text = models.TextField()
    kind = models.CharField(choices=NoteKind)
    # Earlier than `created_at` for a note that waited in the phone's sync queue.
    written_at = models.DateTimeField()
    edited_at = models.DateTimeField(null=True)
    corrects_note = models.ForeignKey("self", models.PROTECT, null=True, related_name="corrections")

    @property
    def editable_until(self) -> datetime:
        return self.written_at + NOTE_EDIT_WINDOW


class NoteRevision(BaseModel):
    """The text that a note had before an edit."""

    note = models.ForeignKey(ClinicalNote, models.PROTECT, related_name="revisions")
    text = models.TextField()
