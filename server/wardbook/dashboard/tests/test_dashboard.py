import pytest

from testing.api import create_client, get_error
from testing.factories import (
    BedFactory,
    FacilityFactory,
    OtRoomFactory,
    StaffFactory,
    WardFactory,
    create_visit,
)
from testing.stays import create_icu_bed, post_discharge
from testing.times import parse_ist
from testing.transfers import post_transfer
from wardbook.dashboard.tests.support import HIGH_NEWS2_VITALS, store_vitals


@pytest.fixture(autouse=True)
def stopped_clock(time_machine):
    time_machine.move_to(parse_ist("2027-03-03 10:00"), tick=False)


def get_dashboard(staff):
    return create_client(staff).get(f"/facilities/{staff.facility_id}/dashboard").json()


def test_occupancy_excludes_blocked_beds_and_rounds_half_up(facility, nurse):
    ward = WardFactory(facility=facility)
    for status, bed_count in {"occupied": 70, "blocked": 8, "cleaning": 2, "free": 40}.items():
        BedFactory.create_batch(bed_count, facility=facility, ward=ward, status=status)

    assert get_dashboard(nurse)["occupancy"] == {
        "total_count": 120,
        "usable_count": 112,
        "occupied_count": 70,
        "free_count": 40,
        "percent": 63,
    }


def test_occupancy_has_no_percent_without_a_usable_bed(facility, nurse):
    BedFactory(facility=facility, status="blocked")

    assert get_dashboard(nurse)["occupancy"]["percent"] is None


def test_deactivated_beds_and_wards_are_not_counted(facility, nurse):
    BedFactory(facility=facility, active=False)
    BedFactory(facility=facility, ward__active=False)

    assert get_dashboard(nurse)["occupancy"]["total_count"] == 0


def test_each_unit_kind_has_its_own_occupancy(facility, doctor):
    create_visit(doctor, bed=create_icu_bed(facility))
    BedFactory(facility=facility)
    for status in ("in_use", "free", "blocked"):
        OtRoomFactory(facility=facility, status=status)

    units = get_dashboard(doctor)["units"]

    percent_by_kind = {kind: occupancy["percent"] for kind, occupancy in units.items()}
    assert percent_by_kind == {"general": 0, "icu": 100, "ventilator": None, "ot": 50}


def test_visits_of_today_are_counted_from_midnight_in_india(doctor):
    post_discharge(doctor, create_visit(doctor, admitted_at=parse_ist("2027-03-02 23:59")))
    create_visit(doctor, admitted_at=parse_ist("2027-03-03 00:00"))
    create_visit(doctor)

    dashboard = get_dashboard(doctor)

    assert (dashboard["admitted_today_count"], dashboard["discharged_today_count"]) == (2, 1)


def test_cancelled_admission_is_not_counted(admin, doctor):
    visit = create_visit(doctor)
    create_client(admin).post(f"/visits/{visit.id}/cancel", {"reason": "Wrong patient"})

    dashboard = get_dashboard(doctor)

    assert (dashboard["active_visit_count"], dashboard["admitted_today_count"]) == (0, 0)


def test_urgent_transfers_are_counted_among_pending_ones(doctor):
    post_transfer(doctor, create_visit(doctor))
    post_transfer(doctor, create_visit(doctor), urgency="urgent")

    dashboard = get_dashboard(doctor)

    assert (dashboard["pending_transfer_count"], dashboard["urgent_transfer_count"]) == (2, 1)


def test_overdue_count_comes_with_the_earliest_due_time(doctor):
    for admission_time in ("04:40", "05:00", "06:00"):
        create_visit(doctor, admitted_at=parse_ist(f"2027-03-03 {admission_time}"))

    dashboard = get_dashboard(doctor)

    assert dashboard["overdue_count"] == 2
    assert dashboard["earliest_vitals_due_at"] == "2027-03-03T08:40:00+05:30"


def test_abnormal_beds_are_listed_in_risk_order(doctor):
    red, high, _ = (create_visit(doctor) for _ in range(3))
    store_vitals(doctor, red, {"spo2": 90})
    store_vitals(doctor, high, HIGH_NEWS2_VITALS)

    dashboard = get_dashboard(doctor)

    assert dashboard["abnormal_count"] == 2
    assert dashboard["abnormal_bed_labels"] == [high.bed.label, red.bed.label]


def test_staff_role_gets_nothing_about_abnormal_vitals(clerk, nurse):
    omitted_keys = get_dashboard(nurse).keys() - get_dashboard(clerk).keys()

    assert omitted_keys == {"abnormal_count", "abnormal_bed_labels"}


def test_rows_of_another_facility_are_not_counted(nurse):
    expected_dashboard = get_dashboard(nurse)
    other_doctor = StaffFactory(role="doctor")
    post_transfer(other_doctor, create_visit(other_doctor))
    OtRoomFactory(facility=other_doctor.facility)

    assert get_dashboard(nurse) == expected_dashboard


def test_dashboard_of_another_facility_does_not_exist(nurse):
    response = create_client(nurse).get(f"/facilities/{FacilityFactory().id}/dashboard")

    assert get_error(response) == (404, "not_found")


@pytest.mark.parametrize("visit_count", [1, 5])
def test_query_count_is_fixed(doctor, django_assert_num_queries, visit_count):
    for _ in range(visit_count):
        store_vitals(doctor, create_visit(doctor), {"spo2": 90})
    client = create_client(doctor)

    with django_assert_num_queries(7):
        client.get(f"/facilities/{doctor.facility_id}/dashboard")
