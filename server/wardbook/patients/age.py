from dataclasses import dataclass
from datetime import date
from functools import lru_cache

from dateutil.relativedelta import relativedelta
from django.db import models


class AgeUnit(models.TextChoices):
    YEARS = "years"
    MONTHS = "months"
    DAYS = "days"


@dataclass(frozen=True)
class Age:
    value: int
    unit: AgeUnit
    completed_years: int


@lru_cache(maxsize=4096)
def calculate_age(birth_date: date, reference_date: date) -> Age:
    """Return years from the age of two, else months, else days. The value is never 0."""
    elapsed = relativedelta(reference_date, birth_date)
    if elapsed.years >= 2:
        return Age(elapsed.years, AgeUnit.YEARS, elapsed.years)
    if month_count := elapsed.years * 12 + elapsed.months:
        return Age(month_count, AgeUnit.MONTHS, elapsed.years)
    return Age(max(elapsed.days, 1), AgeUnit.DAYS, elapsed.years)
