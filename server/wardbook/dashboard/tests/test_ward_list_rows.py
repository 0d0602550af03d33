import pytest

from testing.charts import NORMAL_VITALS
from testing.factories import (
    BedFactory,
    OtRoomFactory,
    create_visit,
)
from testing.times import parse_ist
from testing.transfers import post_transfer
from wardbook.core.models import update_row
from wardbook.dashboard.tests.support import get_past_time, get_visits_page, store_vitals
from wardbook.ot_cases.models import OtCase

pytestmark = pytest.mark.usefixtures("clock_at_3_march")


def get_only_row(staff, **params):
    [row] = get_visits_page(staff, **params)["results"]
    return row


def test_ward_type_overrides_the_vitals_interval(facility, doctor):
    bed = BedFactory(facility=facility, ward__ward_type__vitals_interval_hours=1)
    create_visit(doctor, bed=bed, admitted_at=parse_ist("2027-03-03 08:00"))

    row = get_only_row(doctor, vitals_overdue=True)

    assert row["vitals_due_at"] == "2027-03-03T09:00:00+05:30"


def test_row_holds_the_latest_value_of_each_measurement(doctor):
    visit = create_visit(doctor)
    earlier_time = "2027-03-03T09:00:00+05:30"
    store_vitals(doctor, visit, {"spo2": 90, "taken_at": earlier_time})
    store_vitals(doctor, visit, {"pulse": 72})

    expected_vitals = {
        "pulse": 72,
        "spo2": 90,
        "flags": {"spo2": "red"},
        "older_value_times": {"spo2": earlier_time},
    }
    assert get_only_row(doctor)["latest_vitals"] == expected_vitals


def test_row_keeps_a_news2_score_of_zero(doctor):
    store_vitals(doctor, create_visit(doctor), NORMAL_VITALS)

    assert get_only_row(doctor)["latest_vitals"]["news2_score"] == 0


def test_score_older_than_the_latest_entry_has_its_time(doctor):
    visit = create_visit(doctor)
    store_vitals(doctor, visit, NORMAL_VITALS | {"taken_at": parse_ist("2027-03-03 08:00")})
    store_vitals(doctor, visit, {"pulse": 72})

    assert get_only_row(doctor)["latest_vitals"]["news2_taken_at"] == "2027-03-03T08:00:00+05:30"


def test_row_holds_spo2_scale_2(doctor):
    update_row(create_visit(doctor), spo2_scale=2)

    assert get_only_row(doctor)["spo2_scale"] == 2


def test_row_holds_the_urgent_one_of_two_pending_transfers(doctor):
    visit = create_visit(doctor)
    post_transfer(doctor, visit, target_kind="ot")
    post_transfer(doctor, visit, target_kind="icu", urgency="urgent")

    assert get_only_row(doctor)["pending_transfer"] == {"target_kind": "icu", "urgency": "urgent"}


def test_row_holds_a_scheduled_ot_case_before_a_requested_or_cancelled_one(facility, doctor):
    case = {"facility": facility, "author": doctor, "surgeon": doctor}
    case["visit"] = create_visit(doctor)
    OtCase.objects.create(**case, status="cancelled", scheduled_at=get_past_time(hours=1))
    OtCase.objects.create(**case, status="requested")
    OtCase.objects.create(
        **case,
        status="scheduled",
        ot_room=OtRoomFactory(facility=facility),
        scheduled_at=parse_ist("2027-03-03 11:30"),
        scheduled_end_at=parse_ist("2027-03-03 12:30"),
    )

    expected_case = {"status": "scheduled", "scheduled_at": "2027-03-03T11:30:00+05:30"}
    assert get_only_row(doctor)["open_ot_case"] == expected_case


def test_patient_of_a_deactivated_doctor_needs_a_doctor(doctor, nurse):
    create_visit(doctor)
    update_row(doctor, active=False)

    assert get_only_row(nurse)["needs_doctor"] is True


def test_staff_role_gets_vitals_times_but_no_values(doctor, clerk):
    store_vitals(doctor, create_visit(doctor), {"spo2": 90})

    vitals_keys = [key for key in get_only_row(clerk) if "vitals" in key or "spo2" in key]

    assert vitals_keys == ["last_vitals_at", "vitals_due_at"]
