from collections.abc import Iterable
from decimal import Decimal

from django.db.models import Q

from wardbook.billing.models import ChargeLine
from wardbook.visits.models import Visit


def calculate_total_amount(lines: Iterable[ChargeLine]) -> Decimal:
    return sum((line.total_amount for line in lines if line.voided_at is None), Decimal("0.00"))


def list_charge_lines(visit: Visit) -> list[ChargeLine]:
    """Return the lines in date order, except those that reconciliation voided."""
    lines = visit.charge_lines.filter(Q(voided_at=None) | Q(voided_by__isnull=False))
    lines = lines.select_related("author", "voided_by")
    return list(lines.order_by("service_date", "created_at", "source", "id"))
