import pytest

from testing.api import create_client, get_error, get_field_error_codes
from testing.factories import StaffFactory
from testing.stays import admit_at, create_icu_bed, discharge_at, get_report, transfer_at
from wardbook.adt.services.corrections import cancel_admission

REPORT_NAMES = ["encounters", "transfers", "revenue"]
REPORT_PATHS = [*REPORT_NAMES, *(f"{name}/rows" for name in REPORT_NAMES)]


def create_stay_with_transfer(doctor):
    visit = admit_at("2027-03-02 10:00", doctor)
    transfer_at("2027-03-02 12:00", visit, create_icu_bed(doctor.facility))
    return discharge_at("2027-03-02 18:00", visit)


@pytest.mark.parametrize("path", REPORT_PATHS)
@pytest.mark.parametrize("role", ["doctor", "nurse", "staff"])
def test_only_an_admin_reads_reports(facility, role, path):
    client = create_client(StaffFactory(facility=facility, role=role))

    response = client.get(f"/reports/{path}?from=2027-03-01&to=2027-03-31")

    assert get_error(response) == (403, "permission_denied")


@pytest.mark.parametrize(
    ("query", "expected_errors"),
    [
        ("from=2027-03-02&to=2027-03-01", {"to": "date_range_reversed"}),
        ("from=2027-01-01&to=2028-01-02", {"to": "date_range_too_long"}),
        ("from=02/03/2027&to=2027-02-30", {"from": "invalid", "to": "invalid"}),
        ("from=0001-01-01&to=9999-12-31", {"from": "unsupported_year", "to": "unsupported_year"}),
        ("from=2027-03-01", {"to": "required"}),
    ],
)
def test_invalid_date_range_names_its_cause(admin, query, expected_errors):
    response = create_client(admin).get(f"/reports/encounters?{query}")

    assert get_field_error_codes(response) == expected_errors


@pytest.mark.parametrize("name", REPORT_NAMES)
def test_empty_range_of_366_days_lists_each_day(admin, name):
    report = get_report(admin, name, "2028-01-01", "2028-12-31")

    assert (report["row_count"], len(report["by_day"])) == (0, 366)


@pytest.mark.parametrize("name", REPORT_NAMES)
def test_report_skips_other_facilities(admin, doctor, name):
    visit = create_stay_with_transfer(doctor)
    create_stay_with_transfer(StaffFactory(role="doctor"))

    report = get_report(admin, name, "2027-03-01", "2027-03-31")
    rows = get_report(admin, f"{name}/rows", "2027-03-01", "2027-03-31")["results"]

    assert (report["row_count"], [row["visit_id"] for row in rows]) == (1, [str(visit.id)])


@pytest.mark.parametrize("name", REPORT_NAMES)
def test_report_skips_cancelled_visits(admin, doctor, name):
    cancel_admission(admin, create_stay_with_transfer(doctor).id, reason="Wrong patient")

    report = get_report(admin, name, "2027-03-01", "2027-03-31")
    rows = get_report(admin, f"{name}/rows", "2027-03-01", "2027-03-31")["results"]

    assert (report["row_count"], rows) == (0, [])


@pytest.mark.parametrize("path", REPORT_PATHS)
def test_query_count_does_not_grow_with_the_rows(
    admin, doctor, path, django_assert_max_num_queries
):
    client = create_client(admin)
    url = f"/reports/{path}?from=2027-03-01&to=2027-03-31"
    create_stay_with_transfer(doctor)
    with django_assert_max_num_queries(11) as first_queries:
        client.get(url)
    expected_query_count = len(first_queries)
    for _ in range(3):
        create_stay_with_transfer(doctor)

    with django_assert_max_num_queries(expected_query_count):
        client.get(url)
