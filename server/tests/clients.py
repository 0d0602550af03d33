"""HTTP and WebSocket clients that connect as the app does."""

import json
from contextlib import contextmanager

from websockets.sync.client import connect

from dev.benchmark.processes import PROXY_HEADERS

REQUEST_TIMEOUT_SECONDS = 15
SOCKET_IDLE_TIMEOUT_SECONDS = 35


def build_headers(credentials):
    return {
        **PROXY_HEADERS,
        "Authorization": f"Bearer {credentials['token']}",
        "X-Facility-Id": credentials["facility_id"],
    }


@contextmanager
def open_socket(socket_url, credentials):
    with connect(socket_url, proxy=None, ping_interval=None) as socket:
        socket.send(json.dumps(credentials))
        assert receive_event(socket) == {"type": "ready"}
        yield socket


def receive_event(socket):
    return json.loads(socket.recv(timeout=SOCKET_IDLE_TIMEOUT_SECONDS))
