from collections.abc import Iterable
from decimal import Decimal

from wardbook.billing.models import ChargeLine


def calculate_total_amount(lines: Iterable[ChargeLine]) -> Decimal:
    return sum((line.total_amount for line in lines if line.voided_at is None), Decimal("0.00"))
