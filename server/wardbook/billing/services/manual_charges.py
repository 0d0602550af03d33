"""The changes that people make to a bill: charges, discounts and voids."""

from decimal import Decimal
from uuid import UUID

from django.db import transaction
from django.utils import timezone

from wardbook.audit.services import record_audit_event
from wardbook.billing.models import ChargeLine, ChargeSource, PriceItem
from wardbook.billing.selectors import calculate_total_amount
from wardbook.billing.services.bed_days import reconcile_bed_day_charges
from wardbook.billing.services.charges import create_charge_line
from wardbook.core.errors import ConflictError, InvalidFieldError, require_status
from wardbook.core.events import publish_change
from wardbook.core.models import update_row
from wardbook.facilities.models import StaffProfile
from wardbook.facilities.roles import Permission, has_permission, require_permission
from wardbook.visits.models import Visit, VisitStatus
from wardbook.visits.services import lock_visit


@transaction.atomic
def add_charge(
    actor: StaffProfile,
    visit_id: UUID,
    *,
    id: UUID | None = None,
    price_item: PriceItem | None = None,
    description: str | None = None,
    amount: Decimal | None = None,
    quantity: int = 1,
) -> ChargeLine:
    """Charge `price_item`. Only an admin can type a `description` or an `amount`."""
    if description is not None or amount is not None:
        require_permission(actor, Permission.OVERRIDE_CHARGES)
    if price_item is not None:
        description = description or price_item.name
        amount = price_item.amount if amount is None else amount
    if description is None or amount is None:
        field_name = "description" if description is None else "amount"
        raise InvalidFieldError(
            field_name, "required", f"{field_name} is required without price_item_id."
        )

    visit = lock_editable_visit(actor, visit_id)
    line = create_charge_line(
        actor,
        visit,
        id=id,
        source=ChargeSource.MANUAL,
        price_item=price_item,
        description=description,
        amount=amount,
        quantity=quantity,
    )
    record_audit_event(
        actor,
        "charge.added",
        line,
        patient_id=visit.patient_id,
        description=description,
        amount=line.total_amount,
    )
    publish_change(actor.facility_id, [], visit_id=visit.id)
    return line


@transaction.atomic
def add_discount(
    actor: StaffProfile, visit_id: UUID, *, amount: Decimal, reason: str, id: UUID | None = None
) -> ChargeLine:
    visit = lock_editable_visit(actor, visit_id)
    total_amount = calculate_total_amount(visit.charge_lines.all())
    if amount > total_amount:
        raise InvalidFieldError(
            "amount",
            "discount_exceeds_total",
            f"amount is {amount}, but the total is {total_amount}.",
            total_amount=str(total_amount),
        )
    line = create_charge_line(
        actor, visit, id=id, source=ChargeSource.MANUAL, description=reason, amount=-amount
    )
    record_audit_event(
        actor, "charge.discounted", line, patient_id=visit.patient_id, amount=amount, reason=reason
    )
    publish_change(actor.facility_id, [], visit_id=visit.id)
    return line


@transaction.atomic
def void_charge(actor: StaffProfile, line: ChargeLine, *, reason: str) -> ChargeLine:
    visit = lock_editable_visit(actor, line.visit_id)
    line.refresh_from_db()
    if line.voided_at is not None:
        raise ConflictError("invalid_state", f"Charge line {line.id} is already voided.")
    if line.total_amount > calculate_total_amount(visit.charge_lines.all()):
        raise ConflictError(
            "total_below_zero", f"Voiding charge line {line.id} would make the total negative."
        )
    update_row(line, voided_at=timezone.now(), voided_by=actor, void_reason=reason)
    record_audit_event(
        actor,
        "charge.voided",
        line,
        patient_id=visit.patient_id,
        description=line.description,
        amount=line.total_amount,
        reason=reason,
    )
    publish_change(actor.facility_id, [], visit_id=visit.id)
    return line


def lock_editable_visit(actor: StaffProfile, visit_id: UUID) -> Visit:
    """Lock a visit whose bill `actor` may change, and bring its bed-day lines up to date."""
    visit = lock_visit(actor.facility_id, visit_id)
    require_status(visit, VisitStatus.ACTIVE, VisitStatus.DISCHARGED)
    if visit.status == VisitStatus.ACTIVE:
        reconcile_bed_day_charges(visit)
    elif not has_permission(actor, Permission.OVERRIDE_CHARGES):
        raise ConflictError("bill_closed", f"Visit {visit.id} is discharged.")
    return visit
