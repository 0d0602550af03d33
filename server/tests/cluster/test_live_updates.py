"""Each test writes through the first instance and listens on the second."""

import pytest
from redis import Redis
from websockets import WebSocketException

from testing.factories import create_visit
from tests.clients import open_socket, receive_event
from tests.cluster.support import ApiClient, wait_until
from tests.deployment import create_credentials
from wardbook.core.events import get_facility_group


@pytest.fixture
def socket(instances, doctor):
    with open_socket(instances[1].socket_url, create_credentials(doctor)) as socket:
        yield socket


def add_note(instance, doctor):
    """Return the event that the note publishes."""
    visit_id = str(create_visit(doctor).id)
    client = ApiClient(instance.api_url, doctor)
    client.request_json("POST", f"/visits/{visit_id}/notes", {"text": "Stable"})
    return {"type": "occupancy.changed", "resources": [], "visit_id": visit_id, "ward_id": None}


def test_a_change_reaches_a_socket_on_another_instance(instances, doctor, socket):
    expected_event = add_note(instances[0], doctor)

    assert receive_event(socket) == expected_event


def test_a_change_reaches_a_socket_that_was_idle_until_its_heartbeat(instances, doctor, socket):
    assert receive_event(socket) == {"type": "heartbeat"}

    expected_event = add_note(instances[0], doctor)

    assert receive_event(socket) == expected_event


def test_a_socket_stays_subscribed_through_a_redis_restart(deployment, instances, doctor, socket):
    deployment.redis.restart()
    with Redis.from_url(deployment.environment["REDIS_URL"]) as redis:
        wait_until(lambda: redis.pubsub_channels(f"*{get_facility_group(doctor.facility_id)}"))

    expected_event = add_note(instances[0], doctor)

    assert receive_event(socket) == expected_event


def test_sockets_open_again_after_one_was_refused_without_redis(deployment, instances, doctor):
    credentials = create_credentials(doctor)
    with (
        deployment.redis.stop_temporarily(),
        pytest.raises(WebSocketException),
        open_socket(instances[1].socket_url, credentials),
    ):
        pass

    with open_socket(instances[1].socket_url, credentials) as socket:
        expected_event = add_note(instances[0], doctor)

        assert receive_event(socket) == expected_event


def test_sockets_open_again_after_a_postgres_crash(deployment, instances, doctor):
    deployment.postgres.restart()

    with open_socket(instances[1].socket_url, create_credentials(doctor)) as socket:
        expected_event = add_note(instances[0], doctor)

        assert receive_event(socket) == expected_event
