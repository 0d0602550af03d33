import uuid
from datetime import date, datetime
from decimal import Decimal

from django.db.models.functions import TruncDate
from django.utils import timezone

from wardbook.billing.models import ChargeLine, ChargeSource, PriceItem
from wardbook.billing.selectors import calculate_total_amount
from wardbook.core.models import update_row
from wardbook.facilities.models import StaffProfile
from wardbook.visits.models import Visit


def create_charge_line(
    author: StaffProfile,
    visit: Visit,
    *,
    source: ChargeSource,
    description: str,
    amount: Decimal,
    quantity: int = 1,
    price_item: PriceItem | None = None,
    ot_case_id: uuid.UUID | None = None,
    original_discount_id: uuid.UUID | None = None,
    service_date: date | None = None,
    id: uuid.UUID | None = None,
) -> ChargeLine:
    """Bill the locked `visit`. `service_date` defaults to today, or to the date of discharge."""
    return ChargeLine.objects.create(
        id=id or uuid.uuid4(),
        facility_id=visit.facility_id,
        author=author,
        visit=visit,
        source=source,
        price_item=price_item,
        ot_case_id=ot_case_id,
        original_discount_id=original_discount_id,
        description=description,
        amount=amount,
        quantity=quantity,
        service_date=service_date or timezone.localdate(visit.discharged_at or timezone.now()),
        ward_id=visit.ward_id,
        primary_doctor_id=visit.primary_doctor_id,
    )


def clamp_manual_service_dates(visit: Visit, discharged_at: datetime) -> None:
    """Give the date of `discharged_at` to the locked `visit`'s manual lines of later dates."""
    discharge_date = timezone.localdate(discharged_at)
    lines = visit.charge_lines.filter(source=ChargeSource.MANUAL, service_date__gt=discharge_date)
    lines.update(service_date=discharge_date)


def restore_manual_service_dates(visit: Visit) -> None:
    """Give each manual line of the locked, reopened `visit` the date on which it was entered."""
    lines = visit.charge_lines.filter(source=ChargeSource.MANUAL)
    lines.update(service_date=TruncDate("created_at"))


def reduce_excess_discounts(visit: Visit) -> None:
    """Reduce the latest discounts of the locked `visit` until its total is not negative."""
    lines = list(visit.charge_lines.filter(voided_at=None).order_by("-created_at"))
    total_amount = calculate_total_amount(lines)
    for discount in (line for line in lines if line.is_discount):
        if total_amount >= 0:
            return
        update_row(discount, voided_at=timezone.now())
        total_amount -= discount.total_amount
        if total_amount > 0:
            create_charge_line(
                discount.author,
                visit,
                source=ChargeSource.MANUAL,
                description=discount.description,
                amount=-total_amount,
                original_discount_id=discount.original_discount_id or discount.id,
            )


def restore_reduced_discounts(visit: Visit) -> None:
    """Undo `reduce_excess_discounts`, except where an admin has voided the reduced discount."""
    discounts = visit.charge_lines.filter(amount__lt=0)
    reduced_discounts = discounts.exclude(original_discount=None)
    withdrawn_ids = reduced_discounts.exclude(voided_by=None).values("original_discount_id")
    original_discounts = discounts.filter(original_discount=None, voided_by=None)

    reduced_discounts.filter(voided_at=None).update(voided_at=timezone.now())
    original_discounts.exclude(id__in=withdrawn_ids).update(voided_at=None)
    reduce_excess_discounts(visit)
