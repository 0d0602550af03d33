from django.utils import timezone

from wardbook.adt.models import TransferRequest, TransferStatus, TransferTarget
from wardbook.billing.services.bed_days import reconcile_bed_day_charges
from wardbook.core.errors import InvalidFieldError
from wardbook.core.events import Resource, publish_change
from wardbook.core.models import update_row
from wardbook.visits.services import occupy_bed, release_bed
from wardbook.wards.models import Bed, Ward
from wardbook.wards.services.bed_status import lock_beds, require_free_bed

BED_TARGETS = (TransferTarget.ICU, TransferTarget.VENTILATOR, TransferTarget.WARD)


def validate_target_ward(target_kind: str, target_ward: Ward | None) -> None:
    if target_ward is None:
        if target_kind == TransferTarget.WARD:
            raise InvalidFieldError(
                "target_ward_id", "required", "target_ward_id is required for target_kind ward."
            )
    elif not target_ward.active:
        raise InvalidFieldError("target_ward_id", "does_not_exist", "The target ward is inactive.")
    elif target_kind not in (TransferTarget.WARD, target_ward.ward_type.kind):
        raise InvalidFieldError(
            "target_ward_id", "target_mismatch", f"target_ward_id is not of kind {target_kind}."
        )


def move_to_bed(transfer: TransferRequest, bed: Bed | None) -> None:
    """Move the locked visit of `transfer` to `bed`, which must match the requested target."""
    if bed is None:
        raise InvalidFieldError("bed_id", "required", "bed_id is required for a bed transfer.")
    if not is_in_target(transfer, bed):
        raise InvalidFieldError(
            "bed_id", "target_mismatch", "bed_id is not of the requested target_kind or ward."
        )
    visit = transfer.visit
    locked_beds = lock_beds(visit.bed_id, bed.id)
    require_free_bed(locked_beds[bed.id])

    moved_at = timezone.now()
    release_bed(visit, locked_beds[visit.bed_id], moved_at)
    occupy_bed(visit, locked_beds[bed.id], moved_at)
    update_row(visit, bed=bed, ward=bed.ward)
    update_row(transfer, target_bed=bed, target_ward=bed.ward)
    # A pending OT or dialysis request tells staff from which bed to fetch the patient.
    other_transfers = visit.transfers.filter(status=TransferStatus.PENDING).exclude(id=transfer.id)
    other_transfers.update(from_bed=bed, from_ward=bed.ward)
    reconcile_bed_day_charges(visit)
    publish_change(visit.facility_id, [Resource.BEDS, Resource.OT_CASES])


def is_in_target(transfer: TransferRequest, bed: Bed) -> bool:
    if transfer.target_ward_id is not None:
        return bed.ward_id == transfer.target_ward_id
    return bed.ward.ward_type.kind == transfer.target_kind
