"""Publishes `occupancy.changed`, which tells a facility's phones what to refetch."""

from collections.abc import Iterable
from enum import StrEnum
from uuid import UUID

from asgiref.sync import async_to_sync
from channels.layers import get_channel_layer
from django.db import transaction


class Resource(StrEnum):
    """Each value is the first element of a group of query keys in the app."""

    DASHBOARD = "dashboard"
    VISITS = "visits"
    BEDS = "beds"
    TRANSFERS = "transfers"
    OT_CASES = "ot_cases"


def get_group_name(facility_id: UUID) -> str:
    return f"facility.{facility_id}"


def publish_change(
    facility_id: UUID, resources: Iterable[Resource], *, visit_id: UUID | None = None
) -> None:
    """Send the event after commit. `visit_id` names the visit whose chart changed."""
    event = {
        "type": "occupancy.changed",
        "resources": [resource.value for resource in resources],
        "visit_id": str(visit_id) if visit_id else None,
    }

    def send_event() -> None:
        async_to_sync(get_channel_layer().group_send)(get_group_name(facility_id), event)

    transaction.on_commit(send_event, robust=True)
