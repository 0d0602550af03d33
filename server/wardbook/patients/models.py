from datetime import date

from django.contrib.postgres.indexes import GinIndex
from django.db import models
from django.db.models import Func, Q, Value
from django.db.models.functions import Upper
from django.utils import timezone

from wardbook.core.limits import MAX_IDENTIFIER_LENGTH, MAX_NAME_LENGTH
from wardbook.core.text import JOINERS
from wardbook.facilities.models import AuthoredModel, Facility
from wardbook.patients.age import Age, calculate_age

GENERATED_ID_LENGTH = 6


class Sex(models.TextChoices):
    MALE = "male"
    FEMALE = "female"
    OTHER = "other"


class Patient(AuthoredModel):
    org_patient_id = models.CharField(max_length=MAX_IDENTIFIER_LENGTH)
    abha = models.CharField(max_length=14, null=True)
    name = models.CharField(max_length=MAX_NAME_LENGTH)
    # `name` in upper case and without JOINERS, which only some keyboards insert.
    search_name = models.GeneratedField(
        expression=Upper(Func("name", Value(JOINERS), Value(""), function="TRANSLATE")),
        output_field=models.TextField(),
        db_persist=True,
    )
    sex = models.CharField(choices=Sex)
    # For a typed age, this is the date of entry minus that age, so the age advances with time.
    birth_date = models.DateField()
    is_birth_date_estimated = models.BooleanField(default=False)
    # Null for a patient who is unidentified or has no phone.
    mobile = models.CharField(max_length=10, null=True)
    address = models.TextField(blank=True)
    allergies = models.TextField(blank=True)

    class Meta:
        constraints = [
            models.UniqueConstraint(
                "facility", Upper("org_patient_id"), name="patient_unique_org_patient_id"
            ),
            models.UniqueConstraint(
                name="patient_unique_abha",
                fields=["facility", "abha"],
                condition=Q(abha__isnull=False),
            ),
        ]
        indexes = [
            models.Index(name="patient_mobile", fields=["facility", "mobile"]),
            GinIndex(
                name="patient_name_trigrams", fields=["search_name"], opclasses=["gin_trgm_ops"]
            ),
        ]

    @property
    def is_incomplete(self) -> bool:
        return self.mobile is None

    @property
    def dob(self) -> date | None:
        return None if self.is_birth_date_estimated else self.birth_date

    @property
    def age(self) -> Age:
        return calculate_age(self.birth_date, timezone.localdate())

    @property
    def age_years(self) -> int:
        return self.age.completed_years


class PatientIdSequence(models.Model):
    """The last number from which a facility's `org_patient_id` was generated."""

    facility = models.OneToOneField(Facility, models.CASCADE, primary_key=True, related_name="+")
    last_number = models.PositiveIntegerField(default=0)
