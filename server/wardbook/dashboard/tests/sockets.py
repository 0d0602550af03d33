"""Helpers for the tests of the live-update WebSocket."""

from channels.db import database_sync_to_async

from wardbook.core.events import Resource, publish_change

TIMEOUT_SECONDS = 20
BEDS_CHANGED = {
    "type": "occupancy.changed",
    "resources": ["beds"],
    "visit_id": None,
    "ward_id": None,
}


def run_sync(function, *args, **kwargs):
    return database_sync_to_async(function)(*args, **kwargs)


async def receive_event(socket):
    return await socket.receive_json_from(TIMEOUT_SECONDS)


async def receive_close_code(socket):
    return (await socket.receive_output(TIMEOUT_SECONDS))["code"]


async def publish_beds_change(facility):
    await run_sync(publish_change, facility.id, [Resource.BEDS])
