from unittest.mock import patch

import pytest

from testing.api import create_client, get_field_error_codes
from testing.charts import NORMAL_VITALS, post_vitals
from testing.times import parse_ist
from wardbook.adt.services.discharges import discharge_patient


def test_omitted_values_stay_null_and_the_time_defaults_to_now(nurse, visit):
    response = post_vitals(nurse, visit, pulse=72)

    entry = response.json()
    assert (response.status_code, entry["taken_at"]) == (201, "2027-03-02T12:00:00+05:30")
    assert [name for name in NORMAL_VITALS if entry[name] is not None] == ["pulse"]


@pytest.mark.parametrize(
    ("name", "too_low", "too_high"),
    [
        ("pulse", 19, 251),
        ("sys_bp", 49, 261),
        ("dia_bp", 19, 161),
        ("temp_c", 29.9, 43.1),
        ("spo2", 49, 101),
        ("resp_rate", 3, 61),
    ],
)
def test_value_outside_the_limits_is_rejected(nurse, visit, name, too_low, too_high):
    responses = [post_vitals(nurse, visit, **{name: value}) for value in (too_low, too_high)]

    assert list(map(get_field_error_codes, responses)) == [{name: "min_value"}, {name: "max_value"}]


@pytest.mark.parametrize(
    ("body", "expected_codes"),
    [
        ({}, {"non_field_errors": "measurement_required"}),
        ({"is_on_oxygen": True, "pulse": None}, {"non_field_errors": "measurement_required"}),
        ({"sys_bp": 120}, {"dia_bp": "blood_pressure_incomplete"}),
        ({"dia_bp": 80}, {"sys_bp": "blood_pressure_incomplete"}),
        ({"sys_bp": 80, "dia_bp": 80}, {"dia_bp": "diastolic_not_below_systolic"}),
        ({"temp_c": 98.6}, {"temp_c": "looks_like_fahrenheit"}),
        ({"temp_c": "NaN"}, {"temp_c": "invalid"}),
        ({"temp_c": "1e999999"}, {"temp_c": "max_value"}),
        ({"pulse": 72.5}, {"pulse": "invalid"}),
        ({"pulse": 72, "consciousness_level": "asleep"}, {"consciousness_level": "invalid_choice"}),
    ],
)
def test_invalid_entry_names_the_cause(nurse, visit, body, expected_codes):
    assert get_field_error_codes(post_vitals(nurse, visit, **body)) == expected_codes


def test_devanagari_digits_and_a_decimal_comma_are_accepted(nurse, visit):
    entry = post_vitals(nurse, visit, pulse="७२", temp_c="३७,५").json()

    assert (entry["pulse"], entry["temp_c"]) == (72, "37.50")


def test_temperature_converted_from_fahrenheit_is_stored_to_two_places(nurse, visit):
    assert post_vitals(nurse, visit, temp_c=(101.1 - 32) / 1.8).json()["temp_c"] == "38.39"


@pytest.mark.parametrize("taken_at", ["2027-03-01 08:00", "2027-03-02 12:05"])
def test_time_at_the_edge_of_the_allowed_range_is_stored(nurse, visit, taken_at):
    assert post_vitals(nurse, visit, pulse=72, taken_at=parse_ist(taken_at)).status_code == 201


@pytest.mark.parametrize(
    ("taken_at", "expected_code"),
    [("2027-03-01 07:59", "entry_time_too_early"), ("2027-03-02 12:06", "time_in_future")],
)
def test_time_outside_the_allowed_range_is_rejected(nurse, visit, taken_at, expected_code):
    response = post_vitals(nurse, visit, pulse=72, taken_at=parse_ist(taken_at))

    assert get_field_error_codes(response) == {"taken_at": expected_code}


@pytest.mark.parametrize(
    "taken_at",
    ["0001-01-01T00:00:00", "0001-01-01T00:00:00Z", "9999-12-31T23:59:59", "9999-12-31T23:59:59Z"],
)
def test_extreme_year_is_rejected(nurse, visit, taken_at):
    response = post_vitals(nurse, visit, pulse=72, taken_at=taken_at)

    assert response.status_code == 400


def test_entry_taken_before_a_discharge_is_stored_after_it(doctor, nurse, visit):
    discharge_patient(doctor, visit.id, discharge_type="routine")

    response = post_vitals(nurse, visit, pulse=72, taken_at=parse_ist("2027-03-02 11:00"))

    assert response.status_code == 201


def test_entry_taken_after_a_discharge_is_rejected(doctor, nurse, visit, time_machine):
    discharge_patient(doctor, visit.id, discharge_type="routine")
    time_machine.shift(60)

    response = post_vitals(nurse, visit, pulse=72)

    assert get_field_error_codes(response) == {"taken_at": "taken_after_discharge"}


def test_history_is_ordered_by_time_taken_newest_first(nurse, visit):
    for pulse, time in [(70, "10:00"), (80, "11:00"), (60, "09:00")]:
        post_vitals(nurse, visit, pulse=pulse, taken_at=parse_ist(f"2027-03-02 {time}"))

    entries = create_client(nurse).get(f"/visits/{visit.id}/vitals").json()["results"]

    assert [entry["pulse"] for entry in entries] == [80, 70, 60]


@pytest.mark.parametrize(("spo2", "expected_alert_count"), [(91, 1), (92, 0)])
def test_only_a_red_entry_alerts_the_care_team(nurse, visit, spo2, expected_alert_count):
    with patch("wardbook.clinical.services.vitals.publish_alert") as publish_alert:
        post_vitals(nurse, visit, spo2=spo2)

    assert publish_alert.call_count == expected_alert_count


def test_new_entry_has_the_same_representation_as_in_the_list(nurse, visit):
    response = post_vitals(nurse, visit, temp_c=37, taken_at="2027-03-02T06:00:00Z")

    entry = response.json()
    assert (entry["temp_c"], entry["taken_at"]) == ("37.00", "2027-03-02T11:30:00+05:30")
    assert create_client(nurse).get(f"/visits/{visit.id}/vitals").json()["results"] == [entry]


def test_recording_the_newest_entry_reads_no_history(nurse, visit, django_assert_max_num_queries):
    post_vitals(nurse, visit, pulse=72)
    client = create_client(nurse)

    # Two of these are the savepoint that stands in for the transaction in a test.
    with django_assert_max_num_queries(8) as queries:
        client.post(f"/visits/{visit.id}/vitals", NORMAL_VITALS)

    assert not any('FROM "clinical_vitals"' in query["sql"] for query in queries)
