import uuid
from functools import partial

import pytest

from testing.api import create_client, get_error, get_field_error_codes
from testing.concurrency import run_concurrently
from testing.factories import PatientFactory
from testing.times import parse_ist
from wardbook.audit.models import AuditEvent


def post_patient(staff, **overrides):
    body = {"name": "Sunita Patil", "sex": "female", "age_years": 52, "mobile": "9876543210"}
    return create_client(staff).post("/patients", {**body, **overrides})


@pytest.mark.parametrize("role", ["admin", "doctor", "nurse", "clerk"])
def test_every_role_can_register(request, db, role):
    assert post_patient(request.getfixturevalue(role)).status_code == 201


def test_registration_is_audited(clerk):
    patient_id = post_patient(clerk).json()["id"]

    assert AuditEvent.objects.get(patient_id=patient_id).action == "patient.registered"


@pytest.mark.parametrize(
    ("field_name", "typed_value", "expected_value"),
    [
        ("mobile", "+91 98765-43210", "9876543210"),
        ("mobile", "९८७६५४३२१०", "9876543210"),
        ("abha", "91-1234-5678-9012", "91123456789012"),
        ("abha", " 91 1234 5678 9012 ", "91123456789012"),
        ("abha", "\u202a91-1234-5678-9012\u202c", "91123456789012"),
        ("abha", "", None),
        ("org_patient_id", "  ip/27-4 ", "ip/27-4"),
        ("org_patient_id", "\ufeffIP\N{NON-BREAKING HYPHEN}7\u200d", "IP-7"),
        ("name", "  Sunita \n Patil ", "Sunita Patil"),
        ("name", "\u2068Sunita \u200b Patil\u2069", "Sunita Patil"),
        ("name", "बोर्\N{ZERO WIDTH JOINER}हाडे", "बोर्\N{ZERO WIDTH JOINER}हाडे"),
        ("age_years", " ५२ ", 52),
        ("allergies", "Penicillin", "Penicillin"),
        ("allergies", "\u200e", ""),
        ("address", "12 MG Road, Pune", "12 MG Road, Pune"),
    ],
)
def test_typed_value_is_stored_normalized(clerk, field_name, typed_value, expected_value):
    response = post_patient(clerk, **{field_name: typed_value})

    assert response.json()[field_name] == expected_value


@pytest.mark.parametrize(
    ("field_name", "value", "expected_code"),
    [
        ("name", "   ", "blank"),
        ("name", "\u200b \u200d\u3164", "blank"),
        ("name", "a" * 201, "max_length"),
        ("name", "a\0b", "null_characters_not_allowed"),
        ("sex", "x", "invalid_choice"),
        ("mobile", "12345", "invalid_mobile"),
        ("mobile", "", "blank"),
        ("abha", "9112345678901", "invalid_abha"),
        ("abha", "9112345678901x", "invalid_abha"),
        ("org_patient_id", "1" * 51, "max_length"),
        ("age_years", None, "required"),
        ("age_years", 0, "infant_requires_dob"),
        ("age_years", -1, "min_value"),
        ("age_years", 10**30, "max_value"),
        ("dob", "0001-01-01", "dob_out_of_range"),
        ("dob", "9999-12-31", "dob_out_of_range"),
    ],
)
def test_invalid_value_is_reported_under_its_field(clerk, field_name, value, expected_code):
    response = post_patient(clerk, **{field_name: value})

    assert get_field_error_codes(response) == {field_name: expected_code}


def test_omitted_mobile_is_refused(clerk):
    body = {"name": "Sunita Patil", "sex": "female", "age_years": 52}

    response = create_client(clerk).post("/patients", body)

    assert get_field_error_codes(response) == {"mobile": "required"}


def test_patient_with_a_null_mobile_is_incomplete(clerk):
    assert post_patient(clerk, mobile=None).json()["is_incomplete"] is True


def test_generated_id_skips_one_that_was_typed(clerk):
    PatientFactory(facility=clerk.facility, org_patient_id="000001")

    assert post_patient(clerk, org_patient_id="").json()["org_patient_id"] == "000002"


def test_typed_age_advances_from_its_date_of_entry(clerk, time_machine):
    time_machine.move_to(parse_ist("2027-03-02 10:00"))
    patient_id = post_patient(clerk, age_years=40).json()["id"]
    time_machine.move_to(parse_ist("2029-03-02 10:00"))

    patient = create_client(clerk).get(f"/patients/{patient_id}").json()

    assert (patient["age_years"], patient["dob"]) == (42, None)


@pytest.mark.parametrize(
    ("dob", "expected_age"),
    [
        ("2027-03-02", {"value": 1, "unit": "days"}),
        ("2027-02-20", {"value": 10, "unit": "days"}),
        ("2025-03-03", {"value": 23, "unit": "months"}),
        ("2025-03-02", {"value": 2, "unit": "years"}),
    ],
)
def test_age_under_two_years_is_in_months_or_days(clerk, time_machine, dob, expected_age):
    time_machine.move_to(parse_ist("2027-03-02 00:30"))

    assert post_patient(clerk, dob=dob, age_years=None).json()["age"] == expected_age


@pytest.mark.parametrize("name", ["sunita  PATIL", "SunitaPatil"])
def test_same_mobile_and_name_warns_with_the_match(clerk, name):
    first_patient = post_patient(clerk).json()

    response = post_patient(clerk, name=name, mobile="+91 98765 43210")

    assert get_error(response) == (409, "possible_duplicate")
    assert response.json()["params"] == {"patient_id": first_patient["id"]}


def test_name_that_differs_only_by_a_joiner_is_a_duplicate(clerk):
    post_patient(clerk, name="लक्ष्मी")

    response = post_patient(clerk, name="लक्ष्\N{ZERO WIDTH JOINER}मी")

    assert get_error(response) == (409, "possible_duplicate")


def test_duplicate_warning_can_be_overridden(clerk):
    post_patient(clerk)

    assert post_patient(clerk, allow_duplicate=True).status_code == 201


def test_relative_on_the_same_mobile_is_no_duplicate(clerk):
    post_patient(clerk)

    assert post_patient(clerk, name="Vijay Patil").status_code == 201


def test_unidentified_patients_of_the_same_name_are_no_duplicates(clerk):
    post_patient(clerk, name="Unknown", mobile=None)

    assert post_patient(clerk, name="Unknown", mobile=None).status_code == 201


@pytest.mark.parametrize(
    ("identifier", "expected_code"),
    [
        ({"abha": "91-1234-5678-9012"}, "abha_in_use"),
        ({"org_patient_id": " ip-7 "}, "org_patient_id_in_use"),
    ],
)
def test_held_identifier_names_its_holder_despite_the_override(clerk, identifier, expected_code):
    holder = PatientFactory(facility=clerk.facility, abha="91123456789012", org_patient_id="IP-7")

    response = post_patient(clerk, allow_duplicate=True, **identifier)

    assert get_error(response) == (409, expected_code)
    assert response.json()["params"] == {"patient_id": str(holder.id)}


def test_patient_of_another_facility_causes_no_conflict(clerk):
    details = {"name": "Om", "mobile": "9876543210", "abha": "9" * 14, "org_patient_id": "IP-7"}
    PatientFactory(**details)

    assert post_patient(clerk, **details).status_code == 201


def test_retried_registration_returns_the_first_patient(clerk):
    patient_id = uuid.uuid4()
    first_response = post_patient(clerk, id=patient_id)

    second_response = post_patient(clerk, id=patient_id)

    assert (second_response.status_code, second_response.json()) == (200, first_response.json())


@pytest.mark.django_db(transaction=True)
def test_racing_registrations_of_one_person_have_one_winner(clerk):
    responses = run_concurrently(*[partial(post_patient, clerk)] * 3)

    assert sorted(map(get_error, responses)) == [(201, None), *[(409, "possible_duplicate")] * 2]
