import uuid
from decimal import Decimal

from django.db import transaction

from wardbook.audit.services import record_audit_event
from wardbook.billing.models import PriceItem
from wardbook.core.errors import ApiError, InvalidFieldError, map_constraint_errors
from wardbook.core.models import get_changed_values, lock_row, update_row
from wardbook.facilities.models import StaffProfile


@transaction.atomic
def create_price_item(
    actor: StaffProfile,
    *,
    code: str,
    name: str,
    amount: Decimal,
    category: str,
    id: uuid.UUID | None = None,
) -> PriceItem:
    with map_constraint_errors(build_price_item_errors()):
        price_item = PriceItem.objects.create(
            id=id or uuid.uuid4(),
            facility=actor.facility,
            code=code,
            name=name,
            amount=amount,
            category=category,
        )
    record_audit_event(actor, "price_item.created", price_item, name=name, amount=amount)
    return price_item


@transaction.atomic
def update_price_item(actor: StaffProfile, item: PriceItem, **values: object) -> PriceItem:
    """Edit `item`. Charge lines keep the description and amount with which they were posted."""
    item = lock_row(item)
    changes = get_changed_values(item, values)
    with map_constraint_errors(build_price_item_errors()):
        update_row(item, **changes)

    if changes.keys() - {"active"}:
        record_audit_event(actor, "price_item.updated", item, name=item.name, amount=item.amount)
    if changes.get("active") is True:
        record_audit_event(actor, "price_item.reactivated", item, name=item.name)
    if changes.get("active") is False:
        record_audit_event(actor, "price_item.deactivated", item, name=item.name)
    return item


def build_price_item_errors() -> dict[str, ApiError]:
    return {
        "price_item_unique_code": InvalidFieldError("code", "code_in_use", "code is in use."),
        "price_item_one_active_admission": InvalidFieldError(
            "category", "admission_item_exists", "An active item of category admission exists."
        ),
    }
