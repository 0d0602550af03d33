"""Serializer fields that hold the input rules shared by several apps."""

import re
from datetime import date, datetime
from decimal import Decimal
from typing import Any

from rest_framework import serializers
from rest_framework.fields import empty

from wardbook.core.limits import MAX_AMOUNT, MAX_NAME_LENGTH
from wardbook.core.text import (
    normalize_digits,
    normalize_mobile,
    normalize_whitespace,
    remove_invisible_characters,
)

SUPPORTED_YEARS = range(2000, 2100)
DATE_ONLY_PATTERN = re.compile(r"[\d-]+")
CURRENCY_MARKER_PATTERN = re.compile(r"^(₹|rs\.?|inr)\s*|\s*/-$", re.IGNORECASE)
GROUPED_AMOUNT_PATTERN = re.compile(r"\d{1,3}(,\d{2,3})*,\d{3}(\.\d*)?")


class TextField(serializers.CharField):
    """Typed or pasted text, which is blank if it has no visible character."""

    def run_validation(self, data: Any = empty) -> Any:
        is_blank = isinstance(data, str) and not remove_invisible_characters(data).strip()
        return super().run_validation("" if is_blank else data)


class MobileField(TextField):
    default_error_messages = {"invalid_mobile": "Expected a 10-digit Indian mobile number."}

    def to_internal_value(self, data: Any) -> str:
        return normalize_mobile(super().to_internal_value(data)) or self.fail("invalid_mobile")


class NameField(TextField):
    """One line of text with normalized whitespace."""

    def __init__(self, *, max_length: int = MAX_NAME_LENGTH, **kwargs: Any) -> None:
        super().__init__(max_length=max_length, **kwargs)

    def to_internal_value(self, data: Any) -> str:
        return normalize_whitespace(super().to_internal_value(data))


class MoneyField(serializers.DecimalField):
    """A rupee amount in a request. Accepts `₹1,25,000/-`; rejects the ambiguous `1,50`."""

    def __init__(self, *, min_value: Decimal = Decimal(0), **kwargs: Any) -> None:
        super().__init__(
            max_digits=20, decimal_places=2, min_value=min_value, max_value=MAX_AMOUNT, **kwargs
        )

    def to_internal_value(self, data: Any) -> Decimal:
        text = CURRENCY_MARKER_PATTERN.sub("", normalize_digits(normalize_whitespace(str(data))))
        if GROUPED_AMOUNT_PATTERN.fullmatch(text):
            text = text.replace(",", "")
        return super().to_internal_value(text)


class TotalAmountField(serializers.DecimalField):
    """A sum of rupee amounts, which can exceed the limit of one amount."""

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(max_digits=20, decimal_places=2, **kwargs)


class TimestampField(serializers.DateTimeField):
    """A time in a request. Rejects a date alone, which the base class would read as midnight."""

    def to_internal_value(self, value: Any) -> datetime:
        if DATE_ONLY_PATTERN.fullmatch(str(value)):
            self.fail("invalid", format="YYYY-MM-DDThh:mm:ss+HH:MM")
        return super().to_internal_value(value)


class FilterDateField(serializers.DateField):
    """A date in a query string, bounded so that date arithmetic on it cannot overflow."""

    default_error_messages = {"unsupported_year": "Expected a year from 2000 to 2099."}

    def to_internal_value(self, data: Any) -> date:
        value = super().to_internal_value(data)
        return value if value.year in SUPPORTED_YEARS else self.fail("unsupported_year")
