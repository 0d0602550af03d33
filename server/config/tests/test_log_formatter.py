import logging

import pytest
from django.db import IntegrityError

from config.log_formatter import RedactingFormatter
from testing.factories import PatientFactory

PATIENT_NAME = "Ramesh Kulkarni"

logger = logging.getLogger(__name__)


@pytest.fixture(autouse=True)
def redacting_formatter(caplog, monkeypatch):
    monkeypatch.setattr(caplog.handler, "formatter", RedactingFormatter())


def test_a_database_error_is_logged_without_the_failing_row(db, caplog):
    with pytest.raises(IntegrityError, match=PATIENT_NAME) as error_info:
        PatientFactory(name=PATIENT_NAME, sex=None)

    logger.error("Internal Server Error: /patients", exc_info=error_info.value)

    assert "psycopg.errors.NotNullViolation" in caplog.text
    assert PATIENT_NAME not in caplog.text


def test_a_traceback_keeps_its_frames(caplog):
    try:
        int(PATIENT_NAME)
    except ValueError:
        logger.exception("Failed")

    assert "int(PATIENT_NAME)\nbuiltins.ValueError" in caplog.text


@pytest.mark.parametrize("placeholder", ["%s", "%r"])
def test_an_exception_in_the_message_is_replaced_by_its_type(caplog, placeholder):
    error = ValueError(PATIENT_NAME)

    logger.error(f"Task raised {placeholder}", error, exc_info=error)

    assert caplog.text.splitlines()[0] == "Task raised builtins.ValueError"


def test_a_query_string_is_omitted(caplog):
    logger.error('"GET %s HTTP/1.1" 302', "/auth/sso/callback?code=abc&state=def")

    assert caplog.text == '"GET /auth/sso/callback?[redacted] HTTP/1.1" 302\n'
