import uuid

import pytest

from testing.api import create_client, get_error, get_field_error_codes
from testing.charts import NORMAL_VITALS
from testing.factories import (
    BedFactory,
    PatientFactory,
    StaffFactory,
    WardFactory,
    create_visit,
)
from testing.stays import create_icu_bed, post_discharge
from testing.times import parse_ist
from testing.transfers import post_transfer
from wardbook.dashboard.tests.support import (
    HIGH_NEWS2_VITALS,
    get_past_time,
    get_visits_page,
    store_vitals,
)

pytestmark = pytest.mark.usefixtures("clock_at_3_march")


def list_visit_ids(staff, **params):
    return [uuid.UUID(row["id"]) for row in get_visits_page(staff, **params)["results"]]


def create_ward_visits(doctor, bed_labels):
    ward = WardFactory(facility=doctor.facility)
    beds = [BedFactory(facility=doctor.facility, ward=ward, label=label) for label in bed_labels]
    return [create_visit(doctor, bed=bed) for bed in beds]


def test_list_holds_the_active_visits_of_the_facility_only(doctor):
    active_visit = create_visit(doctor)
    post_discharge(doctor, create_visit(doctor))
    create_visit(StaffFactory(role="doctor"))

    assert list_visit_ids(doctor) == [active_visit.id]


def test_bed_order_is_numeric(doctor):
    create_ward_visits(doctor, ["A-10", "A-2", "A-1"])

    assert [row["bed_label"] for row in get_visits_page(doctor)["results"]] == [
        "A-1",
        "A-2",
        "A-10",
    ]


def test_risk_order_is_high_news2_then_red_flag_then_score_then_bed(doctor):
    unscored, normal, also_normal, raised, red, high = create_ward_visits(doctor, "123456")
    store_vitals(doctor, also_normal, NORMAL_VITALS)
    store_vitals(doctor, normal, NORMAL_VITALS)
    store_vitals(doctor, raised, NORMAL_VITALS | {"pulse": 100})
    store_vitals(doctor, red, {"spo2": 90})
    store_vitals(doctor, high, HIGH_NEWS2_VITALS)

    expected_visits = [high, red, raised, normal, also_normal, unscored]
    assert list_visit_ids(doctor, ordering="risk") == [visit.id for visit in expected_visits]


@pytest.mark.parametrize(
    ("param", "attribute"),
    [
        ("visit_id", "id"),
        ("patient_id", "patient_id"),
        ("ward_id", "ward_id"),
        ("doctor_id", "primary_doctor_id"),
    ],
)
def test_filter_by_id(facility, doctor, param, attribute):
    create_visit(StaffFactory(facility=facility, role="doctor"))
    visit = create_visit(doctor)

    assert list_visit_ids(doctor, **{param: getattr(visit, attribute)}) == [visit.id]


def test_filter_by_ward_kind(facility, doctor):
    create_visit(doctor)
    icu_visit = create_visit(doctor, bed=create_icu_bed(facility))

    assert list_visit_ids(doctor, ward_kind="icu") == [icu_visit.id]


def test_filter_by_discharge_advised(doctor):
    create_visit(doctor)
    visit = create_visit(doctor)
    create_client(doctor).post(f"/visits/{visit.id}/advise-discharge")

    assert list_visit_ids(doctor, status="discharge_advised") == [visit.id]


def test_discharged_visits_come_latest_first(doctor):
    earlier, later = (create_visit(doctor, admitted_at=get_past_time(days=3)) for _ in range(2))
    post_discharge(doctor, earlier, discharged_at=get_past_time(days=1))
    post_discharge(doctor, later)

    assert list_visit_ids(doctor, status="discharged") == [later.id, earlier.id]


def test_admitted_today_starts_at_midnight_in_india(doctor):
    create_visit(doctor, admitted_at=parse_ist("2027-03-02 23:59"))
    visit = create_visit(doctor, admitted_at=parse_ist("2027-03-03 00:00"))

    assert list_visit_ids(doctor, admitted_today=True) == [visit.id]


def test_admitted_today_includes_a_patient_who_has_left(doctor):
    visit = create_visit(doctor)
    post_discharge(doctor, visit)

    assert list_visit_ids(doctor, admitted_today=True) == [visit.id]


def test_discharged_today_starts_at_midnight_in_india(doctor):
    earlier, later = (create_visit(doctor, admitted_at=get_past_time(days=3)) for _ in range(2))
    post_discharge(doctor, earlier, discharged_at=parse_ist("2027-03-02 23:59"))
    post_discharge(doctor, later, discharged_at=parse_ist("2027-03-03 00:00"))

    assert list_visit_ids(doctor, discharged_today=True) == [later.id]


def test_my_patients_of_a_nurse_are_visits_with_that_nurse(doctor, nurse):
    create_visit(doctor)
    visit = create_visit(doctor, nurses=[nurse])

    assert list_visit_ids(nurse, my_patients=True) == [visit.id]


def test_my_patients_of_a_doctor_are_visits_with_that_primary_doctor(facility, doctor):
    create_visit(StaffFactory(facility=facility, role="doctor"))
    visit = create_visit(doctor)

    assert list_visit_ids(doctor, my_patients=True) == [visit.id]


def test_vitals_are_overdue_only_after_the_full_interval(doctor):
    due, overdue = (create_visit(doctor, admitted_at=get_past_time(days=1)) for _ in range(2))
    store_vitals(doctor, due, {"pulse": 70, "taken_at": get_past_time(hours=4)})
    store_vitals(doctor, overdue, {"pulse": 70, "taken_at": get_past_time(hours=4, seconds=1)})

    assert list_visit_ids(doctor, vitals_overdue=True) == [overdue.id]


def test_overdue_counts_from_admission_without_vitals(doctor):
    create_visit(doctor, admitted_at=get_past_time(hours=3))
    visit = create_visit(doctor, admitted_at=get_past_time(hours=5))

    assert list_visit_ids(doctor, vitals_overdue=True) == [visit.id]


def test_abnormal_is_a_red_flag_or_an_urgent_news2_score(doctor):
    normal, amber, red, high = create_ward_visits(doctor, "1234")
    store_vitals(doctor, normal, NORMAL_VITALS)
    store_vitals(doctor, amber, {"resp_rate": 22})
    store_vitals(doctor, red, {"spo2": 90})
    store_vitals(doctor, high, HIGH_NEWS2_VITALS)

    assert list_visit_ids(doctor, abnormal=True) == [red.id, high.id]


@pytest.mark.parametrize("params", [{"abnormal": True}, {"ordering": "risk"}])
def test_staff_role_cannot_select_or_order_by_vitals_values(clerk, params):
    response = create_client(clerk).get("/visits", params)

    assert get_error(response) == (403, "permission_denied")


def test_invalid_filters_are_field_errors(nurse):
    response = create_client(nurse).get("/visits", {"ward_id": "\x00", "status": "gone"})

    assert get_field_error_codes(response) == {"ward_id": "invalid", "status": "invalid_choice"}


def test_counts_cover_all_pages(doctor):
    create_visit(doctor)
    create_visit(doctor, admitted_at=get_past_time(hours=5))

    page = get_visits_page(doctor, limit=1)

    assert (page["total_count"], page["overdue_count"]) == (2, 1)


@pytest.mark.parametrize("visit_count", [1, 5])
def test_query_count_is_fixed(doctor, django_assert_num_queries, visit_count):
    for visit in [create_visit(doctor) for _ in range(visit_count)]:
        store_vitals(doctor, visit, NORMAL_VITALS)
        post_transfer(doctor, visit)
    create_visit(doctor)
    client = create_client(doctor)

    with django_assert_num_queries(3):
        client.get("/visits")


def test_page_of_30_rows_is_at_most_25_kb(facility, doctor):
    ward = WardFactory(facility=facility)
    for bed in BedFactory.create_batch(30, facility=facility, ward=ward):
        patient = PatientFactory(facility=facility, author=doctor, name="Ramesh Kulkarni")
        store_vitals(doctor, create_visit(doctor, patient=patient, bed=bed), NORMAL_VITALS)

    response = create_client(doctor).get("/visits")

    assert len(response.json()["results"]) == 30
    assert len(response.content) <= 25_000
