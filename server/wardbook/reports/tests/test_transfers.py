import pytest

from testing.factories import BedFactory
from testing.stays import admit_at, create_icu_bed, freeze_time, get_report, transfer_at
from wardbook.adt.services.transfers import accept_transfer, reject_transfer, request_transfer


def request_icu_bed_at(time, doctor, **request_options):
    visit = admit_at("2027-03-01 10:00", doctor)
    with freeze_time(time):
        return request_transfer(
            doctor, visit_id=visit.id, target_kind="icu", reason="Low SpO2", **request_options
        )


@pytest.fixture
def report(facility, admin, doctor):
    """ICU: accepted in 10 minutes, rejected in 30, and pending. Ward B: a one-step move."""
    accepted_transfer = request_icu_bed_at("2027-03-02 10:00", doctor, urgency="urgent")
    rejected_transfer = request_icu_bed_at("2027-03-02 10:00", doctor)
    request_icu_bed_at("2027-03-03 00:10", doctor)
    with freeze_time("2027-03-02 10:10"):
        accept_transfer(doctor, accepted_transfer, bed=create_icu_bed(facility))
    with freeze_time("2027-03-02 10:30"):
        reject_transfer(doctor, rejected_transfer, reason="No bed")
    ward_bed = BedFactory(facility=facility, ward__name="Ward B")
    transfer_at("2027-03-02 11:00", admit_at("2027-03-01 10:00", doctor), ward_bed)
    return get_report(admin, "transfers", "2027-03-02", "2027-03-03")


def test_transfers_are_counted_by_outcome(report):
    counts = {group["status"]: group["count"] for group in report["by_status"] if group["count"]}

    assert counts == {"pending": 1, "accepted": 2, "rejected": 1}


def test_transfers_are_counted_by_receiving_unit(report):
    keys = ("target_kind", "ward_name", "count", "accepted_count", "rejected_count")

    units = [tuple(unit[key] for key in keys) for unit in report["by_unit"]]

    assert units == [("icu", None, 3, 1, 1), ("ward", "Ward B", 1, 1, 0)]


def test_transfers_count_on_the_indian_date_of_their_request(report):
    assert [day["count"] for day in report["by_day"]] == [3, 1]


def test_urgent_transfers_are_counted(report):
    assert report["urgent_count"] == 1


def test_time_to_decision_skips_pending_requests_and_one_step_moves(report):
    assert report["average_decision_minutes"] == 20
