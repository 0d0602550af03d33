import uuid

import pytest

from wardbook.core.events import AlertKind, publish_access_change, publish_alert
from wardbook.core.models import update_row
from wardbook.dashboard.tests.sockets import (
    BEDS_CHANGED,
    publish_beds_change,
    receive_event,
    run_sync,
)

pytestmark = pytest.mark.django_db(transaction=True)


async def raise_alert(author, kind, **options):
    visit_id = uuid.uuid4()
    await run_sync(
        publish_alert, author.facility_id, kind, visit_id=visit_id, author_id=author.id, **options
    )
    return str(visit_id)


async def test_role_change_stops_red_vitals_alerts(subscribe_as, facility, nurse, doctor):
    socket = await subscribe_as(nurse)
    await run_sync(update_row, nurse, role="staff")
    await run_sync(publish_access_change, nurse.user_id)

    await raise_alert(doctor, AlertKind.RED_VITALS, recipient_ids=[nurse.id])
    await publish_beds_change(facility)

    assert await receive_event(socket) == {"type": "access.changed"}
    assert await receive_event(socket) == BEDS_CHANGED


async def test_urgent_transfer_alert_reaches_any_role(subscribe_as, clerk, doctor):
    socket = await subscribe_as(clerk)

    visit_id = await raise_alert(doctor, AlertKind.URGENT_TRANSFER)

    assert await receive_event(socket) == {
        "type": "alert.raised",
        "kind": "urgent_transfer",
        "visit_id": visit_id,
    }


async def test_alert_skips_its_author(subscribe_as, facility, doctor):
    socket = await subscribe_as(doctor)

    await raise_alert(doctor, AlertKind.URGENT_TRANSFER)
    await publish_beds_change(facility)

    assert await receive_event(socket) == BEDS_CHANGED


async def test_alert_skips_staff_who_are_not_recipients(subscribe_as, facility, nurse, doctor):
    socket = await subscribe_as(nurse)

    await raise_alert(doctor, AlertKind.RED_VITALS, recipient_ids=[uuid.uuid4()])
    await publish_beds_change(facility)

    assert await receive_event(socket) == BEDS_CHANGED
