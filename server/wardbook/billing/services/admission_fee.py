from decimal import Decimal

from django.utils import timezone

from wardbook.billing.models import ChargeSource, PriceCategory, PriceItem
from wardbook.billing.services.charges import create_charge_line
from wardbook.visits.models import Visit


def post_admission_fee(visit: Visit, fee_override: Decimal | None) -> None:
    """Charge `fee_override`, else the active admission item, else nothing."""
    price_item = PriceItem.objects.filter(
        facility_id=visit.facility_id, category=PriceCategory.ADMISSION, active=True
    ).first()
    listed_fee = price_item.amount if price_item else None
    amount = listed_fee if fee_override is None else fee_override
    if amount is None:
        return
    create_charge_line(
        visit.author,
        visit,
        source=ChargeSource.ADMISSION,
        price_item=price_item,
        description=price_item.name if price_item else "Admission fee",
        amount=amount,
        service_date=timezone.localdate(visit.admitted_at),
    )
