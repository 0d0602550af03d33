from collections.abc import Sequence
from decimal import Decimal

from django.db import transaction

from wardbook.audit.services import record_audit_event
from wardbook.core.errors import ApiError, InvalidFieldError, map_constraint_errors
from wardbook.core.events import Resource, publish_change
from wardbook.facilities.models import StaffProfile
from wardbook.wards.models import Bed, Ward, WardType


def build_duplicate_errors() -> dict[str, ApiError]:
    name_error = InvalidFieldError("name", "name_in_use", "name is already in use.")
    label_error = InvalidFieldError("label", "label_in_use", "label is already in use in the ward.")
    return {
        "ward_type_unique_name": name_error,
        "ward_unique_name": name_error,
        "bed_unique_label": label_error,
    }


@transaction.atomic
def create_ward_type(
    actor: StaffProfile,
    *,
    name: str,
    kind: str,
    daily_rate: Decimal,
    vitals_interval_hours: int | None = None,
) -> WardType:
    with map_constraint_errors(build_duplicate_errors()):
        ward_type = WardType.objects.create(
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
def create_ward(actor: StaffProfile, *, name: str, ward_type: WardType) -> Ward:
    with map_constraint_errors(build_duplicate_errors()):
        ward = Ward.objects.create(facility=actor.facility, name=name, ward_type=ward_type)
    record_audit_event(actor, "ward.created", ward, name=name)
    return ward


@transaction.atomic
def create_beds(actor: StaffProfile, *, ward: Ward, labels: Sequence[str]) -> list[Bed]:
    with map_constraint_errors(build_duplicate_errors()):
        beds = Bed.objects.bulk_create(
            Bed(facility=actor.facility, ward=ward, label=label) for label in labels
        )
    record_audit_event(actor, "ward.beds_added", ward, name=ward.name, count=len(beds))
    publish_change(actor.facility_id, [Resource.DASHBOARD, Resource.BEDS])
    return beds
