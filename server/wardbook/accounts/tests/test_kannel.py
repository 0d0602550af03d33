import threading
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer
from urllib.parse import parse_qsl, urlsplit

import pytest

from testing.api import get_error
from testing.sign_in import request_code, verify_code
from wardbook.accounts import sms

CODE = "004217"


class FakeKannelHandler(BaseHTTPRequestHandler):
    def do_GET(self):
        self.server.queries.append(dict(parse_qsl(urlsplit(self.path).query)))
        if self.server.status_codes:
            self.send_response_only(self.server.status_codes.pop(0))
            self.end_headers()
        else:
            # Blocks until the client times out and disconnects.
            self.rfile.read()


class FakeKannel(ThreadingHTTPServer):
    """Answers each request with the next of `status_codes`, and then stops answering."""

    def __init__(self):
        super().__init__(("127.0.0.1", 0), FakeKannelHandler)
        self.status_codes = [202]
        self.queries = []


@pytest.fixture
def kannel(db, settings, monkeypatch):
    monkeypatch.setattr("secrets.randbelow", lambda _: int(CODE))
    monkeypatch.setattr(sms, "KANNEL_RETRY_DELAYS_SECONDS", (0, 0))
    with FakeKannel() as server:
        settings.SMS_GATEWAY = "wardbook.accounts.sms.KannelSmsGateway"
        settings.SMS_GATEWAY_OPTIONS = {
            "url": f"http://127.0.0.1:{server.server_port}/cgi-bin/sendsms",
            "username": "wardbook",
            "password": "gateway-password",
            "sender_id": "LOTUSV",
            "message_text": "{code} is your code & works for 5 min. {Lotus}",
            "entity_id": "1101",
            "template_id": "1107",
        }
        threading.Thread(target=server.serve_forever, kwargs={"poll_interval": 0.01}).start()
        yield server
        server.shutdown()


def test_the_request_carries_the_message_and_the_dlt_ids(kannel):
    assert request_code().status_code == 200
    assert kannel.queries == [
        {
            "username": "wardbook",
            "password": "gateway-password",
            "from": "LOTUSV",
            "to": "919876543210",
            "text": "004217 is your code & works for 5 min. {Lotus}",
            "charset": "UTF-8",
            "coding": "0",
            "meta-data": "?smpp?entity_id=1101&template_id=1107",
        }
    ]


def test_a_hindi_message_is_sent_as_ucs_2(kannel, settings):
    settings.SMS_GATEWAY_OPTIONS["message_text"] = "आपका कोड {code} है"

    request_code()

    [query] = kannel.queries
    assert (query["text"], query["coding"]) == ("आपका कोड 004217 है", "2")


def test_a_temporary_failure_is_retried(kannel):
    kannel.status_codes = [503, 503, 202]

    assert request_code().status_code == 200
    assert verify_code(CODE).status_code == 200


def test_the_third_temporary_failure_is_reported(kannel):
    kannel.status_codes = [503, 503, 503, 202]

    assert get_error(request_code()) == (503, "sms_not_sent")


@pytest.mark.parametrize("status_code", [400, 403])
def test_a_refusal_is_not_retried(kannel, status_code):
    kannel.status_codes = [status_code, 202]

    assert get_error(request_code()) == (503, "sms_not_sent")
    assert len(kannel.queries) == 1


def test_a_timeout_is_reported(kannel, monkeypatch):
    monkeypatch.setattr(sms, "KANNEL_TIMEOUT_SECONDS", 0.05)
    kannel.status_codes = []

    assert get_error(request_code()) == (503, "sms_not_sent")


def test_a_failed_send_allows_an_immediate_resend(kannel):
    kannel.status_codes = [403, 202]
    request_code()

    assert request_code().status_code == 200


def test_the_log_of_a_connection_failure_omits_the_url(kannel, caplog):
    kannel.shutdown()
    kannel.server_close()

    request_code()

    assert "ConnectionError" in caplog.text
    assert "gateway-password" not in caplog.text
    assert CODE not in caplog.text
