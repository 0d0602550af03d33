from django.db import models
from django.db.models import Q

from wardbook.accounts.models import Role, User
from wardbook.core.limits import MAX_IDENTIFIER_LENGTH, MAX_NAME_LENGTH
from wardbook.core.models import BaseModel


class TemperatureUnit(models.TextChoices):
    CELSIUS = "celsius"
    FAHRENHEIT = "fahrenheit"


class Facility(BaseModel):
    name = models.CharField(max_length=MAX_NAME_LENGTH)
    type = models.CharField(max_length=MAX_NAME_LENGTH)
    city = models.CharField(max_length=MAX_NAME_LENGTH)
    state = models.CharField(max_length=MAX_NAME_LENGTH)
    licence_no = models.CharField(max_length=MAX_IDENTIFIER_LENGTH)
    created_by = models.ForeignKey(User, models.PROTECT, related_name="+")
    logo = models.ImageField(upload_to="logos", blank=True)
    vitals_interval_hours = models.PositiveSmallIntegerField(default=4)
    session_timeout_hours = models.PositiveSmallIntegerField(default=14)
    temperature_unit = models.CharField(choices=TemperatureUnit, default=TemperatureUnit.CELSIUS)
    summary_email = models.EmailField(blank=True)

    class Meta:
        constraints = [
            models.CheckConstraint(
                name="facility_session_timeout_range",
                condition=Q(session_timeout_hours__range=(1, 24)),
            )
        ]


class FacilityModel(BaseModel):
    """A row that belongs to one facility. Every query filters by it."""

    facility = models.ForeignKey(Facility, models.PROTECT, related_name="+")

    class Meta:
        abstract = True


def is_treating_role(role: str, *, is_clinician: bool) -> bool:
    return role == Role.DOCTOR or (role == Role.ADMIN and is_clinician)


class StaffProfile(FacilityModel):
    user = models.ForeignKey(User, models.PROTECT, related_name="staff_profiles")
    name = models.CharField(max_length=MAX_NAME_LENGTH)
    role = models.CharField(choices=Role)
    registration_no = models.CharField(max_length=MAX_IDENTIFIER_LENGTH, blank=True)
    # Marks an admin who also treats patients. It has no effect on other roles.
    is_clinician = models.BooleanField(default=False)
    active = models.BooleanField(default=True)
    # Null while the person is invited and has not opened the facility.
    joined_at = models.DateTimeField(null=True)

    class Meta:
        constraints = [
            models.UniqueConstraint(name="staff_profile_unique_user", fields=["facility", "user"])
        ]

    @property
    def is_treating_doctor(self) -> bool:
        """Whether this person can be a primary doctor or a surgeon."""
        return is_treating_role(self.role, is_clinician=self.is_clinician)


class AuthoredModel(FacilityModel):
    """A row whose creation only its author can retry. See `FacilityViewSet.create_idempotently`."""

    author = models.ForeignKey(StaffProfile, models.PROTECT, related_name="+", db_index=False)

    class Meta:
        abstract = True
