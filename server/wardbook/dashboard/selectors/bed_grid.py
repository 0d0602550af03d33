"""Beds with their occupants.

The rows are plain dicts in the shape of `BedSerializer`: for 500 beds, model instances and
serializer fields would take several times as long as the query.
"""

from datetime import datetime
from typing import Any

from django.db.models import FilteredRelation, Q, QuerySet
from django.utils import timezone

from wardbook.clinical.models import Flag
from wardbook.facilities.models import StaffProfile
from wardbook.facilities.roles import Permission, has_permission
from wardbook.patients.age import calculate_age
from wardbook.visits.dates import count_calendar_dates
from wardbook.visits.models import VisitStatus

COLUMNS = (
    "id",
    "ward_id",
    "ward__name",
    "ward__ward_type__kind",
    "label",
    "status",
    "status_changed_at",
    "block_reason",
    "active",
    "visit__id",
    "visit__admitted_at",
    "visit__patient__name",
    "visit__patient__sex",
    "visit__patient__birth_date",
    "visit__latest_vitals__flag",
)


def list_bed_rows(actor: StaffProfile, beds: QuerySet) -> list[dict[str, Any]]:
    """Read `beds` and their visits in one query, so that `status` and `visit_id` always agree."""
    is_active = Q(visits__facility_id=actor.facility_id, visits__status=VisitStatus.ACTIVE)
    records = beds.annotate(visit=FilteredRelation("visits", condition=is_active)).values(*COLUMNS)
    can_read_chart = has_permission(actor, Permission.READ_CHART)
    now = timezone.localtime()
    return [
        {
            "id": record["id"],
            "ward_id": record["ward_id"],
            "ward_name": record["ward__name"],
            "ward_kind": record["ward__ward_type__kind"],
            "label": record["label"],
            "status": record["status"],
            "status_changed_at": record["status_changed_at"],
            "block_reason": record["block_reason"],
            "active": record["active"],
            "visit_id": record["visit__id"],
            "occupant": build_occupant(record, now, can_read_chart=can_read_chart),
        }
        for record in records
    ]


def build_occupant(
    record: dict[str, Any], now: datetime, *, can_read_chart: bool
) -> dict[str, Any] | None:
    if record["visit__id"] is None:
        return None
    age = calculate_age(record["visit__patient__birth_date"], now.date())
    occupant = {
        "name": record["visit__patient__name"],
        "sex": record["visit__patient__sex"],
        "age": {"value": age.value, "unit": age.unit},
        "day_count": count_calendar_dates(record["visit__admitted_at"], now),
    }
    if can_read_chart:
        occupant["has_red_flag"] = record["visit__latest_vitals__flag"] == Flag.RED
    return occupant
