import pytest
from channels.testing import WebsocketCommunicator

from config.asgi import application
from testing.times import parse_ist
from wardbook.accounts.services.sessions import start_session
from wardbook.dashboard.tests.sockets import TIMEOUT_SECONDS, receive_event, run_sync


@pytest.fixture
def clock_at_3_march(time_machine):
    """Stopped at 10:00. The fraction gives timestamps in JSON their usual length."""
    time_machine.move_to(parse_ist("2027-03-03 10:00:00.125"), tick=False)


@pytest.fixture
async def open_socket():
    sockets = []

    async def connect_socket():
        sockets.append(WebsocketCommunicator(application, "/live"))
        await sockets[-1].connect(TIMEOUT_SECONDS)
        return sockets[-1]

    yield connect_socket
    for socket in sockets:
        await socket.disconnect(timeout=TIMEOUT_SECONDS)


@pytest.fixture
def subscribe_as(open_socket):
    async def authenticate_socket(staff):
        socket = await open_socket()
        token = await run_sync(start_session, staff.user)
        await socket.send_json_to({"token": token, "facility_id": str(staff.facility_id)})
        assert await receive_event(socket) == {"type": "ready"}
        return socket

    return authenticate_socket
