from decimal import Decimal

import pytest
from rest_framework.exceptions import ValidationError

from wardbook.core.fields import MoneyField
from wardbook.core.text import normalize_mobile


@pytest.mark.parametrize(
    "text",
    [
        "+91 98765-43210",
        "09876543210",
        "919876543210",
        "९८७६५४३२१०",
        "\u202a98765\u00a043210\u202c",
        "+91 \u200e98765 \u200e43210",
    ],
)
def test_mobile_formats_are_equivalent(text):
    assert normalize_mobile(text) == "9876543210"


@pytest.mark.parametrize("text", ["", "98765", "1234567890", "+1 9876543210", "98765ABCDE"])
def test_invalid_mobile_is_rejected(text):
    assert normalize_mobile(text) is None


@pytest.mark.parametrize(
    "text", ["125000", "1,25,000", "₹ 125,000.00", "Rs. 1,25,000/-", "१२५०००", "\u200e₹1,25,000"]
)
def test_amount_formats_are_equivalent(text):
    assert MoneyField().run_validation(text) == Decimal("125000.00")


@pytest.mark.parametrize("text", ["1,50", "-1", "1.005", "10000000", "NaN"])
def test_invalid_amount_is_rejected(text):
    with pytest.raises(ValidationError):
        MoneyField().run_validation(text)
