from unittest.mock import AsyncMock

import pytest

from testing.factories import FacilityFactory, create_visit
from wardbook.adt.services.discharges import discharge_patient
from wardbook.adt.services.transfers import request_transfer
from wardbook.core.events import Resource, publish_change
from wardbook.dashboard import consumers
from wardbook.dashboard.tests.sockets import (
    BEDS_CHANGED,
    publish_beds_change,
    receive_event,
    run_sync,
)

pytestmark = pytest.mark.django_db(transaction=True)


async def test_admission_event_names_resources_and_no_patient_data(subscribe_as, nurse, doctor):
    socket = await subscribe_as(nurse)

    visit = await run_sync(create_visit, doctor)

    assert await receive_event(socket) == {
        "type": "occupancy.changed",
        "resources": ["dashboard", "visits", "beds"],
        "visit_id": str(visit.id),
        "ward_id": str(visit.ward_id),
    }


async def test_discharge_names_transfers_when_it_cancels_one(subscribe_as, doctor):
    visit = await run_sync(create_visit, doctor)
    await run_sync(request_transfer, doctor, visit_id=visit.id, target_kind="icu", reason="Sepsis")
    socket = await subscribe_as(doctor)
    # The publisher thread may send the earlier events only now, so skip up to a marker.
    await publish_beds_change(doctor.facility)
    while await receive_event(socket) != BEDS_CHANGED:
        pass

    await run_sync(discharge_patient, doctor, visit.id, discharge_type="routine")

    assert (await receive_event(socket))["resources"] == ["transfers"]


async def test_event_of_another_facility_is_not_delivered(subscribe_as, facility, nurse):
    socket = await subscribe_as(nurse)
    other_facility = await run_sync(FacilityFactory)

    await run_sync(publish_change, other_facility.id, [Resource.VISITS])
    await publish_beds_change(facility)

    assert await receive_event(socket) == BEDS_CHANGED


async def test_event_is_forwarded_without_a_database_check(
    subscribe_as, facility, nurse, monkeypatch
):
    socket = await subscribe_as(nurse)
    monkeypatch.setattr(consumers, "authenticate_socket", AsyncMock(side_effect=ConnectionError))

    await publish_beds_change(facility)

    assert await receive_event(socket) == BEDS_CHANGED
