"""Every route of the URL configuration against every kind of caller."""

import re
import uuid
from datetime import timedelta

import pytest
from django.db import connection
from django.test.utils import CaptureQueriesContext
from rest_framework.response import Response
from rest_framework.test import APIClient, APIRequestFactory
from rest_framework.views import APIView

from config.tests.access.expected_access import (
    ACCOUNT_ROUTES,
    ADDITIONAL_REQUESTS,
    ALL_ROLES,
    FACILITY_ROUTES,
    PUBLIC_ROUTES,
)
from config.tests.access.routes import (
    list_configured_routes,
    list_id_requests,
    normalize_route,
    send_request,
)
from config.tests.access.rows import (
    CHART_TEXT_MARKER,
    ROW_NAMES_BY_FIELD,
    VITALS_VALUES,
    create_rows,
)
from testing.api import create_client, get_error
from testing.factories import StaffFactory
from testing.times import parse_ist
from wardbook.accounts.services.sessions import start_session
from wardbook.core.models import update_row
from wardbook.facilities.scoping import FacilityViewSet

FACILITY_REQUESTS = [*FACILITY_ROUTES.items(), *ADDITIONAL_REQUESTS]

# The existing row whose id is sent as the client-generated `id` of a new one.
ROW_NAME_BY_CREATE_ROUTE = {
    "POST /staff": "nurse",
    "POST /ward-types": "ward_type",
    "POST /wards": "ward",
    "POST /beds": "bed",
    "POST /beds/range": "bed",
    "POST /price-items": "price_item",
    "POST /ot-rooms": "ot_room",
    "POST /patients": "patient",
    "POST /visits": "visit",
    "POST /visits/{visit}/vitals": "own_vitals",
    "POST /visits/{visit}/complaints": "complaint",
    "POST /visits/{visit}/notes": "own_note",
    "POST /visits/{visit}/charges": "charge",
    "POST /visits/{visit}/discounts": "charge",
    "POST /transfers": "own_transfer",
    "POST /ot-cases": "ot_case",
}

CHART_TEXT_PATTERN = rf"{CHART_TEXT_MARKER}[a-z-]+"
VITALS_VALUE_PATTERN = rf"(?<=:)(?:{'|'.join(map(str, VITALS_VALUES.values()))})(?=[,}}])"
CHART_KEY_PATTERN = r'"\w*(?:pulse|_bp|temp_c|spo2|resp_rate|news2|abnormal|flag)\w*"(?=:)'
# Its response has vitals keys, because it holds the limits and score bands. It holds no visit.
VITALS_LIMITS_ROUTE = "GET /facilities/{facility}"


@pytest.fixture(autouse=True)
def frozen_time(db, time_machine):
    time_machine.move_to(parse_ist("2027-03-02 10:00"), tick=False)


@pytest.fixture(autouse=True)
def media_directory(settings, tmp_path):
    settings.MEDIA_ROOT = tmp_path


def send_facility_requests(client, row_ids=None):
    return [
        (route, access, send_request(client, route, access.body, row_ids))
        for route, access in FACILITY_REQUESTS
    ]


def list_routes_without_error(client, expected_error):
    return [
        route
        for route, _, response in send_facility_requests(client)
        if response.status_code < 400 or get_error(response) != expected_error
    ]


def find_chart_data(client, row_ids):
    """Return `(route, match)` for each chart text, vitals value and vitals key in a response."""
    pattern = "|".join([CHART_TEXT_PATTERN, VITALS_VALUE_PATTERN, CHART_KEY_PATTERN])
    return {
        (route, match)
        for route, _, response in send_facility_requests(client, row_ids)
        if route != VITALS_LIMITS_ROUTE
        for match in re.findall(pattern, response.text)
    }


def test_every_route_is_declared():
    declared_routes = map(normalize_route, [*PUBLIC_ROUTES, *ACCOUNT_ROUTES, *FACILITY_ROUTES])

    assert set(list_configured_routes()) == set(declared_routes)


@pytest.mark.parametrize(
    ("base_class", "view_arguments"), [(APIView, []), (FacilityViewSet, [{"get": "get"}])]
)
def test_a_view_that_declares_no_permission_is_denied(admin, base_class, view_arguments):
    class UndeclaredView(base_class):
        def get(self, request):
            return Response()

    headers = {
        "Authorization": f"Bearer {start_session(admin.user)}",
        "X-Facility-Id": str(admin.facility_id),
    }
    request = APIRequestFactory().get("/undeclared", headers=headers)

    assert UndeclaredView.as_view(*view_arguments)(request).status_code == 403


@pytest.mark.parametrize("role", sorted(ALL_ROLES))
def test_a_role_succeeds_on_its_routes_and_is_denied_the_others(role):
    caller = StaffFactory(role=role.removeprefix("clinician_"), is_clinician="clinician" in role)

    results = send_facility_requests(create_client(caller), create_rows(caller))

    assert [
        (route, response.status_code, response.text[:200])
        for route, access, response in results
        if response.status_code not in ((200, 201, 204) if role in access.roles else (403,))
    ] == []


def test_facility_routes_need_a_token(admin):
    client = APIClient(headers={"X-Facility-Id": str(admin.facility_id)})

    assert list_routes_without_error(client, (401, "not_authenticated")) == []


def test_facility_routes_refuse_an_expired_session(admin, time_machine):
    client = create_client(admin)
    time_machine.shift(timedelta(hours=admin.facility.session_timeout_hours))

    assert list_routes_without_error(client, (401, "session_expired")) == []


def test_facility_routes_refuse_a_revoked_session(admin):
    client = create_client(admin)
    client.post("/auth/logout")

    assert list_routes_without_error(client, (401, "session_revoked")) == []


def test_facility_routes_refuse_a_deactivated_profile(admin):
    client = create_client(admin)
    update_row(admin, active=False)

    assert list_routes_without_error(client, (403, "facility_access_denied")) == []


def test_facility_routes_refuse_an_admin_of_another_facility(admin):
    headers = {
        "Authorization": f"Bearer {start_session(StaffFactory(role='admin').user)}",
        "X-Facility-Id": str(admin.facility_id),
    }
    client = APIClient(headers=headers)

    assert list_routes_without_error(client, (403, "facility_access_denied")) == []


@pytest.mark.parametrize("route", ACCOUNT_ROUTES)
def test_an_account_route_needs_a_token(route):
    assert send_request(APIClient(), route).status_code == 401


@pytest.mark.parametrize("route", ACCOUNT_ROUTES)
def test_an_account_route_refuses_an_expired_session(route, admin, time_machine):
    client = create_client(admin)
    time_machine.shift(timedelta(hours=24))

    assert send_request(client, route).status_code == 401


def test_the_staff_role_gets_no_chart_data_from_any_route(clerk):
    assert find_chart_data(create_client(clerk), create_rows(clerk)) == set()


def test_the_search_for_chart_data_finds_it_for_a_doctor(doctor):
    matches = {match for _, match in find_chart_data(create_client(doctor), create_rows(doctor))}

    assert matches >= {f"{CHART_TEXT_MARKER}-note", '"pulse"', str(VITALS_VALUES["pulse"])}


def test_every_change_writes_an_audit_event():
    admin = StaffFactory(role="admin", is_clinician=True)
    client, row_ids = create_client(admin), create_rows(admin)

    def is_audited(route):
        with CaptureQueriesContext(connection) as queries:
            send_request(client, route, FACILITY_ROUTES[route].body, row_ids)
        return any(query["sql"].startswith('INSERT INTO "audit_') for query in queries)

    write_routes = [route for route in FACILITY_ROUTES if not route.startswith("GET")]
    assert [route for route in write_routes if not is_audited(route)] == ["POST /patients/search"]


class TestAdminOfAnotherFacility:
    """The admin names their own facility, and sends ids that belong to a foreign one."""

    @pytest.fixture(autouse=True)
    def create_facilities(self, doctor):
        admin = StaffFactory(role="admin", is_clinician=True)
        self.client = create_client(admin)
        self.own_ids = create_rows(admin)
        self.foreign_ids = create_rows(doctor)

    def send_id(self, route, body, tested_id):
        response = send_request(self.client, route, body, {**self.own_ids, "tested_id": tested_id})
        return response.status_code, response.text.replace(tested_id, "TESTED_ID")

    def test_no_response_holds_a_foreign_id(self):
        assert [
            (route, row_name)
            for route, _, response in send_facility_requests(self.client, self.own_ids)
            for row_name, foreign_id in self.foreign_ids.items()
            if foreign_id in response.text
        ] == []

    def test_a_foreign_id_gets_the_answer_of_an_unknown_id(self):
        assert [
            (route, field_name)
            for declared_route, access in FACILITY_ROUTES.items()
            for field_name, route, body in list_id_requests(declared_route, access.body)
            if field_name != "id"
            for row_name in ROW_NAMES_BY_FIELD.get(field_name, [field_name])
            if self.send_id(route, body, self.foreign_ids[row_name])
            != self.send_id(route, body, str(uuid.uuid4()))
        ] == []

    def test_a_foreign_id_cannot_be_the_id_of_a_new_row(self):
        status_by_route = {
            route: self.send_id(route, body, self.foreign_ids[ROW_NAME_BY_CREATE_ROUTE[route]])[0]
            for declared_route, access in FACILITY_ROUTES.items()
            for field_name, route, body in list_id_requests(declared_route, access.body)
            if field_name == "id"
        }

        assert status_by_route == dict.fromkeys(ROW_NAME_BY_CREATE_ROUTE, 409)
