import pytest
from django.db import connection

from testing.api import create_client, get_error, get_field_error_codes
from testing.factories import PatientFactory, create_visit
from wardbook.patients.models import Patient
from wardbook.patients.selectors import build_search_filter


def post_search(staff, mode, query):
    return create_client(staff).post("/patients/search", {"mode": mode, "query": query})


def search_names(staff, mode, query):
    return [patient["name"] for patient in post_search(staff, mode, query).json()["results"]]


@pytest.mark.parametrize(
    ("mode", "query"),
    [
        ("mobile", "9876543210"),
        ("mobile", "+91 98765-43210"),
        ("mobile", "09876543210"),
        ("mobile", "919876543210"),
        ("mobile", "९८७६५४३२१०"),
        ("patient_id", "  ip-42 "),
        ("patient_id", "IP\N{EN DASH}42\u200b"),
        ("abha", "91123456789012"),
        ("abha", "91-1234-5678-9012"),
        ("abha", "\u202a91 1234 5678 9012\u202c"),
        ("name", "teresa"),
        ("name", "\u200eTeresa"),
        ("name", "souza  TER"),
        ("name", "D\N{RIGHT SINGLE QUOTATION MARK}Souza"),
    ],
)
def test_query_finds_only_its_patient(clerk, mode, query):
    PatientFactory(facility=clerk.facility)
    PatientFactory(
        facility=clerk.facility,
        name="Teresa D'Souza",
        mobile="9876543210",
        org_patient_id="IP-42",
        abha="91123456789012",
    )

    assert search_names(clerk, mode, query) == ["Teresa D'Souza"]


def test_generated_id_is_found_without_its_leading_zeros(clerk):
    patient = PatientFactory(facility=clerk.facility, org_patient_id="004207")

    assert search_names(clerk, "patient_id", "4207") == [patient.name]


def test_devanagari_name_is_found(clerk):
    PatientFactory(facility=clerk.facility, name="सुनीता पाटील")

    assert search_names(clerk, "name", "पाटील") == ["सुनीता पाटील"]


@pytest.mark.parametrize("query", ["%", "_", "..."])
def test_wildcards_and_punctuation_match_no_name(clerk, query):
    PatientFactory(facility=clerk.facility)

    assert search_names(clerk, "name", query) == []


def test_shared_mobile_lists_every_relative(clerk):
    for name in ("Vijay Patil", "Sunita Patil"):
        PatientFactory(facility=clerk.facility, name=name, mobile="9876543210")

    assert search_names(clerk, "mobile", "9876543210") == ["Sunita Patil", "Vijay Patil"]


def test_admitted_patients_come_first(doctor):
    PatientFactory(facility=doctor.facility, name="Anil Patil")
    create_visit(doctor, patient=PatientFactory(facility=doctor.facility, name="Vijay Patil"))

    assert search_names(doctor, "name", "patil") == ["Vijay Patil", "Anil Patil"]


def test_result_carries_the_active_visit(doctor):
    visit = create_visit(doctor)

    [patient] = post_search(doctor, "mobile", visit.patient.mobile).json()["results"]

    assert patient["active_visit"]["id"] == str(visit.id)


def test_result_omits_the_diagnosis_for_the_staff_role(clerk, doctor):
    visit = create_visit(doctor)

    [patient] = post_search(clerk, "mobile", visit.patient.mobile).json()["results"]

    assert "diagnosis" not in patient["active_visit"]


def test_patient_of_another_facility_is_not_found(clerk):
    assert search_names(clerk, "mobile", PatientFactory().mobile) == []


def test_next_link_continues_the_results(clerk):
    for name in ("Anil Patil", "Vijay Patil"):
        PatientFactory(facility=clerk.facility, name=name)
    client = create_client(clerk)
    body = {"mode": "name", "query": "patil"}
    next_url = client.post("/patients/search?limit=1", body).json()["next"]

    [patient] = client.post(next_url, body).json()["results"]

    assert patient["name"] == "Vijay Patil"


@pytest.mark.parametrize(
    ("mode", "query", "expected_errors"),
    [
        ("mobile", "98765", {"query": "invalid_mobile"}),
        ("abha", "91-1234", {"query": "invalid_abha"}),
        ("name", " ", {"query": "blank"}),
        ("name", "a" * 201, {"query": "max_length"}),
        ("email", "a", {"mode": "invalid_choice"}),
        ([], "a", {"mode": "invalid_choice"}),
    ],
)
def test_invalid_search_names_the_cause(clerk, mode, query, expected_errors):
    assert get_field_error_codes(post_search(clerk, mode, query)) == expected_errors


def test_body_that_is_not_an_object_is_refused(clerk):
    response = create_client(clerk).post("/patients/search", ["mobile"])

    assert get_error(response) == (400, "validation_error")


@pytest.mark.parametrize("patient_count", [1, 5])
def test_search_takes_a_fixed_number_of_queries(doctor, django_assert_num_queries, patient_count):
    for _ in range(patient_count):
        create_visit(doctor)
    client = create_client(doctor)

    with django_assert_num_queries(3):
        client.post("/patients/search", {"mode": "name", "query": "patient"})


@pytest.mark.parametrize(("name", "query"), [("लक्\u200dष्मी", "लक्ष्मी"), ("लक्ष्मी", "लक्\u200dष्मी")])
def test_name_search_ignores_joiners(facility, clerk, name, query):
    PatientFactory(facility=facility, name=name)

    assert search_names(clerk, "name", query) == [name]


def test_name_search_follows_an_edit(facility, clerk):
    patient = PatientFactory(facility=facility, name="Unknown")

    create_client(clerk).patch(f"/patients/{patient.id}", {"name": "Sunita Patil"})

    assert search_names(clerk, "name", "sunita") == ["Sunita Patil"]


def test_name_filter_can_use_the_trigram_index(db):
    with connection.cursor() as cursor:
        cursor.execute("SET LOCAL enable_seqscan = off")

    query_plan = Patient.objects.filter(build_search_filter("name", "sunita patil")).explain()

    assert "patient_name_trigrams" in query_plan
