import pytest

from testing.factories import BedFactory
from testing.stays import (
    admit_at,
    create_icu_bed,
    discharge_at,
    freeze_time,
    get_report,
    transfer_at,
)


def get_march_report(admin):
    return get_report(admin, "encounters", "2027-03-01", "2027-03-31")


def test_admissions_count_on_their_indian_date(admin, doctor):
    for time in ("2027-03-01 23:59", "2027-03-02 00:00", "2027-03-02 05:00", "2027-03-04 00:00"):
        admit_at(time, doctor)

    report = get_report(admin, "encounters", "2027-03-02", "2027-03-03")

    assert report["admission_count"] == 2
    assert [day["admission_count"] for day in report["by_day"]] == [2, 0]


def test_discharges_are_counted_by_type(admin, doctor):
    for discharge_type in ("routine", "routine", "death"):
        discharge_at("2027-03-02 10:00", admit_at("2027-02-27 10:00", doctor), discharge_type)

    groups = get_march_report(admin)["by_discharge_type"]

    counts = {group["discharge_type"]: group["count"] for group in groups}
    assert counts == {"routine": 2, "against_advice": 0, "referred": 0, "death": 1}


def test_stays_that_span_the_range_are_included(admin, doctor):
    admit_at("2027-02-27 10:00", doctor)
    discharge_at("2027-04-01 10:00", admit_at("2027-02-27 10:00", doctor))
    discharge_at("2027-03-05 10:00", admit_at("2027-02-27 10:00", doctor))
    discharge_at("2027-02-28 10:00", admit_at("2027-02-27 10:00", doctor))

    report = get_march_report(admin)

    assert (report["row_count"], report["spanning_stay_count"]) == (3, 2)


def test_average_stay_covers_the_whole_of_each_discharged_stay(admin, doctor):
    discharge_at("2027-03-02 10:00", admit_at("2027-02-26 10:00", doctor))
    discharge_at("2027-03-03 10:00", admit_at("2027-03-02 10:00", doctor))
    admit_at("2027-03-02 10:00", doctor)

    assert get_march_report(admin)["average_stay_days"] == 2.5


def test_occupancy_is_held_time_over_usable_bed_time(facility, admin, doctor):
    with freeze_time("2027-03-01 09:00"):
        BedFactory.create_batch(2, facility=facility)
        BedFactory(facility=facility, status="blocked")
    admit_at("2027-03-01 10:00", doctor)
    discharge_at("2027-03-02 12:00", admit_at("2027-03-01 10:00", doctor))

    with freeze_time("2027-03-05 09:00"):
        report = get_report(admin, "encounters", "2027-03-02", "2027-03-02")

    # 1.5 of 4 bed days is 37.5%.
    assert report["occupancy_percent"] == 38


def test_occupancy_ignores_the_hours_still_to_come(admin, doctor):
    admit_at("2027-03-01 10:00", doctor)

    with freeze_time("2027-03-02 06:00"):
        report = get_report(admin, "encounters", "2027-03-02", "2027-03-02")

    assert report["occupancy_percent"] == 100


@pytest.mark.parametrize(
    ("returned_at", "expected_count"), [("2027-03-05 10:00", 1), ("2027-03-05 10:01", 0)]
)
def test_icu_return_counts_within_48_hours(facility, admin, doctor, returned_at, expected_count):
    visit = admit_at("2027-03-02 10:00", doctor, bed=create_icu_bed(facility))
    transfer_at("2027-03-03 10:00", visit, BedFactory(facility=facility))
    transfer_at(returned_at, visit, create_icu_bed(facility))

    assert get_march_report(admin)["icu_return_count"] == expected_count


def test_readmission_to_icu_is_a_return(facility, admin, doctor):
    visit = admit_at("2027-03-02 10:00", doctor, bed=create_icu_bed(facility))
    discharge_at("2027-03-03 10:00", visit)
    admit_at("2027-03-04 10:00", doctor, patient=visit.patient, bed=create_icu_bed(facility))

    assert get_march_report(admin)["icu_return_count"] == 1


def test_moves_within_critical_care_are_not_returns(facility, admin, doctor):
    ventilator_bed = BedFactory(facility=facility, ward__ward_type__kind="ventilator")
    visit = admit_at("2027-03-02 10:00", doctor, bed=create_icu_bed(facility))
    transfer_at("2027-03-02 14:00", visit, ventilator_bed)
    transfer_at("2027-03-03 10:00", visit, create_icu_bed(facility))

    assert get_march_report(admin)["icu_return_count"] == 0
