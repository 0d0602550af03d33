import time

import requests

from tests.clients import REQUEST_TIMEOUT_SECONDS, build_headers
from tests.deployment import create_credentials

RECOVERY_TIMEOUT_SECONDS = 60


class ApiClient:
    def __init__(self, api_url, staff):
        self.api_url = api_url
        self.headers = build_headers(create_credentials(staff))

    def send_request(self, method, path, body=None):
        return requests.request(
            method,
            self.api_url + path,
            json=body,
            headers=self.headers,
            timeout=REQUEST_TIMEOUT_SECONDS,
        )

    def request_json(self, method, path, body=None):
        response = self.send_request(method, path, body)
        assert response.ok, f"{method} {path} returned {response.status_code}: {response.text}"
        return response.json()


def wait_until(predicate):
    deadline = time.monotonic() + RECOVERY_TIMEOUT_SECONDS
    while not predicate():
        assert time.monotonic() < deadline, f"Timed out after {RECOVERY_TIMEOUT_SECONDS} s."
        time.sleep(0.1)
