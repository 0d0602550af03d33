import re

from wardbook.core.request_ids import RequestIdFilter

PROXY_ID = "5f0c3a7e9b2d4c6f8a1e3d5b7c9f0a2e"


def test_the_response_carries_the_id_that_the_proxy_sent(client):
    response = client.get("/unknown", headers={"X-Request-Id": PROXY_ID})

    assert response.headers["X-Request-Id"] == PROXY_ID


def test_each_request_without_an_id_gets_its_own(client):
    request_ids = {client.get("/unknown").headers["X-Request-Id"] for _ in range(2)}

    assert len(request_ids) == 2


def test_an_id_that_is_not_hexadecimal_is_replaced(client):
    response = client.get("/unknown", headers={"X-Request-Id": "Ramesh Kulkarni, bed A-01"})

    assert re.fullmatch("[0-9a-f]{32}", response.headers["X-Request-Id"])


def test_the_log_record_of_an_error_response_carries_the_id(client, caplog):
    with caplog.filtering(RequestIdFilter()), caplog.at_level("WARNING", "django.request"):
        client.get("/unknown", headers={"X-Request-Id": PROXY_ID})

    assert [record.request_id for record in caplog.records] == [PROXY_ID]
