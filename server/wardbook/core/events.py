"""Publishes events to open WebSockets after commit. Events hold ids and no patient data."""

import asyncio
import logging
import threading
from collections.abc import Iterable
from enum import StrEnum
from functools import cache
from typing import Any
from uuid import UUID

from channels.layers import get_channel_layer
from django.db import transaction

logger = logging.getLogger(__name__)

SEND_TIMEOUT_SECONDS = 5


class Resource(StrEnum):
    """Each value is the first element of a group of query keys in the app."""

    DASHBOARD = "dashboard"
    VISITS = "visits"
    BEDS = "beds"
    TRANSFERS = "transfers"
    OT_CASES = "ot_cases"
    FACILITY = "facility"
    WARDS = "wards"
    STAFF = "staff"


# The resources that show a visit or its patient.
VISIT_RESOURCES = (
    Resource.DASHBOARD,
    Resource.VISITS,
    Resource.BEDS,
    Resource.TRANSFERS,
    Resource.OT_CASES,
)


class AlertKind(StrEnum):
    URGENT_TRANSFER = "urgent_transfer"
    RED_VITALS = "red_vitals"


def get_facility_group(facility_id: UUID) -> str:
    return f"facility.{facility_id}"


def get_user_group(user_id: UUID) -> str:
    return f"user.{user_id}"


def publish_change(
    facility_id: UUID,
    resources: Iterable[Resource],
    *,
    visit_id: UUID | None = None,
    ward_id: UUID | None = None,
) -> None:
    """Tell the facility's phones to refetch `resources` and the chart of `visit_id`.

    With `ward_id`, they do not refetch the visit lists of other wards.
    """
    event = {
        "type": "occupancy.changed",
        "resources": [resource.value for resource in resources],
        "visit_id": str(visit_id) if visit_id else None,
        "ward_id": str(ward_id) if ward_id else None,
    }
    publish_event(get_facility_group(facility_id), event)


def publish_alert(
    facility_id: UUID,
    kind: AlertKind,
    *,
    visit_id: UUID,
    author_id: UUID,
    recipient_ids: Iterable[UUID] | None = None,
) -> None:
    """Show a banner to the staff profiles in `recipient_ids` (default: all), except the author."""
    event = {
        "type": "alert.raised",
        "kind": kind.value,
        "visit_id": str(visit_id),
        "author_id": str(author_id),
        "recipient_ids": None if recipient_ids is None else list(map(str, recipient_ids)),
    }
    publish_event(get_facility_group(facility_id), event)


def publish_access_change(user_id: UUID) -> None:
    """Make the user's open sockets check their session and staff profile again."""
    publish_event(get_user_group(user_id), {"type": "access.changed"})


def publish_event(group: str, event: dict[str, Any]) -> None:
    """Hand `event` to the publisher thread after commit. The caller never waits for the send."""

    def schedule_send() -> None:
        asyncio.run_coroutine_threadsafe(send_event(group, event), get_publisher_loop())

    transaction.on_commit(schedule_send, robust=True)


@cache
def get_publisher_loop() -> asyncio.AbstractEventLoop:
    # channels-redis holds one connection per event loop. Under WSGI, `async_to_sync` would create
    # a loop, and so a connection, for every event.
    loop = asyncio.new_event_loop()
    threading.Thread(target=loop.run_forever, name="event-publisher", daemon=True).start()
    return loop


async def send_event(group: str, event: dict[str, Any]) -> None:
    try:
        async with asyncio.timeout(SEND_TIMEOUT_SECONDS):
            await get_channel_layer().group_send(group, event)
    except Exception as error:
        logger.error("Dropped event %s for group %s: %r", event["type"], group, error)
