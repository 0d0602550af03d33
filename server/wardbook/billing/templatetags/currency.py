from decimal import Decimal

from django import template
from django.utils import numberformat

register = template.Library()

# Three digits, then groups of two; 0 repeats the previous size.
INDIAN_DIGIT_GROUPING = (3, 2, 0)


@register.filter
def format_rupees(amount: Decimal) -> str:
    """Return `₹1,25,000.00`."""
    digits = numberformat.format(
        abs(amount),
        decimal_sep=".",
        decimal_pos=2,
        grouping=INDIAN_DIGIT_GROUPING,
        thousand_sep=",",
        force_grouping=True,
    )
    return f"−₹{digits}" if amount < 0 else f"₹{digits}"
