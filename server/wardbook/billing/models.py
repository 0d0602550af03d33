from decimal import Decimal

from django.db import models
from django.db.models import Q
from django.db.models.functions import Upper

from wardbook.core.limits import MAX_IDENTIFIER_LENGTH, MAX_NAME_LENGTH
from wardbook.facilities.models import AuthoredModel, FacilityModel, StaffProfile
from wardbook.visits.models import Visit
from wardbook.wards.models import Ward


class PriceCategory(models.TextChoices):
    ADMISSION = "admission"
    BED = "bed"
    PROCEDURE = "procedure"
    OTHER = "other"


class PriceItem(FacilityModel):
    code = models.CharField(max_length=MAX_IDENTIFIER_LENGTH)
    name = models.CharField(max_length=MAX_NAME_LENGTH)
    amount = models.DecimalField(max_digits=9, decimal_places=2)
    category = models.CharField(choices=PriceCategory)
    active = models.BooleanField(default=True)

    class Meta:
        constraints = [
            models.UniqueConstraint("facility", Upper("code"), name="price_item_unique_code"),
            models.UniqueConstraint(
                name="price_item_one_active_admission",
                fields=["facility"],
                condition=Q(category="admission", active=True),
            ),
        ]


class ChargeSource(models.TextChoices):
    ADMISSION = "admission"
    BED_DAY = "bed_day"
    OT = "ot"
    MANUAL = "manual"


class ChargeLine(AuthoredModel):
    """A billed amount. The author of a bed-day line is the person who admitted the patient."""

    visit = models.ForeignKey(Visit, models.PROTECT, related_name="charge_lines")
    source = models.CharField(choices=ChargeSource)
    price_item = models.ForeignKey(PriceItem, models.PROTECT, null=True, related_name="+")
    ot_case = models.ForeignKey(
        "ot_cases.OtCase", models.PROTECT, null=True, related_name="charge_lines"
    )
    description = models.TextField()
    # Negative for a discount.
    amount = models.DecimalField(max_digits=9, decimal_places=2)
    quantity = models.PositiveIntegerField(default=1)
    service_date = models.DateField()
    # Copied from the visit, so that later changes do not rewrite past revenue.
    ward = models.ForeignKey(Ward, models.PROTECT, related_name="+")
    primary_doctor = models.ForeignKey(StaffProfile, models.PROTECT, related_name="+")
    # Set on the smaller discount that replaces one which exceeded the charges.
    original_discount = models.ForeignKey(
        "self", models.PROTECT, null=True, related_name="+", db_index=False
    )
    voided_at = models.DateTimeField(null=True)
    # Null on a voided line means that reconciliation voided it, so its date can be posted again.
    voided_by = models.ForeignKey(StaffProfile, models.PROTECT, null=True, related_name="+")
    void_reason = models.TextField(blank=True)

    class Meta:
        constraints = [
            models.UniqueConstraint(
                name="charge_line_one_bed_day_per_date",
                fields=["visit", "service_date"],
                condition=Q(source="bed_day", voided_at=None),
            ),
            models.CheckConstraint(
                name="charge_line_positive_quantity", condition=Q(quantity__gt=0)
            ),
        ]
        indexes = [
            models.Index(name="charge_line_service_date", fields=["facility", "service_date"])
        ]

    @property
    def total_amount(self) -> Decimal:
        return self.amount * self.quantity

    @property
    def is_discount(self) -> bool:
        return self.amount < 0
