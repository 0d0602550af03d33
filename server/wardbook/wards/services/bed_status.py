from uuid import UUID

from django.utils import timezone

from wardbook.core.errors import ConflictError
from wardbook.core.models import update_row
from wardbook.wards.models import Bed, BedStatus


def lock_beds(*bed_ids: UUID) -> dict[UUID, Bed]:
    """Lock beds in id order, so that two transfers between the same beds cannot deadlock."""
    beds = Bed.objects.select_for_update(no_key=True).filter(id__in=bed_ids).order_by("id")
    return {bed.id: bed for bed in beds}


def require_free_bed(bed: Bed) -> None:
    if bed.status != BedStatus.FREE or not bed.active or not bed.ward.active:
        raise ConflictError(
            "bed_unavailable", f"Bed {bed.id} is not free or not active.", bed_label=bed.label
        )


def set_bed_status(bed: Bed, status: BedStatus) -> None:
    update_row(bed, status=status, status_changed_at=timezone.now())
