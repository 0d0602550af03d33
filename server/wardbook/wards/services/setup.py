"""Creates and edits ward types, wards and beds. Rows are locked in that order."""

import textwrap
import uuid
from collections import Counter
from collections.abc import Sequence
from decimal import Decimal

from django.db import transaction
from django.db.models import QuerySet

from wardbook.audit.services import record_audit_event
from wardbook.core.errors import ApiError, ConflictError, InvalidFieldError, map_constraint_errors
from wardbook.core.events import Resource, publish_change
from wardbook.core.models import get_changed_values, lock_row, update_row
from wardbook.facilities.models import StaffProfile
from wardbook.wards.models import Bed, BedStatus, Ward, WardType
from wardbook.wards.services.bed_status import lock_beds, publish_bed_change

MAX_BEDS_PER_RANGE = 200
# These resources show ward names, bed labels or vitals intervals.
EDITED_RESOURCES = (
    Resource.WARDS,
    Resource.DASHBOARD,
    Resource.BEDS,
    Resource.VISITS,
    Resource.TRANSFERS,
)


@transaction.atomic
def create_ward_type(
    actor: StaffProfile,
    *,
    name: str,
    kind: str,
    daily_rate: Decimal,
    id: uuid.UUID | None = None,
    vitals_interval_hours: int | None = None,
) -> WardType:
    with map_constraint_errors(build_duplicate_errors()):
        ward_type = WardType.objects.create(
            id=id or uuid.uuid4(),
            facility=actor.facility,
            name=name,
            kind=kind,
            daily_rate=daily_rate,
            vitals_interval_hours=vitals_interval_hours,
        )
    ward_type.rates.create(daily_rate=daily_rate)
    record_audit_event(actor, "ward_type.created", ward_type, name=name, daily_rate=daily_rate)
    return ward_type


@transaction.atomic
def update_ward_type(actor: StaffProfile, ward_type: WardType, **values: object) -> WardType:
    ward_type = lock_row(ward_type)
    changes = get_changed_values(ward_type, values)
    if "kind" in changes:
        lock_unoccupied_beds(Bed.objects.filter(ward__ward_type=ward_type))
    with map_constraint_errors(build_duplicate_errors()):
        update_row(ward_type, **changes)

    if "daily_rate" in changes:
        rate = ward_type.rates.create(daily_rate=ward_type.daily_rate)
        record_audit_event(
            actor,
            "ward_type.rate_changed",
            ward_type,
            name=ward_type.name,
            daily_rate=rate.daily_rate,
        )
    if changes.keys() - {"daily_rate"}:
        record_audit_event(actor, "ward_type.updated", ward_type, name=ward_type.name)
    publish_change(actor.facility_id, EDITED_RESOURCES)
    return ward_type


@transaction.atomic
def create_ward(
    actor: StaffProfile, *, name: str, ward_type: WardType, id: uuid.UUID | None = None
) -> Ward:
    with map_constraint_errors(build_duplicate_errors()):
        ward = Ward.objects.create(
            id=id or uuid.uuid4(), facility=actor.facility, name=name, ward_type=ward_type
        )
    record_audit_event(actor, "ward.created", ward, name=name)
    publish_change(actor.facility_id, [Resource.WARDS])
    return ward


@transaction.atomic
def update_ward(actor: StaffProfile, ward: Ward, **values: object) -> Ward:
    ward = lock_row(ward)
    changes = get_changed_values(ward, values)
    if "ward_type" in changes or changes.get("active") is False:
        lock_unoccupied_beds(ward.beds.all())
    with map_constraint_errors(build_duplicate_errors()):
        update_row(ward, **changes)

    if changes.keys() - {"active"}:
        record_audit_event(actor, "ward.updated", ward, name=ward.name)
    if changes.get("active") is True:
        record_audit_event(actor, "ward.reactivated", ward, name=ward.name)
    if changes.get("active") is False:
        record_audit_event(actor, "ward.deactivated", ward, name=ward.name)
    publish_change(actor.facility_id, EDITED_RESOURCES)
    return ward


@transaction.atomic
def create_beds(
    actor: StaffProfile, *, ward: Ward, labels: Sequence[str], id: uuid.UUID | None = None
) -> list[Bed]:
    """`id` becomes the id of the first bed."""
    bed_ids = derive_bed_ids(id or uuid.uuid4(), len(labels))
    # The lock keeps a new bed from escaping a concurrent `lock_unoccupied_beds` of its ward.
    ward = lock_row(ward)
    with map_constraint_errors(build_duplicate_errors()):
        beds = Bed.objects.bulk_create(
            Bed(id=bed_id, facility=actor.facility, ward=ward, label=label)
            for bed_id, label in zip(bed_ids, labels, strict=True)
        )
    record_audit_event(actor, "ward.beds_added", ward, name=ward.name, count=len(beds))
    publish_bed_change(actor)
    return beds


@transaction.atomic
def create_bed_range(
    actor: StaffProfile, *, ward: Ward, labels: Sequence[str], id: uuid.UUID | None = None
) -> list[Bed]:
    """Create a bed for each of `labels`, or none."""
    if len(labels) > MAX_BEDS_PER_RANGE:
        raise InvalidFieldError(
            "labels",
            "too_many_beds",
            f"labels has more than {MAX_BEDS_PER_RANGE} items.",
            max_count=MAX_BEDS_PER_RANGE,
        )
    require_unused_labels(lock_row(ward), labels)
    return create_beds(actor, ward=ward, labels=labels, id=id)


def derive_bed_ids(first_id: uuid.UUID, bed_count: int) -> list[uuid.UUID]:
    """The ids of a range follow from `first_id`, so that a retry finds all of its beds."""
    return [first_id, *(uuid.uuid5(first_id, str(index)) for index in range(1, bed_count))]


@transaction.atomic
def update_bed(actor: StaffProfile, bed: Bed, **values: object) -> Bed:
    bed = lock_row(bed)
    changes = get_changed_values(bed, values)
    if changes.get("active") is False and bed.status == BedStatus.OCCUPIED:
        raise ConflictError("bed_in_use", f"Bed {bed.id} is occupied.", bed_label=bed.label)
    with map_constraint_errors(build_duplicate_errors()):
        update_row(bed, **changes)

    if "label" in changes:
        record_audit_event(actor, "bed.updated", bed, bed_label=bed.label)
    if changes.get("active") is True:
        record_audit_event(actor, "bed.reactivated", bed, bed_label=bed.label)
    if changes.get("active") is False:
        record_audit_event(actor, "bed.deactivated", bed, bed_label=bed.label)
    publish_change(actor.facility_id, EDITED_RESOURCES)
    return bed


def lock_unoccupied_beds(beds: QuerySet[Bed]) -> None:
    """Fail if one of `beds` is occupied. An admission to them waits until the commit."""
    locked_beds = lock_beds(*beds.values_list("id", flat=True)).values()
    if occupied_count := sum(bed.status == BedStatus.OCCUPIED for bed in locked_beds):
        raise ConflictError(
            "beds_in_use", f"{occupied_count} affected beds are occupied.", count=occupied_count
        )


def require_unused_labels(ward: Ward, labels: Sequence[str]) -> None:
    stored_labels = ward.beds.values_list("label", flat=True)
    label_counts = Counter(label.lower() for label in [*stored_labels, *labels])
    if duplicates := [label for label in dict.fromkeys(labels) if label_counts[label.lower()] > 1]:
        label_list = textwrap.shorten(", ".join(duplicates), width=120, placeholder=" …")
        raise InvalidFieldError(
            "labels", "labels_in_use", f"labels has duplicates: {label_list}.", labels=label_list
        )


def build_duplicate_errors() -> dict[str, ApiError]:
    name_error = InvalidFieldError("name", "name_in_use", "name is already in use.")
    label_error = InvalidFieldError("label", "label_in_use", "label is already in use in the ward.")
    return {
        "ward_type_unique_name": name_error,
        "ward_unique_name": name_error,
        "bed_unique_label": label_error,
    }
