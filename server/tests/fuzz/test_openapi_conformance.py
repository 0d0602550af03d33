"""Sends the requests that Schemathesis generates from `openapi.yaml`, valid and invalid.

Random ids and bodies would stop at a 404 or at the first invalid field. Each case therefore gets
the ids of real rows, and some keep only a few generated fields in a request that succeeds.
"""

import json
from urllib.parse import parse_qsl, urlsplit

import pytest
import schemathesis
from django.core.signals import request_finished, request_started
from django.db import close_old_connections, connection, transaction
from hypothesis import HealthCheck, given, seed, settings
from hypothesis import strategies as st
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from config.common_settings import BASE_DIR, env
from config.tests.access.expected_access import ACCOUNT_ROUTES, FACILITY_ROUTES, PUBLIC_ROUTES
from config.tests.access.routes import fill_placeholders, normalize_route
from config.tests.access.rows import ROW_NAMES_BY_FIELD, create_rows
from config.wsgi import application
from testing.factories import StaffFactory
from wardbook.accounts.services.sessions import start_session

EXAMPLE_COUNT = env.int("FUZZ_EXAMPLE_COUNT", default=20)
SEED = env.int("FUZZ_SEED", default=1)
CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]

schema = schemathesis.openapi.from_path(BASE_DIR / "openapi.yaml")
OPERATION_BY_ROUTE = {
    normalize_route(result.ok().label): result.ok() for result in schema.get_all_operations()
}


@pytest.fixture(scope="module")
def caller(django_db_setup, django_db_blocker):
    """An admin who may also chart, in a transaction that lasts for the whole module."""
    # As in Django's test client: these receivers would close the transaction's connection.
    request_started.disconnect(close_old_connections)
    request_finished.disconnect(close_old_connections)
    with django_db_blocker.unblock(), transaction.atomic():
        yield StaffFactory(role="admin", is_clinician=True)
        transaction.set_rollback(True)
    request_started.connect(close_old_connections)
    request_finished.connect(close_old_connections)


@pytest.fixture(scope="module")
def row_ids(caller):
    return create_rows(caller)


@pytest.fixture(scope="module")
def headers(caller):
    return {
        "Authorization": f"Bearer {start_session(caller.user)}",
        "X-Facility-Id": str(caller.facility_id),
        # Schemathesis does not decompress the response of an in-process call.
        "Accept-Encoding": "identity",
    }


def replace_ids(value, row_ids, field_name=""):
    """Return `value` with the id of a real row in each id field that has the length of a UUID."""
    if isinstance(value, dict):
        return {name: replace_ids(item, row_ids, name) for name, item in value.items()}
    if isinstance(value, list):
        return [replace_ids(item, row_ids, field_name) for item in value]
    if field_name in ROW_NAMES_BY_FIELD and isinstance(value, str) and len(value) == 36:
        return row_ids[ROW_NAMES_BY_FIELD[field_name][0]]
    return value


@st.composite
def merge_fields(draw, valid_fields, generated_fields):
    """Draw `valid_fields` with up to three of `generated_fields`, or rarely the latter alone."""
    if not isinstance(generated_fields, dict) or draw(st.sampled_from([False, False, False, True])):
        return generated_fields
    names = draw(st.permutations(list(generated_fields)))[: draw(st.integers(0, 3))]
    return {**valid_fields, **{name: generated_fields[name] for name in names}}


@st.composite
def generate_cases(draw, route, row_ids, headers):
    operation = OPERATION_BY_ROUTE[normalize_route(route)]
    url = urlsplit(fill_placeholders(route, row_ids).split()[1])
    path_parameters = {
        template.strip("{}"): segment
        for template, segment in zip(operation.path.split("/"), url.path.split("/"), strict=True)
        if template != segment
    }
    mode = draw(st.sampled_from(schemathesis.GenerationMode))
    case = draw(operation.as_strategy(mode, path_parameters=path_parameters, headers=headers))
    case.query = draw(merge_fields(dict(parse_qsl(url.query)), replace_ids(case.query, row_ids)))
    if isinstance(case.body, dict) and route in FACILITY_ROUTES:
        valid_json = fill_placeholders(json.dumps(FACILITY_ROUTES[route].body or {}), row_ids)
        case.body = draw(merge_fields(json.loads(valid_json), replace_ids(case.body, row_ids)))
    return case


@pytest.mark.django_db
@pytest.mark.parametrize("route", [*PUBLIC_ROUTES, *ACCOUNT_ROUTES, *FACILITY_ROUTES])
@seed(SEED)
@settings(max_examples=EXAMPLE_COUNT, deadline=None, suppress_health_check=list(HealthCheck))
@given(data=st.data())
def test_the_response_matches_the_schema_and_is_no_server_error(route, row_ids, headers, data):
    case = data.draw(generate_cases(route, row_ids, headers))

    with transaction.atomic():
        response = case.call(app=application, base_url="http://localhost", headers=headers)
        connection.check_constraints()
        transaction.set_rollback(True)

    case.validate_response(response, checks=CHECKS)
