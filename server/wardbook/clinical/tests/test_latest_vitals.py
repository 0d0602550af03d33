from datetime import datetime
from functools import partial

import pytest

from testing.api import create_client, get_error, get_field_error_codes
from testing.charts import (
    get_header,
    mark_in_error,
    patch_visit,
    post_complete_vitals,
    post_vitals,
)
from testing.concurrency import run_concurrently
from testing.factories import BedFactory, StaffFactory, create_visit
from testing.times import parse_ist


def get_latest_vitals(staff, visit):
    return get_header(staff, visit)["latest_vitals"]


def get_due_time(staff, visit):
    return datetime.fromisoformat(get_header(staff, visit)["vitals_due_at"])


def test_temperature_only_entry_does_not_clear_a_low_spo2(nurse, visit):
    post_vitals(nurse, visit, spo2=90, taken_at=parse_ist("2027-03-02 10:00"))
    post_vitals(nurse, visit, temp_c=37)

    latest = get_latest_vitals(nurse, visit)

    assert (latest["spo2"], latest["temp_c"]) == (90, "37.00")
    assert (latest["flag"], latest["flags"]) == ("red", {"spo2": "red"})


def test_normal_value_clears_the_flag_of_its_measurement(nurse, visit):
    post_vitals(nurse, visit, spo2=90, resp_rate=22, taken_at=parse_ist("2027-03-02 10:00"))
    post_vitals(nurse, visit, spo2=97)

    latest = get_latest_vitals(nurse, visit)

    assert (latest["flag"], latest["flags"]) == ("amber", {"resp_rate": "amber"})


def test_entry_synced_late_only_fills_measurements_with_no_newer_value(nurse, visit):
    post_vitals(nurse, visit, spo2=97)
    post_vitals(nurse, visit, spo2=88, pulse=125, taken_at=parse_ist("2027-03-02 10:00"))

    latest = get_latest_vitals(nurse, visit)

    assert (latest["spo2"], latest["pulse"], latest["flags"]) == (97, 125, {"pulse": "red"})


def test_score_keeps_the_time_of_the_latest_complete_entry(nurse, visit):
    post_complete_vitals(nurse, visit, pulse=115, taken_at=parse_ist("2027-03-02 10:00"))
    post_vitals(nurse, visit, pulse=70)

    latest = get_latest_vitals(nurse, visit)

    assert (latest["news2_score"], latest["news2_taken_at"]) == (2, "2027-03-02T10:00:00+05:30")


def test_previous_score_follows_the_time_taken_and_not_the_arrival_order(nurse, visit):
    post_complete_vitals(nurse, visit, pulse=135, taken_at=parse_ist("2027-03-02 11:00"))
    post_complete_vitals(nurse, visit, pulse=115, taken_at=parse_ist("2027-03-02 10:00"))
    post_complete_vitals(nurse, visit, pulse=95, taken_at=parse_ist("2027-03-02 09:00"))

    latest = get_latest_vitals(nurse, visit)

    assert (latest["news2_score"], latest["previous_news2_score"]) == (3, 2)


def test_changing_the_spo2_scale_rescores_the_visit(doctor, visit):
    post_complete_vitals(doctor, visit, spo2=89)

    response = patch_visit(doctor, visit, spo2_scale=2)

    assert response.json()["latest_vitals"]["news2_score"] == 0


def test_excluding_the_visit_removes_the_score_and_keeps_the_flags(doctor, visit):
    post_complete_vitals(doctor, visit, resp_rate=30)

    latest = patch_visit(doctor, visit, is_news2_excluded=True).json()["latest_vitals"]

    assert (latest["news2_score"], latest["flags"]) == (None, {"resp_rate": "red"})


@pytest.mark.django_db(transaction=True)
def test_concurrent_entries_both_reach_the_latest_values(doctor, nurse):
    visit = create_visit(doctor)

    run_concurrently(
        partial(post_vitals, nurse, visit, spo2=90), partial(post_vitals, doctor, visit, pulse=130)
    )

    assert get_latest_vitals(nurse, visit)["flags"] == {"spo2": "red", "pulse": "red"}


class TestDueTime:
    def test_counts_from_admission_without_an_entry(self, nurse, visit):
        assert get_due_time(nurse, visit) == parse_ist("2027-03-02 12:00")

    def test_counts_from_the_latest_time_taken(self, nurse, visit):
        post_vitals(nurse, visit, pulse=70, taken_at=parse_ist("2027-03-02 11:00"))
        post_vitals(nurse, visit, pulse=70, taken_at=parse_ist("2027-03-02 09:00"))

        assert get_due_time(nurse, visit) == parse_ist("2027-03-02 15:00")

    def test_ward_type_overrides_the_facility_interval(self, doctor, time_machine):
        time_machine.move_to(parse_ist("2027-03-02 12:00"), tick=False)
        bed = BedFactory(facility=doctor.facility, ward__ward_type__vitals_interval_hours=1)

        assert get_due_time(doctor, create_visit(doctor, bed=bed)) == parse_ist("2027-03-02 13:00")


class TestEnteredInError:
    def test_earlier_values_become_the_latest_again(self, nurse, visit):
        post_vitals(nurse, visit, spo2=97, taken_at=parse_ist("2027-03-02 10:00"))
        mark_in_error(nurse, post_vitals(nurse, visit, spo2=79).json())

        latest = get_latest_vitals(nurse, visit)

        assert (latest["spo2"], latest["flag"]) == (97, None)

    def test_marking_the_only_entry_leaves_no_latest_vitals(self, nurse, visit):
        mark_in_error(nurse, post_vitals(nurse, visit, spo2=79).json())

        header = get_header(nurse, visit)

        assert (header["latest_vitals"], header["last_vitals_at"]) == (None, None)

    def test_entry_stays_in_the_history_with_who_marked_it_and_why(self, doctor, nurse, visit):
        mark_in_error(doctor, post_vitals(nurse, visit, spo2=79).json(), "Probe was loose")

        [entry] = create_client(nurse).get(f"/visits/{visit.id}/vitals").json()["results"]

        assert entry["spo2"] == 79
        assert entry["entered_in_error_by_name"] == doctor.name
        assert entry["entered_in_error_reason"] == "Probe was loose"

    def test_another_nurse_is_denied(self, nurse, visit):
        entry = post_vitals(nurse, visit, spo2=79).json()
        other_nurse = StaffFactory(facility=nurse.facility, role="nurse")

        assert get_error(mark_in_error(other_nurse, entry)) == (403, "permission_denied")

    def test_reason_is_required(self, nurse, visit):
        entry = post_vitals(nurse, visit, spo2=79).json()

        assert get_field_error_codes(mark_in_error(nurse, entry, "  ")) == {"reason": "blank"}

    def test_second_marking_is_a_conflict(self, nurse, visit):
        entry = post_vitals(nurse, visit, spo2=79).json()
        mark_in_error(nurse, entry)

        assert get_error(mark_in_error(nurse, entry)) == (409, "invalid_state")
